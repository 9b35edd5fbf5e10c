import {COUNTING_TYPES} from '@stockslip/core/documents/groups';
import {sql} from 'kysely';
import type {QueryOf} from '../query';
import {debtEntries} from './debts';
import {adjustments, profitByDay, stockValueAtEnd} from './goods';
import {categoryLines} from './vouchers';

export const dashboard: QueryOf = async (scope, db) => ({
  rows: sql`
    select date, coalesce(amount, 0) as sales, coalesce(profit, 0) as gross_profit,
      coalesce(corrections, 0) as corrections, coalesce(receipts, 0) as receipts, coalesce(waived, 0) as waived,
      coalesce(expenses, 0) as expenses, coalesce(count_difference, 0) as count_difference
    from (${profitByDay(scope)}) sold
    full join (
      select date, sum(paid) as receipts, sum(waived) as waived from ${debtEntries(scope, 'receivable')} group by date
    ) collected using (date)
    full join (
      select date, sum(amount) as expenses from (${categoryLines(scope, 'expense')}) lines group by date
    ) spent using (date)
    full join (
      select date, sum(value) as count_difference from ${adjustments(scope, COUNTING_TYPES)} group by date
    ) counted using (date)`,
  totals: {stockValue: await stockValueAtEnd(scope, db)},
});
