import {expect, test} from 'vitest';
import {packsText} from './inPacks';

test.each([
  ['77.000', 'case', 'en', '3 cases + 5'],
  ['24.000', 'case', 'en', '1 case'],
  ['48.500', 'box', 'en', '2 boxes + 0.5'],
  ['48.000', 'tray of 24', 'en', '2 tray of 24'],
  ['48.000', 'Dozen', 'en', '2 Dozen'],
  ['77.000', '箱', 'zh', '3 箱 + 5'],
  ['23.000', 'case', 'en', undefined],
  ['-30.000', 'case', 'en', undefined],
])(
  '%s in packs of 24 named “%s” (%s) reads %s',
  (qty, unit, language, text) => {
    const product = {unit: 'bottle', packs: [{unit, factor: '24.000'}]};
    expect(packsText(product, qty, language, String)).toBe(text);
  },
);
