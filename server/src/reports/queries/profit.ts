import {ADJUSTING_TYPES} from '@stockslip/core/documents/groups';
import {sql} from 'kysely';
import type {ReportQuery, ReportScope} from '../query';
import {debtEntries} from './debts';
import {cashCountEntries} from './funds';
import {adjustments, profitByDay} from './goods';
import {categoryLines} from './vouchers';

const ofWhole = (column: string) => sql`(select ${sql.ref(column)} from whole)`;

/**
 * A row for each category. Gross profit is rounded as on the dashboard, and the
 * other lines follow from rounded figures, so that the statement adds up.
 */
export const profitAndLoss = (scope: ReportScope): ReportQuery => ({
  whole: sql`
    select sales, gross_profit,
      (select -round(coalesce(sum(value), 0), 2) from ${adjustments(scope, ADJUSTING_TYPES)}) as stock_losses,
      (select -coalesce(sum(amount), 0) from ${cashCountEntries(scope)}) as cash_short,
      (select coalesce(sum(waived), 0) from ${debtEntries(scope, 'receivable')})
        - (select coalesce(sum(waived), 0) from ${debtEntries(scope, 'payable')}) as rounded_off
    from (
      select coalesce(sum(amount), 0) as sales, round(coalesce(sum(profit), 0), 2) as gross_profit
      from (${profitByDay(scope)}) days
    ) sold`,
  rows: sql`
    select category_id, sum(amount) as other_income, 0 as expenses
    from (${categoryLines(scope, 'income')}) earned group by category_id
    union all
    select category_id, 0, sum(amount) from (${categoryLines(scope, 'expense')}) spent group by category_id`,
  totals: {
    sales: ofWhole('sales'),
    cost: sql`(select sales - gross_profit from whole)`,
    grossProfit: ofWhole('gross_profit'),
    stockLosses: ofWhole('stock_losses'),
    roundedOff: ofWhole('rounded_off'),
    cashShort: ofWhole('cash_short'),
    netProfit: sql`(select gross_profit - stock_losses - rounded_off - cash_short from whole) + coalesce(sum(other_income - expenses), 0)`,
  },
});
