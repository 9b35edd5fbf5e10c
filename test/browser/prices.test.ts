import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {openDocument} from '../support/documentScreens';
import {editorOn, goOffline} from '../support/editor';
import {openShop} from '../support/shop';

async function colaShop(fields = {}) {
  const shop = await openShop(server);
  const cola = await shop.addProduct('Cola', {
    unit: 'can',
    retailPrice: '1',
    packs: [{unit: 'case', factor: '24', retailPrice: '22'}],
    ...fields,
  });
  await shop.configure('sale', {allowNegative: true});
  const ofCola = (price, terms = {}) =>
    shop.line('1', price, {productId: cola.id, ...terms});
  return {...shop, cola, ofCola};
}

const lineReads = (editor, name, text) =>
  expect.poll(() => editor.line(name).innerText()).toContain(text);

test('a customer’s last price is for its unit, is there with no signal, and gives way to a price rise', async () => {
  const shop = await colaShop();
  await shop.sell(shop.ofCola('0.95', {discount: '0.1'}));
  const phone = await openPhone(shop.sales);
  const editor = editorOn(phone);
  await goOffline(phone);

  await editor.start('sale');
  await editor.addProduct('Cola');
  await lineReads(editor, 'Cola', '1.00 / can\nRetail price');
  await editor.choosePartner('Harbour Café');
  await lineReads(editor, 'Cola', '0.95 / can · 10% off\nTheir last price');
  await phone.fill('Add a product', 'Cola');
  await phone.control('button', /^Cola .*0\.95/).waitFor();
  await phone.fill('Add a product', '');

  await editor.line('Cola').click({position: {x: 20, y: 20}});
  await phone.app.getByRole('dialog').getByText('case × 24').click();
  await editor.done();
  await lineReads(editor, 'Cola', '22.00 / case\nRetail price');

  await shop.owner.updateProduct({
    params: {id: shop.cola.id},
    body: {retailPrice: '1.2', name: 'New cola'},
  });
  await phone.flip('offline', false);
  await editor.line('New cola').waitFor();
  await phone.tap('Back');
  await editor.start('sale');
  await editor.choosePartner('Harbour Café');
  await editor.addProduct('New cola');
  await lineReads(editor, 'New cola', '1.20 / can\nRetail price');
});

test('a reorder and a return with no link are on the terms last bought', async () => {
  const shop = await colaShop({minStock: '48'});
  await shop.buy(shop.ofCola('10', {unit: 'case', discount: '0.1'}), {
    partnerId: null,
    paid: '9',
  });
  await shop.buy(shop.line('5', '4', {discount: '0.25'}));
  const phone = await openPhone(shop.warehouse);
  const editor = editorOn(phone);

  await editor.start('purchase_return');
  await editor.choosePartner('Hill Estate');
  await editor.addProduct('Tea');
  await lineReads(editor, 'Tea', '4.00 / each · 25% off\nTheir last price');
  await phone.tap('Back');

  await phone.tap('Warnings: 1');
  await phone.tap('Reorder low stock');
  await lineReads(
    editor,
    'Cola',
    '10.00 / case · 10% off\nLast price paid to anyone',
  );
  expect(await editor.total()).toContain('$9.00');
  await editor.post();
});

test('on a copy, the member card’s discount comes and goes with the card', async () => {
  const shop = await colaShop();
  await shop.addProduct('Salt', {retailPrice: '2'});
  const {id} = await shop.owner.createMemberCard({
    body: {cardNo: 'M1', holder: 'Mia', discount: '0.05'},
  });
  const sale = await shop.sell(
    [
      shop.ofCola('1', {discount: '0.05'}),
      shop.line('1', '8', {discount: '0.2'}),
    ],
    {memberCardId: id},
  );
  await shop.owner.updateMemberCard({params: {id}, body: {discount: '0.1'}});
  const phone = await openPhone(shop.sales);
  const editor = editorOn(phone);

  await openDocument(phone, sale);
  await phone.tap('Copy to draft');
  await editor.addProduct('Salt');
  await lineReads(editor, 'Salt', '10% off');
  expect(await editor.total()).toContain('$9.10');

  await phone.tap(/^More$|Member card M1/);
  await editor.inSheet('Member card');
  await editor.inSheet('None');
  await editor.done();
  await lineReads(editor, 'Tea', '20% off');
  expect(await editor.total()).toContain('$9.40');
});
