import {expect, test} from 'vitest';
import {DOCUMENT_TYPES, documentTypes, hasField, lineKinds} from './types';

// Searching by number relies on the two letters.
test('each type has a prefix of its own, of two capitals', () => {
  const prefixes = DOCUMENT_TYPES.map(type => documentTypes[type].prefix);
  expect(prefixes.filter(prefix => !/^[A-Z]{2}$/.test(prefix))).toEqual([]);
  expect([...new Set(prefixes)]).toEqual(prefixes);
});

// Posting skips an effect whose field is missing, and would say nothing.
test.each(DOCUMENT_TYPES)('%s has the fields that its effects need', type => {
  const {line, stock, side, bills, money, category, returns, points} =
    documentTypes[type];
  const has = field => hasField(type, field);
  const needs = field => lineKinds[line].required.includes(field);

  expect(needs('productId'), 'goods lines').toBe(Boolean(stock));
  expect(needs('countedQty'), 'counted lines').toBe(stock === 'count');
  expect(needs('price'), 'priced lines').toBe(Boolean(stock && side));
  expect(has('warehouseId'), 'warehouseId').toBe(Boolean(stock));
  expect(has('toWarehouseId'), 'toWarehouseId').toBe(stock === 'move');
  expect(has('accountId'), 'accountId').toBe(Boolean(money));
  expect(has('paid'), 'paid').toBe(Boolean(bills));
  expect(has('sourceId'), 'sourceId').toBe(Boolean(returns));
  expect(Boolean(side), 'side').toBe(Boolean(bills) || line === 'settled');
  if (side) expect(has('partnerId'), 'partnerId').toBe(true);
  if (points) expect(has('memberCardId'), 'memberCardId').toBe(true);
  if (needs('categoryId')) expect(category, 'category').toBeDefined();
  // These two take their worth from the line's amount.
  if (stock === 'buy' || stock === 'send_back') expect(line).toBe('priced');
});
