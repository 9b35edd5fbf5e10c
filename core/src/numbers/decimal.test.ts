import {expect, test} from 'vitest';
import {dec, fixed, quotient} from './decimal';

test.each([
  ['10', '3', 'value', '3.333333'],
  ['0.000001', '2', 'value', '0.000001'],
  ['-0.000001', '2', 'value', '-0.000001'],
  ['0.000001', '2.001', 'value', '0'],
  ['120', '13', 'price', '9.2308'],
])('%s ÷ %s as a %s is %s', (dividend, divisor, kind, expected) => {
  expect(quotient(dec(dividend), dec(divisor), kind).toFixed()).toBe(expected);
});

test('a quotient, even one that fails, leaves other divisions their twenty places', () => {
  expect(() => quotient(dec('1'), dec('0'), 'amount')).toThrow('by zero');
  expect(dec('2').div('3').toFixed()).toBe('0.66666666666666666667');
});

test.each([
  ['8.00', '8.00'],
  ['008.00', '8.00'],
  ['8', '8.00'],
  ['8.005', '8.01'],
  ['-8.005', '-8.01'],
  ['-0.004', '0.00'],
  ['-0.00', '0.00'],
])('the amount %s is written %s', (given, written) => {
  expect([fixed(given, 'amount'), fixed(dec(given), 'amount')]).toEqual([
    written,
    written,
  ]);
});
