import {listSorts, ORDERS} from '@stockslip/core/lists/sorting';
import {randomUUID} from 'node:crypto';
import {beforeAll, expect, test} from 'vitest';
import {refusal} from '../support/refusal';
import {serverForFile} from '../support/serverForFile';
import {openShop} from '../support/shop';

const server = serverForFile();
let shop;
beforeAll(async () => {
  shop = await openShop(server);
  const {owner, line} = shop;
  const eclair = await owner.createPartner({
    body: {name: 'éclair', kind: 'customer', creditDays: 1},
  });
  await shop.buy(line('50', '1'), {date: '2026-03-01', reference: 'b-7'});
  await shop.sell(line('1', '0.10'), {date: '2026-03-03', paid: '0.10'});
  await shop.sell(line('1', '0.20'), {date: '2026-03-02', reference: 'C-1'});
  await shop.sell(line('1', '0.20'), {date: '2026-03-02'});
  await shop.void(await shop.sell(line('1', '9'), {date: '2026-03-03'}));
  await shop.sell(line('1', '123456789.01'), {
    date: '2026-03-04',
    partnerId: eclair.id,
  });
  await shop.addProduct('Zest', {minStock: '2'});
  await shop.addProduct('Anise', {minStock: '5'});
  for (const [cardNo, holder, amount] of [
    ['10', 'Ada', '0.10'],
    ['9', 'Cy', '20.00'],
    ['11', 'Bo', '3.20'],
  ]) {
    const {id} = await owner.createMemberCard({body: {cardNo, holder}});
    await owner.adjustMemberCard({
      params: {id},
      body: {id: randomUUID(), amount, note: 'Top-up'},
    });
  }
});

const ROUTES = {
  documents: 'listDocuments',
  cards: 'listMemberCards',
  warnings: 'listWarnings',
  activity: 'listActivity',
};

/** Two at a time, so that every order has to carry on from a cursor. */
async function paged(list, query, field = 'id') {
  const found = [];
  let cursor;
  do {
    const page = await shop.owner[ROUTES[list]]({
      query: {...query, limit: 2, cursor},
    });
    found.push(...page.items.map(item => item[field]));
    cursor = page.next;
  } while (cursor);
  return found;
}

test.each(Object.keys(ROUTES))(
  'each order of %s gives every row once, and its reverse gives them backwards',
  async list => {
    const all = await paged(list, {});
    expect(all.length).toBeGreaterThan(2);
    for (const sort of Object.keys(listSorts[list])) {
      const [up, down] = await Promise.all(
        ORDERS.map(order => paged(list, {sort, order})),
      );
      expect(up.toSorted(), sort).toEqual(all.toSorted());
      expect(down, sort).toEqual(up.toReversed());
    }
  },
);

test.each([
  ['documents', 'total', 'total', '123456789.01 50.00 9.00 0.20 0.20 0.10'],
  ['documents', 'reference', 'reference', 'b-7 C-1    '],
  ['cards', 'cardNo', 'cardNo', '9 10 11'],
  ['cards', 'balance', 'holder', 'Cy Bo Ada'],
  // Tea was sold below its cost.
  ['warnings', 'name', 'name', 'Anise éclair Tea Zest'],
])('%s are put in order by %s', async (list, sort, field, expected) => {
  expect((await paged(list, {sort}, field)).join(' ')).toBe(expected);
});

test('partners are in the order of their own list, whatever their accents', async () => {
  const names = await paged('documents', {sort: 'partner'}, 'partnerName');
  expect([...new Set(names)]).toEqual([
    'éclair',
    'Harbour Café',
    'Hill Estate',
  ]);
});

const totalsOf = async (list, query = {}, by = shop.owner) =>
  (await by[ROUTES[list]]({query: {...query, totals: 'true', limit: 1}}))
    .totals;

test('documents are added up by type, without the voided or what a role may not read', async () => {
  const sales = {type: 'sale', tax: '0.00', paid: '0.10', voided: 1};
  const purchases = {
    type: 'purchase',
    count: 1,
    voided: 0,
    tax: '0.00',
    paid: '0.00',
    total: '50.00',
  };
  expect(await totalsOf('documents')).toEqual([
    {...sales, count: 4, total: '123456789.51'},
    purchases,
  ]);
  expect(await totalsOf('documents', {q: 'harbour'})).toEqual([
    {...sales, count: 3, total: '0.50'},
  ]);
  expect(await totalsOf('documents', {}, shop.warehouse)).toEqual([purchases]);
  expect(await shop.owner.listDocuments()).not.toHaveProperty('totals');
});

test('the totals of the other lists cover every match, and not the page', async () => {
  expect(await totalsOf('cards')).toEqual({
    count: 3,
    points: '0',
    balance: '23.30',
  });
  expect(await totalsOf('cards', {q: 'nobody'})).toEqual({
    count: 0,
    points: '0',
    balance: '0.00',
  });
  expect(await totalsOf('warnings')).toEqual({overdue: '123456789.01'});
  expect(await totalsOf('warnings', {}, shop.warehouse)).toEqual({
    overdue: '0.00',
  });
  expect(await totalsOf('activity', {about: 'documents'})).toEqual({count: 7});
});

test('a cursor of one order is refused for another', async () => {
  const {next} = await shop.owner.listDocuments({
    query: {sort: 'number', limit: 1},
  });
  expect(
    await refusal(
      shop.owner.listDocuments({query: {sort: 'total', cursor: next}}),
    ),
  ).toMatchObject({fields: {cursor: 'invalid'}});
});

test('a search pages through matches among the first names and far beyond them', async () => {
  const {owner, company, store} = await openShop(server);
  await server.sql(
    `with made as (
       insert into products (company_id, code, name, unit, packs, sort_name, search)
       select $1, name, name, 'tin', '[]', name, name
       from generate_series(10001, 16000) n,
         concat('tin ', n, case when n in (10001, 10002, 10003, 15500, 15900) then ' sardines' end) name
       returning id, name
     )
     insert into stock (company_id, product_id, warehouse_id, qty, value, updated_at)
     select $1, id, $2, 1, 1, now() from made where name <> 'tin 10002 sardines'`,
    [company.id, store.id],
  );
  async function found(route) {
    const items = [];
    let cursor;
    do {
      const page = await owner[route]({query: {q: 'sard', limit: 1, cursor}});
      items.push(...page.items);
      cursor = page.next;
    } while (cursor);
    return items;
  }

  const products = await found('listProducts');
  expect(products.map(({name}) => name.split(' ')[1])).toEqual([
    '10001',
    '10002',
    '10003',
    '15500',
    '15900',
  ]);
  expect((await found('listStock')).map(level => level.productId)).toEqual(
    products.toSpliced(1, 1).map(({id}) => id),
  );
});
