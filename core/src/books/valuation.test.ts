import {expect, test} from 'vitest';
import {NOTHING_HELD, valueMovement} from './valuation';

const valueAfter = (...movements) =>
  movements
    .reduce(
      (held, [kind, givenQty, givenValue = null]) =>
        valueMovement(held, {
          kind,
          givenQty,
          givenValue,
          net: '0',
          costPrice: '7',
        }).after,
      NOTHING_HELD,
    )
    .value.toFixed(6);

test('stock that never had an average goes out at the cost price', () => {
  expect(valueAfter(['sell', '2'])).toBe('-14.000000');
});

test('a remembered average rounds an exact half away from zero', () => {
  expect(
    valueAfter(['move_in', '6', '10.000001'], ['sell', '6'], ['count', '3']),
  ).toBe('5.000001');
});

test('so does the lowest cost that a purchase return may leave behind', () => {
  expect(
    valueAfter(['move_in', '6', '10.000001'], ['send_back', '3', '9']),
  ).toBe('5.000001');
});

test('a corrected opening forgets the cost of the first', () => {
  expect(
    valueAfter(
      ['open', '10', '10'],
      ['open', '10', '50'],
      ['send_back', '5', '45'],
    ),
  ).toBe('25.000000');
});
