import {STATEMENTS} from '@stockslip/core/printouts/printout';
import {reports} from '@stockslip/core/reports/definitions';
import {periodBefore} from '@stockslip/core/reports/periods';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/buttons/action';
import {ButtonRow} from '../../components/buttons/ButtonRow';
import {Screen} from '../../components/screen/Screen';
import type {ScreenParams} from '../../navigation/params';
import {StatementPdfButton} from '../../parts/pdf/PdfButton';
import {useReportNames} from '../../parts/reports/useReportNames';
import {reload} from '../../services/api';
import {useAppDispatch} from '../../store/hooks';
import {Dashboard} from './dashboard/Dashboard';
import {ProfitAndLoss} from './profit/ProfitAndLoss';
import {StatementButton} from './slips/StatementButton';
import {useDayEndSlip} from './slips/useDayEndSlip';
import {ReportTable} from './table/ReportTable';
import {Toolbar} from './toolbar/Toolbar';
import {usePeriod} from './toolbar/usePeriod';
import {useExportActions} from './useExportActions';

type Props = ScreenParams['Report'] & {
  /** Further controls, above the period's. */
  children?: ReactNode;
};

/** Any report, drawn from its row in the table of definitions. */
export function Report({name, children, ...opened}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const report = reports[name];
  const dates = usePeriod(report, opened);
  const [filters, setFilters] = useState(opened.filters ?? {});
  const [sorting, setSorting] = useState(report.sorting);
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
  const toolbar = {report, dates, filters, onFilter: setFilters};
  const refresh = () => dispatch(reload(['Reports']));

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
      footer={
        statement &&
        report.needs &&
        filters[report.needs] && (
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
        period={period}
        filters={filters}
        sorting={sorting}
        onSort={setSorting}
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
