import type {OpenBill, OpenBills} from '../bills/bill';
import {dueDateOf} from '../documents/dueDate';
import type {Side} from '../documents/types';
import {dec, fixed, max, min, sum, ZERO} from '../numbers/decimal';
import type {Partner} from '../records/schemas';
import type {BillEffect} from './effects';

/**
 * A partner's open bills once the waiting documents are posted. Their balance
 * already includes those, so whatever the bills exceed it by has been paid
 * without naming any, and settles the oldest.
 */
export function billsAfter(
  kept: OpenBills | null,
  effects: readonly BillEffect[],
  partner: Partner,
  side: Side,
): OpenBills {
  const listed = kept?.items ?? [];
  const bills: OpenBill[] = listed.map(bill => ({...bill}));
  const lower = (bill: OpenBill, amount: string) => {
    const taken = min(dec(bill.open), dec(amount));
    bill.open = fixed(dec(bill.open).minus(taken), 'amount');
    return taken;
  };

  for (const effect of effects) {
    const named = 'added' in effect ? effect.added : effect;
    const bill = bills.find(one => one.documentId === named.documentId);
    if ('settled' in effect && bill) lower(bill, effect.settled);
    if ('added' in effect && !bill) {
      const {added} = effect;
      const payBy = added.type && dueDateOf(added.type, added.date, partner);
      bills.push({...added, payBy: payBy ?? null});
    }
  }

  const openOf = (some: OpenBill[]) => sum(some, bill => bill.open);
  const unlisted = dec(kept?.totals.open ?? ZERO).minus(openOf(listed));
  const owed = openOf(bills).plus(unlisted);
  let unnamed = owed.minus(max(dec(partner[side] ?? owed), ZERO));
  for (const bill of bills)
    if (unnamed.gt(ZERO))
      unnamed = unnamed.minus(lower(bill, unnamed.toFixed()));

  const items = bills.filter(bill => ZERO.lt(bill.open));
  return {
    items,
    totals: {
      count: items.length + (kept?.totals.count ?? 0) - listed.length,
      open: fixed(openOf(items).plus(unlisted), 'amount'),
      overdue: kept?.totals.overdue ?? '0.00',
    },
  };
}
