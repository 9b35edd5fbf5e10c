import {expect, test} from 'vitest';
import {serverForFile} from '../support/serverForFile';
import {openOrderShop} from '../support/orderShop';

const server = serverForFile();

test('O1 and O2: a part delivery leaves the rest reserved, a void reopens it and closing gives it up', async () => {
  const shop = await openOrderShop(server);
  await shop.buy(shop.line('10', '5'));
  const order = await shop.order(shop.line('15', '8'));
  expect(order).toMatchObject({status: 'open', total: '120.00'});
  expect(order.number).toMatch(/^CO\d{8}0001$/);

  const sale = await shop.deliver(order, {qty: '10'});
  expect(sale).toMatchObject({total: '80.00', orderNumber: order.number});
  expect(await shop.leftOf(order)).toEqual(['5.000']);
  expect(await shop.stock()).toMatchObject({qty: '0.000', reserved: '5.000'});

  await shop.void(sale);
  expect(await shop.stock()).toMatchObject({qty: '10.000', reserved: '15.000'});
  expect(await shop.close(order)).toMatchObject({
    status: 'closed',
    lines: [{left: '0.000'}],
    deliveries: [{number: sale.number, status: 'voided'}],
  });
  expect(await shop.stock()).toMatchObject({reserved: '0.000'});
});
