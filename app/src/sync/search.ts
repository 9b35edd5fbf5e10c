import type {Side} from '@stockslip/core/documents/types';
import {
  listSorts,
  sortingOf,
  type Sorting,
  type SortOf,
  type SortOrder,
} from '@stockslip/core/lists/sorting';
import {
  partnerRules,
  SIDE_OF,
  type TradeKind,
} from '@stockslip/core/records/partners';
import {productRules} from '@stockslip/core/records/products';
import type {Partner} from '@stockslip/core/records/schemas';
import {fold} from '@stockslip/core/text/search';
import {
  DATED_IDS,
  idOfCode,
  readRecords,
  SERVICE_IDS,
  STOCKED_RECORD,
  type Reader,
} from './reads';
import {partnerKey, productKey, stockOfProduct, type Sql} from './sorting';
import type {StockedProduct} from './stockLevels';
import {sortKeyOf} from './writes';

export interface Listed {
  id: string;
  name: string;
  pinyin?: string;
}

export interface Slice {
  limit: number;
  /** The last record of the page before. */
  after?: Listed;
}

interface Filter {
  q?: string;
  /** Active records unless stated. `orHolding` adds the deactivated ones that still have stock or a balance. */
  active?: boolean | 'any' | 'orHolding';
}

/** As a filter's group, the products that are in none. */
export const NO_GROUP = 'none';

export interface ProductFilter
  extends Filter, Partial<Sorting<SortOf<'products'>>> {
  /** Only products whose quantity in this warehouse is not zero. */
  heldIn?: string;
  /** Only products whose total is below their minimum. */
  low?: boolean;
  dated?: true;
  /** Leaves services out. */
  goodsOnly?: boolean;
  /** Only products in this group or in its sub-groups. */
  groupId?: string;
}

export interface PartnerFilter
  extends Filter, Partial<Sorting<SortOf<'partners'>>> {
  /** A partner who is both is found as either. Where `active` is no boolean, so is anyone with a balance on that side. */
  kind?: TradeKind;
  /** Only those whose name begins with this. */
  name?: string;
  priceListId?: string;
}

export const allOf = (conditions: Sql[]): Sql => [
  conditions.map(([sql]) => sql).join(' and ') || 'true',
  ...conditions.flatMap(([, ...params]) => params),
];

/** `queryForms` are core's, so a search finds the same records here as on the server. */
function matching({active = true}: Filter, queryForms: string[][]) {
  const conditions: Sql[] = [];
  if (typeof active === 'boolean')
    conditions.push(['active = ?', Number(active)]);
  if (queryForms.every(words => words.length > 0)) {
    const anyForm = queryForms
      .map(words => words.map(() => 'instr(search, ?)').join(' and '))
      .join(' or ');
    conditions.push([`(${anyForm})`, ...queryForms.flat()]);
  }
  return conditions;
}

const RECORDS = {products: STOCKED_RECORD, partners: 'record'};

interface Order {
  order: SortOrder;
  /** What comes before the name. */
  key?: Sql;
  /** How the table is read while rows are chosen. */
  from?: string;
}

function readPage<Item>(
  db: Reader,
  table: keyof typeof RECORDS,
  conditions: Sql[],
  {limit, after}: Slice,
  {order, key, from = table}: Order,
) {
  const [first, ...keyParams] = key ?? [];
  const keys = [...(first ? [first] : []), 'sort_key', 'id'];
  const beyond = `(${keys}) ${order === 'asc' ? '>' : '<'}`;

  function rest(last: Listed): Sql {
    if (!key) return [`${beyond} (?, ?)`, sortKeyOf(last), last.id];
    const itsKeys = `(select ${keys} from ${table} where id = ?)`;
    return [`${beyond} ${itsKeys}`, ...keyParams, ...keyParams, last.id];
  }

  const [where, ...params] = allOf(
    after ? [rest(after), ...conditions] : conditions,
  );
  const inOrder = `order by ${keys.map(each => `${each} ${order}`)}`;
  const page = `from ${from} where ${where} ${inOrder} limit ?`;
  if (!key)
    return readRecords<Item>(db, `select ${RECORDS[table]} ${page}`, [
      ...params,
      limit,
    ]);
  // No index has this order, so only row numbers are sorted, and not whole records.
  return readRecords<Item>(
    db,
    `select ${RECORDS[table]} from ${table} where rowid in (select rowid ${page}) ${inOrder}`,
    [...params, ...keyParams, limit, ...keyParams],
  );
}

