import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {scan} from '../support/scanner';
import {openShop} from '../support/shop';

test('the product form explains each mistake beside its field, then stores every field, a pack and a photo', async () => {
  const shop = await openShop(server);
  await shop.addProduct('Lemonade', {code: 'L-1', barcode: '036000291452'});
  const phone = await openPhone(shop.warehouse);
  await phone.goTo('Products');
  await phone.tap('Create a product');

  await phone.fill('Name', 'Cola');
  await phone.fill('Code', 'l-1');
  await phone.fill('Unit', 'can');
  await phone.tap('Scan');
  await scan(phone.page, '5012345678900');
  await phone.fill('Specification', '330 ml');
  await phone.fill('Retail price', '0.205');
  await phone.fill('Cost price', '0.4125');
  await phone.fill('Minimum stock', '48');
  await phone.fill('Maximum stock', '24');
  const choosing = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose from the library');
  await (
    await choosing
  ).setFiles({
    name: 'cola.png',
    mimeType: 'image/png',
    buffer: await phone.page.screenshot({
      clip: {x: 0, y: 0, width: 64, height: 64},
    }),
  });
  await phone.tap('Save');
  await phone.see('Use fewer decimal places.');

  await phone.fill('Retail price', '1.20');
  await phone.tap('Save');
  await phone.see('This can’t be below the minimum.');
  await phone.fill('Maximum stock', '');
  await phone.tap('Save');
  await phone.see('Already used by Lemonade.');

  await phone.fill('Code', 'C-1');
  await phone.seeNo('Already used by Lemonade.');
  await phone.tap('Add a pack');
  await phone.fill('Pack name', 'case');
  await phone.fill('Holds', '24');
  await phone.fill('Barcode', '0036000291452');
  await phone.tap('Save');
  await phone
    .control('group', 'Pack 1')
    .getByText('Already used by Lemonade.')
    .waitFor();

  await phone.fill('Barcode', '');
  await phone.tap('Save');
  const photo = phone.control('button', /^Cola C-1/).locator('img');
  await expect.poll(() => photo.evaluate(img => img.naturalWidth)).toBe(64);

  expect(
    (await shop.owner.listProducts({query: {q: 'cola'}})).items,
  ).toMatchObject([
    {
      code: 'C-1',
      unit: 'can',
      barcode: '5012345678900',
      spec: '330 ml',
      retailPrice: '1.20',
      wholesalePrice: '0.00',
      costPrice: '0.4125',
      minStock: '48.000',
      maxStock: null,
      packs: [{unit: 'case', factor: '24.000', barcode: null}],
    },
  ]);

  await phone.tap('Actions for Cola');
  await phone.tap('Edit');
  await phone.tap('Remove the photo');
  await phone.tap('Remove this pack');
  await phone.tap('Save');
  await expect
    .poll(async () => (await shop.owner.listProducts()).items[0])
    .toMatchObject({name: 'Cola', photoUrl: null, packs: []});
});

test('a product with no code is given the next that is free, also where the phone has not heard of the last', async () => {
  const shop = await openShop(server);
  await shop.addProduct('Cups', {code: 'P00003'});
  const phone = await openPhone(shop.warehouse);
  await phone.goTo('Products');
  await phone.see('Cups');
  await phone.page.route(`${server.url}/sync*`, () => {});
  await shop.addProduct('Lids', {code: 'p00004'});

  await phone.tap('Create a product');
  await phone.fill('Name', 'Straws');
  await phone.fill('Code', 'X'.repeat(65));
  await phone.tap('Save');
  await phone.see('This is too long.');
  await phone.fill('Code', ' ');
  await phone.tap('Save');
  await expect
    .poll(
      async () => (await shop.owner.listProducts({query: {q: 'straws'}})).items,
    )
    .toMatchObject([{code: 'P00005'}]);
});

test('an edit outlives a failed save, and leaves a colleague’s change to another field alone', async () => {
  const shop = await openShop(server);
  const params = {id: shop.product.id};
  const {number} = await shop.buy(shop.line('10', '5'));
  const phone = await openPhone(shop.owner);
  await phone.goTo('Products');
  await phone.tap(/^Tea/);
  await phone.tap('Edit');
  await phone.fill('Name', 'Green tea');
  await shop.owner.updateProduct({params, body: {retailPrice: '9'}});

  await phone.flip('offline');
  await phone.tap('Save');
  await phone.see('The server can’t be reached.');
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.flip('offline', false);
  await phone.tap('Save');
  await phone.control('heading', 'Green tea').waitFor();
  expect(await shop.owner.getProduct({params})).toMatchObject({
    name: 'Green tea',
    retailPrice: '9.00',
  });

  await phone.tap(new RegExp(number));
  await phone.see('Hill Estate');
  await phone.tap('Back');
  await phone.tap('Back');

  await phone.tap('Actions for Green tea');
  await phone.tap('Deactivate');
  await phone.see('Deactivate Green tea?');
  await phone.tap('Deactivate');
  await phone.see('There is nothing in this list.');
  await phone.tap('Undo');
  await phone.see('Green tea is active again.');
  expect((await shop.owner.getProduct({params})).active).toBe(true);
});

test('one tap drafts a purchase for each supplier of what is low, and a second adds none', async () => {
  const shop = await openShop(server);
  const cups = await shop.addProduct('Cups', {minStock: '5', maxStock: '20'});
  await shop.addProduct('Lids', {minStock: '3', costPrice: '2'});
  await shop.buy(shop.line('2', '1.50', {productId: cups.id}));

  const phone = await openPhone(shop.warehouse);
  await phone.tap('Warnings: 2');
  await phone.tap('Reorder low stock');
  await phone.see('2 purchase drafts are ready.');
  expect(
    await phone.control('button', /^(?!Actions).*Hill Estate/).innerText(),
  ).toContain('27.00');
  await phone.see('6.00');

  await phone.restart();
  await phone.tap('Warnings: 2');
  await phone.tap('Reorder low stock');
  await phone.see('already on a purchase draft');
});
