import {expect, test} from 'vitest';
import {MOST_LINES} from '../documents/input';
import {planReorders} from './reorders';

const byTheCase = {
  partnerId: 'mill',
  unit: 'case',
  factor: '24.000',
  price: '12.0000',
};
const shortage = (qty, minStock, maxStock, last = byTheCase) => ({
  product: {
    id: 'cola',
    unit: 'can',
    costPrice: '0.4000',
    packs: [{unit: 'case', factor: '24.000'}],
    minStock,
    maxStock,
  },
  qty,
  last,
});

test.each([
  ['fills up to the maximum', '10', '48', '100', '3.000'],
  ['reaches the minimum when there is no maximum', '10', '48', null, '2.000'],
  ['adds nothing to an exact fit', '0', '48', null, '2.000'],
  ['puts the minimum before the maximum', '0', '10', '20', '1.000'],
  ['covers negative stock', '-30', '10', null, '2.000'],
])('a reorder %s', (_, qty, min, max, cases) => {
  expect(planReorders([shortage(qty, min, max)])[0].lines).toMatchObject([
    {qty: cases, unit: 'case'},
  ]);
});

test('a pack whose size has changed is bought as single units, at what they cost then', () => {
  const [{lines}] = planReorders([
    shortage('0', '5', null, {...byTheCase, factor: '20.000'}),
  ]);
  expect(lines).toMatchObject([{qty: '5.000', unit: 'can', price: '0.6000'}]);
});

test('no purchase has more lines than a document may', () => {
  const reorders = planReorders(
    Array(MOST_LINES + 1).fill(shortage('0', '5', null)),
  );
  expect(reorders.map(({lines}) => lines.length)).toEqual([MOST_LINES, 1]);
});

const outlook = (reserved, incoming, perDay) => ({
  outlook: {reserved, incoming, perDay, days: 14},
});

test.each([
  [
    'covers the days ahead',
    ['40', null, null],
    ['15', '24', '6'],
    '2',
    'sales',
  ],
  [
    'reaches a higher minimum',
    ['40', '100', null],
    ['0', '0', '1'],
    '3',
    'minimum',
  ],
  [
    'covers customers’ orders',
    ['10', null, null],
    ['15', '0', '0'],
    '1',
    'orders',
  ],
  ['stops at the maximum', ['10', null, '60'], ['0', '0', '9'], '2', 'sales'],
])('an order %s', (_, levels, ahead, cases, cause) => {
  const [{lines}] = planReorders([
    {...shortage(...levels), ...outlook(...ahead)},
  ]);
  expect(lines).toMatchObject([{qty: `${cases}.000`, reason: {cause}}]);
});

test('nothing is ordered where enough is coming, or where no pack fits under the maximum', () => {
  expect(
    planReorders([
      {...shortage('0', '48', null), ...outlook('0', '48', '1')},
      {...shortage('50', null, '60'), ...outlook('0', '0', '9')},
    ]),
  ).toEqual([]);
});

test('an order is in the usual unit, even after single units were bought', () => {
  const singly = {...byTheCase, unit: 'can', factor: '1.000', price: '0.5500'};
  const low = shortage('0', '30', null, singly);
  low.product.purchaseUnit = 'case';
  expect(planReorders([low])[0].lines).toMatchObject([{unit: 'can'}]);
  expect(
    planReorders([{...low, ...outlook('0', '0', '0')}])[0].lines,
  ).toMatchObject([{qty: '2.000', unit: 'case', price: '13.2000'}]);
});
