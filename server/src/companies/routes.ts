import {routes} from '@stockslip/core/api/routes';
import {Refusal} from '@stockslip/core/checks/refusal';
import {randomUUID} from 'node:crypto';
import {handOut} from '../auth/cookie';
import {companiesOf, openSession} from '../auth/sessions';
import type {Context} from '../context';
import {transaction} from '../db/transaction';
import {idTaken, requireSame} from '../records/repeats';
import {lockCompany, toCompany} from './company';
import {addCompany} from './create';
import {changeSettings} from './settings';
import {requireSignUp} from './signUp';

export function serveCompanies(context: Context) {
  const {serve, pool, clock, keys} = context;

  serve(routes.createCompany, async ({body, session, request, reply}) => {
    const {userId, signIn} = session;
    if (!userId)
      throw new Refusal(
        'forbidden',
        'Sign in with an address to create a company.',
      );
    const {id = randomUUID(), name, currency, timeZone} = body;
    const {company, grant} = await transaction(pool, async tx => {
      const inside = {...context, db: tx.db};
      await requireSignUp(inside, session);
      const isNew = await addCompany(inside, userId, {...body, id});
      // A repeat opens no more than a switch of company would.
      const open = await companiesOf(inside, userId, signIn);
      const staff = open.find(({companyId}) => companyId === id);
      if (!staff) throw idTaken();
      const company = await tx.db
        .selectFrom('companies')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
      requireSame(company, {name, currency, timeZone});
      if (!isNew) reply.code(200);
      const grant = await openSession(inside, {userId, signIn, ...staff});
      return {company: toCompany(company), grant};
    });
    const {inCookie} = request;
    return {company, ...(await handOut(keys, {...grant, inCookie}, reply))};
  });

  serve(routes.updateCompany, async ({body, caller}) => {
    if (Object.keys(body).length === 0) return caller.company;
    return transaction(pool, async tx => {
      const before = await lockCompany(tx.db, caller.companyId);
      return changeSettings({tx, caller, now: clock()}, before, body);
    });
  });
}
