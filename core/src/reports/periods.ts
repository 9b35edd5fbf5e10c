import {differenceInCalendarMonths} from 'date-fns/differenceInCalendarMonths';
import {startOfISOWeek} from 'date-fns/startOfISOWeek';
import {startOfQuarter} from 'date-fns/startOfQuarter';
import {subMonths} from 'date-fns/subMonths';
import {
  dateToDay,
  daysBetween,
  dayToDate,
  shiftDay,
  type Day,
} from '../dates/calendar';

/** Both ends are included. */
export interface Period {
  from: Day;
  to: Day;
}

export const PRESETS = [
  'today',
  'yesterday',
  'thisWeek',
  'thisMonth',
  'lastMonth',
  'thisYear',
] as const;

/** The periods that accounts and tax returns are made for. */
export const ACCOUNTING_PRESETS = [
  'thisMonth',
  'lastMonth',
  'lastQuarter',
  'thisYear',
  'lastYear',
] as const;

export type Preset = (typeof PRESETS | typeof ACCOUNTING_PRESETS)[number];

const firstOfMonth = (day: Day): Day => `${day.slice(0, 7)}-01`;

const firstOfYear = (day: Day): Day => `${day.slice(0, 4)}-01-01`;

const monthsEarlier = (day: Day, months: number) =>
  dateToDay(subMonths(dayToDate(day), months));

/** So many whole months, ending just before the first day of another. */
const monthsUpTo = (first: Day, months: number): Period => ({
  from: monthsEarlier(first, months),
  to: shiftDay(first, -1),
});

/** None, unless the period begins and ends with a month. */
export function wholeMonthsIn({from, to}: Period) {
  const next = shiftDay(to, 1);
  return [from, next].every(day => day === firstOfMonth(day))
    ? differenceInCalendarMonths(dayToDate(next), dayToDate(from))
    : 0;
}

export const daysIn = ({from, to}: Period) => daysBetween(from, to) + 1;

export const lastDays = (days: number, to: Day): Period => ({
  from: shiftDay(to, 1 - days),
  to,
});

export function periodOf(preset: Preset, today: Day): Period {
  switch (preset) {
    case 'today':
      return lastDays(1, today);
    case 'yesterday':
      return lastDays(1, shiftDay(today, -1));
    case 'thisWeek':
      return {from: dateToDay(startOfISOWeek(dayToDate(today))), to: today};
    case 'thisMonth':
      return {from: firstOfMonth(today), to: today};
    case 'lastMonth':
      return monthsUpTo(firstOfMonth(today), 1);
    case 'lastQuarter':
      return monthsUpTo(dateToDay(startOfQuarter(dayToDate(today))), 3);
    case 'thisYear':
      return {from: firstOfYear(today), to: today};
    case 'lastYear':
      return monthsUpTo(firstOfYear(today), 12);
  }
}

/**
 * What a period is compared with. A week, month or year so far is set against
 * the same days of the one before, whole months against as many months before,
 * and other dates against as many days.
 */
export function periodBefore(period: Period, preset?: Preset): Period {
  const moved = (move: (day: Day) => Day) => ({
    from: move(period.from),
    to: move(period.to),
  });
  const monthsBack = (months: number) =>
    moved(day => monthsEarlier(day, months));

  switch (preset) {
    case 'thisWeek':
      return moved(day => shiftDay(day, -7));
    case 'thisMonth':
      return monthsBack(1);
    case 'thisYear':
      return monthsBack(12);
  }
  const months = wholeMonthsIn(period);
  return months
    ? monthsUpTo(period.from, months)
    : moved(day => shiftDay(day, -daysIn(period)));
}
