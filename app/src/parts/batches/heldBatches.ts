import {batchesOf, bySoonest} from '@stockslip/core/batches/batch';
import {levelsIn, type StockedProduct} from '../../sync/stockLevels';

/** A dated product's batches in one warehouse, or in all of them, in the order in which they leave. */
export const heldBatches = (
  product: StockedProduct | null | undefined,
  warehouseId?: string | null,
) =>
  product?.dated
    ? levelsIn(product.stock, warehouseId)
        .flatMap(level =>
          batchesOf(level).map(one => ({
            ...one,
            warehouseId: level.warehouseId,
          })),
        )
        .sort(bySoonest)
    : [];
