import {dayIn} from '@stockslip/core/dates/calendar';
import {repricedUnits} from '@stockslip/core/prices/lastPrices';
import {unitsOf} from '@stockslip/core/records/packs';
import type {WholeProduct} from '@stockslip/core/records/products';
import type {Revision} from '@stockslip/core/records/rules';
import {statement} from '../db/transaction';
import type {Edit} from './table';

const upsert = statement(`
  insert into list_price_changes (company_id, date, made_at, product_id, unit)
  select $1, $2, $3, given.* from json_to_recordset($4) as given(id uuid, unit text)
  on conflict (company_id, product_id, unit) do update set
    date = excluded.date, made_at = excluded.made_at, seq = excluded.seq, changed = excluded.changed`);

async function note(
  {tx, caller, now}: Edit,
  units: {id: string; unit: string}[],
) {
  if (units.length === 0) return;
  const today = dayIn(caller.company.timeZone, now);
  await tx.run(upsert, [caller.companyId, today, now, JSON.stringify(units)]);
}

/** Keeps when a list price changed, since customers' last prices from before then lapse. */
export const noteListPriceChanges = (
  edit: Edit,
  revisions: readonly Revision<WholeProduct>[],
) =>
  note(
    edit,
    revisions.flatMap(({before, after}) =>
      before
        ? repricedUnits(before, after).map(unit => ({id: after.id, unit}))
        : [],
    ),
  );

/** Makes customers' last prices for those products lapse, in every unit. */
export const lapseLastPrices = (
  edit: Edit,
  products: readonly WholeProduct[],
) =>
  note(
    edit,
    products.flatMap(product =>
      unitsOf(product).map(({unit}) => ({id: product.id, unit})),
    ),
  );
