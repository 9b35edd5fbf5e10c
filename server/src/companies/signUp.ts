import {Refusal} from '@stockslip/core/checks/refusal';
import type {Roles} from '@stockslip/core/roles/roles';
import {sql} from 'kysely';
import type {Session} from '../auth/caller';
import {companiesOpenTo} from '../auth/sessions';
import type {Context} from '../context';

/** Where sign-up is closed, only the server's first company is made by someone who owns none. */
export async function mayCreateCompany(
  {db, allowances}: Context,
  memberships: readonly {roles: Roles}[],
) {
  if (allowances.signUp === 'open') return true;
  if (memberships.some(({roles}) => roles.includes('owner'))) return true;
  const any = db.selectFrom('companies').select('id').limit(1);
  return !(await any.executeTakeFirst());
}

/** Call it in the transaction that adds the company, so that of two who come first at once only one is let in. */
export async function requireSignUp(context: Context, session: Session) {
  if (context.allowances.signUp === 'open') return;
  await sql`select pg_advisory_xact_lock(hashtext('stockslip sign-up'))`.execute(
    context.db,
  );
  const memberships = await companiesOpenTo(context, session);
  if (!(await mayCreateCompany(context, memberships)))
    throw new Refusal(
      'sign_up_closed',
      'On this server only an owner can create another company.',
    );
}
