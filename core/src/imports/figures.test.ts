import fc from 'fast-check';
import {expect, test} from 'vitest';
import {bareFigure, readFigure} from './figures';

const read = text => readFigure(bareFigure(text));

test.for([
  ['1,234', ['1234', '1.234']],
  ['0,125', ['0.125']],
  ['1,5E+03', ['1.5E+03']],
  ['.5', ['0.5']],
  ['1,23,456', ['123456']],
  ["CHF 1'234.50", ['1234.50']],
  ['($1,234.50)', ['-1234.50']],
  ['12,50-', ['-12.50']],
  ['S/. 4.20', ['4.20']],
  ["'-7", ['-7']],
  ...['1.2.3', '12 kg', '3-4', '1/2', '1 5', '2 10', '1e3', '5%', '.'].map(
    text => [text, []],
  ),
])('%s reads as %j', ([text, figures]) => {
  expect(read(text)).toEqual(figures);
});

test('an amount reads back from the way any of these countries writes it', () => {
  const formats = Object.entries({
    'en-US': 'USD',
    'en-IN': 'INR',
    'es-ES': 'EUR',
    'es-MX': 'MXN',
    'es-AR': 'ARS',
    'es-PE': 'PEN',
    'zh-CN': 'CNY',
    'fr-FR': 'EUR',
    'de-CH': 'CHF',
    'pt-BR': 'BRL',
    'sv-SE': 'SEK',
  }).map(
    ([locale, currency]) =>
      new Intl.NumberFormat(locale, {style: 'currency', currency}),
  );
  fc.assert(
    fc.property(fc.integer(), cents => {
      const amount = (cents / 100).toFixed(2);
      for (const {format} of formats)
        expect(read(format(amount)), format(amount)).toEqual([amount]);
    }),
    {seed: 1},
  );
});
