import {routes} from '@stockslip/core/api/routes';
import {lastIn} from '@stockslip/core/books/turns';
import {invalid, Refusal} from '@stockslip/core/checks/refusal';
import {dayIn} from '@stockslip/core/dates/calendar';
import {MOST_LINES} from '@stockslip/core/documents/input';
import {mayRead} from '@stockslip/core/roles/ownPlaces';
import {forbidden, type Caller} from '../auth/caller';
import {lockAllBooks, whoAndWhenOf} from '../books/lock';
import type {BookContext} from '../context';
import {transaction} from '../db/transaction';
import {weighDocument} from '../documents/read';
import {ownsIn} from '../http/filters';
import {readExpectedGoods} from './goods';
import {readSettlement, requireSettlement} from './read';
import {settleVan} from './settle';
import {voidSettlement} from './void';

export function serveVans({serve, pool, clock}: BookContext) {
  const show = (caller: Caller, id: string) =>
    transaction(pool, tx => readSettlement(tx, caller, id), 'snapshot');

  serve(routes.getExpectedGoods, ({caller, params: {id: warehouseId}}) => {
    const {companyId, company} = caller;
    if (!mayRead(caller, {type: 'count', warehouseId})) throw forbidden();
    const now = lastIn(
      dayIn(company.timeZone, clock()),
      Number.MAX_SAFE_INTEGER,
    );
    return transaction(
      pool,
      async ({db}) => {
        if (!(await ownsIn(db)(companyId, 'warehouses', warehouseId)))
          throw new Refusal('not_found', 'There is no such warehouse');
        const goods = await readExpectedGoods(
          db,
          {companyId, warehouseId},
          now,
        );
        if (goods.products.length > MOST_LINES)
          throw invalid({lines: 'too_many'});
        return goods;
      },
      'snapshot',
    );
  });

  serve(routes.settleVan, async ({session, caller, body, reply}) => {
    const {repeated} = await transaction(pool, tx =>
      settleVan(tx, caller, session.id, body, clock()),
    );
    if (repeated) reply.code(200);
    return show(caller, body.id);
  });

  serve(routes.getVanSettlement, ({caller, params: {id}}) =>
    transaction(
      pool,
      async tx => {
        await weighDocument(tx, caller.companyId, id);
        return readSettlement(tx, caller, id);
      },
      'snapshot',
    ),
  );

  serve(routes.voidVanSettlement, async ({caller, params: {id}, body}) => {
    await transaction(pool, async tx => {
      await lockAllBooks(tx, caller.companyId);
      await voidSettlement(
        tx,
        whoAndWhenOf(caller, clock()),
        await requireSettlement(tx.db, caller.companyId, id),
        body?.reason ?? null,
      );
    });
    return show(caller, id);
  });
}
