import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {newCompany} from '../support/company';
import {editorOn, goOffline} from '../support/editor';
import {openShop} from '../support/shop';

test('the owner adds a warehouse, an account and a category, and sets how sales are entered', async () => {
  const {owner} = await newCompany(server);
  const phone = await openPhone(owner);
  const choose = (field, label) =>
    phone.control('combobox', field).selectOption({label});
  await phone.goTo('Settings');

  await phone.tap(/^Warehouses/);
  await phone.tap('Create a warehouse');
  await phone.fill('Name', 'Van 1');
  await phone.tap('Save');
  await phone.tap('Back');

  await phone.tap(/^Accounts/);
  await phone.tap('Create an account');
  await phone.fill('Name', 'Bank');
  await phone.fill('Opening balance', '100');
  await phone.tap('Save');
  await phone.see('$100.00');
  await phone.tap('Back');

  await phone.tap(/^Categories/);
  await phone.tap('Create a category');
  await phone.fill('Name', 'Interest');
  await choose('Used for', 'Income');
  await phone.tap('Save');
  await phone.tap('Back');

  await phone.tap(/^Entry configuration/);
  await phone.tap(/^Sale(?!s)/);
  await choose('Default warehouse', 'Van 1');
  await choose('Default account', 'Bank');
  await choose('Price to suggest', 'Wholesale price');
  await phone.control('switch', 'Allow negative stock').click();
  await phone.control('checkbox', 'Note').click();
  await phone.tap('Save');
  await phone.see('Negative stock allowed · 1 required field · Van 1 · Bank');

  const [van] = (await owner.listWarehouses({query: {q: 'van'}})).items;
  const [bank] = (await owner.listAccounts({query: {q: 'bank'}})).items;
  const [interest] = (await owner.listCategories({query: {q: 'interest'}}))
    .items;
  expect(interest.kind).toBe('income');
  expect(await owner.getEntryConfig({params: {type: 'sale'}})).toEqual({
    type: 'sale',
    defaultWarehouseId: van.id,
    defaultAccountId: bank.id,
    priceSource: 'wholesale',
    allowNegative: true,
    requiredFields: ['note'],
  });
});

test('a sale starts as it is configured, offline too, asks for its required field and may go below zero', async () => {
  const shop = await openShop(server);
  const van = await shop.owner.createWarehouse({body: {name: 'Van'}});
  const bank = await shop.owner.createAccount({body: {name: 'Savings'}});
  const cups = await shop.addProduct('Cups', {
    retailPrice: '5',
    wholesalePrice: '4',
  });
  await shop.configure('sale', {
    defaultWarehouseId: van.id,
    defaultAccountId: bank.id,
    priceSource: 'wholesale',
    allowNegative: true,
    requiredFields: ['note'],
  });
  const phone = await openPhone(shop.sales);
  const editor = editorOn(phone);
  await expect
    .poll(() =>
      phone.app.evaluate(() => localStorage.getItem('persist:entryConfig')),
    )
    .toContain(van.id);
  await goOffline(phone);

  await editor.start('sale');
  await editor.addProduct('Cups');
  await phone.see('Paid $4.00 · Savings');
  await phone.tap('Post');
  await phone.see('This is required.');

  await phone.flip('offline', false);
  await phone.tap('More');
  await phone.fill('Note', 'Market day');
  await editor.done();
  await editor.post();
  expect((await shop.stock(van, cups)).qty).toBe('-1.000');
});
