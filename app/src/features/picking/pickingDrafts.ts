import {TEXT_LIMITS} from '@stockslip/core/checks/fields';
import type {Day} from '@stockslip/core/dates/calendar';
import {isLocked, type Draft, type Named} from '@stockslip/core/drafts/draft';
import type {Order} from '@stockslip/core/orders/order';
import {asPicking, jobOf, loadingLines} from '@stockslip/core/picking/drafts';
import {pickingRows} from '@stockslip/core/picking/list';
import type {AppThunk} from '../../store/types';
import type {Catalogue} from '../../sync/catalogue';
import {levelsIn} from '../../sync/stockLevels';
import {draftFromSeed} from '../drafts/seeds';

const productIdsOf = (orders: readonly Order[]) => [
  ...new Set(orders.flatMap(({lines}) => lines.map(line => line.productId))),
];

/** What one warehouse holds of each of these products. */
export async function readShelves(
  catalogue: Catalogue,
  productIds: readonly string[],
  warehouseId?: string,
) {
  const levels = await catalogue.stockLevels(productIds);
  return new Map(
    [...levels].flatMap(([productId, own]) =>
      levelsIn(own, warehouseId).map(level => [productId, level] as const),
    ),
  );
}

/** The picking list of some orders of one warehouse. */
export async function readPickingRows(
  catalogue: Catalogue,
  orders: readonly Order[],
  today: Day,
) {
  const ids = productIdsOf(orders);
  const [products, stock] = await Promise.all([
    catalogue.products(ids),
    readShelves(catalogue, ids, orders[0]?.warehouseId),
  ]);
  return pickingRows(orders, products, stock, today);
}

/** The sale or purchase on which one order is picked or received. */
export const pickingDraft =
  (order: Order, catalogue: Catalogue): AppThunk<Promise<Draft>> =>
  async dispatch =>
    asPicking(
      await dispatch(draftFromSeed({deliver: order}, catalogue)),
      [order],
      await catalogue.products(productIdsOf([order])),
    );

/** The transfer on which several orders are picked. With no van, it only keeps the ticks. */
export const loadingDraft =
  (
    orders: readonly [Order, ...Order[]],
    van: Named | null,
    today: Day,
    catalogue: Catalogue,
  ): AppThunk<Promise<Draft>> =>
  async dispatch => {
    const [{warehouseId, warehouseName}] = orders;
    const rows = await readPickingRows(catalogue, orders, today);
    const numbers = orders.map(order => order.number).join(', ');
    const transfer = {
      ...(await dispatch(draftFromSeed({type: 'transfer'}, catalogue))),
      warehouse: {id: warehouseId, name: warehouseName},
      toWarehouse: van,
      note: numbers.length > TEXT_LIMITS.note ? '' : numbers,
      lines: loadingLines(rows),
    };
    const products = new Map(rows.map(({product}) => [product.id, product]));
    return asPicking(transfer, orders, products);
  };

/** The draft on which this order is being picked or delivered, if it can still be changed. */
export const draftDelivering = (drafts: readonly Draft[], orderId: string) =>
  drafts.find(
    draft =>
      draft.delivers?.id === orderId &&
      draft.sendState === 'unsent' &&
      !isLocked(draft),
  );

/** This device's picking lists that are under way, or waiting to be sent. */
export const loadingsAmong = (drafts: readonly Draft[]) =>
  drafts.filter(draft => jobOf(draft) === 'load');
