import {dec, isZero, ZERO} from '@stockslip/core/numbers/decimal';
import {
  placesOf,
  type Figure,
  type Sorting,
} from '@stockslip/core/reports/columns';
import {
  hasCorrections,
  type ReportDefinition,
} from '@stockslip/core/reports/definitions';
import type {ReportFigures, ReportRow} from '@stockslip/core/reports/page';
import {sortNameOf} from '@stockslip/server/records/pinyin';
import {byBytes} from '../recordStore';
import {
  addUp,
  groupBy,
  type About,
  type Fact,
  type Figures,
  type ReportSource,
} from './source';

const SUBJECTS = [
  'date',
  'document',
  'product',
  'partner',
  'category',
  'warehouse',
  'account',
] as const;

const subjectsOf = (report: ReportDefinition) =>
  report.subjects.flatMap(
    subject => SUBJECTS.find(known => known === subject) ?? [],
  );

export const written = (
  figures: Figures,
  wanted: readonly Figure[],
): ReportFigures =>
  Object.fromEntries(
    wanted.map(figure => [
      figure,
      dec(figures[figure] ?? ZERO)
        .round(placesOf(figure))
        .toFixed(placesOf(figure)),
    ]),
  );

function describe(
  {books, records}: ReportSource,
  about: About,
  subject: (typeof SUBJECTS)[number],
): ReportRow {
  if (subject === 'date') return {date: about.date};
  const id = about[`${subject}Id`] ?? '';
  switch (subject) {
    case 'document': {
      const {number, type, refund} = books.documents.get(id) ?? {};
      return {documentId: id, number, type, refund};
    }
    case 'product': {
      const {code, name, unit} = records.products.get(id) ?? {};
      return {productId: id, productCode: code, productName: name, unit};
    }
    case 'partner':
      return {
        partnerId: id || null,
        partnerName: records.partners.get(id)?.name ?? null,
      };
    case 'category':
      return {
        categoryId: id || null,
        categoryName: records.categories.get(id)?.name ?? null,
      };
    case 'warehouse':
      return {warehouseId: id, warehouseName: records.warehouses.get(id)?.name};
    case 'account':
      return {accountId: id, accountName: records.accounts.get(id)?.name};
  }
}

export const namesOf = (report: ReportDefinition, row: ReportRow) =>
  subjectsOf(report).flatMap(subject =>
    subject === 'date' || subject === 'document'
      ? []
      : [row[`${subject}Name`] ?? null],
  );

const compareDates = (a: ReportRow, b: ReportRow) =>
  byBytes(a.date ?? '', b.date ?? '');

function compareNames(report: ReportDefinition, a: ReportRow, b: ReportRow) {
  const nameOf = (row: ReportRow) =>
    namesOf(report, row)
      .map(name => sortNameOf(name ?? ''))
      .join('\u0001');
  return (
    byBytes(nameOf(a), nameOf(b)) ||
    compareDates(a, b) ||
    Number(a.correction) - Number(b.correction)
  );
}

/** Documents come newest first, and other rows alphabetically. */
export function rowsOf(
  source: ReportSource,
  report: ReportDefinition,
  facts: Fact[],
): ReportRow[] {
  const ofDocuments = report.subjects.includes('document');
  const keyOf = ({about}: Fact) =>
    [
      ...subjectsOf(report).map(subject =>
        subject === 'date' ? about.date : about[`${subject}Id`],
      ),
      about.isCorrection,
      ofDocuments && about.lineNo,
    ].join();
  const posting = new Map(
    [...source.books.documents.keys()].map((id, index) => [id, index]),
  );
  const postingOf = ({about}: Fact) => posting.get(about.documentId ?? '') ?? 0;

  const rows = groupBy(facts, keyOf)
    .map((group): Fact => ({about: group[0].about, figures: addUp(group)}))
    .filter(
      ({figures}) =>
        ofDocuments ||
        report.figures.some(figure => !isZero(figures[figure] ?? ZERO)),
    )
    .sort(
      (a, b) =>
        postingOf(b) - postingOf(a) ||
        (a.about.lineNo ?? 0) - (b.about.lineNo ?? 0),
    )
    .map(({about, figures}): ReportRow =>
      Object.assign(
        written(figures, report.figures),
        hasCorrections(report) && {correction: about.isCorrection ?? false},
        ...subjectsOf(report).map(subject => describe(source, about, subject)),
      ),
    );
  return ofDocuments ? rows : rows.sort((a, b) => compareNames(report, a, b));
}

/** Takes rows as `rowsOf` gives them, which decides between those that tie. */
export function sorted(
  report: ReportDefinition,
  rows: ReportRow[],
  {sort, order}: Sorting,
) {
  const ascending = (a: ReportRow, b: ReportRow) => {
    if (sort === 'name') return compareNames(report, a, b);
    return sort === 'date'
      ? compareDates(a, b)
      : dec(a[sort] ?? ZERO).cmp(b[sort] ?? ZERO);
  };
  if (order === 'desc') return [...rows].sort((a, b) => ascending(b, a));
  return (
    report.subjects.includes('document') ? [...rows].reverse() : [...rows]
  ).sort(ascending);
}
