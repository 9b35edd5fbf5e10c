import type {ProductUnit} from '@stockslip/core/api/labels';
import {
  barcodesGiven,
  IN_STORE_CODES,
  inStoreCode,
} from '@stockslip/core/productLabels/inStoreCodes';
import {byProduct} from '@stockslip/core/documents/byProduct';
import {barcodesOf} from '@stockslip/core/records/packs';
import {revise} from '@stockslip/core/records/rules';
import type {Product} from '@stockslip/core/records/schemas';
import {barcodeKey} from '@stockslip/core/text/barcode';
import {randomInt} from 'node:crypto';
import {logRevisions} from '../activity/log';
import {lockForManyRecords} from '../books/lock';
import {statement} from '../db/transaction';
import {findHolders} from '../records/keys';
import {products} from '../records/kinds';
import {storeRecords} from '../records/store';
import type {Edit} from '../records/table';
import {productIdsOf, withProducts} from './items';

// A deactivated product lets go of its keys, but its labels are still about, and it may come back.
const findDeactivated = statement<Pick<Product, 'unit' | 'barcode' | 'packs'>>(`
  select unit, barcode, packs from products
  where company_id = $1 and not active and (barcode is not null or packs <> '[]')`);

/** Drawn by chance and not counted up, so that a code that was taken off a product does not pass to the next. */
async function unusedCodes({tx, caller: {companyId}}: Edit, count: number) {
  if (count === 0) return [];
  const deactivated = await tx.run(findDeactivated, [companyId]);
  const taken = new Set(deactivated.flatMap(barcodesOf).map(({key}) => key));
  const codes = new Set<string>();
  while (codes.size < count) {
    const drawn = Array.from({length: count - codes.size}, () =>
      inStoreCode(randomInt(IN_STORE_CODES)),
    );
    const keys = drawn.map(barcodeKey);
    const held = await findHolders(tx, companyId, 'barcode', keys);
    for (const code of drawn) {
      const key = barcodeKey(code);
      if (!held.has(key) && !taken.has(key)) codes.add(code);
    }
  }
  return [...codes];
}

/** A unit that has a barcode keeps it, so a repeat changes nothing. */
export async function giveBarcodes(edit: Edit, items: ProductUnit[]) {
  const {tx, caller} = edit;
  const {companyId, roles} = caller;
  const ids = productIdsOf(items);
  await lockForManyRecords(edit);
  const stored = await tx.run(products.lock, [companyId, ids]);

  const bare = withProducts(items, stored).filter(({pack}) => !pack.barcode);
  const codes = await unusedCodes(edit, bare.length);
  const wanted = byProduct(bare);
  let given = 0;
  const revisions = stored.flatMap(product => {
    const units = wanted.get(product.id)?.map(({pack}) => pack.unit);
    if (!units) return [];
    const changes = barcodesGiven(product, units, () => codes[given++] ?? '');
    return revise(products.rules, roles, product, changes);
  });
  await storeRecords(tx, products, companyId, revisions);
  await logRevisions(edit, products, revisions);

  const saved = await tx.run(products.find, [companyId, ids]);
  return {
    given,
    products: saved.map(product => products.rules.seenBy(roles, product)),
  };
}
