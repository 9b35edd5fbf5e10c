import pg from 'pg';
import {expect, onTestFinished, test} from 'vitest';
import {refusal} from '../support/refusal';
import {serverForFile} from '../support/serverForFile';
import {openShop} from '../support/shop';

const server = serverForFile({log: {level: 'silent'}});

/** A connection of its own that holds an account, which stops a post just short of its commit. */
async function holdAccount({id}) {
  const client = new pg.Client(server.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  const lock = (table, rowId) =>
    client.query(`select from ${table} where id = $1 for update`, [rowId]);
  await client.query('begin');
  await lock('accounts', id);
  const {
    rows: [{pid}],
  } = await client.query('select pg_backend_pid() as pid');

  const waiting = () =>
    server.sql(
      `with recursive queue as (
        select $1::integer as pid
        union select a.pid from pg_stat_activity a, queue where queue.pid = any(pg_blocking_pids(a.pid))
      ) select from queue where pid <> $1`,
      [pid],
    );
  return {
    lock,
    untilWaiting: count =>
      expect.poll(waiting, {timeout: 10_000}).toHaveLength(count),
    release: () => client.query('rollback'),
  };
}

test('a category cannot change its kind under a post that names it', async () => {
  const {bookkeeper, till, post} = await openShop(server);
  const {id} = await bookkeeper.createCategory({
    body: {name: 'Ice', kind: 'expense'},
  });
  const other = await holdAccount(till);

  const posted = post('cash_expense', [{categoryId: id, amount: '2'}], {
    accountId: till.id,
  });
  await other.untilWaiting(1);
  const changed = refusal(
    bookkeeper.updateCategory({params: {id}, body: {kind: 'income'}}),
  );
  await other.untilWaiting(2);
  await other.release();

  expect(await posted).toMatchObject({total: '2.00'});
  expect(await changed).toMatchObject({fields: {kind: 'in_use'}});
});

test('changes of kind and of percent, sent at once, wait in line and never deadlock', async () => {
  const {owner, company, till, buy, line} = await openShop(server);
  const category = await owner.createCategory({
    body: {name: 'Ice', kind: 'expense'},
  });
  const rate = await owner.createTaxRate({body: {name: 'VAT', percent: '20'}});
  const other = await holdAccount(till);

  const posted = buy(line('1', '5'), {paid: '5'});
  await other.untilWaiting(1);
  const edits = [
    owner.updateCategory({params: {id: category.id}, body: {kind: 'income'}}),
    owner.updateTaxRate({params: {id: rate.id}, body: {percent: '21'}}),
  ];
  await other.untilWaiting(3);
  // One that shared the books while it waited would hold up the other for ever.
  const sharing = await server.sql(
    `select from pg_locks where locktype = 'advisory' and mode = 'ShareLock' and granted
      and objid::bigint = uuid_hash_extended($1, 0) & 4294967295`,
    [company.id],
  );
  await other.release();

  expect(sharing, 'only the post').toHaveLength(1);
  await Promise.all([posted, ...edits]);
});

test('a product cannot change its unit under a post that moves it', async () => {
  const {owner, product, till, buy, line} = await openShop(server);
  const other = await holdAccount(till);

  const posted = buy(line('1', '5'), {paid: '5'});
  await other.untilWaiting(1);
  const changed = refusal(
    owner.updateProduct({params: {id: product.id}, body: {unit: 'kg'}}),
  );
  await other.untilWaiting(2);
  await other.release();

  expect(await posted).toMatchObject({lines: [{unit: 'each'}]});
  expect(await changed).toMatchObject({fields: {unit: 'in_use'}});
});

test('a change of stock that is slow to commit keeps no other waiting, and the dashboard counts both', async () => {
  const {till, buy, count, line, addProduct, report} = await openShop(server);
  const {id: productId} = await addProduct('Rice', {costPrice: '300'});
  await buy(line('1', '1'));
  const other = await holdAccount(till);

  const slow = buy(line('1', '20'), {paid: '20'});
  await other.untilWaiting(1);
  await count({productId, countedQty: '1'});
  expect((await report('dashboard')).totals.stockValue).toBe('301.00');
  await other.release();

  await slow;
  expect((await report('dashboard')).totals.stockValue).toBe('321.00');
});

test('a post that loses a deadlock is posted all the same, once', async () => {
  const {customer, till, post, fundsIn} = await openShop(server);
  const other = await holdAccount(till);

  const posted = post('receipt', [{amount: '30'}], {
    partnerId: customer.id,
    accountId: till.id,
  });
  await other.untilWaiting(1);
  // The post has waited longer, so it is the one undone, unless this machine stalls for a second.
  await Promise.allSettled([other.lock('partners', customer.id)]);
  await other.release();

  expect((await posted).number).toMatch(/0001$/);
  expect(await fundsIn()).toBe('30.00');
});

test('posts that would overflow an account are all refused as too large', async () => {
  const {owner, customer, till, post} = await openShop(server);
  await owner.updateAccount({
    params: {id: till.id},
    body: {openingBalance: '999999999999.99'},
  });
  const refusals = await Promise.all(
    Array.from({length: 60}, () =>
      refusal(
        post('receipt', [{amount: '1'}], {
          partnerId: customer.id,
          accountId: till.id,
        }),
      ),
    ),
  );
  expect(new Set(refusals.map(({status}) => status))).toEqual(new Set([400]));
});

test('a company’s first order and the closing of its books do not wait for each other', async () => {
  const {owner, till, buy, line, customer, store} = await openShop(server);
  const other = await holdAccount(till);

  const posted = buy(line('1', '5'), {paid: '5'});
  await other.untilWaiting(1);
  const closed = owner.closeBooks({body: {closedThrough: '2020-01-31'}});
  await other.untilWaiting(2);
  const ordered = owner.createOrder({
    body: {
      kind: 'customer',
      partnerId: customer.id,
      warehouseId: store.id,
      lines: [line('1', '8')],
    },
  });
  await other.untilWaiting(3);
  // An order that queued for the books would be holding the company's row, which the closing needs.
  const queuedForBooks = await server.sql(
    `select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`,
  );
  await other.release();

  expect(queuedForBooks).toHaveLength(1);
  expect(await Promise.all([posted, closed, ordered])).toMatchObject([
    {total: '5.00'},
    {closedThrough: '2020-01-31'},
    {status: 'open'},
  ]);
});

test('moving a tax rate and closing the books do not wait for each other', async () => {
  const {owner, till} = await openShop(server);
  const addRate = percent =>
    owner.createTaxRate({body: {name: `VAT ${percent}`, percent}});
  const [from, to] = [await addRate('20'), await addRate('21')];
  await owner.updateCompany({body: {defaultTaxRateId: from.id}});
  const other = await holdAccount(till);
  await other.lock('tax_rates', to.id);

  const moved = owner.moveTaxRate({
    params: {id: from.id},
    body: {toRateId: to.id},
  });
  await other.untilWaiting(1);
  const closed = owner.closeBooks({body: {closedThrough: '2020-01-31'}});
  await other.untilWaiting(2);
  // A closing that queued for the books would be holding the company's row, which the move needs.
  const queuedForBooks = await server.sql(
    `select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`,
  );
  await other.release();

  expect(queuedForBooks).toHaveLength(0);
  await Promise.all([moved, closed]);
});
