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
import type {SheetCell, Spreadsheet, SheetColumn, SheetFormat} from './sheet';
import {en, type ReportWords} from './words/en';
import {es} from './words/es';
import {zh} from './words/zh';

const WORDS: Record<Language, ReportWords> = {en, zh, es};

interface Column extends SheetColumn {
  cell(row: ReportRow): SheetCell;
}

const text = (heading: string, cell: Column['cell']): Column => ({
  heading,
  kind: 'text',
  cell,
});

function columnsOf(report: ReportDefinition, words: ReportWords): Column[] {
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
    ['product', text(words.code, row => row.productCode)],
    ['product', text(subjects.product, row => row.productName)],
    ['product', text(words.unit, row => row.unit)],
  ];
  const note = text(words.note, row =>
    row.correction ? words.correction : null,
  );

  return [
    ...bySubject
      .filter(([subject]) => report.subjects.includes(subject))
      .map(([, column]) => column),
    ...totalsOf(report).map((figure): Column => ({
      heading: words.figures[figure],
      kind: kindOf(figure),
      cell: row => row[figure],
    })),
    ...(hasCorrections(report) ? [note] : []),
  ];
}

/** A whole report as it is read: its rows in batches, and last its totals. */
export type ReportPart = {rows: ReportRow[]} | {totals: ReportFigures};

/** Which report a sheet holds, and whose. */
export interface ReportTitle extends Period {
  name: ReportName;
  company: {name: string; currency: string};
  /** The name of the record that each filter picks. */
  filterNames: Filters;
}

function titleOf(
  {name, company, from, to, filterNames}: ReportTitle,
  words: ReportWords,
) {
  const {side, snapshot} = reports[name];
  const {subjects, colon} = words;
  const labels: Required<Filters> = {
    warehouseId: subjects.warehouse,
    partnerId: side ? words.partners[side] : subjects.partner,
    productId: subjects.product,
    salespersonId: words.salesperson,
    accountId: subjects.account,
    categoryId: subjects.category,
  };
  return [
    company.name,
    words.names[name],
    ...FILTERS.filter(filter => filterNames[filter]).map(
      filter => labels[filter] + colon + filterNames[filter],
    ),
    snapshot || from === to
      ? subjects.date + colon + to
      : `${words.dates}${colon}${from} – ${to}`,
    words.currency + colon + company.currency,
  ];
}

export function reportSheet(
  title: ReportTitle,
  language: Language,
  parts: AsyncIterable<ReportPart> | Iterable<ReportPart>,
): Spreadsheet {
  const {name} = title;
  const report = reports[name];
  const words = WORDS[language];
  const columns = columnsOf(report, words);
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
    name: words.names[name],
    title: titleOf(title, words),
    columns,
    batches: batches(),
  };
}

export function reportFileName(
  {name, from, to}: Period & {name: ReportName},
  language: Language,
  format: SheetFormat,
) {
  const dates = reports[name].snapshot || from === to ? to : `${from} ${to}`;
  return `${WORDS[language].names[name]} ${dates}.${format}`;
}
