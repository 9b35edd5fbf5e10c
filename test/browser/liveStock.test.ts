import {expect, inject, onTestFinished, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {startProcess} from '../support/builtServer';
import {editorOn} from '../support/editor';
import {scan} from '../support/scanner';
import {openShop} from '../support/shop';

const SEARCH = 'Name, code or barcode';
const TWO_HOURS_MS = 7_200_000;

const cardText = (phone, name) => async () =>
  (await phone.control('group', name).innerText()).replace(/\s+/g, ' ');

/** Whether the text is anywhere in the phone's database files, free pages included. */
const onDisk = (phone, text) => () =>
  phone.app.evaluate(async text => {
    async function holds(entry) {
      if (entry.kind === 'file')
        return (await (await entry.getFile()).text()).includes(text);
      for await (const child of entry.values())
        if (await holds(child)) return true;
      return false;
    }
    return holds(await navigator.storage.getDirectory());
  }, text);

test('one user’s sale shows on the Stock tab of another, who is on another server process', async () => {
  const shop = await openShop(server);
  await shop.buy(shop.line('10', '5'));
  const second = await startProcess(inject('serverFolder'), server.databaseUrl);
  onTestFinished(() => second.stop());

  const keeper = await openPhone({
    url: second.url,
    tokens: shop.warehouse.tokens,
  });
  await keeper.goTo('Stock');
  await expect
    .poll(cardText(keeper, 'Tea'))
    .toContain('Main warehouse 10 5.00 50.00');

  const editor = editorOn(await openPhone(shop.sales));
  await editor.start('sale');
  await editor.addProduct('Tea', {qty: '4', price: '8'});
  await editor.post();

  await expect
    .poll(cardText(keeper, 'Tea'))
    .toContain('Main warehouse 6 5.00 30.00');
});

test('an open list follows another’s sales, and a covered one asks for nothing until it is back in sight', async () => {
  const shop = await openShop(server);
  await shop.buy(shop.line('10', '5'));
  const phone = await openPhone(shop.bookkeeper);
  await phone.goTo('Documents');
  await phone.see((await shop.sell(shop.line('1', '8'))).number);

  await phone.goTo('Stock');
  await expect.poll(cardText(phone, 'Tea')).toContain('Main warehouse 9 ');
  const asked = [];
  phone.page.on('request', request => {
    if (request.url().startsWith(server.url)) asked.push(request.url());
  });
  const {number} = await shop.sell(shop.line('2', '8'));
  await expect.poll(cardText(phone, 'Tea')).toContain('Main warehouse 7 ');
  // Screens ask at most once a second.
  await phone.page.waitForTimeout(1200);
  // No screen asks for bills: they are kept for use with no signal, 3 s after a sale.
  expect(asked.filter(url => !url.includes('/bills?'))).toEqual([]);

  await phone.goTo('Documents');
  await phone.see(number);
});

test('started with no network, the phone searches and scans its copy, says how old it is, and then catches up', async () => {
  const shop = await openShop(server);
  const {id: productId} = await shop.addProduct('西湖龙井', {
    packs: [{unit: 'case', factor: '24', barcode: '036000291452'}],
  });
  await shop.buy(shop.line('77', '2', {productId}));
  const phone = await openPhone(shop.sales);
  await phone.goTo('Stock');
  await phone.see('3 cases + 5');

  await phone.flip('offline');
  await phone.restart();
  await shop.sell(shop.line('29', '3', {productId}));
  await shop.addProduct('Oat milk');

  await phone.goTo('Stock');
  await phone.see(/Offline\. These figures are from .* ago\./);
  await phone.see('Tea');
  await phone.fill(SEARCH, '龙');
  await phone.seeNo('Tea');
  await phone.see('3 cases + 5');
  await phone.fill(SEARCH, 'oat');
  await phone.see('Nothing matches');
  await phone.tap('Scan');
  await scan(phone.page, '0036000291452');
  await expect
    .poll(cardText(phone, '西湖龙井'))
    .toMatch(/Main warehouse 77 . Stock card Updated/);

  await phone.flip('offline', false);
  await expect.poll(cardText(phone, '西湖龙井')).toContain('2 cases 48');
  await phone.seeNo('These figures are from');
  await phone.tap('Clear');
  await phone.see('Oat milk');
});

test('during a first pull the products that have come can be used, and none is said to be out of stock', async () => {
  const shop = await openShop(server);
  await shop.buy(shop.line('10', '5'));
  const phone = await openPhone(shop.sales, {
    storage: {'switch:offline': 'true'},
  });

  // Splits the server's one page in two, and holds back the second.
  let sendStock;
  const stockMayGo = new Promise(resolve => (sendStock = resolve));
  const whole = await shop.sales.pullChanges();
  const pages = [{...whole, stock: [], remaining: 1}];
  await phone.page.route(/\/sync\b/, async route => {
    const json =
      pages.pop() ?? (await stockMayGo.then(() => ({...whole, reset: false})));
    await route.fulfill({json});
  });

  await phone.flip('offline', false);
  await phone.goTo('Stock');
  await phone
    .control('progressbar', 'Copying the catalogue to this device')
    .waitFor();
  expect(await cardText(phone, 'Tea')()).toContain('Tea Tea … each');

  sendStock();
  await expect.poll(cardText(phone, 'Tea')).toContain('Tea Tea 10 each');
  await phone.seeNo('Copying the catalogue');
});

test('costs leave the phone of a keeper who becomes a clerk, and everything does once it is signed out', async () => {
  const shop = await openShop(server);
  await shop.buy(shop.line('10', '5'));
  const phone = await openPhone(shop.warehouse);
  await phone.goTo('Stock');
  await phone.see('50.00');
  await expect.poll(onDisk(phone, 'avgCost')).toBe(true);

  await shop.owner.updateStaff({
    params: {id: shop.warehouse.staffId},
    body: {roles: ['sales']},
  });
  await phone.see(/^Your roles have changed/);
  await phone.goTo('Stock');
  await expect
    .poll(cardText(phone, 'Tea'))
    .toMatch(/Main warehouse 10 . Stock card Updated/);
  await phone.tap('Details');
  await phone.see('Wholesale price');
  await phone.seeNo('Cost price');
  await phone.control('button', 'Edit').waitFor({state: 'detached'});
  await expect.poll(onDisk(phone, 'avgCost')).toBe(false);
  await expect.poll(onDisk(phone, 'Hill Estate')).toBe(true);

  await shop.owner.updateStaff({
    params: {id: shop.warehouse.staffId},
    body: {active: false},
  });
  await expect.poll(onDisk(phone, 'Hill Estate')).toBe(false);
});

test('a live connection that drops after its token has expired comes back under a new one', async () => {
  const shop = await openShop(server);
  const phone = await openPhone(shop.sales);
  const admitted = [];
  await phone.page.routeWebSocket(/socket\.io/, socket =>
    socket.connectToServer().onMessage(packet => {
      // "40" starts socket.io's answer to a token that it accepts.
      if (String(packet).startsWith('40')) admitted.push(socket);
      socket.send(packet);
    }),
  );
  await phone.restart();
  await phone.goTo('Stock');
  await expect.poll(() => admitted.length).toBe(1);

  server.clock.advance(TWO_HOURS_MS);
  onTestFinished(server.clock.reset);
  await admitted[0].close();
  await expect.poll(() => admitted.length).toBe(2);

  await shop.buy(shop.line('7', '5'));
  await expect.poll(cardText(phone, 'Tea')).toContain('Main warehouse 7');
});

test('the Stock tab pages through a long list, and narrows it to a warehouse or to what is low', async () => {
  const shop = await openShop(server);
  const van = await shop.owner.createWarehouse({body: {name: 'Van'}});
  await shop.buy(shop.line('3', '5'), {warehouseId: van.id});
  await shop.addProduct('Zinc buckets', {minStock: '1'});
  await Promise.all(
    Array.from({length: 45}, (_, n) => shop.addProduct(`Bolt ${n}`)),
  );

  const phone = await openPhone(shop.owner);
  await phone.goTo('Stock');
  await phone.control('group', 'Bolt 0').hover();
  await expect
    .poll(async () => {
      await phone.page.mouse.wheel(0, 1500);
      return phone.control('group', 'Zinc buckets').count();
    })
    .toBe(1);

  await phone.fill(SEARCH, 'bolt');
  await phone.control('group', 'Bolt 0').waitFor();
  await phone.tap('Clear');

  await phone.tap('Van');
  await expect.poll(cardText(phone, 'Tea')).toContain('Van 3 5.00 15.00');
  await phone.seeNo('Zinc buckets');
  await phone.tap('Low');
  await phone.see('Zinc buckets');
  await phone.seeNo('Tea');

  // A narrowed list rests while it is covered, and catches up on return.
  await phone.goTo('Products');
  await shop.addProduct('Anvils', {minStock: '1'});
  await phone.see('Anvils');
  await phone.goTo('Stock');
  await phone.control('group', 'Anvils').waitFor();
});
