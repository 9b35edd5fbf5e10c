import type {FigureKind} from '../numbers/decimal';

/** What a row is about. Each brings its id and name into the row. */
export type RowSubject =
  | 'date'
  | 'document'
  | 'product'
  | 'partner'
  | 'warehouse'
  | 'account'
  | 'category';

export const AGE_FIGURES = [
  'notDue',
  'days1To30',
  'days31To60',
  'days61To90',
  'over90',
] as const;

export const REPORT_FIGURES = [
  'qty',
  'amount',
  'cost',
  'profit',
  'value',
  'receivable',
  'payable',
  'overdue',
  'opening',
  'sales',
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
  'expenses',
  'grossProfit',
  'corrections',
  'countDifference',
  'stockValue',
  ...AGE_FIGURES,
] as const;
export type Figure = (typeof REPORT_FIGURES)[number];

export const kindOf = (figure: Figure) =>
  (figure === 'qty' ? 'qty' : 'amount') satisfies FigureKind;

export const SORTS = ['date', 'name', ...REPORT_FIGURES] as const;
export type Sort = (typeof SORTS)[number];

export const ORDERS = ['asc', 'desc'] as const;
export type SortOrder = (typeof ORDERS)[number];

export interface Sorting {
  sort: Sort;
  order: SortOrder;
}

export const FILTERS = [
  'warehouseId',
  'partnerId',
  'productId',
  'salespersonId',
  'accountId',
  'categoryId',
] as const;
export type Filter = (typeof FILTERS)[number];
export type Filters = Partial<Record<Filter, string>>;
