import {sql} from 'kysely';
import {z} from 'zod';
import type {Db} from '../db/database';

const transactionId = z.int().nonnegative();

/** A moment in the database's history, told by which transactions had ended. */
export const mark = z.object({
  /** Changes whenever rows may have been lost or removed. Marks can be compared only while it is the same. */
  era: z.string(),
  /** No transaction from this one on had ended. */
  next: transactionId,
  /** Nor had these earlier ones. */
  open: z.array(transactionId),
});
export type SyncMark = z.output<typeof mark>;

/**
 * A restored dump puts the tables in new files. Restored files and a failover
 * can only be told by PostgreSQL having started afresh, so any restart begins
 * a new era too. So does undoing an import, since a removed row leaves no mark.
 */
export const markNow = (db: Db, companyId: string): Promise<SyncMark> =>
  db
    .selectFrom(sql`pg_current_snapshot()`.as('moment'))
    .select([
      sql<string>`left(md5(pg_relation_filepath('products') || extract(epoch from pg_postmaster_start_time()) || (
        select count(*) from changes where company_id = ${companyId} and subject = 'import' and action = 'undone')), 16)`.as(
        'era',
      ),
      sql<number>`pg_snapshot_xmax(moment)::text::float8`.as('next'),
      sql<number[]>`array(select pg_snapshot_xip(moment)::text::float8)`.as(
        'open',
      ),
    ])
    .executeTakeFirstOrThrow();

/** Whether the database went from one mark to the other without losing anything. */
export const leadsTo = (earlier: SyncMark, later: SyncMark) =>
  earlier.era === later.era && earlier.next <= later.next;

/** How many transactions had ended. It only grows, so it puts the marks of one era in order. */
export const momentOf = ({next, open}: SyncMark) => next - open.length;

/**
 * Whether a row's `changed` names a transaction that ended between two marks.
 * With no first mark, every row has changed. The upper bound leaves out the
 * meaningless ids that rows bring with them from another cluster.
 */
export function changedBetween(since: SyncMark | null, now: SyncMark) {
  if (!since) return sql<boolean>`true`;
  return sql<boolean>`(changed >= ${since.next} and changed < ${now.next} or changed = any(${since.open}))`;
}
