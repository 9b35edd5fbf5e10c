import {expect, test} from 'vitest';
import {openPhone, server} from '../../support/browser';
import {newCompany} from '../../support/company';

test('acceptance check 1: a new company has no products, and the first one created is found by search', async () => {
  const {owner} = await newCompany(server);
  const phone = await openPhone(owner);
  await phone.goTo('Products');
  await phone.see('No products yet');

  await phone.tap('Create a product');
  await phone.fill('Name', 'Café de Colombia');
  await phone.fill('Code', 'CF-001');
  await phone.fill('Retail price', '18,5');
  await phone.tap('Save');
  await phone.see('$18.50');

  await phone.fill('Name, code or barcode', 'tea');
  await phone.see('Nothing matches “tea”');
  await phone.fill('Name, code or barcode', 'CAFE lomb');
  await phone.see('Café de Colombia');

  expect((await owner.listProducts()).items).toMatchObject([
    {name: 'Café de Colombia', code: 'CF-001', retailPrice: '18.50'},
  ]);
});
