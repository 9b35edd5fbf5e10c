import {priceDocument} from '../documents/pricing';
import {fixed, isZero, sum} from '../numbers/decimal';
import type {SlipContent, TotalRow, Wording} from './content';
import {slipLabels} from './labels';

/** The bills that a receipt or payment named, and what it left on account. With none named, there are no rows. */
export function namedBillRows(
  content: SlipContent,
  {language}: Pick<Wording, 'language'>,
): TotalRow[] {
  const {settles = []} = content;
  if (settles.length === 0) return [];
  const rest = priceDocument(content)
    .debt.owed.neg()
    .minus(sum(settles, bill => bill.amount));
  return [
    ...settles.map(({number, reference, amount}) => ({
      label: reference ? `${number} ${reference}` : number,
      amount,
    })),
    ...(isZero(rest)
      ? []
      : [
          {
            label: slipLabels[language].onAccount,
            amount: fixed(rest, 'amount'),
          },
        ]),
  ];
}
