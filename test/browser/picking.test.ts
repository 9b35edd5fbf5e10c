import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {DESK} from '../support/browserPhone';
import {openOrderShop} from '../support/orderShop';
import {scan} from '../support/scanner';

const CAN = '036000291452';
const CASE = '10036000291459';
const MILK = '09506000134352';
const BEANS = '4006381333931';

async function stockedShop() {
  const shop = await openOrderShop(server);
  const cola = await shop.addProduct('Cola', {
    unit: 'can',
    barcode: CAN,
    shelf: 'A10',
    packs: [{unit: 'case', factor: '24', barcode: CASE}],
    purchaseUnit: 'case',
  });
  const milk = await shop.addProduct('Milk', {
    unit: 'carton',
    barcode: MILK,
    shelf: 'A2',
    dated: true,
  });
  const of =
    ({id}) =>
    (qty, price, fields?) =>
      shop.line(qty, price, {productId: id, ...fields});
  const [colas, milks] = [of(cola), of(milk)];
  await shop.buy([
    colas('5', '12', {unit: 'case'}),
    milks('2', '1', {expiresOn: '2060-03-01'}),
    milks('20', '1', {expiresOn: '2060-04-01'}),
  ]);
  const newest = async type => {
    const {items} = await shop.owner.listDocuments({query: {type}});
    return shop.reread(items[0]);
  };
  return {...shop, cola, colas, milks, newest};
}

async function openOrder(user, {id}) {
  const phone = await openPhone(user, {inBrowser: true});
  await phone.openAt(`orders/${id}`);
  return phone;
}

test('a keeper picks an order that is edited meanwhile, and what was picked becomes the sale', async () => {
  const shop = await stockedShop();
  const lines = (cases, price) => [
    shop.colas(cases, price, {unit: 'case'}),
    shop.milks('3', '2'),
  ];
  const order = await shop.order(lines('3', '20'));
  const phone = await openOrder(shop.warehouse, order);
  await phone.tap('Pick');
  await phone.see(/Take 2: Mar 1, 2060\s+Take 1: Apr 1, 2060/);
  expect(
    await phone.app.getByRole('button', {name: /^Add one/}).allInnerTexts(),
  ).toMatchObject([expect.stringContaining('Milk'), expect.anything()]);

  for (const code of [CASE, CASE, CAN]) await scan(phone.page, code);
  await scan(phone.page, `01${MILK}17200101`);
  await phone.see('This one expired on Jan 1, 2020');
  await scan(phone.page, `01${MILK}17600401`);
  await phone.see('50 of 75 picked');

  await shop.edit(order, {lines: lines('2', '18')});
  await phone.tap('Update the list');
  await phone.see('Cola: 1 can');
  await phone.tap('Done');
  await phone.tap(/^Type the count: Cola/);
  await phone.fill('Picked', '1');
  await phone.fill('Loose', '6');
  await phone.tap('Save');
  expect(await phone.accessProblems()).toEqual([]);
  await phone.tap('Finish');
  await phone.see('Partly inspected');
  await phone.see('Posts 1 case + 6 cans, as inspected');
  await phone.tap('Post');
  await phone.see('Copies');

  expect(await shop.newest('sale')).toMatchObject({
    total: '24.50',
    lines: [{batches: [{expiresOn: '2060-04-01', qty: '1.000'}]}, {}, {}],
  });
  expect(await shop.leftOf(order)).toEqual(['0.750', '2.000']);
});

