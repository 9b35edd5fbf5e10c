import {expect, test} from 'vitest';
import {openPhone, server} from '../../support/browser';
import {editorOn} from '../../support/editor';
import {openShop} from '../../support/shop';

test('acceptance check 3: buy 10 at 5.00 and sell 4 at 8.00 unpaid; stock 6, receivable 32.00, capital 30.00', async () => {
  const shop = await openShop(server);
  const phone = await openPhone(shop.owner);
  const editor = editorOn(phone);

  await editor.start('purchase');
  await editor.choosePartner('Hill Estate');
  await editor.addProduct('Tea', {qty: '10', price: '5.00'});
  await editor.post();
  await phone.tap('Back');

  await editor.start('sale');
  await editor.choosePartner('Harbour Café');
  await editor.addProduct('Tea', {qty: '4', price: '8.00'});
  await phone.see('$32.00 on credit');
  await editor.post();
  await phone.tap('Back');

  await editor.start('sale');
  await editor.choosePartner('Harbour Café');
  await phone.see('Owes $32.00');
  await editor.addProduct('Tea');
  await phone.see('In stock: 6');
  expect((await shop.report('capital-occupancy')).totals.value).toBe('30.00');
});
