import type {WhoAndWhen} from '@stockslip/core/books/change';
import type {Day} from '@stockslip/core/dates/calendar';
import type pg from 'pg';
import type {Caller} from '../auth/caller';
import {run, statement, type Transaction} from '../db/transaction';

const takeLocks = statement<{closedThrough: Day | null; seq: number}>(
  'select closed_through as "closedThrough", seq::float8 from lock_books($1, $2, $3, $4)',
);

const lockCards = statement(`
  select from (select unnest($2::uuid[]) as id order by 1) wanted,
    lateral (select from member_cards where company_id = $1 and id = wanted.id for no key update) locked`);

const shutOthersOut = statement(
  'select pg_advisory_xact_lock(uuid_hash_extended($1, 0))',
);

const takeImportTurn = statement(
  "select pg_advisory_xact_lock(hashtext('import'), uuid_hash($1))",
);

// The keys are those of `lock_books`. A post that waits for the books has not reached its id yet.
const tryPostLocks = statement<{free: boolean}>(`
  select pg_try_advisory_xact_lock_shared(uuid_hash_extended($1, 0))
    and pg_try_advisory_xact_lock_shared(uuid_hash($1), uuid_hash($2)) as free`);

/** Whether a post of this id may have begun and not ended, on any server. It waits for nothing. */
export async function mayBePosting(
  pool: pg.Pool,
  companyId: string,
  id: string,
) {
  const [found] = await run(pool, tryPostLocks, [companyId, id]);
  return !found?.free;
}

export const whoAndWhenOf = (
  {company, staffId, name, roles}: Caller,
  now: Date,
): WhoAndWhen => ({company, staff: {id: staffId, name, roles}, now});

export const distinctIds = (ids: readonly (string | null | undefined)[]) =>
  [...new Set(ids)].filter(id => id != null);

interface Subjects {
  documentId?: string;
  productIds?: string[];
  partnerIds?: string[];
  /** Only where a card's balance moves. */
  lockedCardIds?: string[];
}

/** Locks what one change will touch, and gives it a place in posting order. */
function lockSubjects(
  tx: Transaction,
  companyId: string,
  {documentId, productIds = [], partnerIds = [], lockedCardIds}: Subjects,
) {
  const locking = tx.one(takeLocks, [
    companyId,
    documentId,
    productIds,
    partnerIds,
  ]);
  if (lockedCardIds) tx.send(lockCards, [companyId, lockedCardIds]);
  return locking;
}

/** `lockSubjects`, with the company as it now is: its books may have been closed while this waited. */
export async function lockBooks(
  tx: Transaction,
  {company, staff, now}: WhoAndWhen,
  subjects: Subjects,
) {
  const {closedThrough, seq} = await lockSubjects(tx, company.id, subjects);
  return {staff, now, company: {...company, closedThrough}, seq};
}

/** Locks, and sends `read`'s statement behind that in the same round trip. It runs once the locks are held. */
export async function lockAndRead<Found>(
  tx: Transaction,
  companyId: string,
  subjects: Subjects,
  read: () => Promise<Found>,
) {
  const locking = lockSubjects(tx, companyId, subjects);
  const [{seq}, found] = await Promise.all([locking, read()]);
  return {seq, found};
}

/** Makes all that locks many records take turns, on any server: imports, changes to many products, and setting special prices. */
export const lockImports = (tx: Transaction, companyId: string) =>
  tx.run(takeImportTurn, [companyId]);

/** Begins a change to many records that may reach the books. Sales go on meanwhile. */
export async function lockForManyRecords({
  tx,
  caller,
  now,
}: {
  tx: Transaction;
  caller: Caller;
  now: Date;
}) {
  await lockImports(tx, caller.companyId);
  return lockBooks(tx, whoAndWhenOf(caller, now), {});
}

/**
 * Waits for every change under way, and holds back new ones. It lets an import
 * finish first, or sales would queue behind it for as long as that lasts.
 */
export async function lockAllBooks(tx: Transaction, companyId: string) {
  await lockImports(tx, companyId);
  await tx.run(shutOthersOut, [companyId]);
}
