import {dayIn, shiftDay} from '@stockslip/core/dates/calendar';
import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {DESK} from '../support/browserPhone';
import {editorOn} from '../support/editor';
import {openShop} from '../support/shop';

const ago = days => shiftDay(dayIn('UTC', new Date()), -days);

/** A customer on 14 days' terms, with a late bill and two that are not due. */
async function shopWithBills() {
  const shop = await openShop(server);
  const {owner, customer, till, line} = shop;
  await owner.updatePartner({
    params: {id: customer.id},
    body: {creditDays: 14},
  });
  await shop.buy(line('10', '5'), {date: ago(50)});
  const bill = (price, days) => shop.sell(line('1', price), {date: ago(days)});
  return {
    ...shop,
    old: await bill('290.64', 40),
    recent: await bill('23.88', 10),
    newest: await bill('60', 1),
    openOf: async one => (await shop.reread(one)).open,
    payOff: ({id, total}) =>
      shop.post('receipt', [{amount: total}], {
        partnerId: customer.id,
        accountId: till.id,
        settles: [{documentId: id, amount: total}],
      }),
  };
}

const tick = (phone, {number}) =>
  phone.control('checkbox', new RegExp(number)).click();

test('a clerk is offered the bill that matches the amount, finds the late one, collects it and reminds', async () => {
  const {sales, old, recent, openOf} = await shopWithBills();
  const phone = await openPhone(sales);
  const editor = editorOn(phone);

  await editor.start('receipt');
  await editor.choosePartner('Harbour Café');
  await editor.changeAmount('23.88');
  await phone.see(`${recent.number} matches the amount.`);
  await phone.tap('Tick it');
  expect(await phone.accessProblems()).toEqual([]);
  const number = await editor.post();
  await phone.see(new RegExp(`${recent.number} +23.88`));
  expect([await openOf(old), await openOf(recent)]).toEqual(['290.64', '0.00']);
  await phone.tap('Back');

  await phone.goTo('Warnings');
  await phone.tap('Remind');
  await expect
    .poll(() => phone.page.locator('body').innerText())
    .toContain(`${old.number}: $290.64, due`);

  await phone.goTo('Documents');
  await phone.tap(new RegExp(recent.number));
  await phone.see(number);
  await phone.see('Receipt · for this bill');
  await phone.tap('Back');
  await phone.tap('Status: All');
  await phone.control('radio', 'Late').click();
  await phone.see('To collect on 1 bill');
  await phone.tap(/26 days late/);
  await phone.tap('Collect');
  await expect.poll(editor.total).toContain('$290.64');
  await editor.post();
  expect(await openOf(old)).toBe('0.00');
});

test('bills are ticked with no signal, and the money is taken though one was paid meanwhile', async () => {
  const shop = await shopWithBills();
  const {recent, newest, old, openOf} = shop;
  const phone = await openPhone(shop.sales);
  const editor = editorOn(phone);
  await phone.page.waitForResponse(/\/bills\?partnerIds/);
  await phone.goTo('Stock');
  await phone.see('Tea');
  await phone.flip('offline');
  await phone.restart();

  await editor.start('receipt');
  await editor.choosePartner('Harbour Café');
  await tick(phone, recent);
  await tick(phone, newest);
  await expect.poll(editor.total).toContain('$83.88');
  await phone.tap('Post');
  await phone.see(phone.words.errors.offline.title);

  await shop.payOff(recent);
  await phone.flip('offline', false);
  await editor.postWaiting();
  expect([await openOf(old), await openOf(newest)]).toEqual(['266.76', '0.00']);
});

test('at the desk a statement opens with old bills, and a receipt outlives a bill that another has settled', async () => {
  const shop = await shopWithBills();
  const {old, recent, newest, openOf} = shop;
  const desk = await openPhone(shop.owner, {size: DESK});
  const editor = editorOn(desk);

  await desk.openAt('reports/customer-statement');
  await desk.see('Choose a customer');
  await desk.openAt(`partners/${shop.customer.id}/statement`);
  await desk.see(old.number);
  await desk.see('26 days late');
  await desk.tap('Print or share');
  await desk.see(/Overdue +290.64/);

  await desk.openAt('');
  await editor.start('receipt');
  await editor.choosePartner('Harbour Café');
  await tick(desk, recent);
  await tick(desk, newest);
  await desk.see('$83.88 for 2 bills');
  await shop.payOff(newest);
  await desk.tap(/^Post/);
  await desk.tap('Do that');
  await desk.see('$23.88 for 1 bill · $60.00 on account');
  await editor.post();
  expect([await openOf(old), await openOf(recent)]).toEqual(['230.64', '0.00']);
});
