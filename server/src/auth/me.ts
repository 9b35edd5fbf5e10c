import type {Me} from '@stockslip/core/api/auth';
import {mayCreateCompany} from '../companies/signUp';
import type {Context} from '../context';
import {signInAddresses} from '../staff/queries';
import type {Session} from './caller';
import {companiesOpenTo} from './sessions';

async function formerCompanies({db}: Context, userId: string | null) {
  const rows = await db
    .selectFrom('staff')
    .innerJoin('companies', 'companies.id', 'staff.companyId')
    .select('companies.name')
    .where('staff.userId', '=', userId)
    .where('staff.active', '=', false)
    .orderBy('companies.name')
    .execute();
  return rows.map(({name}) => name);
}

/** Who is signed in, and what is open to them. */
export async function describeMe(
  context: Context,
  session: Session,
): Promise<Me> {
  const {userId, caller} = session;
  const [open, ways] = await Promise.all([
    companiesOpenTo(context, session),
    caller && signInAddresses(context.db, caller),
  ]);
  return {
    staff: caller && {
      id: caller.staffId,
      name: caller.name,
      roles: caller.roles,
      ownAccountId: caller.ownAccountId ?? undefined,
      ownWarehouseId: caller.ownWarehouseId ?? undefined,
    },
    company: caller && caller.company,
    companies: open.map(({companyId, name}) => ({id: companyId, name})),
    address: ways?.address ?? null,
    mustAddAddress: Boolean(
      caller?.roles.includes('owner') && !ways?.anOwnerHasAddress,
    ),
    mayCreateCompany:
      userId !== null && (await mayCreateCompany(context, open)),
    removedFrom: caller ? [] : await formerCompanies(context, userId),
  };
}
