import {fixed, sum} from '@stockslip/core/numbers/decimal';
import type {Product} from '@stockslip/core/records/schemas';
import type {StockLevel} from '@stockslip/core/records/stock';

export type StockedProduct = Product & {stock: StockLevel[]};

/** The quantity in one warehouse, or in all of them when none is named. */
export function qtyIn(
  levels: readonly StockLevel[] = [],
  warehouseId?: string | null,
) {
  const counted = levels.filter(
    level => !warehouseId || level.warehouseId === warehouseId,
  );
  return fixed(
    sum(counted, level => level.qty),
    'qty',
  );
}
