import {expect, test} from 'vitest';
import {audit} from '../support/audit';
import {openPhone, server} from '../support/browser';
import {DESK} from '../support/browserPhone';
import {editorOn, goOffline} from '../support/editor';
import {printedSlips, withPrinter} from '../support/paper';
import {openVan} from '../support/vanShop';

async function loadedVan() {
  const shop = await openVan(server);
  const coffee = await shop.addProduct('Coffee', {
    unit: 'bag',
    retailPrice: '9',
  });
  await shop.buy(shop.line('12', '5', {productId: coffee.id}));
  await shop.load('100');
  await shop.load('12', coffee);
  await shop.sellFromVan(30);
  return {...shop, coffee};
}

test('a driver counts in packs, through a restart, leaves a float and some goods, and prints one slip', async () => {
  const shop = await loadedVan();
  const phone = await openPhone(shop.driver, {storage: withPrinter()});
  await phone.tap(/^Settle the van/);
  await phone.tap(/^Tea.*Loaded 4 cases \+ 4 · Sold 1 case \+ 6/);
  await phone.fill('Counted (case × 24)', '2');
  await phone.fill('Counted (each)', '21');
  await phone.see('Missing 1');
  await phone.control('switch', 'Leave some on the van').click();
  await phone.fill('Stays (case × 24)', '0');
  await phone.fill('Stays (each)', '10');
  await phone.tap('Done');
  await phone.see('1 of 2 counted');
  await phone.restart();

  await phone.tap(/^Settle the van/);
  await phone.tap('Coffee is as expected');
  await phone.see('2 of 2 counted · 1 product differs');
  expect(await phone.accessProblems()).toEqual([]);
  await phone.tap('Next');
  await phone.see('$80.00');
  await phone.fill('Counted', '79');
  await phone.tap('Leave $20.00');
  await phone.tap('Settle the van');
  await phone.see('The cash is $1.00 short.');
  await phone.tap('Settle');
  await phone.see('1 product differs');
  await phone.control('heading', 'Van settlement').waitFor();
  await phone.tap('Print');
  await phone.see(/Checked by/);
  await phone.tap('Print');

  expect((await printedSlips(phone)).at(-1)!.replace(/\s+/g, ' ')).toMatch(
    /Expected 2 cases \+ 22 ?Counted 2 cases \+ 21 ?Missing 1 ?Stays on the van 10.*Should be there 80.00.*Short 1.00 ?Handed in \(Cash\) 59.00 ?Stays 20.00/,
  );
  expect(await shop.held()).toEqual([10, 959, 20, 159]);
});

test('a settlement with no signal counts the sale that waits, and both are posted later', async () => {
  const shop = await loadedVan();
  const phone = await openPhone(shop.driver, {theme: 'light'});
  const editor = editorOn(phone);
  await goOffline(phone);
  await editor.start('sale');
  await editor.addProduct('Coffee');
  await phone.tap('Post');
  await phone.see('Offline — saved as draft');
  await phone.restart();

  await phone.tap(/^Settle the van/);
  await phone.control('button', /^Coffee.*Expected 11/).waitFor();
  await phone.tap('Next');
  await phone.fill('Counted', '89');
  await phone.see('Nothing short or over');
  await phone.tap('Hand it all in');
  await phone.tap('Settle the van');
  await phone.see('2 products were not counted');
  await phone.tap('Settle');
  await phone.see(/^Saved on this device/);
  await phone.restart();
  await phone.see('The van’s settlement has not been sent');
  await phone.flip('offline', false);
  await phone.tap('Post now');

  await expect.poll(shop.held, {timeout: 20_000}).toEqual([0, 970, 0, 189]);
  const [{id}] = (await shop.owner.listDocuments({query: {type: 'count'}}))
    .items;
  expect(await shop.owner.getVanSettlement({params: {id}})).toMatchObject({
    products: [{sold: '1.000', expected: '11.000', back: '11.000'}, {}],
    cash: {difference: '0.00'},
  });
  expect(await audit(server.databaseUrl, shop.company.id)).toEqual([]);
});

test('at a desk, a keeper counts by keyboard and sees no cash, and the owner corrects and voids it', async () => {
  const shop = await loadedVan();
  const desk = await openPhone(shop.warehouse, {size: DESK, theme: 'light'});
  await desk.tap(/^Settle the van/);
  await desk.control('cell', /^Coffee/).click();
  await desk.fill('Counted (bag)', '2');
  await desk.page.keyboard.press('Enter');
  await desk.control('textbox', 'Counted (case × 24)').waitFor();
  for (const key of ['2', 'Tab', '2', '2', 'Enter'])
    await desk.page.keyboard.press(key);
  await desk.see('2 of 2 counted');
  await desk.tap('Next');
  await desk.seeNo('Should be there');
  await desk.tap('Settle the van');
  await desk.tap('Settle');
  await desk.control('heading', 'Van settlement').waitFor();

  const office = await openPhone(shop.owner, {size: DESK});
  const [{id}] = (await shop.owner.listDocuments({query: {type: 'transfer'}}))
    .items;
  await office.openAt(`documents/${id}`);
  await office.tap(/^Van settlement/);
  await office.see('Missing 10');
  const choose = async name => {
    if (!(await office.control('button', name).isVisible()))
      await office.tap('More actions');
    await office.tap(name);
  };
  await choose('Correct');
  await office.see(/^This takes the place of/);
  await office.control('cell', /^Coffee/).click();
  await office.tap('As expected');
  await office.tap('Next');
  await office.tap('Post the correction');
  await office.see('No goods missing or over');
  expect((await shop.stock(shop.store, shop.coffee)).qty).toBe('12.000');

  await choose('Void');
  await office.fill(office.words.documents.void.reason, 'Wrong van');
  await office.tap(office.words.documents.void.confirm);
  await expect.poll(shop.held).toEqual([70, 900, 80, 100]);
});

test('a driver is told the van’s own stock, and that a refused sale will count as missing', async () => {
  const shop = await loadedVan();
  const {owner, product, customer} = shop;
  await owner.updateProduct({
    params: {id: product.id},
    body: {minStock: '2000', retailPrice: '2', wholesalePrice: '2'},
  });
  const phone = await openPhone(shop.driver);
  const editor = editorOn(phone);
  await goOffline(phone);
  await editor.start('sale');
  await editor.choosePartner('Harbour Café');
  await editor.addProduct('Tea');
  await phone.see(/In stock: 2 cases \+ 22\s+Leaves 40 cases \+ 9 in all/);
  await phone.tap('Post');
  await phone.see('Offline — saved as draft');
  await phone.tap('Back');
  await owner.updatePartner({
    params: {id: customer.id},
    body: {creditLimit: '1'},
  });
  await phone.flip('offline', false);
  await phone.tap('Post now');
  await phone.see('1 document could not be posted');

  await phone.tap(/^Settle the van/);
  await phone.tap('Next');
  await phone.fill('Counted', '80');
  await phone.tap('Settle the van');
  await phone.see(/Until it is, its goods and cash count as missing/);
  await phone.tap('Settle');
  await phone.see('Missing 1');
  await phone.see(/Until it is, its goods and cash count as missing/);
});
