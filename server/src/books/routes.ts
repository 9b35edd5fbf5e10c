import {routes} from '@stockslip/core/api/routes';
import {requireClosable} from '@stockslip/core/books/periods';
import {z} from 'zod';
import {changeOf, logChanges} from '../activity/log';
import {lockCompany} from '../companies/company';
import type {Context} from '../context';
import {readCursor, toPage} from '../db/cursor';
import {transaction} from '../db/transaction';
import {lockAllBooks, whoAndWhenOf} from './lock';

export function serveBooks({serve, db, pool, clock}: Context) {
  serve(routes.closeBooks, async ({caller, body: {closedThrough}}) => {
    const now = clock();
    requireClosable(whoAndWhenOf(caller, now), closedThrough);
    await transaction(pool, async tx => {
      const {companyId, staffId} = caller;
      // In this order, as whatever changes a setting and then locks the books does.
      const before = await lockCompany(tx.db, companyId);
      await lockAllBooks(tx, companyId);
      await tx.db
        .updateTable('companies')
        .set({closedThrough})
        .where('id', '=', companyId)
        .execute();
      await tx.db
        .insertInto('closings')
        .values({companyId, closedThrough, staffId, createdAt: now})
        .execute();
      await logChanges({tx, caller, now}, [
        changeOf('company', before, before, {...before, closedThrough}),
      ]);
    });
    return {
      closedThrough,
      staffName: caller.name,
      createdAt: now.toISOString(),
    };
  });

  serve(routes.listClosings, async ({caller, query: {cursor, limit}}) => {
    const before = readCursor(cursor, z.int());
    const rows = await db
      .selectFrom('closings as c')
      .innerJoin('staff as s', join =>
        join
          .onRef('s.companyId', '=', 'c.companyId')
          .onRef('s.id', '=', 'c.staffId'),
      )
      .select(['c.id', 'c.closedThrough', 's.name as staffName', 'c.createdAt'])
      .where('c.companyId', '=', caller.companyId)
      .$if(before !== undefined, query =>
        query.where('c.id', '<', String(before)),
      )
      .orderBy('c.id', 'desc')
      .limit(limit + 1)
      .execute();
    const {items, next} = toPage(rows, limit, row => Number(row.id));
    return {
      items: items.map(({closedThrough, staffName, createdAt}) => ({
        closedThrough,
        staffName,
        createdAt: createdAt.toISOString(),
      })),
      next,
    };
  });
}
