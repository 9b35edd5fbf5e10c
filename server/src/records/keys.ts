import type {UniqueKey} from '@stockslip/core/records/rules';
import {statement, type Transaction} from '../db/transaction';

export interface HeldKey extends UniqueKey {
  recordId: string;
}

const GIVEN =
  'json_to_recordset($2) as given(scope text, key text, field text, "recordId" uuid)';

// Keys are inserted in sorted order, so that two requests for the same keys cannot deadlock.
const insertKeys = statement<{taken: number}>(`
  with taken as (
    insert into record_keys (company_id, scope, key, record_id)
    select $1, scope, key, "recordId" from ${GIVEN} order by scope, key
    on conflict do nothing returning 1
  )
  select count(*)::integer as taken from taken`);

const findUntaken = statement<HeldKey & {holderId: string | null}>(`
  select given.*, held.record_id as "holderId" from ${GIVEN}
  left join record_keys held on (held.company_id, held.scope, held.key) = ($1, given.scope, given.key)
  where held.record_id is distinct from given."recordId"`);

const deleteKeys = statement(
  'delete from record_keys where company_id = $1 and scope = $2 and key = any($3)',
);

const selectHolders = statement<{key: string; id: string}>(`
  select key, record_id as id from record_keys
  where company_id = $1 and scope = $2 and key = any($3)`);

/** Gives each key to its record. If another record holds one, says which, and the transaction must not commit. */
export async function claimKeys(
  tx: Transaction,
  companyId: string,
  keys: HeldKey[],
): Promise<{field: string; holderId: string} | undefined> {
  if (keys.length === 0) return undefined;
  const values = [companyId, JSON.stringify(keys)];
  const [result] = await tx.run(insertKeys, values);
  if (result?.taken === keys.length) return undefined;
  const untaken = await tx.run(findUntaken, values);
  for (const {field, holderId} of untaken)
    if (holderId) return {field, holderId};
  // The records that held these keys released them between the two statements, so try again.
  return claimKeys(tx, companyId, untaken);
}

export async function releaseKeys(
  tx: Transaction,
  companyId: string,
  keys: UniqueKey[],
) {
  for (const scope of new Set(keys.map(key => key.scope))) {
    const inScope = keys.filter(key => key.scope === scope);
    await tx.run(deleteKeys, [companyId, scope, inScope.map(({key}) => key)]);
  }
}

/** The id of the record that holds each of these keys, for those that are held. */
export async function findHolders(
  tx: Transaction,
  companyId: string,
  scope: string,
  keys: string[],
) {
  const rows = await tx.run(selectHolders, [companyId, scope, keys]);
  return new Map(rows.map(({key, id}) => [key, id]));
}
