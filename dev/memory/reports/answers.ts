import {dec, fixed, isZero, sum, ZERO} from '@stockslip/core/numbers/decimal';
import {
  reports,
  SHARES,
  totalsOf,
  type ReportDefinition,
} from '@stockslip/core/reports/definitions';
import type {
  ChartPoint,
  ReportPage,
  ReportRow,
} from '@stockslip/core/reports/page';
import type {ReportRequest} from '@stockslip/core/reports/request';
import {notSupported, pageOf} from '../context';
import {folds} from './folds';
import {namesOf, rowsOf, sorted, written} from './rows';
import {addUp, groupBy, type ReportSource} from './source';

function chartOf(report: ReportDefinition, rows: ReportRow[]): ChartPoint[] {
  const {chart} = report;
  if (chart?.kind !== 'share' && chart?.kind !== 'trend') return [];
  const valueOf = (row: ReportRow) => row[chart.figure] ?? '0';
  if (chart.kind === 'share') {
    return sorted(report, rows, {sort: chart.figure, order: 'desc'})
      .slice(0, SHARES)
      .map(row => ({
        label: namesOf(report, row)[0] ?? null,
        value: valueOf(row),
      }))
      .filter(point => dec(point.value).gt(ZERO));
  }
  return groupBy(
    sorted(report, rows, {sort: 'date', order: 'asc'}),
    row => row.date,
  )
    .map(day => ({
      label: day[0].date ?? null,
      value: fixed(sum(day, valueOf), 'amount'),
    }))
    .filter(point => !isZero(point.value));
}

/** A whole report by plain folds over the entries. It does all its own summing, and so checks the SQL. */
function wholeReport(source: ReportSource, request: ReportRequest) {
  const report = reports[request.name];
  const fold = folds[request.name];
  if (!fold) throw notSupported();
  const {facts, totals} = fold(source, request);
  const all = rowsOf(source, report, facts);
  const kept = new Set(
    sorted(report, all, report.sorting).slice(0, report.top),
  );
  return {
    rows: sorted(
      report,
      all.filter(row => kept.has(row)),
      request,
    ),
    totals: written({...addUp(facts), ...totals}, totalsOf(report)),
    chart: chartOf(report, all),
  };
}

export function reportPage(
  source: ReportSource,
  request: ReportRequest,
  page: {limit: number; cursor?: string},
): ReportPage {
  const {rows, ...whole} = wholeReport(source, request);
  const {items, next} = pageOf(rows, page);
  return {...whole, rows: items, next};
}
