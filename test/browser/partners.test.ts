import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {editorOn} from '../support/editor';
import {openShop} from '../support/shop';

const textOf = (phone, name) => () => phone.control('group', name).innerText();

test('the bookkeeper gives a partner terms and opening balances, reads their expenses, and takes a receipt', async () => {
  const shop = await openShop(server);
  const phone = await openPhone(shop.bookkeeper);
  await phone.goTo('Partners');
  await phone.see('Hill Estate');
  await phone.tap('Create a partner');
  await phone.tap('Both');
  await phone.fill('Name', 'Quay Foods');
  await phone.fill('Credit days', '30');
  await phone.fill('Credit limit', '500');
  await phone.fill('They owed you', '120');
  await phone.fill('You owed them', '-32');
  await phone.tap('Save');

  await phone.tap(/^Quay Foods Owes \$120\.00/);
  await expect.poll(textOf(phone, 'Your credit')).toMatch(/\s\$32\.00/);
  await expect
    .poll(textOf(phone, 'Details'))
    .toMatch(/30 days.*\$500\.00.*\$380\.00/s);

  const [partner] = (await shop.owner.listPartners({query: {q: 'quay'}})).items;
  const [rent] = (await shop.owner.listCategories({query: {q: 'rent'}})).items;
  await shop.post('cash_expense', [{categoryId: rent.id, amount: '86'}], {
    partnerId: partner.id,
    accountId: shop.till.id,
  });
  await expect
    .poll(textOf(phone, 'Expenses this year'))
    .toMatch(/Rent\s+86\.00/);

  const editor = editorOn(phone);
  await phone.tap('Receipt');
  await editor.changeAmount('150');
  await editor.post();
  await phone.tap('Back');
  await expect.poll(textOf(phone, 'Their credit')).toMatch(/\s\$30\.00/);
});

test('a clerk creates a customer inside a sale and edits them, and is offered no terms and no supplier', async () => {
  const shop = await openShop(server);
  const phone = await openPhone(shop.sales);
  await editorOn(phone).start('sale');
  await phone.tap(/^Customer:/);
  await phone.fill('Name or phone', 'Rosa');
  await phone.tap('Create a customer');
  await phone.tap('Save');
  await phone.control('button', /^Customer: Rosa/).waitFor();

  await phone.restart();
  await phone.goTo('Partners');
  await phone.see('Hill Estate');
  expect(await phone.control('button', 'Actions for Hill Estate').count()).toBe(
    0,
  );
  await phone.tap('Actions for Rosa');
  await phone.tap('Edit');
  await phone.fill('Phone', '555 0100');
  expect(await phone.control('textbox', 'Credit days').count()).toBe(0);
  await phone.tap('Save');
  await phone.see('Customer · 555 0100');
});

test('saving again after a lost reply makes one partner, with what was typed last', async () => {
  const shop = await openShop(server);
  const phone = await openPhone(shop.bookkeeper);
  await phone.goTo('Partners');
  await phone.tap('Create a partner');
  await phone.fill('Name', 'Quay Foods');
  await phone.fill('They owed you', '120');
  await phone.page.route(
    `${server.url}/partners`,
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await phone.tap('Save');
  await phone.see('The server can’t be reached.');

  await phone.fill('They owed you', '150');
  await phone.tap('Save');
  await phone.see('Owes $150.00');
  const {items} = await shop.owner.listPartners({query: {q: 'quay'}});
  expect(items).toMatchObject([{receivable: '150.00'}]);
});

test('a sheet over a sheet, and a question over both, share one window and close from the top', async () => {
  const phone = await openPhone((await openShop(server)).sales);
  const back = () => phone.page.keyboard.press('Escape');
  await phone.tap('Sale');
  await phone.tap(/^Customer:/);
  await phone.tap('Create a customer');
  await phone.control('textbox', 'Name').pressSequentially('Quay Foods');
  await back();
  await phone.see('Discard your changes?');
  expect(await phone.app.locator('[aria-modal]').count()).toBe(1);

  await back();
  await phone.tap('Save');
  await phone.control('button', /^Customer: Quay Foods/).waitFor();
  await phone.app.getByRole('dialog').waitFor({state: 'detached'});
});
