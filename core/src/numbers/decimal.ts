import Big from 'big.js';

export type Decimal = Big;
/** Never a `number`: a float has already lost digits by the time it gets here. */
export type DecimalSource = Decimal | string;

const Exact = Big();
Exact.strict = true;
Exact.RM = Exact.roundHalfUp; // big.js's name for half away from zero
Exact.NE = -30;
Exact.PE = 40;

/** Decimal places of each kind of figure. */
export const PLACES = {
  amount: 2,
  price: 4,
  qty: 3,
  discount: 3,
  value: 6,
} as const;
export type FigureKind = keyof typeof PLACES;

/** Digits before the point that each kind's column holds. */
const WHOLE_DIGITS: Record<FigureKind, number> = {
  amount: 12,
  price: 10,
  qty: 11,
  discount: 1,
  value: 14,
};

// Short figures are cached, since a sale parses the same few many times. Decimals are immutable, so sharing is safe.
const SHORT_FIGURE = 8;
const MOST_REMEMBERED = 500;
const remembered = new Map<string, Decimal>();

export function dec(source: DecimalSource): Decimal {
  if (typeof source !== 'string') return source;
  if (source.length > SHORT_FIGURE) return new Exact(source);
  let figure = remembered.get(source);
  if (!figure) {
    if (remembered.size === MOST_REMEMBERED) remembered.clear();
    remembered.set(source, (figure = new Exact(source)));
  }
  return figure;
}

export const ZERO = dec('0');
export const ONE = dec('1');

export const isDecimalText = (text: string) => /^-?\d+(\.\d+)?$/.test(text);

export const isZero = (source: DecimalSource) => dec(source).c[0] === 0;

export const round = (source: DecimalSource, kind: FigureKind) =>
  dec(source).round(PLACES[kind]);

/** Without working out the digits that would be dropped. */
function divide(
  dividend: Decimal,
  divisor: Decimal,
  places: number,
  rounding: number,
) {
  const {DP, RM} = Exact;
  Exact.DP = places;
  Exact.RM = rounding;
  try {
    return dividend.div(divisor);
  } finally {
    Exact.DP = DP;
    Exact.RM = RM;
  }
}

/** Rounded as `round` would. */
export const quotient = (
  dividend: Decimal,
  divisor: Decimal,
  kind: FigureKind,
) => divide(dividend, divisor, PLACES[kind], Exact.roundHalfUp);

/** How many whole times the divisor goes in. */
export const wholeQuotient = (dividend: Decimal, divisor: Decimal) =>
  divide(dividend, divisor, 0, Exact.roundDown);

const isWritten = (text: string, places: number) =>
  text[text.length - 1 - places] === '.' && /^(0|[1-9]\d*)\.\d+$/.test(text);

/** A figure as the API writes it: "8.00" for an amount, "4.000" for a quantity. */
export function fixed(source: DecimalSource, kind: FigureKind) {
  const places = PLACES[kind];
  if (typeof source === 'string' && isWritten(source, places)) return source;
  const text = dec(source).toFixed(places);
  // A tiny negative must not read "-0.00".
  return text[0] === '-' && !/[1-9]/.test(text) ? text.slice(1) : text;
}

export const fits = (source: DecimalSource, kind: FigureKind) =>
  dec(source).e < WHOLE_DIGITS[kind];

export function sum<T>(items: Iterable<T>, figure: (item: T) => DecimalSource) {
  let total = ZERO;
  for (const item of items) total = total.plus(figure(item));
  return total;
}

export const min = (a: Decimal, b: Decimal) => (a.lt(b) ? a : b);
export const max = (a: Decimal, b: Decimal) => (a.gt(b) ? a : b);
