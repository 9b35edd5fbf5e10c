import type {WhoAndWhen} from '@stockslip/core/books/change';
import type {DocumentSummary} from '@stockslip/core/documents/document';
import type {Named} from '@stockslip/core/drafts/draft';
import {orderFieldChanges} from '@stockslip/core/orders/changes';
import type {OrderRecord} from '@stockslip/core/orders/order';
import {logChanges} from '../activity/log';
import {distinctIds, lockBooks} from '../books/lock';
import {statement, type Transaction} from '../db/transaction';
import {weigh} from '../heavy/weigh';
import {orderColumns} from '../orders/columns';
import {orderInActivity, storeOrder} from '../orders/store';

const selectOrders = statement<OrderRecord>(`
  select ${orderColumns.from('o')} from orders o
  where company_id = $1 and id = any($2) and kind = 'customer' order by seq`);

const countLines = statement<{count: number}>(`
  select coalesce(sum(jsonb_array_length(lines)), 0)::integer as count from orders where company_id = $1 and id = any($2)`);

/** Those of these that are customer orders, oldest first. */
export const findCustomerOrders = (
  tx: Transaction,
  companyId: string,
  ids: readonly string[],
) => tx.run(selectOrders, [companyId, ids]);

/** Locks a transfer together with the orders that go with it, and reads those. */
export async function lockWithOrders(
  tx: Transaction,
  whoAndWhen: WhoAndWhen,
  transfer: {id: string; lines: readonly {productId?: string | null}[]},
  orderIds: readonly string[],
) {
  const read = () => findCustomerOrders(tx, whoAndWhen.company.id, orderIds);
  const {count} = await tx.one(countLines, [whoAndWhen.company.id, orderIds]);
  weigh(tx, count);
  // An order's lines stay as they are once it is this transaction's turn.
  await Promise.all(
    [transfer.id, ...orderIds]
      .sort()
      .map(documentId => lockBooks(tx, whoAndWhen, {documentId})),
  );
  const orders = await read();
  await lockBooks(tx, whoAndWhen, {
    productIds: distinctIds(
      [transfer, ...orders].flatMap(({lines}) =>
        lines.map(line => line.productId),
      ),
    ),
    partnerIds: distinctIds(orders.map(order => order.partnerId)),
  });
  // Again, since a delivery may have come before those locks.
  return read();
}

/** Moves locked orders, and what they reserve, to a warehouse. One with no driver gets `driver`. */
export async function moveOrders(
  tx: Transaction,
  {company, staff, now}: WhoAndWhen,
  orders: readonly OrderRecord[],
  {id: warehouseId, name: warehouseName}: Named,
  {note, driver}: {note?: string; driver?: Named} = {},
) {
  const changes = orders.map(before => {
    const after = {
      ...before,
      warehouseId,
      warehouseName,
      revision: before.revision + 1,
      ...(driver &&
        !before.driverId && {driverId: driver.id, driverName: driver.name}),
    };
    storeOrder(tx, company.id, now, {before, after});
    return {
      ...orderInActivity(after),
      action: 'changed' as const,
      fields: orderFieldChanges(before, after),
      note,
    };
  });
  const caller = {companyId: company.id, staffId: staff.id, name: staff.name};
  await logChanges({tx, caller, now}, changes);
}

/** Notes that these orders went with a transfer. */
export const recordLoad = (
  {db}: Transaction,
  companyId: string,
  documentId: string,
  orders: readonly OrderRecord[],
) =>
  db
    .insertInto('orderLoads')
    .values(orders.map(({id}) => ({companyId, documentId, orderId: id})))
    .execute();

const selectUncovered = statement<OrderRecord>(`
  select ${orderColumns.from('o')} from orders o
  where company_id = $1 and warehouse_id = $2 and kind = 'customer' and status = 'open' and exists(
    select from jsonb_array_elements(o.lines) line join stock s
      on (s.company_id, s.product_id, s.warehouse_id) = (o.company_id, (line ->> 'productId')::uuid, o.warehouse_id)
    where (line ->> 'leftUnits')::numeric > 0 and s.qty < s.reserved)`);

/** Once a van is settled, the open orders that it no longer has the goods for go back too. All the books must be locked. */
export async function sendOrdersBack(
  tx: Transaction,
  whoAndWhen: WhoAndWhen,
  vanId: string,
  toWarehouseId: string,
  transferId: string | null,
) {
  const companyId = whoAndWhen.company.id;
  const orders = await tx.run(selectUncovered, [companyId, vanId]);
  if (orders.length === 0) return;
  for (const {lines} of orders) weigh(tx, lines.length);
  const store = await tx.db
    .selectFrom('warehouses')
    .select(['id', 'name'])
    .where('companyId', '=', companyId)
    .where('id', '=', toWarehouseId)
    .where('active', '=', true)
    .executeTakeFirst();
  if (!store) return;
  await moveOrders(tx, whoAndWhen, orders, store);
  if (transferId) await recordLoad(tx, companyId, transferId, orders);
}

async function loadedOrderIds(
  {db}: Transaction,
  companyId: string,
  documentId: string,
) {
  const rows = await db
    .selectFrom('orderLoads')
    .select('orderId')
    .where('companyId', '=', companyId)
    .where('documentId', '=', documentId)
    .execute();
  return rows.map(row => row.orderId);
}

/** Before a transfer is voided: takes the orders that went with it, and are still there, back. */
export async function unloadOrders(
  tx: Transaction,
  whoAndWhen: WhoAndWhen,
  transfer: DocumentSummary & Parameters<typeof lockWithOrders>[2],
) {
  const companyId = whoAndWhen.company.id;
  const ids = await loadedOrderIds(tx, companyId, transfer.id);
  if (ids.length === 0) return;
  const orders = await lockWithOrders(tx, whoAndWhen, transfer, ids);
  // A repeated void finds none, and so cannot undo a later loading.
  const {numDeletedRows} = await tx.db
    .deleteFrom('orderLoads')
    .where('companyId', '=', companyId)
    .where('documentId', '=', transfer.id)
    .executeTakeFirstOrThrow();
  if (!numDeletedRows) return;
  await moveOrders(
    tx,
    whoAndWhen,
    orders.filter(order => order.warehouseId === transfer.toWarehouseId),
    {id: transfer.warehouseId!, name: transfer.warehouseName!},
    {note: transfer.number},
  );
}
