import {expect, inject, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {queryOnce} from '../support/database';
import {editorOn} from '../support/editor';
import {openShop} from '../support/shop';

test('a Spanish phone reads 12.500 as thousands in an amount, and asks which is meant where it may be decimals', async () => {
  const shop = await openShop(server);
  const phone = await openPhone(shop.owner, {language: 'es'});
  const {common, products, editor: words} = phone.words;
  const editor = editorOn(phone);
  await editor.start('purchase');
  await phone.fill(words.addProduct, 'Arroz');
  await phone.tap(words.createProduct);
  await phone.fill(products.retailPrice, '12.500');
  await phone.fill(products.wholesalePrice, '11.250,50');
  await phone.fill(products.costPrice, '9.500');
  await phone.tap(common.save);
  await phone.see('Puede ser 9500 o 9,5.');
  await phone.fill(products.costPrice, '9500');
  await phone.tap(common.save);

  await editor.line('Arroz').click({position: {x: 20, y: 20}});
  await phone.fill(words.fields.qty, '1.250');
  await phone.tap(common.done);
  await phone.see('Puede ser 1250 o 1,25.');
  await phone.fill(words.fields.qty, '1,');
  for (const key of '250') await phone.tap(key);
  await editor.done();
  expect(await editor.total()).toContain('11.875,00');

  const {items} = await shop.owner.listProducts({query: {q: 'arroz'}});
  expect(items).toMatchObject([
    {
      retailPrice: '12500.00',
      wholesalePrice: '11250.50',
      costPrice: '9500.0000',
    },
  ]);
});

test('the partner form saves 5,000 as five thousand, and nothing that a change of kind has hidden', async () => {
  const shop = await openShop(server);
  const phone = await openPhone(shop.bookkeeper);
  const stored = async () =>
    (await shop.owner.listPartners({query: {q: 'quay'}})).items[0];
  await phone.goTo('Partners');
  await phone.tap('Create a partner');
  await phone.fill('Name', 'Quay Foods');
  await phone.fill('Credit limit', 'plenty');
  await phone.fill('They owed you', '120');
  await phone.tap('Supplier');
  await phone.fill('You owed them', '5,000');
  await phone.tap('Save');
  await expect.poll(stored).toMatchObject({
    creditLimit: null,
    receivable: '0.00',
    payable: '5000.00',
  });

  // What is stored is never hidden.
  await phone.tap('Actions for Quay Foods');
  await phone.tap('Edit');
  await phone.tap('Customer');
  await phone.fill('You owed them', '');
  await phone.tap('Save');
  await expect.poll(stored).toMatchObject({kind: 'customer', payable: '0.00'});
});

test('the settings forms leave alone what another owner changed while they were open', async () => {
  const shop = await openShop(server);
  const {owner} = shop;
  const phone = await openPhone(owner);
  await phone.goTo('Settings');

  await phone.tap(/^Entry configuration/);
  await phone.tap(/^Sale(?!s)/);
  await phone.control('checkbox', 'Note').click();
  await shop.configure('sale', {allowNegative: true});
  await phone.tap('Save');
  await expect
    .poll(() => owner.getEntryConfig({params: {type: 'sale'}}))
    .toMatchObject({allowNegative: true, requiredFields: ['note']});
  await phone.tap('Back');

  await phone.tap(/^Staff/);
  await phone.tap(/^Sam/);
  await phone.fill(phone.words.staff.name, 'Samuel');
  const params = {id: shop.sales.staffId};
  await owner.updateStaff({params, body: {roles: ['warehouse']}});
  await phone.tap('Save');
  await expect
    .poll(async () => (await owner.listStaff({query: {q: 'sam'}})).items)
    .toMatchObject([{name: 'Samuel', roles: ['warehouse']}]);
  await phone.tap('Back');

  await phone.tap(/Harbour Wholesale · USD/);
  await phone.fill(phone.words.settings.company.name, 'Quay Wholesale');
  await owner.updateCompany({body: {waiveLimit: '5'}});
  await phone.tap('Save');
  await expect
    .poll(async () => (await owner.me()).company)
    .toMatchObject({name: 'Quay Wholesale', waiveLimit: '5.00'});
});

test('with no default account, a paid sale asks for one', async () => {
  const shop = await openShop(server);
  const bank = await shop.owner.createAccount({body: {name: 'Bank'}});
  await shop.buy(shop.line('10', '5'));
  const phone = await openPhone(shop.owner);
  const editor = editorOn(phone);
  await phone.goTo('Settings');
  await phone.tap(/^Entry configuration/);
  await phone.tap(/^Sale(?!s)/);
  await phone
    .control('combobox', 'Default account')
    .selectOption({label: 'No default'});
  await phone.tap('Save');
  await phone.tap('Back');

  await phone.goTo('Home');
  await editor.start('sale');
  await editor.addProduct('Tea', {price: '8'});
  await phone.tap('Post');
  await phone.see('Account: This is required.');
  await editor.openCheckout();
  await editor.inSheet('Cash');
  await editor.done();
  await editor.post();
  expect([await shop.fundsIn(), await shop.fundsIn(bank)]).toEqual([
    '8.00',
    '0.00',
  ]);
});

test('a company stored with a made-up currency opens, and its owner picks the real one', async () => {
  const shop = await openShop(server);
  await shop.buy(shop.line('10', '5'));
  await queryOnce(
    inject('databaseUrl'),
    `update companies set currency = 'UDS' where id = $1`,
    [shop.company.id],
  );
  const phone = await openPhone(shop.owner);
  await phone.goTo('Settings');
  await phone.tap(/Harbour Wholesale · UDS/);
  await phone.see('UDS is not a currency in use.');
  await phone.tap('Currency: UDS');
  await phone.fill('Name or code', 'uds');
  await phone.see('No currency found');
  await phone.fill('Name or code', 'usd');
  await phone.tap(/^US dollar/);
  await phone.tap('Save');
  await phone.tap(/Harbour Wholesale · USD/);
  await phone.see('so it can’t be changed');
  await phone.tap('Back');
  await phone.goTo('Partners');
  await phone.see('You owe $50.00');
});
