import type {ReportRow} from '@stockslip/core/api/reports';
import type {Figure, Filters, Sorting} from '@stockslip/core/reports/columns';
import {reports, type ReportName} from '@stockslip/core/reports/definitions';
import type {Period} from '@stockslip/core/reports/periods';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {EmptyState} from '../../../components/EmptyState';
import {PagedList} from '../../../components/PagedList';
import {ReportChart} from '../charts/ReportChart';
import {reportIcons} from '../reportIcons';
import {useWidth} from '../useWidth';
import {layOutTable} from './layout';
import {TableHead} from './TableHead';
import {TableRow} from './TableRow';
import {Totals} from './Totals';
import {useOpenRow} from './useOpenRow';
import {useReportPages} from './useReportPages';
import {useRowText} from './useRowText';

/** The screen's gutters, and the table's borders and padding. */
const MARGINS = 2 * (16 + 1 + 14);
const STICKY_HEAD = [0];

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
  const report = reports[name];
  const text = useRowText(report);
  const openerOf = useOpenRow(report, period, filters);
  const {summary, rows, ...paging} = useReportPages(
    name,
    {...period, ...filters},
    sorting,
  );

  const lengthOf = (figure: Figure) =>
    Math.max(
      ...t(`reports.figures.${figure}`)
        .split(' ')
        .map(word => word.length),
      (rows ?? []).reduce(
        (longest, row) => Math.max(longest, text.figure(row, figure).length),
        0,
      ),
    );
  const layout = layOutTable(report, lengthOf, {
    width: width - MARGINS,
    fontScale,
  });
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
              layout={layout}
              sorting={sorting}
              onSort={onSort}
            />
          ) : (
            <TableRow
              report={report}
              layout={layout}
              row={row}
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
    </View>
  );
}
