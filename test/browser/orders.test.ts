import {dayIn, shiftDay} from '@stockslip/core/dates/calendar';
import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {DESK} from '../support/browserPhone';
import {editorOn, goOffline} from '../support/editor';
import {openOrderShop} from '../support/orderShop';

const day = ahead => shiftDay(dayIn('UTC', new Date()), ahead);

async function stockedShop() {
  const shop = await openOrderShop(server);
  await shop.owner.updateProduct({
    params: {id: shop.product.id},
    body: {retailPrice: '8', wholesalePrice: '8'},
  });
  await shop.buy(shop.line('40', '5'));
  return shop;
}

/** Counts the taps that reach the app from now on. */
async function countTaps({app}) {
  await app.evaluate(
    `window.taps = 0; addEventListener('pointerdown', () => window.taps++, true)`,
  );
  return () => app.evaluate('window.taps');
}

test('the owner turns orders on and writes one, which the counter sees reserved, and the second of two edits is told', async () => {
  const shop = await stockedShop();
  const [phone, counter] = await Promise.all([
    openPhone(shop.owner),
    openPhone(shop.sales),
  ]);
  const editor = editorOn(phone);
  await phone.goTo('Settings');
  await counter.seeNo('Orders');
  await phone.tap(/^Orders/);
  await phone.tap('Turn on orders');
  await phone.tap('New customer order');
  await editor.addProduct('Tea', {qty: '15'});
  await phone.tap('Save order');
  await phone.see('This is required.');
  await editor.choosePartner('Harbour Café');
  await phone.tap('Delivery date');
  await phone.tap('Tomorrow');
  await phone.tap('Save order');
  await phone.see(/^CO\d{12}$/);
  await phone.see('Due tomorrow');
  expect(await phone.accessProblems()).toEqual([]);
  const [order] = (await shop.owner.listOrders()).items;
  expect(order).toMatchObject({total: '120.00', dueDate: day(1)});

  await shop.orderIn(shop.line('192', '5'));
  await counter.goTo('Stock');
  await counter.see('40 on hand, 15 reserved, 192 coming');
  await counter.goTo('Home');
  await editorOn(counter).start('sale');
  await editorOn(counter).addProduct('Tea', {qty: '25'});
  await counter.seeNo('15 reserved for Harbour Café');
  await counter.tap('Increase Tea');
  await counter.see('15 reserved for Harbour Café');

  await phone.tap('Edit');
  await phone.tap('Increase Tea');
  await shop.edit(order, {note: 'Ring first'});
  await phone.tap('Save order');
  await phone.see(/Someone else changed order/);
  await phone.tap('Save mine');
  await phone.see('$128.00');
  await phone.tap('Print');
  await phone.see('CUSTOMER ORDER');
  await phone.tap('Back');
  await phone.tap('Close order');
  await phone.tap('Close order');
  await phone.see('Rest given up');
  await counter.seeNo(/reserved for/);
});

test('a keeper delivers part of an order in four taps, and the rest in three', async () => {
  const shop = await stockedShop();
  const order = await shop.order(shop.line('15', '7.5'), {dueDate: day(-2)});
  const phone = await openPhone(shop.warehouse);
  await phone.see('1 late');
  const taps = await countTaps(phone);

  await phone.tap(/^Orders/);
  await phone.see('2 days late');
  await phone.tap('Deliver');
  await phone.tap('Decrease Tea');
  await phone.see('15 left on the order');
  const number = await editorOn(phone).post();
  expect(await taps()).toBe(4);
  await phone.see(new RegExp(`Order +${order.number}`));
  expect(await shop.rereadOrder(order)).toMatchObject({
    lines: [{left: '1.000'}],
    deliveries: [{number, total: '105.00'}],
  });

  await phone.restart();
  await phone.see('1 late');
  const more = await countTaps(phone);
  await phone.tap(/^Orders/);
  await phone.see('Part delivered');
  await phone.tap('Deliver');
  await editorOn(phone).post();
  expect(await more()).toBe(3);
  expect(await shop.rereadOrder(order)).toMatchObject({status: 'done'});
});

