import {v5 as uuidFromName} from 'uuid';
import type {Sqlite, SqliteDatabase} from '../devices/sqlite';

/** While there is a memo by this name, the copy's keys are those of an older release. */
export const KEYS_OUTDATED = 'keysOutdated';
const OUTDATE_KEYS = `insert or replace into memos select '${KEYS_OUTDATED}', '{}' from progress`;

const hasDebt = (record: string) =>
  `(cast(${record} ->> 'receivable' as real) > 0 or cast(${record} ->> 'payable' as real) > 0)`;

/**
 * Each row keeps its record as the server's JSON, so decimals stay text. The
 * other columns only find and order rows; quantities there are in thousandths.
 *
 * A release that changes the tables appends a migration. It never edits one.
 */
const MIGRATIONS = [
  [
    `create table progress (
       id integer primary key check (id = 1),
       cursor text not null,
       pulled_at text)`,
    `create table lists (
       list text, id text, sort_key text not null, record text not null,
       primary key (list, id)) without rowid`,
    `create table products (
       id text primary key, active integer not null, sort_key text not null,
       search text not null, min_qty integer, record text not null)`,
    // A search reads this index alone, in the order shown, and stops at a full page.
    `create index products_by_name
       on products (sort_key, id, active, min_qty, search)`,
    `create table product_codes (
       product_id text, scope text, key text,
       primary key (product_id, scope, key)) without rowid`,
    `create index product_codes_by_key on product_codes (scope, key)`,
    `create table stock (
       product_id text, warehouse_id text, qty integer not null, record text not null,
       primary key (product_id, warehouse_id)) without rowid`,
    `create table partners (
       id text primary key, active integer not null, sort_key text not null,
       search text not null, kind text not null, record text not null)`,
    `create index partners_by_name
       on partners (sort_key, id, active, kind, search)`,
    `create table memos (key text primary key, record text not null)`,
  ],
  [OUTDATE_KEYS],
  [
    // These are many and small, so they are plain columns. No partner is ''.
    `create table last_prices (
       type text, partner_id text, product_id text, unit text,
       factor text not null, price text, discount text not null,
       by_card integer not null, lapsed integer not null, turn text,
       primary key (type, partner_id, product_id, unit)) without rowid`,
    `create index prices_paid on last_prices (product_id) where turn is not null`,
    // Each whole pull is a new edition of the copy, and every row has that of its last writing.
    ...[
      'progress',
      'lists',
      'products',
      'product_codes',
      'stock',
      'partners',
      'last_prices',
    ].map(
      table => `alter table ${table} add edition integer not null default 0`,
    ),
    `alter table progress add renewing integer not null default 0`,
    `update progress set cursor = ''`,
    ...['receivable', 'payable'].map(
      side =>
        `create index partners_with_${side} on partners (id) where cast(record ->> '${side}' as real) <> 0`,
    ),
    `delete from memos where key like 'last prices %'`,
  ],
  [
    // Records gain their tax fields at once, so that the copy serves with no signal.
    `update products set record = json_insert(record, '$.taxRateId', null, '$.service', json('false'))`,
    `update partners set record = json_insert(record, '$.taxRateId', null, '$.taxNumber', null, '$.email', null)`,
    `update lists set record = json_insert(record, '$.taxRateId', null) where list = 'categories'`,
    `create index services on products (id) where record ->> 'service'`,
    `alter table last_prices add tax_included integer`,
    `alter table last_prices add tax_percent text`,
    // An older app was sent the tax rates and dropped them, so everything is pulled again.
    `update progress set cursor = ''`,
  ],
  [
    `update products set record = json_insert(record, '$.groupId', null,
       '$.supplierId', null, '$.shelf', null, '$.saleUnit', null, '$.purchaseUnit', null)`,
    `alter table products add group_id text as (record ->> 'groupId')`,
    `drop index products_by_name`,
    `create index products_by_name
       on products (sort_key, id, active, group_id, min_qty, search)`,
    // An older app was sent the groups and dropped them.
    `update progress set cursor = ''`,
  ],
  [
    `update partners set record = json_insert(record, '$.priceListId', null)`,
    // A price that was removed stays as null until the next edition.
    `create table special_prices (
       holder_id text, product_id text, unit text, from_qty text, price text,
       tax_included integer not null, agreed integer not null, edition integer not null,
       primary key (holder_id, product_id, unit, from_qty)) without rowid`,
    `alter table last_prices add date text`,
    // An older app was sent the price lists and dropped them.
    `update progress set cursor = ''`,
  ],
  [
    // A partner's open bills change only together with their record, which then counts them as outdated.
    `create table open_bills (
       partner_id text primary key, outdated integer not null default 1,
       record text not null default '[]') without rowid`,
    `create index outdated_bills on open_bills (partner_id) where outdated > 0`,
    `insert into open_bills (partner_id) select id from partners where ${hasDebt('record')}`,
    `create trigger outdate_bills after insert on partners begin
       update open_bills set outdated = outdated + 1 where partner_id = new.id;
       insert into open_bills (partner_id) select new.id
       where ${hasDebt('new.record')} and new.id not in (select partner_id from open_bills);
     end`,
  ],
  [
    `create table orders (id text primary key, record text not null, edition integer not null)`,
    // An older app was sent the orders and dropped them.
    `update progress set cursor = ''`,
  ],
  [
    `update products set record = json_insert(record, '$.dated', json('false'))`,
    // An older app may have been sent dated products, and their batches with the stock.
    `update progress set cursor = ''`,
  ],
  [`create table waiting (id text primary key, record text not null)`],
  [`create index dated_products on products (id) where record ->> 'dated'`],
  [
    `create index listed_partners on partners (id) where record ->> 'priceListId' is not null`,
  ],
];

export const RECORD_TABLES = [
  'orders',
  'lists',
  'special_prices',
  'products',
  'product_codes',
  'stock',
  'partners',
  'last_prices',
] as const;

export interface CopyOwner {
  address: string;
  companyId: string;
  staffId: string;
}

/** People who share a phone may see different things, so each has a file of their own. */
export const fileNameOf = ({address, companyId, staffId}: CopyOwner) =>
  `catalogue-${uuidFromName(`${address}/${companyId}/${staffId}`, uuidFromName.URL)}.sqlite`;

const SETTINGS = [
  // What a role may no longer see must not linger in the file's free pages.
  'secure_delete = on',
  // Up to 32 MB, for the indexes of a large catalogue. A small one takes only what it needs.
  'cache_size = -32000',
  'temp_store = memory',
];

async function prepare(db: SqliteDatabase) {
  for (const setting of SETTINGS) await db.query(`pragma ${setting}`);
  const [stored] = await db.query<{user_version: number}>(
    'pragma user_version',
  );
  const due = MIGRATIONS.slice(stored?.user_version).flat();
  if (due.length === 0) return;
  const stamp = `pragma user_version = ${MIGRATIONS.length}`;
  await db.batch([...due, stamp].map(sql => ({sql})));
}

export async function openDatabase(
  sqlite: Sqlite,
  fileName: string,
  finishUpgrade: (db: SqliteDatabase) => Promise<void>,
) {
  const db = await sqlite.open(fileName);
  try {
    await prepare(db);
    await finishUpgrade(db);
    return db;
  } catch (error) {
    await db.close();
    throw error;
  }
}
