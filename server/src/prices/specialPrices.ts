import type {FieldChange} from '@stockslip/core/activity/changes';
import {dec, isZero} from '@stockslip/core/numbers/decimal';
import {
  specialPriceKey,
  type SpecialPrice,
  type SpecialPriceChange,
} from '@stockslip/core/prices/specialPrices';
import {columns} from '../db/columns';
import {statement} from '../db/transaction';
import {inBatches} from '../records/batches';
import type {Edit} from '../records/table';

export const specialPriceColumns = columns<SpecialPrice>({
  priceListId: 'uuid',
  partnerId: 'uuid',
  productId: 'uuid',
  unit: 'text',
  fromQty: 'numeric',
  price: 'numeric',
  taxIncluded: 'boolean',
});

const lockSpecialPrices = statement(
  "select pg_advisory_xact_lock(hashtext('special prices'), uuid_hash($1))",
);

const findStored = statement<SpecialPrice>(`
  select ${specialPriceColumns.from('s')} from ${specialPriceColumns.given('$2')}, lateral (
    select * from special_prices
    where (company_id, holder_id, product_id, unit, from_qty) =
      ($1, coalesce(given."priceListId", given."partnerId"), given."productId", given.unit, given."fromQty")
      and price is not null offset 0) s`);

const upsert = statement(`
  insert into special_prices (company_id, ${specialPriceColumns.names})
  select $1, given.* from ${specialPriceColumns.given('$2')}
  on conflict (company_id, holder_id, product_id, unit, from_qty)
  do update set price = excluded.price, tax_included = excluded.tax_included`);

/** A price that was stored, with what it replaced. */
export interface PriceRevision {
  before?: SpecialPrice;
  after: SpecialPriceChange;
}

const alters = ({before, after}: PriceRevision) =>
  before && after.price !== null
    ? !dec(before.price).eq(after.price) ||
      before.taxIncluded !== after.taxIncluded
    : Boolean(before) || after.price !== null;

/** Stores any number of prices, no two with one key, and gives those that altered something. The caller tells Activity. */
export async function storeSpecialPrices(
  {tx, caller: {companyId}}: Edit,
  changes: readonly SpecialPriceChange[],
) {
  const revisions: PriceRevision[] = [];
  if (changes.length > 0) await tx.run(lockSpecialPrices, [companyId]);
  for (const batch of inBatches(changes)) {
    const stored = await tx.run(findStored, [
      companyId,
      specialPriceColumns.json(batch),
    ]);
    const byKey = new Map(stored.map(row => [specialPriceKey(row), row]));
    const made = batch
      .map(after => ({before: byKey.get(specialPriceKey(after)), after}))
      .filter(alters);
    const rows = made.map(({after}) => after);
    await tx.run(upsert, [companyId, specialPriceColumns.json(rows)]);
    revisions.push(...made);
  }
  return revisions;
}

const MOST_LISTED = 100;

/** What Activity says of those prices: the first hundred under the names that `nameOf` gives, and past that their count. */
export function priceFieldChanges(
  revisions: readonly PriceRevision[],
  nameOf: (price: SpecialPriceChange) => string | undefined,
) {
  const fields = revisions
    .slice(0, MOST_LISTED)
    .map(({before, after}): FieldChange => {
      const from = isZero(after.fromQty) ? [] : [`≥ ${dec(after.fromQty)}`];
      return {
        field: 'specialPrice',
        of: [nameOf(after), after.unit, ...from].join(' · '),
        before: before?.price ?? null,
        after: after.price,
      };
    });
  if (revisions.length > MOST_LISTED)
    fields.unshift({
      field: 'recordsChanged',
      before: null,
      after: revisions.length,
    });
  return fields;
}
