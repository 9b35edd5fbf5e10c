import {randomUUID} from 'node:crypto';
import {afterAll, expect, inject, test} from 'vitest';
import {audit} from '../../support/audit';
import {newCompany} from '../../support/company';
import {startDatabaseRelay} from '../../support/databaseRelay';
import {byLot, inDays, openDatedShop, TODAY} from '../../support/datedShop';
import {refusal} from '../../support/refusal';
import {startServer} from '../../support/server';
import {serverForFile} from '../../support/serverForFile';

const server = serverForFile();
const companies = [];

async function open(options?) {
  const shop = await openDatedShop(server, options);
  companies.push(shop.company.id);
  return shop;
}
const check = companyId => audit(inject('databaseUrl'), companyId);
const taken = ({lines}) => lines.map(({batches}) => byLot(batches));
const yesterday = {date: inDays(-1)};

afterAll(async () => {
  for (const id of companies) expect(await check(id)).toEqual([]);
}, 60_000);

test('B1, B2: the soonest leaves first, and a linked return puts it back', async () => {
  const {buy, sell, takeBack, of, held, reread} = await open();
  await buy(of(5, 'B'));
  await buy(of(2, 'A'));
  const sale = await sell(of(4));
  expect(sale.lines[0].batches).toEqual([
    {expiresOn: inDays(10), lot: 'A', qty: '2.000'},
    {expiresOn: inDays(40), lot: 'B', qty: '2.000'},
  ]);
  expect(await reread(sale)).toMatchObject({lines: sale.lines});
  expect(await held()).toEqual({B: 3});
  await takeBack(of(4), {sourceId: sale.id});
  expect(await held()).toEqual({B: 5, A: 2});
});

test('B3, B4: expired stock is not sold, and is written off', async () => {
  const shop = await open();
  const {buy, sell, post, of, held, product, store} = shop;
  await buy([of(3, 'X'), of(2, 'B')]);
  expect(await refusal(sell(of(3)))).toMatchObject({
    status: 409,
    code: 'expired_stock',
    products: [{name: 'Tea', available: '2.000', expired: '1.000'}],
  });
  expect((await refusal(sell(of(1, 'X')))).code).toBe('expired_stock');
  expect((await refusal(sell(of(6)))).code).toBe('insufficient_stock');
  await post('write_off', [{productId: product.id, qty: '3'}], {
    warehouseId: store.id,
    reason: 'expired',
  });
  expect(await held()).toEqual({B: 2});
  const {totals} = await shop.report('profit-and-loss', {
    from: TODAY,
    to: TODAY,
  });
  expect(totals.stockLosses).toBe('12.00');
});

test('a batch is good through its date, by the document’s date, and a sale that waited is only marked', async () => {
  const {buy, sell, of, held, owner} = await open();
  await buy([of(4, 'X'), of(2, 'B')], {date: inDays(-3)});
  expect(taken(await sell(of(1), yesterday))).toEqual([{X: 1}]);
  expect(taken(await sell(of(1)))).toEqual([{B: 1}]);
  const waited = await sell(of(2), {waitedSeconds: 60});
  expect(taken(waited)).toEqual([{X: 1, B: 1}]);
  expect(await held()).toEqual({X: 2});
  const {items} = await owner.listActivity();
  expect(
    items.filter(({marks}) => marks.includes('waited_expired')),
  ).toHaveLength(1);
});

test('a correction that waited takes expired stock too', async () => {
  const shop = await open();
  const {buy, sell, of} = shop;
  await buy([of(4, 'X'), of(1, 'B')], {date: inDays(-3)});
  const {id: replacesId} = await shop.void(await sell(of(1)));
  expect((await refusal(sell(of(2), {replacesId}))).code).toBe('expired_stock');
  const waited = await sell(of(2), {replacesId, waitedSeconds: 60});
  expect(taken(waited)).toEqual([{X: 1, B: 1}]);
});

