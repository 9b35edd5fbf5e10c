import {routes} from '@stockslip/core/api/routes';
import {dayIn} from '@stockslip/core/dates/calendar';
import type {Context} from '../context';
import {transaction} from '../db/transaction';
import {pullChanges} from './pull';
import {pullUsuals} from './usuals';

export function serveSync({serve, pool, clock}: Context) {
  serve(routes.pullChanges, ({query, caller}) =>
    transaction(
      pool,
      tx => pullChanges(tx.db, caller, query.cursor),
      'snapshot',
    ),
  );

  serve(routes.pullUsuals, ({query, caller}) => {
    const today = dayIn(caller.company.timeZone, clock());
    return transaction(
      pool,
      tx => pullUsuals(tx.db, caller, today, query.cursor),
      'snapshot',
    );
  });
}
