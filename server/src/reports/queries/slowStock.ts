import {MOST_DAYS_OF_COVER, RATE_DAYS} from '@stockslip/core/losses/salesRate';
import {sql} from 'kysely';
import {lastSold, salesRates, stockedSince} from '../../stock/salesRate';
import type {QueryOf} from '../query';
import {stockBy} from './goods';

/** Every product in stock. Only those not sold lately are looked up one by one. */
export const slowStock: QueryOf = async (scope, db) => {
  const {companyId, to, filters} = scope;
  const place = {companyId, to, warehouseId: filters.warehouseId};
  const held = await stockBy('product_id')(scope, db);
  return {
    rows: sql`
      with dated as materialized (
        select product_id, qty, value,
          least(floor(round(qty / nullif(per_day, 0), 6)), ${sql.lit(MOST_DAYS_OF_COVER)}) as days_of_cover,
          coalesce(rates.last_sold, ${lastSold(place, sql`held.product_id`)}) as last_sold
        from (${held.rows}) held left join (${salesRates(place)}) rates using (product_id)
        where qty > 0
      )
      select *, greatest(0, ${to}::date - coalesce(last_sold, ${stockedSince(place, sql`dated.product_id`)}))::numeric as days_unsold
      from dated`,
    totals: {
      notSelling: sql`sum(value) filter (where days_unsold >= ${sql.lit(RATE_DAYS)})`,
      neverSold: sql`sum(value) filter (where last_sold is null)`,
    },
  };
};
