import {baseQty, exactQty, lineAmount} from '../documents/amounts';
import {byProduct} from '../documents/byProduct';
import {pricePerUnit, type Terms} from '../documents/rates';
import {
  dec,
  fixed,
  isZero,
  max,
  min,
  quotient,
  round,
  sum,
  ZERO,
  type Decimal,
  type DecimalSource,
} from '../numbers/decimal';
import type {ReturnLimits} from './excess';
import type {SoldLine} from './tally';

/** A line of a linked return. It names its source line, or a price, or both. */
export interface ReturnLine extends Omit<Terms, 'price'> {
  productId: string;
  sourceLine: number | null;
  qty: string;
  price: string | null;
  /** Null for no rate. Left out, the goods that it takes back decide. */
  taxRateId?: string | null;
}

export interface Share {
  baseQty: Decimal;
  amount: Decimal;
}

/** The part of a return's line that comes from one sold line. */
interface Piece {
  sold: SoldLine;
  qty: Decimal;
}

const hasPrice = (line: ReturnLine): line is ReturnLine & Terms =>
  line.price !== null;

const askedRate = (line: ReturnLine) =>
  hasPrice(line) ? pricePerUnit(line) : ZERO;

const soldQty = ({qty, factor}: SoldLine) => baseQty(qty, factor);

export const qtyLeft = (sold: SoldLine) =>
  max(soldQty(sold).minus(sold.returned.baseQty), ZERO);

const amountLeft = ({amount, returned}: SoldLine) =>
  max(dec(amount).minus(returned.amount), ZERO);

const partOf = (
  amount: DecimalSource,
  part: Decimal,
  {qty, factor}: SoldLine | ReturnLine,
) => quotient(part.times(amount), exactQty(qty, factor), 'amount');

/**
 * Below 0 if some would be left after this piece, and above 0 if it is too much.
 * Rounding can leave the exact quantity and the stock moved a thousandth apart,
 * so a piece is the last one by either.
 */
function compareToLeft({sold, qty}: Piece) {
  const exactly = round(qty.plus(sold.returned.exactQty), 'qty');
  const byShare = exactly.cmp(soldQty(sold));
  return byShare === round(qty, 'qty').cmp(qtyLeft(sold)) ? byShare : 0;
}

export const hasRoom = (sold: SoldLine, qty: Decimal) =>
  !isZero(qtyLeft(sold)) && compareToLeft({sold, qty}) <= 0;

/** The share of all that has come back with this piece, rounded, less what earlier returns gave. */
function shareOf({sold, qty}: Piece): Share {
  if (compareToLeft({sold, qty}) >= 0)
    return {baseQty: qtyLeft(sold), amount: amountLeft(sold)};
  const {returned} = sold;
  const back = qty.plus(returned.exactQty);
  return {
    baseQty: max(round(back, 'qty').minus(returned.baseQty), ZERO),
    amount: max(partOf(sold.amount, back, sold).minus(returned.amount), ZERO),
  };
}

const PRICE_STEP = '0.0001';

/** Whether a price is lower than as sold by more than rounding it could explain. */
const isMarkedDown = (line: ReturnLine, sold: SoldLine) =>
  hasPrice(line) &&
  pricePerUnit({
    ...line,
    price: dec(line.price).plus(PRICE_STEP).toFixed(),
  }).lte(pricePerUnit(sold));

/** Deals a line's figure out to its pieces. The last gets what rounding leaves. */
function dealOut(
  whole: Decimal,
  pieces: Piece[],
  partFor: (piece: Piece) => Decimal,
) {
  const parts = pieces.slice(0, -1).map(partFor);
  return [...parts, max(whole.minus(sum(parts, part => part)), ZERO)];
}

/** A sale's or purchase's lines, from which returns are taken one line after another. */
export class SoldLines {
  private readonly byPlace = new Map<number, SoldLine>();
  /** Each product's lines of which something is left, cheapest first. */
  private readonly lots: Map<string, {sold: SoldLine; rate: Decimal}[]>;

  constructor(lines: readonly SoldLine[]) {
    for (const line of lines) this.byPlace.set(line.sourceLine, {...line});
    const cheapestFirst = this.all()
      .filter(sold => !isZero(qtyLeft(sold)))
      .map(sold => ({
        productId: sold.productId,
        sold,
        rate: pricePerUnit(sold),
      }))
      .sort(
        (a, b) => a.rate.cmp(b.rate) || a.sold.sourceLine - b.sold.sourceLine,
      );
    this.lots = byProduct(cheapestFirst);
  }

