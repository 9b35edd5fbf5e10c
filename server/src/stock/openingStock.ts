import {routes} from '@stockslip/core/api/routes';
import {OPENING_DAY} from '@stockslip/core/books/entries';
import {refuseShortage} from '@stockslip/core/books/stockChecks';
import {refuseProblems} from '@stockslip/core/checks/refusal';
import {dec, fixed} from '@stockslip/core/numbers/decimal';
import {
  openingStockChanges,
  unitCostOf,
} from '@stockslip/core/records/openingStock';
import {logChanges} from '../activity/log';
import {lockBooks, whoAndWhenOf} from '../books/lock';
import {setOpeningStock} from '../books/openings';
import type {Context} from '../context';
import type {Db} from '../db/database';
import {run, transaction} from '../db/transaction';
import {readEntryConfig} from '../records/entryConfigs';
import {products, warehouses} from '../records/kinds';
import {found} from '../records/store';

const findOpenings = (db: Db, companyId: string, productId: string) =>
  db
    .selectFrom('stockEntries')
    .select(({fn}) => [
      'warehouseId',
      fn.sum<string>('qty').as('qty'),
      fn.sum<string>('value').as('value'),
    ])
    .where(({and}) => and({companyId, productId, date: OPENING_DAY}))
    .groupBy('warehouseId')
    .orderBy('warehouseId')
    .execute();

const NONE = {qty: '0', value: '0'};

export function serveOpeningStock({serve, db, pool, clock}: Context) {
  serve(
    routes.listOpeningStock,
    async ({params: {id}, caller: {companyId}}) => {
      found(await run(pool, products.find, [companyId, [id]]));
      const rows = await findOpenings(db, companyId, id);
      return {
        items: rows.flatMap(({warehouseId, qty, value}) => {
          const unitCost = unitCostOf({qty, value});
          return unitCost ? {warehouseId, qty, unitCost} : [];
        }),
      };
    },
  );

  serve(routes.setOpeningStock, ({params: {id: productId}, body, caller}) =>
    transaction(pool, async tx => {
      const now = clock();
      const {companyId} = caller;
      const {warehouseId, qty, unitCost} = body;
      await lockBooks(tx, whoAndWhenOf(caller, now), {productIds: [productId]});
      const product = found(
        await tx.run(products.find, [companyId, [productId]]),
      );
      const [warehouse] = await tx.run(warehouses.find, [
        companyId,
        [warehouseId],
      ]);
      const openings = await findOpenings(tx.db, companyId, productId);
      refuseProblems(warehouse ? {} : {warehouseId: 'not_found'});
      refuseProblems(product.service ? {qty: 'has_no_stock'} : {});

      const before = openings.find(held => held.warehouseId === warehouseId);
      const after = {qty, value: fixed(dec(qty).times(unitCost), 'value')};
      const fields = openingStockChanges(
        warehouse?.name,
        before ?? NONE,
        after,
      );
      if (fields.length === 0) return body;

      const {shortages} = await setOpeningStock(tx, caller, now, [
        {productId, warehouseId, ...after},
      ]);
      const {allowNegative} = await readEntryConfig(tx.db, companyId, 'sale');
      const {name, unit} = product;
      if (!allowNegative) refuseShortage(shortages, () => ({name, unit}));
      await logChanges({tx, caller, now}, [
        {
          subject: 'product',
          subjectId: productId,
          name,
          action: 'changed',
          fields,
        },
      ]);
      return body;
    }),
  );
}
