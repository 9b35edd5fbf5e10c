import {shiftDay} from '@stockslip/core/dates/calendar';
import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {openDocument} from '../support/documentScreens';
import {editorOn} from '../support/editor';
import {scan} from '../support/scanner';
import {openShop} from '../support/shop';

const CAN = '4006381333931';
const CASE = '14006381333938';
const TALL = {size: {width: 400, height: 860}};

async function colaShop() {
  const shop = await openShop(server);
  const packs = (factor: string) => [
    {unit: 'case', factor, barcode: CASE, retailPrice: '22'},
  ];
  const cola = await shop.addProduct('Cola', {
    unit: 'can',
    barcode: CAN,
    retailPrice: '1',
    packs: packs('24'),
  });
  const cans = (qty, price, fields = {}) =>
    shop.line(qty, price, {productId: cola.id, ...fields});
  await shop.buy([cans('480', '0.5'), shop.line('50', '1')]);
  return {
    ...shop,
    cola,
    cans,
    cases: (qty, fields = {}) => cans(qty, '22', {unit: 'case', ...fields}),
    changeCola: body => shop.owner.updateProduct({params: {id: cola.id}, body}),
    packs,
    async find(number) {
      const {items} = await shop.owner.listDocuments({query: {number}});
      return shop.reread(items[0]);
    },
  };
}

async function startReturn(phone, sale) {
  await phone.goHome();
  await openDocument(phone, sale);
  await phone.tap('Start a return');
}

async function setLine(phone, name, unit, qty) {
  const editor = editorOn(phone);
  await editor.line(name).click({position: {x: 20, y: 20}});
  await editor.inSheet(unit);
  await phone.fill('Quantity', qty);
}

test('a return refunds what was paid: less the round-off, and by the can from a case', async () => {
  const shop = await colaShop();
  const rounded = await shop.sell(shop.line('2', '7.35'), {
    partnerId: null,
    paid: '14',
    waived: '0.7',
  });
  const mixed = await shop.sell([shop.cases('1'), shop.cans('3', '1')]);
  const phone = await openPhone(shop.sales, TALL);
  const editor = editorOn(phone);

  await startReturn(phone, rounded);
  await phone.see('Refunded $14.00');
  await editor.post();
  expect(await shop.fundsIn()).toBe('0.00');

  await startReturn(phone, mixed);
  await phone.tap('Cola: 3');
  await editor.inSheet('Remove');
  await setLine(phone, 'Cola', 'can', '6');
  await phone.see('$5.50');
  await editor.done();
  await phone.see('22.00 / 24 cans');
  expect((await shop.find(await editor.post())).total).toBe('5.50');
  await phone.see('6 can x 22.00/24');
  const {items} = await shop.owner.listReturnable({params: {id: mixed.id}});
  expect(items).toMatchObject([{qty: '18.000'}, {qty: '3.000'}]);
});

test('linked through More, goods entered before or scanned after come back as they were sold, where and by whom', async () => {
  const shop = await colaShop();
  const van = await shop.owner.createWarehouse({body: {name: 'Van'}});
  await shop.buy(shop.cases('2'), {warehouseId: van.id});
  const sale = await shop.sell(
    shop.cases('2', {discount: '0.1'}),
    {warehouseId: van.id},
    shop.sales,
  );
  await shop.changeCola({packs: shop.packs('12')});
  const phone = await openPhone(shop.owner, TALL);
  const editor = editorOn(phone);

  await editor.start('sale_return');
  await phone.tap(phone.words.common.scan);
  await scan(phone.page, CASE);
  await phone.see('$22.00');
  await phone.tap('More');
  await editor.inSheet('Original document');
  await editor.inSheet(sale.number);
  await phone.app
    .getByRole('dialog', {name: 'Original document'})
    .waitFor({state: 'detached'});
  await editor.done();
  await phone.see('$19.80');
  await scan(phone.page, CASE);
  await phone.see('$39.60');
  await scan(phone.page, CAN);
  await phone.see(`${sale.number} has no more Cola to return.`);

  expect(await shop.find(await editor.post())).toMatchObject({
    total: '39.60',
    warehouseName: 'Van',
    salespersonName: 'Sam',
  });
  expect((await shop.stock(van, shop.cola)).qty).toBe('48.000');
});

