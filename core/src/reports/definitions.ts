import type {Side} from '../documents/types';
import {holdsAny, type Roles} from '../roles/roles';
import {
  AGE_FIGURES,
  PROFIT_FIGURES,
  TAX_FIGURES,
  WRITE_OFF_FIGURES,
  type Figure,
  type Filter,
  type Sort,
  type Sorting,
  type RowSubject,
} from './columns';
import {ACCOUNTING_PRESETS, type Preset} from './periods';

/** The questions that the Reports tab is arranged by. */
export const REPORT_GROUPS = [
  'sales',
  'debts',
  'money',
  'stock',
  'accounts',
] as const;
type ReportGroup = (typeof REPORT_GROUPS)[number];

export interface ReportDefinition<Name extends string = ReportName> {
  /** Absent where the report has a place of its own, or is reached from a record. */
  group?: ReportGroup;
  /** Who reads it, besides the owner and the accountant. */
  roles: Roles;
  /** The period that it opens on. */
  preset: Preset;
  /** The periods that it offers, where they are not the usual ones. */
  presets?: readonly Preset[];
  /** Set where it shows how things stood at the end of `to`, whatever `from` is. */
  snapshot?: true;
  filters: readonly Filter[];
  /** The filter that it cannot do without. */
  needs?: Filter;
  /** Whether its partners are customers or suppliers. */
  side?: Side;
  /** Set where its categories are of income, and not of expenses. */
  categoryKind?: 'income';
  /** What each row is about. The first is the row's title. */
  subjects: readonly [RowSubject, ...RowSubject[]];
  figures: readonly Figure[];
  /** The figure that is read first. */
  headline: Figure;
  /** Its totals, where they are not its rows' figures. */
  totals?: readonly Figure[];
  sorting: Sorting;
  /** Only this many rows are kept, by its own sorting. Totals still cover all. */
  top?: number;
  /** A figure day by day, the rows with the largest share of one, or debts by age. */
  chart?: {kind: 'trend' | 'share'; figure: Figure} | {kind: 'ages'};
  /** What a row opens: its record, or another report narrowed to it. */
  opens: 'document' | 'product' | 'partner' | {report: Name};
}

const defineReports = <Name extends string>(
  rows: Record<Name, ReportDefinition<NoInfer<Name>>>,
) => rows;

const most = (sort: Figure) => ({sort, order: 'desc'}) as const;
const newest = {sort: 'date', order: 'desc'} as const;
const oldest = {sort: 'date', order: 'asc'} as const;
const trend = (figure: Figure) => ({kind: 'trend', figure}) as const;
const share = (figure: Figure) => ({kind: 'share', figure}) as const;

const books = {roles: ['bookkeeper'], preset: 'thisMonth'} as const;
const daily = {...books, preset: 'today', sorting: newest} as const;
const asOfOneDay = {...books, preset: 'today', snapshot: true} as const;

const topTen = {
  preset: 'today',
  filters: ['warehouseId', 'partnerId', 'groupId'],
  subjects: ['product'],
  figures: ['qty', 'amount'],
  headline: 'amount',
  sorting: most('amount'),
  top: 10,
  chart: share('amount'),
  opens: 'product',
} as const;

const debts = {
  group: 'debts',
  filters: ['partnerId'],
  subjects: ['partner'],
} as const;
const customers = {
  ...debts,
  side: 'receivable',
  opens: {report: 'customer-statement'},
} as const;
const suppliers = {
  ...debts,
  side: 'payable',
  opens: {report: 'supplier-statement'},
} as const;

const dailyDebts = {
  ...daily,
  subjects: ['partner', 'date'],
  figures: ['opening', 'added', 'settled', 'closing'],
  headline: 'closing',
  chart: trend('added'),
} as const;

const ages = {
  ...asOfOneDay,
  figures: [...AGE_FIGURES, 'balance'],
  headline: 'balance',
  sorting: most('balance'),
  chart: {kind: 'ages'},
} as const;

const statement = {
  ...books,
  filters: ['partnerId'],
  needs: 'partnerId',
  subjects: ['document', 'date'],
  figures: ['added', 'settled', 'balance'],
  headline: 'balance',
  totals: ['opening', 'added', 'settled', 'balance'],
  sorting: oldest,
  opens: 'document',
} as const;

const held = {
  ...asOfOneDay,
  roles: ['warehouse', 'bookkeeper'],
  filters: ['warehouseId', 'groupId', 'productId'],
  figures: ['qty', 'value'],
  headline: 'value',
  sorting: most('value'),
  chart: share('value'),
} as const;

const spending = {
  group: 'money',
  filters: ['categoryId', 'partnerId'],
  figures: ['amount'],
  headline: 'amount',
  opens: {report: 'expense-detail'},
} as const;

