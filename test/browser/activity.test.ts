import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {openShop} from '../support/shop';

test('the owner sees who did what, what deserves a look, and a record’s own history', async () => {
  const shop = await openShop(server);
  const {line, sales, product} = shop;
  await shop.buy(line('10', '1'), {date: '2001-01-03'});
  await shop.sell(line('5', '2'), {}, sales);
  await shop.warehouse.updateProduct({
    params: {id: product.id},
    body: {retailPrice: '2.45'},
  });

  const phone = await openPhone(shop.owner);
  await phone.goTo('Activity');
  await phone.see('Back-dated to Jan 3, 2001');
  await phone.see('0.00 → 2.45');

  const taken = await shop.takeBack(
    line('1', '2'),
    {salespersonId: shop.owner.staffId},
    sales,
  );
  await phone.see('A return with no original document');
  await phone.see('In the name of Olivia');
  expect(await phone.accessProblems()).toEqual([]);

  await phone.tap('Worth a look');
  await phone.seeNo('0.00 → 2.45');
  await phone.tap('Who: All');
  await phone.control('radio', 'Sam').click();
  await phone.seeNo('Back-dated');
  await phone.tap(/^Sales return · Harbour Café/);
  await phone.see(taken.number);
  await phone.tap('Back');

  await phone.goTo('Products');
  await phone.tap('Actions for Tea');
  await phone.tap('History');
  await phone.see('Changed by Wen');
  await phone.see('0.00 → 2.45');
  await phone.see('Created by Olivia');
});
