import fc from 'fast-check';
import {expect, test} from 'vitest';
import {dec} from '../numbers/decimal';
import {marginOf, priceAtMargin} from '../prices/margin';
import {roundNearest, roundUp, TO_THE_CENT} from './rounding';

const NINETY_NINE = {step: '1', ending: '0.99'};
const RULES = [
  TO_THE_CENT,
  {step: '0.05'},
  NINETY_NINE,
  {step: '0.10', ending: '0.09'},
];

test.each([
  ['1.00', '1.045', TO_THE_CENT, '1.05'],
  ['2.27', '2.3835', {step: '0.05'}, '2.40'],
  ['14.99', '15.7395', NINETY_NINE, '15.99'],
  ['1.99', '2.0895', NINETY_NINE, '1.99'],
  ['2.10', '2.205', NINETY_NINE, '2.99'],
  ['2.90', '2.755', NINETY_NINE, '1.99'],
  ['0.50', '0.45', NINETY_NINE, '0.45'],
  ['0.01', '0.001', TO_THE_CENT, '0.01'],
])('from %s, %s rounds by %j to %s', (old, exact, rule, price) => {
  expect(roundNearest(dec(exact), rule, old).toFixed(2)).toBe(price);
});

const cents = fc
  .integer({min: 1, max: 50_000})
  .map(n => dec(String(n)).div('100').toFixed(2));

test('rounding never turns a rise into a cut or a cut into a rise, and gives nothing away', () => {
  const property = fc.property(
    cents,
    fc.integer({min: -99, max: 200}),
    fc.constantFrom(...RULES),
    (old, percent, rule) => {
      const price = roundNearest(
        dec(old)
          .times(String(100 + percent))
          .div('100'),
        rule,
        old,
      );
      expect(price.gt('0')).toBe(true);
      expect(percent < 0 ? price.lte(old) : price.gte(old)).toBe(true);
    },
  );
  fc.assert(property, {seed: 20});
});

test('a price at a margin is the lowest allowed one that gives it, net of tax', () => {
  const property = fc.property(
    cents,
    fc.nat(95),
    fc.constantFrom('0', '5.5', '20'),
    fc.constantFrom(...RULES),
    (cost, percent, taxPercent, rule) => {
      const margin = dec(String(percent)).div('100');
      const exact = priceAtMargin(cost, margin, taxPercent);
      const price = roundUp(exact, rule);
      expect(margin.lte(marginOf({price, cost, taxPercent}))).toBe(true);
      expect(price.minus(rule.step).lt(exact)).toBe(true);
    },
  );
  fc.assert(property, {seed: 20});
});

test('a margin needs a cost and a price', () => {
  expect(marginOf({price: '9.60', cost: '6', taxPercent: '20'})).toBe('0.250');
  expect(marginOf({price: '1', cost: '0.80', discount: '0.9'})).toBe('-7.000');
  expect(marginOf({price: '1', cost: '0'})).toBeNull();
  expect(marginOf({price: '0', cost: '1'})).toBeNull();
});
