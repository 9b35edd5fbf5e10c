import {routes} from '@stockslip/core/api/routes';
import {OPENING_DAY} from '@stockslip/core/books/entries';
import * as field from '@stockslip/core/checks/fields';
import {refuseProblems} from '@stockslip/core/checks/refusal';
import {
  movementSeenBy,
  type MovementFilters,
} from '@stockslip/core/losses/stockCard';
import {stockCardFileName} from '@stockslip/core/losses/stockCardFile';
import {z} from 'zod';
import type {BookContext} from '../context';
import {readCursor, toPage} from '../db/cursor';
import {run} from '../db/transaction';
import {products} from '../records/kinds';
import {found} from '../records/store';
import {sheetDownload} from '../spreadsheets/download';
import {selectMovements} from './movements';
import {stockCardSheet} from './stockCardSheet';

const movementKey = z.tuple([
  z.iso.date().refine(day => day >= OPENING_DAY),
  z.int(),
  z.boolean(),
  field.id,
]);

export function serveStockCard({serve, db, pool}: BookContext) {
  async function findCard(
    companyId: string,
    productId: string,
    {warehouseId, from, to}: MovementFilters,
  ) {
    refuseProblems(from && to && from > to ? {to: 'reversed_range'} : {});
    return {
      product: found(await run(pool, products.find, [companyId, [productId]])),
      scope: {companyId, productId, warehouseId, from, to},
    };
  }

  serve(routes.listMovements, async ({params, query, caller}) => {
    const last = readCursor(query.cursor, movementKey);
    const {scope} = await findCard(caller.companyId, params.id, query);
    const page = {limit: query.limit + 1, last};
    const {rows} = await selectMovements(scope, page).execute(db);
    const {items, next} = toPage(rows, query.limit, row => [
      row.date,
      Number(row.seq),
      row.secondLeg,
      row.warehouseId,
    ]);
    return {items: items.map(row => movementSeenBy(caller, row)), next};
  });

  serve(routes.exportMovements, async ({params, query, caller, reply}) => {
    const {product, scope} = await findCard(caller.companyId, params.id, query);
    const fileName = stockCardFileName(product, query);
    return sheetDownload(pool, reply, {fileName, ...query}, snapshot =>
      stockCardSheet(snapshot, scope, product, caller, query.language),
    );
  });
}
