import {invalid, Refusal, type FieldProblems} from '../api/errors';
import {dayIn, shiftDay, type Day} from '../dates/calendar';
import {can} from '../roles/permissions';
import type {Occasion} from './change';

export const todayOf = ({company, now}: Occasion) =>
  dayIn(company.timeZone, now);

/**
 * The first day that this person may date a document, if there is one. It counts
 * from today however long a document has waited, since only the sender knows that.
 */
export const earliestDay = (
  {company, staff}: Omit<Occasion, 'now'>,
  today: Day,
) =>
  can(staff.roles, 'dateAnyDay')
    ? undefined
    : shiftDay(today, -company.backdateDays);

export function dateProblems(
  occasion: Omit<Occasion, 'now'>,
  date: Day,
  today: Day,
): FieldProblems {
  if (date === today) return {};
  if (date > shiftDay(today, 1)) return {date: 'future_date'};
  return date < (earliestDay(occasion, today) ?? date)
    ? {date: 'over_backdate_limit'}
    : {};
}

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
