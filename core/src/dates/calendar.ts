import {millisecondsInDay} from 'date-fns/constants';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {endOfMonth} from 'date-fns/endOfMonth';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {knownZone} from './timeZones';

/** A calendar date, `YYYY-MM-DD`. It has no time zone, and sorts as text. */
export type Day = string;

/** Midnight of that day on this device, for pickers and date-fns. */
export const dayToDate = (day: Day) => parseISO(day);
export const dateToDay = (date: Date): Day => lightFormat(date, 'yyyy-MM-dd');

/** Counted in UTC, where all days are equally long. */
export const shiftDay = (day: Day, days: number): Day =>
  new Date(Date.parse(day) + days * millisecondsInDay)
    .toISOString()
    .split('T')[0]!;

export const lastDayOfMonth = (day: Day) =>
  dateToDay(endOfMonth(dayToDate(day)));

export const daysBetween = (from: Day, to: Day) =>
  differenceInCalendarDays(dayToDate(to), dayToDate(from));

// Building a formatter costs more than posting a sale does.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string) {
  const key = timeZone.toLowerCase();
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: knownZone(timeZone),
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  formatters.set(key, formatter);
  return formatter;
}

// The last answer is cached, since posting one sale asks for the date several times.
let lastAsked = {timeZone: '', second: NaN, day: ''};

/** The date on a wall calendar in that time zone at that moment. */
export function dayIn(timeZone: string, moment: Date): Day {
  const second = Math.floor(moment.getTime() / 1000);
  if (second !== lastAsked.second || timeZone !== lastAsked.timeZone) {
    const [month, day, year] = formatterFor(timeZone).format(moment).split('/');
    lastAsked = {timeZone, second, day: `${year}-${month}-${day}`};
  }
  return lastAsked.day;
}

const QUARTER_HOUR = 15 * 60_000;

/** The first moment after that day, in that time zone. Every zone lies a whole number of quarter hours from UTC. */
export function endOfDay(timeZone: string, day: Day) {
  let moment = Date.parse(day);
  while (dayIn(timeZone, new Date(moment)) <= day) moment += QUARTER_HOUR;
  return new Date(moment);
}

export const isTimeZone = (name: string) => knownZone(name) !== undefined;
