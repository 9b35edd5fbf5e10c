import {refuseProblems} from '@stockslip/core/api/errors';
import type pg from 'pg';
import {run, statement} from '../db/transaction';

const inTable = (table: string) =>
  statement(`select from ${table} where company_id = $1 and id = $2`);

const lookUps = Object.entries({
  productId: inTable('products'),
  partnerId: inTable('partners'),
  warehouseId: inTable('warehouses'),
  accountId: inTable('accounts'),
  categoryId: inTable('categories'),
  salespersonId: inTable('staff'),
  sourceId: inTable('documents'),
});

/** A filter by an id that is not the company's is refused, since an empty answer would read as "nothing happened". */
export async function requireOwnFilters(
  pool: pg.Pool,
  companyId: string,
  query: object,
) {
  const filters = new Map<string, string>(Object.entries(query));
  for (const [field, lookUp] of lookUps) {
    const id = filters.get(field);
    if (!id) continue;
    const found = await run(pool, lookUp, [companyId, id]);
    if (found.length === 0) refuseProblems({[field]: 'not_found'});
  }
}
