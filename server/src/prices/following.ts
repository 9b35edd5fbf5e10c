import {indexBy} from '@stockslip/core/collections/groups';
import type {Company} from '@stockslip/core/company/company';
import {dec} from '@stockslip/core/numbers/decimal';
import {BASE_LISTS, baseListOf} from '@stockslip/core/prices/priceLists';
import type {SpecialPrice} from '@stockslip/core/prices/specialPrices';
import {findUnit, unitsOf} from '@stockslip/core/records/packs';
import type {WholeProduct} from '@stockslip/core/records/products';
import type {Revision} from '@stockslip/core/records/rules';
import {logChanges} from '../activity/log';
import {statement} from '../db/transaction';
import {readEntryConfig} from '../records/entryConfigs';
import type {Edit} from '../records/table';
import {
  priceFieldChanges,
  specialPriceColumns,
  storeSpecialPrices,
} from './specialPrices';

const findOfProducts = statement<SpecialPrice>(`
  select ${specialPriceColumns.from('s')} from special_prices s
  where company_id = $1 and product_id = any($2) and price is not null`);

/** What each unit that is no longer as it was is now called. Null for a pack that is gone or holds another number. */
function changedUnits(before: WholeProduct, after: WholeProduct) {
  const changed = new Map<string, string | null>();
  if (before.unit !== after.unit) changed.set(before.unit, after.unit);
  for (const {unit, factor} of before.packs) {
    const sameSize = unitsOf(after).filter(now => dec(now.factor).eq(factor));
    if (sameSize.some(now => now.unit === unit)) continue;
    const renamed = sameSize.filter(
      now => now.unit !== after.unit && !findUnit(before, now.unit),
    );
    const taken = [...changed.values()];
    changed.set(
      unit,
      renamed.find(now => !taken.includes(now.unit))?.unit ?? null,
    );
  }
  return changed;
}

/** Special prices follow a unit that is renamed, and end with a pack that goes or changes size. */
export async function followUnitChanges(
  edit: Edit,
  revisions: readonly Revision<WholeProduct>[],
) {
  const changed = new Map(
    revisions.flatMap(({before, after}) => {
      const units = before && changedUnits(before, after);
      return units?.size ? [[after.id, {name: after.name, units}]] : [];
    }),
  );
  if (changed.size === 0) return;
  const ids = [...changed.keys()];
  const stored = await edit.tx.run(findOfProducts, [
    edit.caller.companyId,
    ids,
  ]);
  const unitNow = ({productId, unit}: SpecialPrice) =>
    changed.get(productId)?.units.get(unit);
  const left = stored.filter(price => unitNow(price) !== undefined);
  const removed = await storeSpecialPrices(
    edit,
    left.map(price => ({...price, price: null})),
  );
  await storeSpecialPrices(
    edit,
    left.flatMap(price => {
      const unit = unitNow(price);
      return unit ? {...price, unit} : [];
    }),
  );
  const ended = indexBy(
    removed.filter(({before}) => before && !unitNow(before)),
    ({after}) => after.productId,
  );
  await logChanges(
    edit,
    [...changed].map(([subjectId, {name}]) => ({
      subject: 'product',
      subjectId,
      name,
      action: 'changed',
      fields: priceFieldChanges(ended(subjectId), () => name),
    })),
  );
}

const turnKind = statement(`
  update special_prices s set tax_included = $3
  where company_id = $1 and tax_included <> $3 and price is not null and $2 = coalesce((
    select base from price_lists where company_id = $1 and id = coalesce(s.price_list_id, (
      select price_list_id from partners where company_id = $1 and id = s.partner_id))), $4)`);

type Kinds = Pick<Company, 'retailIncludesTax' | 'wholesaleIncludesTax'>;

/** When the owner says that a base list includes tax, or does not, its figures stay. So do those of all that starts from it. */
export async function followPriceKinds(
  {tx, caller: {companyId}}: Edit,
  before: Kinds,
  after: Kinds,
) {
  for (const base of BASE_LISTS) {
    const included = after[`${base}IncludesTax`];
    if (included === before[`${base}IncludesTax`]) continue;
    const {priceSource} = await readEntryConfig(tx.db, companyId, 'sale');
    const otherwise = baseListOf(null, priceSource);
    await tx.run(turnKind, [companyId, base, included, otherwise]);
  }
}
