import type {ReportName} from '@stockslip/core/reports/definitions';
import {
  daysIn,
  lastDays,
  periodBefore,
  type Period,
  type Preset,
} from '@stockslip/core/reports/periods';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/basics/Text';
import {Columns} from '../../../components/screen/Columns';
import {Loaded} from '../../../components/states/Loaded';
import {RetryNotice} from '../../../components/states/RetryNotice';
import {Skeleton} from '../../../components/states/Skeleton';
import {useLayout} from '../../../hooks/useLayout';
import {useAppNavigation} from '../../../navigation/types';
import {usePeriodText} from '../../../parts/reports/usePeriodText';
import {useGetReportQuery} from '../../../services/reportsApi';
import {TrendChart} from '../charts/TrendChart';
import {Indicators} from './Indicators';
import {NetProfit} from './NetProfit';
import {TopSales} from './TopSales';

const Pair = () => (
  <View className="flex-row gap-3">
    <Skeleton className="h-24 flex-1 rounded-card" />
    <Skeleton className="h-24 flex-1 rounded-card" />
  </View>
);

const DashboardSkeleton = () => (
  <>
    <Pair />
    <Pair />
    <Skeleton className="h-[70px] rounded-card" />
    <Skeleton className="h-48 rounded-card" />
  </>
);

const LEAST_TREND_DAYS = 7;

const useFigures = (name: ReportName, period: Period) =>
  useGetReportQuery({params: {name}, query: {...period, limit: 1}});

interface Props {
  period: Period;
  preset?: Preset;
  onRetry: () => void;
}

export function Dashboard({period, preset, onRetry}: Props) {
  const {t} = useTranslation();
  const periodText = usePeriodText();
  const navigation = useAppNavigation();
  // Half a tablet is too narrow for two figures side by side.
  const Halves = useLayout() === 'desk' ? Columns : Fragment;

  const earlier = periodBefore(period, preset);
  const charted =
    daysIn(period) < LEAST_TREND_DAYS
      ? lastDays(LEAST_TREND_DAYS, period.to)
      : period;
  const {currentData: data, error} = useFigures('dashboard', period);
  const before = useFigures('dashboard', earlier).currentData;
  const trend = useFigures('dashboard', charted).currentData;
  const top = useFigures('top-sales', period).currentData;
  const profit = useFigures('profit-and-loss', period).currentData;
  const open = (name: ReportName) =>
    navigation.push('Report', {name, ...period});

  return (
    <Loaded
      query={{data, error, refetch: onRetry}}
      skeleton={<DashboardSkeleton />}
    >
      {({totals}) => (
        <>
          <RetryNotice error={error} onRetry={onRetry} />
          <Halves>
            <>
              <Indicators now={totals} before={before?.totals} onOpen={open} />
              <Text variant="caption" className="-my-1 text-center">
                {t('reports.dashboard.comparedWith', {
                  period: periodText(earlier),
                })}
              </Text>
            </>
            <>
              {trend && (
                <TrendChart
                  figure="sales"
                  days={trend.chart}
                  period={charted}
                  focusFrom={period.from}
                />
              )}
              {top && (
                <TopSales
                  products={top.chart}
                  onPress={() => open('top-sales')}
                />
              )}
            </>
          </Halves>
          {profit && (
            <NetProfit
              totals={profit.totals}
              corrections={totals.corrections}
              onPress={() => open('profit-and-loss')}
            />
          )}
        </>
      )}
    </Loaded>
  );
}
