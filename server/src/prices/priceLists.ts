import {invalid} from '@stockslip/core/checks/refusal';
import {priceListRules} from '@stockslip/core/prices/priceLists';
import type {Revision} from '@stockslip/core/records/rules';
import {changeOf, logChanges} from '../activity/log';
import type {Db} from '../db/database';
import {newlyNamed, requireActive} from '../records/requireActive';
import {recordTable, type Edit} from '../records/table';
import {lapseListsLeft} from './lapsing';

export const readPriceLists = (db: Db, companyId: string) =>
  db
    .selectFrom('priceLists')
    .select(['id', 'name', 'base', 'discount', 'active'])
    .where('companyId', '=', companyId)
    .execute();

/**
 * Nobody may go on buying from a list that nothing shows. Its active customers must
 * be moved first, and its deactivated ones, who are not listed with it, leave it here.
 */
async function emptyList(edit: Edit, priceListId: string) {
  const customers = await edit.tx.db
    .updateTable('partners')
    .set({priceListId: null})
    .where('companyId', '=', edit.caller.companyId)
    .where('priceListId', '=', priceListId)
    .returning(['id', 'name', 'active'])
    .execute();
  if (customers.some(({active}) => active))
    throw invalid({active: 'list_in_use'});

  await lapseListsLeft(
    edit,
    customers.map(({id}) => ({
      before: {id, priceListId},
      after: {id, priceListId: null},
    })),
  );
  await logChanges(
    edit,
    customers.map(customer =>
      changeOf('partner', customer, {priceListId}, {priceListId: null}),
    ),
  );
}

export const priceLists = recordTable({
  name: 'price_lists',
  subject: 'price_list',
  rules: priceListRules,
  fields: {name: 'text', base: 'text', discount: 'numeric'},
  async afterEdit(edit, {before, after}) {
    if (before?.active && !after.active) await emptyList(edit, after.id);
  },
});

export async function requireActiveLists(
  edit: Edit,
  revisions: readonly Revision<{priceListId: string | null}>[],
) {
  for (const id of newlyNamed(revisions, 'priceListId'))
    await requireActive(edit, 'priceLists', 'priceListId', id);
}
