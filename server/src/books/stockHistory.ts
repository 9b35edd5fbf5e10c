import type {StockHistory} from '@stockslip/core/books/replay';
import type {Day} from '@stockslip/core/dates/calendar';
import {statement, type Transaction} from '../db/transaction';
import {holdingColumns, stockEntryColumns} from './columns';

// "offset 0" keeps it one look-up a product, whatever the planner believes of the table's size.
const ofEachProduct = (rows: string) => `(
  select coalesce(json_agg(found), '[]')
  from unnest($2::uuid[]) as wanted(id), lateral (${rows} offset 0) found)`;

const selectHistory = statement<StockHistory>(`
  select
    ${ofEachProduct(`
      select ${holdingColumns.from('s')} from stock s
      where s.company_id = $1 and s.product_id = wanted.id`)} as holdings,
    ${ofEachProduct(`
      select ${stockEntryColumns.from('e')} from stock_entries e
      where e.company_id = $1 and e.product_id = wanted.id and e.date >= $3 and (e.date > $3 or e.seq >= $4)
      order by e.date, e.seq, e.id`)} as entries`);

/** The products' history from the start of a day, or from one document of that day. */
export async function readStockHistory(
  tx: Transaction,
  companyId: string,
  productIds: string[],
  from: Day,
  seq = 0,
): Promise<StockHistory> {
  const [history] = await tx.run(selectHistory, [
    companyId,
    productIds,
    from,
    seq,
  ]);
  return history ?? {holdings: [], entries: []};
}
