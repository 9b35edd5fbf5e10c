import type {Holding, StockEntry} from '@stockslip/core/books/entries';
import type {StockHistory} from '@stockslip/core/books/replay';
import {Refusal} from '@stockslip/core/checks/refusal';
import type {Day} from '@stockslip/core/dates/calendar';
import {forEachId, part} from '../db/parts';
import {statement, type Transaction, type Value} from '../db/transaction';
import {holdingColumns, stockEntryColumns} from './columns';
import {anchorIn} from './turns';

/** A replay holds its movements in memory, and their products' sales wait for it. */
const MOST_REPLAYED = 100_000;

const ownEntries =
  'stock_entries e where e.company_id = $1 and e.product_id = wanted.id';

const laterEntries = `${ownEntries} and e.date >= $3 and (e.date > $3 or ${anchorIn('e')} >= $4)`;

/** With the day on which the product last moved, in any warehouse. */
type DatedHolding = Holding & {lastMoved: Day};

export const holdingsOf = part<DatedHolding>(
  forEachId(`
    select ${holdingColumns.from('s')}, (select date from ${ownEntries} order by date desc limit 1) as "lastMoved"
    from stock s where s.company_id = $1 and s.product_id = wanted.id`),
);

const countMovements = statement<{later: number}>(`
  select count(*)::integer as later from (
    ${forEachId(`select from ${laterEntries} and e.posting_sign = 1`)} limit ${MOST_REPLAYED + 1}) counted`);

const summed = Object.fromEntries(
  ['qty', 'value', 'correction', 'billed'].map(figure => [
    figure,
    `(sum(e.${figure}) over movement)`,
  ]),
);

// One row a movement, however often it has been valued: its last entry, with the sums of them all.
const selectMovements = statement<StockEntry>(
  forEachId(`
    select distinct on (e.date, e.seq, e.line_no, e.kind) ${stockEntryColumns.from('e', summed)}
    from ${laterEntries}
    window movement as (partition by e.date, e.seq, e.line_no, e.kind)
    order by e.date, e.seq, e.line_no, e.kind, e.id desc`),
);

async function readMovements(tx: Transaction, values: Value[]) {
  const {later} = await tx.one(countMovements, values);
  if (later > MOST_REPLAYED) {
    throw new Refusal(
      'too_far_back',
      `Over ${MOST_REPLAYED} later movements would be valued again. Post a correction with a recent date instead`,
      {limit: MOST_REPLAYED},
    );
  }
  return later > 0 ? tx.run(selectMovements, values) : [];
}

/** Gives some products' holdings with their movements after a day, or from those of that day that have an anchor. */
export const historyReader =
  (tx: Transaction, companyId: string, all: DatedHolding[]) =>
  async (
    productIds: string[],
    day: Day,
    anchor: number | null = null,
  ): Promise<StockHistory> => {
    const wanted = new Set(productIds);
    const holdings = all.filter(({productId}) => wanted.has(productId));
    const hasLater = holdings.some(
      ({lastMoved}) =>
        lastMoved > day || (lastMoved === day && anchor !== null),
    );
    return {
      holdings,
      entries: hasLater
        ? await readMovements(tx, [companyId, productIds, day, anchor])
        : [],
    };
  };
