import {
  SELLING_TYPES,
  typesBilling,
  typesWithCategory,
} from '@stockslip/core/documents/groups';
import {MOST_LINES} from '@stockslip/core/documents/input';
import {sql} from 'kysely';
import {ofType, within, type ReportQuery, type ReportScope} from '../query';

const byDocument = {
  partnerId: 'partner_id',
  warehouseId: 'warehouse_id',
  salespersonId: 'salesperson_id',
  categoryId: 'category_id',
};

const posted = (scope: ReportScope) =>
  sql`${within(scope, byDocument)} and status = 'posted'`;

const documentPlace = sql`seq * ${sql.lit(MOST_LINES)}`;

const sales = (scope: ReportScope) => sql`
  select date, id as document_id, partner_id, null::uuid as category_id, ${documentPlace} as place,
    case when ${ofType(typesBilling(1))} then net else -net end as amount
  from documents where ${posted(scope)} and ${ofType(SELLING_TYPES)}`;

/** Expenses or other income: the lines that name such a category. */
export function categoryLines(scope: ReportScope, kind: 'expense' | 'income') {
  // "offset 0" keeps it as one look-up a document. The planner would rather read every line ever posted.
  return sql`
    select date, id as document_id, partner_id, category_id, ${documentPlace} - line_no as place, amount
    from documents d, lateral (
      select line_no, category_id, net as amount from document_lines
      where company_id = d.company_id and document_id = d.id and category_id is not null offset 0
    ) lines
    where ${posted(scope)} and ${ofType(typesWithCategory(kind))}`;
}

export const ownSales = (scope: ReportScope): ReportQuery => ({
  rows: sales({
    ...scope,
    filters: {...scope.filters, salespersonId: scope.staffId},
  }),
});

export const incomeDetail = (scope: ReportScope): ReportQuery => ({
  rows: sql`${sales(scope)} union all ${categoryLines(scope, 'income')}`,
});

export const otherIncome = (scope: ReportScope): ReportQuery => ({
  rows: categoryLines(scope, 'income'),
});

export const dailyIncome = (scope: ReportScope): ReportQuery => ({
  rows: sql`
    select date, sum(amount) as amount,
      coalesce(sum(amount) filter (where category_id is null), 0) as sales,
      coalesce(sum(amount) filter (where category_id is not null), 0) as other
    from (${incomeDetail(scope).rows}) income group by date`,
});

export const expenseDetail = (scope: ReportScope): ReportQuery => ({
  rows: categoryLines(scope, 'expense'),
});

export const dailyExpenses = (scope: ReportScope): ReportQuery => ({
  rows: sql`
    select date, category_id, sum(amount) as amount
    from (${categoryLines(scope, 'expense')}) spent group by date, category_id`,
});

export const partnerExpenses = (scope: ReportScope): ReportQuery => ({
  rows: sql`
    select partner_id, category_id, sum(amount) as amount
    from (${categoryLines(scope, 'expense')}) spent where partner_id is not null
    group by partner_id, category_id`,
});
