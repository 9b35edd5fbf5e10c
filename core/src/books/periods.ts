import {invalid, Refusal} from '../api/errors';
import {dayIn, type Day} from '../dates/calendar';
import type {Occasion} from './change';

export const todayOf = ({company, now}: Occasion) =>
  dayIn(company.timeZone, now);

export function requireOpenPeriod(
  {company: {closedThrough}}: Occasion,
  date: Day,
) {
  if (closedThrough && date <= closedThrough) {
    throw new Refusal(
      'period_locked',
      `The books are closed through ${closedThrough}`,
      {closedThrough},
    );
  }
}

export function requireClosable(occasion: Occasion, closedThrough: Day | null) {
  if (closedThrough && closedThrough > todayOf(occasion))
    throw invalid({closedThrough: 'future_date'});
}
