import {productRules} from '@stockslip/core/records/products';
import type {HeldStock} from '@stockslip/core/records/stock';
import {sql} from 'kysely';
import {BATCHES_OF_STOCK} from '../batches/list';
import {isoTime} from '../db/columns';
import type {Db} from '../db/database';
import {matches} from '../records/search';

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
  const filters = [
    sql`p.company_id = ${companyId}`,
    matches('p.search', productRules.queryForms(q)),
    sql`p.id not in (select id from products where company_id = ${companyId} and service)`,
    productId && sql`p.id = ${productId}`,
    warehouseId && sql`warehouse_id = ${warehouseId}`,
    // The first condition follows from the second, but is the one that an index can serve.
    last && sql`(p.sort_name, p.id) >= (${last[0]}, ${last[1]})`,
    last && sql`(p.sort_name, p.id, warehouse_id) > (${sql.join(last)})`,
  ].filter(Boolean);
  const {rows} = await sql<HeldStock & {sortName: string}>`
    select ${heldColumns}, p.sort_name
    from products p join stock on stock.company_id = p.company_id and product_id = p.id
    where ${sql.join(filters, sql` and `)}
    order by p.sort_name, p.id, warehouse_id limit ${limit}`.execute(db);
  return rows;
}
