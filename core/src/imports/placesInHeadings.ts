import {codeKey} from '../records/rules';
import type {ImportKind} from './fields';
import {isKnownHeading, patternsFor, withoutRemarks} from './headings';
import {mostly, type Sampled} from './samples';
import {hasDigit, isFigure} from './values';
import {gistOf, wordsIn, type Gist} from './vocabulary';

const IN_BRACKETS = /^(.+?)[[【](.+)[\]】]$/s;
const A_PLACE = ['warehouse', 'shop'];

/** The place that a column of figures names: Main in `inventory_Main`, or all of `Shop 2`. */
function placeNamed(column: Sampled, mayGuess: boolean) {
  const {heading, gist} = column;
  const naming = wordsIn(heading).filter(
    ({text, meanings}) =>
      !meanings ||
      hasDigit(text) ||
      [...A_PLACE, 'address'].includes(meanings.join()),
  );
  const [first, last] = [naming[0]?.text, naming.at(-1)?.text];
  if (!first || !last || !mostly(column, isFigure)) return [];
  const place = heading.slice(
    heading.indexOf(first),
    heading.lastIndexOf(last) + last.length,
  );
  const rest = gistOf(heading.replace(place, ''));
  const saysStock = patternsFor('products', rest).some(
    ({field, isExact}) => field === 'stock' && !isExact,
  );
  const saysPlace =
    naming.length > 1 && A_PLACE.some(word => gist.meanings.includes(word));
  if (saysPlace && rest.meanings.every(word => word === 'qty')) return heading;
  return saysStock && (saysPlace || (gist.hasUnknown && mayGuess)) ? place : [];
}

/** The places that headings may name, longest first so that Shop 12 is not taken for Shop 1. */
export function placesIn(columns: Sampled[], warehouseNames: string[]) {
  const hasPlainStock = columns.some(
    ({gist, values}) =>
      !gist.hasUnknown &&
      patternsFor('products', gist).some(({field}) => field === 'stock') &&
      values.some(isFigure),
  );
  const hasWarehouse = columns.some(
    ({heading}) =>
      !hasDigit(heading) && isKnownHeading('products', heading, 'warehouse'),
  );
  // Beside either of these, "Stock blocked" is a part of the stock, and not that of a place.
  const mayGuess = !hasPlainStock && !hasWarehouse;
  return warehouseNames
    .concat(columns.flatMap(column => placeNamed(column, mayGuess)))
    .filter(Boolean)
    .sort((a, b) => b.length - a.length);
}

/** One way to read a heading. */
interface PlacedGist extends Gist {
  place: string | null;
}

const reading = (words: string, place?: string): PlacedGist => ({
  ...gistOf(words),
  place: place?.trim() ?? null,
});

/** The ways to read a heading, surest first. `places` are those that it may name without brackets. */
export function readingsOf(
  kind: ImportKind,
  heading: string,
  places: string[],
) {
  const [, words, place] = IN_BRACKETS.exec(heading) ?? [];
  if (words) return [reading(words, place), reading(words)];
  const whole = reading(heading);
  // "Wholesale price" is not the price in a warehouse called Wholesale.
  const isPlain =
    !whole.hasUnknown && !hasDigit(heading) && isKnownHeading(kind, heading);
  const text = codeKey(heading);
  const named = places.find(name => !isPlain && text.includes(codeKey(name)));
  const placed =
    named && reading(text.replace(codeKey(named), '') || 'stock', named);
  const plain = reading(withoutRemarks(heading));
  // A short name may be only a part of some other word.
  return placed && !placed.hasUnknown ? [placed, plain] : [plain];
}
