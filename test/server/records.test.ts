import {revise} from '@stockslip/core/records/rules';
import {newProduct} from '@stockslip/core/records/schemas';
import {openPool} from '@stockslip/server/db/database';
import {transaction} from '@stockslip/server/db/transaction';
import {findHolders} from '@stockslip/server/records/keys';
import {products} from '@stockslip/server/records/kinds';
import {storeRecords} from '@stockslip/server/records/store';
import {randomUUID} from 'node:crypto';
import {expect, onTestFinished, test} from 'vitest';
import {newCompany} from '../support/company';
import {serverForFile} from '../support/serverForFile';

// What only PostgreSQL can show. The rules themselves are in test/contract.
const server = serverForFile();

const statuses = async responses =>
  (await Promise.all(responses)).map(({status}) => status).sort();
const times = (count, make) => Array.from({length: count}, (_, n) => make(n));

function inTransaction(work) {
  const pool = openPool(server.databaseUrl, 1);
  onTestFinished(() => pool.end());
  return transaction(pool, work);
}

const fresh = fields =>
  revise(
    products.rules,
    ['owner'],
    randomUUID(),
    newProduct.parse({unit: 'box', ...fields}),
  );

test.each([
  ['code', n => ({code: n % 2 ? 'tea' : 'TEA'})],
  [
    'barcode',
    n => ({code: `T${n}`, barcode: `${'0'.repeat(n % 3)}036000291452`}),
  ],
])(
  'of ten products sent at once with one %s, one is stored',
  async (_, fields) => {
    const {owner} = await newCompany(server);
    const sent = times(10, n =>
      owner.send('createProduct', {
        body: {name: 'Tea', unit: 'box', ...fields(n)},
      }),
    );
    expect(await statuses(sent)).toEqual([201, ...times(9, () => 409)]);
    expect((await owner.listProducts()).items).toHaveLength(1);
  },
);

test('two products that ask for each other’s code at once are both refused', async () => {
  const {owner} = await newCompany(server);
  const add = code =>
    owner.createProduct({body: {code, name: code, unit: 'box'}});
  const [a, b] = [await add('A'), await add('B')];
  const take = ({id}, {code}) =>
    owner.send('updateProduct', {params: {id}, body: {code}});
  const sent = times(10, n => (n % 2 ? take(a, b) : take(b, a)));
  expect(await statuses(sent)).toEqual(times(10, () => 409));
});

test('changes to different fields, sent at once, are all kept and found', async () => {
  const {owner} = await newCompany(server);
  const {id} = await owner.createProduct({
    body: {code: 'T', name: 'Tea', unit: 'box'},
  });
  const changes = [
    {name: 'Oolong'},
    {spec: 'Loose'},
    {barcode: '777'},
    {retailPrice: '3.00'},
  ];
  await Promise.all(
    changes.map(body => owner.updateProduct({params: {id}, body})),
  );
  const {items} = await owner.listProducts({query: {q: 'oolong loose 777'}});
  expect(items).toMatchObject([Object.assign({id}, ...changes)]);
});

test('editing records while sales are posted neither deadlocks nor loses a balance', async () => {
  const {owner} = await newCompany(server);
  const [warehouse] = (await owner.listWarehouses()).items;
  const [account] = (await owner.listAccounts()).items;
  const product = await owner.createProduct({
    body: {code: 'T', name: 'Tea', unit: 'box'},
  });
  const partner = await owner.createPartner({
    body: {name: 'Café', kind: 'customer'},
  });
  await owner.updateEntryConfig({
    params: {type: 'sale'},
    body: {allowNegative: true},
  });

  await Promise.all(
    times(15, n => [
      owner.postDocument({
        body: {
          id: randomUUID(),
          type: 'sale',
          partnerId: partner.id,
          warehouseId: warehouse.id,
          accountId: account.id,
          paid: '4',
          lines: [{productId: product.id, qty: '1', price: '10'}],
        },
      }),
      owner.updatePartner({
        params: {id: partner.id},
        body: {openingReceivable: String(n)},
      }),
      owner.updateAccount({
        params: {id: account.id},
        body: {openingBalance: String(n)},
      }),
      owner.updateProduct({params: {id: product.id}, body: {code: `T${n}`}}),
    ]).flat(),
  );
  const {receivable, openingReceivable} = await owner.getPartner({
    params: {id: partner.id},
  });
  const {balance, openingBalance} = await owner.getAccount({
    params: {id: account.id},
  });
  expect(receivable - openingReceivable).toBe(90);
  expect(balance - openingBalance).toBe(60);
});

test('one adjustment sent five times at once counts once', async () => {
  const {owner} = await newCompany(server);
  const {id} = await owner.createMemberCard({
    body: {cardNo: '1', holder: 'Ana'},
  });
  const body = {id: randomUUID(), amount: '20', note: 'Top-up'};
  const cards = await Promise.all(
    times(5, () => owner.adjustMemberCard({params: {id}, body})),
  );
  expect(cards.map(card => card.balance)).toEqual(times(5, () => '20.00'));
});

test('thousands of products are stored in one transaction, and two of them can trade barcodes', async () => {
  const {owner, company} = await newCompany(server);
  const made = times(2500, n =>
    fresh({code: `P${n}`, name: `Item ${n}`, barcode: `B${n}`}),
  );
  const [first, last] = [made[0].after, made.at(-1).after];
  const traded = {[first.id]: last.barcode, [last.id]: first.barcode};

  const holders = await inTransaction(async tx => {
    await storeRecords(tx, products, company.id, made);
    const changed = made.map(({after}) =>
      revise(products.rules, ['owner'], after, {barcode: traded[after.id]}),
    );
    await storeRecords(tx, products, company.id, changed);
    return findHolders(tx, company.id, 'barcode', ['B0', 'B2499', 'B2500']);
  });
  expect(Object.fromEntries(holders)).toEqual({B0: last.id, B2499: first.id});
  expect((await owner.listProducts({query: {q: 'b2499'}})).items).toMatchObject(
    [{code: 'P0'}],
  );
});

test('a code repeated within one write stores nothing', async () => {
  const {owner, company} = await newCompany(server);
  const made = [
    fresh({code: 'a', name: 'Tea'}),
    fresh({code: 'A', name: 'Tea'}),
  ];
  await expect(
    inTransaction(tx => storeRecords(tx, products, company.id, made)),
  ).rejects.toMatchObject({code: 'duplicate'});
  expect((await owner.listProducts()).items).toEqual([]);
});
