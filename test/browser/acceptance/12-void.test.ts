import {expect, test} from 'vitest';
import {openPhone, server} from '../../support/browser';
import {openDocument, voidOpenDocument} from '../../support/documentScreens';
import {openShop} from '../../support/shop';

test('acceptance check 12: the owner voids a sale; stock and the receivable go back, and it shows as voided', async () => {
  const shop = await openShop(server);
  await shop.buy(shop.line('10', '5.00'));
  const sale = await shop.sell(shop.line('4', '8.00'));
  expect((await shop.balanceOf(shop.customer)).receivable).toBe('32.00');
  const phone = await openPhone(shop.owner);

  await openDocument(phone, sale);
  await voidOpenDocument(phone, 'Wrong customer');
  await phone.see(/Voided by Olivia[^]*Wrong customer/);
  expect(await phone.control('button', 'Void').count()).toBe(0);
  expect((await shop.stock()).qty).toBe('10.000');
  expect((await shop.balanceOf(shop.customer)).receivable).toBe('0.00');

  await phone.tap('Back');
  await phone
    .control('button', new RegExp(`${sale.number}\\s+Voided`))
    .waitFor();
  await phone.goTo('Stock');
  await phone.control('button', /^Tea.* 10 each/).waitFor();
});
