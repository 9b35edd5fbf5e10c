import type {Changes} from '@stockslip/core/api/sync';
import {BASE_LIST_IDS} from '@stockslip/core/prices/priceLists';
import type {
  SpecialPrice,
  SpecialPrices,
} from '@stockslip/core/prices/specialPrices';
import type {SqliteDatabase} from '../devices/sqlite';
import {EDITION} from './editions';
import {withRows} from './lastPrices';

// "materialized" reads each holder's JSON once, and not again for each of its lines.
const STORE = `
  with given as materialized (
    select value ->> 'holderId' as holder, value ->> 'agreed' as agreed, value -> 'lines' as lines
    from json_each(?))
  insert or replace into special_prices
  select holder, ${[0, 1, 2, 3, 4].map(at => `value ->> ${at}`)}, agreed, ${EDITION}
  from given, json_each(lines)`;

export const writeSpecialPrices = ({specialPrices}: Partial<Changes>) =>
  withRows(STORE, specialPrices);

/** Whether any price is special, and whether Retail or Wholesale has a quantity break, which even a walk-in gets. */
export async function readSpecialUse(db: Pick<SqliteDatabase, 'query'>) {
  const stands = 'select 1 from special_prices where price is not null';
  const [found] = await db.query<{prices: 0 | 1; breaks: 0 | 1}>(
    `select exists (${stands}) as prices, exists (${stands} and holder_id in (?, ?)) as breaks`,
    Object.values(BASE_LIST_IDS),
  );
  return {prices: found?.prices === 1, breaks: found?.breaks === 1};
}

/** Those that bear on a sale to that customer: their own, their list's, Retail's and Wholesale's. */
export async function readSpecialPrices(
  db: Pick<SqliteDatabase, 'query'>,
  partnerId: string | undefined,
  productIds: readonly string[],
): Promise<SpecialPrices> {
  const rows = await db.query<
    Omit<SpecialPrice, 'taxIncluded'> & {taxIncluded: 0 | 1}
  >(
    `select iif(agreed, null, holder_id) as priceListId, iif(agreed, holder_id, null) as partnerId,
       product_id as productId, unit, from_qty as fromQty, price, tax_included as taxIncluded
     from special_prices
     where holder_id in (?, ?, ?, (select record ->> 'priceListId' from partners where id = ?))
       and product_id in (select value from json_each(?)) and price is not null`,
    [
      ...Object.values(BASE_LIST_IDS),
      partnerId ?? null,
      partnerId ?? null,
      JSON.stringify(productIds),
    ],
  );
  const prices: Record<string, SpecialPrice[]> = {};
  for (const row of rows)
    (prices[row.productId] ??= []).push({
      ...row,
      taxIncluded: row.taxIncluded === 1,
    });
  return prices;
}

export async function specialKinds(db: Pick<SqliteDatabase, 'query'>) {
  const any = (agreed: number) =>
    `exists (select 1 from special_prices where agreed = ${agreed} and price is not null)`;
  const [held] = await db.query<{lists: 0 | 1; agreed: 0 | 1}>(
    `select ${any(0)} as lists, ${any(1)} as agreed`,
  );
  return {lists: held?.lists === 1, agreed: held?.agreed === 1};
}
