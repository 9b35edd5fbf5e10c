import {
  BUYING_TYPES,
  COUNTING_TYPES,
  SELLING_TYPES,
  typesBilling,
} from '@stockslip/core/documents/groups';
import {MOST_LINES} from '@stockslip/core/documents/input';
import type {DocumentType} from '@stockslip/core/documents/types';
import {sql} from 'kysely';
import type {Db} from '../../db/database';
import {
  eachDay,
  matching,
  ofType,
  within,
  type QueryOf,
  type ReportQuery,
  type ReportScope,
  type Sql,
} from '../query';

const byEntry = {
  productId: 'product_id',
  groupId: 'product_id',
  warehouseId: 'warehouse_id',
  partnerId: 'partner_id',
  salespersonId: 'staff_id',
};

const isSale = ofType(SELLING_TYPES);

/** A service moves no stock, so its quantity is the one entered. Below zero on a return. */
const serviceQty = sql`given_qty * posting_sign * case when ${ofType(typesBilling(1))} then 1 else -1 end`;
const soldQty = sql`case kind when 'service' then ${serviceQty} else -qty end`;
const boughtQty = sql`case kind when 'service' then ${serviceQty} else qty end`;

/** Newest first, a document's lines still read downwards. Each leaves a place after it for its correction. */
export const linePlace = sql`2 * (seq * ${sql.lit(MOST_LINES)} - line_no)`;

/** The entries that make up gross profit. */
const profitEntries = (scope: ReportScope) =>
  sql`stock_entries where ${within(scope, byEntry)} and (${isSale} or correction <> 0)`;

const profitSums = sql`
  coalesce(sum(${soldQty}) filter (where ${isSale}), 0) as qty,
  coalesce(sum(net) filter (where ${isSale}), 0) as amount,
  coalesce(-sum(value + correction) filter (where ${isSale}), 0) as cost,
  coalesce(sum(correction) filter (where correction <> 0), 0) as corrections`;

/** Splits `sums` into a row for what was sold and one for its cost correction. */
const parts = sql`lateral (
  select false as correction, qty, amount, cost, amount - cost as profit
  union all
  select true, 0.0, 0.0, corrections, -corrections where corrections <> 0
) part`;

export const profitByDay = (scope: ReportScope) => sql`
  select date, qty, amount, corrections, cost + corrections as cost, amount - cost - corrections as profit
  from (select date, ${profitSums} from ${profitEntries(scope)} group by date) sums`;

export const salesDetail = (scope: ReportScope): ReportQuery => ({
  days: profitByDay(scope),
  rows: sql`
    select date, document_id, product_id, partner_id, ${linePlace} - correction::int as place,
      case when not correction then line_no end as line_no, part.*
    from ${eachDay(scope)}, lateral (
      select seq, line_no, document_id, product_id, partner_id, ${profitSums},
        sum(posting_sign) filter (where ${isSale}) > 0 as sold
      from ${profitEntries(scope)} and date = day.date
      group by seq, line_no, document_id, product_id, partner_id
    ) sums, ${parts}
    where correction or sold`,
});

export const productRanking = (scope: ReportScope): ReportQuery => ({
  rows: sql`
    select product_id, part.*
    from (select product_id, ${profitSums} from ${profitEntries(scope)} group by product_id) sums, ${parts}`,
});

export const topSales = (scope: ReportScope): ReportQuery => ({
  rows: sql`
    select product_id, sum(${soldQty}) as qty, sum(net) as amount
    from stock_entries where ${within(scope, byEntry)} and ${isSale}
    group by product_id`,
});

const purchaseEntries = (scope: ReportScope) =>
  sql`stock_entries where ${within(scope, byEntry)} and ${ofType(BUYING_TYPES)}`;

const purchaseSums = sql`sum(${boughtQty}) as qty, sum(net) as amount`;

export const topPurchases = (scope: ReportScope): ReportQuery => ({
  rows: sql`select product_id, ${purchaseSums} from ${purchaseEntries(scope)} group by product_id`,
});

export const purchaseDetail = (scope: ReportScope): ReportQuery => ({
  days: sql`select date, ${purchaseSums} from ${purchaseEntries(scope)} group by date`,
  rows: sql`
    select * from ${eachDay(scope)}, lateral (
      select document_id, line_no, product_id, partner_id, ${linePlace} as place, ${purchaseSums}
      from ${purchaseEntries(scope)} and date = day.date
      group by seq, line_no, document_id, product_id, partner_id having sum(posting_sign) > 0
    ) sums`,
});

/** Stock gained or lost with nobody billed, on documents of these types. */
export const adjustments = (scope: ReportScope, types: DocumentType[]) =>
  sql`stock_entries where ${within(scope, byEntry)} and ${ofType(types)}`;

export const countDifferences = (scope: ReportScope): ReportQuery => ({
  rows: sql`
    select date, document_id, product_id, warehouse_id, ${linePlace} as place, sum(qty) as qty, sum(value) as value
    from ${adjustments(scope, COUNTING_TYPES)}
    group by date, seq, line_no, document_id, product_id, warehouse_id
    having sum(qty) <> 0`,
});

/** Whether the stock at the end of the range is quicker to sum from the start of the books than back from now. */
async function endsEarly(scope: ReportScope, db: Db) {
  const {isEarly} = await db
    .selectFrom('documents')
    .select(
      sql<
        boolean | null
      >`${scope.to} < min(date) + (max(date) - min(date)) / 2`.as('isEarly'),
    )
    .where('companyId', '=', scope.companyId)
    .executeTakeFirstOrThrow();
  return isEarly;
}

/** The value of all the company's stock at the end of the range. */
export async function stockValueAtEnd(scope: ReportScope, db: Db) {
  const valueIn = (table: string, chosen: Sql) =>
    sql`(select coalesce(sum(value), 0) from ${sql.table(table)} where company_id = ${scope.companyId} and ${chosen})`;
  return (await endsEarly(scope, db))
    ? valueIn('stock_entries', sql`date <= ${scope.to}`)
    : sql`${valueIn('stock_value_shares', sql`true`)} - ${valueIn('stock_entries', sql`date > ${scope.to}`)}`;
}

export const stockBy =
  (subject: 'warehouse_id' | 'product_id'): QueryOf =>
  async (scope, db) => {
    const own = matching(scope, byEntry);
    const held = (await endsEarly(scope, db))
      ? sql`select warehouse_id, product_id, qty, value from stock_entries where ${own} and date <= ${scope.to}`
      : sql`
        select warehouse_id, product_id, qty, value from stock where ${own}
        union all
        select warehouse_id, product_id, -qty, -value from stock_entries where ${own} and date > ${scope.to}`;
    // With a group for nearly every row, sorting is quicker than the hash table that the planner would choose.
    const order = subject === 'product_id' ? sql`order by product_id` : sql``;
    return {
      rows: sql`select ${sql.ref(subject)}, sum(qty) as qty, sum(value) as value from (${held} ${order}) held group by 1`,
    };
  };
