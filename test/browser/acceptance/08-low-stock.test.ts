import {expect, test} from 'vitest';
import {openPhone, server} from '../../support/browser';
import {editorOn} from '../../support/editor';
import {openShop} from '../../support/shop';

test('acceptance check 8: selling 2 of 6 with a minimum of 5 raises a low-stock warning and its badge', async () => {
  const shop = await openShop(server);
  const {id} = await shop.addProduct('Paper cups', {minStock: '5'});
  await shop.buy(shop.line('6', '3', {productId: id}));

  const phone = await openPhone(shop.owner);
  await phone.tap('Warnings: 0');
  await phone.see('No warnings');
  await phone.restart();

  const editor = editorOn(phone);
  await editor.start('sale');
  await editor.addProduct('Paper cups', {qty: '2', price: '4'});
  await editor.post();
  await phone.tap('Back');

  await phone.tap('Warnings: 1');
  const warning = phone.control('button', /^Paper cups/);
  expect(await warning.innerText()).toMatch(/Minimum 5\s+Low stock\s+4\s+each/);
  await warning.click();
  await phone.control('heading', 'Paper cups').waitFor();
});
