import type {Staff} from '@stockslip/core/api/staff';
import {Refusal} from '@stockslip/core/checks/refusal';
import {sql} from 'kysely';
import type {StaffKey} from '../auth/sessions';
import type {Db} from '../db/database';

export const STAFF_COLUMNS = [
  'id',
  'name',
  'roles',
  'active',
  'joined',
  'ownAccountId',
  'ownWarehouseId',
] as const;

/** An owner who has never signed in does not count, since their invite may lapse. */
export const isActiveOwner = ({roles, active, joined}: Staff) =>
  roles.includes('owner') && active && joined;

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
  return {
    staff,
    hasAddress: userId !== null,
    /** Without them, no owner could sign in again after losing a phone. */
    isLastOwner:
      isActiveOwner(staff) &&
      !rows.some(row => row !== found && isActiveOwner(row) && row.userId),
  };
}

/** The address of the `staff` row in whose query it stands. */
export const staffAddress = sql<
  string | null
>`(select address from users where users.id = staff.user_id)`.as('address');

/** How a staff member, and any of their company's owners, could sign in again. */
export const signInAddresses = (db: Db, {companyId, staffId}: StaffKey) =>
  db
    .selectFrom('staff')
    .select([
      staffAddress,
      sql<boolean>`exists (
        select from staff owner
        where owner.company_id = staff.company_id
          and 'owner' = any(owner.roles) and owner.active and owner.user_id is not null)`.as(
        'anOwnerHasAddress',
      ),
    ])
    .where('companyId', '=', companyId)
    .where('id', '=', staffId)
    .executeTakeFirstOrThrow();

/** Ends a staff member's sessions and any unused invite. Gives the sessions' ids. */
export async function revokeAccess(db: Db, {companyId, staffId}: StaffKey) {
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

/** An owner may hold the code of any open invite, even another owner's, so none outlasts their access. */
export async function endInvitesSeenBy(
  db: Db,
  companyId: string,
  staff: Staff,
) {
  if (isActiveOwner(staff))
    await db.deleteFrom('invites').where('companyId', '=', companyId).execute();
}
