import {ROWS_PER_PAGE} from '@stockslip/server/sync/pull';
import pg from 'pg';
import {expect, onTestFinished, test} from 'vitest';
import {createDatabase} from '../support/database';
import {startServer} from '../support/server';
import {serverForFile} from '../support/serverForFile';
import {openShop} from '../support/shop';

const server = serverForFile();

/** Pulls one page at each call, from where the last call ended. */
function phoneOf(client) {
  let cursor;
  return async () => {
    const page = await client.pullChanges({query: {cursor}});
    cursor = page.cursor;
    return page;
  };
}

/** Runs a statement in a transaction that stays open, and gives the way to commit it. */
async function uncommitted(text, values) {
  const client = new pg.Client(server.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  await client.query(text, values);
  return () => client.query('commit');
}

test('a change that commits late is not missed, and holds nothing else up', async () => {
  const {owner, product, addProduct} = await openShop(server);
  const pull = phoneOf(owner);
  await pull();
  const commit = await uncommitted(
    'update products set min_stock = 5 where id = $1',
    [product.id],
  );

  await addProduct('Cola');
  expect((await pull()).products).toMatchObject([{name: 'Cola'}]);
  expect((await pull()).products).toEqual([]);
  expect((await owner.listWarnings()).items).toEqual([]);

  await commit();
  expect((await pull()).products).toMatchObject([
    {name: 'Tea', minStock: '5.000'},
  ]);
  expect((await pull()).products).toEqual([]);
  expect((await owner.listWarnings()).items).toMatchObject([
    {refId: product.id},
  ]);
});

test('a large catalogue comes in pages, and what changes behind them follows', async () => {
  const {owner, company, buy, line} = await openShop(server);
  await buy(line('1', '1'));
  await server.sql(
    `insert into products (company_id, code, name, unit, sort_name, search)
     select $1, n, n, 'box', n, n from generate_series(1, $2) n`,
    [company.id, ROWS_PER_PAGE],
  );
  const pull = phoneOf(owner);
  const first = await pull();
  expect(first).toMatchObject({
    warehouses: [{}],
    partners: [{}, {}],
    stock: [],
    remaining: 5,
  });

  const {id} = first.products[0];
  await owner.updateProduct({params: {id}, body: {name: 'Renamed'}});
  await owner.createWarehouse({body: {name: 'Van'}});
  const second = await pull();
  expect(second).toMatchObject({
    reset: false,
    partners: [],
    stock: [{qty: '1.000'}],
    remaining: 0,
  });
  const ids = [...first.products, ...second.products].map(
    product => product.id,
  );
  expect(new Set(ids).size).toBe(ROWS_PER_PAGE + 1);
  expect(await pull()).toMatchObject({
    products: [{id, name: 'Renamed'}],
    warehouses: [{name: 'Van'}],
  });

  await server.sql(
    `insert into stock (company_id, product_id, warehouse_id, qty, value, updated_at)
     select company_id, p.id, w.id, 0, 0, now() from products p join warehouses w using (company_id)
     where company_id = $1 on conflict do nothing`,
    [company.id],
  );
  const pages = [await pull(), await pull(), await pull()];
  expect(pages.map(page => page.remaining)).toEqual([ROWS_PER_PAGE + 1, 1, 0]);
  const places = pages.flatMap(page =>
    page.stock.map(level => level.productId + level.warehouseId),
  );
  expect(new Set(places).size).toBe(2 * ROWS_PER_PAGE + 1);
});

test('rows that bring another cluster’s transaction ids are sent once, and warned about', async () => {
  const {owner, company} = await openShop(server);
  await server.sql(
    `insert into products (company_id, code, name, unit, sort_name, search, min_stock, changed)
     values ($1, 'R', 'Restored', 'box', 'restored', 'restored', 1, '900000000000')`,
    [company.id],
  );
  const pull = phoneOf(owner);
  expect((await pull()).products).toHaveLength(2);
  expect((await pull()).products).toEqual([]);
  expect((await owner.listWarnings()).items).toMatchObject([
    {name: 'Restored'},
  ]);
});

test('phones start again when the tables have been rewritten, as a restore does', async () => {
  const database = await createDatabase();
  const own = await startServer(database.url);
  onTestFinished(() => own.stop().then(database.drop));
  const {owner} = await openShop(own);
  const pull = phoneOf(owner);
  await pull();
  await own.sql('vacuum full products');
  expect(await pull()).toMatchObject({
    reset: true,
    narrowed: false,
    products: [{name: 'Tea'}],
  });
  expect(await pull()).toMatchObject({reset: false, products: []});
});

test('a copy must be emptied at once only if it may hold what its user can no longer see', async () => {
  const {owner, sales} = await openShop(server);
  const {staff} = await sales.me();
  const pull = phoneOf(sales);
  await pull();
  for (const [roles, narrowed] of [
    [['sales', 'warehouse'], false],
    [['owner'], false],
    [['warehouse'], true],
    [['sales'], true],
  ]) {
    await owner.updateStaff({params: {id: staff.id}, body: {roles}});
    expect(await pull()).toMatchObject({reset: true, narrowed});
  }
  expect(
    await sales.pullChanges({query: {cursor: 'unreadable'}}),
  ).toMatchObject({reset: true, narrowed: true});
});

test('a copy knows who can be given an order, and who only reads', async () => {
  const {owner, sales} = await openShop(server);
  await owner.createStaff({body: {name: 'Alan', roles: ['accountant']}});
  const {staff} = await phoneOf(sales)();
  const those = test => staff.filter(test).map(one => one.name);
  expect(those(one => one.delivers).sort()).toEqual(['Olivia', 'Sam', 'Wen']);
  expect(those(one => one.onlyReads)).toEqual(['Alan']);
});
