import {expect, test} from 'vitest';
import {documentInput} from './input';
import {contentOf} from './repeats';

const id = '00000000-0000-4000-8000-000000000001';

test('a post reads as it did in 1.0.0, whose hashes are stored', () => {
  const post = documentInput.parse({
    id,
    type: 'sale',
    warehouseId: id,
    paid: '5',
    lines: [{productId: id, qty: '2', price: '8', discount: '0'}],
  });
  expect(contentOf(post)).toBe(
    `[[["id","${id}"],["paid","5.00"],["type","sale"],["waived","0.00"],["warehouseId","${id}"]],` +
      `[[["price","8.0000"],["productId","${id}"],["qty","2.000"]]]]`,
  );
});
