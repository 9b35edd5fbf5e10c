import type {StockMovement} from '@stockslip/core/api/stock';
import {sql} from 'kysely';
import {isoTime} from '../books/columns';
import type {Db} from '../db/database';

/** A company's holdings, as `s`, each with its product, as `p`. */
export const selectStock = (db: Db, companyId: string) =>
  db
    .selectFrom('stock as s')
    .innerJoin('products as p', join =>
      join
        .onRef('p.companyId', '=', 's.companyId')
        .onRef('p.id', '=', 's.productId'),
    )
    .select([
      's.productId',
      's.warehouseId',
      's.qty',
      's.value',
      's.idleCost',
      'p.costPrice',
      sql.raw<string>(isoTime('s.updated_at')).as('updatedAt'),
    ])
    .where('s.companyId', '=', companyId);

export type MovementKey = [date: string, seq: number, warehouseId: string];

/** What each standing document did to a product in each warehouse, newest first. */
export async function readMovements(
  db: Db,
  companyId: string,
  productId: string,
  limit: number,
  last?: MovementKey,
) {
  const {rows} = await sql<Required<StockMovement> & {seq: string}>`
    select moved.*, (select number from documents where company_id = ${companyId} and id = moved.document_id)
    from (
      select date, seq, warehouse_id, type, document_id, sum(qty) as qty, sum(value) as value
      from stock_entries
      where company_id = ${companyId} and product_id = ${productId}
        and ${last ? sql`(date, seq, warehouse_id) < (${sql.join(last)})` : sql`true`}
      group by date, seq, warehouse_id, type, document_id
      having sum(weight) > 0
      order by date desc, seq desc, warehouse_id desc limit ${limit}
    ) moved
    order by date desc, seq desc, warehouse_id desc`.execute(db);
  return rows;
}
