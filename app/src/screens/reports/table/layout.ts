import type {Sorting} from '@stockslip/core/reports/columns';
import type {ReportDefinition} from '@stockslip/core/reports/definitions';
import type {ReportPage, ReportRow} from '@stockslip/core/reports/page';
import type {Period} from '@stockslip/core/reports/periods';
import type {ReactNode} from 'react';
import type {ListProps} from '../../../components/lists/ListFrame';

/** What a report is drawn from, on a phone or in a wide window. */
export interface ReportLayoutProps extends Omit<ListProps<ReportRow>, 'keyOf'> {
  /** What is read before the rows, such as a statement's unpaid bills. */
  lead?: ReactNode;
  report: ReportDefinition;
  period: Period;
  /** The first page, which has the totals and the chart. */
  summary?: ReportPage;
  sorting: Sorting;
  onSort: (sorting: Sorting) => void;
  openerOf: (row: ReportRow) => (() => void) | undefined;
}

export const byIndex = (_: unknown, index: number) => String(index);
