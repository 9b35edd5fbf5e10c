import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {DESK} from '../support/browserPhone';
import {editorOn, goOffline} from '../support/editor';
import {openShop} from '../support/shop';

const CASE = {unit: 'case', factor: '24', retailPrice: '22'};

async function drinksShop(names, fieldsOf = (_name): object => ({})) {
  const shop = await openShop(server);
  await shop.configure('sale', {allowNegative: true});
  const ids = {};
  for (const name of names)
    ({id: ids[name]} = await shop.addProduct(name, {
      unit: 'can',
      retailPrice: '1',
      packs: [CASE],
      ...fieldsOf(name),
    }));
  return {...shop, ids};
}

/** Counts the taps from now on, apart from those on the keypad. */
async function countTaps({app, words}) {
  await app.evaluate(keypad => {
    window.taps = 0;
    addEventListener(
      'pointerup',
      ({target}) => target.closest(`[aria-label="${keypad}"]`) || window.taps++,
      true,
    );
  }, words.editor.keypad.name);
  return () => app.evaluate('taps');
}

function quickEntryOn(phone) {
  const sheet = phone.app.getByRole('dialog');
  const row = name => sheet.getByRole('group', {name, exact: true}).first();
  const key = name => sheet.getByRole('button', {name, exact: true}).click();
  return {
    key,
    row,
    tapRow: name => row(name).click({position: {x: 30, y: 16}}),
    reads: (name, text) =>
      expect.poll(() => row(name).innerText()).toContain(text),
    totals: text =>
      expect.poll(() => sheet.getByRole('status').innerText()).toContain(text),
    async type(qty) {
      for (const digit of qty) await key(digit);
    },
  };
}

async function lastPosted({owner}) {
  const [{id}] = (await owner.listDocuments()).items;
  const {lines, total} = await owner.getDocument({params: {id}});
  return {
    total,
    lines: lines.map(({name, qty, unit}) => `${name}: ${Number(qty)} ${unit}`),
  };
}

test('twenty lines in cases take 25 taps and their quantities, from Home to the slip', async () => {
  const names = Array.from({length: 20}, (_, at) => `Drink ${at + 10}`);
  const shop = await drinksShop(names, () => ({saleUnit: 'case'}));
  const phone = await openPhone(shop.sales);
  const [editor, quick] = [editorOn(phone), quickEntryOn(phone)];
  const taps = await countTaps(phone);

  await editor.start('sale');
  await editor.choosePartner('Harbour Café');
  await phone.tap('Browse products');
  await quick.reads('Drink 10', '22.00 / case');
  for (const [at, name] of names.entries()) {
    await quick.tapRow(name);
    await quick.type(String(at + 1));
  }
  // 1 + 2 + … + 20 cases.
  await quick.totals('4,620.00');
  await editor.post();

  expect(await taps()).toBe(25);
  expect(await lastPosted(shop)).toEqual({
    total: '4620.00',
    lines: names.map((name, at) => `${name}: ${at + 1} case`),
  });
});

test('their usual is there with no signal, at today’s prices, and takes five taps', async () => {
  const shop = await drinksShop(['Cola', 'Gin', 'Rum', 'Soda']);
  const {ids, owner} = shop;
  const of = (name, qty, unit = 'can') =>
    shop.line(qty, unit === 'can' ? '1' : '22', {productId: ids[name], unit});
  const regulars = [of('Cola', '2', 'case'), of('Soda', '6'), of('Rum', '1')];
  await shop.sell(regulars);
  await shop.sell([...regulars, of('Gin', '1')]);
  await shop.void(await shop.sell(of('Gin', '1')));
  const change = (name, body) =>
    owner.updateProduct({params: {id: ids[name]}, body});
  await change('Soda', {retailPrice: '1.5'});
  await change('Rum', {active: false});

  const phone = await openPhone(shop.sales);
  const [editor, quick] = [editorOn(phone), quickEntryOn(phone)];
  await Promise.all([
    phone.page.waitForResponse(/sync\/usuals/),
    phone.restart(),
  ]);
  await goOffline(phone);

  await editor.start('sale');
  await editor.choosePartner('Harbour Café');
  await phone.see('Cola (2 cases), Soda (6 cans)');
  await phone.tap('Pick from it');
  await quick.tapRow('Soda');
  await quick.totals('9.00');
  await quick.type('4');
  await quick.key('Add all');
  await quick.totals('50.00');
  await phone.tap('Undo');
  await quick.totals('6.00');
  await editor.done();
  await phone.tap('Back');

  await phone.flip('offline', false);
  const taps = await countTaps(phone);
  await editor.start('sale');
  await editor.choosePartner('Harbour Café');
  await phone.tap('Add all');
  await editor.line('Soda').waitFor();
  await editor.post();
  expect(await taps()).toBe(5);
  expect(await lastPosted(shop)).toEqual({
    total: '53.00',
    lines: ['Cola: 2 case', 'Soda: 6 can'],
  });
});

