import {barcodeKey} from '@stockslip/core/text/barcode';
import {expect, test} from 'vitest';
import {writeBarcode} from '../../../../test/support/barcodes';
import {readCode} from './readCode';

const read = async (text, options) =>
  readCode((await writeBarcode(text, {scale: 3, ...options})).image);

test.each([
  ['EAN13', '4006381333931'],
  ['EAN8', '96385074'],
  ['UPCA', '036000291452'],
  ['UPCE', '04252614'],
  ['ITF', '10012345678902'],
  ['Code128', 'Ab-12'],
  ['Code39', 'A+B-12'],
  ['Code39', '3PRM8N'],
  ['Code93', 'AB12'],
  ['Codabar', 'A123456B'],
  ['QRCode', 'https://shop.example/app/#invite=AB12'],
  ['DataMatrix', 'ab 12'],
])('a label in %s finds the product with %s', async (format, text) => {
  expect(barcodeKey(await read(text, {format}))).toBe(barcodeKey(text));
});

test('a GS1 label keeps the separator by which its GTIN is found', async () => {
  const label = '(10)LOT7(01)10012345678902';
  const code = await read(label, {format: 'DataMatrix', options: 'gs1'});
  expect(barcodeKey(code)).toBe('10012345678902');
});
