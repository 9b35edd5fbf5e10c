import type {Day} from '../dates/calendar';
import type {DocumentSummary} from '../documents/document';
import {fixed, isZero, sum, type Decimal} from '../numbers/decimal';
import type {AccountEntry} from './entries';
import type {Turn} from './turns';

export type CountedAccount = Pick<
  DocumentSummary,
  'id' | 'date' | 'accountId' | 'salespersonId'
>;

/** Books an amount as cash over, or below zero as cash short. */
export const countEntry = (
  {id, date, accountId, salespersonId}: CountedAccount,
  amount: Decimal,
  postingSign: AccountEntry['postingSign'],
): AccountEntry => ({
  documentId: id,
  type: 'cash_count',
  date,
  postingSign,
  staffId: salespersonId,
  accountId: accountId!,
  amount: fixed(amount, 'amount'),
});

/** Whether a new document may go before a count of an account that was last counted on that day. */
export const mayPrecedeCount = (
  {date, afterSeq}: Turn,
  countedOn?: Day | null,
) =>
  countedOn != null &&
  (countedOn > date || (countedOn === date && afterSeq !== null));

/**
 * A count fixes its account's balance, so the first one after a change takes up
 * all of it, and later ones never see it. That needs no balance, so changes that
 * arrive at once do not have to wait for one another.
 */
export const recounts = (
  entries: readonly AccountEntry[],
  nextCounts: readonly CountedAccount[],
) =>
  nextCounts.flatMap(count => {
    const moved = sum(
      entries.filter(({accountId}) => accountId === count.accountId),
      ({amount}) => amount,
    );
    return isZero(moved) ? [] : countEntry(count, moved.neg(), 0);
  });
