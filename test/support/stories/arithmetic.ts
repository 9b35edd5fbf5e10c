// The model's figures are whole numbers of millionths.
export const UNIT = 1_000_000n;
export const CENT = UNIT / 100n;

export function millionths(text = '0') {
  const [whole, part = ''] = text.replace('-', '').split('.');
  return (
    BigInt(whole + part.padEnd(6, '0')) * (text.startsWith('-') ? -1n : 1n)
  );
}

export function written(figure) {
  if (figure < 0n) return `-${written(-figure)}`;
  const part = String(figure % UNIT).padStart(6, '0');
  return `${figure / UNIT}.${part}`.replace(/\.?0*$/, '');
}

export function divide(top, bottom) {
  if (bottom < 0n) return divide(-top, -bottom);
  return top < 0n ? -divide(-top, bottom) : (2n * top + bottom) / (2n * bottom);
}

export const amountOf = ({amount, qty, price, discount}) =>
  amount
    ? millionths(amount)
    : divide(
        millionths(qty) * millionths(price) * (UNIT - millionths(discount)),
        UNIT * UNIT * 10_000n,
      ) * 10_000n;

/** Adds up figures, or one field of each item. */
export const sumOf = (items, field?) =>
  items.reduce((sum, item) => sum + (field ? item[field] : item), 0n);

/** All that a document pays, in one way or in several. */
export const paidOn = ({paid, payments = [{amount: paid}]}) =>
  sumOf(payments.map(({amount}) => millionths(amount)));

export const least = (a, b) => (a < b ? a : b);
