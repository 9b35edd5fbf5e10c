import {invalid} from '@stockslip/core/checks/refusal';
import type {WholeProduct} from '@stockslip/core/records/products';
import type {Revision} from '@stockslip/core/records/rules';
import {lockBooks, whoAndWhenOf} from '../books/lock';
import type {Edit} from './table';

/** Goods and services are booked differently, so a product stays what it is once it has moved, or while it has opening stock. */
export async function checkServiceChanges(
  {tx, caller, now}: Edit,
  revisions: readonly Revision<WholeProduct>[],
) {
  const changed = revisions
    .filter(({before, after}) => before && before.service !== after.service)
    .map(({after}) => after);
  const productIds = changed.map(({id}) => id);
  const serviceIds = changed.filter(({service}) => service).map(({id}) => id);
  if (productIds.length === 0) return;
  await lockBooks(tx, whoAndWhenOf(caller, now), {productIds});
  const moved = await tx.db
    .selectFrom('stockEntries')
    .select('productId')
    .where('companyId', '=', caller.companyId)
    .where('productId', '=', eb => eb.fn.any(eb.val(productIds)))
    .where('documentId', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  if (moved) throw invalid({service: 'in_use'});
  const held = await tx.db
    .selectFrom('stock')
    .select('productId')
    .where('companyId', '=', caller.companyId)
    .where('productId', '=', eb => eb.fn.any(eb.val(serviceIds)))
    .where('qty', '<>', '0')
    .limit(1)
    .executeTakeFirst();
  if (held) throw invalid({service: 'holds_stock'});
}