test('a supplier order is received in part, with two dates, a case too many and something not ordered', async () => {
  const shop = await stockedShop();
  await shop.addProduct('Beans', {barcode: BEANS, costPrice: '7'});
  const order = await shop.orderIn([
    shop.colas('1', '11', {unit: 'case'}),
    shop.milks('10', '1'),
  ]);
  const phone = await openOrder(shop.warehouse, order);
  await phone.tap('Scan in');
  await scan(phone.page, MILK);
  await phone.fill(phone.words.batches.expiresOn, '063030');
  await phone.tap('Done');
  await scan(phone.page, `01${MILK}1730073110L7`);
  await phone.see('Lot L7');
  // A line that is complete takes its room from the rest of the order.
  await phone.app
    .getByRole('button', {name: /^Add one: Milk, Complete/})
    .click();

  await scan(phone.page, CASE);
  await scan(phone.page, CASE);
  await phone.see('More than ordered: Cola is complete');
  await phone.tap('Take it');
  await scan(phone.page, BEANS);
  await phone.tap('Add it');
  await phone.see('52 of 59 received');
  await phone.tap('Finish');
  await phone.tap('Post');
  await phone.see('Copies');

  expect(await shop.newest('purchase')).toMatchObject({
    total: '32.00',
    lines: [
      {name: 'Milk', qty: '2.000', expiresOn: '2030-06-30'},
      {name: 'Milk', qty: '1.000', expiresOn: '2030-07-31', lot: 'L7'},
      {name: 'Cola', qty: '2.000'},
      {name: 'Beans', price: '7.0000'},
    ],
  });
  expect(await shop.leftOf(order)).toEqual(['0.000', '7.000']);

  await phone.tap('Back');
  await phone.tap('Receive');
  await phone.tap('Post');
  await phone.see('Give the expiry date of Milk.');
});

test('a picking list is ticked with no signal, outlives a restart, and loads the driver’s van once', async () => {
  const shop = await stockedShop();
  const van = await shop.owner.createWarehouse({body: {name: 'Van'}});
  const {id: driverId} = (await shop.sales.me()).staff;
  await shop.owner.updateStaff({
    params: {id: driverId},
    body: {ownWarehouseId: van.id},
  });
  await shop.order(shop.colas('20', '1'), {driverId});
  await shop.order([shop.colas('9', '1'), shop.milks('3', '2')], {driverId});
  await shop.order(shop.colas('7', '1'), {dueDate: '2060-01-01'});

  const phone = await openPhone(shop.warehouse, {theme: 'light'});
  const openList = async () => {
    await phone.goTo('Orders');
    await phone.tap(phone.words.common.moreActions);
    await phone.tap('Picking list');
  };
  await openList();
  await phone.see('2 orders · 29 cans');
  await phone.flip('offline');
  expect(await phone.accessProblems()).toEqual([]);
  await phone.tap('Print');
  await phone.see('1 case + 5 can');
  await phone.tap('Back');
  await phone.tap('Start picking');
  await scan(phone.page, CASE);
  await phone.see('24 of 32 picked');

  await phone.restart();
  await openList();
  await phone.see('2 orders are already on a list');
  await phone.tap('Go on');
  await phone.tap(/^Type the count: Milk/);
  await phone.tap('All here');
  await phone.tap('Finish');
  await phone.tap('Post');
  await phone.see('Offline — saved as draft');
  await phone.restart();
  await openList();
  await phone.see('2 orders are loaded, and wait to be sent.');
  await phone.flip('offline', false);
  await phone.tap('Post now');
  await phone.see('1 of 1 posted');
  await expect
    .poll(() => shop.stock(van, shop.cola))
    .toMatchObject({qty: '24.000', reserved: '29.000'});

  await phone.restart();
  await openList();
  await phone.see('2 orders are in Van, and so not on this list.');
});

test('Reorder gives its reasons, takes changes and makes the order', async () => {
  const shop = await stockedShop();
  await shop.sell(shop.colas('84', '1'));
  await shop.order([shop.colas('15', '1'), shop.milks('30', '2')]);
  const phone = await openPhone(shop.warehouse, {size: DESK});
  await phone.openAt('orders/reorder');
  await phone.see(
    '36 cans on hand, 15 reserved. It sells about 6 a day. You need 84 for 14 days.',
  );
  await phone.tap('Increase Cola');
  await phone.tap('Milk: 8');
  await phone.fill('Quantity to order', '0');
  await phone.tap('Done');
  await phone.see('1 product · about $48.00');
  expect(await phone.accessProblems()).toEqual([]);
  await phone.tap('Make 1 order');
  await phone.see('Make 1 supplier order?');
  await phone.tap('Make 1 order');
  await phone.see('1 order is ready to send.');

  const {items} = await shop.owner.listOrders({query: {kind: 'supplier'}});
  expect(items).toMatchObject([
    {partnerName: 'Hill Estate', total: '48.00', lines: [{unit: 'case'}]},
  ]);
});
