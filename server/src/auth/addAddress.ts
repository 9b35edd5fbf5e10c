import {invalid, Refusal} from '@stockslip/core/checks/refusal';
import {changeOf, logChanges} from '../activity/log';
import type {Context} from '../context';
import {transaction} from '../db/transaction';
import {lockStaff, signInAddresses} from '../staff/queries';
import type {Caller} from './caller';
import {checkCode, redeemCode, type CodeAttempt} from './codes';
import {joinStaff} from './invites';

async function tieAddress(
  context: Context,
  caller: Caller,
  sessionId: string,
  attempt: CodeAttempt,
) {
  await checkCode(context, attempt);
  await transaction(context.pool, async tx => {
    const inside = {...context, db: tx.db};
    const userId = await redeemCode(inside, attempt);
    const {staff, hasAddress} = await lockStaff(tx.db, caller);
    // Replacing an address needs a new invite. Otherwise a borrowed phone could take the staff record over.
    if (hasAddress) throw invalid({address: 'repeated'});
    await joinStaff(inside, caller, userId);
    await tx.db
      .updateTable('sessions')
      .set({userId})
      .where('id', '=', sessionId)
      .execute();
    await logChanges({tx, caller, now: context.clock()}, [
      changeOf('staff', staff, {}, {address: attempt.address}),
    ]);
  });
}

/** Lets someone who came in by an invite alone sign in by this address from now on. */
export async function addAddress(
  context: Context,
  caller: Caller,
  sessionId: string,
  attempt: CodeAttempt,
) {
  const {address} = await signInAddresses(context.db, caller);
  // A repeat after a lost reply.
  if (address === attempt.address) return;
  await tieAddress(context, caller, sessionId, attempt).catch(error => {
    // To someone who is signed in, a 401 would say that their token was refused.
    throw error instanceof Refusal && error.code === 'wrong_code'
      ? invalid({code: 'invalid'})
      : error;
  });
}
