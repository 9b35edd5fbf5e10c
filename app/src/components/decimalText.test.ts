import {isDecimalText} from '@stockslip/core/numbers/decimal';
import {expect, test} from 'vitest';
import {typedToDecimal} from './decimalText';

test.each([
  ['12,5', '12.5'],
  ['12.', '12'],
  [',5', '0.5'],
  ['-.5', '-0.5'],
  [' １２。５ ', '12.5'],
  ['', ''],
])('"%s" is read as "%s"', (typed, decimal) => {
  expect(typedToDecimal(typed)).toBe(decimal);
});

test.each(['1,234.50', '1.234,50', '1 234', '1e3', '-'])(
  '"%s" is left for the schema to refuse',
  typed => {
    expect(isDecimalText(typedToDecimal(typed))).toBe(false);
  },
);
