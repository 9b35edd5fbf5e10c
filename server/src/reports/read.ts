import * as field from '@stockslip/core/api/fields';
import type {
  ReportFigures,
  ReportPage,
  ReportRow,
} from '@stockslip/core/api/reports';
import {isDecimalText} from '@stockslip/core/numbers/decimal';
import {reports, SHARES, totalsOf} from '@stockslip/core/reports/definitions';
import type {ReportPart} from '@stockslip/core/reports/reportSheet';
import {sql} from 'kysely';
import {z} from 'zod';
import {readInBatches} from '../db/batches';
import {readCursor, toPage} from '../db/cursor';
import type {Db} from '../db/database';
import {
  isOfDocuments,
  listing,
  rounded,
  roundedRows,
  type Position,
} from './listing';
import {queries} from './queries';
import type {ReportQuery, Scope, Sql} from './query';

type PlacedRow = ReportRow & {place: Position[1]};

const tables = ({openings, rows, days}: ReportQuery) => sql`
  with ${openings ? sql`openings as (${openings}),` : sql``}
    found as (${rows}),
    summed as ${days ? sql`(${days})` : sql`not materialized (table found)`}`;

function shownRows(
  scope: Scope,
  page: {after?: Position; limit?: number} = {},
) {
  const report = reports[scope.name];
  const all = roundedRows(report);
  const kept = report.top
    ? listing(scope, all, {...report.sorting, limit: report.top})
    : all;
  return listing(scope, kept, {...scope, ...page});
}

function totals({name}: Scope, query: ReportQuery) {
  const columns = totalsOf(reports[name]).map(figure => {
    const exact = query.totals?.[figure] ?? sql`sum(${sql.ref(figure)})`;
    return sql`${rounded(figure, sql`coalesce(${exact}, 0)`)}::text as ${sql.ref(figure)}`;
  });
  return sql`select ${sql.join(columns)} from summed`;
}

function chartPoints(scope: Scope) {
  const report = reports[scope.name];
  const {chart, subjects} = report;
  if (!chart || chart.kind === 'ages') return sql`select where false`;

  const figure = sql.ref(chart.figure);
  if (chart.kind === 'trend') {
    return sql`
      select date as label, ${rounded(chart.figure, sql`sum(${figure})`)}::text as value
      from summed group by date having sum(${figure}) <> 0 order by date`;
  }
  const largest = listing(scope, roundedRows(report), {
    sort: chart.figure,
    order: 'desc',
    limit: SHARES,
  });
  return sql`
    select ${sql.ref(`${subjects[0]}Name`)} as label, ${figure}::text as value
    from (${largest}) largest where ${figure} > 0`;
}

const asArray = (rows: Sql) =>
  sql`(select coalesce(json_agg(item), '[]') from (${rows}) item)`;

function positionSchema({name, sort}: Scope) {
  const text = z.string().refine(value => !value.includes('\0'));
  const figure = z.string().max(40).refine(isDecimalText);
  return z.tuple([
    sort === 'date' ? field.day : sort === 'name' ? text : figure,
    isOfDocuments(reports[name]) ? z.int() : text,
  ]);
}

/** One statement, so that a report's rows are worked out once for its page, totals and chart. */
export async function readPage(
  db: Db,
  scope: Scope,
  {limit, cursor}: {limit: number; cursor?: string},
): Promise<ReportPage> {
  const {name, sort} = scope;
  const after = readCursor(cursor, positionSchema(scope));
  const query = await queries[name](scope, db);
  // As JSON numbers, figures would become floats. Of two equal keys, the later one is read.
  const asText = reports[name].figures.map(
    figure => sql`${sql.ref(figure)}::text`,
  );
  const page = sql`select *, ${sql.join(asText)} from (${shownRows(scope, {after, limit: limit + 1})}) shown`;

  const found = await db
    .selectFrom(
      sql<Omit<ReportPage, 'rows'> & {rows: PlacedRow[]}>`(
        ${tables(query)}
        select ${asArray(page)} as rows, ${asArray(chartPoints(scope))} as chart, to_json(totals) as totals
        from (${totals(scope, query)}) totals
      )`.as('report'),
    )
    .selectAll()
    .executeTakeFirstOrThrow();

  const {items, next} = toPage(found.rows, limit, row => [
    sort === 'name' ? row.place : row[sort],
    row.place,
  ]);
  return {...found, rows: items.map(({place, ...row}) => row), next};
}

export async function* readWhole(
  db: Db,
  scope: Scope,
): AsyncIterable<ReportPart> {
  const query = await queries[scope.name](scope, db);
  for await (const rows of readInBatches(
    db,
    sql<ReportRow>`${tables(query)} ${shownRows(scope)}`,
  ))
    yield {rows};
  const summed =
    await sql<ReportFigures>`${tables(query)} ${totals(scope, query)}`.execute(
      db,
    );
  for (const figures of summed.rows) yield {totals: figures};
}
