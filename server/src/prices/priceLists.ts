import {invalid} from '@stockslip/core/checks/refusal';
import {priceListRules} from '@stockslip/core/prices/priceLists';
import type {Revision} from '@stockslip/core/records/rules';
import type {Db} from '../db/database';
import {newlyNamed, requireActive} from '../records/requireActive';
import {recordTable, type Edit} from '../records/table';

export const readPriceLists = (db: Db, companyId: string) =>
  db
    .selectFrom('priceLists')
    .select(['id', 'name', 'base', 'discount', 'active'])
    .where('companyId', '=', companyId)
    .execute();

export const priceLists = recordTable({
  name: 'price_lists',
  subject: 'price_list',
  rules: priceListRules,
  fields: {name: 'text', base: 'text', discount: 'numeric'},
  async afterEdit({tx, caller}, {before, after}) {
    if (!before?.active || after.active) return;
    // Its customers would go on buying from a list that nothing shows, so they must be moved first.
    const customer = await tx.db
      .selectFrom('partners')
      .select('id')
      .where('companyId', '=', caller.companyId)
      .where('priceListId', '=', after.id)
      .where('active', '=', true)
      .limit(1)
      .executeTakeFirst();
    if (customer) throw invalid({active: 'list_in_use'});
  },
});

export async function requireActiveLists(
  edit: Edit,
  revisions: readonly Revision<{priceListId: string | null}>[],
) {
  for (const id of newlyNamed(revisions, 'priceListId'))
    await requireActive(edit, 'priceLists', 'priceListId', id);
}
