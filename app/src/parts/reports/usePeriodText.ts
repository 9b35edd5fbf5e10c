import type {Day} from '@stockslip/core/dates/calendar';
import type {Period} from '@stockslip/core/reports/periods';
import {useFormat} from '../../hooks/useFormat';
import {useToday} from '../../hooks/useToday';

/** A period in few words: this year's dates go without their year. */
export function usePeriodText() {
  'use memo';
  const format = useFormat();
  const year = useToday().slice(0, 4);
  return ({from, to}: Period) => {
    const day =
      from.startsWith(year) && to.startsWith(year)
        ? format.monthDay
        : format.date;
    return from === to ? day(to) : `${day(from)} – ${day(to)}`;
  };
}

/** The same for one day. */
export function useDayText() {
  'use memo';
  const periodText = usePeriodText();
  return (day: Day) => periodText({from: day, to: day});
}