test('a purchase needs a date, and a named batch is served first and never overdrawn', async () => {
  const {buy, sell, of, held, named, owner, product} = await open();
  expect((await refusal(buy([of(1, 'A'), of(1)]))).fields).toEqual({
    'lines.1.expiresOn': 'required',
  });
  expect((await refusal(sell(of(1, null, {lot: 'A'})))).fields).toEqual({
    'lines.0.expiresOn': 'required',
  });
  await owner.updateProduct({
    params: {id: product.id},
    body: {packs: [{unit: 'box', factor: '6'}]},
  });
  await buy([of(1, 'A', {unit: 'box'}), of(9, 'B'), of(1, 'B', {lot: 'b'})]);
  expect(await held()).toEqual({A: 6, B: 10});
  expect(await refusal(sell(of(7, 'A')))).toMatchObject({
    code: 'insufficient_stock',
    products: [{batch: named('A'), available: '6.000'}],
  });
  const sale = await sell([of(3), of(5, 'A', {lot: null})]);
  expect(taken(sale)).toEqual([{A: 1, B: 2}, {A: 5}]);
});

test('a transfer carries batches, and a void is refused by the name of the batch', async () => {
  const shop = await open();
  const {buy, sell, post, of, held, named, product, store, van} = shop;
  const first = await buy([of(2, 'X'), of(3, 'A')]);
  await buy(of(10, 'B'));
  const moved = await post('transfer', [{productId: product.id, qty: '6'}], {
    warehouseId: store.id,
    toWarehouseId: van.id,
  });
  expect([await held(), await held(van)]).toEqual([{B: 9}, {X: 2, A: 3, B: 1}]);
  const sale = await sell(of(1), {warehouseId: van.id});
  expect((await refusal(shop.void(moved))).products).toMatchObject([
    {warehouseId: van.id, batch: named('A'), available: '2.000'},
  ]);
  expect((await refusal(shop.void(first))).message).toContain(
    `in batch ${inDays(10)} A`,
  );
  for (const document of [sale, moved, first]) await shop.void(document);
  expect([await held(), await held(van)]).toEqual([{B: 10}, {}]);
});

test('returns in pieces give back their own line’s batches, and damaged ones none', async () => {
  const shop = await open();
  const {buy, sell, takeBack, sendBack, of, held, named} = shop;
  await buy([of(7, 'A'), of(2, 'B')]);
  const later = await buy(of(2, 'C'));
  const sale = await sell([of(4), of(5, 'A')]);
  const back = (qty, fields) =>
    takeBack(of(qty, null, fields), {sourceId: sale.id});
  expect(taken(await back(2, {sourceLine: 0}))).toEqual([{A: 2}]);
  const second = await back(2, {sourceLine: 0});
  expect(taken(second)).toEqual([{B: 2}]);
  await shop.void(second);
  expect(taken(await back(1, {sourceLine: 1, damaged: true}))).toEqual([
    {A: 1},
  ]);
  expect(taken(await back(6, {}))).toEqual([{A: 4, B: 2}]);
  expect(await held()).toEqual({A: 6, B: 2, C: 2});

  expect(taken(await sendBack(of(1), {sourceId: later.id}))).toEqual([{C: 1}]);
  await sell(of(1, 'C'));
  expect(
    (await refusal(sendBack(of(1), {sourceId: later.id}))).products,
  ).toMatchObject([{batch: named('C')}]);
  expect(taken(await takeBack(of(1)))).toEqual([{none: 1}]);
});

test('only “no date” goes below zero, and what comes in makes it up', async () => {
  const shop = await open();
  const {buy, sell, of, held} = shop;
  await shop.configure('sale', {allowNegative: true});
  await shop.configure('purchase', {allowNegative: true});
  await buy(of(1, 'A'));
  expect(taken(await sell(of(3)))).toEqual([{none: 2, A: 1}]);
  expect(await held()).toEqual({none: -2});
  const purchase = await buy(of(20, 'B'));
  expect([taken(purchase), await held()]).toEqual([[{B: 20}], {B: 18}]);
  expect(
    (await shop.owner.getRecall({query: {lot: 'B'}})).items[0].untraced,
  ).toBe('2.000');
  await shop.void(purchase);
  expect(await held()).toEqual({none: -2});
});

test('a count’s shortage that shrinks gives its dates back', async () => {
  const shop = await open();
  const {buy, sell, count, of, held, reread} = shop;
  const twice = await buy(of(10, 'B'), yesterday);
  await buy(of(10, 'A'), yesterday);
  const counted = await count({countedQty: '7'});
  expect([taken(counted), await held()]).toEqual([[{A: -10, B: -3}], {B: 7}]);
  await shop.void(twice);
  expect([taken(await reread(counted)), await held()]).toEqual([
    [{A: -3}],
    {A: 7},
  ]);
  expect(taken(await sell(of(3), yesterday))).toEqual([{A: 3}]);
  expect([taken(await reread(counted)), await held()]).toEqual([[{}], {A: 7}]);
  await count({countedQty: '9'});
  expect(await held()).toEqual({none: 2, A: 7});
});

