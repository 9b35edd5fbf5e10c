import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {DESK} from '../support/browserPhone';
import {editorOn, goOffline} from '../support/editor';
import {pricedShop} from '../support/pricedShop';

/** The café is on the list Trade, and last paid 0.78 a can. */
async function tradeShop() {
  const shop = await pricedShop(server);
  await shop.buy(shop.colas('1000', '0.60'));
  await shop.sell(shop.colas('1', '0.78'));
  await shop.owner.updatePartner({
    params: {id: shop.customer.id},
    body: {priceListId: shop.trade.id},
  });
  return shop;
}

function on(phone) {
  const editor = editorOn(phone);
  return {
    ...editor,
    reads: text =>
      expect.poll(() => editor.line('Cola').innerText()).toContain(text),
    open: () => editor.line('Cola').click({position: {x: 20, y: 20}}),
    holds: (label, text) =>
      expect
        .poll(() => phone.control('textbox', label).inputValue())
        .toBe(text),
  };
}

test('with no signal a seller gets the customer’s prices, and is stopped at the limit', async () => {
  const shop = await tradeShop();
  await shop.owner.updateCompany({body: {priceLimit: '0.1'}});
  const phone = await openPhone(shop.sales);
  const editor = on(phone);
  await goOffline(phone);

  await editor.start('sale');
  await editor.addProduct('Cola');
  await editor.reads('Retail price');
  await editor.choosePartner('Anchor Inn');
  await editor.reads('Agreed price');
  await editor.choosePartner('Harbour Café');
  await editor.reads('0.80 / can · 5% off');
  await editor.reads('Trade price\nLast paid 0.78');

  await editor.open();
  await phone.fill('Quantity', '240');
  await editor.holds('Price', '0.72');
  await phone.seeNo(/^Margin/);
  await editor.done();
  await editor.reads('Trade price, from 240 can');
  expect(await editor.total()).toContain('207.36');

  await editor.editLine('Cola', {price: '0.60'});
  await editor.reads('The lowest that you may charge is 0.648');
  await phone.tap('Post');
  await editor.reads('Typed by hand');
  await editor.open();
  await editor.inSheet('Last paid 0.78');
  await editor.done();
  await editor.reads('Their last price');
  await phone.flip('offline', false);
  await editor.post();
  const {items} = await shop.owner.listDocuments({query: {type: 'sale'}});
  expect(items.map(({total}) => total)).toEqual(['224.64', '0.94']);
});

test('the owner sees the margin, and keeps a price for the customer', async () => {
  const shop = await tradeShop();
  const phone = await openPhone(shop.owner);
  const editor = on(phone);
  await editor.start('sale');
  await editor.choosePartner('Harbour Café');
  await editor.addProduct('Cola');
  await editor.open();
  await phone.see('Margin 21.1%');
  await phone.fill('Price', '0.75');
  await phone.see('Margin 20%');

  await phone.flip('offline');
  await phone.see('this price holds for this sale only');
  await phone.flip('offline', false);
  await phone.control('checkbox', 'Keep this price for Harbour Café').click();
  await editor.done();
  await editor.reads('0.75 / can');
  await editor.reads('Agreed price');
  const query = {productId: shop.cola.id, partnerId: shop.customer.id};
  expect(await shop.owner.getPrice({query})).toMatchObject({
    price: '0.7500',
    source: 'agreed',
  });
});

test('a line keeps its price when its list changes, and offers the new one', async () => {
  const shop = await tradeShop();
  const phone = await openPhone(shop.sales);
  const editor = on(phone);
  const isChosen = name =>
    phone.control('button', name).getAttribute('aria-pressed');
  await editor.start('sale');
  await editor.choosePartner('Harbour Café');
  await editor.addProduct('Cola');
  await editor.open();
  expect(await isChosen('0.76 · Trade')).toBe('true');

  await shop.edit(shop.cola, {wholesalePrice: '1.00'});
  expect(await isChosen('0.95 · Trade')).toBe('false');
  await editor.holds('Price', '0.80');
  await editor.inSheet('0.95 · Trade');
  await editor.holds('Price', '1.00');
  expect(await isChosen('0.95 · Trade')).toBe('true');
});

test('the grid says whose price a line has, and follows a break', async () => {
  const shop = await tradeShop();
  const phone = await openPhone(shop.sales, {size: DESK, inBrowser: true});
  const editor = on(phone);
  const {keyboard} = phone.page;
  await editor.start('sale');
  await editor.choosePartner('Harbour Café');
  await editor.addProduct('Cola');
  await editor.reads('Trade price');
  await keyboard.type('240');
  await keyboard.press('Enter');
  await editor.reads('Trade price, from 240 can');
  await editor.reads('172.80');
});
