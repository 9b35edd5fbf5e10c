import {z} from 'zod';
import * as field from '../checks/fields';

/** The journal's accounts, besides one for each of the company's money accounts and categories. */
export const BOOK_ACCOUNTS = [
  'receivables',
  'payables',
  'stock',
  'sales',
  'cost',
  'salesTax',
  'purchasesTax',
  'stockLosses',
  'roundedOff',
  'cashShort',
  'cardBalances',
  'cardAdjustments',
  'opening',
  'stockRounding',
] as const;
export type BookAccount = (typeof BOOK_ACCOUNTS)[number];

export const TAX_ACCOUNTS: readonly BookAccount[] = [
  'salesTax',
  'purchasesTax',
];

export const CARD_ACCOUNTS: readonly BookAccount[] = [
  'cardBalances',
  'cardAdjustments',
];

export const JOURNAL_ACCOUNT_KINDS = [
  'books',
  'money',
  'income',
  'expense',
] as const;

export const journalAccount = z.object({
  /** One of `BOOK_ACCOUNTS`, or the id of a money account or a category. */
  key: z.string(),
  kind: z.enum(JOURNAL_ACCOUNT_KINDS),
  usualName: z.string(),
  /** The owner's name for it. Null where the journal uses the usual one. */
  name: z.string().nullable(),
});
export type JournalAccount = z.output<typeof journalAccount>;

/** With no name, the account goes back to its usual one. */
export const journalAccountChange = z.object({
  name: field.optionalText(field.TEXT_LIMITS.name),
});
