import {Refusal} from '@stockslip/core/checks/refusal';
import {randomInt, randomUUID} from 'node:crypto';
import {after, MINUTE} from '../clock';
import type {Context} from '../context';
import {readAddress} from './address';

export const CODE_MINUTES = 10;
const MOST_TRIES = 5;

export const wrongCode = () =>
  new Refusal('wrong_code', 'The code is wrong, used or too old.');

export const newCode = () => String(randomInt(1_000_000)).padStart(6, '0');

/** Gives an address its code, in place of any that it had. */
export async function storeCode(
  {db, clock, keys}: Context,
  address: string,
  code: string,
) {
  const fresh = {
    codeHash: keys.hash('code', address, code),
    tries: 0,
    expiresAt: after(clock(), CODE_MINUTES * MINUTE),
  };
  await db
    .insertInto('signInCodes')
    .values({address, ...fresh})
    .onConflict(conflict => conflict.column('address').doUpdateSet(fresh))
    .execute();
}

export interface CodeAttempt {
  address: string;
  code: string;
  attemptId: string;
}

export const readCodeAttempt = (
  address: string,
  code: string,
  attemptId: string = randomUUID(),
): CodeAttempt => ({
  address: readAddress(address).to,
  code: code.normalize('NFKC').replace(/\s/g, ''),
  attemptId,
});

/** Once used, a code is stored under a hash that takes in the attempt, so that only a repeat of that attempt matches it. */
const hashesOf = (
  {keys}: Context,
  {address, code, attemptId}: CodeAttempt,
) => ({
  unused: keys.hash('code', address, code),
  used: keys.hash('code', address, code, attemptId),
});

/** Uses up a try. Call it outside a transaction, whose rollback would give the try back. */
export async function checkCode(context: Context, attempt: CodeAttempt) {
  const {db, clock} = context;
  const {unused, used} = hashesOf(context, attempt);
  const stored = await db
    .updateTable('signInCodes')
    .set(eb => ({tries: eb('tries', '+', 1)}))
    .where('address', '=', attempt.address)
    .where('tries', '<', MOST_TRIES)
    .where('expiresAt', '>', clock())
    .returning('codeHash')
    .executeTakeFirst();
  if (!stored || ![unused, used].includes(stored.codeHash)) throw wrongCode();
}

/** Trades a checked code for the id of its user, who is created on their first sign-in. */
export async function redeemCode(context: Context, attempt: CodeAttempt) {
  const {db} = context;
  const {address} = attempt;
  const {unused, used} = hashesOf(context, attempt);
  await db
    .updateTable('signInCodes')
    .set({codeHash: used})
    .where('address', '=', address)
    .where('codeHash', 'in', [unused, used])
    .returning('address')
    .executeTakeFirstOrThrow(wrongCode);
  const user = await db
    .insertInto('users')
    .values({address})
    .onConflict(conflict => conflict.column('address').doUpdateSet({address}))
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
}
