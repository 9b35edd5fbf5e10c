import {existsSync, readFileSync} from 'node:fs';
import {connect} from 'node:net';
import pg from 'pg';
import {beforeAll, expect, inject, onTestFinished, test} from 'vitest';
import {audit} from '../support/audit';
import {startProcess} from '../support/builtServer';
import {queryOnce} from '../support/database';
import {listen} from '../support/live';
import {addLongHistory} from '../support/longHistory';
import {refusal} from '../support/refusal';
import {openShop} from '../support/shop';

const databaseUrl = inject('databaseUrl');
let server;

beforeAll(async () => {
  server = await startProcess(inject('serverFolder'), databaseUrl);
  return () => server.stop();
});

const times = (count, work) =>
  Promise.all(Array.from({length: count}, (_, at) => work(at)));

const longLines = (shop, qty = '1') =>
  Array.from({length: 1000}, () => shop.line(qty, '2'));

const purchaseOf = (shop, lines) =>
  shop.request('purchase', lines, {
    warehouseId: shop.store.id,
    partnerId: shop.supplier.id,
  });

const sendText = (shop, text, signal?) =>
  fetch(`${server.url}/documents`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${shop.owner.tokens.accessToken}`,
      'content-type': 'application/json',
    },
    body: text,
    signal,
  });

/** Stops every post of the shop's product, as a long change to it would. */
async function holdProduct({product}) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  const {rows} = await client.query(
    'select pg_backend_pid() as pid from product_locks where product_id = $1 for update',
    [product.id],
  );
  const waiting = () =>
    queryOnce(
      databaseUrl,
      `with recursive queue as (
        select $1::integer as pid
        union select a.pid from pg_stat_activity a, queue where queue.pid = any(pg_blocking_pids(a.pid))
      ) select from queue where pid <> $1`,
      [rows[0].pid],
    );
  return {
    untilWaiting: count => expect.poll(waiting).toHaveLength(count),
    release: () => client.query('rollback'),
  };
}

test('purchases before a long history, sent at once, all value it again', async () => {
  const shop = await openShop(server);
  const {buyYesterday} = await addLongHistory(
    databaseUrl,
    shop,
    [shop.product.id],
    1000,
  );

  const purchases = await times(8, () => buyYesterday('14'));
  // 2,000 at 5 and 16,000 at 14 average 13, and 1,000 are sold.
  expect(await shop.stock()).toMatchObject({
    qty: '17000.000',
    value: '221000.000000',
  });
  await Promise.all(purchases.map(purchase => shop.void(purchase)));
  expect(await shop.stock()).toMatchObject({
    qty: '1000.000',
    value: '5000.000000',
  });
  expect(await audit(databaseUrl, shop.company.id)).toEqual([]);
});

test('opening stock and dating go back through a long history, and dating stops at its limit', async () => {
  const shop = await openShop(server);
  const {owner, product, store, company} = shop;
  const params = {id: product.id};
  const setDated = dated => owner.updateProduct({params, body: {dated}});
  await setDated(true);
  await shop.buy(shop.line('1500', '5', {expiresOn: '2099-01-01'}));
  await setDated(false);
  await addLongHistory(databaseUrl, shop, [product.id], 1000);

  await owner.setOpeningStock({
    params,
    body: {warehouseId: store.id, qty: '500', unitCost: '13'},
  });
  // With 3,500 at 5 they average 6.
  expect(await shop.stock()).toMatchObject({value: '18000.000000'});
  await setDated(true);
  expect(await audit(databaseUrl, company.id)).toEqual([]);

  await setDated(false);
  await addLongHistory(databaseUrl, shop, [product.id], 100_000);
  expect(await refusal(setDated(true))).toMatchObject({
    code: 'undated_too_long',
    limit: 100_000,
  });
});

test('long orders come a few to a page, and each comes once', async () => {
  const {owner, customer, store, line} = await openShop(server);
  const ids = [];
  for (const length of [1, 3000, 3000, 1]) {
    const {id} = await owner.createOrder({
      body: {
        kind: 'customer',
        partnerId: customer.id,
        warehouseId: store.id,
        lines: Array.from({length}, (_, at) => line('1', `${at + 1}`)),
      },
    });
    ids.unshift(id);
  }

  const first = await owner.listOrders();
  const second = await owner.listOrders({query: {cursor: first.next}});
  expect(
    [first, second].map(({items}) => items.map(order => order.id)),
  ).toEqual([ids.slice(0, 2), ids.slice(2)]);
  expect(second.next).toBeNull();

  const pulled = [];
  for (let page = {remaining: 1}; page.remaining > 0;) {
    page = await owner.pullChanges({query: {cursor: page.cursor}});
    const long = page.orders.filter(({lines}) => lines.length > 1);
    expect(long.length).toBeLessThan(2);
    pulled.push(...page.orders.map(order => order.id));
  }
  expect(pulled).toEqual(ids.toSorted());
});

test('a long document is posted, repeated, refused, read and told of like a short one', async () => {
  const shop = await openShop(server);
  const body = purchaseOf(shop, longLines(shop));
  const send = text => sendText(shop, text);
  const {events} = await listen(server.url, shop.owner.tokens.accessToken);

  const first = await send(JSON.stringify(body));
  const again = await send(JSON.stringify(body));
  const cutShort = await send(JSON.stringify(body).slice(0, -1));
  expect([first.status, again.status, cutShort.status]).toEqual([
    201, 200, 400,
  ]);
  await expect.poll(() => events.length).toBeGreaterThan(0);
  expect(await shop.reread(body)).toEqual(await first.json());

  await shop.configure('sale', {allowNegative: false});
  expect(await refusal(shop.sell(longLines(shop, '2')))).toMatchObject({
    status: 409,
    code: 'insufficient_stock',
    productIds: [shop.product.id],
  });
  expect(await refusal(shop.sell(longLines(shop, 'x')))).toMatchObject({
    status: 400,
    fields: {'lines.0.qty': expect.any(String)},
  });
  expect(await shop.void(body)).toMatchObject({status: 'voided'});
});

test('companies whose posts all wait for their own locks leave connections for others', async () => {
  const [first, second, other] = await times(3, () => openShop(server));
  const holds = [await holdProduct(first), await holdProduct(second)];
  const post = shop => times(15, () => shop.buy(shop.line('1', '2')));

  const waiting = [post(first)];
  await holds[0].untilWaiting(8);
  waiting.push(post(second));
  await holds[1].untilWaiting(1);
  const reports = times(4, () => first.report('dashboard'));
  expect(await post(other)).toHaveLength(15);

  for (const {release} of holds) await release();
  await Promise.all([...waiting, reports]);
  expect(await first.stock()).toMatchObject({qty: '15.000'});
});

test('a long document that waits for its company’s lock lets another company’s go first', async () => {
  const [held, other] = await times(2, () => openShop(server));
  const hold = await holdProduct(held);

  const waiting = held.buy(longLines(held));
  await hold.untilWaiting(1);
  expect(await other.buy(longLines(other))).toMatchObject({total: '2000.00'});

  await hold.release();
  expect((await waiting).number).toMatch(/0001$/);
});

test('past twenty heavy requests a company is told to wait, and the twenty are posted', async () => {
  const shop = await openShop(server);
  const hold = await holdProduct(shop);
  const lines = longLines(shop).slice(0, 501);
  const outcomes = Array.from({length: 21}, () =>
    shop.buy(lines).then(
      () => 201,
      error => error.status,
    ),
  );

  expect(await Promise.race(outcomes)).toBe(429);
  await hold.release();
  await Promise.all(outcomes);
  expect(await shop.stock()).toMatchObject({qty: '10020.000'});
});

/** Sends purchases, and hangs up once so many of them wait in the database. */
async function giveUp(shop, hold, lines, {sent, begun}) {
  const device = new AbortController();
  const posts = times(sent, () =>
    sendText(shop, JSON.stringify(purchaseOf(shop, lines)), device.signal),
  );
  await hold.untilWaiting(begun);
  device.abort();
  await expect(posts).rejects.toThrow('aborted');
  // By this reply, the server has heard.
  await shop.stock();
}

// Its device asks for the id, is told that there is none, and lets the draft be changed or deleted.
test('a heavy post whose device has given up is not begun later', async () => {
  const shop = await openShop(server);
  const hold = await holdProduct(shop);
  await giveUp(shop, hold, longLines(shop), {sent: 3, begun: 1});
  await hold.untilWaiting(0);
  await hold.release();

  expect((await shop.buy(longLines(shop))).number).toMatch(/0001$/);
});

test('nor is one that waited for a connection', async () => {
  const shop = await openShop(server);
  const hold = await holdProduct(shop);
  await giveUp(shop, hold, [shop.line('1', '2')], {sent: 12, begun: 8});
  await hold.release();

  // A cash count waits for every post that is under way.
  await shop.post('cash_count', [{amount: '0'}], {accountId: shop.till.id});
  expect(await shop.stock()).toMatchObject({qty: '8.000'});
});

test('a post that is under way is not said to be missing', async () => {
  const shop = await openShop(server);
  const hold = await holdProduct(shop);
  const [body, neverSent] = [1, 2].map(() =>
    purchaseOf(shop, [shop.line('1', '2')]),
  );
  const posting = sendText(shop, JSON.stringify(body));
  await hold.untilWaiting(1);

  expect(await refusal(shop.reread(body))).toMatchObject({status: 503});
  expect(await refusal(shop.reread(neverSent))).toMatchObject({status: 404});
  await hold.release();
  await posting;
  expect(await shop.reread(body)).toMatchObject({total: '2.00'});
});

const workerPid = () =>
  parseInt(
    readFileSync(`/proc/${server.pid}/task/${server.pid}/children`, 'utf8'),
  );

test.runIf(process.platform === 'linux')(
  'if the books’ worker dies, its request fails whole and the next is served',
  async () => {
    const shop = await openShop(server);
    const hold = await holdProduct(shop);
    const lost = refusal(shop.buy(longLines(shop)));
    await hold.untilWaiting(1);

    process.kill(workerPid(), 'SIGKILL');
    expect(await lost).toMatchObject({status: 500});
    await hold.release();

    expect((await shop.buy(longLines(shop))).number).toMatch(/0001$/);
  },
);

// Last, since it stops the server.
test.runIf(process.platform === 'linux')(
  'when every process is signalled, a heavy post is finished, and no worker or unused connection stays',
  async () => {
    const {port, hostname} = new URL(server.url);
    const unused = connect(Number(port), hostname);
    onTestFinished(() => void unused.destroy());
    const shop = await openShop(server);
    const hold = await holdProduct(shop);
    const posting = shop.buy(longLines(shop));
    await hold.untilWaiting(1);

    const pid = workerPid();
    process.kill(pid, 'SIGTERM');
    const exited = server.stop();
    await expect.poll(server.output).toContain('Finishing the requests');
    await hold.release();
    expect((await posting).number).toMatch(/0001$/);
    expect(await exited).toBe(0);
    await expect.poll(() => existsSync(`/proc/${pid}/fd/0`)).toBe(false);
  },
);