const accounting = {...books, presets: ACCOUNTING_PRESETS} as const;
const taxed = {...accounting, figures: TAX_FIGURES, headline: 'due'} as const;

const indicators = [
  'sales',
  'receipts',
  'expenses',
  'grossProfit',
  'corrections',
  'countDifference',
  'waived',
] as const;

/** The server, the report screen and exports all read this table. */
export const reports = defineReports({
  dashboard: {
    ...daily,
    filters: [],
    subjects: ['date'],
    figures: indicators,
    headline: 'sales',
    totals: [...indicators, 'stockValue'],
    chart: trend('sales'),
    opens: {report: 'sales-detail'},
  },
  'sales-detail': {
    ...daily,
    group: 'sales',
    filters: [
      'partnerId',
      'groupId',
      'productId',
      'salespersonId',
      'warehouseId',
    ],
    side: 'receivable',
    subjects: ['product', 'date', 'document', 'partner', 'price'],
    figures: ['qty', 'amount', 'cost', 'profit'],
    headline: 'amount',
    chart: trend('amount'),
    opens: 'document',
  },
  'product-ranking': {
    ...books,
    group: 'sales',
    filters: [
      'partnerId',
      'groupId',
      'productId',
      'salespersonId',
      'warehouseId',
    ],
    side: 'receivable',
    subjects: ['product'],
    figures: ['qty', 'amount', 'cost', 'profit'],
    headline: 'amount',
    sorting: most('amount'),
    chart: share('amount'),
    opens: {report: 'sales-detail'},
  },
  'top-sales': {
    ...topTen,
    group: 'sales',
    roles: ['sales', 'bookkeeper'],
    side: 'receivable',
  },
  'own-sales': {
    ...daily,
    group: 'sales',
    roles: ['sales'],
    filters: ['partnerId', 'warehouseId'],
    side: 'receivable',
    subjects: ['partner', 'date', 'document'],
    figures: ['amount'],
    headline: 'amount',
    chart: trend('amount'),
    opens: 'document',
  },
  'partner-balances': {
    ...asOfOneDay,
    ...debts,
    figures: ['receivable', 'payable', 'overdue'],
    headline: 'receivable',
    sorting: most('receivable'),
    chart: share('receivable'),
    opens: 'partner',
  },
  'receivable-ages': {...customers, ...ages},
  'payable-ages': {...suppliers, ...ages},
  'sales-collections': {
    ...books,
    ...customers,
    filters: ['partnerId', 'salespersonId'],
    figures: ['sales', 'collected', 'waived'],
    headline: 'collected',
    sorting: most('collected'),
    chart: share('collected'),
  },
  'receivables-ledger': {
    ...books,
    ...customers,
    figures: ['opening', 'sales', 'returns', 'receipts', 'waived', 'closing'],
    headline: 'closing',
    sorting: most('closing'),
  },
  'daily-receivables': {...customers, ...dailyDebts},
  'daily-payables': {...suppliers, ...dailyDebts},
  'daily-funds': {
    ...daily,
    group: 'money',
    filters: ['accountId'],
    subjects: ['account', 'date'],
    figures: ['opening', 'in', 'out', 'closing'],
    headline: 'closing',
    chart: trend('in'),
    opens: {report: 'account-statement'},
  },
  'daily-income': {
    ...daily,
    group: 'money',
    filters: ['partnerId', 'salespersonId'],
    subjects: ['date'],
    figures: ['sales', 'other', 'amount'],
    headline: 'amount',
    chart: trend('amount'),
    opens: {report: 'income-detail'},
  },
  'daily-expenses': {
    ...daily,
    ...spending,
    subjects: ['category', 'date'],
    chart: trend('amount'),
  },
  'partner-expenses': {
    ...books,
    ...spending,
    subjects: ['partner', 'category'],
    sorting: most('amount'),
  },
  'capital-occupancy': {
    ...held,
    group: 'stock',
    subjects: ['warehouse'],
    opens: {report: 'stock-value'},
  },
  'slow-stock': {
    ...held,
    group: 'stock',
    filters: ['warehouseId', 'groupId'],
    subjects: ['product', 'lastSold'],
    figures: ['qty', 'daysUnsold', 'daysOfCover', 'value'],
    totals: ['value', 'notSelling', 'neverSold'],
    sorting: most('daysUnsold'),
    chart: undefined,
    opens: 'product',
  },
  'top-purchases': {
    ...topTen,
    group: 'stock',
    roles: ['warehouse', 'bookkeeper'],
    side: 'payable',
  },
  'purchase-detail': {
    ...books,
    group: 'stock',
    roles: ['warehouse', 'bookkeeper'],
    filters: ['partnerId', 'groupId', 'productId', 'warehouseId'],
    side: 'payable',
    subjects: ['product', 'date', 'document', 'partner', 'price'],
    figures: ['qty', 'amount'],
    headline: 'amount',
    sorting: newest,
    chart: trend('amount'),
    opens: 'document',
  },
  'count-differences': {
    ...books,
    group: 'stock',
    filters: ['warehouseId', 'groupId', 'productId'],
    subjects: ['product', 'date', 'document', 'warehouse'],
    figures: ['qty', 'value'],
    headline: 'value',
    sorting: newest,
    opens: 'document',
  },
  'write-offs': {
    ...books,
    group: 'stock',
    roles: ['warehouse', 'bookkeeper'],
    filters: ['warehouseId', 'groupId', 'productId'],
    subjects: ['product'],
    figures: ['qty', ...WRITE_OFF_FIGURES, 'value'],
    headline: 'value',
    totals: [...WRITE_OFF_FIGURES, 'value'],
    sorting: most('value'),
    chart: share('value'),
    opens: {report: 'write-off-detail'},
  },
  'write-off-detail': {
    ...books,
    roles: ['warehouse', 'bookkeeper'],
    filters: ['warehouseId', 'groupId', 'productId'],
    subjects: ['product', 'reason', 'date', 'document', 'warehouse'],
    figures: ['qty', 'value'],
    headline: 'value',
    sorting: newest,
    opens: 'document',
  },
  'profit-and-loss': {
    ...accounting,
    group: 'accounts',
    filters: [],
    subjects: ['category'],
    figures: ['otherIncome', 'expenses'],
    headline: 'netProfit',
    totals: PROFIT_FIGURES,
    sorting: most('expenses'),
    opens: {report: 'expense-detail'},
  },
  tax: {
    ...taxed,
    group: 'accounts',
    filters: [],
    subjects: ['taxRate'],
    sorting: most('salesNet'),
    opens: {report: 'tax-detail'},
  },
  'tax-detail': {
    ...taxed,
    filters: ['taxRateId'],
    subjects: ['document', 'date', 'partner', 'taxRate'],
    sorting: newest,
    opens: 'document',
  },
  'stock-value': {...held, subjects: ['product'], opens: 'product'},
  'expense-detail': {
    ...daily,
    filters: spending.filters,
    subjects: ['category', 'date', 'document', 'partner'],
    figures: ['amount'],
    headline: 'amount',
    opens: 'document',
  },
  'other-income': {
    ...daily,
    filters: ['categoryId', 'partnerId'],
    categoryKind: 'income',
    subjects: ['category', 'date', 'document', 'partner'],
    figures: ['amount'],
    headline: 'amount',
    opens: 'document',
  },
  'income-detail': {
    ...daily,
    filters: ['partnerId', 'salespersonId'],
    subjects: ['document', 'date', 'partner', 'category'],
    figures: ['amount'],
    headline: 'amount',
    opens: 'document',
  },
  'customer-statement': {
    ...statement,
    roles: ['sales', 'bookkeeper'],
    side: 'receivable',
  },
  'supplier-statement': {...statement, side: 'payable'},
  'account-statement': {
    ...statement,
    filters: ['accountId'],
    needs: 'accountId',
    subjects: ['document', 'date', 'partner'],
    figures: ['in', 'out', 'balance'],
    headline: 'balance',
    totals: ['opening', 'in', 'out', 'balance'],
  },
});

export type ReportName = keyof typeof reports;

export const REPORT_NAMES = Object.keys(reports) as ReportName[];

export const canReadReport = (roles: Roles, name: ReportName) =>
  holdsAny(roles, ['accountant', ...reports[name].roles]);

export const totalsOf = (report: ReportDefinition) =>
  report.totals ?? report.figures;

/** Rows that have a date are put in order by it, and the others by name. */
export const subjectSortOf = (report: ReportDefinition): Sort =>
  report.subjects.includes('date') ? 'date' : 'name';

export const statementOf = (side: Side) =>
  side === 'receivable' ? 'customer-statement' : 'supplier-statement';

/** Wherever profit is shown, cost corrections are rows of their own. */
export const hasCorrections = (report: ReportDefinition) =>
  report.figures.includes('profit');

/**
 * Whether its sales, purchases or expenses include tax: they do where they stand
 * beside what was paid for them. Undefined where it has no such figure.
 */
export function includesTax({group, figures}: ReportDefinition) {
  if (!figures.includes('amount') && !figures.includes('sales'))
    return undefined;
  return group === 'debts';
}

/** How many rows a share chart names. */
export const SHARES = 5;
