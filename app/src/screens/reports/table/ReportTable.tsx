import type {
  Figure,
  Filters,
  Sort,
  Sorting,
} from '@stockslip/core/reports/columns';
import {reports, type ReportName} from '@stockslip/core/reports/definitions';
import type {ReportRow} from '@stockslip/core/reports/page';
import type {Period} from '@stockslip/core/reports/periods';
import {firstOrderOf} from '@stockslip/core/reports/request';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {ChoiceSheet} from '../../../components/choices/ChoiceSheet';
import {PagedList} from '../../../components/lists/PagedList';
import {EmptyState} from '../../../components/states/EmptyState';
import {ReportChart} from '../charts/ReportChart';
import {reportIcons} from '../reportIcons';
import {useWidth} from '../useWidth';
import {columnsFor, withoutColumn} from './columns';
import {TableHead} from './TableHead';
import {TableRow} from './TableRow';
import {Totals} from './Totals';
import {useOpenRow} from './useOpenRow';
import {useReportPages} from './useReportPages';
import {useRowText} from './useRowText';

const GUTTERS = 2 * 16;
const BORDERS_AND_PADDING = 2 * (1 + 14);
const STICKY_HEAD = [0];
const REVERSED = {asc: 'desc', desc: 'asc'} as const;

interface Props {
  name: ReportName;
  period: Period;
  filters: Filters;
  sorting: Sorting;
  onSort: (sorting: Sorting) => void;
  toolbar: ReactNode;
}

export function ReportTable({
  name,
  period,
  filters,
  sorting,
  onSort,
  toolbar,
}: Props) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const {width, onLayout} = useWidth();
  const [choosingSort, setChoosingSort] = useState(false);
  const report = reports[name];
  const text = useRowText(report);
  const openerOf = useOpenRow(report, period, filters);
  const {summary, rows, ...paging} = useReportPages(
    name,
    {...period, ...filters},
    sorting,
  );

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
    onSort({
      sort,
      order:
        sort === sorting.sort
          ? REVERSED[sorting.order]
          : firstOrderOf(report, sort),
    });
  const dated = period.from < period.to;
  const isNarrowed = report.filters.some(
    filter => filter !== report.needs && filters[filter],
  );

  return (
    <View className="flex-1" onLayout={onLayout}>
      <PagedList<ReportRow | 'head'>
        {...paging}
        joined
        items={rows?.length ? ['head', ...rows] : rows}
        keyOf={(_, index) => String(index)}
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
            {summary && <Totals report={report} totals={summary.totals} />}
            {summary && (
              <ReportChart report={report} period={period} page={summary} />
            )}
          </>
        }
        empty={
          <EmptyState
            icon={reportIcons[name]}
            title={t('reports.empty.title')}
            message={t(
              isNarrowed ? 'reports.empty.filtered' : 'reports.empty.message',
            )}
          />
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
