import {expect, test} from 'vitest';
import {openPhone, server} from '../../support/browser';
import {editorOn} from '../../support/editor';
import {openShop} from '../../support/shop';

test('acceptance check 2: a sale of 2 with no stock is rejected, naming the product', async () => {
  const shop = await openShop(server);
  const phone = await openPhone(shop.sales);
  const editor = editorOn(phone);

  await editor.start('sale');
  await editor.addProduct('Tea', {qty: '2', price: '8'});
  await phone.tap('Post');

  await phone.see('Not enough stock of Tea.');
  expect(await editor.line('Tea').innerText()).toMatch(/Stock was 0 each when/);
  const toast = await phone.app
    .getByText('Not enough stock of Tea.')
    .boundingBox();
  expect(toast.y + toast.height).toBeLessThan(
    (await editor.line('Tea').boundingBox()).y,
  );
  expect(await editor.total()).toContain('$16.00');
  expect((await shop.owner.listDocuments()).items).toEqual([]);
  expect(await phone.accessProblems()).toEqual([]);
});
