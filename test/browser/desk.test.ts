import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {DESK} from '../support/browserPhone';
import {editorOn} from '../support/editor';
import {openShop} from '../support/shop';

const POLL = {timeout: 10_000};

const back = phone => phone.app.evaluate('history.back()');
const forward = phone => phone.app.evaluate('history.forward()');

async function expectAt(phone, title, address) {
  await expect
    .poll(async () => [await phone.app.title(), phone.address()], POLL)
    .toEqual([`${title} · Stockslip`, address]);
}

const expectFocus = (phone, name) =>
  expect
    .poll(
      () =>
        phone.app.evaluate(
          'document.activeElement.ariaLabel ?? document.activeElement.innerText',
        ),
      POLL,
    )
    .toMatch(name);

async function find(desk, words) {
  await desk.page.keyboard.press('Control+k');
  await expectFocus(desk, 'Name, code, number or screen');
  await desk.page.keyboard.type(words);
}

test('Back, Forward and a reload follow the screens, and ask before typed text is lost', async () => {
  const shop = await openShop(server);
  const desk = await openPhone(shop.owner, {size: DESK});
  for (const place of ['Products', 'Stock', 'Settings']) await desk.goTo(place);
  await desk.tap(/^Company/);
  await expectAt(desk, 'Company', 'settings/company');

  await desk.fill('Company name', 'Half typed');
  for (const width of ['360px', '']) {
    await desk.page
      .locator('iframe')
      .evaluate((frame, width) => (frame.style.width = width), width);
    await desk
      .control('button', /^Find a product/)
      .waitFor({state: width ? 'detached' : 'visible'});
  }
  expect(await desk.control('textbox', 'Company name').inputValue()).toBe(
    'Half typed',
  );
  await back(desk);
  await desk.tap('Keep editing');
  await expectAt(desk, 'Company', 'settings/company');
  await back(desk);
  await desk.tap('Discard');
  await expectAt(desk, 'Settings', 'settings');
  await back(desk);
  await expectAt(desk, 'Stock', 'stock');

  await desk.reload();
  await expectAt(desk, 'Stock', 'stock');
  await back(desk);
  await expectAt(desk, 'Products', 'products');
  await back(desk);
  await expectAt(desk, 'Home', '');
  await forward(desk);
  await expectAt(desk, 'Products', 'products');
  await forward(desk);
  await expectAt(desk, 'Stock', 'stock');
});

test('a reload reopens the draft in hand, changed or not, and Back closes a sheet and skips what was posted', async () => {
  const shop = await openShop(server);
  await shop.buy(shop.line('5', '2'));
  const phone = await openPhone(shop.owner, {inBrowser: true});
  const editor = editorOn(phone);
  await editor.start('sale');
  await expect.poll(phone.address).toMatch(/^drafts\/[\da-f-]{36}$/);
  const address = phone.address();
  await phone.reload();
  await expectAt(phone, 'Sale', address);
  await back(phone);
  await expectAt(phone, 'Home', '');
  await forward(phone);
  await expectAt(phone, 'Sale', address);

  await editor.addProduct('Tea', {qty: '2', price: '3'});
  await phone.reload();
  await expectAt(phone, 'Sale', address);
  expect(await editor.total()).toContain('6.00');
  await phone.tap('Back');
  await expectAt(phone, 'Drafts', 'drafts');
  await phone.goTo('Home');
  await phone.tap(/^1 draft/);
  await editor.openDraft('Sale');

  await phone.tap('More actions');
  await phone.see('Hand over');
  await back(phone);
  await phone.seeNo('Hand over');
  await expectAt(phone, 'Sale', address);
  await phone.tap('Post');
  await phone.control('heading', 'Print').waitFor();
  await back(phone);
  await expectAt(phone, 'Drafts', 'drafts');
});

test('one search finds a product, partner, document or screen by keyboard, within the roles', async () => {
  const shop = await openShop(server);
  const purchase = await shop.buy(shop.line('5', '2'));
  const desk = await openPhone(shop.owner, {size: DESK});
  await desk.goTo('Home');
  for (const [words, address] of [
    ['tea', `products/${shop.product.id}`],
    ['harbour cafe', `partners/${shop.customer.id}`],
    [purchase.number, `documents/${purchase.id}`],
    ['staff', 'settings/staff'],
    ['stock', 'stock'],
  ]) {
    await find(desk, `${words}\n`);
    await expect.poll(desk.address, POLL).toBe(address);
  }
  await find(desk, 'hill');
  await desk.control('option', new RegExp(purchase.number)).waitFor();
  expect(await desk.accessProblems()).toEqual([]);
  await desk.page.keyboard.press('ArrowDown');
  await desk.page.keyboard.press('Enter');
  await expect.poll(desk.address, POLL).toBe(`documents/${purchase.id}`);
  await find(desk, 'stock transfer\n');
  await expectAt(desk, 'Stock transfer', expect.stringMatching(/^drafts/));
  await desk.goTo('Partners');
  await expectAt(desk, 'Partners', 'partners');
  await back(desk);
  await expectAt(desk, 'Stock transfer', expect.stringMatching(/^drafts/));

  const counter = await openPhone(shop.sales, {size: DESK});
  await counter.openAt('settings/staff');
  await counter.see('Your roles do not include this screen');
  await counter.tap('Go to Home');
  for (const words of ['staff', 'new product', purchase.number]) {
    await find(counter, words);
    await counter.see(`“${words}”`);
    await counter.page.keyboard.press('Escape');
  }
  await counter.flip('offline');
  await counter.goTo('Home');
  await find(counter, 'tea');
  await counter.see('Documents cannot be searched');
  await counter.control('option', /^Tea/).waitFor();
});

test('the focus stays in a dialog and returns after it, Escape closes, and Enter saves', async () => {
  const shop = await openShop(server);
  const desk = await openPhone(shop.owner, {size: DESK});
  const {keyboard} = desk.page;
  await desk.openAt('settings/warehouses');
  await desk.control('button', 'Create a warehouse').press('Enter');
  await expectFocus(desk, /^Name$/);
  await keyboard.type('Van');
  await keyboard.press('Escape');
  await expectFocus(desk, 'Discard your changes?');
  const reached = new Set();
  for (let presses = 0; presses < 7; presses++) {
    await keyboard.press('Tab');
    reached.add(await desk.app.evaluate('document.activeElement.ariaLabel'));
  }
  expect([...reached]).toEqual(['Close', 'Discard', 'Keep editing']);
  await keyboard.press('Escape');
  await expectFocus(desk, /^Name$/);
  await keyboard.press('Enter');
  await expectFocus(desk, /^Create a warehouse$/);

  await find(desk, 'new product\n');
  await expectAt(desk, 'New product', 'products/form');
  await desk.fill('Name', 'Oat milk');
  await desk.fill('Code', 'ML-1');
  await desk.fill('Unit', 'carton');
  // A scanner's Enter saves nothing.
  await desk.control('textbox', 'Barcode').fill('5012345678900');
  await keyboard.press('Enter');
  await desk.control('textbox', 'Name').fill('Oat milk 1 L');
  await keyboard.press('Enter');
  await expectAt(desk, 'Warehouses', 'settings/warehouses');
  const {items} = await shop.owner.listProducts({query: {q: 'oat'}});
  expect(items).toMatchObject([
    {name: 'Oat milk 1 L', barcode: '5012345678900'},
  ]);
  await keyboard.press('Escape');
  await expectAt(desk, 'Settings', 'settings');

  await desk.control('button', /^Language/).press('Enter');
  await desk.control('radio', /^Español/).press('Space');
  await expectAt(desk, 'Ajustes', 'settings');
});
