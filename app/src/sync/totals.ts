import type {Side} from '@stockslip/core/documents/types';
import {dec, PLACES} from '@stockslip/core/numbers/decimal';
import type {Reader} from './reads';
import {
  allOf,
  hasBalance,
  partnerConditions,
  productConditions,
  productsFor,
  type PartnerFilter,
  type ProductFilter,
} from './search';
import type {Sql} from './sorting';

/** As many as any figure has. */
const MOST_PLACES = PLACES.value;

async function count(db: Reader, table: string, [where, ...params]: Sql) {
  const [found] = await db.query<{count: number}>(
    `select count(*) as count from ${table} where ${where}`,
    params,
  );
  return found?.count ?? 0;
}

/**
 * The sum of the decimal texts that a query selects. SQLite would add them in
 * floating point, so their whole parts and their fractions are added as integers.
 */
async function exactSum(db: Reader, [figures, ...params]: Sql) {
  const [sums] = await db.query<{whole: string; fraction: string}>(
    `with figures (text) as materialized (${figures})
     select cast(coalesce(sum(cast(text as integer)), 0) as text) as whole,
       cast(coalesce(sum(iif(text like '-%', -1, 1) *
         substr(substr(text, instr(text || '.', '.') + 1) || '${'0'.repeat(MOST_PLACES)}', 1, ${MOST_PLACES})
       ), 0) as text) as fraction
     from figures`,
    params,
  );
  return dec(`${sums!.fraction}e-${MOST_PLACES}`).plus(sums!.whole).toString();
}

export const countProducts = (db: Reader, filter: ProductFilter) =>
  count(db, productsFor(filter), allOf(productConditions(filter)));

/** What the stock of the matching products is worth, in the filter's warehouse or in all. */
export function stockValue(db: Reader, filter: ProductFilter) {
  const [matching, ...params] = allOf(productConditions(filter));
  // Listing ids is what takes the time, so the list is of whichever are likely to be fewer.
  const matches =
    filter.q || filter.low || filter.groupId
      ? `in (select id from ${productsFor(filter)} where ${matching})`
      : `not in (select id from products where (${matching}) is not true)`;
  return exactSum(db, [
    `select record ->> 'value' from stock
     where warehouse_id = coalesce(?, warehouse_id) and product_id ${matches}`,
    filter.heldIn ?? null,
    ...params,
  ]);
}

export async function partnerTotals(db: Reader, filter: PartnerFilter) {
  const conditions = partnerConditions(filter);
  const balanceOf = (side: Side) => {
    const [where, ...params] = allOf([...conditions, [hasBalance(side)]]);
    return exactSum(db, [
      `select record ->> '${side}' from partners where ${where}`,
      ...params,
    ]);
  };
  return {
    count: await count(db, 'partners', allOf(conditions)),
    receivable: await balanceOf('receivable'),
    payable: await balanceOf('payable'),
  };
}
