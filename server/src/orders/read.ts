import type {OrderSearch} from '@stockslip/core/api/orders';
import {Refusal} from '@stockslip/core/checks/refusal';
import {MOST_LINES} from '@stockslip/core/documents/input';
import {
  orderKindsReadBy,
  readsOrders,
  type OrderKind,
} from '@stockslip/core/orders/kinds';
import type {Order} from '@stockslip/core/orders/order';
import {plainQueryForms} from '@stockslip/core/records/rules';
import {sql} from 'kysely';
import type {Caller} from '../auth/caller';
import {anyOf} from '../db/columns';
import type {Db} from '../db/database';
import {keyset} from '../db/keyset';
import {statement, type Transaction} from '../db/transaction';
import {matches} from '../records/search';
import {wholeOrder} from './columns';

const selectOrder = statement<Order>(
  `select ${wholeOrder} from orders o where company_id = $1 and id = $2`,
);

export const findOrder = async (
  tx: Transaction,
  companyId: string,
  id: string,
) => (await tx.run(selectOrder, [companyId, id]))[0];

function requireReader({roles}: Caller, kind: OrderKind) {
  if (!readsOrders(roles, kind))
    throw new Refusal('forbidden', `Your roles do not read ${kind} orders`);
}

export async function readOrder(tx: Transaction, caller: Caller, id: string) {
  const order = await findOrder(tx, caller.companyId, id);
  if (!order) throw new Refusal('not_found', 'There is no such order');
  requireReader(caller, order.kind);
  return order;
}

export async function searchOrders(
  db: Db,
  caller: Caller,
  search: OrderSearch,
) {
  const {kind, status, finished, partnerId, warehouseId, driverId, dueBy, q} =
    search;
  if (kind) requireReader(caller, kind);
  const filters = [
    sql`company_id = ${caller.companyId}`,
    sql`kind = any(${kind ? [kind] : orderKindsReadBy(caller.roles)})`,
    status && sql`status = ${status}`,
    finished !== undefined && sql`(status <> 'open') = ${finished}`,
    partnerId && sql`partner_id = ${partnerId}`,
    warehouseId && sql`warehouse_id = ${warehouseId}`,
    driverId && sql`driver_id = ${driverId}`,
    dueBy && sql`due_date <= ${dueBy}`,
    q && matches('search', plainQueryForms(q)),
  ].filter(Boolean);
  const pagingOf = (limit: number) =>
    keyset([['seq', 'bigint']], 'desc', {cursor: search.cursor, limit});
  const paging = pagingOf(search.limit);
  const {rows: found} = await sql<{id: string; lines: number}>`
    select id, jsonb_array_length(lines) as lines, ${paging.columns} from orders o
    where ${sql.join(filters, sql` and `)} and ${paging.rest} ${paging.inOrder}`.execute(
    db,
  );

  // A full page of the longest orders would not fit in memory, so it ends early.
  let lines = 0;
  const fitting = found.filter(order => (lines += order.lines) <= MOST_LINES);
  const {items, next} = pagingOf(Math.min(search.limit, fitting.length)).toPage(
    found,
  );
  const {rows} = await sql<Order>`
    select ${sql.raw(wholeOrder)} from orders o
    where company_id = ${caller.companyId} and id = ${anyOf(items.map(({id}) => id))} order by seq desc`.execute(
    db,
  );
  return {items: rows, next};
}
