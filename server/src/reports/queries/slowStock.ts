import {MOST_DAYS_OF_COVER, RATE_DAYS} from '@stockslip/core/losses/salesRate';
import {sql} from 'kysely';
import {lastSold, salesRates, stockedSince} from '../../stock/salesRate';
import type {QueryOf} from '../query';
import {stockByProduct} from './goods';

/** Every product in stock. Only those not sold lately are looked up one by one, in the order of the ledger's key. */
export const slowStock: QueryOf = async (scope, db) => {
  const {companyId, to, filters} = scope;
  const place = {companyId, to, warehouseId: filters.warehouseId};
  const held = await stockByProduct(scope, db);
  return {
    rows: sql`
      select *, greatest(0, ${to}::date - coalesce(last_sold, ${stockedSince(place, sql`dated.product_id`)}))::numeric as days_unsold
      from (
        select product_id, qty, value, days_of_cover,
          coalesce(last_sold, ${lastSold(place, sql`held.product_id`)}) as last_sold
        from (
          select product_id, qty, value, last_sold,
            least(floor(round(qty / nullif(per_day, 0), 6)), ${sql.lit(MOST_DAYS_OF_COVER)}) as days_of_cover
          from (${held.rows}) held left join (${salesRates(place)}) rates using (product_id)
          where qty > 0 order by product_id offset 0
        ) held offset 0
      ) dated`,
    totals: {
      notSelling: sql`sum(value) filter (where days_unsold >= ${sql.lit(RATE_DAYS)})`,
      neverSold: sql`sum(value) filter (where last_sold is null)`,
    },
  };
};
