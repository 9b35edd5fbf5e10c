import {orderKindsReadBy} from '@stockslip/core/orders/kinds';
import {ROWS_PER_ORDER, type Order} from '@stockslip/core/orders/order';
import {sql} from 'kysely';
import {wholeOrder} from '../orders/columns';
import {countOf, type PagedTable, type PullScope} from './sources';

/** A page ends with the order that reaches this many lines. */
const LINES_PER_PAGE = 2000;

/** A device keeps the open orders. It is sent a finished one only so that it can drop it. */
export function orders({
  db,
  caller,
  changed,
  whole,
}: PullScope): PagedTable<Order> {
  const past = ([last]: string[]) => sql`
    orders o where company_id = ${caller.companyId} and kind = any(${orderKindsReadBy(caller.roles)})
      and ${whole ? sql`status = 'open'` : changed} and ${last ? sql`id > ${last}` : sql`true`}`;
  return {
    perRow: 1 / ROWS_PER_ORDER,
    keyOf: ({id}) => [id],
    fill: rows =>
      rows.reduce((all, {lines}) => all + lines.length, 0) >= LINES_PER_PAGE,
    async read(last, limit) {
      const query = sql<Order>`
        select ${sql.raw(wholeOrder)} from (
          select *, sum(jsonb_array_length(lines)) over (order by id) - jsonb_array_length(lines) as lines_before
          from (select * from ${past(last)} order by id limit ${limit}) page) o
        where lines_before < ${LINES_PER_PAGE} order by id`;
      return (await query.execute(db)).rows;
    },
    count: async last =>
      (await countOf(db, sql`select from ${past(last)}`)) * ROWS_PER_ORDER,
  };
}
