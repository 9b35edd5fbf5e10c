import {refuseProblems} from '@stockslip/core/checks/refusal';
import {deliversOrders} from '@stockslip/core/orders/kinds';
import type {Roles} from '@stockslip/core/roles/roles';
import type {Db} from '../db/database';

/** An order that went to anyone else would wait for a driver who cannot hand it over. */
export const mayDrive = ({roles}: {roles: Roles}) =>
  deliversOrders(roles, 'customer');

export async function requireDriver(db: Db, companyId: string, id: string) {
  const driver = await db
    .selectFrom('staff')
    .select('roles')
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (!mayDrive(driver)) refuseProblems({driverId: 'wrong_kind'});
}
