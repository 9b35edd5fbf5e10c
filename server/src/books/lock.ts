import type {Occasion} from '@stockslip/core/books/change';
import type {Caller} from '../auth/caller';
import {statement, type Transaction} from '../db/transaction';

const takeLocks = statement<{closedThrough: string | null; seq: number}>(
  'select closed_through as "closedThrough", seq::float8 from lock_books($1, $2, $3, $4)',
);

const shutOthersOut = statement(
  'select pg_advisory_xact_lock(uuid_hash_extended($1, 0))',
);

const takeImportTurn = statement(
  "select pg_advisory_xact_lock(hashtext('import'), uuid_hash($1))",
);

export const occasionOf = (
  {company, staffId, name, roles}: Caller,
  now: Date,
): Occasion => ({company, staff: {id: staffId, name, roles}, now});

export const distinctIds = (ids: readonly (string | null | undefined)[]) =>
  [...new Set(ids)].filter(id => id != null);

interface Subjects {
  documentId?: string;
  productIds?: string[];
  partnerIds?: string[];
}

/** Locks what a change will touch, and gives it a place in posting order. */
export async function lockBooks(
  tx: Transaction,
  occasion: Occasion,
  {documentId, productIds = [], partnerIds = []}: Subjects,
) {
  const {company, staff, now} = occasion;
  const [locked] = await tx.run(takeLocks, [
    company.id,
    documentId,
    productIds,
    partnerIds,
  ]);
  if (!locked) throw new Error('lock_books gave no row');
  // The books may have been closed while this waited.
  return {
    staff,
    now,
    company: {...company, closedThrough: locked.closedThrough},
    seq: locked.seq,
  };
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
