import {z} from 'zod';
import * as field from '../checks/fields';
import {
  BOOK_ACCOUNTS,
  journalAccount,
  journalAccountChange,
} from '../journal/accounts';
import {defineRoutes} from './route';
import {datedSheetQuery, sheetQuery} from './sheetQuery';

export const journalRoutes = defineRoutes({
  exportJournal: {
    method: 'GET',
    path: '/exports/journal',
    summary: 'The books as balanced double entry, in a spreadsheet',
    access: 'seeProfit',
    query: datedSheetQuery,
    download: true,
  },
  listJournalAccounts: {
    method: 'GET',
    path: '/journal-accounts',
    summary: 'The journal’s accounts, with their names',
    access: 'seeProfit',
    query: sheetQuery.pick({language: true}),
    reply: z.object({items: z.array(journalAccount)}),
  },
  nameJournalAccount: {
    method: 'PUT',
    path: '/journal-accounts/:key',
    summary:
      'Name an account in the journal, or with null go back to its usual name',
    access: 'manageCompany',
    params: z.object({key: z.union([z.enum(BOOK_ACCOUNTS), field.id])}),
    body: journalAccountChange,
    reply: journalAccount.pick({key: true, name: true}),
  },
});
