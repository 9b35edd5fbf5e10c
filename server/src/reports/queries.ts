import type {ReportName} from '@stockslip/core/reports/definitions';
import {debtAges, partnerBalances} from './queries/ages';
import {dashboard} from './queries/dashboard';
import * as debts from './queries/debts';
import {accountStatement, dailyFunds} from './queries/funds';
import * as goods from './queries/goods';
import {profitAndLoss} from './queries/profit';
import {slowStock} from './queries/slowStock';
import {taxByRate, taxDetail} from './queries/tax';
import * as vouchers from './queries/vouchers';
import {writeOffDetail, writeOffs} from './queries/writeOffs';
import type {QueryOf} from './query';

export const queries: Record<ReportName, QueryOf> = {
  dashboard,
  'sales-detail': goods.salesDetail,
  'product-ranking': goods.productRanking,
  'top-sales': goods.topSales,
  'top-purchases': goods.topPurchases,
  'purchase-detail': goods.purchaseDetail,
  'capital-occupancy': goods.stockByWarehouse,
  'stock-value': goods.stockByProduct,
  'count-differences': goods.countDifferences,
  'slow-stock': slowStock,
  'write-offs': writeOffs,
  'write-off-detail': writeOffDetail,
  'own-sales': vouchers.ownSales,
  'daily-income': vouchers.dailyIncome,
  'income-detail': vouchers.incomeDetail,
  'other-income': vouchers.otherIncome,
  'daily-expenses': vouchers.dailyExpenses,
  'partner-expenses': vouchers.partnerExpenses,
  'expense-detail': vouchers.expenseDetail,
  'partner-balances': partnerBalances,
  'receivable-ages': debtAges('receivable'),
  'payable-ages': debtAges('payable'),
  'sales-collections': debts.salesCollections,
  'receivables-ledger': debts.receivablesLedger,
  'daily-receivables': debts.dailyDebts('receivable'),
  'daily-payables': debts.dailyDebts('payable'),
  'customer-statement': debts.partnerStatement('receivable'),
  'supplier-statement': debts.partnerStatement('payable'),
  'daily-funds': dailyFunds,
  'account-statement': accountStatement,
  'profit-and-loss': profitAndLoss,
  tax: taxByRate,
  'tax-detail': taxDetail,
};
