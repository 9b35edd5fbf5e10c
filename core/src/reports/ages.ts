import {shiftDay, type Day} from '../dates/calendar';
import {dec} from '../numbers/decimal';
import {overdueOf, type Debt} from '../warnings/ageing';

/** A debt by how long it has been overdue. Credit, and a bill with no due date, is not due. */
export function agesOn(day: Day) {
  // Worked out once for thousands of debtors, since the calendar is the slow part.
  const ago30 = shiftDay(day, -30);
  const ago60 = shiftDay(day, -60);
  const ago90 = shiftDay(day, -90);
  return ({balance: owed, bills}: Debt) => {
    const balance = dec(owed);
    const overdue = overdueOf(bills, day);
    const over30 = overdueOf(bills, ago30);
    const over60 = overdueOf(bills, ago60);
    const over90 = overdueOf(bills, ago90);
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
