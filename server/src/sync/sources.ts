import {deliversOrders} from '@stockslip/core/orders/kinds';
import type {StoredRecord} from '@stockslip/core/records/rules';
import type {HeldStock} from '@stockslip/core/records/stock';
import {onlyReads} from '@stockslip/core/roles/roles';
import {sql, type RawBuilder} from 'kysely';
import type {Db} from '../db/database';
import {priceLists as priceListTable} from '../prices/priceLists';
import {ENTRY_CONFIG_FIELDS} from '../records/entryConfigs';
import * as kinds from '../records/kinds';
import {pinyinOf} from '../records/pinyin';
import type {RecordTable} from '../records/table';
import {heldColumns} from '../stock/queries';
import type {Sight} from './cursors';

/** Whose rows are read, and which of them. They are read whole, and `seen.ts` leaves out what the caller may not see. */
export interface PullScope {
  db: Db;
  caller: Sight;
  changed: RawBuilder<boolean>;
  /** Every row counts as changed. */
  whole: boolean;
}

/** A table that may need many pages. It is read in order of its key, from just past `last`. */
export interface PagedTable<Row> {
  read(last: string[], limit: number | null): Promise<Row[]>;
  count(last: string[]): Promise<number>;
  keyOf(row: Row): string[];
  /** How many of these take the room of one record on a page, if they are smaller or larger. */
  perRow?: number;
  /** Whether these fill a page however few they are, so that `read` may have stopped short. */
  fill?(rows: Row[]): boolean;
}

export async function countOf(db: Db, rows: RawBuilder<unknown>) {
  const query = sql<{count: string}>`select count(*) from (${rows}) pending`;
  return Number((await query.execute(db)).rows[0]?.count);
}

function pagedTable<Row>(
  {db, caller, changed}: PullScope,
  select: RawBuilder<Row>,
  key: (keyof Row & string)[],
): PagedTable<Row> {
  const order = sql.join(key.map(field => sql.ref(field)));
  const rowsPast = (last: string[]) => sql`
    ${select} where company_id = ${caller.companyId} and ${changed}
      and ${last.length === key.length ? sql`(${order}) > (${sql.join(last)})` : sql`true`}`;
  return {
    keyOf: row => key.map(field => String(row[field])),
    async read(last, limit) {
      const query = sql<Row>`${rowsPast(last)} order by ${order} limit ${limit}`;
      return (await query.execute(db)).rows;
    },
    count: last => countOf(db, rowsPast(last)),
  };
}

const records = <Whole extends Seen, Seen extends StoredRecord, Changes>(
  scope: PullScope,
  {select}: RecordTable<Whole, Seen, Changes>,
) => pagedTable<Whole>(scope, select, ['id']);

export const longLists = (scope: PullScope) => ({
  partners: records(scope, kinds.partners),
  products: records(scope, kinds.products),
  stock: pagedTable(scope, sql<HeldStock>`select ${heldColumns} from stock`, [
    'productId',
    'warehouseId',
  ]),
});

export const NO_SHORT_LISTS = {
  warehouses: [],
  accounts: [],
  categories: [],
  taxRates: [],
  priceLists: [],
  productGroups: [],
  entryConfigs: [],
  staff: [],
};

export async function readShortLists(scope: PullScope) {
  const {db, caller, changed} = scope;
  const [
    warehouses,
    accounts,
    categories,
    taxRates,
    priceLists,
    productGroups,
    entryConfigs,
    staff,
  ] = await Promise.all([
    records(scope, kinds.warehouses).read([], null),
    records(scope, kinds.accounts).read([], null),
    records(scope, kinds.categories).read([], null),
    records(scope, kinds.taxRates).read([], null),
    records(scope, priceListTable).read([], null),
    records(scope, kinds.productGroups).read([], null),
    db
      .selectFrom('entryConfigs')
      .select(ENTRY_CONFIG_FIELDS)
      .where('companyId', '=', caller.companyId)
      .execute(),
    db
      .selectFrom('staff')
      .select([
        'id',
        'name',
        'active',
        'roles',
        'ownAccountId',
        'ownWarehouseId',
      ])
      .where('companyId', '=', caller.companyId)
      .where(changed)
      .execute(),
  ]);
  return {
    warehouses,
    accounts,
    categories,
    taxRates,
    priceLists,
    productGroups,
    entryConfigs,
    staff: staff.map(({roles, ...one}) => ({
      ...one,
      delivers: deliversOrders(roles, 'customer'),
      onlyReads: onlyReads(roles),
      pinyin: pinyinOf(one.name),
    })),
  };
}
