import type {Day} from '@stockslip/core/dates/calendar';
import {risesSince} from '@stockslip/core/margins/costs';
import type {WarningKind} from '@stockslip/core/warnings/warnings';
import {sql, type RawBuilder} from 'kysely';
import type {Caller} from '../auth/caller';
import {salesBelowCost} from './belowCost';

/** What a refresh has to look at. */
export interface Lately {
  today: Day;
  /** Whether a row has changed since the last refresh. */
  changed: RawBuilder<boolean>;
  /** Nothing is known of the last refresh, so every row has. */
  afresh: boolean;
  newDay: boolean;
}

const warnedOf = (companyId: string, kind: WarningKind) =>
  sql`select ref_id from warnings where company_id = ${companyId} and kind = ${kind} and not resolved`;

/** The products whose cost or prices may have changed. A sale adds none. */
export function touchedCosts(
  {companyId}: Caller,
  {today, changed, afresh, newDay}: Lately,
) {
  const rowsOf = (table: string) =>
    sql`${sql.table(table)} where company_id = ${companyId} and ${changed}`;
  const repriced = sql`
    union select id from ${rowsOf('products')}
    union select product_id from ${rowsOf('special_prices')}
    union select product_id from ${rowsOf('kept_prices')}`;
  // A rise grows old, and a list or a customer that is deactivated has no prices to squeeze.
  const anyMayEnd = sql`${afresh || newDay} or exists(select from ${rowsOf('price_lists')})
    or exists(select from ${rowsOf('partners')} and not active)`;

  return sql<{id: string}>`
    select p.id from (
      select l.product_id as id
      from (select id from ${rowsOf('documents')} and type = 'purchase' and ${afresh ? sql`date >= ${risesSince(today)}` : sql`true`}) d,
        lateral (select product_id from document_lines where company_id = ${companyId} and document_id = d.id offset 0) l
      ${afresh ? sql`` : repriced}
      union ${warnedOf(companyId, 'cost_rise')} and (${anyMayEnd})
    ) touched, lateral (
      select id, sort_name from products where company_id = ${companyId} and id = touched.id offset 0
    ) p
    order by sort_name desc`;
}

/** The latest sale below cost of each product that has moved, and with no figures the products that are warned of but have none. */
export function touchedLosses(
  caller: Caller,
  {today, changed, afresh, newDay}: Lately,
) {
  const warned = warnedOf(caller.companyId, 'below_cost');
  return sql<{id: string; price: string | null; cost: string | null}>`
    with touched (id) as materialized (
      select product_id from stock where company_id = ${caller.companyId} and ${changed}
      union ${warned} and ${afresh || newDay}
    )
    select id, price, cost
    from touched left join lateral (${salesBelowCost(caller, today, sql`touched.id`)} limit 1) latest on true
    where price is not null or exists(${warned} and ref_id = touched.id offset 0)
    order by id`;
}
