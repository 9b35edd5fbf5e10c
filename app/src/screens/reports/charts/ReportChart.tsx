import type {ReportDefinition} from '@stockslip/core/reports/definitions';
import type {ReportPage} from '@stockslip/core/reports/page';
import type {Period} from '@stockslip/core/reports/periods';
import {useRowText} from '../table/useRowText';
import {AgesChart} from './AgesChart';
import {ShareChart} from './ShareChart';
import {TrendChart} from './TrendChart';

interface Props {
  report: ReportDefinition;
  period: Period;
  page: ReportPage;
}

/** One day's bar or one row's share would only repeat the total, and is left out. */
export function hasChart(
  {chart}: ReportDefinition,
  period: Period,
  page: ReportPage,
) {
  if (!chart || page.rows.length === 0) return false;
  return {
    ages: true,
    trend: period.from < period.to,
    share: page.chart.length > 1,
  }[chart.kind];
}

export function ReportChart({report, period, page}: Props) {
  const {nobody} = useRowText(report);
  const {chart} = report;
  if (!chart || !hasChart(report, period, page)) return null;

  switch (chart.kind) {
    case 'ages':
      return <AgesChart totals={page.totals} />;
    case 'trend':
      return (
        <TrendChart figure={chart.figure} days={page.chart} period={period} />
      );
    case 'share':
      return (
        <ShareChart
          figure={chart.figure}
          largest={page.chart.map(({label, value}) => ({
            label: label ?? nobody,
            value,
          }))}
          total={page.totals[chart.figure] ?? '0'}
        />
      );
  }
}
