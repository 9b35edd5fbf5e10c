import {documentTypes} from '../documents/types';
import {dec, isZero, ZERO} from '../numbers/decimal';
import {cardNoOf, paymentsOn} from '../payments/payments';
import type {SlipContent, SlipLine, TotalRow} from './content';
import type {SlipLabels} from './labels/en';

/** What was rounded off by hand, and what cash rounding did to the rest. */
export function waivedRows(
  {waived, rounding = '0'}: SlipContent,
  labels: SlipLabels,
): TotalRow[] {
  return [
    {label: labels.waived, amount: dec(waived).minus(rounding).toFixed()},
    {
      label: ZERO.lt(rounding) ? labels.roundedDown : labels.roundedUp,
      amount: dec(rounding).abs().toFixed(),
    },
  ].filter(({amount}) => !isZero(amount));
}

/** A row for each way in which it was paid or refunded. */
export function paidRows(content: SlipContent, labels: SlipLabels): TotalRow[] {
  const {bills} = documentTypes[content.type];
  const verb = bills === -1 ? labels.refunded : labels.paid;
  return paymentsOn(content).map(({name, memberCardId, amount}) => ({
    label: name ? `${verb} (${memberCardId ? labels.card(name) : name})` : verb,
    amount,
  }));
}

/** The cash handed over with its change, and what is left on each card. */
export const changeAndCardRows = (
  {tendered, change, cards = [], status}: SlipContent,
  labels: SlipLabels,
): TotalRow[] => [
  ...(tendered && change
    ? [
        {label: labels.tendered, amount: tendered},
        {label: labels.change, amount: change},
      ]
    : []),
  ...(status === 'posted' ? cards : []).flatMap(({cardNo, balance}) =>
    balance ? {label: labels.leftOnCard(cardNo), amount: balance} : [],
  ),
];

/** A line that tops a card up or pays it out says so, besides naming its account. */
export function lineName(
  line: SlipLine,
  content: Pick<SlipContent, 'type' | 'cards'>,
  labels: SlipLabels,
) {
  const cardNo = cardNoOf(line, content);
  if (!cardNo) return line.name;
  const adds = documentTypes[content.type].money === 'in';
  return `${(adds ? labels.topUp : labels.paidBack)(cardNo)} (${line.name})`;
}
