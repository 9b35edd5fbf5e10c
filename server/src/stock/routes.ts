import {routes} from '@stockslip/core/api/routes';
import * as field from '@stockslip/core/checks/fields';
import {listedStock} from '@stockslip/core/records/stock';
import {z} from 'zod';
import type {BookContext} from '../context';
import {readCursor, toPage} from '../db/cursor';
import {sortNameKey} from '../records/search';
import {readEarlierStock} from './earlier';
import {serveOpeningStock} from './openingStock';
import {readStock} from './queries';
import {serveStockCard} from './stockCard';

const stockKey = z.tuple([sortNameKey, field.id, field.id]);

export function serveStock(context: BookContext) {
  const {serve, db} = context;
  serveOpeningStock(context);
  serveStockCard(context);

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
}
