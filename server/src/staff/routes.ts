import {routes} from '@stockslip/core/api/routes';
import {invalid, Refusal} from '@stockslip/core/checks/refusal';
import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';
import {changeOf, logChanges, type Change} from '../activity/log';
import {findFirstInvite, FIRST_INVITE, issueInvite} from '../auth/invites';
import type {Context} from '../context';
import {transaction} from '../db/transaction';
import {idTaken, requireSame} from '../records/repeats';
import {requirePlaces} from './ownPlaces';
import {pageByName} from './pageByName';
import {
  endInvitesSeenBy,
  lockStaff,
  revokeAccess,
  STAFF_COLUMNS,
  staffAddress,
} from './queries';

const lastOwner = () =>
  new Refusal(
    'last_owner',
    'The company needs another owner who has an address to sign in by.',
  );

const doneTo = (
  {id, name}: {id: string; name: string},
  action: Change['action'],
): Change => ({subject: 'staff', subjectId: id, name, action});

export function serveStaff(context: Context) {
  const {serve, pool, live, clock} = context;

  serve(routes.listStaff, async ({query, caller}) => {
    const rows = await context.db
      .selectFrom('staff')
      .select([
        ...STAFF_COLUMNS,
        staffAddress,
        sql<boolean>`not joined and not exists (
          select from invites
          where invites.company_id = staff.company_id and staff_id = staff.id and expires_at > ${clock()})`.as(
          'inviteEnded',
        ),
      ])
      .where('companyId', '=', caller.companyId)
      .execute();
    return pageByName(rows, query);
  });

  serve(routes.createStaff, ({body, caller, reply}) =>
    transaction(pool, async tx => {
      const {db} = tx;
      const {companyId} = caller;
      const inside = {...context, db};
      const {id = randomUUID(), ...fields} = body;
      const key = {companyId, staffId: id};
      await requirePlaces(db, companyId, fields);
      const added = await db
        .insertInto('staff')
        .values({companyId, id, ...fields})
        .onConflict(conflict => conflict.doNothing())
        .returning(STAFF_COLUMNS)
        .executeTakeFirst();
      if (added) {
        await logChanges({tx, caller, now: clock()}, [
          changeOf('staff', added, undefined, added),
        ]);
        return {...added, ...(await issueInvite(inside, key, FIRST_INVITE))};
      }

      const {staff} = await lockStaff(db, key);
      requireSame(staff, fields);
      const invite = await findFirstInvite(inside, key);
      if (!invite) throw idTaken();
      reply.code(200);
      return {...staff, ...invite};
    }),
  );

  serve(routes.updateStaff, ({params, body, caller}) =>
    transaction(pool, async tx => {
      const {companyId} = caller;
      const key = {companyId, staffId: params.id};
      const {staff, isLastOwner} = await lockStaff(tx.db, key);
      await requirePlaces(tx.db, companyId, body, staff);
      const {id, joined, ...changes} = {...staff, ...body};
      const {name, roles, active} = changes;
      if (!active || !roles.includes('owner')) {
        if (isLastOwner) throw lastOwner();
        await endInvitesSeenBy(tx.db, companyId, staff);
      }
      await tx.db
        .updateTable('staff')
        .set(changes)
        .where('companyId', '=', companyId)
        .where('id', '=', staff.id)
        .execute();
      const ended = active ? [] : await revokeAccess(tx.db, key);
      await logChanges({tx, caller, now: clock()}, [
        changeOf('staff', {id: staff.id, name}, staff, changes),
      ]);
      await tx.commit();
      live.disconnect(ended);
      return {...staff, ...changes};
    }),
  );

  serve(routes.inviteStaff, ({params, caller}) =>
    transaction(pool, async tx => {
      const {db} = tx;
      const key = {companyId: caller.companyId, staffId: params.id};
      const {staff} = await lockStaff(db, key);
      if (!staff.active) throw invalid({id: 'inactive'});
      await logChanges({tx, caller, now: clock()}, [doneTo(staff, 'invited')]);
      return {...staff, ...(await issueInvite({...context, db}, key))};
    }),
  );

  serve(routes.signOutStaff, async ({params, caller}) => {
    const {companyId} = caller;
    const ended = await transaction(pool, async tx => {
      const {db} = tx;
      const key = {companyId, staffId: params.id};
      const {staff, hasAddress, isLastOwner} = await lockStaff(db, key);
      if (isLastOwner && !hasAddress) throw lastOwner();
      await endInvitesSeenBy(db, companyId, staff);
      await logChanges({tx, caller, now: clock()}, [
        doneTo(staff, 'signed_out'),
      ]);
      return revokeAccess(db, key);
    });
    live.disconnect(ended);
  });
}
