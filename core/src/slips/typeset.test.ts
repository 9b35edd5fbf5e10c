import {describe, expect, test} from 'vitest';
import {row, table, text} from './blocks';
import {pageText} from './paper';
import {printable} from './printable';
import {typeset} from './typeset';

const linesOf = (block, charset = 'gbk') =>
  pageText(typeset([block], {width: 58, charset, currency: 'USD'})).split('\n');

describe('wrapping', () => {
  test('breaks between words, and splits only a word longer than the line', () => {
    expect(linesOf(text('Stone-ground organic wholemeal spelt flour'))).toEqual(
      ['Stone-ground organic wholemeal', 'spelt flour'],
    );
    expect(linesOf(text('x'.repeat(40)))).toEqual([
      'x'.repeat(32),
      'x'.repeat(8),
    ]);
  });

  test('starts no line with Chinese punctuation', () => {
    expect(linesOf(text(`${'茶'.repeat(16)}，好`))).toEqual([
      '茶'.repeat(15),
      '茶，好',
    ]);
  });

  test('gives é two columns in GBK and one elsewhere', () => {
    expect(linesOf(row('é茶', '9.50'), 'gbk')).toEqual([
      `é茶${' '.repeat(24)}9.50`,
    ]);
    expect(linesOf(row('é茶', '9.50'), 'utf8')).toEqual([
      `é茶${' '.repeat(25)}9.50`,
    ]);
  });

  test('gives a combining mark no column, and never parts it from its letter', () => {
    expect(linesOf(row('น้ำดื่มสิงห์', '9.50'), 'utf8')).toEqual([
      `น้ำดื่มสิงห์${' '.repeat(21)}9.50`,
    ]);
    expect(linesOf(text('ดื่'.repeat(33)), 'utf8')).toEqual([
      'ดื่'.repeat(32),
      'ดื่',
    ]);
  });

  test('keeps Cyrillic in CP866, with a lookalike for a letter that it lacks', () => {
    expect(linesOf(row('Чай «Їжак» білий', '₽9'), 'cp866')).toEqual([
      `Чай "Їжак" б\x69лий${' '.repeat(11)}RUB 9`,
    ]);
  });

  test('moves a figure that would touch its label to the next line', () => {
    expect(linesOf(row('x'.repeat(28), '9.50'))).toEqual([
      'x'.repeat(28),
      '9.50'.padStart(32),
    ]);
  });
});

describe('a table', () => {
  test('aligns its figures in columns', () => {
    expect(
      linesOf(
        table(
          ['Account', 'In', 'Out'],
          [
            ['现金', '1,200.00', '5.00'],
            ['Savings account at the bank', '7.00', '80.00'],
          ],
        ),
      ),
    ).toEqual([
      'Account                 In   Out',
      '现金              1,200.00  5.00',
      'Savings account at the bank',
      '                      7.00 80.00',
    ]);
  });

  test('stacks figures that cannot stand side by side', () => {
    const big = '123,456,789.00';
    expect(
      linesOf(
        table(['Account', 'In', 'Out', 'Left'], [['Cash', big, big, big]]),
      ),
    ).toEqual([
      'Cash',
      ` In${big.padStart(29)}`,
      ` Out${big.padStart(28)}`,
      ` Left${big.padStart(27)}`,
    ]);
  });
});

test.each([
  ['€5 £5', 'cp1252', 'USD', '€5 £5'],
  ['€5 £5', 'cp850', 'USD', 'EUR 5 £5'],
  ['5\u00a0€ £5', 'gbk', 'USD', '5 EUR GBP 5'],
  ['£5', 'gbk', 'EGP', 'EGP 5'],
  ['¥5', 'gbk', 'CNY', '￥5'],
  ['₹5', 'gb18030', 'INR', 'INR 5'],
  ['Peña Straße', 'gbk', 'USD', 'Pena Strasse'],
  ['Łódź “Cafe\u0301”…', 'cp437', 'USD', 'Lódz "Café"...'],
  ['a\x1b@\x1dV\0b\u202e', 'utf8', 'USD', 'a @ V b'],
])(
  '%j in %s, for a company in %s, prints as %j',
  (source, charset, currency, expected) => {
    expect(printable(source, charset, currency)).toEqual({
      text: expected,
      whole: true,
    });
  },
);

test('a character with no stand-in becomes a question mark, and that is reported', () => {
  expect(printable('茶 🍵', 'cp850', 'USD')).toEqual({
    text: '? ?',
    whole: false,
  });
});
