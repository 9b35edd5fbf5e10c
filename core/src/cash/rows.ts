import {dec, fixed, isZero, ZERO, type DecimalSource} from '../numbers/decimal';
import type {Wording} from '../slips/content';
import type {Counted, ExpectedCash} from './cashCount';
import {worthOf} from './closing';
import {cashWords} from './words';

/** One line of a count's account of itself, on a screen, a slip or a page. */
export interface CashRow {
  label: string;
  amount: string;
  /** A `detail` is part of the row above it. */
  weight?: 'strong' | 'detail';
}

type Words = Pick<Wording, 'language' | 'format'>;

export function expectedRows(
  {opening, flows, expected}: ExpectedCash,
  {language}: Words,
): CashRow[] {
  const words = cashWords[language];
  return [
    {label: words.opening, amount: opening},
    ...flows.map(({flow, amount}) => ({label: words.flows[flow], amount})),
    {label: words.expected, amount: expected, weight: 'strong'},
  ];
}

/** Only where the account was shared, since one person's part is the whole. */
export const peopleRows = ({people}: ExpectedCash): CashRow[] =>
  people.length > 1
    ? people.map(({name, amount}) => ({label: name, amount, weight: 'detail'}))
    : [];

function differenceRow(difference: DecimalSource, {language}: Words): CashRow {
  const {short, over, exact} = cashWords[language];
  const off = ZERO.gt(difference) ? short : over;
  return {
    label: isZero(difference) ? exact : off,
    amount: fixed(dec(difference).abs(), 'amount'),
    weight: 'strong',
  };
}

export function countedRows(
  counted: string,
  {pieces, difference, banked, handsIn}: Counted,
  wording: Words,
): CashRow[] {
  const words = cashWords[wording.language];
  const rows: CashRow[] = [
    {label: words.counted, amount: counted, weight: 'strong'},
    ...pieces.map((kind): CashRow => ({
      label: `${kind.count} x ${wording.format.amount(kind.value)}`,
      amount: fixed(worthOf([kind]), 'amount'),
      weight: 'detail',
    })),
  ];
  if (difference) rows.push(differenceRow(difference, wording));
  if (banked) {
    const stays = fixed(dec(counted).minus(banked.amount), 'amount');
    rows.push(
      {
        label: words[handsIn ? 'handedIn' : 'banked'](banked.accountName),
        amount: banked.amount,
      },
      {label: words.stays, amount: stays, weight: 'strong'},
    );
  }
  return rows;
}
