import {routes} from '@stockslip/core/api/routes';
import {dayIn} from '@stockslip/core/dates/calendar';
import type {Caller} from '../auth/caller';
import type {Context} from '../context';
import type {Db} from '../db/database';
import {transaction} from '../db/transaction';
import {fairQueue} from '../fairQueue';
import {fillsPage} from './cursors';
import {pullChanges} from './pull';
import {pullUsuals} from './usuals';

export function serveSync({serve, pool, clock}: Context) {
  // Many devices that fetch everything at once would take every connection, and most of the processor.
  const fullPages = fairQueue({inAll: 2});

  function pull<Page>(
    caller: Caller,
    cursor: string | undefined,
    read: (db: Db) => Promise<Page>,
  ) {
    const inSnapshot = () => transaction(pool, tx => read(tx.db), 'snapshot');
    return fillsPage(cursor, caller)
      ? fullPages.run(caller.companyId, inSnapshot)
      : inSnapshot();
  }

  serve(routes.pullChanges, ({query: {cursor}, caller}) =>
    pull(caller, cursor, db => pullChanges(db, caller, cursor)),
  );

  serve(routes.pullUsuals, ({query: {cursor}, caller}) => {
    const today = dayIn(caller.company.timeZone, clock());
    return pull(caller, cursor, db => pullUsuals(db, caller, today, cursor));
  });
}
