import type {Sorting as ListSorting} from '../lists/sorting';
import type {FigureKind} from '../numbers/decimal';

/** What a row is about. Each brings its id and name into the row. */
export type RowSubject =
  | 'date'
  | 'document'
  | 'product'
  | 'partner'
  | 'warehouse'
  | 'account'
  | 'category'
  | 'taxRate';

export const AGE_FIGURES = [
  'notDue',
  'days1To30',
  'days31To60',
  'days61To90',
  'over90',
] as const;

export const TAX_FIGURES = [
  'salesNet',
  'salesTax',
  'purchasesNet',
  'purchasesTax',
  'due',
] as const;

/** The lines of the profit and loss, from top to bottom. */
export const PROFIT_FIGURES = [
  'sales',
  'cost',
  'grossProfit',
  'otherIncome',
  'expenses',
  'stockLosses',
  'roundedOff',
  'cashShort',
  'netProfit',
] as const;

export const REPORT_FIGURES = [
  'qty',
  'amount',
  'profit',
  'value',
  'receivable',
  'payable',
  'overdue',
  'opening',
  'returns',
  'collected',
  'receipts',
  'waived',
  'in',
  'out',
  'added',
  'settled',
  'closing',
  'balance',
  'other',
  'corrections',
  'countDifference',
  'stockValue',
  ...AGE_FIGURES,
  ...TAX_FIGURES,
  ...PROFIT_FIGURES,
] as const;
export type Figure = (typeof REPORT_FIGURES)[number];

export const kindOf = (figure: Figure) =>
  (figure === 'qty' ? 'qty' : 'amount') satisfies FigureKind;

export const SORTS = ['date', 'name', ...REPORT_FIGURES] as const;
export type Sort = (typeof SORTS)[number];

export type Sorting = ListSorting<Sort>;

export const FILTERS = [
  'warehouseId',
  'partnerId',
  'productId',
  'groupId',
  'salespersonId',
  'accountId',
  'categoryId',
  'taxRateId',
] as const;
export type Filter = (typeof FILTERS)[number];
export type Filters = Partial<Record<Filter, string>>;
