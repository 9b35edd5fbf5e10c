export const staff = {
  title: 'Staff and roles',
  add: 'Invite someone',
  alone:
    'It is only you so far. Invite your staff, and each will see their own work on their own device.',
  you: 'You',
  invited: 'Invited',
  inviteEnded: 'Invite ended',
  signsInAs: 'Signs in as {{address}}',
  noAddress:
    'Signs in by invite only. They can add an e-mail or phone in Settings.',
  wayBack: {
    address: 'They can sign in again as {{address}}.',
    invite: 'They will need a new invite to sign in again.',
  },
  name: 'Name',
  roles: 'Roles',
  ownAccount: 'Own account',
  ownAccountHint:
    'They see, count and empty it, and their documents start from it.',
  ownWarehouse: 'Own warehouse',
  ownWarehouseHint:
    'They see, count and empty it, and their documents start from it.',
  noPlace: 'None',
  yourRolesChanged: 'Your roles have changed, so open screens were closed.',
  needsRole: 'Choose at least one role.',
  duties: {
    owner: 'Everything, including staff, settings and voiding',
    sales: 'Sells, takes returns and collects. Sees no costs',
    warehouse: 'Buys, moves and counts stock. Sees costs',
    bookkeeper: 'Payments, expenses, balances and profit',
    accountant: 'Reads and exports everything, and changes nothing',
  },
  createInvite: 'Create invite',
  newInvite: 'New invite',
  invite: {
    title: 'Invite for {{name}}',
    howTo:
      'They scan this with their phone’s camera, or under Invite in the app. Share sends it as a link.',
    qr: 'The invite as a QR code',
    validity: 'It works once, until {{date}}.',
    message:
      'Join {{company}} in Stockslip:\n{{link}}\n\nOr, in the app:\nServer address: {{server}}\nInvite code: {{inviteCode}}',
  },
  signOut: {
    action: 'Sign out devices',
    question: 'Sign {{name}} out everywhere?',
    effect: 'Use this for a lost device. {{wayBack}}',
    done: '{{name}} is signed out.',
  },
  deactivate: {
    action: 'Deactivate',
    question: 'Deactivate {{name}}?',
    effect:
      'They lose access at once. Their posted documents stay in the books.\n\nDrafts, and sales made with no signal, are only on their device and can then no longer be posted. Have them post those first. If any are left behind, reactivate them so that they can.',
    done: '{{name}} is deactivated.',
  },
  reactivate: {
    action: 'Reactivate',
    question: 'Reactivate {{name}}?',
    effect: '{{wayBack}}',
    done: '{{name}} is active again.',
  },
};
