import {journalWords} from '@stockslip/core/journal/words';

export const journal = {
  title: journalWords.en.title,
  about: 'Debits and credits, for accounting software',
  forAccountant: 'For the accountant',
  exportNote: 'Documents and the journal',
  allDates: 'All dates',
  accounts: 'Journal accounts',
  accountsNote: 'What each account is called',
  accountsHint:
    'Give each account the name or code that your accountant uses. Only the journal changes.',
  ownerNames: 'The journal uses these names. The owner can change them.',
  kinds: {
    books: 'The books',
    money: 'Cash and bank',
    income: 'Other income',
    expense: 'Expenses',
  },
  name: 'Name in the journal',
  nameHint: 'Leave it empty to use “{{name}}”.',
};
