import {readFile} from 'node:fs/promises';
import {BASE_LIST_IDS} from '@stockslip/core/prices/priceLists';
import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {DESK} from '../support/browserPhone';
import {readPdf} from '../support/pdf';
import {openShop} from '../support/shop';

async function shopWithCola() {
  const shop = await openShop(server);
  const cola = await shop.addProduct('Cola', {
    unit: 'can',
    retailPrice: '0.99',
    wholesalePrice: '0.83',
    packs: [{unit: 'case', factor: '24'}],
  });
  const offered = query =>
    shop.owner.getPrice({
      query: {productId: cola.id, partnerId: shop.customer.id, ...query},
    });
  return {...shop, cola, offered};
}

test('a shop with one price turns lists on, and sets a break and an agreed price', async () => {
  const shop = await shopWithCola();
  const phone = await openPhone(shop.owner);
  const pick = name =>
    phone.app.getByRole('dialog').getByRole('button', {name}).click();
  const saved = async () => {
    await phone.tap('Save');
    await phone.control('button', 'Save').waitFor({state: 'detached'});
  };

  await phone.goTo('Partners');
  await phone.tap(/^Harbour Café/);
  await phone.see(phone.words.partners.noHistory);
  await phone.seeNo(/price/i);
  await phone.restart();

  await phone.goTo('Settings');
  await phone.tap(/^Price lists/);
  await phone.tap(/^Limit on lowering prices/);
  await phone.fill('Staff may go lower by up to', '10');
  await saved();
  await phone.see('Up to 10% below the agreed or list price');
  await phone.tap('Create a price list');
  await phone.fill('Name', 'Cafés');
  await phone.fill('Discount', '5');
  await saved();
  await phone.tap('Add a price');
  await pick(/^Cola/);
  await phone.fill('Price', '0.75');
  await phone.fill('From quantity', '24');
  await saved();
  await phone.tap(/^Cola.*from 24 cans/);
  await phone.fill('From quantity', '240');
  await phone.see('10 cases');
  await saved();
  await phone.tap('0 customers');
  await phone.tap('Add a customer');
  await pick(/^Harbour Café/);
  await phone.see('1 customer');
  expect(await shop.offered({qty: '239'})).toMatchObject({
    price: '0.8300',
    discount: '0.050',
  });
  expect(await shop.offered({qty: '240'})).toMatchObject({price: '0.7500'});

  await phone.tap('More actions');
  await phone.tap('Deactivate');
  await phone.see('1 customer is on this list. Move them to another first.');

  await phone.tap(/^Harbour Café/);
  await phone.tap('Add a price');
  await pick(/^Cola/);
  await phone.tap('case × 24');
  await phone.fill('Price', '17.5');
  await saved();
  await phone.tap(/^Cola.*17\.50/);
  await phone.tap('Remove this price');
  await phone.see('No agreed prices');
  await phone.tap('Undo');
  await phone.see('17.50');
  expect(await shop.offered({unit: 'case'})).toMatchObject({
    price: '17.5000',
    source: 'agreed',
  });

  await phone.tap('Price list (PDF)');
  const downloading = phone.page.waitForEvent('download');
  await pick('Price list (PDF)');
  const {text} = await readPdf(
    await readFile(await (await downloading).path()),
  );
  expect(text).toContain('0.7885 0.75 17.50');

  await phone.tap('More actions');
  await phone.tap('Edit');
  await phone.control('combobox', 'Price list').selectOption({label: 'Retail'});
  await saved();
  expect(await shop.offered({})).toMatchObject({
    price: '0.9900',
    source: 'retail',
  });
});

test('at a desk the bookkeeper sets a break from a product’s page, which sales staff only read', async () => {
  const shop = await shopWithCola();
  await shop.owner.updatePartner({
    params: {id: shop.customer.id},
    body: {priceListId: BASE_LIST_IDS.wholesale},
  });
  const desk = await openPhone(shop.bookkeeper, {size: DESK});
  await desk.openAt(`products/${shop.cola.id}`);
  await desk.tap('Add a price');
  await desk.tap('Wholesale');
  await desk.fill('Price', '0.8');
  await desk.page.keyboard.press('Enter');
  await desk
    .control('textbox', 'From quantity')
    .and(desk.app.locator('[aria-invalid=true]'))
    .waitFor();
  await desk.fill('From quantity', '48');
  await desk.page.keyboard.press('Enter');
  await desk.see(/from 48 cans/);
  expect(await shop.offered({qty: '48'})).toMatchObject({price: '0.8000'});

  const phone = await openPhone(shop.sales);
  await phone.goTo('Partners');
  await phone.tap(/^Harbour Café/);
  await phone.tap(/^Wholesale/);
  await phone.see(/from 48 cans/);
  await phone.seeNo('Add a price');
  expect(await phone.control('button', /^Cola/).count()).toBe(0);
});
