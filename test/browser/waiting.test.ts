import {dayIn, shiftDay} from '@stockslip/core/dates/calendar';
import {expect, onTestFinished, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {editorOn, goOffline} from '../support/editor';
import {openShop} from '../support/shop';

const DAY_MS = 86_400_000;
const ago = days => shiftDay(dayIn('UTC', new Date()), -days);

async function shopWithThree() {
  const shop = await openShop(server);
  const [coffee, sugar] = await Promise.all(
    ['Coffee', 'Sugar'].map(name => shop.addProduct(name)),
  );
  return {
    ...shop,
    tea: shop.product,
    coffee,
    sugar,
    of: (product, qty) => shop.line(qty, '1', {productId: product.id}),
    held: async (product, warehouse?) =>
      (await shop.stock(warehouse, product)).qty,
  };
}

test('worked examples 21 and 22: what waited overnight lands where it happened, and a count that is corrected lands today', async () => {
  server.clock.advance(-DAY_MS);
  onTestFinished(server.clock.reset);
  const shop = await shopWithThree();
  const {tea, coffee, sugar, of, held} = shop;
  await shop.buy([of(tea, '71'), of(coffee, '20'), of(sugar, '6')]);
  const phone = await openPhone(shop.owner);
  const editor = editorOn(phone);
  await goOffline(phone);
  await phone.page.clock.setSystemTime(server.clock.now());

  for (const [type, name, qty] of [
    ['count', 'Tea', '70'],
    ['sale', 'Coffee', '3'],
    ['count', 'Sugar', '1'],
  ]) {
    await editor.start(type);
    await editor.addProduct(name, {qty});
    await phone.tap('Post');
    await phone.see('Offline — saved as draft');
    await phone.tap('Back');
  }
  server.clock.advance(5000);
  await shop.sell([of(tea, '3'), of(sugar, '2')]);
  await shop.count({productId: coffee.id, countedQty: '17'});

  server.clock.advance(DAY_MS - 5000);
  await phone.page.clock.setSystemTime(server.clock.now());
  await phone.flip('offline', false);
  await phone.restart();
  await phone.goTo('Drafts');
  await phone.tap('Post all (3 waiting)');
  await phone.see('Not enough stock of Sugar.');
  await phone.see('2 of 3 posted');
  expect([await held(tea), await held(coffee)]).toEqual(['67.000', '17.000']);

  await phone.restart();
  await phone.goTo('Drafts');
  await phone.see('Not accepted');
  await phone.see('Not enough stock of Sugar.');
  await phone.see('Post all (1 waiting)');
  await editor.openDraft('Stock count');
  await phone.see('More than this has gone out since.');
  await editor.editLine('Sugar', {qty: '4'});
  await phone.control('button', 'Date: Today').waitFor();
  await phone.tap('Post');
  await phone.see('If you counted after 2 went out');
  await phone.tap(/^Keep my count/);
  await editor.post();
  expect(await held(sugar)).toBe('4.000');
});

test('a count follows its warehouse and its date, and keeps only what was counted by hand', async () => {
  const shop = await shopWithThree();
  const {tea, coffee, sugar, of, held} = shop;
  const van = await shop.owner.createWarehouse({body: {name: 'Van'}});
  const inVan = {warehouseId: van.id};
  await shop.buy([of(tea, '40'), of(coffee, '9'), of(sugar, '5')]);
  await shop.buy([of(tea, '100'), of(coffee, '3')], {...inVan, date: ago(5)});
  await shop.sell(of(tea, '77'), inVan);
  const phone = await openPhone(shop.warehouse, {
    size: {width: 360, height: 800},
  });
  const editor = editorOn(phone);
  const shows = (name, text) =>
    expect
      .poll(() => editor.line(name).innerText(), {timeout: 15_000})
      .toMatch(text);

  await editor.start('count');
  await phone.tap('Fill from the warehouse');
  await phone.control('radio', /^Start from the books/).click();
  await editor.editLine('Coffee', {qty: '2'});
  await editor.choose('warehouse', 'Van');
  await phone.see(/^Filled again/);
  await shows('Tea', /Books: 23\n\D*23/);
  await shows('Coffee', /Books: 3 · 1 short/);
  await phone.see('2 lines');

  await phone.tap(/^Date:/);
  await phone.pickDate(ago(3));
  await phone.see(/^Set against the books of/);
  await shows('Tea', /Books: 100\n\D*100/);
  await shows('Coffee', /Books: 3 · 1 short/);
  await editor.addProduct('Sugar');
  await shows('Sugar', /Books: 0 · 1 over/);
  await editor.post();
  expect(
    await Promise.all([tea, coffee, sugar].map(one => held(one, van))),
  ).toEqual(['23.000', '2.000', '1.000']);
});

test('worked example 30: the copy of a voided sale corrects it; backing out leaves no draft, and a double tap does not print', async () => {
  const shop = await openShop(server);
  await shop.buy(shop.line('20', '1'), {date: ago(2)});
  const sale = await shop.sell(shop.line('3', '2'), {date: ago(2)}, shop.sales);
  await shop.count({countedQty: '17'}, {date: ago(2)});
  const phone = await openPhone(shop.owner);
  const open = async () => {
    await phone.goTo('Documents');
    await phone.tap(new RegExp(sale.number));
  };

  await open();
  for (const action of ['Start a return', 'Copy to draft']) {
    await phone.tap(action);
    await phone.control('button', 'Post').waitFor();
    await phone.tap('Back');
  }
  await phone.tap('Back');
  await phone.goTo('Drafts');
  await phone.see('No drafts');

  await shop.void(sale);
  await open();
  await phone.see(/^Voided by/);
  await phone.tap('Copy to draft');
  await phone.tap(/^Make it a new document/);
  await phone.control('button', 'Date: Today').waitFor();
  await phone.tap('Back');
  await phone.tap('Copy to draft');
  await phone.see(`Corrects ${sale.number}, and keeps its date`);
  expect(await phone.accessProblems()).toEqual([]);

  // The second tap comes as soon as Print has taken Post's place.
  const secondTap = phone.control('button', 'Post').evaluate(post => {
    const {x, y, width, height} = post.getBoundingClientRect();
    return new Promise(tapped => {
      new MutationObserver((_, observer) => {
        if (!document.body.textContent.includes('Posted as')) return;
        observer.disconnect();
        const hit = document.elementFromPoint(x + width / 2, y + height / 2);
        tapped(hit.closest('[role=button]')?.textContent ?? 'nothing');
      }).observe(document.body, {childList: true, subtree: true});
      post.click();
    });
  });
  expect(await secondTap).toBe('nothing');

  const {items} = await shop.owner.listDocuments({
    query: {type: 'sale', status: 'posted'},
  });
  expect(items).toMatchObject([
    {date: ago(2), salespersonId: sale.salespersonId, replacesId: sale.id},
  ]);
  expect((await shop.stock()).qty).toBe('17.000');
});

test('a refusal made on the phone says why, and a draft follows the names of its records', async () => {
  const shop = await openShop(server);
  const {owner} = shop;
  await owner.createAccount({body: {name: 'Bank'}});
  const phone = await openPhone(owner);
  const editor = editorOn(phone);

  await editor.start('fund_transfer');
  await editor.addAmount('5');
  await editor.choose('to', 'Cash');
  await phone.tap('Post');
  await phone.see('To: Choose two different ones.');
  await phone.tap('Back');

  await editor.start('sale');
  await editor.choosePartner('Harbour Café');
  await editor.addProduct('Tea');
  await phone.tap('Back');
  const rename = (update, {id}, name) =>
    owner[update]({params: {id}, body: {name}});
  await rename('updateWarehouse', shop.store, 'Front shop');
  await rename('updateProduct', shop.product, 'Green tea');
  await rename('updatePartner', shop.customer, 'Quay Café');
  await phone.goTo('Drafts');
  await phone.see('1 line · Cash → Cash');
  await editor.openDraft('Quay Café');
  await phone.control('button', 'Warehouse: Front shop').waitFor();
  await editor.line('Green tea').waitFor();
});

test('with no signal across midnight, a sale and a later receipt each keep their own day', async () => {
  server.clock.advance(-DAY_MS);
  onTestFinished(server.clock.reset);
  const shop = await openShop(server);
  await shop.buy(shop.line('5', '1'));
  const phone = await openPhone(shop.sales);
  const editor = editorOn(phone);
  await goOffline(phone);

  async function postFor(type, fill) {
    await phone.page.clock.setSystemTime(server.clock.now());
    await editor.start(type);
    await editor.choosePartner('Harbour Café');
    await fill();
    await phone.tap('Post');
    await phone.see('Offline — saved as draft');
    await phone.tap('Back');
  }
  await postFor('sale', () => editor.addProduct('Tea', {price: '8'}));
  server.clock.advance(DAY_MS);
  await postFor('receipt', () => editor.changeAmount('5'));

  await phone.flip('offline', false);
  await phone.tap('Post now');
  await phone.see('2 of 2 posted');
  expect((await shop.sales.listDocuments()).items).toMatchObject([
    {type: 'receipt', date: ago(0)},
    {type: 'sale', date: ago(1), open: '3.00'},
  ]);
});

test('a sale that waited into closed books says so once, and no more when they are reopened', async () => {
  const shop = await openShop(server);
  await shop.buy(shop.line('5', '1'));
  const closeThrough = closedThrough =>
    shop.owner.closeBooks({body: {closedThrough}});
  const phone = await openPhone(shop.sales);
  const editor = editorOn(phone);
  await goOffline(phone);
  await editor.start('sale');
  await editor.choosePartner('Harbour Café');
  await editor.addProduct('Tea', {price: '8'});
  await phone.tap('Post');
  await phone.tap('Back');

  await closeThrough(ago(0));
  await phone.flip('offline', false);
  await phone.tap('Post now');
  await phone.tap('See why');
  await editor.openDraft('Harbour Café');
  await phone.see('have the owner reopen them');
  const notices = phone.app
    .getByRole('alert')
    .filter({hasText: 'The books are closed'});
  expect(await notices.count()).toBe(1);

  await closeThrough(null);
  await expect.poll(() => notices.count()).toBe(0);
  await editor.post();
});
