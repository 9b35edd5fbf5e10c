import {routes} from '@stockslip/core/api/routes';
import {lastIn} from '@stockslip/core/books/turns';
import {Refusal} from '@stockslip/core/checks/refusal';
import {dayIn} from '@stockslip/core/dates/calendar';
import {seesAccount} from '@stockslip/core/roles/ownPlaces';
import {forbidden} from '../auth/caller';
import type {BookContext} from '../context';
import {transaction} from '../db/transaction';
import {showDocument} from '../documents/read';
import {ownsIn} from '../http/filters';
import {soleHolderOf} from '../staff/ownPlaces';
import {closeDay} from './closeDay';
import {readExpectedCash} from './read';

export function serveCash({serve, pool, clock}: BookContext) {
  serve(routes.getExpectedCash, async ({caller, params: {id: accountId}}) => {
    const {companyId, company} = caller;
    if (!seesAccount(caller, accountId)) throw forbidden();
    const today = dayIn(company.timeZone, clock());
    return transaction(
      pool,
      async ({db}) => {
        if (!(await ownsIn(db)(companyId, 'accounts', accountId)))
          throw new Refusal('not_found', 'There is no such account');
        const holder = await soleHolderOf(
          db,
          companyId,
          'ownAccountId',
          accountId,
        );
        const now = lastIn(today, Number.MAX_SAFE_INTEGER);
        return {
          ...(await readExpectedCash(db, {companyId, accountId}, now)),
          holderId: holder?.id ?? null,
        };
      },
      'snapshot',
    );
  });

  serve(routes.closeDay, async ({session, caller, body, reply}) => {
    const by = {companyId: caller.companyId, sessionId: session.id};
    const {repeated} = await transaction(pool, tx =>
      closeDay(tx, by, body, clock()),
    );
    if (repeated) reply.code(200);
    return showDocument(pool, caller, body.id);
  });
}
