import {expect, test} from 'vitest';
import {openPhone, server} from '../../support/browser';
import {scan} from '../../support/scanner';
import {openShop} from '../../support/shop';

const BARCODE = '4006381333931';

test('acceptance check 5: 3 of 5 scanned finishes only as partial, and posts 3', async () => {
  const shop = await openShop(server);
  const beans = await shop.addProduct('Arabica beans', {
    barcode: BARCODE,
    retailPrice: '8.00',
  });
  await shop.buy(shop.line('10', '5', {productId: beans.id}));
  const phone = await openPhone(shop.sales);

  await phone.tap('Sale');
  await phone.fill('Add a product', 'arabica');
  await phone.tap(/Arabica beans/);
  for (let more = 0; more < 4; more++) await phone.tap(/^Increase/);
  await phone.tap('More actions');
  await phone.tap('Inspect');
  await phone.see('0 of 5 inspected');

  for (const count of [1, 2, 3]) {
    await scan(phone.page, BARCODE);
    await phone.see(`${count} of 5 inspected`);
  }
  await phone.see('1 line is short. Switch to Partial to finish now.');
  expect(await phone.control('button', 'Finish').isDisabled()).toBe(true);

  await phone.tap('Partial');
  await phone.tap('Finish');
  await phone.tap('Post');
  await phone.see('What was not delivered is kept as a new draft.');

  const {items} = await shop.owner.listDocuments({query: {type: 'sale'}});
  expect(await shop.reread(items[0])).toMatchObject({
    total: '24.00',
    lines: [{qty: '3.000'}],
  });
  expect((await shop.stock(shop.store, beans)).qty).toBe('7.000');
});
