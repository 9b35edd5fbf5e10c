import {
  dec,
  isZero,
  max,
  min,
  quotient,
  round,
  ZERO,
  type Decimal,
  type DecimalSource,
} from '../numbers/decimal';
import {amountAtRate, type RateTotal} from './tax';

interface Sums {
  total: string;
  waived: string;
  /** The part of `waived` that is cash rounding. */
  rounding?: string;
  points: number;
}

type SourceRate = RateTotal & {returned: Pick<RateTotal, 'net' | 'tax'>};

/** What a sale or purchase came to, and what its linked returns have given back so far. */
export type SourceSums = Sums & {
  returned: Sums;
  taxIncluded?: boolean;
  taxes?: readonly SourceRate[];
};

const roundedOff = ({waived, rounding = '0'}: Sums) =>
  dec(waived).minus(rounding);

/**
 * A return's share of what its source rounded off, rounded and earned. All follow
 * the money given back. Earlier refunds' own cash rounding is made good too.
 */
export function sharesOfSource(source: SourceSums, total: Decimal) {
  if (isZero(source.total)) return {waived: ZERO, rounding: ZERO, points: 0};
  const {returned} = source;
  const back = min(total.plus(returned.total), dec(source.total));
  const soFar = (whole: DecimalSource) => back.times(whole).div(source.total);
  const share = (whole: DecimalSource = ZERO, given: DecimalSource = ZERO) =>
    round(soFar(whole), 'amount').minus(given);
  const waived = min(
    max(share(roundedOff(source), roundedOff(returned)), ZERO),
    total,
  );
  const points = Number(soFar(String(source.points)).toFixed(0));
  return {
    waived,
    rounding: min(
      share(source.rounding, returned.rounding),
      total.minus(waived),
    ),
    points: Math.max(points - returned.points, 0),
  };
}

/** A return's tax at one rate: the share of all that has come back with this amount, less what earlier returns gave. */
export function shareOfTax(
  rate: SourceRate,
  amount: Decimal,
  taxIncluded?: boolean,
) {
  const whole = amountAtRate(rate, taxIncluded);
  if (isZero(whole)) return ZERO;
  const back = min(
    amountAtRate(rate.returned, taxIncluded).plus(amount),
    whole,
  );
  const soFar = quotient(back.times(rate.tax), whole, 'amount');
  const share = max(soFar.minus(rate.returned.tax), ZERO);
  // The odd cents that voided returns leave may be more than a small amount can hold.
  return taxIncluded ? min(share, amount) : share;
}
