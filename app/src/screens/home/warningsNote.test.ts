import {createInstance} from 'i18next';
import {expect, test} from 'vitest';
import {en} from '../../locales/en';
import {warningsNote} from './warningsNote';

const NONE = {
  overdue: 0,
  below_cost: 0,
  cost_rise: 0,
  expiring: 0,
  low_stock: 0,
  over_stock: 0,
};

test.each([
  [{}, 'stock, debts'],
  [{cost_rise: 2}, '2 with a higher cost'],
  [{cost_rise: 2, overdue: 1}, '1 overdue, cost rise'],
  [
    {low_stock: 3, over_stock: 1, expiring: 4},
    '4 expiring, low stock, overstock',
  ],
])('the warnings %j read "%s" on Home', async (counts, note) => {
  const t = await createInstance().init({
    lng: 'en',
    resources: {en: {translation: en}},
  });
  expect(warningsNote({...NONE, ...counts}, t)).toBe(note);
});