test('with no signal a driver delivers their own orders and takes a new one, and all of it arrives', async () => {
  const shop = await stockedShop();
  const {owner, sales} = shop;
  const order = await shop.order(shop.line('15', '8'), {
    dueDate: day(0),
    driverId: sales.staffId,
  });
  await shop.order(shop.line('2', '8'));
  const phone = await openPhone(sales);
  const editor = editorOn(phone);
  await phone.see('1 due today');
  await goOffline(phone);

  await phone.tap(/^Orders/);
  await phone.tap('Deliver');
  await phone.tap('Increase Tea');
  await phone.tap('Post');
  await phone.see('Deliver more than is left?');
  await phone.tap('Cancel');
  await phone.tap('Decrease Tea');
  await phone.tap('Post');
  await phone.see('Offline — saved as draft');

  await phone.restart();
  await phone.tap(/^Orders/);
  await phone.see('16.00');
  await phone.seeNo(order.number);
  await phone.tap('New customer order');
  await editor.choosePartner('Harbour Café');
  await editor.addProduct('Tea', {qty: '3'});
  await phone.tap('Save order');
  await phone.see('1 order on this device has not been sent yet.');

  await shop.close(order);
  await phone.flip('offline', false);
  await phone.tap('Drafts');
  await phone.see('Customer order · 1 line');
  await phone.tap(/^Post all/);
  await phone.see(/Saved as order CO\d+/);
  expect((await owner.listOrders()).items).toMatchObject([
    {total: '24.00', status: 'open'},
    {total: '16.00', status: 'open'},
    {status: 'closed', deliveries: [{total: '120.00'}]},
  ]);
  expect(await shop.stock()).toMatchObject({qty: '25.000', reserved: '5.000'});
});

test('at the desk an order is typed, survives a lost reply, is given to a driver, and is not delivered twice', async () => {
  const shop = await stockedShop();
  await shop.owner.updateCompany({body: {usesOrders: true}});
  const desk = await openPhone(shop.owner, {size: DESK});
  const {keyboard} = desk.page;
  await desk.goTo('Orders');
  await desk.tap('New customer order');
  // Set early: a busy page takes a key before it hears of a new route.
  await desk.page.route(
    '**/orders',
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  await editorOn(desk).choosePartner('Harbour Café');
  await editorOn(desk).addProduct('Tea');
  await keyboard.type('12');
  await keyboard.press('Enter');
  await keyboard.press('Control+Enter');
  await desk.see(/1 order on this device/);
  await desk.tap('Drafts');
  await desk.tap(/^Post all/);
  await desk.see(/Saved as order/);
  await desk.tap('Done');
  const {items} = await shop.owner.listOrders();
  expect(items).toMatchObject([{total: '96.00'}]);

  await desk.goTo('Orders');
  await desk.control('cell', 'Harbour Café').click();
  await desk.tap('Give to a driver');
  const {name} = (await shop.sales.me()).staff;
  expect(await desk.control('radio', 'Bea').count()).toBe(0);
  await desk.control('radio', name).click();
  await desk.control('cell', name).waitFor();

  await desk.tap('Deliver');
  await desk.see(`For order ${items[0].number}`);
  await shop.deliver(items[0], {qty: '12'});
  await desk.tap(/^Post/);
  await desk.see('Deliver more than is left?');
  await desk.tap('Cancel');
  expect((await shop.stock()).qty).toBe('28.000');

  const open = await shop.order(shop.line('1', '8'));
  for (const {id, number} of [items[0], open]) {
    await desk.tap(/^Find a product/);
    await desk.fill('Name, code, number or screen', number);
    await desk.control('option', new RegExp(`order ${number}`)).click();
    await expect.poll(desk.address).toBe(`orders/${id}`);
  }
});
