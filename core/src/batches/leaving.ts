import type {Day} from '../dates/calendar';
import {
  dec,
  fixed,
  isZero,
  min,
  ZERO,
  type DecimalSource,
} from '../numbers/decimal';
import {codeKey} from '../records/rules';
import {bySoonest, isExpired, less, type Batch, type BatchName} from './batch';

/** A quantity in the product's own unit, and the batch that its line names, if any. */
export interface Wanted extends Partial<BatchName> {
  qty: DecimalSource;
}

export interface Leaving {
  /** In the order in which they are taken. */
  batches: Batch[];
  /** What no batch could give. */
  missing: string;
  /** Whether a sale would need expired batches, which are then among `batches`. */
  expired: boolean;
}

/** Takes a quantity from these batches, in the order given. */
export function drawFrom(offers: Iterable<Batch>, qty: DecimalSource) {
  const batches: Batch[] = [];
  let left = dec(qty);
  for (const {expiresOn, lot, qty: offered} of offers) {
    if (isZero(left)) break;
    const taken = min(left, dec(offered));
    if (taken.lte(ZERO)) continue;
    batches.push({expiresOn, lot, qty: fixed(taken, 'qty')});
    left = left.minus(taken);
  }
  return {batches, missing: fixed(left, 'qty')};
}

/** A date with no lot names every lot of that date. */
const answersTo = (one: BatchName, {expiresOn, lot}: Wanted) =>
  one.expiresOn === expiresOn &&
  (!lot || codeKey(one.lot ?? '') === codeKey(lot));

/**
 * The batches by which a quantity leaves: the one named, or else "no date" and
 * then the soonest. A sale gives its date, and so takes expired ones last.
 */
export function leavingBy(
  held: readonly Batch[],
  wanted: Wanted,
  soldOn?: Day,
): Leaving {
  const isBad = (one: Batch) => soldOn !== undefined && isExpired(one, soldOn);
  const offers = held
    .filter(one => !wanted.expiresOn || answersTo(one, wanted))
    .sort(bySoonest);
  const {batches, missing} = drawFrom(
    firstThose(offers, one => !isBad(one)),
    wanted.qty,
  );
  return {batches, missing, expired: batches.some(isBad)};
}

/** The same items in the same order, but with those that pass a test first. */
export const firstThose = <Item>(
  items: readonly Item[],
  passes: (item: Item) => unknown,
) => [...items.filter(passes), ...items.filter(item => !passes(item))];

/** `leavingBy` for all of one product's lines on a document. Those that name a batch are served first, so that the others cannot use it up. */
export function linesLeavingBy(
  held: readonly Batch[],
  lines: readonly Wanted[],
  soldOn?: Day,
) {
  const answers: Leaving[] = [];
  let left = held;
  const numbered = [...lines.entries()];
  for (const [index, line] of firstThose(numbered, one => one[1].expiresOn)) {
    const leaving = leavingBy(left, line, soldOn);
    answers[index] = leaving;
    left = less(left, leaving.batches);
  }
  return answers;
}
