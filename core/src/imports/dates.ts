import {day as dayRule} from '../checks/fields';
import {shiftDay, type Day} from '../dates/calendar';
import {fold} from '../text/search';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** The first three letters of each month, in English and Spanish. */
const MONTHS =
  'jan|ene feb mar apr|abr may jun jul aug|ago sep|set oct nov dec|dic'
    .split(' ')
    .map(names => new RegExp(`^(${names})`));

/** A month's number from its name, or 0. */
export const monthCalled = (word: string) =>
  String(MONTHS.findIndex(name => name.test(word)) + 1);

const TIME = /[t\s]\s*\d{1,2}:\d\d.*$/;
/** The first word of "Tuesday, 3 March" or "martes, 3 de marzo". */
const WEEKDAY =
  /^(mon|tue|wed|thu|fri|sat|sun|lun|martes|mie|jue|vie|sab|dom)[a-z]*/;
const FILLER = /^(st|nd|rd|th|of|de|del)$/;

/** A spreadsheet counts days from this one, and shows that count in a cell that has lost its format. */
const SERIAL_ZERO = '1899-12-30';
const SERIAL = /^([3-6]\d{4})([.,]\d+)?$/;

function dayOf(year = '', month = '', day = '') {
  if (year.length !== 2 && year.length !== 4) return undefined;
  const text = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return dayRule.safeParse(text).data;
}

/** The days that a text may mean, by the order in which it is read. Where its form leaves no doubt, the two are the same. */
function readingsOf(text: string): Partial<Record<DateOrder, Day>> {
  const sure = (day?: Day) => ({dayFirst: day, monthFirst: day});
  const bare = fold(text)
    .replace(/^'/, '')
    .replace(TIME, '')
    .replace(WEEKDAY, '');
  const serial = SERIAL.exec(bare)?.[1];
  if (serial) return sure(shiftDay(SERIAL_ZERO, Number(serial)));

  const parts = (
    /^(\d{4})(\d\d)(\d\d)$/.exec(bare)?.slice(1) ??
    bare.match(/\d+|[a-z]+/g) ??
    []
  ).filter(part => !FILLER.test(part));
  const [a = '', b, last] = parts;
  if (parts.length !== 3) return {};

  const word = parts.find(part => /\D/.test(part));
  if (word) {
    const month = monthCalled(word);
    const [first = '', second] = parts.filter(part => part !== word);
    return sure(
      first.length === 4
        ? dayOf(first, month, second)
        : dayOf(second, month, first),
    );
  }
  if (a.length === 4 || bare.includes('年')) return sure(dayOf(a, b, last));
  return {dayFirst: dayOf(last, b, a), monthFirst: dayOf(last, a, b)};
}

/** The days that a text may mean: none, one, or two where the order is needed and not known. */
export function readDay(text: string, order?: DateOrder): Day[] {
  const readings = readingsOf(text);
  const days = [...new Set(Object.values(readings).flatMap(day => day ?? []))];
  return order && days.length > 1 ? [readings[order]!] : days;
}

/** The order that a column's dates show, if some can be read in only one and none in only the other. */
export function orderShown(texts: string[]) {
  const shown = new Set<DateOrder>();
  for (const text of new Set(texts)) {
    const {dayFirst, monthFirst} = readingsOf(text);
    if (!dayFirst !== !monthFirst)
      shown.add(dayFirst ? 'dayFirst' : 'monthFirst');
  }
  return shown.size === 1 ? [...shown][0] : undefined;
}
