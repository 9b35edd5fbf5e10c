import {
  productsInFormerPacks,
  type FormerPack,
} from '@stockslip/core/books/formerPacks';
import type {RecordLookup} from '@stockslip/core/books/references';
import type {DocumentInput} from '@stockslip/core/documents/input';
import {distinctIds} from '../books/lock';
import {statement, type Transaction} from '../db/transaction';

// The replaced document may be older than its products' history.
const selectFormerPacks = statement<FormerPack>(`
  select subject_id as "productId", changed ->> 'of' as unit, changed ->> 'before' as factor
  from changes, jsonb_path_query(fields, '$[*] ? (@.field == "factor" && @.before != null)') changed
  where company_id = $1 and subject_id = any($2)
  union
  select product_id, unit, factor::text from document_lines
  where company_id = $1 and document_id = $3 and product_id = any($2)`);

/** It costs a statement only if a line is in a pack that its product no longer has. */
export async function readFormerPacks(
  tx: Transaction,
  companyId: string,
  input: DocumentInput,
  records: RecordLookup,
) {
  const productIds = distinctIds(productsInFormerPacks(input, records));
  return productIds.length > 0
    ? tx.run(selectFormerPacks, [
        companyId,
        productIds,
        input.replacesId ?? null,
      ])
    : [];
}
