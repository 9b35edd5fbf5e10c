import {fixed, sum} from '@stockslip/core/numbers/decimal';
import type {Product} from '@stockslip/core/records/schemas';
import type {StockLevel} from '@stockslip/core/records/stock';

export type StockedProduct = Product & {stock: StockLevel[]};

export const levelsIn = (
  levels: readonly StockLevel[],
  warehouseId?: string | null,
) => levels.filter(level => !warehouseId || level.warehouseId === warehouseId);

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
