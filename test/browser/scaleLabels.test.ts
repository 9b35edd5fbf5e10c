import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {editorOn} from '../support/editor';
import {scan} from '../support/scanner';
import {openShop} from '../support/shop';

const CHEESE = '2300042000005';
const LABEL_750 = '2300042007509';
const LABEL_500 = '2300042005000';
const HAM_250 = '2300059002504';

async function deli(retailPrice) {
  const shop = await openShop(server);
  const cheese = await shop.addProduct('Cheese', {
    barcode: CHEESE,
    unit: 'kg',
    retailPrice,
  });
  await shop.buy(shop.line('10', '8.00', {productId: cheese.id}));
  return shop;
}

async function postedLines(shop, editor) {
  const query = {number: await editor.post()};
  const {items} = await shop.owner.listDocuments({query});
  return (await shop.reread(items[0])).lines;
}

test('the first label asks the owner what it carries; then weights are sold and counted', async () => {
  const shop = await deli('12.00');
  const phone = await openPhone(shop.owner);
  const editor = editorOn(phone);

  await editor.start('sale');
  await phone.tap('Scan');
  await scan(phone.page, LABEL_750);
  await phone.see('This is a scale’s label for Cheese.');
  await phone.tap('Choose');
  await phone.control('radio', 'Weight').click();
  expect(await phone.accessProblems()).toEqual([]);
  await phone.tap('Save');
  await scan(phone.page, LABEL_750);
  await phone.see('$9.00');
  await scan(phone.page, LABEL_500);
  await phone.see('$15.00');
  expect(await postedLines(shop, editor)).toMatchObject([
    {qty: '1.250', amount: '15.00'},
  ]);

  await phone.tap('Back');
  await editor.start('count');
  await scan(phone.page, LABEL_500);
  await scan(phone.page, HAM_250);
  await phone.tap(phone.words.editor.createProduct);
  await phone.fill('Name', 'Ham');
  await phone.tap('Save');
  await editor.line('Ham').waitFor();
  expect(await postedLines(shop, editor)).toMatchObject([
    {name: 'Cheese', countedQty: '0.500', qty: '-8.250'},
    {name: 'Ham', countedQty: '0.250'},
  ]);
});

test('price labels are sold at their amounts and inspected, beside a GS1 code and a search by pinyin', async () => {
  const shop = await deli('47.00');
  await shop.owner.updateCompany({body: {scaleLabels: 'price'}});
  const cola = await shop.addProduct('可乐', {
    barcode: '5901234123457',
    retailPrice: '1.00',
  });
  await shop.buy(shop.line('10', '0.50', {productId: cola.id}));
  const phone = await openPhone(shop.sales);
  const editor = editorOn(phone);

  await editor.start('sale');
  await phone.fill('Add a product', 'kl');
  await phone.tap(/^可乐 /);
  await phone.flip('offline');
  await phone.tap('Scan');
  await scan(phone.page, LABEL_750);
  await scan(phone.page, LABEL_500);
  await phone.see('$13.50');

  await editor.fromMenu(phone.words.editor.inspect);
  for (const code of [LABEL_500, '010590123412345715270301', LABEL_750])
    await scan(phone.page, code);
  await phone.see('1.266 of 1.266');
  await phone.tap(phone.words.inspection.useKeyboard);
  await phone.fill(phone.words.inspection.search, 'kele');
  await phone.seeNo('Cheese');
  await phone.see('可乐');
  await phone.tap('Finish');
  await phone.see('Inspected in full.');

  await phone.flip('offline', false);
  expect(await postedLines(shop, editor)).toMatchObject([
    {amount: '1.00'},
    {qty: '0.160', amount: '7.50'},
    {qty: '0.106', amount: '5.00'},
  ]);
});

test('a shop that has no weighed product yet can say what its labels carry', async () => {
  const {owner} = await openShop(server);
  const phone = await openPhone(owner);
  await phone.goTo('Settings');
  await phone.tap(/^Scale labels/);
  await phone.control('radio', 'Weight').click();
  await phone.tap('Save');
  await phone.control('button', /^Scale labels.*Weight/).waitFor();
});
