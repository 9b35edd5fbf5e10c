import {catchUp} from '@stockslip/core/batches/catchUp';
import type {NamingLine} from '@stockslip/core/batches/move/state';
import type {StockEntry} from '@stockslip/core/books/entries';
import {Refusal} from '@stockslip/core/checks/refusal';
import type {WholeProduct} from '@stockslip/core/records/products';
import type {Revision} from '@stockslip/core/records/rules';
import {stockEntryColumns} from '../books/columns';
import {distinctIds, lockBooks, whoAndWhenOf} from '../books/lock';
import {findHoldings, MOST_REPLAYED} from '../books/stockHistory';
import {statement} from '../db/transaction';
import {weigh} from '../heavy/weigh';
import type {Edit} from '../records/table';
import {readBatchFacts} from './facts';
import {storeBatches} from './store';

// Devices are sent batches with the stock.
const resendStock = statement(`
  update stock set changed = pg_current_xact_id() where company_id = $1 and product_id = any($2)`);

const pause = statement(`
  insert into paused_batches
  select $1, wanted.id, (select max(id) from stock_entries where company_id = $1 and product_id = wanted.id)
  from unnest($2::uuid[]) wanted (id)
  where exists(select from batch_entries where company_id = $1 and product_id = wanted.id)`);

const resume = statement<{productId: string; last: string}>(`
  delete from paused_batches where company_id = $1 and product_id = any($2)
  returning product_id as "productId", last_entry_id as last`);

const countMissed = statement<{count: number}>(`
  select count(*)::integer from (
    select from stock_entries where company_id = $1 and product_id = $2 and id > $3 limit ${MOST_REPLAYED + 1}) missed`);

const selectMissed = statement<StockEntry>(`
  select ${stockEntryColumns.from('e')} from stock_entries e
  where company_id = $1 and product_id = $2 and id > $3 order by id`);

const selectLines = statement<{
  id: string;
  replacesId: string | null;
  lines: (NamingLine & {lineNo: number})[];
}>(`
  select id, replaces_id as "replacesId", (
    select json_agg(json_build_object(
      'lineNo', line_no, 'productId', product_id, 'expiresOn', expires_on, 'lot', lot,
      'sourceLine', source_line, 'factor', factor::text, 'countedQty', counted_qty::text))
    from document_lines where company_id = $1 and document_id = d.id and product_id = $2) as lines
  from documents d where company_id = $1 and id = any($3)`);

async function catchUpWith(
  {tx, caller}: Edit,
  productId: string,
  last: string,
) {
  const {companyId} = caller;
  const productIds = [productId];
  const {count} = await tx.one(countMissed, [companyId, productId, last]);
  if (count === 0) return;
  if (count > MOST_REPLAYED)
    throw new Refusal(
      'undated_too_long',
      `The product has over ${MOST_REPLAYED} stock entries since it was last dated. Date a new product instead`,
      {limit: MOST_REPLAYED},
    );
  weigh(tx, count);
  const missed = await tx.run(selectMissed, [companyId, productId, last]);
  const documentIds = distinctIds(missed.map(entry => entry.documentId));
  const found = await tx.run(selectLines, [companyId, productId, documentIds]);
  const facts = await readBatchFacts(tx, companyId, productIds, {
    documentIds: [...documentIds, ...found.map(one => one.replacesId)],
    sourceIds: missed.map(entry => entry.sourceId),
    openings: true,
  });
  const documents = new Map(
    found.map(({id, replacesId, lines: own}) => {
      const lines: NamingLine[] = [];
      for (const line of own) lines[line.lineNo] = line;
      return [id, {replacesId, lines}];
    }),
  );
  const holdings = await tx.run(findHoldings, {companyId, productIds});
  storeBatches(tx, companyId, catchUp(facts, holdings, missed, documents));
}

export async function resumeBatches(edit: Edit, productIds: string[]) {
  const paused = await edit.tx.run(resume, [edit.caller.companyId, productIds]);
  for (const {productId, last} of paused)
    await catchUpWith(edit, productId, last);
}

/**
 * A product that stops being dated keeps its batches, and posting leaves them
 * alone. If it is dated again, they take up all that has happened meanwhile.
 */
export async function followDating(
  edit: Edit,
  revisions: readonly Revision<WholeProduct>[],
) {
  const {tx, caller, now} = edit;
  const {companyId} = caller;
  const idsNow = (dated: boolean) =>
    revisions
      .filter(
        ({before, after}) => before?.dated === !dated && after.dated === dated,
      )
      .map(({after}) => after.id);
  const [started, stopped] = [idsNow(true), idsNow(false)];
  const productIds = [...started, ...stopped];
  if (productIds.length === 0) return;

  await lockBooks(tx, whoAndWhenOf(caller, now), {productIds});
  await tx.run(resendStock, [companyId, productIds]);
  await tx.run(pause, [companyId, stopped]);
  await resumeBatches(edit, started);
}
