import {expect, test} from 'vitest';
import {openPhone, server} from '../../support/browser';
import {addStaff} from '../../support/company';
import {editorOn} from '../../support/editor';
import {reportsOn} from '../../support/reportScreen';
import {openShop} from '../../support/shop';

test('acceptance check 10: own sales has only one salesperson’s sale, and the top ten has both products', async () => {
  const {owner, sales, addProduct, buy, sell, line} = await openShop(server);
  const coffee = {productId: (await addProduct('Coffee')).id};
  await buy([line('10', '5'), line('10', '6', coffee)]);
  await sell(
    line('3', '15', coffee),
    {},
    await addStaff(owner, 'Noor', ['sales']),
  );
  const phone = await openPhone(sales);
  const editor = editorOn(phone);
  const report = reportsOn(phone);

  await editor.start('sale');
  await editor.choosePartner('Harbour Café');
  await editor.addProduct('Tea', {qty: '4', price: '8'});
  const number = await editor.post();
  await phone.tap('Back');

  await phone.tap(/^My sales today \$32\.00/i);
  await expect
    .poll(report.rows)
    .toEqual([`Harbour Café, ${number}, Amount 32.00`]);
  await phone.tap('Back');

  await report.open('Top ten sales');
  await expect
    .poll(report.rows)
    .toEqual([
      'Coffee, Coffee, each, Qty 3, Amount 45.00',
      'Tea, Tea, each, Qty 4, Amount 32.00',
    ]);
});
