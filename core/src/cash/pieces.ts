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

/** What a till is counted in, largest first. The first of `notesOf` may be a coin, and others lie between it and the second. */
export function piecesOf(currency: string) {
  const notes = notesOf(currency);
  const coins = usualCoins(currency)
    .split(' ')
    .filter(coin => dec(coin).lt(notes[1]!));
  return [...new Set([...coins, ...notes])].sort((a, b) => dec(b).cmp(a));
}
