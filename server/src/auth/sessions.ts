import {after, DAY} from '../clock';
import type {Context} from '../context';
import {signedOut, type Session} from './caller';
import type {RefreshToken, TokenFacts} from './keys';

/** A phone that has not been heard from for this long signs in again. */
export const SESSION_IDLE_LIFE = 180 * DAY;

export interface StaffKey {
  companyId: string;
  staffId: string;
}

/** A refresh token as a client has shown it. */
export interface Presented extends RefreshToken {
  inCookie?: boolean;
  /** Another tab of the browser has rotated it already, so this one needs only an access token. */
  isHeld?: boolean;
}

/** What a client is to be given tokens for. */
export type Grant = Presented & TokenFacts;

interface NewSession extends Partial<StaffKey> {
  userId: string | null;
  /** Left out for a new sign-in. */
  signIn?: string;
}

export async function openSession(
  {db, clock}: Context,
  {userId, signIn, companyId, staffId}: NewSession,
): Promise<Grant> {
  const {id} = await db
    .insertInto('sessions')
    .values({userId, signIn, companyId, staffId, usedAt: clock()})
    .returning('id')
    .executeTakeFirstOrThrow();
  return {subject: userId ?? staffId ?? id, sessionId: id, generation: 0};
}

/** Ends a session, and those that its sign-in has in other companies. */
export async function endSignIn({db, live}: Context, sessionId: string) {
  const ended = await db
    .deleteFrom('sessions')
    .where(
      'signIn',
      '=',
      db.selectFrom('sessions').select('signIn').where('id', '=', sessionId),
    )
    .returning('id')
    .execute();
  live.disconnect(ended.map(({id}) => id));
}

/**
 * A token always has the same successor, so asking again after a lost reply is
 * harmless. Once the successor has been used, the older one can only be a copy.
 */
export async function refreshSession(
  context: Context,
  token: Presented,
): Promise<Grant> {
  const {db, clock} = context;
  const {sessionId, generation, isHeld} = token;
  const now = clock();
  const session = await db
    .updateTable('sessions')
    .set({generation: isHeld ? undefined : generation, usedAt: now})
    .where('id', '=', sessionId)
    .where('generation', '<=', generation)
    .where('usedAt', '>', after(now, -SESSION_IDLE_LIFE))
    .returning(['userId', 'staffId'])
    .executeTakeFirst();
  if (!session) {
    await endSignIn(context, sessionId);
    throw signedOut();
  }
  return {
    ...token,
    subject: session.userId ?? session.staffId ?? sessionId,
    generation: isHeld ? generation : generation + 1,
  };
}

/** The companies that a user's sign-in may open, the one last used first. */
export function companiesOf({db}: Context, userId: string, signIn?: string) {
  const query = db
    .selectFrom('staff')
    .innerJoin('companies', 'companies.id', 'staff.companyId')
    .select([
      'staff.companyId',
      'staff.id as staffId',
      'staff.roles',
      'companies.name',
    ])
    .where('staff.userId', '=', userId)
    .where('staff.active', '=', true)
    .orderBy(
      eb =>
        eb
          .selectFrom('sessions')
          .select(({fn}) => fn.max('usedAt').as('usedAt'))
          .whereRef('sessions.companyId', '=', 'staff.companyId')
          .whereRef('sessions.staffId', '=', 'staff.id'),
      order => order.desc().nullsLast(),
    )
    .orderBy('companies.createdAt');
  return (signIn ? query.where('firstSignIn', '<=', signIn) : query).execute();
}

/** The companies that a session may switch to. One opened by an invite alone has no user, and so none. */
export const companiesOpenTo = async (
  context: Context,
  {userId, signIn}: Session,
) => (userId ? companiesOf(context, userId, signIn) : []);
