import {
  NO_WARNINGS,
  type WarningCounts,
  type WarningKind,
} from '@stockslip/core/warnings/warnings';
import {sql} from 'kysely';
import type {Db} from '../db/database';

export async function countWarnings(
  db: Db,
  companyId: string,
  kinds: WarningKind[],
) {
  const {rows} = await sql<{kind: WarningKind; count: number}>`
    select kind, (select count(*)::int from warnings where company_id = ${companyId} and kind = wanted.kind and not resolved)
    from unnest(${kinds}::text[]) wanted (kind)`.execute(db);
  const counts: WarningCounts = {...NO_WARNINGS};
  for (const {kind, count} of rows) if (count > 0) counts[kind] = count;
  return counts;
}
