import {dec, isZero} from '../numbers/decimal';
import type {ImportOptions} from './options';
import type {Finding} from './remarks';

export const PRICES = ['costPrice', 'retailPrice', 'wholesalePrice'] as const;
export type Prices = Partial<Record<(typeof PRICES)[number], string>>;

/** A product has one price, where a file may give one for each shop or lot. A shop that gives 0 has none. */
export function onePrice(
  given: (string | undefined)[],
  choice: ImportOptions['prices'],
  notes: Finding[],
) {
  const stated = given.filter(price => price !== undefined);
  const prices = stated.filter(price => !isZero(price));
  const [first] = prices;
  if (!first || prices.every(price => dec(price).eq(first)))
    return first ?? stated[0];
  const rising = [...new Set(prices)].sort((a, b) => dec(a).cmp(b));
  const value = rising.map(price => dec(price).toFixed()).join(' / ');
  notes.push({code: 'prices_differ', value});
  if (choice === 'lowest') return rising[0];
  return choice === 'highest' ? rising.at(-1) : first;
}
