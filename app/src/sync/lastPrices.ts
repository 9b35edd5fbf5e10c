import type {Changes} from '@stockslip/core/api/sync';
import type {DocumentType} from '@stockslip/core/documents/types';
import {
  isBuying,
  rememberedUnder,
  type LastPrice,
  type LastPrices,
} from '@stockslip/core/prices/lastPrices';
import type {SqliteDatabase, SqlStatement} from '../devices/sqlite';
import {EDITION} from './editions';

// A new list price cancels customers' last prices, but not suppliers'. Only suppliers' rows have a `turn`.
const LAPSE = `
  update last_prices set lapsed = 1
  where turn is null and not lapsed and (product_id, unit) in (
    select product.value ->> 'productId', unit.value
    from json_each(?) product, json_each(product.value, '$.units') unit)`;

// "materialized" reads each partner's JSON once, and not again for each of its lines.
const STORE = `
  with given as materialized (
    select value ->> 'type' as kind, coalesce(value ->> 'partnerId', '') as partner, value -> 'lines' as lines
    from json_each(?))
  insert or replace into last_prices
  select kind, partner, ${[0, 1, 2, 3, 4, 5, 6, 7].map(at => `value ->> ${at}`)}, ${EDITION}, value ->> 8, value ->> 9, value ->> 10
  from given, json_each(lines)`;

export const withRows = (sql: string, rows: object[] = []): SqlStatement[] =>
  rows.length > 0 ? [{sql, params: [JSON.stringify(rows)]}] : [];

export const writeLastPrices = ({repricings, lastPrices}: Partial<Changes>) => [
  ...withRows(LAPSE, repricings),
  ...withRows(STORE, lastPrices),
];

export interface PricesWanted {
  type: DocumentType;
  partnerId?: string;
  productIds: readonly string[];
}

/** The partner's last prices, and when buying also the latest from any other supplier. Every product asked for has an entry. */
async function readLastPrices(
  db: Pick<SqliteDatabase, 'query'>,
  {type, partnerId = '', productIds}: PricesWanted,
): Promise<LastPrices> {
  const [whose, ...params] = isBuying(type)
    ? ['indexed by prices_paid where turn is not null']
    : ['where partner_id = ?', partnerId];
  // Beside max(), SQLite takes the other columns from the row that has it.
  const rows = await db.query<LastPrice>(
    `select nullif(partner_id, '') as partnerId, product_id as productId, unit, factor,
       price, discount, by_card as byCard, lapsed, max(turn) as turn,
       tax_included as taxIncluded, tax_percent as taxPercent, date
     from last_prices ${whose} and type = ? and price is not null
       and product_id in (select value from json_each(?))
     group by product_id, unit, factor, partner_id = ?`,
    [...params, rememberedUnder(type), JSON.stringify(productIds), partnerId],
  );
  const prices = Object.fromEntries(
    productIds.map(id => [id, [] as LastPrice[]]),
  );
  for (const row of rows) prices[row.productId]?.push(row);
  return prices;
}

/** Remembers the latest partner's prices, since a search, the line picked from it and that line's sheet all ask for the same. */
export function createLastPrices(db: Pick<SqliteDatabase, 'query'>) {
  const asked = new Map<string, Promise<LastPrices>>();
  let whose = '';

  async function read(wanted: PricesWanted): Promise<LastPrices> {
    const key = `${wanted.type} ${wanted.partnerId ?? ''}`;
    if (key !== whose) asked.clear();
    whose = key;

    const productIds = wanted.productIds.filter(id => !asked.has(id));
    if (productIds.length > 0) {
      const reading = readLastPrices(db, {...wanted, productIds});
      for (const id of productIds) asked.set(id, reading);
      reading.catch(() => asked.clear());
    }
    const answers = await Promise.all(
      wanted.productIds.map(id => asked.get(id)!),
    );
    return Object.fromEntries(
      wanted.productIds.map((id, at) => [id, answers[at]![id]!]),
    );
  }

  return {read, forget: () => asked.clear()};
}
