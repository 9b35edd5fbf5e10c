import {daysBetween, type Day} from '../dates/calendar';
import {LONGEST_WAIT_SECONDS} from '../documents/input';
import type {Draft} from './draft';
import {isCount} from './lines';

const SECONDS_A_DAY = 24 * 60 * 60;

export interface PostTime {
  /** By the phone's own clock. However wrongly that is set, it tells how long a draft has waited. */
  tappedAt: Date;
  today: Day;
  /** The day on which the company began. */
  firstDay: Day;
}

const secondsBetween = (since: string, until: Date) =>
  (until.getTime() - Date.parse(since)) / 1000;

/**
 * A draft takes the day and the moment of a Post, unless an earlier one went
 * unanswered. A stamp that cannot be true came from a wrong clock, and is made again.
 */
export function stamped(
  draft: Draft,
  {tappedAt, today, firstDay}: PostTime,
): Draft {
  const {date, dateStamped} = draft;
  const waitingSince = tappedAt.toISOString();
  if (!date || (dateStamped && (date < firstDay || date > today)))
    return {...draft, date: today, dateStamped: true, waitingSince};

  const waited = draft.waitingSince
    ? secondsBetween(draft.waitingSince, tappedAt)
    : -1;
  const mostDays = daysBetween(dateStamped ? date : firstDay, today) + 2;
  const stands = waited >= 0 && waited <= mostDays * SECONDS_A_DAY;
  return stands ? draft : {...draft, waitingSince};
}

/** How long ago Post was first tapped, by the phone's own clock. */
export const waitedSeconds = (
  {waitingSince}: Pick<Draft, 'waitingSince'>,
  phoneNow: Date,
) =>
  waitingSince
    ? Math.min(
        Math.max(secondsBetween(waitingSince, phoneNow), 0),
        LONGEST_WAIT_SECONDS,
      )
    : undefined;

/** The draft as if Post had never been tapped. A day that the user chose stays. */
export const unstamped = (draft: Draft): Draft => ({
  ...draft,
  date: draft.dateStamped ? null : draft.date,
  dateStamped: false,
  waitingSince: null,
});

function isRecounted(before: Draft, after: Draft) {
  if (after.warehouse?.id !== before.warehouse?.id) return true;
  const earlier = new Map(before.lines.map(line => [line.id, line]));
  return after.lines.some(({id, qty, factor, bookQty}) => {
    const was = earlier.get(id);
    // A quantity that moves with its book quantity keeps the difference that was found then.
    return (
      !was ||
      (was.bookQty === bookQty && (was.qty !== qty || was.factor !== factor))
    );
  });
}

/** A count tells what a shelf held at one moment, so counting again clears the day and moment of an earlier Post. */
export const stampAfterEdit = (before: Draft, after: Draft) =>
  isCount(after.type) &&
  (after.dateStamped || after.waitingSince) &&
  isRecounted(before, after)
    ? unstamped(after)
    : after;

export const firstTapped = (draft: Draft) =>
  draft.waitingSince ?? draft.savedAt;
