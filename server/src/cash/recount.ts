import {
  countEntry,
  mayPrecedeCount,
  recounts,
} from '@stockslip/core/books/cashCounts';
import type {BookChange} from '@stockslip/core/books/change';
import type {RecordLookup} from '@stockslip/core/books/references';
import type {Turn} from '@stockslip/core/books/turns';
import type {UnnumberedDocument} from '@stockslip/core/documents/document';
import {countsCash} from '@stockslip/core/documents/types';
import {dec} from '@stockslip/core/numbers/decimal';
import {sql} from 'kysely';
import {distinctIds} from '../books/lock';
import type {Transaction} from '../db/transaction';
import {balanceBefore, nearestCount} from './ledger';

/**
 * Adds to a change what it does to the counts that follow it. A count is posted
 * and voided with all the books locked, so none comes or goes meanwhile.
 */
export async function addRecounts(
  {db}: Transaction,
  companyId: string,
  turn: Turn,
  {accountEntries}: BookChange,
) {
  const accountIds = distinctIds(accountEntries.map(each => each.accountId));
  const next = await Promise.all(
    accountIds.map(accountId =>
      nearestCount(db, {companyId, accountId}, '>', turn),
    ),
  );
  const counts = next.filter(count => count !== undefined);
  accountEntries.push(...recounts(accountEntries, counts));
}

interface Planned {
  document: UnnumberedDocument;
  change: BookChange;
  turn: Turn;
}

/** False for nearly every post, which then reads nothing more. */
export const meetsCashCount = (
  {document, change, turn}: Planned,
  {accounts}: RecordLookup,
) =>
  countsCash(document.type) ||
  change.accountEntries.some(({accountId}) =>
    mayPrecedeCount(turn, accounts.get(accountId)?.countedOn),
  );

/** Adds to a post's change its own difference, if it is a count, and what it does to later counts. */
export async function addCashDifferences(
  tx: Transaction,
  companyId: string,
  {document, change, turn}: Planned,
) {
  const {type, accountId, total, date} = document;
  if (countsCash(type) && accountId) {
    const held = await balanceBefore(tx.db, {companyId, accountId}, turn);
    change.accountEntries.push(countEntry(document, dec(total).minus(held), 1));
    await tx.db
      .updateTable('accounts')
      .set({countedOn: sql`greatest(counted_on, ${date}::date)`})
      .where('companyId', '=', companyId)
      .where('id', '=', accountId)
      .execute();
  }
  await addRecounts(tx, companyId, turn, change);
}