const inGroup = (id: string): Sql =>
  id === NO_GROUP
    ? ['group_id is null']
    : [
        `group_id in (select id from lists
           where list = 'productGroups' and ? in (id, lists.record ->> 'parentId'))`,
        id,
      ];

/** Left to itself, SQLite would read each product's group from its record, and not from the index. */
export const productsFor = ({groupId}: ProductFilter) =>
  groupId ? 'products indexed by products_by_name' : 'products';

export function productConditions(filter: ProductFilter) {
  const conditions = matching(filter, productRules.queryForms(filter.q ?? ''));
  const [itsStock] = stockOfProduct();
  if (filter.active === 'orHolding') {
    // Its very code still finds one that holds nothing, so that it is not created again.
    const {sql, params} = idOfCode(filter.q ?? '');
    conditions.push([
      `(active or exists (select 1 ${itsStock} and qty <> 0) or id = ${sql})`,
      ...params,
    ]);
  }
  if (filter.groupId) conditions.push(inGroup(filter.groupId));
  if (filter.heldIn) {
    conditions.push([
      `exists (select 1 ${itsStock} and warehouse_id = ? and qty <> 0)`,
      filter.heldIn,
    ]);
  }
  if (filter.dated) conditions.push([`id in (${DATED_IDS})`]);
  if (filter.goodsOnly) conditions.push([`id not in (${SERVICE_IDS})`]);
  if (filter.low) {
    conditions.push([
      `min_qty is not null and min_qty > (select coalesce(sum(qty), 0) ${itsStock})`,
    ]);
  }
  return conditions;
}

/** Whatever the order, the product whose very code was typed comes first: "A1" before "A10". */
export async function searchProducts(
  db: Reader,
  filter: ProductFilter,
  {limit, after}: Slice,
) {
  const conditions = productConditions(filter);
  const {sort, order} = sortingOf(listSorts.products, filter);
  const key = productKey(sort, filter.heldIn);
  const page = (slice: Slice, ...more: Sql[]) =>
    readPage<StockedProduct>(db, 'products', [...conditions, ...more], slice, {
      order,
      key,
      from: key && productsFor(filter),
    });
  if (!filter.q) return page({limit, after});

  const {sql, params} = idOfCode(filter.q);
  const inexact: Sql = [`id is not ${sql}`, ...params];
  const [exact, others] = await Promise.all([
    page({limit}, [`id = ${sql}`, ...params]),
    page({limit, after}, inexact),
  ]);
  if (!after) return [...exact, ...others].slice(0, limit);
  return after.id === exact[0]?.id ? page({limit}, inexact) : others;
}

/** It repeats the condition of that side's index, so that no record has to be read. */
export const hasBalance = (side: Side) =>
  `id in (select id from partners where cast(record ->> '${side}' as real) <> 0)`;

export function partnerConditions(filter: PartnerFilter) {
  const conditions = matching(filter, partnerRules.queryForms(filter.q ?? ''));
  const {kind, active, name, priceListId} = filter;
  if (priceListId)
    conditions.push([`record ->> 'priceListId' = ?`, priceListId]);
  if (name) conditions.push(['instr(search, ?) = 1', fold(name)]);

  const usual = [kind ? `kind in ('${kind}', 'both')` : 'true'];
  if (active === 'orHolding') usual.push('active');
  const sides = kind ? [SIDE_OF[kind]] : Object.values(SIDE_OF);
  const owing = typeof active === 'string' ? sides.map(hasBalance) : [];
  conditions.push([`(${[usual.join(' and '), ...owing].join(' or ')})`]);
  return conditions;
}

export function searchPartners(
  db: Reader,
  filter: PartnerFilter,
  slice: Slice,
) {
  const {sort, order} = sortingOf(listSorts.partners, filter);
  return readPage<Partner>(db, 'partners', partnerConditions(filter), slice, {
    order,
    key: partnerKey(sort),
  });
}
