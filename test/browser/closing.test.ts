import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {editorOn} from '../support/editor';
import {printedSlips, withPrinter} from '../support/paper';
import {openTill} from '../support/till';

const lastSlip = async phone =>
  (await printedSlips(phone)).at(-1)!.replace(/\s+/g, ' ');

test('a clerk closes their own till by notes and coins, banks the takings and prints one slip', async () => {
  const shop = await openTill(server);
  await shop.give(shop.sales, {ownAccountId: shop.till.id});
  await shop.cashSale('312.30', {}, shop.sales);
  const phone = await openPhone(shop.sales, {storage: withPrinter()});

  await phone.tap('Close the day');
  await phone.see('$412.30');
  await phone.tap('Count notes and coins');
  await phone.fill('$100.00', '4');
  await phone.fill('$5.00', '2');
  await phone.tap('Done');
  await phone.see('$2.30 short');
  await phone.fill('Amount to bank', '500');
  await phone.tap('Close the day');
  await phone.see('That is more than was counted.');
  await phone.tap('Leave $100.00');
  await phone.tap('Close the day');
  await phone.tap('Book the difference');
  await phone.tap('Print');
  await phone.see(/Cash count/i);
  await phone.tap('Print');

  expect(await lastSlip(phone)).toMatch(
    /At the start 100.00 ?Sales 312.30 ?Should be there 412.30.*Counted 410.00 ?4 x 100.00 400.00 ?2 x 5.00 10.00 ?Short 2.30 ?Banked \(Bank\) 310.00 ?Stays 100.00/,
  );
  expect([await shop.fundsIn(), await shop.fundsIn(shop.bank)]).toEqual([
    '100.00',
    '7964.00',
  ]);
});

test('a closing with no signal, and then with a lost reply, outlives a restart and is booked once, at its moment', async () => {
  const shop = await openTill(server);
  const phone = await openPhone(shop.owner);
  await phone.tap('Close the day');
  await phone.see('Should be there');
  await phone.flip('offline');
  await phone.see('When last connected');
  await phone.fill('Counted', '98');
  await phone.fill('Amount to bank', '50');
  await phone.tap('Close the day');
  await phone.see(/^Saved on this device/);
  await phone.restart();
  await shop.cashSale('30');

  await phone.flip('offline', false);
  await phone.page.route(
    '**/day-closings',
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await phone.tap(/^The day’s closing has not been sent/);
  await phone.tap('Send');
  await expect.poll(() => shop.fundsIn()).toBe('78.00');
  await phone.tap('Send');
  await phone.see(/CC\d{8}0001/);
  expect(await shop.fundsIn()).toBe('78.00');
  await phone.tap('Day-end slip');
  await phone.see(/Short\s+2\.00/);
});

test('at a desk, in yen: the owner gives a clerk a till and a van, and corrects a count by keyboard', async () => {
  const shop = await openTill(server, '5000', {currency: 'JPY'});
  const {owner} = shop;
  const van = await owner.createWarehouse({body: {name: 'Van'}});
  const wrong = await shop.countCash('48000');
  await shop.void(wrong);
  const desk = await openPhone(owner, {size: {width: 1366, height: 768}});
  await desk.openAt(`documents/${wrong.id}`);
  await desk.tap('Correct');
  await desk.see('¥5,000');
  await desk.fill('Counted', '5000');
  await desk.page.keyboard.press('Enter');
  await desk.see(/CC\d{8}0002/);
  expect(await shop.fundsIn()).toBe('5000.00');

  await desk.openAt('settings/staff');
  await desk.tap(/^Sam/);
  await desk.control('combobox', 'Own account').selectOption(shop.bank.id);
  await desk.control('combobox', 'Own warehouse').selectOption(van.id);
  await desk.tap('Save');
  await expect
    .poll(async () => (await shop.sales.me()).staff!.ownWarehouseId)
    .toBe(van.id);
  await desk.openAt('settings/accounts');
  await desk.tap(/^Bank/);
  expect(await desk.control('textbox', /^Opening/).inputValue()).toBe('7654');

  const phone = await openPhone(shop.sales);
  const editor = editorOn(phone);
  await editor.start('transfer');
  await phone.tap('From: Van');
  expect(await phone.app.getByRole('radio').count()).toBe(1);
});
