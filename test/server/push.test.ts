import {dayIn, shiftDay} from '@stockslip/core/dates/calendar';
import {setTimeout as sleep} from 'node:timers/promises';
import {expect, onTestFinished, test, vi} from 'vitest';
import {createCatalogue} from '../../app/src/sync/catalogue';
import {createPuller} from '../../app/src/sync/puller';
import {RECORD_TABLES} from '../../app/src/sync/schema';
import {createApiClient} from '../../dev/apiClient';
import {memorySqlite} from '../../dev/browser/sqlite/memorySqlite';
import {addStaff} from '../support/company';
import {startDatabaseRelay} from '../support/databaseRelay';
import {createDice} from '../support/dice';
import {listen} from '../support/live';
import {livePhone} from '../support/phone/livePhone';
import {openOrderShop} from '../support/orderShop';
import {seedsOr} from '../support/seeds';
import {startServer} from '../support/server';
import {serverForFile} from '../support/serverForFile';

const here = serverForFile();
const there = serverForFile();

const on = ({url}, {tokens}) => createApiClient(url, tokens);
const follow = (user, server = there) =>
  listen(server.url, user.tokens.accessToken, {push: true});

async function openShop() {
  const shop = await openOrderShop(here);
  const {owner} = shop;
  const bag = await owner.createAccount({body: {name: 'Bag', cash: true}});
  const driver = await addStaff(owner, 'Dana', ['sales']);
  await owner.updateStaff({
    params: {id: driver.staffId},
    body: {ownAccountId: bag.id},
  });
  const accountant = await addStaff(owner, 'Alan', ['accountant']);
  await shop.buy(shop.line('500', '1.37'));
  await shop.order(shop.line('1', '2'));
  // The last announcement of all this may be held back for a moment.
  await sleep(250);
  const {sales, warehouse, bookkeeper} = shop;
  const team = [owner, sales, driver, warehouse, bookkeeper, accountant];
  return {...shop, bag, driver, team};
}

function newCopy() {
  const sqlite = memorySqlite();
  return {
    catalogue: createCatalogue(sqlite, 'copy'),
    async rows() {
      const db = await sqlite.open('copy');
      const tables = {};
      for (const table of RECORD_TABLES)
        tables[table] = (await db.query(`select * from ${table}`))
          // A price that was voided or removed stays as a blank.
          .filter(row => row.price !== null)
          .map(({edition, ...row}) => JSON.stringify(row))
          .sort();
      return tables;
    },
  };
}

async function phoneOf(user, deliver?) {
  const {catalogue, rows} = newCopy();
  const phone = await livePhone(user, catalogue, deliver);
  onTestFinished(phone.close);
  await phone.puller.pull();
  return {...phone, user, rows};
}

async function pulledAfresh(user) {
  const {catalogue, rows} = newCopy();
  await createPuller({
    catalogue,
    clock: {now: () => new Date()},
    fetchPage: cursor => user.pullChanges({query: {cursor}}),
    onFailure: expect.unreachable,
  }).pull();
  return rows();
}

test('a push from another server holds just what each role would have been given by asking', async () => {
  const shop = await openShop();
  const {owner, customer, supplier, product, team} = shop;
  const stranger = await follow((await openShop()).owner);
  const phones = await Promise.all(team.map(user => follow(user)));
  const cursors = await Promise.all(
    team.map(async user => (await user.pullChanges({query: {}})).cursor),
  );

  const writes = [
    () => shop.buy(shop.line('5', '9'), {paid: '1'}),
    () => shop.sell(shop.line('2', '1'), {accountId: shop.bag.id, paid: '1'}),
    () => shop.orderIn(shop.line('3', '1.11')),
    () => owner.createPriceList({body: {name: 'Trade', base: 'wholesale'}}),
    () =>
      owner.setAgreedPrices({
        params: {id: customer.id},
        body: {prices: [{productId: product.id, price: '3'}]},
      }),
    () =>
      owner.updateProduct({
        params: {id: product.id},
        body: {costPrice: '7', retailPrice: '8', minStock: '900'},
      }),
  ];
  for (const write of writes) {
    await write();
    for (const [at, user] of team.entries()) {
      const {events} = phones[at];
      await expect.poll(() => events.length).toBe(1);
      const [name, {page, bills, warnings}] = events.pop();
      const {cursor, position, ...pushed} = page;
      const pulled = await user.pullChanges({query: {cursor: cursors[at]}});
      expect(name).toBe('push');
      expect(pulled).toEqual({
        ...pushed,
        cursor: expect.any(String),
        position: {track: position.track, moment: expect.any(Number)},
        entryConfigs: expect.any(Array),
      });
      cursors[at] = cursor;

      expect(warnings).toEqual((await user.listWarnings()).counts);
      const takesMoney = ![shop.warehouse, team.at(-1)].includes(user);
      const partnerIds = [customer.id, supplier.id]
        .filter(id => page.partners.some(one => one.id === id))
        .join();
      expect(bills).toEqual(
        takesMoney && partnerIds
          ? (await user.listBillsToKeep({query: {partnerIds}})).items
          : [],
      );
    }
  }
  expect(stranger.events).toEqual([]);
});

