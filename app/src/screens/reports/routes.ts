import type {Filters} from '@stockslip/core/reports/columns';
import type {ReportName} from '@stockslip/core/reports/definitions';
import type {Period} from '@stockslip/core/reports/periods';
import type {Screens} from '../../navigation/types';
import {ReportScreen} from './ReportScreen';
import {ReportsScreen} from './ReportsScreen';
import {StatementScreen} from './StatementScreen';

export type ReportsParams = {
  Reports: undefined;
  Report: {name: ReportName; filters?: Filters} & Partial<Period>;
  Statement: {partnerId: string};
};

export const reportsScreens: Screens<ReportsParams> = {
  Reports: ReportsScreen,
  Report: ReportScreen,
  Statement: StatementScreen,
};
