import type {Reader} from './reads';

/** How many active customers are on each list that has any. */
export async function countByPriceList(db: Reader) {
  const rows = await db.query<{id: string; count: number}>(
    `select record ->> 'priceListId' as id, count(*) as count from partners
     where active and record ->> 'priceListId' is not null group by 1`,
  );
  return Object.fromEntries(rows.map(({id, count}) => [id, count]));
}

/** Whether any price is special, or any customer is on a list. It repeats the condition of their index. */
export async function hasSpecialPricing(db: Reader) {
  const found = await db.query(
    `select 1 from special_prices where price is not null
     union all select 1 from partners where record ->> 'priceListId' is not null limit 1`,
  );
  return found.length > 0;
}
