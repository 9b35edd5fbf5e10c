import type {Order} from '@stockslip/core/orders/order';
import type {SqliteDatabase, SqlStatement} from '../devices/sqlite';
import {EDITION} from './editions';

/** Only open orders are kept, and those that a waiting delivery has finished, since it may yet be deleted. */
export function writeOrders(orders: readonly Order[] = []): SqlStatement[] {
  if (orders.length === 0) return [];
  const open = orders.filter(one => one.status === 'open' || 'asPulled' in one);
  return [
    {
      sql: 'delete from orders where id in (select value from json_each(?))',
      params: [JSON.stringify(orders.map(({id}) => id))],
    },
    {
      sql: `insert into orders select value ->> 'id', value, ${EDITION} from json_each(?)`,
      params: [JSON.stringify(open)],
    },
  ];
}

export interface OrdersWanted {
  id?: string;
  partnerId?: string;
  /** Only those with a line of this product. */
  productId?: string;
}

/** The open orders that match, soonest due first. Those with no date come last. */
export async function readOrders(
  db: Pick<SqliteDatabase, 'query'>,
  wanted: OrdersWanted = {},
) {
  const {id, partnerId, productId} = wanted;
  const filters = [
    !id && `record ->> 'status' = 'open'`,
    id && 'id = ?',
    partnerId && `record ->> 'partnerId' = ?`,
    productId && 'instr(record, ?)',
  ].filter(Boolean);
  const rows = await db.query<{record: string}>(
    `select record from orders where ${filters.join(' and ')}
     order by record ->> 'dueDate' nulls last, record ->> 'createdAt', id`,
    [id, partnerId, productId].flatMap(value => value || []),
  );
  return rows.map(({record}) => JSON.parse(record) as Order);
}
