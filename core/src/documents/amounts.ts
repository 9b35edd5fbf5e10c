import {dec, ONE, round, sum, ZERO} from '../numbers/decimal';

interface Figures {
  qty?: string | null;
  price?: string | null;
  discount?: string | null;
  amount?: string | null;
}

/** Quantity × price less the discount, or the amount itself on a money line. */
export function lineAmount({qty, price, discount, amount}: Figures) {
  if (qty == null || price == null) return dec(amount ?? ZERO);
  return round(
    dec(qty)
      .times(price)
      .times(ONE.minus(discount ?? ZERO)),
    'amount',
  );
}

export const documentTotal = (lines: readonly Figures[]) =>
  sum(lines, lineAmount);

/** A quantity of packs, in the product's own unit. */
export const baseQty = (qty: string, factor?: string | null) =>
  round(dec(qty).times(factor ?? ONE), 'qty');
