import {isDecimalText} from '@stockslip/core/numbers/decimal';
import {expect, test} from 'vitest';
import {meaningsOf} from './decimalText';

const FIELDS = {
  'an English amount': {decimalSign: '.', fewDecimals: true},
  'an English quantity': {decimalSign: '.'},
  'a Spanish amount': {decimalSign: ',', fewDecimals: true},
  'a Spanish quantity': {decimalSign: ','},
};

test.each([
  ['12,5', '12.5'],
  ['12.50', '12.50'],
  ['0,125', '0.125'],
  ['1234.567', '1234.567'],
  ['12.', '12'],
  [',5', '0.5'],
  ['-.5', '-0.5'],
  [' １２。５ ', '12.5'],
  ['١٢.٥', '12.5'],
  ['1,234.50', '1234.50'],
  ['-1.234,50', '-1234.50'],
  ['1.250.000', '1250000'],
  ['1 234', '1234'],
])('"%s" is read as "%s" in any field and language', (typed, decimal) => {
  for (const notation of Object.values(FIELDS))
    expect(meaningsOf(typed, notation)).toEqual([decimal]);
});

test.each([
  ['5,000', 'an English amount', ['5000']],
  ['12.500', 'a Spanish amount', ['12500']],
  ['3.785', 'an English quantity', ['3.785']],
  ['3,785', 'a Spanish quantity', ['3.785']],
  ['5,000', 'an English quantity', ['5000', '5.000']],
  ['12.500', 'a Spanish quantity', ['12.500', '12500']],
  ['12.500', 'an English amount', ['12.500', '12500']],
  ['5,000', 'a Spanish amount', ['5000', '5.000']],
] as const)('"%s" in %s may mean %j', (typed, field, meanings) => {
  expect(meaningsOf(typed, FIELDS[field])).toEqual(meanings);
});

test.each(['', '1,2,3', '1.2.50', '1,23.4', '1 23', '1e3', '-', '$5'])(
  '"%s" is no figure',
  typed => {
    for (const notation of Object.values(FIELDS))
      expect(meaningsOf(typed, notation).filter(isDecimalText)).toEqual([]);
  },
);

test.each([
  ['£1.25', '£', ['1.25']],
  ['£ 20', '£', ['20']],
  ['£.5', '£', ['0.5']],
  ['-£1,250.00', '£', ['-1250.00']],
  ['£-3', '£', ['-3']],
  ['1,25\u00a0€', '€', ['1.25']],
  ['￥20', '¥', ['20']],
  ['CHF 20', 'CHF', ['20']],
  ['$20', '£', []],
  ['£', '£', []],
  ['1£25', '£', []],
  ['£20£', '£', []],
])(
  '"%s" in a shop that counts in %s means %j',
  (typed, currencySign, meanings) => {
    expect(
      meaningsOf(typed, {...FIELDS['an English amount'], currencySign}),
    ).toEqual(meanings);
  },
);
