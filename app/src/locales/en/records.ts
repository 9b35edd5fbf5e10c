export const records = {
  deactivate: {
    title: 'Deactivate {{name}}?',
    about:
      'It will not be offered for new business. Its history stays, and you can reactivate it.',
    product:
      'There is still {{qty}} in stock. That can be counted, transferred or returned, but not sold.',
    partner: '{{debts}}. That can still be settled.',
    partnerNotYours:
      'Only the owner or the bookkeeper can deactivate a partner with a balance.',
    warehouse_one:
      'It still holds {{count}} product, which can be counted or transferred out.',
    warehouse_other:
      'It still holds {{count}} products, which can be counted or transferred out.',
    account:
      'Its balance is {{amount}}, which a fund transfer can still clear.',
    card: 'The card has a balance of {{amount}} and {{points}} points.',
    handsOver: 'New documents will start with {{name}} instead.',
    leavesNoDefault:
      'These will have no default until you set one in Entry configuration: {{types}}.',
  },
  isDeactivated: '{{name}} has been deactivated.',
  namesake: {
    title: '{{name}} already exists',
    active:
      'Two of one name are easily mixed up, and their figures are kept apart.',
    inactive:
      'It has been deactivated. Reactivate it instead to keep its history in one place.',
    keepBoth: 'Keep both',
  },
  currency: {
    search: 'Name or code',
    noMatch: 'No currency found',
    noMatchHint: 'Try its three-letter code, such as USD or EUR.',
    hint: 'It is fixed once you post a document.',
    unknown:
      '{{code}} is not a currency in use. Choose the one that your books are in. No amount will change.',
  },
};
