import {expect, test} from 'vitest';
import {shelfPricesIncludeTax, suggestedTaxName} from './tax';

test.each([
  ['Europe/London', 'GBP', 'es', 'VAT'],
  ['Europe/Madrid', 'EUR', 'zh', 'IVA'],
  ['Atlantic/Canary', 'EUR', 'es', 'IGIC'],
  ['America/Guayaquil', 'USD', 'es', 'IVA'],
  ['America/Chicago', 'USD', 'en', 'Sales tax'],
  ['Australia/Perth', 'AUD', 'en', 'GST'],
  ['Asia/Shanghai', 'CNY', 'en', '增值税'],
  ['UTC', 'EUR', 'es', 'IVA'],
])(
  'in %s, with %s and the app in %s, the tax is %s',
  (timeZone, currency, language, name) => {
    expect(suggestedTaxName({timeZone, currency}, language)).toBe(name);
  },
);

test.each([
  ['America/Chicago', 'USD', false],
  ['America/Toronto', 'CAD', false],
  ['America/Puerto_Rico', 'USD', false],
  ['America/Guayaquil', 'USD', true],
  ['Europe/London', 'GBP', true],
])(
  'in %s, with %s, shelf prices include tax: %s',
  (timeZone, currency, included) => {
    expect(shelfPricesIncludeTax({timeZone, currency})).toBe(included);
  },
);
