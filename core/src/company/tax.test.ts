import {expect, test} from 'vitest';
import {suggestedTaxName} from './tax';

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
