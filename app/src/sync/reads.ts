import type {RecordCounts} from '@stockslip/core/api/records';
import {unitOfBarcode} from '@stockslip/core/records/packs';
import {codeKey, typedCodeKeys} from '@stockslip/core/records/rules';
import type {Pack, Partner, Product} from '@stockslip/core/records/schemas';
import type {StockLevel} from '@stockslip/core/records/stock';
import {barcodeKey} from '@stockslip/core/text/barcode';
import type {SqliteDatabase, SqlValue} from '../devices/sqlite';
import type {StockedProduct} from './stockLevels';
import type {CatalogueRecords, LIST_TABLES} from './writes';

export type Reader = Pick<SqliteDatabase, 'query'>;

/** The short lists, by name. They include inactive records, whose ids older drafts may hold. */
export type Lists = Pick<CatalogueRecords, (typeof LIST_TABLES)[number]>;

export interface PullProgress {
  cursor?: string | null;
  /** When the copy was last known to be complete and current. Null until it has been. */
  pulledAt: string | null;
}

export interface CodeMatch {
  product: Product;
  /** Null when the code is that of a single unit. */
  pack: Pack | null;
}

export const AMONG = 'in (select value from json_each(?))';

export async function readRecords<Item>(
  db: Reader,
  sql: string,
  params: readonly SqlValue[],
) {
  const rows = await db.query<{record: string}>(sql, params);
  return rows.map(row => JSON.parse(row.record) as Item);
}

export const noLists = (): Lists => ({
  warehouses: [],
  accounts: [],
  categories: [],
  taxRates: [],
  priceLists: [],
  productGroups: [],
  staff: [],
});

export async function readLists(db: Reader) {
  const rows = await db.query<{list: keyof Lists; record: string}>(
    'select list, record from lists order by sort_key, id',
  );
  const lists = noLists();
  for (const {list, record} of rows) lists[list].push(JSON.parse(record));
  return lists;
}

export async function readProgress(db: Reader): Promise<PullProgress> {
  const [progress] = await db.query<PullProgress>(
    `select nullif(cursor, '') as cursor, pulled_at as pulledAt from progress`,
  );
  return progress ?? {pulledAt: null};
}

export async function readProducts(db: Reader, ids: readonly string[]) {
  const products = await readRecords<Product>(
    db,
    `select record from products where id ${AMONG}`,
    [JSON.stringify(ids)],
  );
  return new Map(products.map(product => [product.id, product]));
}

export async function readPartner(db: Reader, id: string) {
  const [partner] = await readRecords<Partner>(
    db,
    'select record from partners where id = ?',
    [id],
  );
  return partner ?? null;
}

export async function readMemo<Value>(db: Reader, key: string) {
  const [value] = await readRecords<Value>(
    db,
    'select record from memos where key = ?',
    [key],
  );
  return value;
}

/** Every product asked for has an entry, empty if it has never been in stock. */
export async function readStockLevels(
  db: Reader,
  productIds: readonly string[],
) {
  const levels = await readRecords<StockLevel>(
    db,
    `select record from stock where product_id ${AMONG}`,
    [JSON.stringify(productIds)],
  );
  const stock = new Map(productIds.map(id => [id, [] as StockLevel[]]));
  for (const level of levels) stock.get(level.productId)?.push(level);
  return stock;
}

/** A product's record with its stock inside, which saves a second trip to the database. */
export const STOCKED_RECORD = `json_set(record, '$.stock', json((
  select json_group_array(json(stock.record)) from stock where product_id = products.id))) as record`;

export async function readStockedProduct(db: Reader, id: string) {
  const [product] = await readRecords<StockedProduct>(
    db,
    `select ${STOCKED_RECORD} from products where id = ?`,
    [id],
  );
  return product ?? null;
}

/** An active product wins over a deactivated one, and then one's barcode over another's code. */
export const idOfCode = (code: string) => ({
  sql: `(select product_id from product_codes
         where (scope in ('barcode', 'inactive barcode') and key = ?)
            or (scope in ('code', 'inactive code') and key in (?, ?))
         order by scope, key <> ? limit 1)`,
  params: [barcodeKey(code), ...typedCodeKeys(code), codeKey(code)],
});

export async function findByCode(
  db: Reader,
  code: string,
): Promise<CodeMatch | null> {
  const id = idOfCode(code);
  const [product] = await readRecords<Product>(
    db,
    `select record from products where id = ${id.sql}`,
    id.params,
  );
  if (!product) return null;
  const labelled = unitOfBarcode(product, code);
  return {product, pack: product.packs.find(pack => pack === labelled) ?? null};
}

export async function countRecords(db: Reader) {
  const [counts] = await db.query<{
    products: number;
    partners: number;
    stocked: 0 | 1;
  }>(
    `select (select count(*) from products) as products,
            (select count(*) from partners) as partners,
            exists (select 1 from stock where qty <> 0) as stocked`,
  );
  return counts ?? {products: 0, partners: 0, stocked: 0};
}

/** How many products a warehouse holds, or is short of. */
export async function countHeldIn(db: Reader, warehouseId: string) {
  const [held] = await db.query<{count: number}>(
    'select count(*) as count from stock where warehouse_id = ? and qty <> 0',
    [warehouseId],
  );
  return held?.count ?? 0;
}

/** It repeats the condition of the index of services, so that no record has to be read. */
export const SERVICE_IDS = `select id from products where record ->> 'service'`;

export const hasServices = async (db: Reader) =>
  (await db.query(`${SERVICE_IDS} limit 1`)).length > 0;

/** It repeats the condition of their index. */
export const DATED_IDS = `select id from products where record ->> 'dated'`;

export const hasDated = async (db: Reader) =>
  (await db.query(`${DATED_IDS} limit 1`)).length > 0;

/** How many active products stand directly in each group. Those in none are counted under null. */
export async function countByGroup(db: Reader) {
  const rows = await db.query<{id: string | null; count: number}>(
    'select group_id as id, count(*) as count from products indexed by products_by_name where active group by 1',
  );
  return new Map(rows.map(({id, count}) => [id, count]));
}

/** How many records are on each tax rate. Those with none are counted under null. */
export const countByTaxRate = (db: Reader) =>
  db.query<RecordCounts & {rateId: string | null}>(
    `select record ->> 'taxRateId' as rateId, sum(list = 'products') as products,
       sum(list = 'categories') as categories, sum(list = 'partners') as partners
     from (select list, record from lists where list = 'categories'
       union all select 'products', record from products
       union all select 'partners', record from partners)
     group by 1`,
  );
