import {z} from 'zod';
import {documentTypes, sideOf, type DocumentType} from '../documents/types';

const text = z.string();

/** The reasons for which money comes into an account or leaves it, in the order in which they are shown. */
export const CASH_FLOWS = [
  'sales',
  'receipts',
  'transfersIn',
  'refunds',
  'suppliers',
  'expenses',
  'transfersOut',
] as const;
export type CashFlow = (typeof CASH_FLOWS)[number];

export function flowOf(movement: {
  type: DocumentType;
  refund: boolean;
  incoming: boolean;
}): CashFlow {
  const {category, bills, money} = documentTypes[movement.type];
  const side = sideOf(movement);
  if (category === 'expense') return 'expenses';
  if (!side) return movement.incoming ? 'transfersIn' : 'transfersOut';
  if (side === 'payable') return 'suppliers';
  if (money === 'out') return 'refunds';
  return bills ? 'sales' : 'receipts';
}

/** What an account should hold at one moment, and why: `opening` and the flows add up to `expected`. */
export const expectedCash = z.object({
  /** What stayed after the count before, or with none, the balance at the start of the day. */
  opening: text,
  previous: z
    .object({id: text, number: text, countedAt: text, salespersonName: text})
    .nullable(),
  /** Below zero where money left. A flow of nothing is left out. */
  flows: z.array(z.object({flow: z.enum(CASH_FLOWS), amount: text})),
  /** The same money by who handled it. */
  people: z.array(z.object({name: text, amount: text})),
  expected: text,
});
export type ExpectedCash = z.output<typeof expectedCash>;

/** How many there were of one note or coin. */
const pieces = z.object({value: text, count: z.int()});
export type Pieces = z.output<typeof pieces>;

/** What the books say of a cash count now. The count's `total` is what was counted. */
export const cashCount = expectedCash.extend({
  /** Counted less expected: below zero when short. */
  difference: text,
  pieces: z.array(pieces),
  /** The fund transfer that closed the day with it, unless that is voided. */
  banked: z
    .object({id: text, number: text, accountName: text, amount: text})
    .nullable(),
});
export type CashCount = z.output<typeof cashCount>;

/** A count that has not reached the books yet has no difference. */
export type Counted = Pick<CashCount, 'pieces'> & {
  difference?: string;
  /** A driver hands the cash in, where a shop banks it. */
  handsIn?: boolean;
  banked: {accountName: string; amount: string} | null;
};
