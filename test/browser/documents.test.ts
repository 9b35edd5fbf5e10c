import {shiftDay} from '@stockslip/core/dates/calendar';
import {beforeAll, expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {openDocument, voidOpenDocument} from '../support/documentScreens';
import {openShop} from '../support/shop';

let shop, old, purchase, sale, mistake, comeback;

beforeAll(async () => {
  shop = await openShop(server);
  purchase = await shop.buy(shop.line('10', '5.00'));
  old = await shop.buy(shop.line('1', '5.00'), {
    date: shiftDay(purchase.date, -40),
  });
  sale = await shop.sell(shop.line('4', '8.00'));
  mistake = await shop.void(await shop.sell(shop.line('1', '8.00')));
  comeback = await shop.takeBack(shop.line('1', '8.00'), {sourceId: sale.id});
  await shop.owner.closeBooks({body: {closedThrough: old.date}});
});

const NUMBER = /[A-Z]{2}\d{12}/;

function expectListed(phone, ...documents) {
  const rows = phone.app.getByRole('button', {name: NUMBER});
  const listed = async () =>
    (await rows.allTextContents()).map(text => NUMBER.exec(text)[0]).sort();
  return expect
    .poll(listed)
    .toEqual(documents.map(({number}) => number).sort());
}

test('documents are found by type, dates, partner, number and status', async () => {
  const phone = await openPhone(shop.owner);
  await phone.goTo('Documents');
  await expectListed(phone, old, purchase, sale, mistake, comeback);
  expect(await phone.accessProblems()).toEqual([]);

  await phone.tap('Type: All');
  await phone.control('radio', 'Sale').click();
  await expectListed(phone, sale, mistake);
  await phone.tap('Status: All');
  await phone.control('radio', 'Voided').click();
  await expectListed(phone, mistake);
  await phone.fill('Number, partner, reference or note', sale.number);
  await phone.tap('Clear filters');

  await phone.tap('Partner: All');
  await phone
    .control('dialog', 'Partner')
    .getByRole('button', {name: 'Hill Estate'})
    .click();
  await expectListed(phone, old, purchase);
  await phone.tap('Dates: All');
  await phone.tap('To');
  await phone.pickDate(old.date);
  await phone.tap('Done');
  await expectListed(phone, old);
  await phone.tap(/^Dates: Until/);
  await phone.tap('This month');
  await expectListed(phone, purchase);
});

test('a refused void says why, and keeps the reason that was typed', async () => {
  const phone = await openPhone(shop.owner);
  const refusals = [
    [purchase, '8 each left'],
    [sale, `Void its returns first: ${comeback.number}.`],
    [old, 'Reopen them in Settings to void this.'],
  ];

  for (const [document, explanation] of refusals) {
    await openDocument(phone, document);
    await voidOpenDocument(phone, 'A mistake');
    await phone.see(explanation);
    expect(await phone.control('textbox', 'Reason').inputValue()).toBe(
      'A mistake',
    );
    expect((await shop.reread(document)).status).toBe('posted');
    await phone.tap('Close');
    await phone.tap('Back');
  }
});

test('a salesperson follows links, copies and starts a return, but sees no purchase and cannot void', async () => {
  const phone = await openPhone(shop.sales);
  await phone.goTo('Documents');
  await expectListed(phone, sale, mistake, comeback);

  await openDocument(phone, comeback);
  await phone.see('Return of');
  await phone.tap(new RegExp(sale.number));
  await phone.see('4 each × 8.00');
  expect(await phone.control('button', 'Void').count()).toBe(0);
  expect(await phone.accessProblems()).toEqual([]);

  await phone.tap('Start a return');
  await phone.control('button', 'Post').waitFor();
  await phone.see('$24.00');
  await phone.tap('Back');
  await phone.tap('Copy to draft');
  await phone.control('button', 'Post').waitFor();
  await phone.see('$32.00');
});
