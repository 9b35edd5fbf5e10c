import {routes} from '@stockslip/core/api/routes';
import type {StockEntry} from '@stockslip/core/books/entries';
import {compareTurns} from '@stockslip/core/books/turns';
import {fixed, sum} from '@stockslip/core/numbers/decimal';
import type {WholeProduct} from '@stockslip/core/records/products';
import {movementSeenBy, stockSeenBy} from '@stockslip/core/records/stock';
import type {MemoryBooks} from '../books';
import {pageOf, type MemoryContext} from '../context';
import {byBytes} from '../recordStore';

export const holdingsOf = (books: MemoryBooks, {id, costPrice}: WholeProduct) =>
  [...books.holdings.values()]
    .filter(held => held.productId === id)
    .sort((a, b) => byBytes(a.warehouseId, b.warehouseId))
    .map(held => ({...held, costPrice}));

const newestFirst = (a: StockEntry, b: StockEntry) =>
  compareTurns(b, a) || byBytes(b.warehouseId, a.warehouseId);

function movementsOf(books: MemoryBooks, productId: string) {
  const entries = books.stockEntries
    .filter(entry => entry.productId === productId)
    .sort(newestFirst);
  return entries.flatMap(entry => {
    const document = books.documents.get(entry.documentId ?? '');
    const together = entries.filter(other => newestFirst(entry, other) === 0);
    if (document?.status === 'voided' || together[0] !== entry) return [];
    return {
      ...entry,
      number: document?.number ?? null,
      qty: fixed(
        sum(together, ({qty}) => qty),
        'qty',
      ),
      value: fixed(
        sum(together, ({value}) => value),
        'value',
      ),
    };
  });
}

export function serveStock({serve, companyOf}: MemoryContext) {
  serve(routes.listStock, async ({query, caller}) => {
    const {records, books} = companyOf(caller);
    const levels = records.products
      .search(query.q)
      .filter(({id}) => id === (query.productId ?? id))
      .flatMap(product => holdingsOf(books, product))
      .filter(({warehouseId: id}) => id === (query.warehouseId ?? id))
      .map(held => stockSeenBy(caller.roles, held));
    return pageOf(levels, query);
  });

  serve(routes.listMovements, async ({params, query, caller}) => {
    const {records, books} = companyOf(caller);
    const movements = movementsOf(books, records.products.find(params.id).id);
    return pageOf(
      movements.map(movement => movementSeenBy(caller.roles, movement)),
      query,
    );
  });
}
