import {expect, test} from 'vitest';
import {draftOf, milk} from '../../../test/support/sampleDrafts';
import {startingUnit} from './startingUnit';

const product = {...milk, saleUnit: 'case', purchaseUnit: null};
const unitOn = (type, sought?, fields?) =>
  startingUnit(draftOf(type, fields), product, sought).unit;

test('a chosen product starts in the usual unit of its side of the trade, unless its barcode was sought', () => {
  expect(
    ['sale', 'sale_return', 'purchase', 'transfer', 'count'].map(type =>
      unitOn(type, 'oat'),
    ),
  ).toEqual(['case', 'case', 'carton', 'carton', 'carton']);
  expect(unitOn('sale', milk.barcode)).toBe('carton');
  expect(unitOn('purchase', milk.packs[0].barcode)).toBe('case');
});

test('a linked return starts in the usual unit only if the sale had it', () => {
  const sold = unit => ({sourceTally: {lines: [{productId: milk.id, unit}]}});
  expect(unitOn('sale_return', '', sold('carton'))).toBe('carton');
  expect(unitOn('sale_return', '', sold('case'))).toBe('case');
});