test('what a count missed is given back in the batches that explain it', async () => {
  const shop = await open();
  const {buy, sell, count, of, held} = shop;
  const earlier = {date: inDays(-3)};
  const neverCame = await buy(of(5, 'A'), earlier);
  await buy([of(10, 'B'), of(2, 'X', {expiresOn: inDays(-2)})], earlier);
  await count({countedQty: '7'});
  await shop.void(neverCame);
  expect(taken(await sell(of(3), yesterday))).toEqual([{B: 3}]);
  expect(await held()).toEqual({B: 7});
});

test('a count batch by batch stays true, whatever is entered before it or after', async () => {
  const shop = await open({dated: false});
  const {buy, sell, count, of, held, named} = shop;
  await buy(of(12), {date: inDays(-3)});
  await shop.setDated(true);
  await buy(of(4, 'C'), {date: inDays(-3)});
  const lines = [
    {countedQty: '5', ...named('A')},
    {countedQty: '6', ...named('B')},
    {countedQty: '1'},
  ];
  const counted = await count(lines);
  expect(await held()).toEqual({none: 1, A: 5, B: 6});
  await sell(of(3), yesterday);
  await buy(of(2, 'X'), yesterday);
  expect(await held()).toEqual({none: 1, A: 5, B: 6});
  await shop.void(counted);
  expect(await held()).toEqual({none: 9, X: 2, C: 4});

  // Counted yesterday, and 2 of C were sold since.
  await sell(of(2, 'C'));
  await count(
    [
      {countedQty: '10', ...named('B')},
      {countedQty: '4', ...named('C')},
    ],
    yesterday,
  );
  expect(await held()).toEqual({B: 10, C: 2});
});

test('a purchase that is partly sold is mended by entering the right one first', async () => {
  const shop = await open();
  const {buy, sell, of, held} = shop;
  const wrong = await buy(of(10, 'B', {price: '40'}), yesterday);
  await sell(of(4, undefined, {price: '5'}));
  expect((await refusal(shop.void(wrong))).code).toBe('insufficient_stock');

  await buy(of(10, 'B'), yesterday);
  await shop.void(wrong);
  expect(await held()).toEqual({B: 6});
  const {totals} = await shop.report('dashboard', {from: TODAY, to: TODAY});
  expect(totals).toMatchObject({grossProfit: '4.00', stockValue: '24.00'});
});

test('a correction takes the batches that the voided sale did', async () => {
  const shop = await open();
  const {buy, sell, of} = shop;
  await buy(of(5, 'B'));
  const sale = await sell(of(3));
  await buy(of(5, 'A'));
  await shop.void(sale);
  expect(taken(await sell(of(4), {replacesId: sale.id}))).toEqual([
    {A: 1, B: 3},
  ]);
});

test('packs, and the deliveries of orders, move batches in single units', async () => {
  const shop = await open();
  const {owner, product, store, buy, sell, of, held} = shop;
  await owner.updateProduct({
    params: {id: product.id},
    body: {packs: [{unit: 'box', factor: '6'}]},
  });
  const box = {unit: 'box'};
  const order = async (kind, partner) => ({
    orderId: (
      await owner.createOrder({
        body: {
          id: randomUUID(),
          kind,
          partnerId: partner.id,
          warehouseId: store.id,
          lines: [of(4, null, box)],
        },
      })
    ).id,
  });
  await buy(
    [of(1, 'A', box), of(1, 'B', box), of(2, 'C', box)],
    await order('supplier', shop.supplier),
  );
  expect(taken(await sell([of(1, null, box), of(1)]))).toEqual([
    {A: 6},
    {B: 1},
  ]);
  expect(
    taken(await sell(of(1, null, box), await order('customer', shop.customer))),
  ).toEqual([{B: 5, C: 1}]);
  expect(await held()).toEqual({C: 11});
});

