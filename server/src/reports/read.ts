import * as field from '@stockslip/core/checks/fields';
import {isDecimalText} from '@stockslip/core/numbers/decimal';
import {reports, SHARES, totalsOf} from '@stockslip/core/reports/definitions';
import type {
  ReportFigures,
  ReportPage,
  ReportRow,
} from '@stockslip/core/reports/page';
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
  type ReportCursor,
} from './listing';
import {queries} from './queries';
import type {ReportQuery, ReportScope, Sql} from './query';

type PlacedRow = ReportRow & {place: ReportCursor[1]};

/** `found` has the rows as they are summed, and `listed` as they are shown. Totals are taken from `summed`. */
function tables(
  scope: ReportScope,
  {openings, whole, rows, days}: ReportQuery,
) {
  const report = reports[scope.name];
  const all = roundedRows(report);
  const top =
    report.top && listing(scope, all, {...report.sorting, limit: report.top});
  return sql`
    with ${openings ? sql`openings as (${openings}),` : sql``}
      ${whole ? sql`whole as (${whole}),` : sql``}
      ${days ? sql`days as (${days}),` : sql``}
      found as (${rows}),
      listed as ${top ? sql`(${top})` : sql`not materialized (${all})`},
      summed as not materialized (table ${days ? sql`days` : sql`found`})`;
}

const listed = sql`table listed`;

function totals({name}: ReportScope, query: ReportQuery) {
  const columns = totalsOf(reports[name]).map(figure => {
    const exact = query.totals?.[figure] ?? sql`sum(${sql.ref(figure)})`;
    return sql`${rounded(figure, sql`coalesce(${exact}, 0)`)}::text as ${sql.ref(figure)}`;
  });
  return sql`select ${sql.join(columns)} from summed`;
}

function chartPoints(
  scope: ReportScope,
  {after, limit}: {after?: ReportCursor; limit: number},
) {
  const report = reports[scope.name];
  const {chart, subjects} = report;
  if (!chart || chart.kind === 'ages') return sql`select where false`;

  const figure = sql.ref(chart.figure);
  if (chart.kind === 'trend') {
    return sql`
      select date as label, ${rounded(chart.figure, sql`sum(${figure})`)}::text as value
      from summed group by date having sum(${figure}) <> 0 order by date`;
  }
  // Usually the largest rows head the page, and need not be found again.
  const headsPage =
    !after &&
    limit >= SHARES &&
    scope.sort === chart.figure &&
    scope.order === 'desc';
  const largest = headsPage
    ? sql`table page limit ${SHARES}`
    : listing(scope, listed, {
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

function positionSchema({name, sort}: ReportScope) {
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
  scope: ReportScope,
  {limit, cursor}: {limit: number; cursor?: string},
): Promise<ReportPage> {
  const {name, sort} = scope;
  const after = readCursor(cursor, positionSchema(scope));
  const query = await queries[name](scope, db);
  // As JSON numbers, figures would become floats. Of two equal keys, the later one is read.
  const asText = reports[name].figures.map(
    figure => sql`${sql.ref(figure)}::text`,
  );
  const page = listing(scope, listed, {...scope, after, limit: limit + 1});
  const rows = sql`select *, ${sql.join(asText)} from page`;
  const chart = chartPoints(scope, {after, limit});

  const found = await db
    .selectFrom(
      sql<Omit<ReportPage, 'rows'> & {rows: PlacedRow[]}>`(
        ${tables(scope, query)}, page as (${page})
        select ${asArray(rows)} as rows, ${asArray(chart)} as chart, to_json(totals) as totals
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

async function totalsBy(db: Db, scope: ReportScope, query: ReportQuery) {
  const {rows} =
    await sql<ReportFigures>`${tables(scope, query)} ${totals(scope, query)}`.execute(
      db,
    );
  return rows[0]!;
}

export const readTotals = async (db: Db, scope: ReportScope) =>
  totalsBy(db, scope, await queries[scope.name](scope, db));

export async function* readWhole(
  db: Db,
  scope: ReportScope,
): AsyncIterable<ReportPart> {
  const query = await queries[scope.name](scope, db);
  for await (const rows of readInBatches(
    db,
    sql<ReportRow>`${tables(scope, query)} ${listing(scope, listed, scope)}`,
  ))
    yield {rows};
  yield {totals: await totalsBy(db, scope, query)};
}

/** For a report with few rows. */
export async function readAtOnce(db: Db, scope: ReportScope) {
  const all: Pick<ReportPage, 'rows' | 'totals'> = {rows: [], totals: {}};
  for await (const part of readWhole(db, scope)) {
    if ('rows' in part) all.rows.push(...part.rows);
    else all.totals = part.totals;
  }
  return all;
}
