import {pathOf} from '@stockslip/core/api/route';
import {routes} from '@stockslip/core/api/routes';
import {BASE_LIST_IDS} from '@stockslip/core/prices/priceLists';
import {get} from 'node:http';
import {text} from 'node:stream/consumers';
import pg from 'pg';
import {beforeAll, expect, inject, onTestFinished, test} from 'vitest';
import {QUICK_FILES} from '../support/awkwardFiles';
import {startProcess} from '../support/builtServer';
import {queryOnce} from '../support/database';
import {commit, preview} from '../support/importing';
import {refusal} from '../support/refusal';
import {openShop} from '../support/shop';

const databaseUrl = inject('databaseUrl');
const sql = (query, values) => queryOnce(databaseUrl, query, values);
let busy;
let other;

beforeAll(async () => {
  const server = await startProcess(inject('serverFolder'), databaseUrl);
  [busy, other] = await Promise.all([openShop(server), openShop(server)]);
  return () => server.stop();
});

const addProducts = (from, to, name) =>
  sql(
    `insert into products (company_id, code, name, spec, unit, retail_price, sort_name, search)
     select company_id, n, $4::text, $4::text, unit, 1, n, n
     from products, generate_series($2::int, $3::int) n where id = $1`,
    [busy.product.id, from, to, name],
  );

/** Notes the order in which requests are answered. */
function finishingOrder() {
  const order = [];
  const noting = (name, request) => request.then(() => order.push(name));
  return {order, noting};
}

test.for(QUICK_FILES)('%s: %s', async ([, outcome, file]) => {
  const found = await preview(busy.owner, 'products', file()).then(
    ({created, problems}) => problems[0] ?? created,
    ({error}) => error.cause,
  );
  expect(found).toBe(outcome);
});

test('a company that has queued all the imports it may lets another’s go next', async () => {
  // The first import waits for this, and the others for it.
  const holder = new pg.Client(databaseUrl);
  await holder.connect();
  onTestFinished(() => holder.end());
  await holder.query('begin');
  await holder.query('select from companies where id = $1 for update', [
    busy.company.id,
  ]);

  const {order, noting} = finishingOrder();
  const send = (shop, name) => commit(shop.owner, 'products', ['Name', name]);
  const nine = Array.from({length: 9}, (_, index) =>
    noting('busy', send(busy, `Tea ${index}`)),
  );
  expect(await refusal(Promise.race(nine))).toMatchObject({status: 429});
  const another = noting('other', send(other, 'Rice'));
  await expect
    .poll(() => other.owner.getImportProgress())
    .toMatchObject({stage: 'waiting'});
  await holder.query('rollback');

  await Promise.allSettled([...nine, another]);
  expect(order).toEqual(['busy', 'other', ...Array(7).fill('busy')]);
});

test('a company’s long PDFs take turns with another’s labels', async () => {
  await addProducts(1, 150, 'Rice');
  const {order, noting} = finishingOrder();
  const lists = Array.from({length: 8}, () =>
    noting(
      'busy',
      busy.owner.getPriceListPdf({params: {id: BASE_LIST_IDS.retail}}),
    ),
  );
  await Promise.race(lists);
  const items = [{productId: other.product.id, copies: 200}];
  await noting('other', other.owner.makeLabelsPdf({body: {items}}));
  await Promise.all(lists);
  expect(order.indexOf('other')).toBeLessThan(5);
});

test('exports that are not being read hold up no others, and arrive whole', async () => {
  // More than the sockets' buffers take.
  await addProducts(151, 10_000, '茶'.repeat(200));
  const request = {params: {name: 'products'}, query: {format: 'csv'}};
  const {url, tokens} = busy.owner;
  const unread = () =>
    new Promise(resolve =>
      get(
        `${url}${pathOf(routes.exportAll, request.params)}?format=csv`,
        {headers: {authorization: `Bearer ${tokens.accessToken}`}},
        resolve,
      ),
    );
  const stalled = await Promise.all([unread(), unread()]);

  expect(await other.owner.exportAll(request)).not.toHaveLength(0);
  const whole = await text([await busy.owner.exportAll(request)]);
  expect(whole.length).toBeGreaterThan(3.9e6);
  for (const reply of stalled) expect((await text(reply)) === whole).toBe(true);
});

test('downloads that are given up leave room for more', async () => {
  const request = {params: {name: 'products'}, query: {format: 'csv'}};
  for (let count = 0; count < 12; count++) {
    const reply = await busy.owner.send('exportAll', request);
    expect(reply.status).toBe(200);
    await reply.body.cancel();
  }
});
