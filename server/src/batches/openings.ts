import {summedByBatch, type Batch} from '@stockslip/core/batches/batch';
import {statement} from '../db/transaction';
import type {Edit} from '../records/table';
import {resumeBatches} from './dating';
import {readBatchFacts} from './facts';

// Undoing an import takes a product's dates away just before its batches are paused.
const selectKept = statement<{id: string}>(`
  select id from products where company_id = $1 and id = any($2) and dated
  union select product_id from batch_entries e where company_id = $1 and product_id = any($2) and kind = 'open'
    and not exists(select from paused_batches where company_id = $1 and product_id = e.product_id)`);

/** Those of these locked products whose batches follow their opening stock. */
export async function productsInBatches(edit: Edit, productIds: string[]) {
  const rows = await edit.tx.run(selectKept, [
    edit.caller.companyId,
    productIds,
  ]);
  const ids = rows.map(({id}) => id);
  if (ids.length > 0) await resumeBatches(edit, ids);
  return ids;
}

/** The dated batches that a product began with, by warehouse. */
export async function readOpeningBatches(
  {tx, caller}: Pick<Edit, 'tx' | 'caller'>,
  productId: string,
): Promise<(warehouseId: string) => Batch[]> {
  const {earlier} = await readBatchFacts(tx, caller.companyId, [productId], {
    openings: true,
  });
  return warehouseId =>
    summedByBatch(
      earlier.filter(one => one.warehouseId === warehouseId && one.expiresOn),
    );
}
