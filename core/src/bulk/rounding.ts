import {z} from 'zod';
import * as field from '../checks/fields';
import {dec, isZero, ZERO, type Decimal} from '../numbers/decimal';

/** Prices are a whole number of steps plus the ending: a step of 1.00 and an ending of 0.99 give 0.99, 1.99, 2.99. */
export const rounding = z
  .strictObject({step: field.positiveAmount, ending: field.amount.optional()})
  .refine(({step, ending}) => !ending || dec(ending).lt(step), {
    path: ['ending'],
    error: field.problem('too_large'),
    when: ({issues}) => issues.length === 0,
  });
export type Rounding = z.output<typeof rounding>;

export const TO_THE_CENT: Rounding = {step: '0.01'};

/** Past these, a quotient's digits are only the error of its division. */
const SETTLED_PLACES = 12;

/** The allowed prices on each side of an exact one. Both are that price if it is allowed. */
function around(exact: Decimal, {step, ending = '0'}: Rounding) {
  const price = exact.round(SETTLED_PLACES);
  const over = price.minus(ending).plus(step).mod(step);
  const below = price.minus(over);
  return {below, above: isZero(over) ? below : below.plus(step)};
}

/** The lowest allowed price that is not under the exact one. */
export const roundUp = (exact: Decimal, rule: Rounding) =>
  around(exact, rule).above;

/** The nearest allowed price, except that a rise never ends under the old price, nor a cut over it or at zero. */
export function roundNearest(
  exact: Decimal,
  rule: Rounding,
  old: string,
): Decimal {
  const {below, above} = around(exact, rule);
  const cut = exact.lt(old);
  if (below.lte(ZERO)) {
    if (!cut || above.lte(old)) return above;
    return rule === TO_THE_CENT
      ? dec(old)
      : roundNearest(exact, TO_THE_CENT, old);
  }
  if (cut ? above.gt(old) : below.lt(old)) return cut ? below : above;
  return exact.minus(below).lt(above.minus(exact)) ? below : above;
}
