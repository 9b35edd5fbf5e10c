import {base32crockford} from '@scure/base';
import {Refusal} from '@stockslip/core/checks/refusal';
import {randomUUID} from 'node:crypto';
import {after, DAY} from '../clock';
import type {Context} from '../context';
import {wrongCode} from './codes';
import type {StaffKey} from './sessions';

const INVITE_LIFE = 7 * DAY;

type Issuer = Pick<Context, 'db' | 'clock' | 'keys'>;

/**
 * 100 bits in Crockford's base 32, which has no two signs that look alike.
 * It takes the server's secret to get from a seed to its code.
 */
function codeFrom(
  {keys}: Issuer,
  {companyId, staffId}: StaffKey,
  seed: string,
) {
  const bytes = Buffer.from(
    keys.hash('invite code', companyId, staffId, seed),
    'base64url',
  );
  const signs = base32crockford.encode(bytes);
  return [0, 5, 10, 15].map(at => signs.slice(at, at + 5)).join('-');
}

/** A first invite has a fixed seed, so that a repeated request gets the same code although only its hash is stored. */
export const FIRST_INVITE = 'first';

const plain = (code: string) =>
  code
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

/** Makes an invite for a staff member, in place of any that they had. */
export async function issueInvite(
  context: Issuer,
  key: StaffKey,
  seed: string = randomUUID(),
) {
  const {db, clock, keys} = context;
  const inviteCode = codeFrom(context, key, seed);
  const fresh = {
    codeHash: keys.hash('invite', plain(inviteCode)),
    expiresAt: after(clock(), INVITE_LIFE),
  };
  await db
    .insertInto('invites')
    .values({...key, ...fresh})
    .onConflict(conflict =>
      conflict.columns(['companyId', 'staffId']).doUpdateSet(fresh),
    )
    .execute();
  return {inviteCode, inviteExpiresAt: fresh.expiresAt.toISOString()};
}

/** A staff member's first invite, unless it has been used, ended or replaced. */
export async function findFirstInvite(context: Context, key: StaffKey) {
  const {db, clock, keys} = context;
  const inviteCode = codeFrom(context, key, FIRST_INVITE);
  const open = await db
    .selectFrom('invites')
    .select('expiresAt')
    .where('codeHash', '=', keys.hash('invite', plain(inviteCode)))
    .where('expiresAt', '>', clock())
    .executeTakeFirst();
  return open && {inviteCode, inviteExpiresAt: open.expiresAt.toISOString()};
}

/** Frees a user to take this staff record: a user has one in a company, and a record has one user. */
async function makeRoomFor(
  {db}: Context,
  userId: string,
  {companyId, staffId}: StaffKey,
) {
  const former = await db
    .updateTable('staff')
    .set({userId: null})
    .where('companyId', '=', companyId)
    .where('userId', '=', userId)
    .where('id', '<>', staffId)
    .returning(['id', 'name', 'active'])
    .executeTakeFirst();
  if (former?.active) {
    const {id, name} = former;
    throw new Refusal(
      'duplicate',
      `This address already signs in as ${name}.`,
      {field: 'address', id, name},
    );
  }
  await db
    .deleteFrom('sessions')
    .where('companyId', '=', companyId)
    .where('staffId', '=', staffId)
    .where('userId', '<>', userId)
    .execute();
}

/** Marks a staff member as having signed in. With a user, their address opens the record from then on. */
export async function joinStaff(
  context: Context,
  key: StaffKey,
  userId: string | null,
) {
  if (userId) await makeRoomFor(context, userId, key);
  await context.db
    .updateTable('staff')
    .set({joined: true, userId: userId ?? undefined})
    .where('companyId', '=', key.companyId)
    .where('id', '=', key.staffId)
    .execute();
}

/**
 * Uses an invite up for everyone but this attempt, whose reply may be lost:
 * from now on it is stored under a hash that takes in the attempt's id.
 */
export async function redeemInvite(
  context: Context,
  code: string,
  attemptId: string,
  userId: string | null,
): Promise<StaffKey> {
  const {db, clock, keys} = context;
  const unused = keys.hash('invite', plain(code));
  const used = keys.hash('invite', plain(code), attemptId);
  // The staff row is locked before the invite, as it is when an owner changes either.
  const key = await db
    .selectFrom('invites')
    .innerJoin('staff', join =>
      join
        .onRef('staff.companyId', '=', 'invites.companyId')
        .onRef('staff.id', '=', 'invites.staffId'),
    )
    .select(['invites.companyId', 'staffId'])
    .where('codeHash', 'in', [unused, used])
    .where('expiresAt', '>', clock())
    .where('active', '=', true)
    .forNoKeyUpdate('staff')
    .executeTakeFirstOrThrow(wrongCode);
  await db
    .updateTable('invites')
    .set({codeHash: used})
    .where('companyId', '=', key.companyId)
    .where('codeHash', 'in', [unused, used])
    .returning('staffId')
    .executeTakeFirstOrThrow(wrongCode);
  await joinStaff(context, key, userId);
  return key;
}
