import {qtyIn, type StockedProduct} from '../../sync/stockLevels';
import {useFirstPull} from '../../sync/useSync';

/** Stands where a quantity is not known yet. */
export const UNKNOWN_QTY = '…';

/**
 * Gives a product's quantity in one warehouse or in all. A first pull brings
 * products before their stock, so until it ends there is none, and not 0.
 */
export function useHeldQty() {
  'use memo';
  const {done} = useFirstPull();
  return ({stock}: StockedProduct, warehouseId?: string | null) =>
    done ? qtyIn(stock, warehouseId) : undefined;
}
