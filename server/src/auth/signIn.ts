import {invalid} from '@stockslip/core/checks/refusal';
import {randomUUID} from 'node:crypto';
import type {Context} from '../context';
import {transaction} from '../db/transaction';
import {checkCode, readCodeAttempt, redeemCode} from './codes';
import {redeemInvite} from './invites';
import {uncountUse, countUse} from './limits';
import {companiesOf, openSession} from './sessions';

interface Credentials {
  address?: string;
  code?: string;
  inviteCode?: string;
  attemptId: string;
}

function codeAttemptOf({address, code, inviteCode, attemptId}: Credentials) {
  if (inviteCode && !address && !code) return undefined;
  if (!address) throw invalid({address: 'required'});
  if (!code) throw invalid({code: 'required'});
  return readCodeAttempt(address, code, attemptId);
}

async function staffToOpen(
  context: Context,
  userId: string | null,
  {inviteCode, attemptId}: Credentials,
) {
  if (inviteCode) return redeemInvite(context, inviteCode, attemptId, userId);
  return userId ? (await companiesOf(context, userId))[0] : undefined;
}

export async function signIn(
  context: Context,
  given: Partial<Credentials>,
  client: string,
) {
  const credentials = {...given, attemptId: given.attemptId ?? randomUUID()};
  const attempt = codeAttemptOf(credentials);
  // Counted as a failure first, so that tries made at once cannot all slip under the limit.
  await countUse(context, 'failuresFromClient', client);
  if (attempt) await checkCode(context, attempt);

  // One transaction, so that a mistyped invite does not use up a good code.
  const grant = await transaction(context.pool, async ({db}) => {
    const inside = {...context, db};
    const userId = attempt ? await redeemCode(inside, attempt) : null;
    const staff = await staffToOpen(inside, userId, credentials);
    return openSession(inside, {userId, ...staff});
  });
  await uncountUse(context, 'failuresFromClient', client);
  return grant;
}
