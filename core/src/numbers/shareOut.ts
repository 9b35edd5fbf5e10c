import {dec, isZero, sum, wholeQuotient, ZERO, type Decimal} from './decimal';

const CENT = dec('0.01');

/**
 * Shares an amount by weight, to the cent and with nothing left over. The odd
 * cents go to the largest remainders, and among equal ones to the first.
 */
export function shareOut(amount: Decimal, weights: readonly Decimal[]) {
  const whole = sum(weights, weight => weight);
  if (isZero(amount) || isZero(whole)) return weights.map(() => ZERO);
  const cents = amount.times('100');
  const shares = weights.map((weight, at) => {
    const exact = cents.times(weight);
    const own = wholeQuotient(exact, whole);
    return {at, remainder: exact.minus(own.times(whole)), cents: own};
  });
  const odd = cents.minus(sum(shares, share => share.cents)).toNumber();
  const roundedUp = [...shares]
    .sort((a, b) => b.remainder.cmp(a.remainder) || a.at - b.at)
    .slice(0, odd);
  for (const share of roundedUp) share.cents = share.cents.plus('1');
  return shares.map(share => share.cents.times(CENT));
}
