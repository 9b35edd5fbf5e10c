import {routes} from '@stockslip/core/api/routes';
import type {Context} from '../context';
import {transaction} from '../db/transaction';
import {pullChanges} from './pull';

export function serveSync({serve, pool}: Context) {
  serve(routes.pullChanges, ({query, caller}) =>
    transaction(
      pool,
      tx => pullChanges(tx.db, caller, query.cursor),
      'snapshot',
    ),
  );
}
