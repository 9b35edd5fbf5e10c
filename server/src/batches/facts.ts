import type {HeldBatch} from '@stockslip/core/batches/batch';
import type {BatchEntry, BatchFacts} from '@stockslip/core/batches/entries';
import {withBatches} from '@stockslip/core/batches/posting';
import {factorOf, type RecordLookup} from '@stockslip/core/books/references';
import type {StockHistory} from '@stockslip/core/books/replay';
import type {Day} from '@stockslip/core/dates/calendar';
import {baseQty} from '@stockslip/core/documents/amounts';
import {byProduct} from '@stockslip/core/documents/byProduct';
import type {PostedDocument} from '@stockslip/core/documents/document';
import type {DocumentInput} from '@stockslip/core/documents/input';
import {writesOff} from '@stockslip/core/documents/types';
import {sum} from '@stockslip/core/numbers/decimal';
import {distinctIds} from '../books/lock';
import {statement, type Transaction} from '../db/transaction';
import {batchEntryColumns} from './store';

interface HeldInPlace {
  productId: string;
  warehouseId: string;
  batches: [expiresOn: string, lot: string, qty: string][];
}

// Lists, since a product may have thousands of batches and rows cost more to read.
const LISTED =
  'json_agg(array[expires_on::text, lot, qty::text] order by expires_on, lot)';

const selectHeld = statement<HeldInPlace>(`
  select wanted.id as "productId", found.* from unnest($2::uuid[]) wanted (id), lateral (
    select warehouse_id as "warehouseId", ${LISTED} as batches
    from batches where company_id = $1 and product_id = wanted.id group by warehouse_id) found`);

// The soonest that cover the quantity, and the soonest that are in date and do. `qty` is what the others hold.
const selectSoonest = statement<HeldInPlace & {qty: string}>(`
  select wanted.id as "productId", $4::uuid as "warehouseId", found.*
  from unnest($2::uuid[], $3::numeric[]) wanted (id, needed), lateral (
    select coalesce(${LISTED} filter (where reached), '[]') as batches, coalesce(sum(qty) filter (where not reached), 0) as qty
    from (
      select expires_on, lot, qty, case when expires_on < $5
        then sum(qty) over soonest else sum(qty) filter (where expires_on >= $5) over soonest end - qty < needed as reached
      from batches where company_id = $1 and product_id = wanted.id and warehouse_id = $4
      window soonest as (order by expires_on, lot rows unbounded preceding)
    ) held) found`);

const heldIn = (places: HeldInPlace[]) =>
  places.flatMap(({productId, warehouseId, batches}) =>
    batches.map(([expiresOn, lot, qty]): HeldBatch => ({
      productId,
      warehouseId,
      expiresOn,
      lot: lot || null,
      qty,
    })),
  );

const selectEntries = statement<BatchEntry>(`
  select ${batchEntryColumns.from('e')} from (
    select found.* from unnest($3::uuid[]) wanted (id),
      lateral (select * from batch_entries where company_id = $1 and document_id = wanted.id offset 0) found
    union select found.* from unnest($4::uuid[]) wanted (id),
      lateral (select * from batch_entries where company_id = $1 and source_id = wanted.id offset 0) found
    union select * from batch_entries where $5 and company_id = $1 and product_id = any($2) and kind = 'open'
  ) e where product_id = any($2) order by id`);

interface Referred {
  documentIds?: (string | null | undefined)[];
  /** Their returns are wanted too. */
  sourceIds?: (string | null | undefined)[];
  openings?: boolean;
}

async function readEntries(
  tx: Transaction,
  companyId: string,
  productIds: string[],
  {documentIds = [], sourceIds = [], openings = false}: Referred,
) {
  const ids = distinctIds([...documentIds, ...sourceIds]);
  if (ids.length === 0 && !openings) return [];
  const sources = distinctIds(sourceIds);
  return tx.run(selectEntries, [companyId, productIds, ids, sources, openings]);
}

export async function readBatchFacts(
  tx: Transaction,
  companyId: string,
  productIds: string[],
  referred: Referred,
): Promise<BatchFacts> {
  const [places, earlier] = await Promise.all([
    tx.run(selectHeld, [companyId, productIds]),
    readEntries(tx, companyId, productIds, referred),
  ]);
  return {productIds: new Set(productIds), held: heldIn(places), earlier};
}

/** For goods that simply leave by soonest expiry, only the batches that they can reach. */
async function readSoonest(
  tx: Transaction,
  companyId: string,
  productIds: string[],
  {lines, warehouseId}: DocumentInput,
  {products}: RecordLookup,
  day: Day,
): Promise<BatchFacts> {
  const linesOf = byProduct(lines);
  const needed = productIds.map(id =>
    sum(linesOf.get(id) ?? [], line =>
      baseQty(
        line.qty ?? '0',
        line.factor ?? factorOf(products.get(id)!, line),
      ),
    ).toFixed(),
  );
  const places = await tx.run(selectSoonest, [
    companyId,
    productIds,
    needed,
    warehouseId,
    day,
  ]);
  return {
    productIds: new Set(productIds),
    held: heldIn(places),
    unread: places,
    earlier: [],
  };
}

// A delivery's packs are its order's, so its quantities are not known yet.
const leavesSimply = ({
  type,
  lines,
  sourceId,
  replacesId,
  orderId,
}: DocumentInput) =>
  (type === 'sale' || writesOff(type)) &&
  !(sourceId ?? replacesId ?? orderId) &&
  !lines.some(line => line.expiresOn);

export const countsIn = ({entries}: StockHistory) =>
  entries.filter(({kind}) => kind === 'count').map(entry => entry.documentId);

function datedAmong(
  lines: readonly {productId?: string | null}[],
  {products}: RecordLookup,
) {
  const dated = lines.filter(line => products.get(line.productId ?? '')?.dated);
  return dated.length > 0
    ? distinctIds(dated.map(line => line.productId))
    : undefined;
}

/** With no dated product, nothing is read. */
export function readBatchesToPost(
  tx: Transaction,
  companyId: string,
  input: DocumentInput,
  {
    records,
    stock,
    date,
  }: {records: RecordLookup; stock: StockHistory; date: Day},
) {
  const dated = datedAmong(input.lines, records);
  if (!dated) return undefined;
  const later =
    input.type === 'count'
      ? stock.entries.map(entry => entry.documentId)
      : countsIn(stock);
  if (later.length === 0 && leavesSimply(input))
    return readSoonest(tx, companyId, dated, input, records, date);
  return readBatchFacts(tx, companyId, dated, {
    documentIds: [...later, input.replacesId],
    sourceIds: [input.sourceId],
  });
}

export function readBatchesToVoid(
  tx: Transaction,
  companyId: string,
  {id, lines}: PostedDocument,
  {records, stock}: {records: RecordLookup; stock: StockHistory},
) {
  const dated = datedAmong(lines, records);
  const documentIds = [id, ...countsIn(stock)];
  return dated && readBatchFacts(tx, companyId, dated, {documentIds});
}

/** A count's lines with their differences by batch as those now stand. */
export async function withRecountedBatches(
  tx: Transaction,
  companyId: string,
  {id, lines}: PostedDocument,
) {
  const dated = distinctIds(lines.map(line => line.batches && line.productId));
  if (dated.length === 0) return lines;
  const entries = await readEntries(tx, companyId, dated, {documentIds: [id]});
  // A voided count shows what it last stood at.
  const voidedAt = entries.findIndex(({postingSign}) => postingSign === -1);
  return withBatches(
    lines,
    voidedAt < 0 ? entries : entries.slice(0, voidedAt),
  );
}
