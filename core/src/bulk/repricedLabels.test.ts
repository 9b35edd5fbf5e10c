import {expect, test} from 'vitest';
import {repricedLabels} from './repricedLabels';

const packs = [
  {unit: 'six', retailPrice: null, wholesalePrice: '4.00'},
  {unit: 'case', retailPrice: '22.00', wholesalePrice: null},
];
const unitsAfter = (...steps) =>
  repricedLabels(
    {productId: 'cola', lines: steps.map(step => ({step}))},
    packs,
  ).map(({unit}) => unit ?? 'can');

test('a pack gets a new label when the price that it follows has changed', () => {
  expect(unitsAfter({field: 'retailPrice'})).toEqual(['can', 'six']);
  expect(unitsAfter({field: 'wholesalePrice'})).toEqual(['can', 'case']);
  expect(unitsAfter({field: 'retailPrice', unit: 'case'})).toEqual(['case']);
  expect(unitsAfter({field: 'specialPrice', unit: 'can'})).toEqual([]);
});
