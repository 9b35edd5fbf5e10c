import {OPENING_DAY} from '@stockslip/core/books/entries';
import {WRITING_OFF_TYPES} from '@stockslip/core/documents/groups';
import type {
  MovementFilters,
  WholeMovement,
} from '@stockslip/core/losses/stockCard';
import {sql} from 'kysely';
import {turnIn} from '../books/turns';
import {ofType} from '../reports/query';
import {reasonOf} from './reasons';

export type MovementScope = MovementFilters & {
  companyId: string;
  productId: string;
};

/** `secondLeg` tells a transfer's arrival from its leaving, and what a return wrote off from what it took back. */
export type MovementKey = [
  date: string,
  seq: number,
  secondLeg: boolean,
  warehouseId: string,
];

type MovementRow = WholeMovement & {
  seq: string;
  secondLeg: boolean;
  warehouseName: string;
};

/** The order of the books, for a row that has `second_leg`. */
const place = sql.raw(`${turnIn('e')}, e.seq, e.second_leg, e.warehouse_id`);

/**
 * What each document that is not voided did to a product. With a page, they come
 * newest first, and without one all of them come oldest first.
 *
 * Balances are counted back from the stock that is held now, so the newest page
 * reads no more than its own entries.
 */
export function selectMovements(
  {companyId, productId, warehouseId, from = OPENING_DAY, to}: MovementScope,
  page?: {limit: number; last?: MovementKey},
) {
  const last = page?.last;
  const own = sql`company_id = ${companyId} and product_id = ${productId}
    and ${warehouseId ? sql`warehouse_id = ${warehouseId}` : sql`true`}`;
  const entries = sql`(select *, kind in ('move_in', 'damaged_out') as second_leg from stock_entries where ${own}) e`;

  const lastPlace =
    last &&
    sql`(select ${place} from ${entries} where (date, seq, second_leg, warehouse_id) = (${sql.join(last)}) limit 1)`;
  const [older, newer] = last
    ? [
        sql`date <= ${last[0]} and (${place}) < ${lastPlace}`,
        sql`date >= ${last[0]} and (${place}) >= ${lastPlace}`,
      ]
    : to
      ? [sql`date <= ${to}`, sql`date > ${to}`]
      : [sql`true`, sql`false`];
  const wanted = sql`${entries} where date >= ${from} and ${older}`;

  // The index is in posting order. A document only ever stands earlier than that, so the
  // page lies within what was posted since the last of a pageful that stand where they were posted.
  const nearEnough = page
    ? sql`(date, seq) >= (
        select coalesce(min(date), ${from}), coalesce(min(seq), 0) from (
          select date, seq from ${wanted} and after_seq is null
          group by date, seq having sum(posting_sign) > 0
          order by date desc, seq desc offset ${page.limit - 1} limit 1
        ) edge)`
    : sql`true`;

  return sql<MovementRow>`
    select e.date, e.seq, e.second_leg, e.warehouse_id, w.name as warehouse_name, e.type, e.document_id, e.qty, e.value,
      (select coalesce(sum(qty), 0) from stock where ${own})
        - (select coalesce(sum(qty), 0) from ${entries} where ${newer})
        + e.qty - sum(e.qty) over (order by (${place}) desc) as balance,
      d.number, d.partner_name, d.note,
      coalesce(d.created_by_name, (select name from staff where company_id = ${companyId} and id = e.staff_id)) as staff_name,
      case when d.to_warehouse_id = e.warehouse_id then d.warehouse_name else d.to_warehouse_name end as other_warehouse_name,
      case when e.${ofType(WRITING_OFF_TYPES)} then ${reasonOf('d')} end as reason,
      case when d.id is not null
        then json_build_object('type', d.type, 'warehouseId', d.warehouse_id, 'toWarehouseId', d.to_warehouse_id, 'orderId', d.order_id)
      end as document
    from (
      select date, seq, after_seq, waited_since, second_leg, warehouse_id, type, document_id, staff_id,
        sum(qty) as qty, sum(value) as value
      from ${wanted} and ${nearEnough}
      group by date, seq, after_seq, waited_since, second_leg, warehouse_id, type, document_id, staff_id
      having sum(posting_sign) > 0
      order by (${place}) desc limit ${page?.limit ?? null}
    ) e
    join warehouses w on w.company_id = ${companyId} and w.id = e.warehouse_id
    left join documents d on d.company_id = ${companyId} and d.id = e.document_id
    order by (${place}) ${page ? sql`desc` : sql`asc`}`;
}
