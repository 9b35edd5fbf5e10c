import {hasValidCheckDigit} from '@stockslip/core/text/barcode';
import type {Column} from './state';
import type {Typed} from './typeAhead';

/** Two quick keys may be a typist's. */
const SHORTEST_SCAN = 3;
/** A product's code of this length is no figure, however slowly it came. */
const LONG_CODE = 7;
const LONGEST_DATE = 10;

export const isScanned = ({text, burst}: Typed) =>
  burst === text && text.length >= SHORTEST_SCAN;

const isGtin = (text: string) =>
  /^(\d{8}|\d{12,14})$/.test(text) && hasValidCheckDigit(text);

/** Parts what was typed into a cell from any code that a scanner typed after it. */
export async function splitScan(
  typed: Typed,
  column: Column,
  isKnown: (code: string) => Promise<boolean>,
): Promise<{own: string; code?: string}> {
  const {text, burst} = typed;
  const whole = {own: '', code: text};
  const parted = {own: text.slice(0, -burst.length), code: burst};

  if (burst.length >= LONG_CODE && (await isKnown(burst))) return parted;
  if (text.length >= LONG_CODE && (await isKnown(text))) return whole;
  if (
    column === 'lot' ||
    (column === 'expiresOn' && text.length <= LONGEST_DATE)
  )
    return {own: text};
  if (text.length === 13 && isGtin(text)) return whole;
  if (isGtin(burst)) return parted;
  // In some currencies a price has ten digits.
  const tooLong =
    column !== 'qty' ? /\d{11}/ : isScanned(typed) ? /\d{6}/ : /\d{7}/;
  if (tooLong.test(text)) return whole;
  if (burst.length >= SHORTEST_SCAN && (await isKnown(burst))) return parted;
  return {own: text};
}
