import {invalid} from '@stockslip/core/checks/refusal';
import type {PlannedPrice} from '@stockslip/core/imports/priceRows';
import {
  specialPriceKey,
  type SpecialPrice,
  type SpecialPriceChange,
} from '@stockslip/core/prices/specialPrices';
import {findUnit} from '@stockslip/core/records/packs';
import type {WholeProduct} from '@stockslip/core/records/products';
import {distinctIds} from '../books/lock';
import {statement} from '../db/transaction';
import {lapseFormerPrices} from '../prices/lapsing';
import {specialPriceColumns, storeSpecialPrices} from '../prices/specialPrices';
import {inBatches} from '../records/batches';
import * as kinds from '../records/kinds';
import type {Edit} from '../records/table';

/** What an import did to one list's or customer's prices. */
export interface PricesUndo {
  prices: PlannedPrice[];
}

const findAll = statement<SpecialPrice>(`
  select ${specialPriceColumns.from('s')} from special_prices s
  where company_id = $1 and price is not null`);

/** All the company's special prices, by `specialPriceKey`. */
export async function readStoredPrices({tx, caller}: Edit) {
  const rows = await tx.run(findAll, [caller.companyId]);
  return new Map(rows.map(price => [specialPriceKey(price), price]));
}

/** Stores prices of any lists and customers. The caller holds the lock of imports. */
export async function storePrices(edit: Edit, changes: SpecialPriceChange[]) {
  const products = new Map<string, WholeProduct>();
  for (const ids of inBatches(
    distinctIds(changes.map(({productId}) => productId)).sort(),
  ))
    for (const product of await edit.tx.run(kinds.products.lock, [
      edit.caller.companyId,
      ids,
    ]))
      products.set(product.id, product);
  // A pack may have been renamed between the reading and the lock.
  if (
    changes.some(
      ({productId, unit}) => !findUnit(products.get(productId)!, unit),
    )
  )
    throw invalid({unit: 'not_a_unit'});

  const revisions = await storeSpecialPrices(edit, changes);
  await lapseFormerPrices(edit, revisions, products.values());
  return revisions;
}
