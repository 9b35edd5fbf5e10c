import {expect, test} from 'vitest';
import {basePack, findUnit, packPrice, splitQty, unitOfBarcode} from './packs';

const pack = (unit, factor, fields = {}) => ({
  ...basePack({unit}),
  factor,
  ...fields,
});
const six = pack('six', '6.000');
const aCase = pack('case', '24.000', {
  barcode: '036000291452',
  retailPrice: '20.00',
  wholesalePrice: '0.00',
});
const cola = {
  unit: 'bottle',
  barcode: '0042',
  costPrice: '0.4167',
  retailPrice: '1.10',
  wholesalePrice: '0.90',
  packs: [six, aCase],
};

test.each([
  ['77.000', '3 case + 5 bottle'],
  ['31', '1 case + 1 six + 1 bottle'],
  ['48', '2 case'],
  ['24.5', '1 case + 0.5 bottle'],
  ['0.000', '0 bottle'],
  ['-30', '-30 bottle'],
])('%s bottles read %s', (qty, text) => {
  const parts = splitQty(cola, qty).map(part => `${part.qty} ${part.unit}`);
  expect(parts.join(' + ')).toBe(text);
});

test('a unit smaller than the product’s own is not used to split', () => {
  expect(splitQty({unit: 'kg', packs: [pack('scoop', '0.1')]}, '2.5')).toEqual([
    {qty: '2.5', unit: 'kg'},
  ]);
});

test('a pack costs its own price, even 0, or else that of its units', () => {
  expect(packPrice(cola, aCase, 'retailPrice')).toBe('20.0000');
  expect(packPrice(cola, aCase, 'wholesalePrice')).toBe('0.0000');
  expect(packPrice(cola, aCase, 'costPrice')).toBe('10.0008');
  expect(packPrice(cola, six, 'retailPrice')).toBe('6.6000');
});

test('a unit is found by its name, or by its barcode in any form', () => {
  expect(findUnit(cola).factor).toBe('1.000');
  expect(findUnit(cola, 'pallet')).toBeUndefined();
  expect(unitOfBarcode(cola, '0036000291452')).toBe(aCase);
  expect(unitOfBarcode(cola, '0042').unit).toBe('bottle');
  expect(unitOfBarcode(cola, '42')).toBeUndefined();
});