test('groups, search, units and fractions; a typed price outlives a quantity of 0', async () => {
  const shop = await drinksShop(['Cola', 'Soda']);
  const {owner, ids} = shop;
  const drinks = await owner.createProductGroup({body: {name: 'Drinks'}});
  for (const id of Object.values(ids))
    await owner.updateProduct({params: {id}, body: {groupId: drinks.id}});
  const phone = await openPhone(owner, {size: {width: 390, height: 844}});
  const [editor, quick] = [editorOn(phone), quickEntryOn(phone)];

  await editor.start('sale');
  await editor.addProduct('Tea', {price: '8'});
  await phone.tap('Browse products');
  await quick.key('Drinks');
  await quick.row('Tea').waitFor({state: 'detached'});
  await quick.tapRow('Cola');
  await quick.type('3');
  await quick.key('case × 24');
  // The unit carries over to a product that has no usual one.
  await quick.reads('Soda', '22.00 / case');
  await quick.key('Add a line in another unit: can');
  await quick.type('6');
  await quick.totals('80.00');
  expect(await phone.accessProblems()).toEqual([]);
  await quick.key('Add Soda');
  await quick.totals('102.00');
  await quick.key('Decrease Soda');

  await phone.fill('Search all products', 'tea');
  await quick.row('Cola').waitFor({state: 'detached'});
  await quick.tapRow('Tea');
  await quick.type('0');
  await quick.totals('72.00');
  await quick.key(phone.words.editor.keypad.point);
  await quick.type('2555');
  await editor.done();
  await expect.poll(editor.total).toContain('74.04');
  await editor.post();
  expect((await lastPosted(shop)).lines).toEqual([
    'Tea: 0.255 each',
    'Cola: 3 case',
    'Cola: 6 can',
  ]);
});

test('a row has the customer’s price, and follows a quantity break', async () => {
  const shop = await drinksShop(['Cola'], () => ({wholesalePrice: '0.83'}));
  const {owner, ids, customer} = shop;
  const {id} = await owner.createPriceList({
    body: {name: 'Trade', base: 'wholesale', discount: '0.05'},
  });
  await owner.setListPrices({
    params: {id},
    body: {prices: [{productId: ids.Cola, price: '0.75', fromQty: '240'}]},
  });
  await owner.updatePartner({
    params: {id: customer.id},
    body: {priceListId: id},
  });
  const phone = await openPhone(shop.sales);
  const [editor, quick] = [editorOn(phone), quickEntryOn(phone)];

  await editor.start('sale');
  await editor.choosePartner('Harbour Café');
  await phone.tap('Browse products');
  await quick.reads('Cola', '0.83 / can · 5% off · Trade price');
  await quick.tapRow('Cola');
  await quick.type('239');
  await quick.totals('188.45');
  await quick.key('Increase Cola');
  await quick.totals('180.00');
  await quick.type('10');
  await quick.key('case × 24');
  await quick.reads('Cola', '18.00 / case');
  await editor.post();
  expect((await lastPosted(shop)).total).toBe('180.00');
});

test('a purchase offers the supplier’s usual, and a return is browsed at what was paid', async () => {
  const shop = await openShop(server);
  for (const price of ['2', '2.5']) await shop.buy(shop.line('10', price));
  const phone = await openPhone(shop.warehouse);
  const [editor, quick] = [editorOn(phone), quickEntryOn(phone)];

  await editor.start('purchase');
  await editor.choosePartner('Hill Estate');
  await phone.tap('Add all');
  await expect.poll(editor.total).toContain('25.00');
  await phone.tap('Back');

  await editor.start('purchase_return');
  await editor.choosePartner('Hill Estate');
  await phone.tap('Browse products');
  await quick.reads('Tea', '2.50 / each · Their last price\nIn stock: 20');
  await quick.tapRow('Tea');
  await quick.type('3');
  await editor.post();
  expect((await lastPosted(shop)).total).toBe('7.50');
});

test('at a desk a transfer is browsed by keys, and a scan is not taken for a quantity', async () => {
  const barcode = '5012345678900';
  const shop = await drinksShop(['Cola', 'Soda'], name =>
    name === 'Soda' ? {barcode} : {},
  );
  const phone = await openPhone(shop.warehouse, {size: DESK});
  const [editor, quick] = [editorOn(phone), quickEntryOn(phone)];
  const {keyboard} = phone.page;

  await editor.start('transfer');
  await phone.control('button', 'Browse products').waitFor();
  await keyboard.press('F3');
  await quick.row('Soda').waitFor();
  await keyboard.type('col', {delay: 100});
  await quick.row('Soda').waitFor({state: 'detached'});
  await keyboard.press('Enter');
  await phone.control('textbox', 'Quantity').waitFor();
  await keyboard.type(`12${barcode}\n`);
  await quick.totals('2 lines');
  await quick.key('Cola: 12');
  await keyboard.type('15\n');
  await editor.done();
  await editor.line('Soda').waitFor();
  await phone.tap('Browse products');
  await quick.key('Cola: 15');
  await quick.key('Soda: 1');
});

test('a cash sale of one scanned item still takes three taps', async () => {
  const shop = await drinksShop(['Cola'], () => ({barcode: '5012345678900'}));
  const phone = await openPhone(shop.sales);
  const editor = editorOn(phone);
  await phone.goTo('Stock');
  await phone.see('Cola');
  await phone.goTo('Home');
  const taps = await countTaps(phone);

  await editor.start('sale');
  await phone.page.keyboard.type('5012345678900\n');
  await editor.line('Cola').waitFor();
  await editor.post();
  await phone.tap(/^Print/);
  expect(await taps()).toBe(3);
});