test('opening stock takes dates, and keeps them when its quantity is corrected', async () => {
  const {owner, product, store, sell, of, held, named} = await open();
  const params = {id: product.id};
  const opening = (qty, batches?) =>
    owner.setOpeningStock({
      params,
      body: {warehouseId: store.id, unitCost: '4', qty, batches},
    });
  const batches = [
    {...named('A'), qty: '4'},
    {...named('B'), qty: '5'},
  ];
  expect((await refusal(opening('8', batches))).fields).toEqual({
    batches: 'too_large',
  });
  await opening('10', batches);
  expect(await held()).toEqual({none: 1, A: 4, B: 5});
  await opening('8');
  expect(
    byLot((await owner.listOpeningStock({params})).items[0].batches),
  ).toEqual({A: 3, B: 5});
  await sell(of(1));
  expect((await refusal(opening('8', [batches[1]]))).products).toMatchObject([
    {batch: named('A')},
  ]);
  await opening('8', [{...named('A'), qty: '8'}]);
  expect(await held()).toEqual({A: 7});
});

test('making a product dated, undoing that and doing it again loses nothing', async () => {
  const shop = await open({dated: false});
  const {buy, sell, takeBack, of, held, setDated, stock} = shop;
  await buy(of(10));
  const before = await sell(of(4));
  await setDated(true);
  expect(await held()).toEqual({none: 6});
  await buy([of(5, 'A'), of(5, 'B')]);
  const mistake = await buy(of(2, 'C'));
  const during = await sell(of(8));
  expect((await stock()).batches).toHaveLength(3);

  await setDated(false);
  expect([await held(), (await stock()).batches]).toEqual([{}, undefined]);
  const between = await sell(of(4));
  expect(between.lines[0]).not.toHaveProperty('batches');
  await shop.void(mistake);
  await takeBack(of(1), {sourceId: during.id});
  await buy(of(3));

  await setDated(true);
  expect(await held()).toEqual({none: 3, A: 1, B: 4});
  await shop.void(between);
  await takeBack(of(7), {sourceId: during.id});
  await shop.void(before);
  expect(await held()).toEqual({none: 13, A: 5, B: 5});
});

test('a device is sent batches with the stock, as they change and when dates are turned off', async () => {
  const {buy, sell, of, sales, setDated} = await open();
  await buy([of(5, 'A'), of(5, 'B')]);
  let cursor;
  async function pulled() {
    const page = await sales.pullChanges({query: {cursor}});
    cursor = page.cursor;
    return page.stock.map(({batches = []}) => byLot(batches));
  }
  expect(await pulled()).toEqual([{A: 5, B: 5}]);
  await sell(of(5));
  expect(await pulled()).toEqual([{B: 5}]);
  await setDated(false);
  expect(await pulled()).toEqual([{}]);
});

test('of many sales at once, each batch goes only once', async () => {
  const {buy, sell, of, held} = await open();
  await buy([of(5, 'X'), of(2, 'A'), of(2, 'B')]);
  const tries = await Promise.allSettled(
    Array.from({length: 8}, () => sell(of(1))),
  );
  expect(tries.filter(({status}) => status === 'fulfilled')).toHaveLength(4);
  expect(await held()).toEqual({X: 5});
});

test('a recall names who supplied a lot, who still has it and what is left, as each role may see', async () => {
  const shop = await open();
  const {buy, sell, takeBack, of, owner, sales, warehouse} = shop;
  const purchase = await buy([of(20, 'A'), of(5, 'B')]);
  await shop.void(await buy(of(1, 'C')));
  const sale = await sell(of(6));
  await takeBack(of(2), {sourceId: sale.id});
  await takeBack(of(1, null, {damaged: true}), {sourceId: sale.id});
  await shop.void(await sell(of(3)));
  await sell(of(2), {partnerId: null, paid: '8'});

  const query = {lot: 'a'};
  const {items} = await owner.getRecall({query});
  expect(items).toMatchObject([
    {
      name: 'Tea',
      lot: 'A',
      suppliers: [
        {
          name: 'Hill Estate',
          qty: '20.000',
          documents: [{number: purchase.number}],
        },
      ],
      customers: [
        {
          name: 'Harbour Café',
          qty: '3.000',
          returned: '3.000',
          documentCount: 3,
        },
        {partnerId: null, qty: '2.000', returned: '0.000'},
      ],
      left: [{qty: '14.000'}],
      untraced: '0.000',
    },
  ]);
  expect(
    (await owner.getRecall({query: {expiresOn: inDays(10)}})).items,
  ).toEqual(items);
  expect((await owner.getRecall({query: {lot: 'C'}})).items).toEqual([]);
  expect((await refusal(owner.getRecall({query: {}}))).fields).toEqual({
    lot: 'required',
  });
  expect((await sales.getRecall({query})).items[0]).not.toHaveProperty(
    'suppliers',
  );
  expect((await warehouse.getRecall({query})).items[0]).not.toHaveProperty(
    'customers',
  );
  expect(
    (await (await newCompany(server)).owner.getRecall({query})).items,
  ).toEqual([]);

  const csv = async user =>
    Buffer.from(
      await user.exportRecall({query: {...query, format: 'csv'}}),
    ).toString();
  expect(await csv(owner)).toContain(
    `Tea,Tea,${inDays(10)},A,Customer,Harbour Café,3`,
  );
  expect(await csv(sales)).not.toContain('Hill Estate');
});

