import {refuseProblems} from '@stockslip/core/api/errors';
import {entryConfig, type EntryConfig} from '@stockslip/core/api/records';
import type {DocumentType} from '@stockslip/core/documents/types';
import {
  defaultEntryConfig,
  entryConfigProblems,
} from '@stockslip/core/records/entryConfig';
import type {Db} from '../db/database';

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
  db: Db,
  companyId: string,
  type: DocumentType,
  changes: Partial<EntryConfig>,
) {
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
  return db
    .insertInto('entryConfigs')
    .values({companyId, ...defaultEntryConfig(type), ...changes})
    .onConflict(conflict =>
      conflict.columns(['companyId', 'type']).doUpdateSet({type, ...changes}),
    )
    .returning(ENTRY_CONFIG_FIELDS)
    .executeTakeFirstOrThrow();
}
