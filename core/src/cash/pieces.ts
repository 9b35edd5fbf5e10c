import {hasNoCents} from '../numbers/currencies';
import {dec} from '../numbers/decimal';
import {notesOf} from '../payments/notes';

const WITH_QUARTERS = ['USD', 'CAD'];

function usualCoins(currency: string) {
  if (hasNoCents(currency)) return '1 5 10 50 100 500 1000';
  return WITH_QUARTERS.includes(currency)
    ? '0.01 0.05 0.10 0.25 1 2'
    : '0.01 0.02 0.05 0.10 0.20 0.50 1 2 5 10';
}

/** What a till is counted in, largest first: the currency's notes, and the usual coins below them. */
export function piecesOf(currency: string) {
  const notes = notesOf(currency);
  const coins = usualCoins(currency)
    .split(' ')
    .filter(coin => dec(coin).lt(notes[0]!));
  return [...coins, ...notes].reverse();
}
