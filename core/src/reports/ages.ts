import type {Day} from '../dates/calendar';
import {dec} from '../numbers/decimal';
import {overdueOn, type Debt} from '../warnings/ageing';

/** Bills more than this many days past due all fall in the last column of an ageing report. */
export const AGED_DAYS = 90;

/** A debt by how long it has been overdue. Credit, and a debt with no credit days, is not due. */
export function agesOn(day: Day) {
  const overdueOf = overdueOn(day);
  return ({balance: owed, bills}: Debt, creditDays: number | null) => {
    const balance = dec(owed);
    const lateBy = (days: number) =>
      overdueOf(
        {balance, bills},
        creditDays === null ? null : creditDays + days,
      );
    const overdue = lateBy(0);
    const over30 = lateBy(30);
    const over60 = lateBy(60);
    const over90 = lateBy(AGED_DAYS);
    return {
      notDue: balance.minus(overdue),
      days1To30: overdue.minus(over30),
      days31To60: over30.minus(over60),
      days61To90: over60.minus(over90),
      over90,
      balance,
    };
  };
}
