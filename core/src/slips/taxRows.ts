import type {RateTotal} from '../documents/tax';
import {dec, isZero} from '../numbers/decimal';
import type {SlipContent, SlipLine, TotalRow, Wording} from './content';
import {slipLabels} from './labels';

type Rate = Pick<RateTotal, 'name' | 'percent'>;
type Percents = {format: Pick<Wording['format'], 'percent'>};

export const percentText = (percent: string, {format}: Percents) =>
  format.percent(dec(percent).times('0.01'), 3);

/** Such as "Standard 20%". A name that already holds a percent stands alone. */
export const rateText = ({name, percent}: Rate, wording: Percents) =>
  name.includes('%') ? name : `${name} ${percentText(percent, wording)}`;

/** The net and each rate's tax: the rows above the total, on paper and on screen. */
export function taxRowsOf(
  {net, taxes = []}: Pick<SlipContent, 'net' | 'taxes'>,
  wording: Wording,
): TotalRow[] {
  if (!net || taxes.length === 0) return [];
  const {language, taxName, format} = wording;
  const labels = slipLabels[language];
  // The name of a rate of zero, such as Export, says why nothing is charged.
  const called = (rate: Rate) =>
    isZero(rate.percent)
      ? rateText(rate, wording)
      : `${taxName} ${percentText(rate.percent, wording)}`;
  return [
    {label: labels.net, amount: net},
    ...taxes.map(rate => ({
      label: labels.taxOn(called(rate), format.amount(rate.net)),
      amount: rate.tax,
    })),
  ];
}

/** Gives the function that tells a line's percent. It tells none where all lines are taxed alike. */
export function linePercents(
  {taxes = [], lines}: SlipContent,
  wording: Wording,
) {
  const mixed = lines.some(line => line.taxRateId !== lines[0]?.taxRateId);
  return ({taxRateId}: SlipLine) => {
    const rate = mixed && taxes.find(each => each.taxRateId === taxRateId);
    return rate ? percentText(rate.percent, wording) : '';
  };
}
