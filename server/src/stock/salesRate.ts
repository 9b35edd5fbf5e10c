import {OPENING_DAY} from '@stockslip/core/books/entries';
import {shiftDay, type Day} from '@stockslip/core/dates/calendar';
import {SELLING_TYPES} from '@stockslip/core/documents/groups';
import {DOCUMENT_TYPES, documentTypes} from '@stockslip/core/documents/types';
import {FEWEST_RATE_DAYS, RATE_DAYS} from '@stockslip/core/losses/salesRate';
import {sql} from 'kysely';
import {ofType, type Sql} from '../reports/query';

export interface RateScope {
  companyId: string;
  /** The last day that counts. */
  to: Day;
  warehouseId?: string;
}

/** The entries up to that day of documents that are not voided. */
const unvoidedEntries = ({companyId, to, warehouseId}: RateScope) => sql`
  stock_entries e where company_id = ${companyId} and date <= ${to}
    and ${warehouseId ? sql`warehouse_id = ${warehouseId}` : sql`true`}
    and seq not in (select seq from documents where company_id = ${companyId} and status = 'voided')`;

/** The day on which a product was first stocked. Opening stock counts from the day on which the books began. */
export const stockedSince = (scope: RateScope, productId: Sql) => sql`coalesce(
  nullif((select date from ${unvoidedEntries(scope)} and e.product_id = ${productId} order by date limit 1), ${OPENING_DAY}),
  (select least((created_at at time zone time_zone)::date, (select min(date) from documents where company_id = c.id and status = 'posted'))
    from companies c where id = ${scope.companyId}))`;

const NOT_SALES = DOCUMENT_TYPES.filter(
  type => (documentTypes[type].stock ?? 'sell') !== 'sell',
);

/** The day of a product's last sale, or null. Sales are told by their documents, so that only the ledger's key is read. */
export function lastSold(scope: RateScope, productId: Sql) {
  const {companyId, warehouseId} = scope;
  const elsewhere = warehouseId
    ? sql`or warehouse_id <> ${warehouseId}`
    : sql``;
  return sql`(
    select date from ${unvoidedEntries({...scope, warehouseId: undefined})}
      and e.product_id = ${productId} and date > ${OPENING_DAY}
      and seq not in (select seq from documents where company_id = ${companyId} and (${ofType(NOT_SALES)} ${elsewhere}))
    order by date desc limit 1)`;
}

/**
 * How fast each product sells: `per_day` is its sales less returns over the last
 * `RATE_DAYS`, in its own unit, and never below 0. `last_sold` is its last sale in
 * those days. A product with neither a sale nor a return in them has no row.
 */
export const salesRates = (scope: RateScope) => sql`
  select product_id, last_sold, greatest(sold, 0) / greatest(${sql.lit(FEWEST_RATE_DAYS)}, least(${sql.lit(RATE_DAYS)},
    ${scope.to}::date + 1 - ${stockedSince(scope, sql`recent.product_id`)})) as per_day
  from (
    select product_id, -sum(qty) as sold, max(date) filter (where kind = 'sell') as last_sold
    from ${unvoidedEntries(scope)} and date > ${shiftDay(scope.to, -RATE_DAYS)} and ${ofType(SELLING_TYPES)}
    group by product_id
  ) recent`;
