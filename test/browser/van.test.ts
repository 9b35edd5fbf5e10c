import {expect, test} from 'vitest';
import {audit} from '../support/audit';
import {openPhone, server} from '../support/browser';
import {editorOn, goOffline} from '../support/editor';
import {printedSlips, withPrinter} from '../support/paper';
import {openRound} from '../support/vanRound';

const OFFLINE = 'Offline — saved as draft';
const REFERENCE = /Slip ([0-9A-F]{4}-[0-9A-F]{4})/;

async function driving(shop) {
  const phone = await openPhone(shop.driver, {storage: withPrinter()});
  await goOffline(phone);
  const editor = editorOn(phone);
  return {
    phone,
    editor,
    async write(type, qty) {
      await editor.start(type);
      await editor.choosePartner('Harbour Café');
      await editor.addProduct('Tea', {qty});
    },
    async postAndLeave() {
      await phone.tap('Post');
      await phone.see(OFFLINE);
      await phone.tap('Back');
    },
  };
}

async function booksOf(shop) {
  const query = {from: '2000-01-01', to: '2099-12-31'};
  const levels = [await shop.stock(shop.store), await shop.stock(shop.van)];
  const {items} = await shop.owner.listDocuments();
  return {
    ...(await shop.holds()),
    levels: levels.map(({qty, value}) => [qty, value]),
    funds: await shop.fundsIn(),
    profit: (await shop.report('profit-and-loss', query)).totals,
    documents: items.map(one => `${one.type} ${one.total} ${one.paid}`).sort(),
    faults: await audit(server.databaseUrl, shop.company.id),
  };
}

test('a van trades all day with no signal while the shop sells and counts, and the books end as a twin’s that was online', async () => {
  const [shop, twin] = await Promise.all([
    openRound(server),
    openRound(server),
  ]);
  const atTheShop = step => Promise.all([shop, twin].map(step));
  const fromVan = {warehouseId: twin.van.id, accountId: twin.purse.id};
  const {phone, editor, write, postAndLeave} = await driving(shop);

  await phone.app.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });
  await editor.start('sale');
  await editor.choosePartner('Harbour Café');
  await phone.control('textbox', phone.words.editor.addProduct).click();
  await editor.addProduct('Tea');
  await phone.tap('Post as paid · Van cash');
  await phone.see(OFFLINE);
  await phone.tap('Print');
  const [paid] = await printedSlips(phone);
  expect(await phone.app.evaluate('taps')).toBeLessThanOrEqual(7);
  expect(paid).toMatch(/Slip \w{4}-\w{4}.*Paid \(Van cash\) +8.00/s);
  expect(paid).not.toContain('DRAFT');
  expect(await phone.accessProblems()).toEqual([]);
  await twin.sell(twin.line('1', '8'), {...fromVan, paid: '8'});

  await phone.tap(phone.words.print.next);
  await editor.choosePartner('Harbour Café');
  await editor.addProduct('Tea', {qty: '5'});
  await phone.see('In stock: 39');
  await phone.tap('Post');
  await phone.see(/Owed now +40.00/);
  const reference = REFERENCE.exec(
    await phone.app.getByText(REFERENCE).innerText(),
  )[1];
  const bill = await twin.sell(twin.line('5', '8'), fromVan);

  await atTheShop(one => one.sell(one.line('7', '9'), {paid: '3'}));
  await atTheShop(one => one.buy(one.line('10', '6')));
  await atTheShop(one =>
    one.count({countedQty: '33'}, {warehouseId: one.van.id}),
  );
  await phone.restart();

  await write('sale_return', '2');
  await phone.see(/Owes \$40.00/);
  await postAndLeave();
  await twin.takeBack(twin.line('2', '8'), fromVan);

  await editor.start('receipt');
  await editor.choosePartner('Harbour Café');
  await phone.control('checkbox', new RegExp(reference)).click();
  await phone.tap('Post');
  await phone.see(/Owed before +24.00/);
  await phone.tap('Back');
  await twin.post('receipt', [{amount: '24'}], {
    partnerId: twin.customer.id,
    accountId: twin.purse.id,
    settles: [{documentId: bill.id, amount: '24'}],
  });

  await phone.tap('Close the day');
  await phone.see('$32.00');
  await phone.fill('Counted', '31');
  await phone.tap('Close the day');
  await phone.see(/^Saved on this device/);
  await twin.post('cash_count', [{amount: '31'}], {accountId: twin.purse.id});
  await atTheShop(one => one.count({countedQty: '60'}));

  await phone.restart();
  await phone.goTo('Stock');
  await phone.see(/^96/);
  await phone.flip('offline', false);
  await phone.see('5 documents wait to be posted');
  await phone.tap('Post now');
  await phone.see('5 of 5 posted');
  await phone.see(/^95/);
  const books = await booksOf(shop);
  expect(books).toEqual(await booksOf(twin));
  expect(books).toMatchObject({
    stock: '35.000',
    owes: '60.00',
    cash: '31.00',
    faults: [],
  });

  const office = await openPhone(shop.owner);
  await office.goTo('Documents');
  await office.see('Hill Estate');
  await office.fill(office.words.documents.search, reference.toLowerCase());
  await office.seeNo('Hill Estate');
  await office.tap(/Harbour Café/);
  await office.see(reference);
});

test('problems are said at the door, a slip is not changed unnoticed, and a refusal stays in sight of a device that posts by itself', async () => {
  const shop = await openRound(server);
  const limitTo = creditLimit =>
    shop.owner.updatePartner({
      params: {id: shop.customer.id},
      body: {creditLimit},
    });
  await limitTo('50');
  const {phone, editor, write, postAndLeave} = await driving(shop);

  await write('sale', '5');
  await postAndLeave();
  await write('sale', '36');
  await phone.tap('Post');
  await phone.see(/\$10.00/);
  await phone.tap(/^Post as paid/);
  await phone.see('Not enough stock on the books');
  await phone.tap('Post anyway');
  await phone.see(/^This may not be accepted/);
  await phone.tap('Back');

  await phone.goTo('Drafts');
  await phone.tap(/^Harbour Café.*40\.00/);
  await phone.see(/which the customer may hold/);
  await phone.tap('Change');
  await phone.see(/^Change slip/);
  await phone.tap('Change');
  await editor.editLine('Tea', {qty: '6'});
  await phone.tap('Post');
  await phone.tap('Post anyway');
  await phone.see(OFFLINE);

  await phone.restart();
  await phone.goTo('Settings');
  await phone.control('switch', 'Post when the signal returns').click();
  await phone.flip('offline', false);
  await phone.see('1 document could not be posted');
  await phone.restart();
  await phone.tap('See why');
  await phone.see('Not enough stock of Tea.');
  await shop.load('2');
  await editor.openDraft('Harbour Café');
  await editor.post();
  await phone.seeNo(/could not be posted/);
  expect(await shop.holds()).toMatchObject({
    stock: '0.000',
    owes: '48.00',
    cash: '288.00',
  });

  const office = await openPhone(shop.owner);
  await office.goTo('Activity');
  await office.see('Changed by Sam while it waited');
});