test('nothing is pushed under a role or a sign-in that has ended, though no server was told', async () => {
  const shop = await openShop();
  const {warehouse, bookkeeper} = shop;
  const [demoted, deactivated] = [
    await follow(warehouse),
    await follow(bookkeeper),
  ];
  await here.sql(`update staff set roles = '{sales}' where id = $1`, [
    warehouse.staffId,
  ]);
  await here.sql('update staff set active = false where id = $1', [
    bookkeeper.staffId,
  ]);
  for (const count of [1, 2]) {
    await shop.buy(shop.line('1', '4.44'));
    await expect.poll(() => deactivated.events.length).toBe(count);
    await expect.poll(() => demoted.events.length).toBe(count);
  }
  expect(deactivated.events).toEqual([['changed'], ['changed']]);
  const [first, [, {page}]] = demoted.events;
  expect(first).toEqual(['changed']);
  expect(page.stock).toMatchObject([{qty: '502.000'}]);
  expect(JSON.stringify(page)).not.toMatch(/avgCost|value|payable|4\.44/);
});

test('another’s sale costs a phone no request, apart from what is in sight and bears on it', async () => {
  const shop = await openShop();
  const {owner, sales, driver, customer, product} = shop;
  await owner.updateProduct({
    params: {id: product.id},
    body: {minStock: '498'},
  });
  const today = dayIn('UTC', new Date());
  const report = (name, day) => [
    'getReport',
    {params: {name}, query: {from: day, to: day, limit: 1}},
  ];
  const [clerk, seller, boss] = await Promise.all(
    [sales, driver, owner].map(user => phoneOf(on(there, user))),
  );
  await clerk.openScreen(report('own-sales', today));
  const list = await clerk.openScreen(['listDocuments', {query: {}}]);
  list.cover();
  const own = await seller.openScreen(report('own-sales', today));
  const home = await boss.openScreen(
    report('dashboard', today),
    report('dashboard', shiftDay(today, -1)),
  );
  // What connecting outdated has been asked for by then.
  await sleep(1200);
  for (const {requests} of [clerk, seller, boss]) requests.length = 0;

  await shop.sell(shop.line('3', '2'), {paid: '0'}, driver);
  await expect.poll(() => home.shows().totals.sales).toBe('6.00');
  await expect.poll(() => own.shows().totals.amount).toBe('6.00');
  await expect
    .poll(() => clerk.catalogue.bills(customer.id, 'receivable'))
    .toMatchObject({items: [{open: '6.00'}]});
  expect(await clerk.rows()).toEqual(await pulledAfresh(sales));
  expect(await clerk.catalogue.outdatedBills()).toEqual([]);
  expect(clerk.warnings().low_stock).toBe(1);
  expect(clerk.requests).toEqual([]);
  expect(boss.requests).toEqual(['/reports/dashboard']);

  list.uncover();
  await expect.poll(() => list.shows().pages[0].items).toHaveLength(1);
  await shop.sell(shop.line('1', '2'), {date: shiftDay(today, -1)});
  await expect.poll(() => home.shows(1).totals.sales).toBe('2.00');
  await owner.updateCompany({body: {name: 'Renamed'}});
  await expect.poll(() => clerk.me().company.name).toBe('Renamed');
});

