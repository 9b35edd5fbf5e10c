import {invalid, refuseProblems} from '@stockslip/core/checks/refusal';
import type {WholeProduct} from '@stockslip/core/records/products';
import type {Revision} from '@stockslip/core/records/rules';
import type {ProductGroup} from '@stockslip/core/records/schemas';
import {sql} from 'kysely';
import {distinctIds} from '../books/lock';
import {anyOf} from '../db/columns';
import type {Db} from '../db/database';
import {newlyNamed} from './requireActive';
import type {Edit} from './table';

export const readGroups = (db: Db, companyId: string) =>
  db
    .selectFrom('productGroups')
    .select(['id', 'name', 'parentId', 'active'])
    .where('companyId', '=', companyId)
    .orderBy('sortName')
    .execute();

/** The ids of a group and of its sub-groups, as a subquery. */
export const groupAndChildren = (companyId: string, id: string) =>
  sql<string>`(select id from product_groups where company_id = ${companyId} and ${id} in (id, parent_id))`;

/** Whether the product that a column names is now in that group, or in one of its sub-groups. */
export const isInGroup = (column: string, companyId: string, id: string) =>
  sql<boolean>`${sql.ref(column)} in (
    select id from products where company_id = ${companyId} and group_id in ${groupAndChildren(companyId, id)})`;

/** Refuses a group that is unknown, and keeps these from being moved or deactivated until the edit ends. */
async function holdGroups({tx, caller}: Edit, field: string, ids: string[]) {
  if (ids.length === 0) return [];
  const groups = await tx.db
    .selectFrom('productGroups')
    .select(['id', 'active', 'parentId'])
    .where('companyId', '=', caller.companyId)
    .where('id', '=', eb => eb.fn.any(eb.val(ids)))
    .forShare()
    .execute();
  if (groups.length < ids.length) refuseProblems({[field]: 'not_found'});
  return groups;
}

async function requireSuppliers({tx, caller}: Edit, ids: string[]) {
  if (ids.length === 0) return;
  const partners = await tx.db
    .selectFrom('partners')
    .select('kind')
    .where('companyId', '=', caller.companyId)
    .where('id', '=', eb => eb.fn.any(eb.val(ids)))
    .execute();
  if (partners.length < ids.length) refuseProblems({supplierId: 'not_found'});
  if (partners.some(({kind}) => kind === 'customer'))
    throw invalid({supplierId: 'wrong_kind'});
}

export async function checkGroupsAndSuppliers(
  edit: Edit,
  revisions: readonly Revision<WholeProduct>[],
) {
  const ids = newlyNamed(revisions, 'groupId');
  const groups = await holdGroups(edit, 'groupId', ids);
  if (groups.some(({active}) => !active)) throw invalid({groupId: 'inactive'});
  await requireSuppliers(edit, newlyNamed(revisions, 'supplierId'));
}

/**
 * A product that is activated again could not be browsed to in a group that was deactivated
 * meanwhile, so it leaves that. Its revision is amended too, for Activity and any later write.
 */
export async function leaveInactiveGroups(
  edit: Edit,
  revisions: readonly Revision<WholeProduct>[],
) {
  const waking = revisions.flatMap(({before, after}) =>
    before && !before.active && after.active ? after : [],
  );
  const ids = distinctIds(waking.map(({groupId}) => groupId));
  const groups = await holdGroups(edit, 'groupId', ids);
  const gone = new Set(groups.flatMap(({id, active}) => (active ? [] : id)));
  const leaving = waking.filter(({groupId}) => groupId && gone.has(groupId));
  if (leaving.length === 0) return;

  for (const product of leaving) product.groupId = null;
  await edit.tx.db
    .updateTable('products')
    .set({groupId: null})
    .where('companyId', '=', edit.caller.companyId)
    .where('id', '=', anyOf(leaving.map(({id}) => id)))
    .execute();
}

async function checkGroupEdit(
  edit: Edit,
  {before, after: {id, parentId, active}}: Revision<ProductGroup>,
) {
  const {tx, caller} = edit;
  const subGroups = () =>
    tx.db
      .selectFrom('productGroups')
      .select('active')
      .where('companyId', '=', caller.companyId)
      .where('parentId', '=', id)
      .execute();

  if (parentId) {
    const [parent] = await holdGroups(edit, 'parentId', [parentId]);
    if (parent?.parentId || (before && (await subGroups()).length > 0))
      throw invalid({parentId: 'too_deep'});
    if (active && !parent?.active) throw invalid({parentId: 'inactive'});
  }
  if (active || !before?.active) return;

  // What it holds could no longer be reached by browsing, so that must be moved first.
  const product = await tx.db
    .selectFrom('products')
    .select('id')
    .where('companyId', '=', caller.companyId)
    .where('groupId', '=', id)
    .where('active', '=', true)
    .limit(1)
    .executeTakeFirst();
  if (product || (await subGroups()).some(child => child.active))
    throw invalid({active: 'group_in_use'});
}

export async function checkGroupEdits(
  edit: Edit,
  revisions: readonly Revision<ProductGroup>[],
) {
  for (const revision of revisions) await checkGroupEdit(edit, revision);
}
