import {dayIn} from '@stockslip/core/dates/calendar';
import {repricedUnits} from '@stockslip/core/prices/lastPrices';
import type {WholeProduct} from '@stockslip/core/records/products';
import type {Revision} from '@stockslip/core/records/rules';
import {statement} from '../db/transaction';
import type {Edit} from './table';

const upsert = statement(`
  insert into list_price_changes (company_id, date, made_at, product_id, unit)
  select $1, $2, $3, given.* from json_to_recordset($4) as given(id uuid, unit text)
  on conflict (company_id, product_id, unit) do update set
    date = excluded.date, made_at = excluded.made_at, seq = excluded.seq, changed = excluded.changed`);

/** Keeps when a list price changed, since customers' last prices from before then lapse. */
export async function noteListPriceChanges(
  {tx, caller, now}: Edit,
  revisions: readonly Revision<WholeProduct>[],
) {
  const units = revisions.flatMap(({before, after}) =>
    before
      ? repricedUnits(before, after).map(unit => ({id: after.id, unit}))
      : [],
  );
  if (units.length === 0) return;
  const today = dayIn(caller.company.timeZone, now);
  await tx.run(upsert, [caller.companyId, today, now, JSON.stringify(units)]);
}
