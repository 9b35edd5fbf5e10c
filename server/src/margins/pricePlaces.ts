import {ownPricesOf} from '@stockslip/core/bulk/sellingPrices';
import type {WholeProduct} from '@stockslip/core/records/products';
import type {Revision} from '@stockslip/core/records/rules';
import {statement, type Transaction} from '../db/transaction';
import {inBatches} from '../records/batches';
import type {Edit} from '../records/table';

const upsert = statement(`
  insert into price_places (company_id, product_id, field, unit, price, former_price)
  select $1, given.* from json_to_recordset($2) as given(id uuid, field text, unit text, price numeric, former numeric)
  on conflict (company_id, product_id, field, unit) do update set price = excluded.price`);

/** Keeps when each retail and wholesale price was changed, since only later purchases squeeze it. */
export async function placeChangedPrices(
  {tx, caller}: Edit,
  revisions: readonly Revision<WholeProduct>[],
) {
  const rows = revisions.flatMap(({before, after}) => {
    if (!before) return [];
    const had = ownPricesOf(before);
    return ownPricesOf(after).flatMap(({field, unit, price}) => {
      const former = had.find(
        one => one.field === field && one.unit === unit,
      )?.price;
      return former === price
        ? []
        : {id: after.id, field, unit: unit ?? '', price, former};
    });
  });
  for (const batch of inBatches(rows))
    await tx.run(upsert, [caller.companyId, JSON.stringify(batch)]);
}

const findPlaces = statement<{key: string; seq: number}>(`
  select concat_ws(',', product_id, field, unit) as key, set_seq::float8 as seq
  from price_places where company_id = $1 and product_id = any($2)`);

/** By `stepKey`. A price that has never been changed has none. */
export async function readPricePlaces(
  tx: Transaction,
  companyId: string,
  productIds: readonly string[],
) {
  const rows = await tx.run(findPlaces, [companyId, productIds]);
  return new Map(rows.map(({key, seq}) => [key, seq]));
}