test.each(seedsOr(1, 2))(
  'with pushes lost, repeated and out of order, every copy ends as a full pull (seed %i)',
  async seed => {
    const [dice, luck] = [createDice(seed), createDice(-seed)];
    const shop = await openShop();
    const {owner, sales, customer, product} = shop;
    let stormy = true;
    const late = new Set();
    function deliver(push, onPush) {
      if (!stormy || luck.chance(0.5)) onPush(push);
      if (!stormy || luck.chance(0.5)) return;
      const again = sleep(luck.below(500)).then(() => onPush(push));
      late.add(again);
    }
    const phones = await Promise.all(
      shop.team.map((user, at) =>
        phoneOf(on(at % 2 ? here : there, user), at < 5 ? deliver : undefined),
      ),
    );

    const sold = [];
    const price = () => String(1 + dice.below(9));
    const date = () => shiftDay(dayIn('UTC', new Date()), -dice.below(3));
    const sell = async by =>
      sold.push(
        await shop.sell(
          shop.line('1', price()),
          {
            paid: '1',
            date: date(),
            accountId: dice.one([shop.bag, shop.till]).id,
          },
          by,
        ),
      );
    const writes = [
      sell,
      sell,
      by => shop.buy(shop.line('2', price()), {date: date()}, by),
      () => sold.length > 0 && shop.void(sold.pop()),
      async by => shop.close(await shop.orderIn(shop.line('1', '1'), {}, by)),
      by => shop.order(shop.line('1', price()), {}, by),
      by =>
        by.updateProduct({
          params: {id: product.id},
          body: {retailPrice: price()},
        }),
      by =>
        by.setAgreedPrices({
          params: {id: customer.id},
          body: {
            prices: [{productId: product.id, price: dice.one([price(), null])}],
          },
        }),
      by =>
        by.updateStaff({
          params: {id: sales.staffId},
          body: {roles: [dice.one(['sales', 'warehouse', 'bookkeeper'])]},
        }),
      () => dice.one(phones).puller.pull(),
    ];
    for (let round = 0; round < 15; round++)
      await Promise.all([
        dice.one(writes)(on(here, owner)),
        dice.one(writes)(on(there, owner)),
        sleep(100),
      ]);
    stormy = false;
    await Promise.all(late);
    await owner.createPartner({body: {name: 'Last', kind: 'customer'}});

    for (const {user, rows, failures} of phones) {
      const whole = await pulledAfresh(user);
      await vi.waitFor(async () => expect(await rows()).toEqual(whole), 20_000);
      expect(failures).toEqual([]);
    }
  },
);

test('a server reads nothing after a sale that none of its phones follows', async () => {
  const relay = await startDatabaseRelay(here.databaseUrl);
  onTestFinished(relay.stop);
  const watched = await startServer(relay.url);
  onTestFinished(watched.stop);
  const shop = await openShop();
  const {socket} = await follow(shop.sales, watched);
  socket.disconnect();
  const older = await listen(watched.url, shop.sales.tokens.accessToken);
  await shop.sell(shop.line('1', '2'));
  await expect.poll(() => older.events).toEqual([['changed']]);

  const sent = [];
  relay.requests.on('data', bytes => sent.push(String(bytes)));
  await shop.sell(shop.line('1', '2'));
  await expect.poll(() => older.events).toHaveLength(2);
  await sleep(100);
  expect(sent).toEqual([]);
});

test('a cursor that an earlier release stored, which names the person, goes on from where it was', async () => {
  const {sales, company} = await openShop();
  const {cursor} = await sales.pullChanges({query: {}});
  const earlier = Buffer.from(
    String(Buffer.from(cursor, 'base64url')).replace(company.id, sales.staffId),
  ).toString('base64url');
  expect(earlier).not.toBe(cursor);
  expect(await sales.pullChanges({query: {cursor: earlier}})).toMatchObject({
    reset: false,
    narrowed: false,
    products: [],
  });
});
