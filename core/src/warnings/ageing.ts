import type {PartnerEntry} from '../books/entries';
import {shiftDay, type Day} from '../dates/calendar';
import {
  dec,
  max,
  ZERO,
  type Decimal,
  type DecimalSource,
} from '../numbers/decimal';

/** What a bill added to a debt, less what was paid on it and the returns linked to it. Above zero. */
export interface UnpaidBill {
  agesFrom: Day;
  amount: DecimalSource;
}

type BillEntry = Pick<
  PartnerEntry,
  'documentId' | 'billId' | 'agesFrom' | 'owed'
>;

/**
 * The bills among one partner's entries on one side. An opening balance with
 * its corrections is one bill, and so is a refund.
 */
export function billsOf(entries: Iterable<BillEntry>): UnpaidBill[] {
  const bills = new Map<string | null, {agesFrom: Day; amount: Decimal}>();
  for (const {billId, documentId, agesFrom, owed} of entries) {
    const key = billId ?? documentId;
    const bill = bills.get(key) ?? {agesFrom, amount: ZERO};
    bills.set(key, {
      agesFrom: agesFrom < bill.agesFrom ? agesFrom : bill.agesFrom,
      amount: bill.amount.plus(owed),
    });
  }
  return [...bills.values()].filter(bill => bill.amount.gt(ZERO));
}

/** One side of a partner's account at the end of a day. */
export interface Debt {
  balance: DecimalSource;
  /** Bills older than the age asked about may be left out. */
  bills: readonly UnpaidBill[];
}

/**
 * What is still open of the bills from before a day. Payments settle the oldest
 * first, so it is whatever part of the balance the newer do not account for.
 */
function openBefore({balance, bills}: Debt, day: Day) {
  let open = dec(balance);
  for (const bill of bills)
    if (bill.agesFrom >= day) open = open.minus(bill.amount);
  return max(ZERO, open);
}

/** What of a debt is still open on `today` after its credit days. With none agreed, nothing is overdue. */
export function overdueOn(today: Day) {
  // Thousands of debtors share a few terms, and the calendar is the slow part.
  const dueDays: Record<number, Day> = {};
  return (debt: Debt, creditDays: number | null) =>
    creditDays === null
      ? ZERO
      : openBefore(
          debt,
          (dueDays[creditDays] ??= shiftDay(today, -creditDays)),
        );
}

export const overdueOf = (debt: Debt, creditDays: number | null, today: Day) =>
  overdueOn(today)(debt, creditDays);
