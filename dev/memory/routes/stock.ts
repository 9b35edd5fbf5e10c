import {routes} from '@stockslip/core/api/routes';
import type {WholeProduct} from '@stockslip/core/records/products';
import {listedStock} from '@stockslip/core/records/stock';
import type {MemoryBooks} from '../books';
import {pageOf, type MemoryContext} from '../context';
import {byBytes} from '../recordStore';

export const holdingsOf = (books: MemoryBooks, {id, costPrice}: WholeProduct) =>
  [...books.holdings.values()]
    .filter(held => held.productId === id)
    .sort((a, b) => byBytes(a.warehouseId, b.warehouseId))
    .map(held => ({...held, costPrice}));

export function serveStock({serve, companyOf}: MemoryContext) {
  serve(routes.listStock, async ({query, caller}) => {
    const {records, books} = companyOf(caller);
    const levels = records.products
      .search(query.q)
      .filter(({id}) => id === (query.productId ?? id))
      .flatMap(product => holdingsOf(books, product))
      .filter(({warehouseId: id}) => id === (query.warehouseId ?? id))
      .map(held => listedStock(caller.roles, held));
    return pageOf(levels, query);
  });
}
