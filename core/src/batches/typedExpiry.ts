import {day as dayRule} from '../checks/fields';
import {lastDayOfMonth, type Day} from '../dates/calendar';
import {monthCalled, readDay} from '../imports/dates';
import {plainDigits} from '../text/digits';
import {fold} from '../text/search';

/** The order in which someone writes a date's day, month and year. */
export type WrittenOrder = 'dmy' | 'mdy' | 'ymd';

export function writtenOrderIn(locale: string): WrittenOrder {
  const sample = plainDigits(
    new Intl.DateTimeFormat(locale, {timeZone: 'UTC'}).format(
      Date.UTC(2033, 10, 22),
    ),
  );
  const at = (digits: string) => sample.indexOf(digits);
  if (at('33') < at('22')) return 'ymd';
  return at('22') < at('11') ? 'dmy' : 'mdy';
}

/** A year beyond these is a slip of the thumb. */
const YEARS_BACK = 10;
const YEARS_AHEAD = 30;

type Reading = Partial<Record<string, string>>;

/** The ways in which digits with nothing between them may be cut up, the likeliest first. */
const LAYOUTS: Record<WrittenOrder, string[]> = {
  dmy: ['myy', 'mmyy', 'dmmyy', 'ddmmyy', 'mmyyyy', 'ddmmyyyy', 'yyyymmdd'],
  mdy: ['myy', 'mmyy', 'mddyy', 'mmddyy', 'mmyyyy', 'mmddyyyy', 'yyyymmdd'],
  ymd: ['yymm', 'yymmdd', 'yyyymm', 'yyyymmdd'],
};

const cutUp = (digits: string, order: WrittenOrder) =>
  LAYOUTS[order]
    .filter(layout => layout.length === digits.length)
    .map((layout): Reading => {
      const part = (letter: string) =>
        digits.slice(layout.indexOf(letter), layout.lastIndexOf(letter) + 1);
      return {y: part('y'), m: part('m'), d: part('d') || undefined};
    });

function readingsOf(parts: string[], order: WrittenOrder): Reading[] {
  const [first = '', second = ''] = parts;
  if (parts.length === 1) return cutUp(first, order);
  const word = parts.find(part => /\D/.test(part));
  if (word) return [{m: monthCalled(word), y: word === first ? second : first}];
  const yearFirst =
    first.length === 4 || (order === 'ymd' && second.length < 4);
  const letters = yearFirst ? 'ymd' : parts.length === 2 ? 'my' : order;
  return [Object.fromEntries(parts.map((part, at) => [letters[at]!, part]))];
}

function dayOf({y = '', m = '', d}: Reading) {
  if (y.length !== 2 && y.length !== 4) return undefined;
  const text = `${y.padStart(4, '20')}-${m.padStart(2, '0')}-${(d ?? '1').padStart(2, '0')}`;
  const day = dayRule.safeParse(text).data;
  return day && !d ? lastDayOfMonth(day) : day;
}

/**
 * The date that is printed on a pack, as someone types it: 150327, 15.3.27 or 15 Mar 2027.
 * A month and year alone, such as 0327, mean the last day of that month.
 */
export function readExpiry(text: string, order: WrittenOrder, today: Day) {
  const parts = fold(plainDigits(text)).match(/\d+|[a-z]+/g) ?? [];
  const isWorded = parts.length > 2 && parts.some(part => /\D/.test(part));
  const days = isWorded
    ? readDay(text)
    : parts.length > 3
      ? []
      : readingsOf(parts, order).map(dayOf);
  const year = Number(today.slice(0, 4));
  return days.find(day => {
    const ahead = Number(day?.slice(0, 4)) - year;
    return ahead >= -YEARS_BACK && ahead <= YEARS_AHEAD;
  });
}

/** A date as it would be typed. */
export function expiryAsTyped(day: Day, order: WrittenOrder) {
  const [y, m, d] = day.split('-');
  return {dmy: [d, m, y], mdy: [m, d, y], ymd: [y, m, d]}[order].join('/');
}
