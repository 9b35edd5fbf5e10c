import {routes} from '@stockslip/core/api/routes';
import {summedByBatch} from '@stockslip/core/batches/batch';
import {withBatchShortages} from '@stockslip/core/batches/posting';
import {OPENING_DAY} from '@stockslip/core/books/entries';
import {refuseShortage} from '@stockslip/core/books/stockChecks';
import {refuseProblems} from '@stockslip/core/checks/refusal';
import {dec, fixed, sum} from '@stockslip/core/numbers/decimal';
import {
  openingStockChanges,
  unitCostOf,
} from '@stockslip/core/records/openingStock';
import {logChanges} from '../activity/log';
import {readOpeningBatches} from '../batches/openings';
import {lockBooks, whoAndWhenOf} from '../books/lock';
import {setOpeningStock} from '../books/openings';
import type {BookContext} from '../context';
import type {Db} from '../db/database';
import {transaction} from '../db/transaction';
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

export function serveOpeningStock({serve, pool, clock}: BookContext) {
  serve(routes.listOpeningStock, ({params: {id}, caller}) =>
    transaction(
      pool,
      async tx => {
        const {dated} = found(
          await tx.run(products.find, [caller.companyId, [id]]),
        );
        const rows = await findOpenings(tx.db, caller.companyId, id);
        const batchesIn = dated && (await readOpeningBatches({tx, caller}, id));
        return {
          items: rows.flatMap(({warehouseId, qty, value}) => {
            const unitCost = unitCostOf({qty, value});
            const batches = batchesIn ? batchesIn(warehouseId) : [];
            return unitCost
              ? {
                  warehouseId,
                  qty,
                  unitCost,
                  ...(batches.length > 0 && {batches}),
                }
              : [];
          }),
        };
      },
      'snapshot',
    ),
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
      const batches = body.batches && summedByBatch(body.batches);
      if (batches?.length && !product.dated)
        refuseProblems({batches: 'not_allowed'});
      if (batches?.length && sum(batches, batch => batch.qty).gt(qty))
        refuseProblems({batches: 'too_large'});
      const batchesIn =
        product.dated && (await readOpeningBatches({tx, caller}, productId));

      const before = openings.find(held => held.warehouseId === warehouseId);
      const after = {
        qty,
        value: fixed(dec(qty).times(unitCost), 'value'),
        batches,
      };
      const fields = openingStockChanges(
        warehouse?.name,
        {...(before ?? NONE), batches: batchesIn ? batchesIn(warehouseId) : []},
        after,
      );
      if (fields.length === 0) return body;

      const {shortages, shortBatches} = await setOpeningStock(tx, caller, now, [
        {productId, warehouseId, ...after},
      ]);
      const {allowNegative} = await readEntryConfig(tx.db, companyId, 'sale');
      const {name, unit} = product;
      refuseShortage(
        withBatchShortages(allowNegative ? [] : shortages, shortBatches),
        () => ({name, unit}),
      );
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
