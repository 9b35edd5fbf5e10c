import {
  isRecordSubject,
  placesOf,
  type Figure,
  type Sorting,
  type RecordSubject,
} from '@stockslip/core/reports/columns';
import {
  hasCorrections,
  reports,
  type ReportDefinition,
} from '@stockslip/core/reports/definitions';
import {sql} from 'kysely';
import type {ReportScope, Sql} from './query';

/** Where each subject's record is, and what a row shows of it. */
const RECORDS: Record<RecordSubject, {table: string; shows: Sql}> = {
  document: {
    table: 'documents',
    shows: sql`document.number, document.type, document.refund`,
  },
  product: {
    table: 'products',
    shows: sql`product.code as product_code, product.name as product_name, product.unit`,
  },
  partner: {table: 'partners', shows: sql`partner.name as partner_name`},
  warehouse: {
    table: 'warehouses',
    shows: sql`warehouse.name as warehouse_name`,
  },
  account: {table: 'accounts', shows: sql`account.name as account_name`},
  category: {table: 'categories', shows: sql`category.name as category_name`},
  taxRate: {
    table: 'tax_rates',
    shows: sql`tax_rate.name as tax_rate_name, tax_rate.percent::text`,
  },
};

/** A row's sorted value, and its `place` among rows with the same. */
export type ReportCursor = [value: string, place: string | number];

export const isOfDocuments = (report: ReportDefinition) =>
  report.subjects.includes('document');

export const rounded = (figure: Figure, exact: Sql) =>
  sql`round(${exact}, ${sql.lit(placesOf(figure))})`;

const recordsOf = (report: ReportDefinition) =>
  report.subjects.filter(isRecordSubject);

/** No ledger holds a price, so it is looked up with the names, by the row's `line_no`. */
const isPriced = (report: ReportDefinition) =>
  report.subjects.includes('price');

const LINE_TERMS = sql`line.price::text, coalesce(line.price_factor, line.factor)::text as price_per, line.discount::text,
  line.amount <> line.net as price_with_tax`;

const identityOf = (report: ReportDefinition) => [
  ...report.subjects
    .filter(subject => subject !== 'price')
    .map(subject => (isRecordSubject(subject) ? `${subject}Id` : subject)),
  ...(hasCorrections(report) ? ['correction'] : []),
];

const ofRow = (column: string) => sql.ref(`r.${column}`);

/** The rows of `found`, rounded. A document is always listed, and a sum only if it comes to something. */
export function roundedRows(report: ReportDefinition) {
  const kept = [
    ...identityOf(report),
    ...(isOfDocuments(report) ? ['place'] : []),
    ...(isPriced(report) ? ['lineNo'] : []),
  ];
  const figures = report.figures.map(
    figure => sql`${rounded(figure, sql.ref(figure))} as ${sql.ref(figure)}`,
  );
  const anyFigure = sql.join(
    report.figures.map(figure => sql`${sql.ref(figure)} <> 0`),
    sql` or `,
  );
  return sql`
    select ${sql.join([...kept.map(sql.ref), ...figures])}
    from found where ${isOfDocuments(report) ? sql`true` : anyFigure}`;
}

/** By name, and then by id, which makes it unique. Names are cut so that a cursor stays short. */
function alphabeticalPlace(report: ReportDefinition) {
  const names = recordsOf(report).map(
    subject => sql`left(${sql.id(subject, 'sortName')}, 80)`,
  );
  return sql`concat(${sql.join([...names, ...identityOf(report).map(ofRow)], sql`, chr(1), `)}) collate "C"`;
}

/**
 * Rows with their names, in order, from just after a position. Rows that tie
 * are in posting order if they are documents, and otherwise alphabetical.
 */
export function listing(
  scope: ReportScope,
  rows: Sql,
  {sort, order, after, limit}: Sorting & {after?: ReportCursor; limit?: number},
) {
  const report = reports[scope.name];
  const ofDocuments = isOfDocuments(report);
  const place = ofDocuments ? ofRow('place') : alphabeticalPlace(report);
  const placeOrder = ofDocuments ? order : 'asc';
  const value = sort === 'name' ? place : ofRow(sort);

  const beyond = {asc: sql`>`, desc: sql`<`};
  const [fromValue, pastValue, pastPlace] = after
    ? [
        sql`${value} ${beyond[order]}= ${after[0]}`,
        sql`${value} ${beyond[order]} ${after[0]}`,
        sql`${place} ${beyond[placeOrder]} ${after[1]}`,
      ]
    : [sql`true`, sql`true`, sql`true`];
  const byValue = sql`order by ${value} ${sql.raw(order)}`;
  const page = sql`
    where ${fromValue} and (${pastValue} or ${pastPlace})
    ${byValue}, ${place} ${sql.raw(placeOrder)} limit ${limit ?? null}`;

  /** Gets as near to the page as is possible without names, so that few are looked up and few rows sorted. */
  function narrowed() {
    if (!limit || sort === 'name') return sql``;
    if (ofDocuments) return page;
    const lastValue = sql`(select ${value} from (${rows}) r where ${pastValue} ${byValue} offset ${limit - 1} limit 1)`;
    return sql`where ${fromValue} and (${value} ${beyond[order]} ${lastValue}) is not true ${byValue}`;
  }

  const records = recordsOf(report);
  const joins = records.map(
    subject => sql`
      left join ${sql.table(RECORDS[subject].table)} ${sql.id(subject)}
        on ${sql.id(subject, 'companyId')} = ${scope.companyId} and ${sql.id(subject, 'id')} = ${ofRow(`${subject}Id`)}`,
  );
  const columns = [
    ...[...identityOf(report), ...report.figures].map(ofRow),
    ...records.map(subject => RECORDS[subject].shows),
  ];
  if (isPriced(report)) {
    joins.push(sql`
      left join document_lines line
        on (line.company_id, line.document_id, line.line_no) = (${scope.companyId}, r.document_id, r.line_no)`);
    columns.push(LINE_TERMS);
  }
  return sql`
    select ${sql.join(columns)}, ${place} as place
    from (select * from (${rows}) r ${narrowed()}) r ${sql.join(joins, sql``)}
    ${page}`;
}
