import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {decode, textOf} from '../../../dev/printer/decoder';
import {codesIn, pictureOfDots} from '../../../test/support/barcodeDots';
import {numberFormats} from '../numbers/format';
import {basePack} from '../records/packs';
import {productRules} from '../records/products';
import {splitLabel} from '../scales/labels';
import {pageBytes} from '../slips/escpos';
import {barcodeKey, checkDigit, hasValidCheckDigit} from '../text/barcode';
import {IN_STORE_CODES, inStoreCode} from './inStoreCodes';
import {copiesFor, productLabel} from './label';
import {labelPage} from './labelPage';
import {cornerOf, labelSheets, sheetsFor} from './sheets';

const CASE = {
  unit: 'case',
  factor: '24.000',
  barcode: '15000112637929',
  retailPrice: '22.00',
  wholesalePrice: null,
};
const cola = {
  ...productRules.blank,
  id: 'cola',
  name: 'Cola',
  spec: '330 ml',
  unit: 'can',
  barcode: '5000112637922',
  retailPrice: '1.00',
  wholesalePrice: '0.70',
  packs: [CASE],
};
const wording = {
  company: {retailIncludesTax: true, wholesaleIncludesTax: false},
  language: 'en',
  taxName: 'VAT',
  format: numberFormats('en-GB', 'GBP'),
};
const labelOf = (changes, price = 'retail', pack?) => {
  const product = {...cola, ...changes};
  return productLabel(product, pack ?? basePack(product), price, wording);
};

async function printed(barcode, width) {
  const paper = {width, charset: 'cp850', currency: 'GBP'};
  const page = labelPage(labelOf({barcode}), paper);
  const printout = decode(pageBytes(page, {cut: true}));
  const {rows} = printout.lines.find(line => line.kind === 'image');
  const [code] = await codesIn(pictureOfDots(rows));
  return {
    read: code?.text,
    dots: rows[0].length,
    kind: page.lines.find(line => line.kind !== 'text').kind,
    text: textOf(printout),
  };
}

describe('what a label says', () => {
  test.each([
    [{}, 'retail', undefined, '£1.00', 'can'],
    [{taxRateId: 'r'}, 'retail', CASE, '£22.00', 'case × 24 · incl. VAT'],
    [{taxRateId: 'r'}, 'wholesale', CASE, '£16.80', 'case × 24 · excl. VAT'],
    [{taxRateId: 'r'}, 'none', undefined, '', 'can'],
    [
      {taxRateId: 'r', retailPrice: '0'},
      'retail',
      undefined,
      '£0.70',
      'can · excl. VAT',
    ],
    [{wholesalePrice: '0'}, 'wholesale', undefined, '£1.00', 'can'],
    [{retailPrice: '0', wholesalePrice: '0'}, 'retail', undefined, '', 'can'],
  ])('%j at %s', (changes, wanted, pack, price, note) => {
    expect(labelOf(changes, wanted, pack)).toEqual({
      name: 'Cola 330 ml',
      price,
      note,
      barcode: (pack ?? cola).barcode,
    });
  });

  test('a purchase takes a label for each whole unit, and one for a weight', () => {
    const can = basePack(cola);
    expect(copiesFor('240', CASE)).toBe(10);
    expect(copiesFor('240', can)).toBe(240);
    expect(copiesFor('2.5', can)).toBe(1);
    expect(copiesFor('999999', can)).toBe(2000);
  });
});

describe('the bytes sent to the printer, read by ZXing', () => {
  test.each([
    ['an EAN-13', '5000112637922', 'bars', 'bars'],
    ['an EAN-8', '96385074', 'bars', 'bars'],
    ['a UPC-A', '036000291452', 'bars', 'bars'],
    ['a UPC-E', '04252614', 'bars', 'bars'],
    ['a case’s GTIN-14', '15000112637929', 'bars', 'bars'],
    ['a wrong check digit', '5000112637921', 'bars', 'bars'],
    ['a shop’s own text', 'Tea-01/b', 'bars', 'bars'],
    ['what only wide paper has room for', 'PALLET-NORTH-AISLE', 'qr', 'bars'],
    ['the longest', 'Xy'.repeat(32), 'qr', 'qr'],
    ['another script', 'Año-茶叶-7', 'qr', 'qr'],
  ])('%s', async (_name, barcode, ...kinds) => {
    for (const [index, width] of [58, 80].entries()) {
      const {read, dots, kind} = await printed(barcode, width);
      expect(kind).toBe(kinds[index]);
      expect(barcodeKey(read)).toBe(barcodeKey(barcode));
      expect(dots).toBeLessThanOrEqual([384, 576][index]);
    }
  });

  test('any barcode finds its product again', async () => {
    const digits = length =>
      fc
        .stringMatching(new RegExp(`^0{0,6}\\d{${length}}$`))
        .map(all => all.slice(0, length));
    const gtin = fc
      .constantFrom(7, 11, 12, 13)
      .chain(digits)
      .map(body => body + checkDigit(body));
    const typed = fc.stringMatching(/^[!-~]([ -~]{1,18})[!-~]$/);
    await fc.assert(
      fc.asyncProperty(fc.oneof(gtin, typed, digits(9)), async barcode => {
        const {read} = await printed(barcode, 80);
        expect(barcodeKey(read)).toBe(barcodeKey(barcode));
      }),
      {seed: 20, numRuns: 60},
    );
  });

  test('the words stand over the bars, and the digits under them', async () => {
    const {text} = await printed('5000112637922', 58);
    expect(text.split('\n').map(line => line.trim())).toEqual([
      'Cola 330 ml',
      '£1.00',
      'can',
      '5000112637922',
    ]);
  });
});

test('an in-store code is a valid UPC-A that is never a scale’s label', () => {
  fc.assert(
    fc.property(fc.integer({min: 0, max: IN_STORE_CODES - 1}), number => {
      const code = inStoreCode(number);
      expect(code).toMatch(/^4\d{11}$/);
      expect(hasValidCheckDigit(code)).toBe(true);
      expect(barcodeKey(`0${code}`)).toBe(barcodeKey(code));
      expect(splitLabel(code) ?? splitLabel(`0${code}`)).toBeUndefined();
    }),
    {seed: 20},
  );
});

// The left and top margins that LibreOffice's label templates give, in millimetres.
test.each([
  ['L7160', 7.2, 15.15],
  ['L7159', 6.46, 13.06],
  ['L7163', 4.67, 15.15],
  ['L7651', 4.67, 10.9],
  ['5160', 4.78, 12.7],
  ['5162', 3.96, 21.17],
  ['5163', 3.96, 12.7],
])('the first label of %s is where the sheet has it', (name, x, y) => {
  expect(cornerOf(labelSheets[name], 0)).toEqual({
    x: expect.closeTo(x, 1),
    y: expect.closeTo(y, 1),
  });
});

test('a part-used sheet holds fewer', () => {
  expect(sheetsFor(labelSheets.L7160, 1, 21)).toBe(1);
  expect(sheetsFor(labelSheets.L7160, 2, 21)).toBe(2);
});
