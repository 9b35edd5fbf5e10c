import {routes} from '@stockslip/core/api/routes';
import {OPENING_DAY} from '@stockslip/core/books/entries';
import * as field from '@stockslip/core/checks/fields';
import {movementSeenBy, listedStock} from '@stockslip/core/records/stock';
import {z} from 'zod';
import type {Context} from '../context';
import {readCursor, toPage} from '../db/cursor';
import {run} from '../db/transaction';
import {products} from '../records/kinds';
import {sortNameKey} from '../records/search';
import {found} from '../records/store';
import {readEarlierStock} from './earlier';
import {serveOpeningStock} from './openingStock';
import {readMovements, readStock} from './queries';

const stockKey = z.tuple([sortNameKey, field.id, field.id]);
const movementKey = z.tuple([
  z.iso.date().refine(day => day >= OPENING_DAY),
  z.int(),
  field.id,
]);

export function serveStock(context: Context) {
  const {serve, db, pool} = context;
  serveOpeningStock(context);

  serve(routes.listStock, async ({query, caller}) => {
    const {limit} = query;
    const last = readCursor(query.cursor, stockKey);
    const rows = await readStock(db, caller.companyId, {
      ...query,
      last,
      limit: limit + 1,
    });
    const {items, next} = toPage(rows, limit, row => [
      row.sortName,
      row.productId,
      row.warehouseId,
    ]);
    return {items: items.map(held => listedStock(caller.roles, held)), next};
  });

  serve(routes.listEarlierStock, async ({query, caller}) => ({
    items: await readEarlierStock(db, caller.companyId, query),
  }));

  serve(routes.listMovements, async ({params, query, caller}) => {
    const {companyId, roles} = caller;
    const last = readCursor(query.cursor, movementKey);
    const {id} = found(
      await run(pool, products.find, [companyId, [params.id]]),
    );
    const rows = await readMovements(db, companyId, id, query.limit + 1, last);
    const {items, next} = toPage(rows, query.limit, row => [
      row.date,
      Number(row.seq),
      row.warehouseId,
    ]);
    return {items: items.map(row => movementSeenBy(roles, row)), next};
  });
}
