import type {Day} from '../dates/calendar';
import {MOST_LINES} from '../documents/input';
import {dec, isZero, max, ZERO} from '../numbers/decimal';
import type {Product} from '../records/schemas';
import {inShelfOrder} from '../records/shelves';
import type {CountStart, Draft, GoodsLine} from './draft';
import {withBatch} from './lineBatches';
import {productLine, unitsByProduct} from './lines';

export interface StockOnHand {
  lineId: string;
  product: Product;
  onHand: string;
}

/** The past date, or voided count, whose stock a count is compared with. A count that waited for a signal keeps the quantities that it was shown. */
export function earlierPlaceOf(
  {date, dateStamped, replaces}: Draft,
  today: Day,
) {
  if (!date || dateStamped) return undefined;
  if (date === replaces?.date) return {date, replacesId: replaces.id};
  return date < today ? {date} : undefined;
}

const startingQty = (startFrom: CountStart, onHand: string | null) =>
  startFrom === 'books' ? max(dec(onHand ?? ZERO), ZERO) : ZERO;

/** The groups that a count has been filled with, once it is with this one too. */
function groupsAfter({lines, filledFrom, filledGroupIds}: Draft, id?: string) {
  const earlier = filledFrom && lines.length > 0 ? filledGroupIds : [];
  return id && earlier ? [...new Set([...earlier, id])] : undefined;
}

/** Adds, in shelf order, every product that is not on the count yet, counted as the books have it or as none. */
export function fillCount(
  draft: Draft,
  holdings: readonly StockOnHand[],
  startFrom: CountStart,
  groupId?: string,
): Draft {
  const listed = new Set(draft.lines.map(line => line.productId));
  const added = inShelfOrder(holdings, ({product}) => product.shelf)
    .filter(({product}) => !listed.has(product.id))
    .slice(0, MOST_LINES - draft.lines.length)
    .map(({lineId, product, onHand}) => {
      const counted = startingQty(startFrom, onHand);
      return {
        ...productLine({id: lineId, product, qty: counted.toString()}),
        bookQty: onHand,
        ...(product.shelf && {shelf: product.shelf}),
      };
    });
  return {
    ...draft,
    filledFrom: (listed.size > 0 && draft.filledFrom) || startFrom,
    filledGroupIds: groupsAfter(draft, groupId),
    lines: [...draft.lines, ...added],
  };
}

export const isAsFilled = (
  {filledFrom}: Draft,
  {qty, unit, baseUnit, bookQty}: GoodsLine,
) =>
  filledFrom && unit === baseUnit && startingQty(filledFrom, bookQty).eq(qty);

/**
 * Only what was counted by hand, for a count that moves to another warehouse or
 * day. Lines that are still as they were filled in go, as do all book quantities.
 */
export function withoutBooks(draft: Draft): Draft {
  const counted = new Set(
    draft.lines
      .filter(line => !isAsFilled(draft, line))
      .map(line => line.productId),
  );
  return {
    ...draft,
    filledFrom: null,
    lines: draft.lines
      .filter(line => counted.has(line.productId))
      .map(line => ({...line, bookQty: null})),
  };
}

/** The products whose lines have no book quantity yet. */
export const lackingBooks = ({lines}: Draft) => [
  ...new Set(
    lines.filter(line => line.bookQty === null).map(line => line.productId),
  ),
];

/** Gives the lines that have no book quantity theirs. */
export function setBookQuantities(
  draft: Draft,
  books: ReadonlyMap<string, string>,
): Draft {
  if (!lackingBooks(draft).some(id => books.has(id))) return draft;
  return {
    ...draft,
    lines: draft.lines.map(line =>
      line.bookQty === null
        ? {...line, bookQty: books.get(line.productId) ?? null}
        : line,
    ),
  };
}

/** Stock moved before the shelf was counted, so the count stands. */
export const keepCount = (
  draft: Draft,
  productId: string,
  bookQty: string,
): Draft => ({
  ...draft,
  lines: draft.lines.map(line =>
    line.productId === productId ? {...line, bookQty} : line,
  ),
});

/** How far a product's book quantity is from the one that the counter was shown. */
export function movedSinceShown(
  draft: Draft,
  productId: string,
  bookQty: string,
) {
  const shown = draft.lines.find(line => line.productId === productId)?.bookQty;
  return dec(bookQty).minus(shown ?? bookQty);
}

/** What the shelf holds now, if stock moved after it was counted. In the product's own unit. */
export function countKeepingDifference(
  draft: Draft,
  productId: string,
  bookQty: string,
) {
  const lines = draft.lines.filter(line => line.productId === productId);
  const counted = unitsByProduct(lines).get(productId) ?? ZERO;
  const moved = movedSinceShown(draft, productId, bookQty);
  return max(counted.plus(moved), ZERO).toString();
}

/** The product's lines become one in its own unit, since what moved may be no whole pack, and of any batch. */
export function keepDifference(
  draft: Draft,
  productId: string,
  bookQty: string,
): Draft {
  const qty = countKeepingDifference(draft, productId, bookQty);
  const first = draft.lines.find(line => line.productId === productId);
  return {
    ...draft,
    lines: draft.lines.flatMap(line => {
      if (line === first)
        return {
          ...withBatch(line),
          unit: line.baseUnit,
          factor: '1',
          qty,
          bookQty,
        };
      return line.productId === productId ? [] : line;
    }),
  };
}

/** Counted less book, in its own unit, for each product whose count differs. */
export function countDifferences(lines: readonly GoodsLine[]) {
  const books = new Map(lines.map(line => [line.productId, line.bookQty]));
  const differences = new Map<string, string>();
  for (const [productId, counted] of unitsByProduct(lines)) {
    const difference = counted.minus(books.get(productId) ?? counted);
    if (!isZero(difference)) differences.set(productId, difference.toString());
  }
  return differences;
}
