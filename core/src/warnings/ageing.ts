import type {PartnerEntry} from '../books/entries';
import {shiftDay, type Day} from '../dates/calendar';
import {
  dec,
  max,
  sum,
  ZERO,
  type Decimal,
  type DecimalSource,
} from '../numbers/decimal';

/** What a bill added to a debt, less what was paid on it and the returns linked to it. Above zero. */
export interface Bill {
  agesFrom: Day;
  amount: DecimalSource;
}

type BillEntry = Pick<
  PartnerEntry,
  'documentId' | 'billId' | 'agesFrom' | 'billed' | 'paid' | 'waived'
>;

/**
 * The bills among one partner's entries on one side. An opening balance with
 * its corrections is one bill, and so is a refund.
 */
export function billsOf(entries: Iterable<BillEntry>): Bill[] {
  const bills = new Map<string | null, {agesFrom: Day; amount: Decimal}>();
  for (const {billId, documentId, agesFrom, billed, paid, waived} of entries) {
    const key = billId ?? documentId;
    const bill = bills.get(key) ?? {agesFrom, amount: ZERO};
    bills.set(key, {
      agesFrom: agesFrom < bill.agesFrom ? agesFrom : bill.agesFrom,
      amount: bill.amount.plus(billed).minus(paid).minus(waived),
    });
  }
  return [...bills.values()].filter(bill => bill.amount.gt(ZERO));
}

/** One side of a partner's account at the end of a day. */
export interface Debt {
  balance: DecimalSource;
  /** Bills older than the age asked about may be left out. */
  bills: readonly Bill[];
}

/**
 * What is still open after the credit days. With none agreed, nothing is
 * overdue. Payments settle the oldest bills first, so it is whatever part of
 * the balance the newer bills do not account for.
 */
export function overdueOf(
  {balance, bills}: Debt,
  creditDays: number | null,
  today: Day,
) {
  if (creditDays === null) return ZERO;
  const since = shiftDay(today, -creditDays);
  const newer = bills.filter(bill => bill.agesFrom >= since);
  return max(ZERO, dec(balance).minus(sum(newer, bill => bill.amount)));
}
