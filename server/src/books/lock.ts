import type {WhoAndWhen} from '@stockslip/core/books/change';
import type {Day} from '@stockslip/core/dates/calendar';
import type {Caller} from '../auth/caller';
import {statement, type Transaction} from '../db/transaction';

interface Locked {
  /** The books may have been closed while this waited. */
  closedThrough: Day | null;
  /** A place in posting order for each document. */
  seqs: [number, ...number[]];
}

const takeLocks = statement<Locked>(
  'select closed_through as "closedThrough", to_json(seqs) as seqs from lock_books($1, $2, $3, $4)',
);

const shutOthersOut = statement(
  'select pg_advisory_xact_lock(uuid_hash_extended($1, 0))',
);

const takeImportTurn = statement(
  "select pg_advisory_xact_lock(hashtext('import'), uuid_hash($1))",
);

export const whoAndWhenOf = (
  {company, staffId, name, roles}: Caller,
  now: Date,
): WhoAndWhen => ({company, staff: {id: staffId, name, roles}, now});

export const distinctIds = (ids: readonly (string | null | undefined)[]) =>
  [...new Set(ids)].filter(id => id != null);

export interface Subjects {
  documentIds: string[];
  productIds: string[];
  partnerIds: string[];
}

export function lockSubjects(
  tx: Transaction,
  companyId: string,
  {documentIds = [], productIds = [], partnerIds = []}: Partial<Subjects>,
) {
  const values = [companyId, documentIds, productIds, partnerIds];
  return tx.one(takeLocks, values);
}

/** Locks what one change will touch, and gives it a place in posting order. */
export async function lockBooks(
  tx: Transaction,
  {company, staff, now}: WhoAndWhen,
  subjects: Partial<Subjects>,
) {
  const {closedThrough, seqs} = await lockSubjects(tx, company.id, subjects);
  return {staff, now, company: {...company, closedThrough}, seq: seqs[0]};
}

/** Waits for the company's imports, on any server, and holds back later ones. */
export const lockImports = (tx: Transaction, companyId: string) =>
  tx.run(takeImportTurn, [companyId]);

/**
 * Waits for every change under way, and holds back new ones. It lets an import
 * finish first, or sales would queue behind it for as long as that lasts.
 */
export const lockAllBooks = (tx: Transaction, companyId: string) =>
  Promise.all([lockImports(tx, companyId), tx.run(shutOthersOut, [companyId])]);
