import {STATEMENTS} from '@stockslip/core/printouts/printout';
import type {Filters} from '@stockslip/core/reports/columns';
import {reports, type ReportName} from '@stockslip/core/reports/definitions';
import {periodBefore} from '@stockslip/core/reports/periods';
import {firstOrderOf, sortsOf} from '@stockslip/core/reports/request';
import {type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/buttons/action';
import {ButtonRow} from '../../components/buttons/ButtonRow';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import type {ReportView} from '../../navigation/views';
import {StatementPdfButton} from '../../parts/pdf/PdfButton';
import {useDayEndSlip} from '../../parts/reports/useDayEndSlip';
import {useReportNames} from '../../parts/reports/useReportNames';
import {reload} from '../../services/api';
import {useAppDispatch} from '../../store/hooks';
import {Dashboard} from './dashboard/Dashboard';
import {ProfitAndLoss} from './profit/ProfitAndLoss';
import {reportIcons} from './reportIcons';
import {StatementButton} from './StatementButton';
import {ReportTable} from './table/ReportTable';
import {Toolbar} from './toolbar/Toolbar';
import {usePeriod} from './toolbar/usePeriod';
import {UnpaidBills} from './UnpaidBills';
import {useExportActions} from './useExportActions';

interface Props {
  name: ReportName;
  view: ReportView;
  onChange: (view: ReportView) => void;
  /** Further controls, above the period's. */
  children?: ReactNode;
}

/** Any report, drawn from its row in the table of definitions. */
export function Report({name, view, onChange, children}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const report = reports[name];
  const dates = usePeriod(report, view, onChange);
  const {filters = {}, sort} = view;
  const sorting =
    sort && sortsOf(report).includes(sort)
      ? {sort, order: view.order ?? firstOrderOf(report, sort)}
      : report.sorting;
  const {period} = dates;
  const earlier = periodBefore(period, dates.preset);
  const isProfit = name === 'profit-and-loss';
  const exports = useExportActions(name, {
    ...period,
    ...filters,
    ...sorting,
    ...(isProfit && {beforeFrom: earlier.from, beforeTo: earlier.to}),
  });
  const dayEnd = useDayEndSlip();

  const title = useReportNames().titleOf(name);
  const statement = STATEMENTS.find(each => each === name);
  const toolbar = {
    report,
    dates,
    filters,
    onFilter: (chosen: Filters) => onChange({filters: chosen}),
  };
  const refresh = () => dispatch(reload(['Reports']));

  if (report.needs && !filters[report.needs]) {
    return (
      <Screen title={title}>
        <Toolbar {...toolbar} />
        <EmptyState
          icon={reportIcons[name]}
          title={t(
            report.side
              ? `bills.choose.${report.side}`
              : 'bills.choose.account',
          )}
          message={t('bills.choose.hint')}
        />
      </Screen>
    );
  }

  if (isProfit) {
    return (
      <Screen title={title} menu={exports} onRefresh={refresh}>
        <Toolbar {...toolbar} />
        <ProfitAndLoss period={period} earlier={earlier} onRetry={refresh} />
      </Screen>
    );
  }

  if (name === 'dashboard') {
    const printDayEnd: Action = {
      label: t('reports.dayEnd.title'),
      icon: 'print-outline',
      onPress: () => dayEnd.open(period.to),
    };
    return (
      <Screen
        title={title}
        menu={[printDayEnd, ...exports]}
        span="page"
        onRefresh={refresh}
      >
        <Toolbar {...toolbar} />
        <Dashboard period={period} preset={dates.preset} onRetry={refresh} />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      menu={exports}
      scroll={false}
      span="full"
      footer={
        statement && (
          <ButtonRow>
            <StatementPdfButton
              name={statement}
              selection={{...period, ...filters}}
            />
            {filters.partnerId ? (
              <StatementButton
                name={name}
                partnerId={filters.partnerId}
                period={period}
              />
            ) : null}
          </ButtonRow>
        )
      }
    >
      <ReportTable
        name={name}
        title={title}
        period={period}
        filters={filters}
        sorting={sorting}
        onSort={onChange}
        lead={
          statement &&
          report.side &&
          filters.partnerId && (
            <UnpaidBills
              partnerId={filters.partnerId}
              side={report.side}
              to={period.to}
            />
          )
        }
        toolbar={
          <>
            {children}
            <Toolbar {...toolbar} />
          </>
        }
      />
    </Screen>
  );
}
