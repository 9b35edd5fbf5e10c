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
 * The part of a debt that is more than `days` old. Payments settle the oldest
 * bills first, so that is whatever the newer bills do not account for.
 */
function olderThan({balance, bills}: Debt, days: number, today: Day) {
  const since = shiftDay(today, -days);
  const newer = bills.filter(bill => bill.agesFrom >= since);
  return max(ZERO, dec(balance).minus(sum(newer, bill => bill.amount)));
}

/** What is still open after the credit days. With none agreed, nothing is overdue. */
export const overdueOf = (debt: Debt, creditDays: number | null, today: Day) =>
  creditDays === null ? ZERO : olderThan(debt, creditDays, today);

export const AGE_BUCKETS = ['upTo30', 'upTo60', 'upTo90', 'over90'] as const;
export type AgeBucket = (typeof AGE_BUCKETS)[number];

/** How many days of bills `ageBuckets` needs. */
export const BUCKETED_DAYS = 90;

/** A debt by its age in days. The buckets sum to the balance, or to 0 for a partner in credit. */
export function ageBuckets(debt: Debt, today: Day): Record<AgeBucket, Decimal> {
  const over30 = olderThan(debt, 30, today);
  const over60 = olderThan(debt, 60, today);
  const over90 = olderThan(debt, BUCKETED_DAYS, today);
  return {
    upTo30: max(ZERO, dec(debt.balance)).minus(over30),
    upTo60: over30.minus(over60),
    upTo90: over60.minus(over90),
    over90,
  };
}
