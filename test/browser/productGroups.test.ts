import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {DESK} from '../support/browserPhone';
import {editorOn} from '../support/editor';
import {scan} from '../support/scanner';
import {openShop} from '../support/shop';

const CAN = '4006381333931';
const POLL = {timeout: 15_000};
const choose = (phone, label, option) =>
  phone.control('combobox', label).selectOption({label: option});

test('a keeper makes groups and places a product, whose usual unit follows its pack', async () => {
  const shop = await openShop(server);
  const phone = await openPhone(shop.warehouse);
  await phone.goTo('Products');
  await phone.tap('Create a product');
  await phone.see('Stock warnings');
  await phone.seeNo('Usual supplier');
  await phone.tap('Back');

  await phone.goTo('Settings');
  await phone.tap(/^Product groups/);
  for (const [name, parent] of [['Drinks'], ['Soft', 'Drinks']]) {
    await phone.tap('Create a group');
    await phone.fill('Name', name);
    if (parent) await choose(phone, 'Part of', parent);
    await phone.tap('Save');
    await phone.control('button', `Actions for ${name}`).waitFor();
  }
  await phone.tap('Actions for Drinks');
  await phone.tap('Deactivate');
  await phone.see('This group is in use.');
  await phone.tap('Back');

  await phone.goTo('Products');
  await phone.tap('Create a product');
  await phone.fill('Name', 'Cola');
  await phone.tap('Group');
  await phone.control('radio', 'Soft').click();
  await phone.tap('Usual supplier');
  await editorOn(phone).inSheet('Hill Estate');
  await phone.fill('Shelf', 'A2');
  for (const [unit, holds] of [
    ['six', '6'],
    ['case', '24'],
  ]) {
    await phone.tap('Add a pack');
    await phone.fill('Pack name', unit);
    await phone.fill('Holds', holds);
  }
  await choose(phone, 'Usually sold by', 'six');
  await choose(phone, 'Usually bought by', 'case');
  await phone.tap('Save');

  await phone.tap('Group: All');
  await phone.control('radio', 'Drinks').click();
  await phone.seeNo('Tea');
  await phone.tap('Actions for Cola');
  await phone.tap('Edit');
  await phone.fill('Pack name', 'tray');
  await phone.fill('Holds', '12');
  await phone
    .control('group', 'Pack 1')
    .getByRole('button', {name: 'Remove this pack'})
    .click();
  await phone.tap('Save');
  await phone.tap(/^Cola /);
  for (const fact of ['Drinks › Soft', 'Hill Estate', 'A2'])
    await phone.see(fact);
  expect((await shop.owner.listProducts()).items[0]).toMatchObject({
    saleUnit: null,
    purchaseUnit: 'tray',
  });
});

async function stockedShop() {
  const shop = await openShop(server);
  const addGroup = (name, parentId?) =>
    shop.owner.createProductGroup({body: {name, parentId}});
  const drinks = await addGroup('Drinks');
  const soft = await addGroup('Soft', drinks.id);
  const goods = await Promise.all([
    shop.addProduct('Cola', {
      groupId: soft.id,
      shelf: 'A10',
      unit: 'can',
      barcode: CAN,
      retailPrice: '1.00',
      packs: [{unit: 'case', factor: '24', retailPrice: '22.00'}],
      saleUnit: 'case',
    }),
    shop.addProduct('Water', {groupId: drinks.id, shelf: 'A2'}),
  ]);
  await shop.buy(
    [shop.product, ...goods].map(({id}) =>
      shop.line('100', '0.50', {productId: id}),
    ),
  );
  return shop;
}

test('a search adds a case and a scan a can, and a count is filled from one group in shelf order', async () => {
  const shop = await stockedShop();
  const van = await shop.owner.createWarehouse({body: {name: 'Van'}});
  const held = (await shop.owner.listProducts()).items.map(({id}) =>
    shop.line('5', '0.50', {productId: id}),
  );
  await shop.buy(held, {warehouseId: van.id});
  for (const type of ['sale', 'count'])
    await shop.configure(type, {defaultWarehouseId: shop.store.id});
  const phone = await openPhone(shop.owner, {size: {width: 430, height: 900}});
  const editor = editorOn(phone);

  await editor.start('count');
  await phone.tap('Fill from the warehouse');
  await editor.inSheet('Drinks');
  await phone.control('radio', 'Start from the books').click();
  const lines = () =>
    phone.app
      .getByText(/^(Water|Cola|Tea|A\d+ · \w+)$/)
      .filter({visible: true})
      .allInnerTexts();
  const inOrder = ['Water', 'A2 · each', 'Cola', 'A10 · can'];
  await expect.poll(lines, POLL).toEqual(inOrder);
  await editor.choose('warehouse', 'Van');
  await phone.see('Filled again');
  expect((await lines()).sort()).toEqual([...inOrder].sort());
  await phone.tap('Back');

  await editor.start('sale');
  await editor.addProduct('Cola');
  await phone.tap('Scan');
  await scan(phone.page, CAN);
  await expect.poll(editor.total, POLL).toMatch('23.00');
});

test('at a desk a group narrows Stock and a report and is kept in the address, and a typed name starts in cases', async () => {
  const shop = await stockedShop();
  const desk = await openPhone(shop.owner, {size: DESK});
  await desk.goTo('Stock');
  await desk.tap('Group: All');
  await desk.control('radio', 'Drinks').click();
  await expect.poll(desk.address, POLL).toMatch('groupId=');
  await desk.reload();
  await desk.see('2 products');
  await desk.see('100.00');

  await desk.openAt('reports/stock-value');
  await desk.tap('Group: All');
  await desk.control('radio', 'Soft').click();
  await desk.seeNo('Water');
  await desk.see('Cola');

  await desk.goTo('Home');
  const editor = editorOn(desk);
  await editor.start('sale');
  await desk.fill('Add a product', 'col');
  await desk.see('22.00 / case');
  await desk.page.keyboard.press('Enter');
  await expect.poll(editor.total, POLL).toMatch('22.00');
});
