import type {Filters, Sorting} from '@stockslip/core/reports/columns';
import {reports, type ReportName} from '@stockslip/core/reports/definitions';
import type {Period} from '@stockslip/core/reports/periods';
import {type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/states/EmptyState';
import {useWide} from '../../../hooks/useLayout';
import {reportIcons} from '../reportIcons';
import {NarrowReport} from './NarrowReport';
import {useOpenRow} from './useOpenRow';
import {useReportPages} from './useReportPages';
import {WideReport} from './WideReport';

interface Props {
  name: ReportName;
  title: string;
  period: Period;
  filters: Filters;
  sorting: Sorting;
  onSort: (sorting: Sorting) => void;
  toolbar: ReactNode;
  lead?: ReactNode;
}

export function ReportTable({
  name,
  title,
  period,
  filters,
  sorting,
  onSort,
  toolbar,
  lead,
}: Props) {
  const {t} = useTranslation();
  const wide = useWide();
  const report = reports[name];
  const openerOf = useOpenRow(report, period, filters);
  const {summary, rows, ...paging} = useReportPages(
    name,
    {...period, ...filters},
    sorting,
  );

  const isNarrowed = report.filters.some(
    filter => filter !== report.needs && filters[filter],
  );

  const empty = (
    <EmptyState
      icon={reportIcons[name]}
      title={t('reports.empty.title')}
      message={t(
        isNarrowed ? 'reports.empty.filtered' : 'reports.empty.message',
      )}
    />
  );
  const layout = {
    ...paging,
    items: rows,
    summary,
    report,
    period,
    sorting,
    onSort,
    openerOf,
    toolbar,
    lead,
    empty,
  };

  return wide ? (
    <WideReport
      {...layout}
      title={title}
      filteredBy={{...period, ...filters}}
    />
  ) : (
    <NarrowReport {...layout} />
  );
}
