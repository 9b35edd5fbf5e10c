import {eachDayOfInterval} from 'date-fns/eachDayOfInterval';
import {eachMonthOfInterval} from 'date-fns/eachMonthOfInterval';
import {eachWeekOfInterval} from 'date-fns/eachWeekOfInterval';
import {eachYearOfInterval} from 'date-fns/eachYearOfInterval';
import {dateToDay, dayToDate, type Day} from '../dates/calendar';
import {dec, isZero, sum, type DecimalSource} from '../numbers/decimal';
import type {ChartPoint} from './page';
import {daysIn, type Period} from './periods';

/** The time that one bar stands for. */
export type BarPeriod = 'day' | 'week' | 'month' | 'year';

const MOST_DAYS = {day: 31, week: 120, month: 731};

const STARTS: Record<BarPeriod, (span: {start: Date; end: Date}) => Date[]> = {
  day: eachDayOfInterval,
  week: span => eachWeekOfInterval(span, {weekStartsOn: 1}),
  month: eachMonthOfInterval,
  year: eachYearOfInterval,
};

function barPeriodFor(days: number): BarPeriod {
  if (days <= MOST_DAYS.day) return 'day';
  if (days <= MOST_DAYS.week) return 'week';
  return days <= MOST_DAYS.month ? 'month' : 'year';
}

/** A period's days, gathered into few enough bars for a phone. A quiet stretch keeps its bar. */
export function trendBars(days: readonly ChartPoint[], period: Period) {
  // A period of many years is usually meant as "everything", so it is cut to when there was trade.
  const {from, to} =
    daysIn(period) > MOST_DAYS.month
      ? {from: days[0]?.label ?? period.to, to: days.at(-1)?.label ?? period.to}
      : period;
  const barPeriod = barPeriodFor(daysIn({from, to}));
  const [, ...laterStarts] = STARTS[barPeriod]({
    start: dayToDate(from),
    end: dayToDate(to),
  }).map(dateToDay);

  const bars = [from, ...laterStarts].map((start: Day, index) => {
    const next = laterStarts[index];
    const within = days.filter(
      ({label}) => label && label >= start && (!next || label < next),
    );
    return {start, value: sum(within, day => day.value)};
  });
  return {barPeriod, bars};
}

/** The rise as a share of what was: 0.12 for 12% up. Null where there was nothing to rise from. */
export const changeFrom = (before: DecimalSource, now: DecimalSource) =>
  isZero(before) ? null : dec(now).minus(before).div(dec(before).abs());
