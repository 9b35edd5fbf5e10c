import {expect, test} from 'vitest';
import {piecesOf} from './pieces';

test.each([
  ['GBP', '50 20 10 5 2 1 0.50 0.20 0.10 0.05 0.02 0.01'],
  ['USD', '100 50 20 10 5 2 1 0.25 0.10 0.05 0.01'],
  ['JPY', '10000 5000 1000 500 100 50 10 5 1'],
])('a till of %s is counted in its notes and coins', (currency, pieces) => {
  expect(piecesOf(currency).join(' ')).toBe(pieces);
});
