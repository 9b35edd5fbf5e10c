import type {ReadRow} from '@stockslip/core/imports/importer';
import type {
  Mentionable,
  MentionFinder,
} from '@stockslip/core/imports/mentions';
import {logRevisions} from '../activity/log';
import type {Db} from '../db/database';
import {statement} from '../db/transaction';
import {readPriceLists} from '../prices/priceLists';
import {partners, productGroups} from '../records/kinds';
import {readGroups} from '../records/productGroups';
import {storeRecords} from '../records/store';
import type {Edit} from '../records/table';
import type {ImportEdit} from './history';

export const readPartnerNames = (db: Db, companyId: string) =>
  db
    .selectFrom('partners')
    .select(['id', 'name', 'kind', 'active', 'phone', 'priceListId'])
    .where('companyId', '=', companyId)
    .execute();

/** The records that these entries may call by name. */
export async function readMentionable(
  {tx: {db}, caller: {companyId}}: Edit,
  entries: ReadRow<unknown>[],
): Promise<Mentionable> {
  return {
    groups: await readGroups(db, companyId),
    lists: await readPriceLists(db, companyId),
    partners: entries.some(({mentions}) => mentions?.supplier)
      ? await readPartnerNames(db, companyId)
      : [],
  };
}

const asNew = <Whole>(records: Whole[]) => records.map(after => ({after}));

export async function createMentioned(
  edit: ImportEdit,
  needed: ReturnType<MentionFinder['neededBy']>,
) {
  const {tx, caller, importId} = edit;
  const [groups, suppliers] = [asNew(needed.groups), asNew(needed.suppliers)];
  await storeRecords(tx, productGroups, caller.companyId, groups);
  await productGroups.afterChanges?.(edit, groups);
  await logRevisions(edit, productGroups, groups, importId);
  await storeRecords(tx, partners, caller.companyId, suppliers);
  await logRevisions(edit, partners, suppliers, importId);
}

const removeGroups = statement<{id: string}>(`
  delete from product_groups g where company_id = $1 and id = any($2)
    and not exists(select from products where company_id = $1 and group_id = g.id)
    and not exists(select from product_groups where company_id = $1 and parent_id = g.id)
  returning id`);

const removeSuppliers = statement<{id: string}>(`
  delete from partners s where company_id = $1 and id = any($2)
    and not exists(select from products where company_id = $1 and supplier_id = s.id)
  returning id`);

/** Removes those of an import's groups and suppliers that nothing names any longer, and gives their ids. */
export async function removeMentioned({tx, caller}: Edit, ids: string[]) {
  const removed: string[] = [];
  // Groups twice, since a group can go only once its sub-groups have.
  for (const remove of [removeGroups, removeGroups, removeSuppliers])
    for (const {id} of await tx.run(remove, [caller.companyId, ids]))
      removed.push(id);
  return removed;
}
