import type {Sorting as ListSorting} from '../lists/sorting';
import {REASON_FIGURES} from '../losses/reasons';
import {PLACES, type FigureKind} from '../numbers/decimal';

/** Subjects that are a value of the row, under the same name, and no record. */
const PLAIN_SUBJECTS = ['date', 'reason', 'lastSold', 'price'] as const;

/** Each brings its id and name into the row. */
export type RecordSubject =
  | 'document'
  | 'product'
  | 'partner'
  | 'warehouse'
  | 'account'
  | 'category'
  | 'taxRate';

/** What a row is about. */
export type RowSubject = RecordSubject | (typeof PLAIN_SUBJECTS)[number];

export const isRecordSubject = (
  subject: RowSubject,
): subject is RecordSubject => !PLAIN_SUBJECTS.some(plain => plain === subject);

export const WRITE_OFF_FIGURES = Object.values(REASON_FIGURES);

const DAY_FIGURES = ['daysUnsold', 'daysOfCover'] as const;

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
  'notSelling',
  'neverSold',
  ...DAY_FIGURES,
  ...WRITE_OFF_FIGURES,
  ...AGE_FIGURES,
  ...TAX_FIGURES,
  ...PROFIT_FIGURES,
] as const;
export type Figure = (typeof REPORT_FIGURES)[number];

export function kindOf(figure: Figure) {
  if (DAY_FIGURES.some(days => days === figure)) return 'whole';
  return (figure === 'qty' ? 'qty' : 'amount') satisfies FigureKind;
}

export function placesOf(figure: Figure) {
  const kind = kindOf(figure);
  return kind === 'whole' ? 0 : PLACES[kind];
}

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
