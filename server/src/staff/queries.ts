import {Refusal} from '@stockslip/core/api/errors';
import {sql} from 'kysely';
import type {StaffKey} from '../auth/sessions';
import type {Db} from '../db/database';

export const STAFF_COLUMNS = [
  'id',
  'name',
  'roles',
  'active',
  'joined',
] as const;

/**
 * Locks a staff member together with the company's owners, so that two owners
 * cannot each remove the other.
 */
export async function lockStaff(db: Db, {companyId, staffId}: StaffKey) {
  const rows = await db
    .selectFrom('staff')
    .select([...STAFF_COLUMNS, 'userId'])
    .where('companyId', '=', companyId)
    .where(eb => eb('id', '=', staffId).or(sql<boolean>`'owner' = any(roles)`))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const found = rows.find(({id}) => id === staffId);
  if (!found) throw new Refusal('not_found', 'No such staff member.');
  const {userId, ...staff} = found;
  // An owner who has never signed in does not count, since their invite may lapse.
  const hasOtherOwner = rows.some(
    row => row !== found && row.active && row.joined,
  );
  return {staff, hasAddress: userId !== null, hasOtherOwner};
}

/** Ends a staff member's sessions and any unused invite. Gives the sessions' ids. */
export async function shutOut(db: Db, {companyId, staffId}: StaffKey) {
  await db
    .updateTable('staff')
    .set({firstSignIn: sql`nextval('sign_in_order')`})
    .where('companyId', '=', companyId)
    .where('id', '=', staffId)
    .execute();
  await db
    .deleteFrom('invites')
    .where('companyId', '=', companyId)
    .where('staffId', '=', staffId)
    .execute();
  const ended = await db
    .deleteFrom('sessions')
    .where('companyId', '=', companyId)
    .where('staffId', '=', staffId)
    .returning('id')
    .execute();
  return ended.map(({id}) => id);
}
