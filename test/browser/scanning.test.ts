import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {scan} from '../support/scanner';
import {openShop} from '../support/shop';

const BEANS = '4006381333931';
const MILK = '5000112637922';

const shop = await openShop(server);
await shop.addProduct('Beans', {barcode: BEANS, retailPrice: '10.00'});
await shop.addProduct('Milk', {barcode: MILK, retailPrice: '1.00'});

async function selling() {
  const phone = await openPhone(shop.sales);
  await phone.goTo('Stock');
  await phone.see('Milk');
  await phone.goTo('Home');
  await phone.tap('Sale');
  return phone;
}

test('a code held in view counts once, and again once it has been taken away', async () => {
  const phone = await selling();
  const scanner = phone.panel('Scanner');
  const figure = async name =>
    parseInt(await scanner.getByLabel(name).innerText());
  await phone.tap('Scan');

  await scanner.getByLabel('Code to show').fill(BEANS);
  await scanner.getByLabel('Hold it in view').check();
  await expect.poll(() => figure('Frames read')).toBeGreaterThan(10);
  await scanner.getByLabel('Hold it in view').uncheck();
  expect(await figure('Scans felt')).toBe(1);

  await scan(phone.page, BEANS);
  await phone.see('$20.00');
});

test('a scanner that types is heard code by code, however fast', async () => {
  const phone = await selling();
  await phone.control('textbox', 'Add a product').focus();
  await phone.page.keyboard.type(
    [BEANS, MILK, MILK, BEANS, MILK, ''].join('\n'),
  );
  await phone.see('$23.00');
  expect(await phone.control('textbox', 'Add a product').inputValue()).toBe('');
});

test('a refused camera is explained, works once allowed, and is still open after a restart', async () => {
  const phone = await selling();
  await phone.flip('permissionDenied');
  await phone.tap('Scan');
  await phone.see('Allow the camera to scan');
  expect(await phone.control('button', 'Open settings').isVisible()).toBe(true);

  await phone.flip('permissionDenied', false);
  await phone.tap('Retry');
  await scan(phone.page, BEANS);
  await phone.see('$10.00');

  await phone.restart();
  await phone.tap('Sale');
  await scan(phone.page, MILK);
  await phone.see('$1.00');
});
