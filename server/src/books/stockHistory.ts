import {Refusal} from '@stockslip/core/api/errors';
import type {Holding, StockEntry} from '@stockslip/core/books/entries';
import type {StockHistory} from '@stockslip/core/books/replay';
import type {Day} from '@stockslip/core/dates/calendar';
import {statement, type Transaction} from '../db/transaction';
import {holdingColumns, stockEntryColumns} from './columns';

/** A replay holds its movements in memory, and their products' sales wait for it. */
const MOST_REPLAYED = 100_000;

// "offset 0" keeps it one look-up a product, whatever the planner believes of the table's size.
const ofEachProduct = (rows: string) =>
  `unnest($2::uuid[]) as wanted(id), lateral (${rows} offset 0) found`;

const held = ofEachProduct(`
  select ${holdingColumns.from('s')} from stock s where s.company_id = $1 and s.product_id = wanted.id`);

const laterEntries = `
  stock_entries e where e.company_id = $1 and e.product_id = wanted.id
    and e.date >= $3 and (e.date > $3 or e.seq >= $4)`;

const selectHoldings = statement<{holdings: Holding[] | null; later: number}>(`
  select (select json_agg(found) from ${held}) as holdings,
    (select count(*)::integer from (
      select from ${ofEachProduct(`select from ${laterEntries} and e.weight = 1`)}
      limit ${MOST_REPLAYED + 1}) counted) as later`);

const summed = Object.fromEntries(
  ['qty', 'value', 'correction', 'billed'].map(figure => [
    figure,
    `(sum(e.${figure}) over movement)`,
  ]),
);

// One row a movement, however often it has been valued: its last entry, with the sums of them all.
const selectMovements = statement<StockEntry>(`
  select found.* from ${ofEachProduct(`
    select distinct on (e.date, e.seq, e.line_no, e.kind) ${stockEntryColumns.from('e', summed)}
    from ${laterEntries}
    window movement as (partition by e.date, e.seq, e.line_no, e.kind)
    order by e.date, e.seq, e.line_no, e.kind, e.id desc`)}`);

/**
 * The products' history from the start of a day, or from one document of that
 * day. The function that it gives reads the movements, where there are any.
 */
export async function openStockHistory(
  tx: Transaction,
  companyId: string,
  productIds: string[],
  from: Day,
  seq = 0,
) {
  const values = [companyId, productIds, from, seq];
  const [{holdings, later} = {holdings: [], later: 0}] = await tx.run(
    selectHoldings,
    values,
  );
  return async (): Promise<StockHistory> => {
    if (later > MOST_REPLAYED) {
      throw new Refusal(
        'too_far_back',
        `Over ${MOST_REPLAYED} later movements would be valued again. Post a correction with a recent date instead`,
        {limit: MOST_REPLAYED},
      );
    }
    return {
      holdings: holdings ?? [],
      entries: later > 0 ? await tx.run(selectMovements, values) : [],
    };
  };
}
