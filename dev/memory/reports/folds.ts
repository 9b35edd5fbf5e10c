import type {ReportName} from '@stockslip/core/reports/definitions';
import {runningDebts, runningFunds} from './balances';
import {collections, ledger, partnerBalances} from './debts';
import {
  countDifferences,
  goodsBought,
  goodsSold,
  profits,
  stockHeld,
} from './goods';
import {addUp, type Fact, type Figures, type Fold} from './source';
import {expenses, income, ownSales} from './vouchers';

const dashboard: Fold = (source, request) => {
  const from = (fold: Fold, figuresOf: (fact: Fact) => Figures) =>
    fold(source, request).facts.map(fact => ({
      about: {date: fact.about.date},
      figures: figuresOf(fact),
    }));
  return {
    facts: [
      ...from(profits, ({about, figures}) => ({
        sales: figures.amount,
        grossProfit: figures.profit,
        corrections: about.isCorrection ? figures.cost : undefined,
      })),
      ...from(collections, ({figures}) => ({
        receipts: figures.collected,
        waived: figures.waived,
      })),
      ...from(expenses, ({figures}) => ({expenses: figures.amount})),
      ...from(countDifferences, ({figures}) => ({
        countDifference: figures.value,
      })),
    ],
    totals: {stockValue: addUp(stockHeld(source, request).facts).value},
  };
};

/** The sixteen everyday reports. Any other is refused here, and tested by worked examples on PostgreSQL. */
export const folds: Partial<Record<ReportName, Fold>> = {
  dashboard,
  'sales-detail': profits,
  'product-ranking': profits,
  'top-sales': goodsSold,
  'top-purchases': goodsBought,
  'capital-occupancy': stockHeld,
  'own-sales': ownSales,
  'daily-income': income,
  'daily-expenses': expenses,
  'partner-expenses': (source, request) => ({
    facts: expenses(source, request).facts.filter(fact => fact.about.partnerId),
  }),
  'partner-balances': partnerBalances,
  'sales-collections': collections,
  'receivables-ledger': ledger,
  'daily-receivables': runningDebts('receivable'),
  'daily-payables': runningDebts('payable'),
  'daily-funds': runningFunds,
};
