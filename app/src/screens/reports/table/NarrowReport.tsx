import type {Figure, Sort} from '@stockslip/core/reports/columns';
import type {ReportRow} from '@stockslip/core/reports/page';
import {firstOrderOf} from '@stockslip/core/reports/request';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {ChoiceSheet} from '../../../components/choices/ChoiceSheet';
import {PagedList} from '../../../components/lists/PagedList';
import {pressed} from '../../../components/table/sorting';
import {useWidth} from '../../../hooks/useWidth';
import {ChartChip} from '../charts/ChartChip';
import {hasChart, ReportChart} from '../charts/ReportChart';
import {useChartShown} from '../charts/useChartShown';
import {columnsFor, withoutColumn} from './columns';
import {byIndex, type ReportLayoutProps} from './layout';
import {TableHead} from './TableHead';
import {TableRow} from './TableRow';
import {Totals} from './Totals';
import {useRowText} from './useRowText';

const GUTTERS = 2 * 16;
const BORDERS_AND_PADDING = 2 * (1 + 14);
const STICKY_HEAD = [0];

/** A report on a phone. Figures that have no room for a column go under the row's name. */
export function NarrowReport({
  report,
  period,
  summary,
  items: rows,
  sorting,
  onSort,
  openerOf,
  toolbar,
  lead,
  ...paging
}: ReportLayoutProps) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const {width, onLayout} = useWidth();
  const [choosingSort, setChoosingSort] = useState(false);
  const text = useRowText(report);
  const chart = useChartShown();

  const lengthOf = (figure: Figure) =>
    (rows ?? []).reduce(
      (longest, row) => Math.max(longest, text.figure(row, figure).length),
      t(`reports.figures.${figure}`).length,
    );
  const tableWidth = Math.max(0, width - GUTTERS);
  const columns = columnsFor(report, lengthOf, {
    width: tableWidth - BORDERS_AND_PADDING,
    fontScale,
  });
  const sortBy = (sort: Sort) =>
    onSort(pressed(sorting, sort, firstOrderOf(report, sort)));
  const dated = period.from < period.to;

  return (
    <View className="flex-1" onLayout={onLayout}>
      <PagedList<ReportRow | 'head'>
        {...paging}
        joined
        items={rows?.length ? ['head', ...rows] : rows}
        keyOf={byIndex}
        stickyHeaderIndices={rows?.length ? STICKY_HEAD : undefined}
        renderItem={(row, index) =>
          row === 'head' ? (
            <TableHead
              report={report}
              columns={columns}
              tableWidth={tableWidth}
              dated={dated}
              sorting={sorting}
              onSort={sortBy}
              onMoreSorts={() => setChoosingSort(true)}
            />
          ) : (
            <TableRow
              report={report}
              columns={columns}
              row={row}
              dated={dated}
              last={index === rows?.length}
              onPress={openerOf(row)}
            />
          )
        }
        header={
          <>
            {toolbar}
            {lead}
            {summary && (
              <Totals report={report} totals={summary.totals}>
                {hasChart(report, period, summary) && <ChartChip {...chart} />}
              </Totals>
            )}
            {summary && chart.shown && (
              <ReportChart report={report} period={period} page={summary} />
            )}
          </>
        }
      />
      <ChoiceSheet<Sort>
        visible={choosingSort}
        title={t('reports.sort')}
        options={withoutColumn(report, columns).map(value => ({
          value,
          label: t(`reports.figures.${value}`),
        }))}
        value={sorting.sort}
        onChange={sortBy}
        onClose={() => setChoosingSort(false)}
      />
    </View>
  );
}
