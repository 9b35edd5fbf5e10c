import type {EarlierStockQuery} from '@stockslip/core/api/stock';
import {MOST_LINES} from '@stockslip/core/documents/input';
import {sql} from 'kysely';
import {turnIn} from '../books/turns';
import type {Db} from '../db/database';
import {isInGroup} from '../records/productGroups';

/**
 * What a warehouse held where a count of that date would stand: at the end of
 * the day, or in the place of the one that it replaces. It works back from the
 * present, so it costs only the movements since.
 */
export async function readEarlierStock(
  db: Db,
  companyId: string,
  {warehouseId, date, replacesId, productIds, groupId}: EarlierStockQuery,
) {
  const isLater = sql`coalesce(
    (${sql.raw(turnIn('e'))}) > (
      select ${sql.raw(turnIn('d'))} from documents d
      where company_id = ${companyId} and id = ${replacesId ?? null} and date = ${date}),
    e.date > ${date})`;
  const {rows} = await sql<{productId: string; qty: string}>`
    select s.product_id, s.qty - later.qty as qty from stock s
    join products p on p.company_id = s.company_id and p.id = s.product_id, lateral (
      select coalesce(sum(e.qty), 0) as qty from stock_entries e
      where e.company_id = s.company_id and e.product_id = s.product_id and e.warehouse_id = s.warehouse_id
        and e.date >= ${date} and ${isLater}) later
    where s.company_id = ${companyId} and s.warehouse_id = ${warehouseId} and s.qty <> later.qty
      and ${productIds ? sql`s.product_id = any(${productIds})` : sql`true`}
      and ${groupId ? isInGroup('s.product_id', companyId, groupId) : sql`true`}
    order by p.sort_name, p.id limit ${MOST_LINES + 1}`.execute(db);
  return rows;
}
