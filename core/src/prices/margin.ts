import {taxFactor} from '../documents/tax';
import {
  dec,
  fixed,
  isZero,
  ONE,
  quotient,
  ZERO,
  type DecimalSource,
} from '../numbers/decimal';

/** What one unit, which may be a pack, sells for and costs. */
interface PriceAndCost {
  price: DecimalSource;
  /** Without tax, and for the same unit as the price. */
  cost: DecimalSource | null | undefined;
  /** The percent of tax that the price holds. */
  taxPercent?: string;
  discount?: DecimalSource | null;
}

/**
 * The share of the net price that is left over the cost, to three decimals:
 * "0.250" for 25%, and below zero at a loss. It is null with no cost or no price.
 */
export function marginOf({
  price,
  cost,
  taxPercent = '0',
  discount,
}: PriceAndCost) {
  const paid = dec(price).times(ONE.minus(discount ?? ZERO));
  if (cost == null || isZero(cost) || isZero(paid)) return null;
  // The cost gains the tax rather than the price losing it, so nothing is rounded on the way.
  const left = paid.minus(taxFactor(taxPercent).times(cost));
  return fixed(quotient(left, paid, 'discount'), 'discount');
}

/** The unrounded price, holding that percent of tax, at which a cost leaves that margin. */
export const priceAtMargin = (
  cost: DecimalSource,
  margin: DecimalSource,
  taxPercent = '0',
) => taxFactor(taxPercent).times(cost).div(ONE.minus(margin));
