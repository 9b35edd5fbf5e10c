import {
  bankingOf,
  closingProblems,
  countOf,
  type ClosingInput,
} from '@stockslip/core/cash/closing';
import {refuseProblems} from '@stockslip/core/checks/refusal';
import {idReused} from '@stockslip/core/documents/repeats';
import {isZero} from '@stockslip/core/numbers/decimal';
import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';
import type {Transaction} from '../db/transaction';
import {postDocument} from '../documents/post';
import type {Poster} from '../documents/postingFacts';
import {findClosing} from './read';

/** A correction takes over what the voided count banked, if that came out of the same account. */
async function closingTakenOver(
  {db}: Transaction,
  companyId: string,
  replacesId: string,
  accountId: string,
) {
  const voided = await db
    .selectFrom('documents')
    .select('id')
    .where('companyId', '=', companyId)
    .where('id', '=', replacesId)
    .where('accountId', '=', accountId)
    .executeTakeFirst();
  return voided && findClosing(db, companyId, voided.id);
}

/** Posts a count and what is banked after it, in one transaction. Says whether that had been done before. */
export async function closeDay(
  tx: Transaction,
  by: Poster,
  input: ClosingInput,
  now: Date,
) {
  const {companyId} = by;
  const {id, replacesId, pieces} = input;
  refuseProblems(closingProblems(input));
  const {document: count, repeated} = await postDocument(
    tx,
    by,
    countOf(input),
    now,
    {commits: false},
  );

  const earlier = replacesId
    ? await closingTakenOver(tx, companyId, replacesId, input.accountId)
    : await findClosing(tx.db, companyId, id);
  let transferId = earlier?.transferId ?? null;
  const banks = !isZero(input.banked);
  if (repeated && !replacesId && banks !== (transferId !== null))
    throw idReused();
  if (banks) {
    transferId ??= randomUUID();
    await postDocument(tx, by, bankingOf(input, transferId, count), now, {
      commits: false,
    });
  }
  if (!repeated)
    await tx.db
      .insertInto('dayClosings')
      .values({
        companyId,
        countId: id,
        transferId,
        pieces: sql`${JSON.stringify(pieces)}`,
      })
      .execute();
  return {repeated};
}
