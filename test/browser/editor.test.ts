import {dayIn, shiftDay} from '@stockslip/core/dates/calendar';
import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {editorOn} from '../support/editor';
import {printedSlips, withPrinter} from '../support/paper';
import {scan} from '../support/scanner';
import {openShop} from '../support/shop';

const [CARTON, CASE] = ['4006381333931', '14006381333938'];

async function shopWithMilk() {
  const shop = await openShop(server);
  const milk = await shop.addProduct('Oat milk', {
    unit: 'carton',
    barcode: CARTON,
    retailPrice: '2.10',
    packs: [{unit: 'case', factor: '12', barcode: CASE, retailPrice: '24'}],
  });
  const ofMilk = (qty, price) => shop.line(qty, price, {productId: milk.id});
  await shop.buy(ofMilk('100', '1'));
  const find = async number =>
    shop.reread((await shop.owner.listDocuments({query: {number}})).items[0]);
  return {...shop, milk, ofMilk, find};
}

test('a cash sale of a scanned item is three taps from Home to paper', async () => {
  const shop = await shopWithMilk();
  const phone = await openPhone(shop.sales, {storage: withPrinter()});
  await phone.tap('Sale');
  await phone.see('Main warehouse');
  const topOf = async name =>
    (await phone.control('button', name).boundingBox()).y;
  expect(await topOf('More')).toBe(await topOf(/^Warehouse/));
  await phone.tap('Scan');
  await phone.tap('Back');
  await phone.see(/^(No|0) drafts/);

  await phone.tap('Sale');
  await scan(phone.page, CARTON);
  await phone.see('Paid $2.10 · Cash');
  await phone.tap('Post');
  await phone.see(/^Posted/);
  await phone.tap(/^Print/);

  expect((await printedSlips(phone))[0]).toMatch(/Oat milk[^]*TOTAL.* 2\.10/);
  expect(await shop.fundsIn()).toBe('2.10');
});

test('cases, the keypad, a new product, Undo and the checkout all reach the document', async () => {
  const shop = await shopWithMilk();
  await shop.owner.updatePartner({
    params: {id: shop.customer.id},
    body: {creditLimit: '20'},
  });
  const phone = await openPhone(shop.owner, {size: {width: 390, height: 844}});
  const editor = editorOn(phone);
  await editor.start('sale');
  await editor.choosePartner('Harbour Café');

  await phone.tap('Scan');
  for (const code of [CASE, CARTON, CASE]) await scan(phone.page, code);
  await expect.poll(editor.total).toContain('$50.10');
  await scan(phone.page, '5012345678900');
  await phone.tap('Create product');
  expect(await phone.control('textbox', 'Barcode').inputValue()).toBe(
    '5012345678900',
  );
  await phone.fill('Name', 'Sugar');
  await phone.tap(/^(Save|Create)/);
  await phone.see('Sugar');
  await phone.tap('Scan');

  await editor.swipeAway('Sugar');
  await phone.tap('Undo');
  await phone.tap('Sugar: 1');
  await phone.tap('Remove');

  await phone.tap('Oat milk: 1');
  await phone.tap('0');
  await phone.tap('Done');
  await phone.see('Quantity: This must be more than zero.');
  await phone.tap('5');
  await phone.control('textbox', 'Discount %').click();
  for (const key of ['2', '0']) await phone.tap(key);
  await phone.see('$8.40');
  await phone.fill('Discount %', '10%');
  await phone.see('$9.45');
  expect(await phone.accessProblems()).toEqual([]);
  await editor.done();

  await editor.openCheckout();
  await phone.fill('Paid', '60');
  await phone.see('Change from $60.00');
  await phone.fill('Paid', '30');
  await phone.tap('Round off 0.45');
  await editor.done();
  await phone.see('$7.00 over the credit limit');

  await phone.tap('Post');
  await phone.tap('Post anyway');
  await phone.see(/^Posted/);
  const {items} = await shop.owner.listDocuments({query: {type: 'sale'}});
  expect(await shop.reread(items[0])).toMatchObject({
    total: '57.45',
    paid: '30.00',
    waived: '0.45',
    lines: [
      {unit: 'case', qty: '2.000'},
      {unit: 'carton', qty: '5.000', discount: '0.100'},
    ],
  });
});

