import {Refusal, invalid} from '@stockslip/core/api/errors';
import * as field from '@stockslip/core/api/fields';
import {routes} from '@stockslip/core/api/routes';
import {ROLES, type Roles} from '@stockslip/core/roles/roles';
import {sql} from 'kysely';
import {z} from 'zod';
import {issueInvite} from '../auth/invites';
import type {Context} from '../context';
import {readCursor, toPage} from '../db/cursor';
import {transaction} from '../db/transaction';
import {lockStaff, shutOut, STAFF_COLUMNS} from './queries';

const sortKey = z.tuple([field.name, field.id]);

const onceEach = (roles: Roles) => ROLES.filter(role => roles.includes(role));

const lastOwner = () =>
  new Refusal('last_owner', 'The company needs an owner who can sign in.');

export function serveStaff(context: Context) {
  const {serve, pool, live} = context;

  serve(routes.listStaff, async ({query: {q, limit, cursor}, caller}) => {
    const last = readCursor(cursor, sortKey);
    let select = context.db
      .selectFrom('staff')
      .select(STAFF_COLUMNS)
      .where('companyId', '=', caller.companyId);
    if (q)
      select = select.where(sql<boolean>`strpos(lower(name), lower(${q})) > 0`);
    if (last)
      select = select.where(sql<boolean>`(name, id) > (${sql.join(last)})`);
    const rows = await select
      .orderBy('name')
      .orderBy('id')
      .limit(limit + 1)
      .execute();
    return toPage(rows, limit, ({name, id}) => [name, id]);
  });

  serve(routes.createStaff, ({body, caller: {companyId}}) =>
    transaction(pool, async ({db}) => {
      const staff = await db
        .insertInto('staff')
        .values({companyId, name: body.name, roles: onceEach(body.roles)})
        .returning(STAFF_COLUMNS)
        .executeTakeFirstOrThrow();
      const key = {companyId, staffId: staff.id};
      return {...staff, ...(await issueInvite({...context, db}, key))};
    }),
  );

  serve(routes.updateStaff, ({params, body, caller: {companyId}}) =>
    transaction(pool, async tx => {
      const key = {companyId, staffId: params.id};
      const {staff, hasOtherOwner} = await lockStaff(tx.db, key);
      const {name, roles, active} = {...staff, ...body};
      if (!hasOtherOwner && !(active && roles.includes('owner')))
        throw lastOwner();
      const changes = {name, roles: onceEach(roles), active};
      await tx.db
        .updateTable('staff')
        .set(changes)
        .where('companyId', '=', companyId)
        .where('id', '=', staff.id)
        .execute();
      const ended = active ? [] : await shutOut(tx.db, key);
      await tx.commit();
      live.disconnect(ended);
      return {...staff, ...changes};
    }),
  );

  serve(routes.inviteStaff, ({params, caller: {companyId}}) =>
    transaction(pool, async ({db}) => {
      const key = {companyId, staffId: params.id};
      const {staff} = await lockStaff(db, key);
      if (!staff.active) throw invalid({id: 'inactive'});
      return {...staff, ...(await issueInvite({...context, db}, key))};
    }),
  );

  serve(routes.signOutStaff, async ({params, caller: {companyId}}) => {
    const ended = await transaction(pool, async ({db}) => {
      const key = {companyId, staffId: params.id};
      const {hasAddress, hasOtherOwner} = await lockStaff(db, key);
      if (!hasOtherOwner && !hasAddress) throw lastOwner();
      return shutOut(db, key);
    });
    live.disconnect(ended);
  });
}