test('the warning of expiry appears as days pass, follows the owner’s days, and resolves itself', async () => {
  const {buy, sell, of, owner, sales} = await open();
  const purchase = await buy([of(5, 'B'), of(5, 'C')]);
  const warnings = async (user = owner) =>
    (await user.listWarnings({query: {kind: 'expiring'}})).items;
  const ahead = expiryDays => owner.updateCompany({body: {expiryDays}});
  await ahead(39);
  expect(await warnings()).toEqual([]);
  server.clock.set(`${inDays(1)}T00:00:01Z`);
  const [warning] = await warnings();
  expect(warning).toMatchObject({
    name: 'Tea',
    figure: '5.000',
    limit: '39',
    value: '20.00',
    expiresOn: inDays(40),
  });
  expect((await warnings(sales))[0]).not.toHaveProperty('value');
  expect((await owner.listExpiring()).items).toMatchObject([
    {
      lot: 'B',
      value: '20.00',
      purchase: {id: purchase.id, partnerName: 'Hill Estate', lineNo: 0},
    },
  ]);
  expect(Object.keys((await sales.listExpiring()).items[0]).sort()).toEqual([
    'expiresOn',
    'lot',
    'productId',
    'qty',
    'warehouseId',
  ]);
  await ahead(90);
  expect(await warnings()).toMatchObject([{id: warning.id, value: '40.00'}]);
  await ahead(39);
  await sell(of(5));
  expect(await warnings()).toEqual([]);
});

test('check-books finds batches that do not add up', async () => {
  const {buy, of, company} = await openDatedShop(server);
  await buy(of(5, 'A'));
  const add = qty =>
    server.sql('update batches set qty = qty + $2 where company_id = $1', [
      company.id,
      qty,
    ]);
  await add(1);
  const found = await check(company.id);
  await add(-1);
  expect(found.map(({what}) => what)).toEqual([
    'batch quantity',
    'stock in batches',
  ]);
});

test('a product that is not dated, or no longer is, sends no statement about batches', async () => {
  const relay = await startDatabaseRelay(inject('databaseUrl'));
  const watched = await startServer(relay.url, {poolSize: 1});
  try {
    const {buy, sell, of, setDated} = await openDatedShop(watched, {
      dated: false,
    });
    await buy(of(50));
    // A prepared statement is run by a Bind message that names it.
    async function statementsOfASale() {
      await sell(of(1));
      let sent = '';
      const note = bytes => (sent += bytes.toString('latin1'));
      relay.requests.on('data', note);
      const {id} = await sell(of(1));
      relay.requests.off('data', note);
      const [{rows}] = await server.sql(
        'select count(*)::int as rows from batch_entries where document_id = $1',
        [id],
      );
      return {statements: sent.match(/B\0\0[\s\S]{2}\0s\d+\0/g).length, rows};
    }
    const plain = await statementsOfASale();
    expect(plain.rows).toBe(0);
    await setDated(true);
    expect(await statementsOfASale()).toEqual({
      statements: plain.statements + 2,
      rows: 1,
    });
    await setDated(false);
    expect(await statementsOfASale()).toEqual(plain);
  } finally {
    await watched.stop();
    relay.stop();
  }
});
