import type {Holding, StockEntry} from '@stockslip/core/books/entries';
import type {StockHistory} from '@stockslip/core/books/replay';
import type {Day} from '@stockslip/core/dates/calendar';
import {statement, type Transaction} from '../db/transaction';
import {holdingColumns, stockEntryColumns} from './columns';

// "offset 0" keeps each as one look-up a product, whatever the planner believes of the table's size.
const findHoldings = statement<Holding>(`
  select held.* from unnest($2::uuid[]) as wanted(id), lateral (
    select ${holdingColumns.from('s')} from stock s
    where s.company_id = $1 and s.product_id = wanted.id offset 0) held`);

const findEntries = statement<StockEntry>(`
  select later.* from unnest($2::uuid[]) as wanted(id), lateral (
    select ${stockEntryColumns.from('e')} from stock_entries e
    where e.company_id = $1 and e.product_id = wanted.id and (e.date, e.seq) >= ($3, $4)
    order by e.date, e.seq, e.id offset 0) later`);

/** The products' history from a document on, or with no `seq` from the end of that day. */
export async function readStockHistory(
  tx: Transaction,
  companyId: string,
  productIds: string[],
  {date, seq = Number.MAX_SAFE_INTEGER}: {date: Day; seq?: number},
): Promise<StockHistory> {
  if (productIds.length === 0) return {holdings: [], entries: []};
  const [holdings, entries] = await Promise.all([
    tx.run(findHoldings, [companyId, productIds]),
    tx.run(findEntries, [companyId, productIds, date, seq]),
  ]);
  return {holdings, entries};
}
