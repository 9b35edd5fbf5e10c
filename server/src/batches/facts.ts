import type {HeldBatch} from '@stockslip/core/batches/batch';
import type {BatchEntry, BatchFacts} from '@stockslip/core/batches/entries';
import {withBatches} from '@stockslip/core/batches/posting';
import type {RecordLookup} from '@stockslip/core/books/references';
import type {StockHistory} from '@stockslip/core/books/replay';
import type {PostedDocument} from '@stockslip/core/documents/document';
import type {DocumentInput} from '@stockslip/core/documents/input';
import {distinctIds} from '../books/lock';
import {statement, type Transaction} from '../db/transaction';
import {batchEntryColumns} from './store';

// Lists, since a product may have thousands of batches and rows cost more to read.
const selectHeld = statement<{
  productId: string;
  warehouseId: string;
  batches: [expiresOn: string, lot: string, qty: string][];
}>(`
  select wanted.id as "productId", found.* from unnest($2::uuid[]) wanted (id), lateral (
    select warehouse_id as "warehouseId", json_agg(array[expires_on::text, lot, qty::text] order by expires_on, lot) as batches
    from batches where company_id = $1 and product_id = wanted.id group by warehouse_id) found`);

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
  const held = places.flatMap(({productId, warehouseId, batches}) =>
    batches.map(([expiresOn, lot, qty]): HeldBatch => ({
      productId,
      warehouseId,
      expiresOn,
      lot: lot || null,
      qty,
    })),
  );
  return {productIds: new Set(productIds), held, earlier};
}

export const countsIn = ({entries}: StockHistory) =>
  entries.filter(({kind}) => kind === 'count').map(entry => entry.documentId);

/** What posting or voiding a document needs to know. With no dated product that is nothing, and nothing is read. */
export function readBatchesFor(
  tx: Transaction,
  companyId: string,
  document: DocumentInput | PostedDocument,
  records: RecordLookup,
  stock: StockHistory,
) {
  const isDated = ({productId}: {productId?: string | null}) =>
    records.products.get(productId ?? '')?.dated;
  if (!document.lines.some(isDated)) return undefined;
  const dated = distinctIds(
    document.lines.map(line => (isDated(line) ? line.productId : null)),
  );
  const {id, type, sourceId, replacesId} = document;
  const later =
    type === 'count'
      ? stock.entries.map(entry => entry.documentId)
      : countsIn(stock);
  return readBatchFacts(tx, companyId, dated, {
    documentIds: [...later, 'status' in document ? id : replacesId],
    sourceIds: [sourceId],
  });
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