test('worked example 14: a count whose stock has moved keeps its difference, or its count', async () => {
  const shop = await shopWithMilk();
  await shop.buy(shop.line('10', '5'));
  const phone = await openPhone(shop.warehouse);
  const editor = editorOn(phone);

  await editor.start('count');
  await phone.tap('Fill from the warehouse');
  await phone.control('radio', /^Start from the books/).click();
  await editor.editLine('Tea', {qty: '9'});
  await phone.see('Books: 10 · 1 short');
  await shop.sell(shop.line('3', '8'));

  await phone.tap('Post');
  await phone.see('The books show 7 each.');
  await phone.tap(/^Keep my difference/);
  await phone.see('Books: 7 · 1 short');

  await shop.sell([shop.line('1', '8'), shop.ofMilk('1', '2')]);
  await phone.tap('Post');
  await phone.tap('Answer for all 2 moved lines');
  await phone.control('radio', /^Keep my count/).click();
  expect((await shop.find(await editor.post())).lines).toMatchObject([
    {name: 'Oat milk', countedQty: '100.000'},
    {name: 'Tea', countedQty: '6.000'},
  ]);
});

test('a linked return gives back no more than was sold, and nothing posts into closed books', async () => {
  const shop = await shopWithMilk();
  const today = dayIn('UTC', server.clock.now());
  const closed = shiftDay(today, -3);
  await shop.configure('sale', {allowNegative: true});
  const sale = await shop.sell(shop.ofMilk('3', '2'), {date: closed});
  await shop.owner.closeBooks({body: {closedThrough: closed}});
  const phone = await openPhone(shop.sales);
  const editor = editorOn(phone);

  await editor.start('sale_return');
  await phone.tap('More');
  await phone.tap('Original document');
  await phone.tap(new RegExp(`^${sale.number}`));
  await phone.control('button', `Original document: ${sale.number}`).waitFor();
  await editor.done();

  await phone.tap('Increase Oat milk');
  await phone.tap('Post');
  await phone.see('Only 3 cartons of this line can still be returned.');
  await phone.tap('Decrease Oat milk');

  await phone.tap(/^Date:/);
  await phone.pickDate(closed);
  await phone.tap('Post');
  await phone.see('Date: The books are closed through');
  await phone.tap(/^Date:/);
  await phone.pickDate(today);
  expect(await shop.find(await editor.post())).toMatchObject({
    sourceId: sale.id,
    partnerName: 'Harbour Café',
    total: '6.00',
  });
});

test('a refund suggests the customer’s credit and warns of an overdraft; other income needs no customer', async () => {
  const shop = await shopWithMilk();
  await shop.takeBack(shop.ofMilk('2', '3'));
  const phone = await openPhone(shop.bookkeeper);
  const editor = editorOn(phone);

  await editor.start('payment');
  await phone.tap('Refund');
  await editor.choosePartner('Harbour Café');
  await phone.see('Cash will go below zero, to -$6.00.');
  await editor.post();
  await phone.tap('Back');

  await editor.start('receipt');
  await editor.addAmount('10', 'Other income');
  await editor.post();
  expect((await shop.balanceOf(shop.customer)).receivable).toBe('0.00');
  expect(await shop.fundsIn()).toBe('4.00');
});

test('a transfer with only one warehouse leads the owner to add another', async () => {
  const phone = await openPhone((await openShop(server)).owner);
  const editor = editorOn(phone);
  await editor.start('transfer');
  await phone.see('A transfer needs a second warehouse.');
  await phone.tap('Add');
  await phone.tap('Create a warehouse');
  await phone.fill('Name', 'Van');
  await phone.tap('Save');
  await phone.seeNo('New warehouse');
  await phone.tap('Back');
  await phone.control('button', 'To: Van').waitFor();
  await phone.seeNo('A transfer needs a second warehouse.');
});

test('on a small phone with large Spanish text, every chip above the lines is in sight', async () => {
  const phone = await openPhone((await openShop(server)).owner, {
    language: 'es',
    fontScale: 1.3,
    size: {width: 320, height: 568},
  });
  await editorOn(phone).start('sale');
  const more = phone.control('button', phone.words.common.more);
  const {x, width} = await more.boundingBox();
  expect(x + width).toBeLessThanOrEqual(320);
});
