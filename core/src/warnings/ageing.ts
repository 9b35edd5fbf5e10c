import type {Day} from '../dates/calendar';
import {sum, type DecimalSource} from '../numbers/decimal';

/** What is open of a partner's bills of one date and due date. */
export interface LateBill {
  date: Day;
  payBy: Day;
  open: DecimalSource;
}

/** One side of a partner's account at the end of a day. */
export interface Debt {
  balance: DecimalSource;
  /** Those that are not yet due may be left out. */
  bills: readonly LateBill[];
}

export const dueBefore = (bills: Debt['bills'], day: Day) =>
  bills.filter(({payBy}) => payBy < day);

/** What is open of the bills that were to be paid before that day. */
export const overdueOf = (bills: Debt['bills'], day: Day) =>
  sum(dueBefore(bills, day), bill => bill.open);
