import type {HeldBatch} from '@stockslip/core/batches/batch';
import type {BatchChange, BatchEntry} from '@stockslip/core/batches/entries';
import {sql} from 'kysely';
import {columns} from '../db/columns';
import {prepare, type Params} from '../db/prepare';
import type {Transaction} from '../db/transaction';

const heldBatchColumns = columns<HeldBatch>({
  productId: 'uuid',
  warehouseId: 'uuid',
  expiresOn: 'date',
  lot: 'text',
  qty: 'numeric',
});

export const batchEntryColumns = columns<BatchEntry>({
  ...heldBatchColumns.types,
  documentId: 'uuid',
  lineNo: 'integer',
  sourceId: 'uuid',
  sourceLine: 'integer',
  postingSign: 'integer',
  kind: 'text',
});

// "offset 0" keeps the removal as one look-up a batch.
const storeRows = prepare(
  (_, $: Params<{companyId: string; entries: string; held: string}>) => sql`
  with given as (
    select ${$.companyId}::uuid as company_id, "productId" as product_id, "warehouseId" as warehouse_id,
      "expiresOn" as expires_on, coalesce(lot, '') collate "C" as lot, qty
    from json_to_recordset(${$.held}) as given("productId" uuid, "warehouseId" uuid, "expiresOn" date, lot text, qty numeric)
  ), used_up as (
    delete from batches where ctid = any(array(
      select found.ctid from given g, lateral (
        select ctid from batches
        where (company_id, product_id, warehouse_id, expires_on, lot) = (g.company_id, g.product_id, g.warehouse_id, g.expires_on, g.lot)
        offset 0) found
      where g.qty = 0))
  ), kept as (
    insert into batches (company_id, product_id, warehouse_id, expires_on, lot, qty) select * from given where qty <> 0
    on conflict (company_id, product_id, warehouse_id, expires_on, lot) do update set qty = excluded.qty
  )
  ${batchEntryColumns.insertInto('batch_entries', $.companyId, $.entries)}`,
);

/** The products are locked, and their rows of stock are written. */
export function storeBatches(
  tx: Transaction,
  companyId: string,
  {entries, held}: BatchChange,
) {
  if (entries.length === 0) return;
  tx.send(storeRows, {
    companyId,
    entries: batchEntryColumns.json(entries),
    held: JSON.stringify(held),
  });
}
