import type {Closing} from '@stockslip/core/api/documents';
import {routes} from '@stockslip/core/api/routes';
import {requireClosable} from '@stockslip/core/books/periods';
import {z} from 'zod';
import {changeOf, logChanges} from '../activity/log';
import {lockCompany} from '../companies/company';
import type {Context} from '../context';
import {readCursor, toPage} from '../db/cursor';
import {run, statement, transaction} from '../db/transaction';
import {isoTime} from './columns';
import {lockAllBooks, whoAndWhenOf} from './lock';

const recordClosing = statement(`
  with closed as (update companies set closed_through = $2 where id = $1)
  insert into closings (company_id, closed_through, staff_id, created_at) values ($1, $2, $3, $4)`);

const findClosings = statement<Closing & {id: number}>(`
  select c.id::float8, c.closed_through as "closedThrough", s.name as "staffName", ${isoTime('c.created_at')} as "createdAt"
  from closings c join staff s on s.company_id = c.company_id and s.id = c.staff_id
  where c.company_id = $1 and ($2::bigint is null or c.id < $2)
  order by c.id desc limit $3`);

export function serveBooks({serve, pool, clock}: Context) {
  serve(routes.closeBooks, async ({caller, body: {closedThrough}}) => {
    const now = clock();
    requireClosable(whoAndWhenOf(caller, now), closedThrough);
    await transaction(pool, async tx => {
      const {companyId, staffId} = caller;
      await lockAllBooks(tx, companyId);
      const before = await lockCompany(tx.db, companyId);
      await tx.run(recordClosing, [companyId, closedThrough, staffId, now]);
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
    const rows = await run(pool, findClosings, [
      caller.companyId,
      readCursor(cursor, z.int()),
      limit + 1,
    ]);
    const {items, next} = toPage(rows, limit, row => row.id);
    return {items: items.map(({id, ...closing}) => closing), next};
  });
}
