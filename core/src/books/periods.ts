import type {FieldProblems} from '../checks/problems';
import {invalid, Refusal} from '../checks/refusal';
import {dayIn, shiftDay, type Day} from '../dates/calendar';
import {can} from '../roles/permissions';
import type {WhoAndWhen} from './change';

export const todayOf = ({company, now}: WhoAndWhen) =>
  dayIn(company.timeZone, now);

/**
 * The first day that this person may date a document, if there is one. It counts
 * from today however long a document has waited, since the server cannot verify a wait.
 */
export const earliestDay = (
  {company, staff}: Omit<WhoAndWhen, 'now'>,
  today: Day,
) =>
  can(staff.roles, 'dateAnyDay')
    ? undefined
    : shiftDay(today, -company.backdateDays);

export function dateProblems(
  whoAndWhen: Omit<WhoAndWhen, 'now'>,
  date: Day,
  today: Day,
): FieldProblems {
  if (date === today) return {};
  if (date > shiftDay(today, 1)) return {date: 'future_date'};
  return date < (earliestDay(whoAndWhen, today) ?? date)
    ? {date: 'over_backdate_limit'}
    : {};
}

export function requireOpenPeriod(
  {company: {closedThrough}}: WhoAndWhen,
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

export function requireClosable(
  whoAndWhen: WhoAndWhen,
  closedThrough: Day | null,
) {
  if (closedThrough && closedThrough > todayOf(whoAndWhen))
    throw invalid({closedThrough: 'future_date'});
}
