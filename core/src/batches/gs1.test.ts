import {expect, test} from 'vitest';
import {barcodeKey} from '../text/barcode';
import {batchInCode} from './gs1';

const TODAY = '2027-01-11';
const GTIN = '09506000134352';
const GS = '\x1d';

test.each([
  [`01${GTIN}1727031510AB-12`],
  [`]C101${GTIN}1727031510AB-12`],
  [`]d201${GTIN}10AB-12${GS}17270315${GS}21000417`],
  [`${GS}01${GTIN}1126120131030012501527031510AB-12${GS}21X`],
  [`01${GTIN}1527030117270315` + '10AB-12'],
  [`(01)${GTIN}(17)270315(10)AB-12`],
  [`(01) ${GTIN} (10) AB-12 (15) 270315`],
  [`https://id.example.com/01/${GTIN}/10/AB%2D12?17=270315`],
  // The scanner has dropped the separator.
  [`01${GTIN}10AB-1217270315`],
])('%j holds its product, date and lot', code => {
  expect(batchInCode(code, TODAY)).toEqual({
    expiresOn: '2027-03-15',
    lot: 'AB-12',
  });
  expect(barcodeKey(code)).toBe(GTIN);
});

test.each([
  ['270200', '2027-02-28'],
  ['280200', '2028-02-29'],
  ['771231', '2077-12-31'],
  ['780101', '1978-01-01'],
  ['270230', undefined],
  ['271301', undefined],
])('the date %s is %s', (digits, day) => {
  expect(batchInCode(`01${GTIN}17${digits}`, TODAY)?.expiresOn).toBe(day);
});

test('the century follows the year in which the code is read', () => {
  expect(batchInCode('(17)100101', '2060-06-01')?.expiresOn).toBe('2110-01-01');
  expect(batchInCode('(17)110101', '2060-06-01')?.expiresOn).toBe('2011-01-01');
});

test('a label may hold the lot alone, or the batch without the product', () => {
  expect(batchInCode(`01${GTIN}1017991399`, TODAY)).toEqual({lot: '17991399'});
  expect(batchInCode('1727031510L7', TODAY)).toEqual({
    expiresOn: '2027-03-15',
    lot: 'L7',
  });
});

test.each(['1727031510123', '10ABC', `01${GTIN}`, 'Oat milk', ''])(
  '%j names no batch',
  code => expect(batchInCode(code, TODAY)).toBeUndefined(),
);
