import {routes} from '@stockslip/core/api/routes';
import type {BookContext} from '../context';
import {transaction} from '../db/transaction';
import {serveOrdersExport} from './export';
import {readOrder, searchOrders} from './read';
import {closeOrder, createOrder, updateOrder} from './write';

export function serveOrders(context: BookContext) {
  const {serve, db, pool, clock} = context;
  serveOrdersExport(context);

  serve(routes.createOrder, async ({caller, body, reply}) => {
    const {order, repeated} = await transaction(pool, tx =>
      createOrder({tx, caller, now: clock()}, body),
    );
    if (repeated) reply.code(200);
    return order;
  });

  serve(routes.listOrders, ({caller, query}) =>
    searchOrders(db, caller, query),
  );

  serve(routes.getOrder, ({caller, params}) =>
    transaction(pool, tx => readOrder(tx, caller, params.id), 'snapshot'),
  );

  serve(routes.updateOrder, ({caller, params, body}) =>
    transaction(pool, tx =>
      updateOrder({tx, caller, now: clock()}, params.id, body),
    ),
  );

  serve(routes.closeOrder, ({caller, params, body}) =>
    transaction(pool, tx =>
      closeOrder(
        {tx, caller, now: clock()},
        params.id,
        body?.reason ?? undefined,
      ),
    ),
  );
}
