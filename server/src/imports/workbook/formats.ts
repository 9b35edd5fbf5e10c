import type {Cell} from '@stockslip/core/imports/table';
import {dec} from '@stockslip/core/numbers/decimal';
import {decodeXML} from 'entities';
import type {XmlReader} from './parts';

/** A number as its cell's format shows it, where that says more than the number does. */
export type Format = (number: number) => Cell;

/** A piece of a format such as 000000 or "SKU-"000\-00: text in quotes, an escaped sign, or any other. A semicolon ends it. */
const PIECE = /"(.*?)"|\\(.)|([^;])/guy;
const PLAIN_SIGN = /[-0 ()]/;

/** The format that makes a code out of a whole number, if this is one. */
function asCode(code: string): Format | undefined {
  const pieces = [...code.matchAll(PIECE)];
  const isCode =
    code.includes('00') &&
    pieces.every(([, , , sign]) => !sign || PLAIN_SIGN.test(sign));
  if (!isCode) return undefined;
  // The fixed text, with null for each digit.
  const mask = pieces.map(([piece, quoted, escaped]) =>
    piece === '0' ? null : (quoted ?? escaped ?? piece),
  );
  const places = mask.filter(text => text === null).length;
  return number => {
    if (!Number.isSafeInteger(number) || number < 0) return number;
    const digits = [...String(number).padStart(places, '0')];
    // The first place takes any digits that there is no other room for.
    digits.unshift(digits.splice(0, digits.length - places + 1).join(''));
    return mask.map(text => text ?? digits.shift()).join('');
  };
}

const asPercent: Format = number =>
  `${dec(number.toPrecision(15)).times('100').toFixed()}%`;

/** Text, spacing, colours, locales, fractions of a second, and the name of the plain format. */
const NO_PLACEHOLDER = /"[^"]*"|[\\_*].|\[[^\]]*\]|s\.0+|general|standard/gi;

function showsDate(code: string) {
  const placeholders = code.replace(NO_PLACEHOLDER, '');
  return /[dmyhs]/i.test(placeholders) && !/[0#?]/.test(placeholders);
}

/** Formats that a workbook names only by number: the ranges of dates, East Asian and Thai among them. */
const OWN_DATES = [
  [14, 22],
  [27, 36],
  [45, 47],
  [50, 58],
  [71, 81],
] as const;
const OWN_PERCENTS = [9, 10];
const LONGEST_CODE = 255;

const DAY_MS = 86_400_000;

/** Fills `formats` with the format, if any, of each cell style. Dates count days from `dayZero`. */
export function formatsInto(
  formats: (Format | undefined)[],
  dayZero: number,
): XmlReader {
  const asDate: Format = days => new Date(dayZero + Math.round(days * DAY_MS));
  const byId = new Map<number, Format | undefined>();
  for (const id of OWN_PERCENTS) byId.set(id, asPercent);
  for (const [first, last] of OWN_DATES)
    for (let id = first; id <= last; id++) byId.set(id, asDate);

  function formatOf(code: string) {
    if (/^[0#][^"]*%$/.test(code)) return asPercent;
    return showsDate(code) ? asDate : asCode(code);
  }

  // Tags of the same names stand in other lists too.
  let list = '';
  return {
    open(tag, attributes) {
      if (tag === 'numFmts' || tag === 'cellXfs') list = tag;
      else if (list === 'cellXfs' && tag === 'xf')
        formats.push(byId.get(Number(attributes().numFmtId)));
      else if (list === 'numFmts' && tag === 'numFmt') {
        const {numFmtId, formatCode = ''} = attributes();
        const code = decodeXML(formatCode).slice(0, LONGEST_CODE);
        byId.set(Number(numFmtId), formatOf(code));
      }
    },
    close(tag) {
      if (tag === list) list = '';
    },
  };
}
