import {expect, test} from 'vitest';
import {barcodeKey, checkDigit} from './barcode';

const GS = '\x1d';

test.each([
  [
    '05901234123457',
    [
      '5901234123457',
      '5 901234 123457',
      '٥٩٠١٢٣٤١٢٣٤٥٧',
      ']E05901234123457',
      '0105901234123457',
      '010590123412345715270301',
      ']C1010590123412345710AB-12',
      `${GS}010590123412345721X9${GS}17270301`,
      `10LOT7${GS}0105901234123457`,
      '172703010105901234123457',
      '(01)05901234123457(15)270301',
      '(01) 0 5901234 12345 7',
      'https://id.example.com/01/05901234123457/10/AB?17=270301',
      'HTTPS://EXAMPLE.COM/P/01/5901234123457',
    ],
  ],
  ['00000096385074', ['96385074', '9638 5074', '0000096385074']],
  ['00042100005264', ['042100005264', '04252614', '0000004252614']],
  ['00012300000451', ['01234531']],
  ['00012340000053', ['01234543']],
  ['00012345000065', ['01234565']],
  ['09783161484100', ['978-3-16-148410-0']],
])('%s is the key of each of its forms', (key, forms) => {
  for (const form of [key, ...forms]) expect(barcodeKey(form), form).toBe(key);
});

test.each([
  ['a shop’s own', 'AB-12 x'],
  ['a short number', '12-34'],
  ['eight digits that do not check out', '04252615'],
  ['a GS1 code that does not', '010590123412345815270301'],
  ['a pallet’s number', '00123456789012345675'],
  ['another web address', 'https://example.com/2027/01/menu'],
])('%s stays as it is', (_what, code) => {
  expect(barcodeKey(code)).toBe(code);
});

test('a shop that numbers its labels from 00000001 has no two that match', () => {
  const labels = Array.from({length: 30_000}, (_, count) => {
    const seven = String(count).padStart(7, '0');
    return [`0${seven}`, seven + checkDigit(seven)];
  }).flat();
  expect(new Set(labels.map(barcodeKey)).size).toBe(new Set(labels).size);
});
