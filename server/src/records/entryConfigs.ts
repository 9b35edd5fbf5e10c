import {refuseProblems} from '@stockslip/core/checks/refusal';
import type {DocumentType} from '@stockslip/core/documents/types';
import {
  defaultEntryConfig,
  entryConfig,
  entryConfigProblems,
  type EntryConfig,
} from '@stockslip/core/records/entryConfig';
import {changeOf, logChanges} from '../activity/log';
import {lockCompany} from '../companies/company';
import type {Db} from '../db/database';
import type {Edit} from './table';

export const ENTRY_CONFIG_FIELDS = entryConfig.keyof().options;

export async function readEntryConfig(
  db: Db,
  companyId: string,
  type: DocumentType,
) {
  const stored = await db
    .selectFrom('entryConfigs')
    .select(ENTRY_CONFIG_FIELDS)
    .where('companyId', '=', companyId)
    .where('type', '=', type)
    .executeTakeFirst();
  return stored ?? defaultEntryConfig(type);
}

export async function changeEntryConfig(
  edit: Edit,
  type: DocumentType,
  changes: Partial<EntryConfig>,
) {
  const {db} = edit.tx;
  const {companyId} = edit.caller;
  const find = async (table: 'warehouses' | 'accounts', id?: string | null) =>
    id
      ? db
          .selectFrom(table)
          .select('active')
          .where('companyId', '=', companyId)
          .where('id', '=', id)
          .executeTakeFirst()
      : undefined;
  refuseProblems(
    entryConfigProblems(changes, {
      defaultWarehouseId: await find('warehouses', changes.defaultWarehouseId),
      defaultAccountId: await find('accounts', changes.defaultAccountId),
    }),
  );
  await lockCompany(db, companyId);
  const before = await readEntryConfig(db, companyId, type);
  const after = await db
    .insertInto('entryConfigs')
    .values({companyId, ...defaultEntryConfig(type), ...changes})
    .onConflict(conflict =>
      conflict.columns(['companyId', 'type']).doUpdateSet({type, ...changes}),
    )
    .returning(ENTRY_CONFIG_FIELDS)
    .executeTakeFirstOrThrow();
  await logChanges(edit, [
    changeOf('entry_config', {id: companyId, name: type}, before, after),
  ]);
  return after;
}
