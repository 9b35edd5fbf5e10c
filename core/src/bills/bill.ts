import {z} from 'zod';
import {daysBetween, type Day} from '../dates/calendar';
import {DOCUMENT_TYPES} from '../documents/types';
import {dec, isZero} from '../numbers/decimal';

const text = z.string();
const maybe = text.nullable();

/** The most bills that one receipt or payment names. */
export const MOST_NAMED = 200;

/** What a receipt or payment put against one bill, as its slip tells it. */
export const namedBill = z.object({
  documentId: text,
  number: text,
  reference: maybe,
  amount: text,
});
export type NamedBill = z.output<typeof namedBill>;

/** A debt that is not settled yet. The opening debt has no document, and so no type or number. */
const openBill = z.object({
  documentId: maybe,
  type: z.enum(DOCUMENT_TYPES).nullable(),
  number: maybe,
  reference: maybe,
  date: text,
  /** The due date that it was posted with. If it had none, its date plus the partner's present credit days. */
  payBy: maybe,
  total: text,
  open: text,
});
export type OpenBill = z.output<typeof openBill>;

/** Some of a partner's open bills, oldest first, and what all of them come to. */
export const openBills = z.object({
  items: z.array(openBill),
  totals: z.object({count: z.number(), open: text, overdue: text}),
});
export type OpenBills = z.output<typeof openBills>;

/** A receipt, payment or return that went to a bill. Opening credit has no document. */
export const settler = z.object({
  documentId: maybe,
  type: z.enum(DOCUMENT_TYPES).nullable(),
  number: maybe,
  date: maybe,
  amount: text,
  /** False where it went to the bill for being the oldest. */
  named: z.boolean(),
});
export type Settler = z.output<typeof settler>;

export const STANDINGS = ['late', 'due', 'part_paid', 'paid'] as const;
export type Standing = (typeof STANDINGS)[number];

/** What a bill added to its partner's debt when it was posted. */
export const ownDebtOf = ({
  total,
  paid,
  waived,
}: Record<'total' | 'paid' | 'waived', string>) =>
  dec(total).minus(paid).minus(waived);

type Due = {payBy?: Day | null};

/** A bill is late from the day after it was to be paid. */
export const daysLate = ({payBy}: Due, today: Day) =>
  payBy && payBy < today ? daysBetween(payBy, today) : 0;

/** The one word for a bill. Rounding off is no payment, and lateness matters more than a part payment. */
export function standingOf(
  bill: Due & {open: string; total: string; waived?: string},
  today: Day,
): Standing {
  const {open, total, waived = '0'} = bill;
  if (isZero(open)) return 'paid';
  if (daysLate(bill, today) > 0) return 'late';
  return dec(total).minus(waived).gt(open) ? 'part_paid' : 'due';
}
