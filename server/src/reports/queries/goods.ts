import {MOST_LINES} from '@stockslip/core/documents/input';
import {sql} from 'kysely';
import {matching, within, type ReportQuery, type Scope} from '../query';

const byEntry = {
  productId: 'product_id',
  warehouseId: 'warehouse_id',
  partnerId: 'partner_id',
  salespersonId: 'staff_id',
};

const isSale = sql`type in ('sale', 'sale_return')`;

/** Newest first, a document's lines still read downwards. Each leaves a place after it for its correction. */
const linePlace = sql`2 * (seq * ${sql.lit(MOST_LINES)} - line_no)`;

/** The entries that make up gross profit. */
const profitEntries = (scope: Scope) =>
  sql`stock_entries where ${within(scope, byEntry)} and (${isSale} or correction <> 0)`;

const profitSums = sql`
  coalesce(-sum(qty) filter (where ${isSale}), 0) as qty,
  coalesce(sum(billed) filter (where ${isSale}), 0) as amount,
  coalesce(-sum(value + correction) filter (where ${isSale}), 0) as cost,
  coalesce(sum(correction) filter (where correction <> 0), 0) as corrections`;

/** Splits `sums` into a row for what was sold and one for its cost correction. */
const parts = sql`lateral (values
  (false, sums.qty, sums.amount, sums.cost, sums.amount - sums.cost),
  (true, 0, 0, sums.corrections, -sums.corrections)
) part (correction, qty, amount, cost, profit)`;

export const profitByDay = (scope: Scope) => sql`
  select date, qty, amount, corrections, cost + corrections as cost, amount - cost - corrections as profit
  from (select date, ${profitSums} from ${profitEntries(scope)} group by date) sums`;

export const salesDetail = (scope: Scope): ReportQuery => ({
  rows: sql`
    select date, document_id, product_id, partner_id, ${linePlace} - correction::int as place, part.*
    from (
      select date, seq, line_no, document_id, product_id, partner_id, ${profitSums},
        sum(weight) filter (where ${isSale}) > 0 as sold
      from ${profitEntries(scope)}
      group by date, seq, line_no, document_id, product_id, partner_id
      -- In the order of the index, a page by date reads only its own entries.
      ${scope.sort === 'date' ? sql`order by date ${sql.raw(scope.order)}, seq ${sql.raw(scope.order)}` : sql``}
    ) sums, ${parts}
    where case when correction then corrections <> 0 else sold end`,
  days: profitByDay(scope),
});

export const productRanking = (scope: Scope): ReportQuery => ({
  rows: sql`
    select product_id, part.*
    from (select product_id, ${profitSums} from ${profitEntries(scope)} group by product_id) sums, ${parts}
    where not correction or corrections <> 0`,
});

export const topSales = (scope: Scope): ReportQuery => ({
  rows: sql`
    select product_id, -sum(qty) as qty, sum(billed) as amount
    from stock_entries where ${within(scope, byEntry)} and ${isSale}
    group by product_id`,
});

export const topPurchases = (scope: Scope): ReportQuery => ({
  rows: sql`
    select product_id, sum(qty) as qty, sum(billed) as amount
    from stock_entries where ${within(scope, byEntry)} and type in ('purchase', 'purchase_return')
    group by product_id`,
});

export const countEntries = (scope: Scope) =>
  sql`stock_entries where ${within(scope, byEntry)} and type = 'count'`;

export const countDifferences = (scope: Scope): ReportQuery => ({
  rows: sql`
    select date, document_id, product_id, warehouse_id, ${linePlace} as place, sum(qty) as qty, sum(value) as value
    from ${countEntries(scope)}
    group by date, seq, line_no, document_id, product_id, warehouse_id
    having sum(qty) <> 0`,
});

/** Stock at the end of the range, reached from the nearer end of the books: their start, or what is held now. */
export function heldAtEnd(scope: Scope) {
  const isEarly = sql`(
    select coalesce(${scope.to} <= min(date) + (max(date) - min(date)) / 2, false)
    from documents where company_id = ${scope.companyId}
  )`;
  const own = matching(scope, byEntry);
  return sql`(
    select warehouse_id, product_id, qty, value from stock_entries
    where ${isEarly} and ${own} and date <= ${scope.to}
    union all
    select warehouse_id, product_id, qty, value from stock where not ${isEarly} and ${own}
    union all
    select warehouse_id, product_id, -qty, -value from stock_entries
    where not ${isEarly} and ${own} and date > ${scope.to}
  ) held`;
}

export const stockBy =
  (subject: 'warehouse_id' | 'product_id') =>
  (scope: Scope): ReportQuery => ({
    rows: sql`select ${sql.ref(subject)}, sum(qty) as qty, sum(value) as value from ${heldAtEnd(scope)} group by 1`,
  });
