import {Refusal} from '@stockslip/core/api/errors';
import {routes} from '@stockslip/core/api/routes';
import {openSession} from '../auth/sessions';
import type {Context} from '../context';
import {transaction} from '../db/transaction';
import {addStarterRecords} from '../records/starter';
import {toCompany} from './company';

export function serveCompanies(context: Context) {
  const {serve, db, pool, clock} = context;

  serve(routes.createCompany, async ({body, session: {userId, signIn}}) => {
    if (!userId)
      throw new Refusal(
        'forbidden',
        'Sign in with an address to create a company.',
      );
    const {ownerName, language, ...settings} = body;
    return transaction(pool, async tx => {
      const company = await tx.db
        .insertInto('companies')
        .values({...settings, createdAt: clock()})
        .returningAll()
        .executeTakeFirstOrThrow();
      const owner = await tx.db
        .insertInto('staff')
        .values({
          companyId: company.id,
          userId,
          name: ownerName,
          roles: ['owner'],
          joined: true,
        })
        .returning(['companyId', 'id as staffId'])
        .executeTakeFirstOrThrow();
      await addStarterRecords(tx.db, company.id, language);
      const tokens = await openSession(
        {...context, db: tx.db},
        {userId, signIn, ...owner},
      );
      return {company: toCompany(company), ...tokens};
    });
  });

  serve(routes.updateCompany, async ({body, caller}) => {
    if (Object.keys(body).length === 0) return caller.company;
    return toCompany(
      await db
        .updateTable('companies')
        .set(body)
        .where('id', '=', caller.companyId)
        .returningAll()
        .executeTakeFirstOrThrow(),
    );
  });
}
