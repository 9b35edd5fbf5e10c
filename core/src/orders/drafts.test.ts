import {expect, test} from 'vitest';
import {draftFigures} from '../drafts/figures';
import {requestOf} from '../drafts/request';
import {deliveredBy, deliveryDraft, offOrderProblems} from './drafts';
import {afterDelivering} from './progress';

const origin = {
  id: 'draft',
  owner: {server: '', companyId: 'c', staffId: 's'},
  salesperson: {id: 's', name: 'Wen'},
  savedAt: '2027-01-01T00:00:00.000Z',
};
const order = {
  id: 'order',
  number: 'CO202701010001',
  kind: 'customer',
  status: 'open',
  partnerId: 'p',
  warehouseId: 'w',
  salespersonId: 'leo',
  taxIncluded: false,
  taxes: [{taxRateId: 'vat', name: 'Standard', percent: '20'}],
  lines: [
    {
      productId: 'cola',
      unit: 'case',
      factor: '24.000',
      qty: '10.000',
      price: '22.0000',
      priceFactor: null,
      discount: '0.050',
      taxRateId: 'vat',
      leftUnits: '240.000',
      deliveredUnits: '0.000',
    },
  ],
};
const products = new Map([['cola', {unit: 'can', packs: []}]]);

test('what was picked is delivered at the order’s rate, and the next draft is the rest to the can', () => {
  const picked = deliveryDraft(origin, order, products, () => '54');
  expect(requestOf(picked)).toMatchObject({
    orderId: 'order',
    salespersonId: 'leo',
    lines: [
      {unit: 'case', qty: '2', price: '22.0000', taxRateId: 'vat'},
      {unit: 'can', qty: '6', price: '22.0000', priceFactor: '24.000'},
    ],
  });
  expect(draftFigures(picked)).toMatchObject({net: '47.03', total: '56.44'});
  expect(offOrderProblems(picked)).toEqual({});

  const begun = afterDelivering(order, deliveredBy(picked));
  const rest = deliveryDraft(origin, begun, products);
  expect(rest.lines.map(({qty}) => qty)).toEqual(['7', '18']);
  expect(afterDelivering(begun, deliveredBy(rest)).status).toBe('done');
});

test('a line with another discount has left its order’s price', () => {
  const draft = deliveryDraft(origin, order, products);
  const lines = [{...draft.lines[0], discount: '0.1'}];
  expect(offOrderProblems({...draft, lines})).toEqual({
    'lines.0.price': 'differs_from_order',
  });
});
