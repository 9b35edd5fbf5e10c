import type {FieldChange} from '../activity/changes';
import {dec, fixed, isZero, quotient} from '../numbers/decimal';

interface Opened {
  qty: string;
  /** What the whole quantity is worth. */
  value: string;
}

export const unitCostOf = ({qty, value}: Opened) =>
  isZero(qty) ? null : fixed(quotient(dec(value), dec(qty), 'price'), 'price');

/** How Activity tells that a product's opening stock in a warehouse was set or changed. */
export function openingStockChanges(
  of: string | undefined,
  before: Opened | undefined,
  after: Opened,
): FieldChange[] {
  const shown = (opened?: Opened) =>
    opened
      ? {
          openingStock: fixed(opened.qty, 'qty'),
          openingCost: unitCostOf(opened),
        }
      : {openingStock: null, openingCost: null};
  const [was, now] = [shown(before), shown(after)];
  return (['openingStock', 'openingCost'] as const)
    .filter(field => was[field] !== now[field])
    .map(field => ({field, of, before: was[field], after: now[field]}));
}
