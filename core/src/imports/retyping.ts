import {dec} from '../numbers/decimal';
import {readFigure} from './figures';

// A spreadsheet that opens a CSV file takes any text that it can for a number or a date.

const NUMBER = /^\+?(\d[\d.,]*)(?:E\+?(\d{1,3}))?\s?(%?)$/i;
const MAY_BE_DATE = /^\d{1,4}([-/.]\d{1,4}){1,2}$/;
const SHOWN_AS_DATE =
  /^(\d{1,4}([-/]\d{1,4}){2}|\d\d?-\p{L}{3,4}|\p{L}{3,4}-\d\d|\d\d?月\d\d?日)$/u;

export const mayBeRetyped = (text: string) =>
  NUMBER.test(text) || SHOWN_AS_DATE.test(text);

/** The numbers that a text is with either decimal sign. */
function numbersIn(text: string) {
  const [, digits, exponent = '0', percent] = NUMBER.exec(text) ?? [];
  return (digits ? readFigure(digits) : []).map(figure =>
    dec(`${figure}e${Number(exponent) - (percent ? 2 : 0)}`),
  );
}

const partsOf = (date: string) =>
  (date.match(/\d+/g) ?? []).map(part => Number(part) % 100);

/** Whether a spreadsheet could have made the one of the other: 104 of 00104, 50.00% of 50%, or 02/01/27 of 1/2. */
export function isRetyped(given?: string | null, stored?: string | null) {
  if (!given || !stored || given === stored) return false;
  if (SHOWN_AS_DATE.test(given)) {
    const missing = partsOf(stored).filter(
      part => !partsOf(given).includes(part),
    );
    // A month may have become its name.
    return (
      MAY_BE_DATE.test(stored) && missing.length <= Number(/\p{L}/u.test(given))
    );
  }
  // Only a person adds zeros or a plus.
  return (
    !/^(\+|0\d)/.test(given) &&
    numbersIn(given).some(number =>
      numbersIn(stored).some(own => own.eq(number)),
    )
  );
}

/** A code of digits without the zeros that it begins with. */
export const withoutZeros = (code?: string | null) =>
  /^0*(\d+)$/.exec(code ?? '')?.[1];

const TEXTS = [
  'code',
  'cardNo',
  'barcode',
  'name',
  'holder',
  'spec',
  'shelf',
  'unit',
  'contact',
  'phone',
  'address',
  'taxNumber',
  'level',
] as const;
type Texts = Partial<Record<(typeof TEXTS)[number], string | null>>;

/** A row's changes, without those that a spreadsheet made by itself. */
export function withoutRetyped<Changes>(
  changes: Changes,
  stored: object,
): Changes {
  const kept = {...changes} as Texts;
  for (const field of TEXTS)
    if (isRetyped(kept[field], (stored as Texts)[field]))
      kept[field] = undefined;
  return kept as Changes;
}
