export const auth = {
  tagline: 'Buy, sell, count and print.',
  signIn: 'Sign in',
  ended: 'You were signed out. Your drafts are still on this device.',
  server: {
    label: 'Server address',
    hint: 'Each business runs its own. The owner knows it.',
    invalid: 'Enter an address such as stock.example.com.',
    needsHttps: 'The address must start with https://.',
    unreachable:
      'No Stockslip server answers there. Check the address and your connection.',
  },
  address: {
    way: 'E-mail or phone',
    label: 'E-mail or phone number',
    hint: 'You will get a code. There is no password.',
    optionalHint:
      'Optional. With one you can sign in again without a new invite.',
    noSender:
      'This server can’t send codes that way. Try e-mail in place of phone, or the reverse.',
  },
  invite: {
    way: 'Invite',
    label: 'Invite code',
    scan: 'Scan the invite',
    join: 'Join the company',
    notAnInvite: 'That is not a Stockslip invite.',
    wrong: 'This invite is wrong, used or expired. Ask the owner for another.',
  },
  code: {
    send: 'Send me a code',
    title: 'Enter your code',
    sentTo: 'We sent six digits to {{address}}.',
    label: 'Code',
    sixDigits: 'The code has six digits.',
    eitherWrong: 'This code or the invite is wrong, used or expired.',
    sendAgain: 'Send a new code',
    sentAgain: 'A new code is on its way.',
  },
  company: {
    title: 'Create your company',
    message: 'You will be its owner, and can invite your staff next.',
    ownerName: 'Your name',
    create: 'Create company',
    another: 'Create another company',
    anotherNote: 'With books and staff of its own',
    haveInvite: 'Invited? Go back to sign in',
  },
  noCompany: {
    choose: {
      title: 'Choose a company',
      message: 'You have been given access since you signed in.',
    },
    removed: {
      title: 'You no longer have access',
      message:
        'An owner of {{names}} has deactivated you. If that is a mistake, ask them to reactivate you, then sign in again. Any drafts stay on this device.',
    },
    closed: {
      title: 'You need an invite',
      message:
        'No company on this server has you on its staff, and only an owner can create another. Ask the owner for an invite, or sign in with the e-mail or phone number that you used before.',
    },
    back: 'Back to sign in',
  },
  addAddress: {
    title: 'Add an e-mail or phone',
    note: 'To sign in again without an invite',
    message:
      'With one you can sign in again, on any device, without a new invite.',
    action: 'Add it',
    done: 'You can now sign in as {{address}}.',
  },
  join: {
    title: 'Join another company',
    addressHint:
      'The one you sign in with, so that you can switch between companies.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your drafts stay on this device, ready for when you sign in again.',
    lastOwnerTitle: 'Add an e-mail or phone first',
    lastOwner:
      'No owner of this company has one. If you signed out, nobody might be able to let you in again.',
    needsInvite:
      'You will need a new invite from the owner to sign in again. Your drafts stay on this device.',
  },
};
