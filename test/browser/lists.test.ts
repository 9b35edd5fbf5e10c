import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {newCompany} from '../support/company';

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
  await phone.tap(/^Sales order/);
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
