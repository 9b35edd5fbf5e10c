export const staff = {
  title: 'Staff and roles',
  add: 'Invite someone',
  alone:
    'It is only you so far. Invite your staff, and each will see their own work on their own phone.',
  you: 'You',
  invited: 'Invited',
  name: 'Name',
  roles: 'Roles',
  needsRole: 'Choose at least one role.',
  duties: {
    owner: 'Everything, including staff, settings and voiding',
    sales: 'Sells, takes returns and collects. Sees no costs',
    warehouse: 'Buys, moves and counts stock. Sees costs',
    bookkeeper: 'Payments, expenses, balances and profit',
  },
  createInvite: 'Create invite',
  newInvite: 'New invite',
  invite: {
    title: 'Invite for {{name}}',
    howTo: 'On their phone, they open Stockslip, choose Invite and scan this.',
    qr: 'The invite as a QR code',
    validity: 'It works once, until {{date}}.',
    message:
      'Join {{company}} in Stockslip.\nServer address: {{server}}\nInvite code: {{inviteCode}}',
  },
  signOut: {
    action: 'Sign out phones',
    question: 'Sign {{name}} out everywhere?',
    effect:
      'Use this for a lost phone. They can sign in again by e-mail, by phone or with a new invite.',
    done: '{{name}} is signed out.',
  },
  deactivate: {
    action: 'Deactivate',
    question: 'Deactivate {{name}}?',
    effect: 'They lose access at once. Their documents stay in the books.',
    done: '{{name}} is deactivated.',
  },
  reactivate: {
    action: 'Reactivate',
    question: 'Reactivate {{name}}?',
    effect: 'They can sign in again by e-mail, by phone or with a new invite.',
    done: '{{name}} is active again.',
  },
};
