import {hasNoCents} from '../numbers/currencies';
import {dec, type Decimal} from '../numbers/decimal';

/** The notes in everyday use, with the largest coin where people pay with it. */
const NOTES: [currencies: string, notes: string][] = [
  ['GBP', '1 5 10 20 50'],
  ['EUR', '1 5 10 20 50 100 200'],
  ['CHF', '5 10 20 50 100 200'],
  ['BRL', '2 5 10 20 50 100 200'],
  ['SGD', '2 5 10 50 100'],
  ['PEN ZAR', '5 10 20 50 100 200'],
  ['INR', '10 20 50 100 200 500'],
  ['HKD THB', '10 20 50 100 500 1000'],
  ['MXN PHP SEK NOK DKK', '10 20 50 100 200 500 1000'],
  ['KES NGN TWD', '50 100 200 500 1000'],
  ['JPY', '100 500 1000 5000 10000'],
  ['KRW', '1000 5000 10000 50000'],
  ['ARS CLP', '1000 2000 5000 10000 20000'],
  ['COP IDR PYG', '2000 5000 10000 20000 50000 100000'],
  ['VND', '10000 20000 50000 100000 200000 500000'],
];

export function notesOf(currency: string) {
  const usual = hasNoCents(currency)
    ? '500 1000 2000 5000 10000'
    : '1 5 10 20 50 100';
  const [, notes = usual] =
    NOTES.find(([codes]) => codes.includes(currency)) ?? [];
  return notes.split(' ');
}

const MOST_OFFERED = 4;

/** What a customer is likely to hand over for an amount: as few of one note as cover it. */
export function likelyNotes(due: Decimal, currency: string) {
  const sums = notesOf(currency)
    .map(note => due.div(note).round(0, 3).times(dec(note)))
    .filter(handed => handed.gt(due))
    .sort((a, b) => a.cmp(b))
    .map(handed => handed.toFixed());
  return [...new Set(sums)].slice(-MOST_OFFERED);
}
