import {
  dec,
  fits,
  isZero,
  ONE,
  PLACES,
  ZERO,
  type Decimal,
} from '../numbers/decimal';

/** What decides how much one of a product's own unit comes to on a line. */
export interface Terms {
  factor: string;
  price: string;
  priceFactor: string | null;
  discount: string | null;
}

/** The price of one of the product's own unit, after discount. It is for comparing, never for an amount. */
export const pricePerUnit = ({factor, price, priceFactor, discount}: Terms) =>
  dec(price)
    .times(ONE.minus(discount ?? ZERO))
    .div(priceFactor ?? factor);

export const sameRate = (a: Terms, b: Terms) =>
  pricePerUnit(a).eq(pricePerUnit(b));

/** Rounded down, so that it can be stated as a price that must not be higher. */
export const priceAtMost = (rate: Decimal) => rate.toFixed(PLACES.price, 0);

/** The highest plain price for a unit of that size which is not above a line's own. */
export const plainPrice = (from: Omit<Terms, 'discount'>, factor: string) =>
  priceAtMost(
    dec(from.price)
      .times(factor)
      .div(from.priceFactor ?? from.factor),
  );

/**
 * The same rate for a unit of another size. A broken pack keeps the pack's
 * price and size, since a 25,000th of 18.70 is no price with four decimals.
 */
export function atRateOf(from: Omit<Terms, 'discount'>, factor: string) {
  const size = from.priceFactor ?? from.factor;
  const price = plainPrice(from, factor);
  return isZero(dec(factor).mod(size)) && fits(price, 'price')
    ? {price, priceFactor: null}
    : {price: from.price, priceFactor: size};
}
