import {day as dayRule} from '../checks/fields';
import {lastDayOfMonth, type Day} from '../dates/calendar';
import {withoutSymbology} from '../text/barcode';

type Fields = Map<string, string>;

export const GS1_SEPARATOR = '\x1d';
const LONGEST_LOT = 20;

/** The fields that need no separator after them, with their identifiers, as GS1's Barcode Syntax Dictionary marks them. */
const FIXED_LENGTH =
  /^(?:00\d{18}|0[1-3]\d{14}|1[1-35-7]\d{6}|20\d\d|3[1-6]\d{8}|41\d{14})/;

/** Only identifiers of two digits matter here, and no longer one begins like them. */
function fieldsInBars(code: string): Fields {
  const fields: Fields = new Map();
  for (let rest of code.split(GS1_SEPARATOR)) {
    while (rest) {
      const field = FIXED_LENGTH.exec(rest)?.[0] ?? rest;
      fields.set(field.slice(0, 2), field.slice(2));
      rest = rest.slice(field.length);
    }
  }
  return fields;
}

const pairsIn = (text: string, pair: RegExp): Fields =>
  new Map(
    [...text.matchAll(pair)].map(([, id = '', value = '']) => [id, value]),
  );

function unescaped(text: string) {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

function fieldsInLink(address: string): Fields {
  const fromProduct = address.slice(address.indexOf('/01/'));
  const fields = pairsIn(fromProduct, /[/?&](\d{2,4})[/=]([^/?&#]+)/g);
  return new Map([...fields].map(([id, value]) => [id, unescaped(value)]));
}

function fieldsOf(code: string) {
  if (/^https?:\/\/.+\/01\//i.test(code)) return fieldsInLink(code);
  return code.startsWith('(')
    ? pairsIn(code, /\((\d{2,4})\) ?(.*?) ?(?=\(\d{2,4}\)|$)/g)
    : fieldsInBars(code);
}

/** A date lies from 49 years back to 50 ahead, and day 00 is the last of its month (GS1 General Specifications, 7.12 and 3.4). */
function dayOf(digits: string | undefined, today: Day) {
  const [, yy, month, day] = /^(\d\d)(\d\d)(\d\d)$/.exec(digits ?? '') ?? [];
  if (!yy) return undefined;
  const earliest = Number(today.slice(0, 4)) - 49;
  const year = earliest + ((Number(yy) - (earliest % 100) + 100) % 100);
  const named = `${year}-${month}-${day === '00' ? '01' : day}`;
  const valid = dayRule.safeParse(named).data;
  return valid && day === '00' ? lastDayOfMonth(valid) : valid;
}

/**
 * A scanner that types often drops the separator, which joins a lot to the date after it.
 * The two are parted where a date of the next years can be read in just one place.
 */
function partedLot(run: string, today: Day) {
  const year = Number(today.slice(0, 4));
  const readings = [...run.matchAll(/1[57](?=(\d{6})(?:$|1[13]\d{6}$|21.))/g)]
    .map(({index, 1: digits}) => ({
      lot: run.slice(0, index),
      expiresOn: dayOf(digits, today),
    }))
    .filter(({lot, expiresOn}) => {
      const yearsAhead = Number(expiresOn?.slice(0, 4)) - year;
      return lot && yearsAhead >= -1 && yearsAhead <= 10;
    });
  return readings.length === 1 ? readings[0] : undefined;
}

/** What a pack's code says of its batch. Either may be missing. */
export interface ScannedBatch {
  expiresOn?: Day;
  lot?: string;
}

/** The use-by date (17), or else the best-before date (15), and the lot (10) in a GS1 code. Nothing for any other code. */
export function batchInCode(
  scanned: string,
  today: Day,
): ScannedBatch | undefined {
  const code = withoutSymbology(scanned);
  // An EAN may begin with 10 or 17 too.
  if (/^\d{1,14}$/.test(code)) return undefined;
  const fields = fieldsOf(code);
  const run = fields.get('10');
  const stated =
    dayOf(fields.get('17'), today) ?? dayOf(fields.get('15'), today);
  const isSure = code.startsWith('(') || fields.has('01') || fields.has('02');
  if (!stated && !isSure) return undefined;

  const mayBeJoined =
    !stated && /^\d/.test(code) && !code.includes(GS1_SEPARATOR);
  const parted = run && mayBeJoined ? partedLot(run, today) : undefined;
  const expiresOn = stated ?? parted?.expiresOn;
  const read = parted?.lot ?? run;
  const lot = read && read.length <= LONGEST_LOT ? read : undefined;
  return expiresOn || lot ? {expiresOn, lot} : undefined;
}
