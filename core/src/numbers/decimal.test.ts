import {expect, test} from 'vitest';
import {dec, quotient} from './decimal';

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
