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
  const rows = await db
    .selectFrom('warnings')
    .select(['kind', db.fn.countAll().as('count')])
    .where('companyId', '=', companyId)
    .where('kind', 'in', kinds)
    .where(sql<boolean>`not resolved`)
    .groupBy('kind')
    .execute();
  const counts: WarningCounts = {...NO_WARNINGS};
  for (const {kind, count} of rows) counts[kind] = Number(count);
  return counts;
}
