import {randomInt} from 'node:crypto';
import {Refusal} from '@stockslip/core/api/errors';
import {after, MINUTE} from '../clock';
import type {Context} from '../context';

export const CODE_MINUTES = 10;
const MOST_TRIES = 5;

export const wrongCode = () =>
  new Refusal('wrong_code', 'The code is wrong, used or too old.');

/** Makes a code for an address, in place of any that it had. */
export async function issueCode({db, clock, keys}: Context, address: string) {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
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
  return code;
}

/** Uses up a try. Call it outside a transaction, whose rollback would give the try back. */
export async function checkCode(
  {db, clock, keys}: Context,
  address: string,
  code: string,
) {
  const stored = await db
    .updateTable('signInCodes')
    .set(eb => ({tries: eb('tries', '+', 1)}))
    .where('address', '=', address)
    .where('tries', '<', MOST_TRIES)
    .where('expiresAt', '>', clock())
    .returning('codeHash')
    .executeTakeFirst();
  if (stored?.codeHash !== keys.hash('code', address, code)) throw wrongCode();
}

/** Trades a checked code for the id of its user, who is created on their first sign-in. */
export async function redeemCode(
  {db, keys}: Context,
  address: string,
  code: string,
) {
  await db
    .deleteFrom('signInCodes')
    .where('address', '=', address)
    .where('codeHash', '=', keys.hash('code', address, code))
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
