import {
  dec,
  isZero,
  max,
  min,
  round,
  ZERO,
  type Decimal,
} from '../numbers/decimal';

interface Sums {
  total: string;
  waived: string;
  points: number;
}

/** What a sale or purchase came to, and what its linked returns have given back so far. */
export type SourceSums = Sums & {returned: Sums};

/** A return's share of what its source waived and earned. Both follow the money given back. */
export function sharesOfSource(source: SourceSums, total: Decimal) {
  if (isZero(source.total)) return {waived: ZERO, points: 0};
  const {returned} = source;
  const back = min(total.plus(returned.total), dec(source.total));
  const soFar = (whole: string) => back.times(whole).div(source.total);
  const waived = round(soFar(source.waived), 'amount').minus(returned.waived);
  const points = Number(soFar(String(source.points)).toFixed(0));
  return {
    waived: min(max(waived, ZERO), total),
    points: Math.max(points - returned.points, 0),
  };
}
