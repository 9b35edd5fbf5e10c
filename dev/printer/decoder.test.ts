import receiptline from 'receiptline';
import {describe, expect, test} from 'vitest';
import {readQrDots} from '../../test/support/qrDots';
import {decode, textOf} from './decoder';

const fromReceiptline = (markup, encoding) =>
  decode(
    Buffer.from(
      receiptline.transform(markup, {cpl: 32, encoding, command: 'generic'}),
      'binary',
    ),
  );

describe('bytes from receiptline, an independent encoder', () => {
  test.each([
    ['cp437', 'Café niño £'],
    ['cp858', 'ÁÍÓÚ São €'],
    ['cp866', 'Чай Ёлка №1'],
    ['cp1252', 'Crème œuf €'],
  ])('%s', (encoding, name) => {
    expect(textOf(fromReceiptline(`${name} | 9.50`, encoding))).toBe(
      `${name.padEnd(28)}9.50`,
    );
  });

  test('Chinese takes two columns a character', () => {
    expect(textOf(fromReceiptline('茉莉花茶 | 9.50', 'gb18030'))).toBe(
      `茉莉花茶${' '.repeat(20)}9.50`,
    );
  });

  test('bold, double size and the cut', () => {
    const {lines, cut} = fromReceiptline('|"B"\n|^^^L', 'cp437');
    expect(lines.map(line => line.cells)).toEqual([
      [{character: 'B', columns: 1, bold: true, large: false}],
      [{character: 'L', columns: 2, bold: false, large: true}],
    ]);
    expect(cut).toBe(true);
  });

  test('a QR code as an image', () => {
    const [image] = fromReceiptline(
      '|{code:HELLO;option:qrcode,4}',
      'cp437',
    ).lines;
    expect(readQrDots(image.rows)).toBe('HELLO');
  });
});

test.each([
  ['an unknown command', '1b70001919'],
  ['an unknown command', '41070a'],
  ['an unknown value', '1b7463'],
  ['a command is cut short', '1d76300002000200ff'],
  ['text that is never fed out', '4142'],
  ['a line wider than the paper', `${'41'.repeat(49)}0a`],
])('rejects %s', (problem, bytes) => {
  expect(() => decode(Buffer.from(bytes, 'hex'))).toThrow(problem);
});

test('initialising turns Chinese mode back on, which garbles accents', () => {
  expect(textOf(decode(Buffer.from('1c2e1b7410e9e90a1b40e9e90a', 'hex')))).toBe(
    'éé\n殚',
  );
});
