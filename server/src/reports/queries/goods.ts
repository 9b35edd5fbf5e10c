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
import {readEntryConfig} from '../../records/entryConfigs';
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

/** Splits each of the `sums` into a row for what was sold and one for its cost correction. */
const parts = sql`join (values (false), (true)) part (correction) on not correction or corrections <> 0`;

const partFigures = sql`correction,
  case when correction then 0 else qty end as qty,
  case when correction then 0 else amount end as amount,
  case when correction then corrections else cost end as cost,
  case when correction then -corrections else amount - cost end as profit`;

/** Until a line is voided or valued again it has one entry, unless its goods came back damaged. */
const isOnlyEntry = sql`posting_sign = 1 and correction = 0 and kind in ('sell', 'take_back', 'service')`;

export const profitByDay = (scope: ReportScope) => sql`
  select date, qty, amount, corrections, cost + corrections as cost, amount - cost - corrections as profit, revised
  from (
    select date, ${profitSums}, array_agg(seq) filter (where not (${isOnlyEntry})) as revised
    from ${profitEntries(scope)} group by date
  ) sums`;

/** Only the `revised` documents' entries need summing by line, which is most of the work. */
export function salesDetail(scope: ReportScope): ReportQuery {
  const line = sql`seq, line_no, document_id, product_id, partner_id`;
  const entries = sql`${profitEntries(scope)} and date = day.date`;
  const isRevised = sql`(seq in (select unnest(revised) from days))`;
  return {
    days: profitByDay(scope),
    rows: sql`
      select date, document_id, product_id, partner_id, ${linePlace} - correction::int as place,
        case when not correction then line_no end as line_no, qty, amount, cost, profit, correction
      from ${eachDay(scope, sql`date, revised`)}, lateral (
        select ${line}, false as correction, ${soldQty} as qty, net as amount, -value as cost, net + value as profit
        from ${entries} and not ${isRevised}
        union all
        select ${line}, ${partFigures}
        from (
          select ${line}, ${profitSums}, sum(posting_sign) filter (where ${isSale}) > 0 as sold
          from ${entries} and day.revised is not null and ${isRevised} is true group by ${line}
        ) sums ${parts}
        where correction or sold
      ) lines`,
  };
}

export const productRanking = (scope: ReportScope): ReportQuery => ({
  rows: sql`
    select product_id, ${partFigures}
    from (select product_id, ${profitSums} from ${profitEntries(scope)} group by product_id) sums ${parts}`,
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
  return Boolean(isEarly);
}

/** The value of all the company's stock at the end of the range. */
export async function stockValueAtEnd(scope: ReportScope, db: Db) {
  const valueIn = (table: string, chosen: Sql) =>
    sql`(select coalesce(sum(value), 0) from ${sql.table(table)} where company_id = ${scope.companyId} and ${chosen})`;
  return (await endsEarly(scope, db))
    ? valueIn('stock_entries', sql`date <= ${scope.to}`)
    : sql`${valueIn('stock_value_shares', sql`true`)} - ${valueIn('stock_entries', sql`date > ${scope.to}`)}`;
}

/** Quantities and values that add up to the stock at the end of the range, but for today's in the warehouse `apart`. */
function partsOfStock(scope: ReportScope, isEarly: boolean, apart?: string) {
  const own = matching(scope, byEntry);
  if (isEarly)
    return sql`select warehouse_id, product_id, qty, value from stock_entries where ${own} and date <= ${scope.to}`;
  const later = sql`
    select warehouse_id, product_id, -qty as qty, -value as value from stock_entries where ${own} and date > ${scope.to}`;
  if (scope.filters.warehouseId && apart) return later;
  return sql`
    select warehouse_id, product_id, qty, value from stock
    where ${own} and warehouse_id is distinct from ${apart ?? null}
    union all ${later}`;
}

export const stockByWarehouse: QueryOf = async (scope, db) => ({
  rows: sql`
    select warehouse_id, sum(qty) as qty, sum(value) as value
    from (${partsOfStock(scope, await endsEarly(scope, db))}) parts group by 1`,
});

export const stockByProduct: QueryOf = async (scope, db) => {
  const isEarly = await endsEarly(scope, db);
  // Most products are only where purchases arrive, and those rows need no summing.
  const main =
    scope.filters.warehouseId ??
    (await readEntryConfig(db, scope.companyId, 'purchase')).defaultWarehouseId;
  const summed = sql`
    select product_id, sum(qty) as qty, sum(value) as value
    from (${partsOfStock(scope, isEarly, main ?? undefined)}) parts group by 1`;
  if (isEarly || !main) return {rows: summed};
  return {
    rows: sql`
      select product_id, coalesce(s.qty + rest.qty, s.qty, rest.qty) as qty,
        coalesce(s.value + rest.value, s.value, rest.value) as value
      from (select * from stock where ${matching(scope, byEntry)} and warehouse_id = ${main}) s
      full join (${summed}) rest using (product_id)`,
  };
};
