import {startOfISOWeek} from 'date-fns/startOfISOWeek';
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
export type Preset = (typeof PRESETS)[number];

const firstOfMonth = (day: Day): Day => `${day.slice(0, 7)}-01`;

function monthBefore(day: Day): Period {
  const to = shiftDay(firstOfMonth(day), -1);
  return {from: firstOfMonth(to), to};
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
      return monthBefore(today);
    case 'thisYear':
      return {from: `${today.slice(0, 4)}-01-01`, to: today};
  }
}

/**
 * What a period is compared with. A week, month or year so far is set against
 * the same days of the one before, and chosen dates against as many days before.
 */
export function periodBefore(period: Period, preset?: Preset): Period {
  const moved = (move: (day: Day) => Day) => ({
    from: move(period.from),
    to: move(period.to),
  });
  const monthsBack = (months: number) =>
    moved(day => dateToDay(subMonths(dayToDate(day), months)));

  switch (preset) {
    case 'thisWeek':
      return moved(day => shiftDay(day, -7));
    case 'thisMonth':
      return monthsBack(1);
    case 'lastMonth':
      return monthBefore(period.from);
    case 'thisYear':
      return monthsBack(12);
    default:
      return moved(day => shiftDay(day, -daysIn(period)));
  }
}
