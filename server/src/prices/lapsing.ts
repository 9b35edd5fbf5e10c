import {dayIn} from '@stockslip/core/dates/calendar';
import {isBaseList} from '@stockslip/core/prices/priceLists';
import type {WholeProduct} from '@stockslip/core/records/products';
import type {Revision} from '@stockslip/core/records/rules';
import type {Partner} from '@stockslip/core/records/schemas';
import {statement} from '../db/transaction';
import {lapseLastPrices} from '../records/listPrices';
import type {Edit} from '../records/table';
import type {PriceRevision} from './specialPrices';

const upsert = statement(`
  insert into ended_terms (company_id, date, made_at, partner_id, product_id)
  select distinct $1::uuid, $2::date, $3::timestamptz, given.*
  from json_to_recordset($4) as given("partnerId" uuid, "productId" uuid)
  on conflict (company_id, partner_id, coalesce(product_id, partner_id)) do update set
    date = excluded.date, made_at = excluded.made_at, seq = excluded.seq, changed = excluded.changed`);

async function endTerms(
  {tx, caller, now}: Edit,
  terms: {partnerId: string; productId?: string}[],
) {
  if (terms.length === 0) return;
  const today = dayIn(caller.company.timeZone, now);
  await tx.run(upsert, [caller.companyId, today, now, JSON.stringify(terms)]);
}

/** An agreed price or a break that has changed or gone must not live on as what a customer last paid. */
export async function lapseFormerPrices(
  edit: Edit,
  revisions: readonly PriceRevision[],
  products: Iterable<WholeProduct>,
) {
  const former = revisions.flatMap(({before}) => before ?? []);
  const forEveryone = new Set(
    former
      .filter(({priceListId}) => isBaseList(priceListId))
      .map(({productId}) => productId),
  );
  await lapseLastPrices(
    edit,
    [...products].filter(({id}) => forEveryone.has(id)),
  );
  await endTerms(
    edit,
    former.flatMap(({partnerId, productId}) =>
      partnerId ? {partnerId, productId} : [],
    ),
  );
}

/** Nor must the prices of a list that the customer has left. */
export const lapseListsLeft = (
  edit: Edit,
  revisions: readonly Revision<Pick<Partner, 'id' | 'priceListId'>>[],
) =>
  endTerms(
    edit,
    revisions
      .filter(({before, after}) => before?.priceListId && !after.priceListId)
      .map(({after}) => ({partnerId: after.id})),
  );
