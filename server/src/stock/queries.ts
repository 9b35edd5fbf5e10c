import {productRules} from '@stockslip/core/records/products';
import type {HeldStock} from '@stockslip/core/records/stock';
import {sql, type RawBuilder} from 'kysely';
import {BATCHES_OF_STOCK} from '../batches/list';
import {isoTime} from '../db/columns';
import type {Db} from '../db/database';
import {pageOfMatches} from '../records/search';

/** The columns of `stock` that make a `HeldStock`. The cost price stands in for an average only where nothing is held, so only there is it looked up. */
export const heldColumns = sql.raw(`
  product_id, warehouse_id, qty, reserved, incoming, value, idle_cost, ${isoTime('updated_at')} as updated_at,
  case when qty > 0 then ${BATCHES_OF_STOCK} end as batches,
  case when qty = 0
    then (select cost_price from products where company_id = stock.company_id and id = product_id)
    else 0
  end as cost_price`);

type StockKey = [sortName: string, productId: string, warehouseId: string];

interface Wanted {
  q?: string;
  productId?: string;
  warehouseId?: string;
  last?: StockKey;
  limit: number;
}

/** Holdings by their product's name. Of the product it reads only what the index by name holds. */
export async function readStock(
  db: Db,
  companyId: string,
  {q = '', productId, warehouseId, last, limit}: Wanted,
) {
  const all = (conditions: unknown[]) =>
    sql.join(conditions.filter(Boolean), sql` and `);
  const products = sql`products where ${all([
    sql`company_id = ${companyId}`,
    sql`id not in (select id from products where company_id = ${companyId} and service)`,
    productId && sql`id = ${productId}`,
    // This follows from the condition on holdings, but is one that an index can serve.
    last && sql`(sort_name, id) >= (${last[0]}, ${last[1]})`,
  ])}`;
  const holdings = all([
    sql`stock.company_id = ${companyId} and product_id = p.id`,
    warehouseId && sql`warehouse_id = ${warehouseId}`,
    last && sql`(p.sort_name, p.id, warehouse_id) > (${sql.join(last)})`,
  ]);
  const pageOf = (matching: RawBuilder<unknown>) => sql`
    select ${heldColumns}, p.sort_name from (${matching}) p join stock on ${holdings}
    order by p.sort_name, p.id, warehouse_id limit ${limit}`;
  const page = pageOfMatches(
    products,
    productRules.queryForms(q),
    pageOf,
    limit,
  );
  const {rows} = await sql<HeldStock & {sortName: string}>`
    select * from (${page}) page order by sort_name, product_id, warehouse_id`.execute(
    db,
  );
  return rows;
}
