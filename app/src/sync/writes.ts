import type {Changes} from '@stockslip/core/api/sync';
import {fixed} from '@stockslip/core/numbers/decimal';
import {barcodesOf} from '@stockslip/core/records/packs';
import {partnerRules} from '@stockslip/core/records/partners';
import {productRules} from '@stockslip/core/records/products';
import {codeKey, listingKeys, sortName} from '@stockslip/core/records/rules';
import type {Product} from '@stockslip/core/records/schemas';
import type {SqlStatement} from '../devices/sqlite';
import {EDITION} from './editions';
import {writeLastPrices} from './lastPrices';
import {writeOrders} from './orders';
import type {RECORD_TABLES} from './schema';
import {writeSpecialPrices} from './specialPrices';

export type CatalogueRecords = Omit<
  Changes,
  'reset' | 'narrowed' | 'cursor' | 'remaining' | 'position' | 'entryConfigs'
>;
export type CatalogueTable = keyof CatalogueRecords;

export const LIST_TABLES = [
  'warehouses',
  'accounts',
  'categories',
  'taxRates',
  'priceLists',
  'productGroups',
  'staff',
] as const;
export const CATALOGUE_TABLES: readonly CatalogueTable[] = [
  ...LIST_TABLES,
  'partners',
  'products',
  'stock',
  'orders',
  'specialPrices',
  'repricings',
  'lastPrices',
];

export const sortKeyOf = ({name, pinyin}: {name: string; pinyin?: string}) =>
  sortName(name, pinyin);

const keyColumns = (keys: ReturnType<typeof listingKeys>) => [
  keys.sortName,
  keys.search,
];

const thousandths = (qty: string) => fixed(qty, 'qty').replace('.', '');

/** One statement for any number of rows, each given as its columns in the table's order. */
function upsert(
  table: (typeof RECORD_TABLES)[number],
  rows: readonly unknown[][],
): SqlStatement[] {
  const columns = rows[0]?.map((_, index) => `value ->> ${index}`);
  if (!columns) return [];
  return [
    {
      sql: `insert or replace into ${table} select ${columns.join(', ')}, ${EDITION} from json_each(?)`,
      params: [JSON.stringify(rows)],
    },
  ];
}

const writeLists = (records: Partial<CatalogueRecords>) =>
  upsert(
    'lists',
    LIST_TABLES.flatMap(list =>
      (records[list] ?? []).map(item => [list, item.id, sortKeyOf(item), item]),
    ),
  );

function writeProducts(products: Product[]): SqlStatement[] {
  if (products.length === 0) return [];
  return [
    ...upsert(
      'products',
      products.map(product => [
        product.id,
        product.active,
        ...keyColumns(listingKeys(productRules, product)),
        product.minStock && thousandths(product.minStock),
        product,
      ]),
    ),
    {
      sql: 'delete from product_codes where product_id in (select value from json_each(?))',
      params: [JSON.stringify(products.map(({id}) => id))],
    },
    ...upsert(
      'product_codes',
      products.flatMap(product => {
        const scope = (name: string) =>
          product.active ? name : `inactive ${name}`;
        return [
          [product.id, scope('code'), codeKey(product.code)],
          ...barcodesOf(product).map(({key}) => [
            product.id,
            scope('barcode'),
            key,
          ]),
        ];
      }),
    ),
  ];
}

export const writeRecords = (
  records: Partial<CatalogueRecords>,
): SqlStatement[] => [
  ...writeLists(records),
  ...writeProducts(records.products ?? []),
  ...upsert(
    'partners',
    (records.partners ?? []).map(partner => [
      partner.id,
      partner.active,
      ...keyColumns(listingKeys(partnerRules, partner)),
      partner.kind,
      partner,
    ]),
  ),
  ...upsert(
    'stock',
    (records.stock ?? []).map(level => [
      level.productId,
      level.warehouseId,
      thousandths(level.qty),
      level,
    ]),
  ),
  ...writeOrders(records.orders),
  ...writeSpecialPrices(records),
  ...writeLastPrices(records),
];
