import {expect, test} from 'vitest';
import {openPhone, server} from '../../support/browser';
import {editorOn} from '../../support/editor';
import {printedSlips, withPrinter} from '../../support/paper';
import {openShop} from '../../support/shop';

test('acceptance check 7: with Bluetooth off, Print asks to turn it on and the document stays posted', async () => {
  const shop = await openShop(server);
  const milk = await shop.addProduct('Oat milk', {retailPrice: '2.10'});
  await shop.buy(shop.line('10', '1.00', {productId: milk.id}));
  const phone = await openPhone(shop.sales, {storage: withPrinter()});
  await phone.flip('bluetoothOff');

  const editor = editorOn(phone);
  await editor.start('sale');
  await editor.addProduct('Oat milk');
  const number = await editor.post();
  await phone.tap('Print');
  await phone.see('Turn on Bluetooth to reach the printer.');
  await phone.tap('Cancel');

  expect(await printedSlips(phone, 0)).toEqual([]);
  const {items} = await shop.owner.listDocuments({query: {type: 'sale'}});
  expect(items).toMatchObject([{number, status: 'posted', total: '2.10'}]);

  await phone.tap('Print');
  await phone.tap('Turn on Bluetooth');
  const [slip] = await printedSlips(phone);
  expect(slip).toContain(number);
  expect(slip).toMatch(/Paid \(Cash\) +2\.10/);
  expect(slip).not.toContain('REPRINT');
});
