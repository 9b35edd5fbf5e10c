import type {Day} from '@stockslip/core/dates/calendar';
import type {Figure} from '@stockslip/core/reports/columns';
import type {ChartPoint} from '@stockslip/core/reports/page';
import {daysIn, type Period} from '@stockslip/core/reports/periods';
import {trendBars} from '@stockslip/core/reports/trend';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/basics/Text';
import {useFormat} from '../../../hooks/useFormat';
import {Bars} from './Bars';
import {ChartCard} from './ChartCard';

interface Props {
  figure: Figure;
  days: ChartPoint[];
  period: Period;
  /** Bars before this day are only there for comparison, and are drawn faint. */
  focusFrom?: Day;
}

export function TrendChart({
  figure,
  days,
  period,
  focusFrom = period.from,
}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {barPeriod, bars} = trendBars(days, period);
  const labelOf = {
    day: daysIn(period) > 7 ? format.monthDay : format.weekday,
    week: format.monthDay,
    month: bars.length > 12 ? format.monthYear : format.month,
    year: (day: Day) => day.slice(0, 4),
  }[barPeriod];
  const span = focusFrom > period.from ? 'lastWeek' : barPeriod;

  return (
    <ChartCard
      title={t(`reports.trend.${span}`, {
        figure: t(`reports.figures.${figure}`),
      })}
    >
      {days.length > 0 ? (
        <Bars
          bars={bars.map(({start, value}) => ({
            label: labelOf(start),
            value,
            faint: start < focusFrom,
          }))}
        />
      ) : (
        <Text tone="muted" className="py-6 text-center">
          {t('reports.trend.none')}
        </Text>
      )}
    </ChartCard>
  );
}
