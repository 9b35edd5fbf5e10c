import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {DESK} from '../support/browserPhone';
import {editorOn, goOffline} from '../support/editor';
import {reportsOn} from '../support/reportScreen';
import {openShop} from '../support/shop';

async function postAll(phone) {
  await phone.flip('offline', false);
  await phone.restart();
  await phone.goTo('Drafts');
  await phone.tap(/^Post all/);
}

const qtyHeld = shop => async () => (await shop.stock()).qty;

test('a keeper bins three from Stock with no signal, and the stock card and the report say why', async () => {
  const shop = await openShop(server);
  await shop.buy(shop.line('10', '4'));
  const phone = await openPhone(shop.warehouse);
  await goOffline(phone);

  await phone.goTo('Stock');
  await phone.tap('Write off');
  await phone.tap('Increase Tea');
  await phone.tap('Increase Tea');
  await phone.tap('Post');
  await phone.see('Choose why these goods are written off.');
  await phone.tap('Damaged');
  await phone.tap('Post');
  await phone.see(/Reason\s+Damaged/);

  await postAll(phone);
  await expect.poll(qtyHeld(shop)).toBe('7.000');

  await phone.restart();
  await phone.goTo('Stock');
  await phone.tap('Stock card');
  await phone.see('Write-off · Damaged');
  await phone.see('Balance 7');
  await phone.see('Balance 10');
  await phone.tap('Back');

  const reports = reportsOn(phone);
  await reports.open('Write-offs');
  await expect.poll(reports.totals).toMatch(/\$12\.00 Damaged 12\.00/);
});

test('at the desk a seller marks part of a return damaged, and its stock card shows no cost', async () => {
  const shop = await openShop(server);
  await shop.buy(shop.line('10', '4'));
  const sale = await shop.sell(shop.line('5', '9'));
  const desk = await openPhone(shop.sales, {size: DESK});

  await desk.goTo('Documents');
  await desk.control('cell', new RegExp(sale.number)).click();
  await desk.tap('Start a return');
  await desk.tap('Mark damaged');
  await desk.control('checkbox', 'Tea').click();
  await desk.fill('How many are damaged', '6');
  await desk.tap('Done');
  await desk.see(/no more than 5/);
  await desk.fill('How many are damaged', '2');
  await editorOn(desk).done();
  await desk.see('Damaged, written off');
  await desk.tap('Post');
  await expect.poll(qtyHeld(shop)).toBe('8.000');
  expect((await shop.balanceOf(shop.customer)).receivable).toBe('0.00');

  await desk.goTo('Stock');
  await desk.control('cell', /^Tea/).click();
  await desk.tap('Stock card');
  await desk.control('row', /Write-off · Damaged.*Sam -2 8$/).waitFor();
  expect(await desk.control('columnheader', 'Value').count()).toBe(0);
});
