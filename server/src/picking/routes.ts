import {routes} from '@stockslip/core/api/routes';
import type {BookContext} from '../context';
import {transaction} from '../db/transaction';
import {loadOrders} from './load';

export function servePicking({serve, pool, clock}: BookContext) {
  serve(routes.loadOrders, async ({session, caller, body, reply}) => {
    const {document, repeated} = await transaction(pool, tx =>
      loadOrders({tx, caller, now: clock()}, session.id, body),
    );
    if (repeated) reply.code(200);
    return document;
  });
}