  all() {
    return [...this.byPlace.values()];
  }

  at(sourceLine: number | null) {
    return sourceLine === null ? undefined : this.byPlace.get(sourceLine);
  }

  /** A product's lines of which something is left. */
  open(productId: string) {
    return (this.lots.get(productId) ?? []).map(({sold}) => sold);
  }

  bounds(line: ReturnLine): ReturnLimits {
    const lines = this.lotsFor(line).map(({sold}) => sold);
    return {
      qty: sum(lines, qtyLeft),
      rate: lines.map(pricePerUnit).reduce(max, ZERO),
    };
  }

  /** Takes a new line back and gives its figures, unless it is too much or too dear. */
  take(line: ReturnLine) {
    const pieces = this.piecesOf(line);
    const last = pieces[pieces.length - 1];
    if (!last || !hasRoom(last.sold, last.qty)) return undefined;

    const stated = hasPrice(line)
      ? this.amountsOf(line, lineAmount(line), pieces)
      : [];
    const shares = pieces.map((piece, at) => {
      const share = shareOf(piece);
      const amount = stated[at];
      // Pieces that each round up must not add up to more than was billed.
      if (amount) share.amount = min(amount, amountLeft(piece.sold));
      this.note(line, piece, share);
      return share;
    });
    return {
      baseQty: sum(shares, share => share.baseQty),
      amount: sum(shares, share => share.amount),
      taxRateId: last.sold.taxRateId ?? null,
    };
  }

  /** Takes back a line of an earlier return, with the figures that it was posted with. */
  takeAsBooked(line: ReturnLine, booked: Share) {
    const pieces = this.piecesOf(line);
    const amounts = this.amountsOf(line, booked.amount, pieces);
    const moved = dealOut(booked.baseQty, pieces, piece => piece.qty);
    pieces.forEach((piece, at) =>
      this.note(line, piece, {baseQty: moved[at]!, amount: amounts[at]!}),
    );
  }

  private amountsOf(line: ReturnLine, amount: Decimal, pieces: Piece[]) {
    return dealOut(amount, pieces, ({qty}) => partOf(amount, qty, line));
  }

  /** A line has one tax rate, and so can come only from sold lines that share one. */
  private lotsFor(line: ReturnLine) {
    const named = this.at(line.sourceLine);
    if (named) return [{sold: named, rate: pricePerUnit(named)}];
    const lots = this.lots.get(line.productId) ?? [];
    const asked = askedRate(line);
    const taxed =
      line.taxRateId === undefined
        ? lots.find(({rate}) => rate.gte(asked))?.sold
        : line;
    return taxed
      ? lots.filter(
          ({sold}) => sold.taxRateId === (taxed.taxRateId ?? undefined),
        )
      : lots;
  }

  /**
   * A line that names no sold line comes from the cheapest that cost at least
   * as much, so that a free item cannot come back at the price of a paid one.
   * Only the last piece can be more than is left.
   */
  private piecesOf(line: ReturnLine) {
    const lots = this.lotsFor(line);
    const asked = askedRate(line);

    const pieces: Piece[] = [];
    let wanted = exactQty(line.qty, line.factor);
    for (const lot of lots) {
      const {sold, rate} = lot;
      if (rate.lt(asked)) continue;
      if (lot === lots[lots.length - 1] || hasRoom(sold, wanted))
        return [...pieces, {sold, qty: wanted}];
      pieces.push({sold, qty: qtyLeft(sold)});
      wanted = wanted.minus(qtyLeft(sold));
    }
    return pieces;
  }

  private note(line: ReturnLine, {sold, qty}: Piece, share: Share) {
    // What was held back on damaged goods is not paid out by the next return.
    const used = isMarkedDown(line, sold)
      ? max(partOf(sold.amount, qty, sold), share.amount)
      : share.amount;
    const {returned} = sold;
    sold.returned = {
      exactQty: qty.plus(returned.exactQty).toFixed(),
      baseQty: fixed(share.baseQty.plus(returned.baseQty), 'qty'),
      amount: fixed(used.plus(returned.amount), 'amount'),
    };
    if (!isZero(qtyLeft(sold))) return;
    const lots = this.lots.get(sold.productId) ?? [];
    this.lots.set(
      sold.productId,
      lots.filter(lot => lot.sold !== sold),
    );
  }
}
