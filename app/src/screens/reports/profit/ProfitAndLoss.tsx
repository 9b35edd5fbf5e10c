import type {ReportFigures} from '@stockslip/core/reports/page';
import type {Period} from '@stockslip/core/reports/periods';
import {profitStatement} from '@stockslip/core/reports/profitStatement';
import {View} from 'react-native';
import {FigureCard} from '../../../components/cards/FigureCard';
import {Loaded} from '../../../components/states/Loaded';
import {RetryNotice} from '../../../components/states/RetryNotice';
import {Skeleton} from '../../../components/states/Skeleton';
import {useWholeReportQuery} from '../../../services/reportsApi';
import {useComparedFigures} from '../useComparedFigures';
import {StatementTable} from './StatementTable';

const skeleton = (
  <>
    <Skeleton className="h-24 rounded-card" />
    <Skeleton className="h-80 rounded-card" />
  </>
);

function Profits({now, before}: Record<'now' | 'before', ReportFigures>) {
  const {card, margin} = useComparedFigures(now, before);
  return (
    <View className="flex-row flex-wrap gap-3">
      <FigureCard {...card('netProfit')} />
      <FigureCard {...card('grossProfit')} {...margin} />
    </View>
  );
}

const useProfit = (selection: Period) =>
  useWholeReportQuery({name: 'profit-and-loss', selection});

interface Props {
  period: Period;
  earlier: Period;
  onRetry: () => void;
}

export function ProfitAndLoss({period, earlier, onRetry}: Props) {
  const {currentData: now, error: errorNow} = useProfit(period);
  const {currentData: before, error: errorBefore} = useProfit(earlier);
  const error = errorNow ?? errorBefore;

  return (
    <Loaded
      query={{data: now && before && {now, before}, error, refetch: onRetry}}
      skeleton={skeleton}
    >
      {both => (
        <>
          <RetryNotice error={error} onRetry={onRetry} />
          <Profits now={both.now.totals} before={both.before.totals} />
          <StatementTable
            lines={profitStatement(both.now, both.before)}
            period={period}
            earlier={earlier}
          />
        </>
      )}
    </Loaded>
  );
}
