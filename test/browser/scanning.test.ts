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

test('a scanner that types is heard code by code, however fast, in the field or outside it', async () => {
  const phone = await selling();
  await phone.control('textbox', 'Add a product').focus();
  await phone.page.keyboard.type(
    [BEANS, MILK, MILK, BEANS, MILK, ''].join('\n'),
  );
  await phone.see('$23.00');
  expect(await phone.control('textbox', 'Add a product').inputValue()).toBe('');

  await phone.control('button', 'Back').focus();
  await phone.page.keyboard.type([BEANS, MILK, ''].join('\n'));
  await phone.see('$34.00');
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

test('results wait for a key, and a new search never opens on the last one’s', async () => {
  const phone = await selling();
  const result = name => phone.control('button', new RegExp(`^${name} `));
  await phone.control('textbox', 'Add a product').focus();
  await phone.app.getByText('10.00').waitFor({state: 'attached'});
  expect(await result('Beans').isVisible()).toBe(false);
  expect(await phone.control('button', 'Post').isVisible()).toBe(true);

  await phone.fill('Add a product', 'bean');
  await result('Beans').waitFor();
  await phone.fill('Add a product', '');
  await phone.fill('Add a product', 'milk');
  expect(await result('Beans').isVisible()).toBe(false);
  await result('Milk').click();
  await phone.see('$1.00');
});

test('the camera stays on under the results, and takes no code there', async () => {
  const phone = await selling();
  await phone.tap('Scan');
  await phone.fill('Add a product', 'milk');
  const milk = phone.control('button', /^Milk /);
  await milk.waitFor();

  const scanner = phone.panel('Scanner');
  await phone.scan(BEANS);
  await scanner.getByText('1 frames read').waitFor();
  await milk.click();
  await phone.see('$1.00');
  await scan(phone.page, BEANS);
  await phone.see('$11.00');
  expect(await scanner.getByLabel('Scans felt').innerText()).toMatch(/^1 /);
});

test('each line scanned comes into view, and a swipe that is let go early opens and removes nothing', async () => {
  const phone = await selling();
  await phone.tap('Scan');
  await scan(phone.page, BEANS);
  await scan(phone.page, MILK);
  await phone.see('$11.00');

  const milk = phone.control('group', 'Milk').locator('..');
  const total = await phone.control('status', 'Total').boundingBox();
  const bottomOf = ({y, height}) => y + height;
  await expect
    .poll(async () => bottomOf(await milk.boundingBox()))
    .toBeLessThan(total.y);

  const {x, y} = await milk.boundingBox();
  await phone.page.mouse.move(x + 100, y);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + 20, y, {steps: 6});
  await phone.see('Remove');
  await phone.page.mouse.move(x + 110, y, {steps: 6});
  await phone.page.mouse.up();
  await phone.seeNo('Remove');
  expect(await phone.app.getByRole('dialog').count()).toBe(0);
  await phone.tap('Increase Milk');
  await phone.see('$12.00');
});
