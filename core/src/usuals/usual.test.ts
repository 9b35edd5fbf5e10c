import {expect, test} from 'vitest';
import {aProduct} from '../../../test/support/localCopy';
import {shiftDay} from '../dates/calendar';
import {unitOffered, usualPortions} from '../drafts/portions';
import {hasLapsed, usualLines} from './usual';

const lineOf = text => {
  const [productId, qty, unit = 'pc'] = text.split(' ');
  return {productId, qty, unit, factor: unit === 'case' ? '24' : '1'};
};

/** Sales a week apart, oldest first. */
const usualAfter = (sales, daysApart = 7) =>
  usualLines(
    sales
      .map((lines, week) => ({
        date: shiftDay('2027-01-01', week * daysApart),
        lines: lines.split(', ').map(lineOf),
      }))
      .reverse(),
  ).map(({productId, qty, unit}) => `${productId} ${qty} ${unit}`);

test('the guide’s example: regulars stay, while a one-off and what was given up do not', () => {
  expect(
    usualAfter([
      'cola 2 case, tea 5',
      'cola 3 case, tea 5, milk 12',
      'cola 2 case, tea 5',
      'cola 20 case, milk 12',
      'cola 2 case, candles 10',
      'cola 2 case, milk 6',
    ]),
  ).toEqual(['cola 2 case', 'milk 12 pc']);
});

test('it takes two sales, and half of the last six', () => {
  expect(usualAfter([])).toEqual([]);
  expect(usualAfter(['a 1'])).toEqual([]);
  expect(usualAfter(['a 1, b 1', 'a 3'])).toEqual(['a 3 pc']);
  expect(usualAfter(['b 1', 'a 1', 'a 1', 'a 1', 'b 1'])).toEqual(['a 1 pc']);
  expect(
    usualAfter(['b 1', 'b 1', 'a 1', 'a 1', 'a 1', 'a 1', 'b 1', 'b 1']),
  ).toEqual(['a 1 pc']);
});

test('quantities are ordered as numbers', () => {
  expect(usualAfter(['a 10', 'a 9', 'a 100'])).toEqual(['a 10 pc']);
});

test('two units are both offered only if they mostly come together', () => {
  expect(usualAfter(['a 2 case, a 6', 'a 2 case, a 6'])).toEqual([
    'a 2 case',
    'a 6 pc',
  ]);
  expect(usualAfter(['a 24', 'a 1 case', 'a 24', 'a 1 case'])).toEqual([
    'a 1 case',
  ]);
  expect(usualAfter(['a 1 case', 'a 1 case', 'a 5'])).toEqual(['a 1 case']);
});

test('a habit is forgotten after 180 days', () => {
  expect(usualAfter(['a 1', 'a 1'], 180)).toEqual(['a 1 pc']);
  expect(usualAfter(['a 1', 'a 1'], 181)).toEqual([]);
  const usual = {lastOn: '2027-01-01'};
  expect(hasLapsed(usual, shiftDay(usual.lastOn, 180))).toBe(false);
  expect(hasLapsed(usual, shiftDay(usual.lastOn, 181))).toBe(true);
});

test('what is deactivated or gone is left out, and a pack that is gone becomes singles', () => {
  const portions = usualPortions(['a 2 case', 'b 1', 'c 1'].map(lineOf), [
    aProduct('a'),
    aProduct('b', {active: false}),
  ]);
  expect(portions).toMatchObject([
    {product: {id: 'a'}, pack: {unit: 'pc'}, qty: '48'},
  ]);
});

test('a product is offered in their unit, else its usual one, else the last chosen', () => {
  const packs = ['case', 'tray'].map(unit => ({unit, factor: '6'}));
  const plain = aProduct('a', {packs});
  const inTrays = {...plain, saleUnit: 'tray'};
  const unit = (product, habits) => unitOffered(product, 'sale', habits).unit;
  expect(unit(inTrays, {theirs: packs[0]})).toBe('case');
  expect(unit(inTrays, {lastChosen: 'case'})).toBe('tray');
  expect(unit(plain, {lastChosen: 'case'})).toBe('case');
  expect(unit(plain, {lastChosen: 'sack'})).toBe('pc');
});
