import fc from 'fast-check';
import {expect, test} from 'vitest';
import {aProduct} from '../../../test/support/localCopy';
import {sampleDraft} from '../../../test/support/sampleSlips';
import {lineAmount} from '../documents/amounts';
import {addWeighed} from '../drafts/weighed';
import {countScan} from '../inspection/counting';
import {basePack} from '../records/packs';
import {barcodeToStore, readScaleLabel, splitLabel} from './labels';

const cheese = fields =>
  aProduct('cheese', {
    unit: 'kg',
    retailPrice: '12.00',
    costPrice: '8.0000',
    ...fields,
  });

const read = (figure, kind, product = cheese()) =>
  readScaleLabel(figure, kind, product, basePack(product));

function scanned(header, kind, ...figures) {
  const product = cheese();
  return figures.reduce(
    (draft, figure, index) =>
      addWeighed(
        draft,
        {lineId: String(index), product, pack: basePack(product), onHand: '3'},
        read(figure, kind),
        {source: 'retail'},
      ),
    sampleDraft(0, header),
  );
}

test('a label names its product by the barcode with zeros for the figure', () => {
  expect(splitLabel('2300042007509')).toEqual({
    barcode: '2300042000005',
    figure: '00750',
  });
  for (const other of ['2300042007508', '2300042000005', '5901234123457', 'P1'])
    expect(splitLabel(other)).toBeUndefined();
});

test.each([
  ['2300042007509', 'weight', '2300042000005'],
  ['2300042007509', 'none', '2300042007509'],
  [']C1010590123412345715270301', 'none', '5901234123457'],
  ['(01)10012345678902(10)A1', 'none', '10012345678902'],
  ['04252614', 'price', '04252614'],
])(
  'a product made from %s, where labels carry %s, gets %s',
  (code, kind, kept) => {
    expect(barcodeToStore(code, kind)).toBe(kept);
  },
);

test.each([
  ['kg', '0.75'],
  ['lb', '0.75'],
  ['G', '750'],
  ['gramos', '750'],
  ['斤', '1.5'],
  ['公斤', '0.75'],
])('a weight of 00750 in %s is %s', (unit, qty) => {
  expect(read('00750', 'weight', cheese({unit}))).toEqual({qty});
});

test('a price gives the weight at the shelf price, if there is one', () => {
  expect(read('00900', 'price')).toEqual({qty: '0.75', price: '12.0000'});
  expect(read('00900', 'wholePrice', cheese({retailPrice: '1200'})).qty).toBe(
    '0.75',
  );
  expect(read('00900', 'price', cheese({retailPrice: '0'}))).toBeUndefined();
});

test('a price label’s line comes to its amount, whatever the shelf price', () => {
  const cents = fc.integer({min: 100, max: 99_999});
  fc.assert(
    fc.property(cents, cents, (label, shelf) => {
      const retailPrice = (shelf / 100).toFixed(2);
      const line = read(String(label), 'price', cheese({retailPrice}));
      expect(lineAmount(line).toFixed(2)).toBe((label / 100).toFixed(2));
    }),
    {seed: 16, numRuns: 2000},
  );
});

test('weights add up on one line', () => {
  expect(scanned({}, 'weight', '00750', '01205').lines).toMatchObject([
    {qty: '1.955', price: '12.0000'},
  ]);
});

test('on a sale each price label has a line, and a member’s discount comes off it', () => {
  const amounts = draft => draft.lines.map(line => lineAmount(line).toFixed(2));
  expect(amounts(scanned({}, 'price', '00903', '00903'))).toEqual([
    '9.03',
    '9.03',
  ]);
  expect(
    amounts(scanned({memberCard: {discount: '0.1'}}, 'price', '00900')),
  ).toEqual(['8.10']);
});

test('a purchase and a count take only the weight from a price label', () => {
  expect(
    scanned({type: 'purchase'}, 'price', '00900', '00600').lines,
  ).toMatchObject([{qty: '1.25'}]);
  expect(
    scanned({type: 'count'}, 'price', '00900', '00600').lines,
  ).toMatchObject([{qty: '1.25', price: '0', bookQty: '3'}]);
});

test('in inspection a label goes to the line of its own weight', () => {
  const order = scanned({}, 'price', '00900', '00600');
  const item = {productId: 'cheese', factor: '0.5', weighed: true};
  expect(countScan(order, item).inspection.inspected).toEqual({1: '0.5'});
});

test('on a linked return a label takes back the line that it was sold on', () => {
  const sold = scanned({}, 'price', '00900', '00603').lines.map(
    (line, sourceLine) => ({
      ...line,
      sourceLine,
      amount: lineAmount(line).toString(),
      returned: {exactQty: '0', baseQty: '0', amount: '0'},
    }),
  );
  const header = {type: 'sale_return', sourceTally: {lines: sold}};
  expect(scanned(header, 'price', '00603').lines).toMatchObject([
    {sourceLine: 1, qty: sold[1].qty, price: sold[1].price},
  ]);
});
