import {expect, test} from 'vitest';
import {createFormat} from './format';

const clock = {now: () => new Date('2027-03-31T20:00:00Z')};
const us = createFormat('en', 'en-US', clock, 'USD', 'Pacific/Auckland');
const spain = createFormat('es', 'es-ES', clock, 'EUR', 'Europe/Madrid');
const mexico = createFormat('es', 'es-MX', clock, 'MXN', 'America/Mexico_City');
const china = createFormat('zh', 'zh-CN', clock, 'CNY', 'Asia/Shanghai');

test('money takes each region’s signs', () => {
  expect(
    [us, spain, mexico, china].map(format => format.money('-1234567.5')),
  ).toEqual([
    '-$1,234,567.50',
    '-1.234.567,50\u00a0€',
    '-$1,234,567.50',
    '-¥1,234,567.50',
  ]);
});

test('a currency with no cents drops the decimals of whole figures, and hides none', () => {
  const inCurrency = currency => createFormat('en', 'en-US', clock, currency);
  const yen = inCurrency('JPY');
  expect(['1500.00', '-0.004', '136.36', '0.5'].map(yen.money)).toEqual([
    '¥1,500',
    '¥0',
    '¥136.36',
    '¥0.50',
  ]);
  expect(['120.0000', '33.3333'].map(yen.price)).toEqual(['120', '33.3333']);
  expect(
    ['CLP', 'UGX', 'KRW', 'KWD'].map(code => inCurrency(code).amount('1500')),
  ).toEqual(['1,500', '1,500', '1,500', '1,500.00']);
});

test('no digit passes through a float', () => {
  expect(us.amount('99999999999999.994999')).toBe('99,999,999,999,999.99');
  expect(us.amount('1.005')).toBe('1.01');
  expect(us.money('-0.004')).toBe('$0.00');
});

test('prices, quantities and shares show only the places that they use', () => {
  expect([
    us.price('8.0000'),
    us.price('3.3333'),
    us.qty('1200.000'),
    us.qty('-250.500'),
  ]).toEqual(['8.00', '3.3333', '1,200', '-250.5']);
  expect([us.percent('0.100'), spain.percent('0.125')]).toEqual([
    '10%',
    '12,5\u00a0%',
  ]);
});

test('a date stays its day in every zone, while a moment is told in the company’s', () => {
  expect([us, mexico, china].map(format => format.date('2027-03-01'))).toEqual([
    'Mar 1, 2027',
    '1 mar 2027',
    '2027年3月1日',
  ]);
  expect(us.dateTime('2027-03-31T20:00:00Z')).toMatch(
    /^Apr 1, 2027, 9:00\sAM$/,
  );
});

test('nothing is said to have happened in the future', () => {
  expect(us.ago('2027-03-31T19:58:00Z')).toBe('2 minutes ago');
  expect(us.ago('2027-03-31T21:00:00Z')).toBe('less than a minute ago');
});
