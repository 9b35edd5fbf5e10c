import type {Company} from '../company/company';
import {taxNameOf} from '../company/tax';
import {lossWords} from '../losses/words';
import {dec} from '../numbers/decimal';
import type {Language} from '../text/languages';
import {FILTERS, kindOf, type Filters, type RowSubject} from './columns';
import {
  hasCorrections,
  reports,
  totalsOf,
  type ReportDefinition,
  type ReportName,
} from './definitions';
import type {ReportFigures, ReportRow} from './page';
import type {Period} from './periods';
import type {StatementLine} from './profitStatement';
import {
  NOT_IN_NAMES,
  type SheetCell,
  type SheetColumn,
  type SheetFormat,
  type Spreadsheet,
} from './sheet';
import {en, type ReportWords} from './words/en';
import {es} from './words/es';
import {zh} from './words/zh';

export const reportWords: Record<Language, ReportWords> = {en, zh, es};

interface Column extends SheetColumn {
  cell(row: ReportRow): SheetCell;
}

const text = (heading: string, cell: Column['cell']): Column => ({
  heading,
  kind: 'text',
  cell,
});

function columnsOf(report: ReportDefinition, language: Language): Column[] {
  const words = reportWords[language];
  const {reasons} = lossWords[language];
  const totals = totalsOf(report);
  const {side} = report;
  const {subjects} = words;
  const bySubject: [RowSubject, Column][] = [
    ['date', {heading: subjects.date, kind: 'date', cell: row => row.date}],
    ['document', text(subjects.document, row => row.number)],
    [
      'partner',
      side
        ? text(
            words.partners[side],
            row =>
              row.partnerName ??
              (row.partnerId === null && !row.correction
                ? words.nobody[side]
                : null),
          )
        : text(subjects.partner, row => row.partnerName),
    ],
    ['warehouse', text(subjects.warehouse, row => row.warehouseName)],
    ['account', text(subjects.account, row => row.accountName)],
    ['category', text(subjects.category, row => row.categoryName)],
    [
      'taxRate',
      text(subjects.taxRate, row =>
        row.taxRateId === null ? words.noRate : row.taxRateName,
      ),
    ],
    ['taxRate', {heading: '%', kind: 'qty', cell: row => row.percent}],
    ['product', text(words.code, row => row.productCode)],
    ['product', text(subjects.product, row => row.productName)],
    ['product', text(words.unit, row => row.unit)],
    ['reason', text(subjects.reason, ({reason}) => reason && reasons[reason])],
    [
      'lastSold',
      {heading: subjects.lastSold, kind: 'date', cell: row => row.lastSold},
    ],
  ];
  const note = text(words.note, row =>
    row.correction ? words.correction : null,
  );
  const terms: Column[] = [
    {heading: subjects.price, kind: 'price', cell: row => row.price},
    {heading: words.pricePer, kind: 'qty', cell: row => row.pricePer},
    {
      heading: words.discount,
      kind: 'qty',
      cell: ({discount}) => discount && dec(discount).times('100').toFixed(),
    },
    text(words.priceWithTax, row => (row.priceWithTax ? words.yes : null)),
  ];

  return [
    ...bySubject
      .filter(([subject]) => report.subjects.includes(subject))
      .map(([, column]) => column),
    ...[
      ...report.figures.filter(figure => !totals.includes(figure)),
      ...totals,
    ].map((figure): Column => ({
      heading: words.figures[figure],
      kind: kindOf(figure),
      cell: row => row[figure],
    })),
    ...(hasCorrections(report) ? [note] : []),
    ...(report.subjects.includes('price') ? terms : []),
  ];
}

/** A whole report as it is read: its rows in batches, and last its totals. */
export type ReportPart = {rows: ReportRow[]} | {totals: ReportFigures};

/** Which report a sheet holds, and whose. */
export interface ReportTitle extends Period {
  name: ReportName;
  company: Pick<Company, 'name' | 'currency' | 'taxName'>;
  /** The name of the record that each filter picks. */
  filterNames: Filters;
}

const nameOf = (
  {name, company}: Pick<ReportTitle, 'name' | 'company'>,
  language: Language,
) =>
  reportWords[language].names[name].replace('{{tax}}', () =>
    taxNameOf(company, language),
  );

const periodText = ({from, to}: Period) => `${from} – ${to}`;

function titleOf(title: ReportTitle, language: Language) {
  const {name, company, from, to, filterNames} = title;
  const words = reportWords[language];
  const {side, snapshot} = reports[name];
  const {subjects, colon} = words;
  const labels: Required<Filters> = {
    warehouseId: subjects.warehouse,
    partnerId: side ? words.partners[side] : subjects.partner,
    productId: subjects.product,
    groupId: words.group,
    salespersonId: words.salesperson,
    accountId: subjects.account,
    categoryId: subjects.category,
    taxRateId: subjects.taxRate,
  };
  return [
    company.name,
    nameOf(title, language),
    ...FILTERS.filter(filter => filterNames[filter]).map(
      filter => labels[filter] + colon + filterNames[filter],
    ),
    snapshot || from === to
      ? subjects.date + colon + to
      : words.dates + colon + periodText(title),
    words.currency + colon + company.currency,
  ];
}

export function reportSheet(
  title: ReportTitle,
  language: Language,
  parts: AsyncIterable<ReportPart> | Iterable<ReportPart>,
): Spreadsheet {
  const report = reports[title.name];
  const words = reportWords[language];
  const columns = columnsOf(report, language);
  const cellsOf = (row: ReportRow) => columns.map(column => column.cell(row));
  const totalLabel = report.top ? words.totalOfAll : words.total;

  async function* batches() {
    for await (const part of parts) {
      yield 'rows' in part
        ? part.rows.map(cellsOf)
        : [[totalLabel, ...cellsOf(part.totals).slice(1)]];
    }
  }
  return {
    name: nameOf(title, language).replace(NOT_IN_NAMES, ' '),
    title: titleOf(title, language),
    columns,
    batches: batches(),
  };
}

/** The profit and loss reads downwards, with a column for each period. */
export function profitSheet(
  title: ReportTitle,
  earlier: Period,
  language: Language,
  lines: StatementLine[],
): Spreadsheet {
  const {figures, subjects, costOfSales} = reportWords[language];
  const name = nameOf(title, language);
  return {
    name,
    title: titleOf(title, language),
    columns: [
      {heading: name, kind: 'text'},
      {heading: subjects.category, kind: 'text'},
      {heading: periodText(title), kind: 'amount'},
      {heading: periodText(earlier), kind: 'amount'},
    ],
    batches: [
      lines.map(({figure, category, now, before}) => [
        category ? null : figure === 'cost' ? costOfSales : figures[figure],
        category?.name,
        now,
        before,
      ]),
    ],
  };
}

export function reportFileName(
  title: Omit<ReportTitle, 'filterNames'>,
  language: Language,
  format: SheetFormat,
) {
  const {name, from, to} = title;
  const dates = reports[name].snapshot || from === to ? to : `${from} ${to}`;
  return `${nameOf(title, language).replace(NOT_IN_NAMES, ' ')} ${dates}.${format}`;
}
