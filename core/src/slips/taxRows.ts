import {highestFirst, type RateTotal} from '../documents/tax';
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

/** Such as "VAT 20%". A rate of zero goes by its name, such as Export, which says why nothing is charged. */
export const taxText = (
  rate: Rate,
  wording: Percents & Pick<Wording, 'taxName'>,
) =>
  isZero(rate.percent)
    ? rateText(rate, wording)
    : `${wording.taxName} ${percentText(rate.percent, wording)}`;

/** The net and each rate's tax: the rows above the total, on paper and on screen. */
export function taxRowsOf(
  {net, taxes = []}: Pick<SlipContent, 'net' | 'taxes'>,
  wording: Wording,
): TotalRow[] {
  if (!net || taxes.length === 0) return [];
  const {language, format} = wording;
  const labels = slipLabels[language];
  return [
    {label: labels.net, amount: net},
    ...highestFirst(taxes).map(rate => ({
      label: labels.taxOn(taxText(rate, wording), format.amount(rate.net)),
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