test('an open return follows another phone’s return and void, and so does a copy', async () => {
  const shop = await colaShop();
  const bank = await shop.owner.createAccount({body: {name: 'Old bank'}});
  const cash = paid => ({partnerId: null, paid});
  const sale = await shop.sell(shop.line('2', '1.99', {discount: '0.5'}), {
    ...cash('1.99'),
    accountId: bank.id,
  });
  await shop.owner.updateAccount({
    params: {id: bank.id},
    body: {active: false},
  });
  const phone = await openPhone(shop.sales, TALL);
  const editor = editorOn(phone);

  await startReturn(phone, sale);
  await phone.see('Refunded $1.99');
  const other = await shop.takeBack(
    shop.line('1', undefined, {sourceLine: 0}),
    {...cash('1'), sourceId: sale.id},
  );
  await phone.see('Only 1 each of this line can still be returned.');
  await phone.tap(/^Decrease/);
  await phone.see('Refunded $0.99 · Cash');
  await editor.post();

  await shop.void(other);
  await phone.restart();
  await openDocument(phone, other);
  await phone.tap(phone.words.documents.copy);
  await phone.see('Refunded $1.00');
  await editor.post();
  expect(await shop.fundsIn()).toBe('-1.99');
});

test('half a gallon is 1.893 litres, and 20,000 g of a sack come to 14.96', async () => {
  const shop = await colaShop();
  const add = (name, unit, pack) =>
    shop.addProduct(name, {unit, packs: [pack]});
  const oil = await add('Oil', 'litre', {
    unit: 'gallon',
    factor: '3.785',
    retailPrice: '10',
  });
  const flour = await add('Flour', 'g', {
    unit: 'sack',
    factor: '25000',
    retailPrice: '18.70',
  });
  await shop.configure('sale', {allowNegative: true});
  const phone = await openPhone(shop.sales, TALL);
  const editor = editorOn(phone);

  await editor.start('sale');
  await editor.addProduct('Oil');
  await setLine(phone, 'Oil', 'gallon', '0.5');
  await editor.done();
  await editor.post();
  expect((await shop.stock(shop.store, oil)).qty).toBe('-1.893');

  await phone.goHome();
  await editor.start('sale');
  await editor.addProduct('Flour');
  await setLine(phone, 'Flour', 'sack', '1');
  await editor.done();
  await editor.fromMenu('Inspect');
  await phone.tap('Partial');
  await phone.tap(
    new RegExp(`^${phone.words.inspection.typeCount.split('{{')[0]}`),
  );
  await phone.app.getByRole('dialog').getByRole('textbox').last().fill('20000');
  await phone.tap('Save');
  await phone.tap('Finish');
  await phone.see('$14.96');
  expect((await shop.find(await editor.post())).total).toBe('14.96');
  expect((await shop.stock(shop.store, flour)).qty).toBe('-20000.000');
});

test('with no link a salesperson gives back what was paid, and is told what is too much', async () => {
  const shop = await colaShop();
  await shop.sell(shop.cases('1', {discount: '0.1'}), {
    partnerId: null,
    paid: '19.80',
  });
  await shop.changeCola({retailPrice: '1.20'});
  const phone = await openPhone(shop.sales, TALL);
  const editor = editorOn(phone);

  await editor.start('sale_return');
  await editor.addProduct('Cola');
  await phone.see('22.00 / 24 cans · 10% off');
  await editor.editLine('Cola', {qty: '30'});
  await editor.addProduct('Tea');
  await phone.tap('Post');
  await phone.see('Sales to this customer leave 24 cans to return.');
  await phone.see('No sale to this customer has any of this left to return.');

  await editor.swipeAway('Tea');
  await editor.editLine('Cola', {qty: '12', price: '30'});
  await phone.tap('Post');
  await phone.see('Sales to this customer allow at most 0.825 / can');
  await editor.editLine('Cola', {price: '22'});
  expect((await shop.find(await editor.post())).total).toBe('9.90');
});

test('a sale dated too far back is refused beside its date, and posts under it once the owner allows', async () => {
  const shop = await colaShop();
  const {date: today} = await shop.sell(shop.cans('1', '1'));
  const clerk = await openPhone(shop.sales, TALL);
  const editor = editorOn(clerk);
  await editor.start('sale');
  await editor.addProduct('Cola');
  await clerk.tap(/^Date/);
  expect(await clerk.app.locator('input[type=date]').getAttribute('min')).toBe(
    shiftDay(today, -14),
  );
  await clerk.pickDate(shiftDay(today, -10));

  await shop.owner.updateCompany({body: {backdateDays: 7}});
  await clerk.tap('Post');
  await clerk.see('This is further back than you may date a document.');
  await clerk.see('Date: This is past the 7-day limit on back-dating.');

  const owner = await openPhone(shop.owner, TALL);
  await owner.goTo('Settings');
  await owner.tap(/^Company/);
  await owner.fill('Back-dating limit, in days', '30');
  await owner.tap('Save');
  await expect
    .poll(async () => (await shop.sales.me()).company.backdateDays)
    .toBe(30);
  expect((await shop.find(await editor.post())).date).toBe(
    shiftDay(today, -10),
  );
});
