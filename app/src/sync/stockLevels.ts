import {fixed, sum} from '@stockslip/core/numbers/decimal';
import type {Product} from '@stockslip/core/records/schemas';
import type {StockLevel} from '@stockslip/core/records/stock';

export type StockedProduct = Product & {stock: StockLevel[]};

export const levelsIn = (
  levels: readonly StockLevel[],
  warehouseId?: string | null,
) => levels.filter(level => !warehouseId || level.warehouseId === warehouseId);

export const PROMISES = ['reserved', 'incoming'] as const;

/** What the open customer orders reserve of that stock, or the supplier orders will add to it. */
export const promisedIn = (
  levels: readonly StockLevel[],
  name: (typeof PROMISES)[number],
) => sum(levels, level => level[name] ?? '0');

/** The quantity in one warehouse, or in all of them when none is named. */
export function qtyIn(
  levels: readonly StockLevel[] = [],
  warehouseId?: string | null,
) {
  return fixed(
    sum(levelsIn(levels, warehouseId), level => level.qty),
    'qty',
  );
}
