import {expect, test} from 'vitest';
import {grossToNet} from './profitStatement';

test('from gross profit to net, every loss is below zero and the lines add up', () => {
  const lines = grossToNet({
    sales: '50.00',
    cost: '30.00',
    grossProfit: '20.00',
    otherIncome: '0.00',
    expenses: '5.00',
    stockLosses: '1.80',
    roundedOff: '0.20',
    cashShort: '-1.00',
    netProfit: '14.00',
  });
  expect(lines.map(({figure, now}) => `${figure} ${now}`)).toEqual([
    'grossProfit 20.00',
    'expenses -5.00',
    'stockLosses -1.80',
    'roundedOff -0.20',
    'cashShort 1.00',
    'netProfit 14.00',
  ]);
});
