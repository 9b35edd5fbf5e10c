import type {SortOf} from '@stockslip/core/lists/sorting';
import type {SqlValue} from '../devices/sqlite';

export type Sql = [sql: string, ...params: SqlValue[]];

/** Floating point only puts rows in order here, and no figure comes of it. A blank is less than any figure. */
const figure = (field: string): Sql => [
  `coalesce(cast(record ->> '${field}' as real), -9e99)`,
];

/** The stock rows of the product that the outer query is at: those of one warehouse, or of all. */
export const stockOfProduct = (warehouseId?: string): Sql =>
  warehouseId
    ? [
        'from stock where product_id = products.id and warehouse_id = ?',
        warehouseId,
      ]
    : ['from stock where product_id = products.id'];

/** What puts products in order, before their names do. */
export function productKey(
  sort: SortOf<'products'>,
  warehouseId?: string,
): Sql | undefined {
  const [itsStock, ...params] = stockOfProduct(warehouseId);
  switch (sort) {
    case 'name':
      return undefined;
    case 'code':
      return [`lower(record ->> 'code')`];
    case 'qty':
      return [`(select total(qty) ${itsStock})`, ...params];
    case 'value':
      return [
        `(select total(stock.record ->> 'value') ${itsStock})`,
        ...params,
      ];
    default:
      return figure(sort);
  }
}

export function partnerKey(sort: SortOf<'partners'>): Sql | undefined {
  if (sort === 'name') return undefined;
  return sort === 'kind' ? ['kind'] : figure(sort);
}
