import {refuseProblems} from '@stockslip/core/checks/refusal';
import {dayIn} from '@stockslip/core/dates/calendar';
import {deliversOrders} from '@stockslip/core/orders/kinds';
import {
  pickingRows,
  type OnShelf,
  type PickedProduct,
} from '@stockslip/core/picking/list';
import type {PickingList} from '@stockslip/core/picking/paper';
import {MOST_LINES} from '@stockslip/core/documents/input';
import {forbidden, type Caller} from '../auth/caller';
import {BATCHES_OF_STOCK} from '../batches/list';
import {distinctIds} from '../books/lock';
import {statement, type Transaction} from '../db/transaction';
import {findCustomerOrders} from './moves';

type Shelved = PickedProduct & {
  qty: string;
  batches: OnShelf['batches'] | null;
};

const selectShelved = statement<Shelved>(`
  select p.id, p.code, p.name, p.spec, p.unit, p.packs, p.shelf, p.dated,
    coalesce(stock.qty, 0) as qty, ${BATCHES_OF_STOCK} as batches
  from products p left join stock on (stock.company_id, stock.product_id, stock.warehouse_id) = (p.company_id, p.id, $3)
  where p.company_id = $1 and p.id = any($2)`);

/** The picking list of some customer orders, which must all be of one warehouse. */
export async function readPickingList(
  tx: Transaction,
  {companyId, company, roles}: Caller,
  orderIds: readonly string[],
  now: Date,
): Promise<PickingList> {
  if (!deliversOrders(roles, 'customer')) throw forbidden();
  const orders = await findCustomerOrders(tx, companyId, orderIds);
  if (orders.length < distinctIds(orderIds).length)
    refuseProblems({orderIds: 'not_found'});
  const [warehouseId, another] = distinctIds(orders.map(o => o.warehouseId));
  if (another) refuseProblems({orderIds: 'invalid'});
  const productIds = distinctIds(
    orders.flatMap(({lines}) => lines.map(line => line.productId)),
  );
  if (productIds.length > MOST_LINES) refuseProblems({orderIds: 'too_many'});

  const found = await tx.run(selectShelved, [
    companyId,
    productIds,
    warehouseId,
  ]);
  const shelved = new Map(
    found.map(one => [one.id, {...one, batches: one.batches ?? undefined}]),
  );
  const date = dayIn(company.timeZone, now);
  return {date, orders, rows: pickingRows(orders, shelved, shelved, date)};
}
