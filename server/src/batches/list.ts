import type {BatchesQuery, ExpiringBatch} from '@stockslip/core/api/batches';
import type {HeldBatch} from '@stockslip/core/batches/batch';
import {shiftDay, type Day} from '@stockslip/core/dates/calendar';
import {can, canRead} from '@stockslip/core/roles/permissions';
import {sql} from 'kysely';
import type {Caller} from '../auth/caller';
import type {Db} from '../db/database';
import {keyset} from '../db/keyset';

/** Whether the row called `b` is of a dated product. One that no longer is keeps its batches out of sight. */
const OF_DATED = `exists(select from products where (company_id, id) = (b.company_id, b.product_id) and dated)`;

/** The batches of a row of `stock`, or null if it has none. */
export const BATCHES_OF_STOCK = `(
  select json_agg(json_build_object('expiresOn', expires_on, 'lot', nullif(lot, ''), 'qty', b.qty::text) order by expires_on, lot)
  from batches b
  where (b.company_id, b.product_id, b.warehouse_id) = (stock.company_id, stock.product_id, stock.warehouse_id) and ${OF_DATED})`;

/** The batches, called `b`, that have expired or will within the company's days ahead. */
export const expiringBatches = (
  {companyId, company}: Caller,
  today: Day,
) => sql`
  batches b where b.company_id = ${companyId}
    and b.expires_on <= ${shiftDay(today, company.expiryDays)} and ${sql.raw(OF_DATED)}`;

/** What the batch called `b` is worth at its warehouse's average cost. */
export const batchValue = sql`(
  select s.value * b.qty / nullif(s.qty, 0) from stock s
  where (s.company_id, s.product_id, s.warehouse_id) = (b.company_id, b.product_id, b.warehouse_id))`;

const lastPurchase = sql`(
  select json_build_object('id', d.id, 'number', d.number, 'partnerId', d.partner_id, 'partnerName', d.partner_name, 'lineNo', e.line_no)
  from batch_entries e, lateral (select * from documents where company_id = e.company_id and id = e.document_id offset 0) d
  where (e.company_id, e.expires_on, e.product_id) = (b.company_id, b.expires_on, b.product_id)
    and coalesce(e.lot, '') = b.lot and e.kind = 'buy' and d.status = 'posted'
  order by e.id desc limit 1)`;

const inPlace = ({productId, warehouseId}: BatchesQuery) => sql`
  ${productId ? sql`product_id = ${productId}` : sql`true`}
  and ${warehouseId ? sql`warehouse_id = ${warehouseId}` : sql`true`}`;

const soonestFirst = (query: BatchesQuery) =>
  keyset(
    [
      [`coalesce(b.expires_on::text, '') collate "C"`, 'text'],
      ['b.lot', 'text'],
      ['b.product_id', 'uuid'],
      ['b.warehouse_id', 'uuid'],
    ],
    'asc',
    query,
  );

const heldColumns = sql`product_id, warehouse_id, expires_on, nullif(lot, '') as lot, qty`;

export async function listBatches(
  db: Db,
  companyId: string,
  query: BatchesQuery,
) {
  const paging = soonestFirst(query);
  const wanted = sql`company_id = ${companyId} and ${inPlace(query)}
    and product_id in (select id from products where company_id = ${companyId} and dated)`;
  const {rows} = await sql<HeldBatch>`
    with dated as (select product_id, warehouse_id, expires_on, lot, qty from batches where ${wanted})
    select ${heldColumns}, ${paging.columns} from (
      table dated
      union all
      select product_id, warehouse_id, null, '', sum(qty) from (
        select product_id, warehouse_id, qty from stock where ${wanted}
        union all select product_id, warehouse_id, -qty from dated
      ) undated group by product_id, warehouse_id having sum(qty) <> 0
    ) b where ${paging.rest} ${paging.inOrder}`.execute(db);
  return paging.toPage(rows);
}

export async function listExpiring(
  db: Db,
  caller: Caller,
  today: Day,
  query: BatchesQuery,
) {
  const {roles} = caller;
  const paging = soonestFirst(query);
  // The page is cut first, so that only its rows are valued and traced.
  const {rows} = await sql<ExpiringBatch>`
    select ${heldColumns}, ${paging.columns}
      ${can(roles, 'seeCost') ? sql`, round(${batchValue}, 2) as value` : sql``}
      ${canRead(roles, 'purchase') ? sql`, ${lastPurchase} as purchase` : sql``}
    from (
      select b.*, ${paging.columns} from ${expiringBatches(caller, today)} and ${inPlace(query)}
        and ${paging.rest} ${paging.inOrder}
    ) b ${paging.inOrder}`.execute(db);
  return paging.toPage(rows);
}
