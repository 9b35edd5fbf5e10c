import {dec, ONE, quotient, round, ZERO} from '../numbers/decimal';

interface Figures {
  qty?: string | null;
  factor?: string | null;
  price?: string | null;
  priceFactor?: string | null;
  discount?: string | null;
  amount?: string | null;
}

/** Quantity × price less the discount, or the amount itself on a money line. */
export function lineAmount(line: Figures) {
  const {qty, factor, price, priceFactor, discount, amount} = line;
  if (qty == null || price == null) return dec(amount ?? ZERO);
  const exact = dec(qty)
    .times(price)
    .times(ONE.minus(discount ?? ZERO));
  return priceFactor
    ? quotient(exact.times(factor ?? ONE), dec(priceFactor), 'amount')
    : round(exact, 'amount');
}

/** A quantity of packs, in the product's own unit. */
export const exactQty = (qty: string, factor?: string | null) =>
  dec(qty).times(factor ?? ONE);

/** The same, rounded as stock is kept. */
export const baseQty = (qty: string, factor?: string | null) =>
  round(exactQty(qty, factor), 'qty');
