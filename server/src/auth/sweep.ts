import {after} from '../clock';
import type {Context} from '../context';
import {SESSION_IDLE_LIFE} from './sessions';

/** Deletes the codes, counts, invites and sessions that can no longer be used. */
export async function sweepExpired({db, clock}: Pick<Context, 'db' | 'clock'>) {
  const now = clock();
  for (const table of ['signInCodes', 'signInLimits', 'invites'] as const)
    await db.deleteFrom(table).where('expiresAt', '<', now).execute();
  await db
    .deleteFrom('sessions')
    .where('usedAt', '<', after(now, -SESSION_IDLE_LIFE))
    .execute();
}
