import {randomUUID} from 'node:crypto';
import {routes} from '@stockslip/core/api/routes';
import {expect, onTestFinished, test} from 'vitest';
import {sampleCalls} from '../support/sampleCalls';
import {serverForFile} from '../support/serverForFile';
import {openShop} from '../support/shop';
import {openTaxedShop} from '../support/taxedShop';
import {tradingCompany} from '../support/tradingCompany';

const server = serverForFile();

const activityOf = async ({owner}, query = {}) =>
  (await owner.listActivity({query})).items;

function setClock(moment) {
  server.clock.set(moment);
  onTestFinished(server.clock.reset);
}

test('a record’s history names who changed each field, from what to what', async () => {
  const shop = await openShop(server);
  const params = {id: shop.product.id};
  const change = body => shop.warehouse.updateProduct({params, body});
  await change({retailPrice: '1.2', packs: [{unit: 'case', factor: '24'}]});
  await change({retailPrice: '1.20', name: 'Tea'});
  await change({retailPrice: '0', packs: [{unit: 'case', factor: '12'}]});
  await expect(change({minStock: '5', maxStock: '1'})).rejects.toThrow();

  expect(await activityOf(shop, {subjectId: params.id})).toMatchObject([
    {
      staffName: 'Wen',
      action: 'changed',
      marks: ['zero_price'],
      fields: [
        {field: 'retailPrice', before: '1.20', after: '0.00'},
        {field: 'factor', of: 'case', before: '24.000', after: '12.000'},
      ],
    },
    {
      marks: [],
      fields: [
        {field: 'retailPrice', before: '0.00', after: '1.20'},
        {field: 'factor', of: 'case', before: null, after: '24.000'},
      ],
    },
    {
      staffName: 'Olivia',
      action: 'created',
      subject: 'product',
      name: 'Tea',
      fields: [{after: 'Tea'}, {after: 'Tea'}, {after: 'each'}],
    },
  ]);
});

test('a debt wiped through its opening balance is marked', async () => {
  const shop = await openShop(server);
  const {id} = await shop.owner.createPartner({
    body: {name: 'Old debtor', kind: 'customer', openingReceivable: '2000'},
  });
  await shop.bookkeeper.updatePartner({
    params: {id},
    body: {openingReceivable: '0'},
  });
  expect(await activityOf(shop, {marked: 'true'})).toMatchObject([
    {
      staffName: 'Bea',
      marks: ['opening_changed'],
      fields: [{field: 'openingReceivable', before: '2000.00', after: '0.00'}],
    },
  ]);
});

test('documents stand by when they were entered, marked where they deserve a look', async () => {
  // Already 1 April there.
  setClock('2027-03-31T20:00:00Z');
  const shop = await openShop(server, {timeZone: 'Pacific/Auckland'});
  const {line, sales} = shop;
  await shop.buy(line('50', '1'), {date: '2027-04-01'});
  const sale = await shop.sell(line('5', '2'), {}, sales);
  const free = await shop.sell(line('1', '2', {discount: '1'}), {}, sales);
  await shop.takeBack(line('1', '2'), {
    sourceId: sale.id,
    salespersonId: sales.staffId,
  });
  await shop.takeBack(
    line('1', '2'),
    {date: '2027-03-31', salespersonId: shop.owner.staffId},
    sales,
  );
  await shop.void(free, {reason: 'Not a gift'});

  const events = await activityOf(shop, {about: 'documents'});
  expect(
    events.map(one => [
      one.action,
      one.document.type,
      one.staffName,
      one.marks,
    ]),
  ).toEqual([
    ['voided', 'sale', 'Olivia', ['voided']],
    [
      'posted',
      'sale_return',
      'Sam',
      ['back_dated', 'unlinked_return', 'other_name'],
    ],
    ['posted', 'sale_return', 'Olivia', []],
    ['posted', 'sale', 'Sam', ['zero_price']],
    ['posted', 'sale', 'Sam', []],
    ['posted', 'purchase', 'Olivia', []],
  ]);
  expect(events[0]).toMatchObject({name: free.number, note: 'Not a gift'});
  expect(
    await activityOf(shop, {marked: 'true', staffId: sales.staffId}),
  ).toEqual([events[1], events[3]]);
});

test('a sale that waited overnight, and its correction, are not called back-dated', async () => {
  setClock('2027-03-10T08:00:00Z');
  const shop = await openShop(server);
  const buy = header => shop.buy(shop.line('1', '1'), header);
  const waitedSeconds = 12 * 3600;
  await buy({waitedSeconds: 60});
  await buy({waitedSeconds, date: '2027-03-08'});
  const waited = await buy({waitedSeconds});
  await shop.void(waited);
  await buy({replacesId: waited.id});

  const events = await activityOf(shop, {about: 'documents'});
  expect(events.map(({marks}) => marks).reverse()).toEqual([
    [],
    ['back_dated'],
    ['sent_late'],
    ['voided'],
    ['correction'],
  ]);
});

test('a sale is marked where a line has not the rate of its partner or product', async () => {
  const shop = await openTaxedShop(server);
  const {owner, standard} = shop;
  const exempt = await shop.addRate('0');
  const at = taxRateId => shop.line('1', '1', {taxRateId});
  await shop.buy(shop.line('9', '1', {taxRateId: 'none'}));
  await shop.sell(at(standard.id));
  await shop.sell(at('none'));
  const chosen = await shop.sell(at(exempt.id));
  await shop.takeBack(at(exempt.id), {sourceId: chosen.id});
  await owner.updatePartner({
    params: {id: shop.customer.id},
    body: {taxRateId: exempt.id},
  });
  await shop.sell(at(exempt.id), {waitedSeconds: 60});
  await shop.sell(at(standard.id), {waitedSeconds: 60});
  await shop.post('receipt', [{amount: '1'}], {
    partnerId: shop.customer.id,
    accountId: shop.till.id,
  });

  const events = await activityOf(shop, {about: 'documents'});
  expect(events.map(({marks}) => marks).reverse()).toEqual([
    [],
    [],
    ['other_rate'],
    ['other_rate'],
    [],
    [],
    ['waited_rate'],
    [],
  ]);
});

test('a day ends by the company’s clock, and pages miss nothing entered at one moment', async () => {
  setClock('2027-03-31T18:10:00Z');
  // Midnight there is 18:15 UTC.
  const shop = await openShop(server, {timeZone: 'Asia/Kathmandu'});
  await shop.void(await shop.buy(shop.line('1', '1')));
  const march = await activityOf(shop);
  server.clock.set('2027-03-31T18:15:00Z');
  await shop.buy(shop.line('1', '1'));
  expect(await activityOf(shop, {to: '2027-03-31'})).toEqual(march);

  await server.sql(
    'update documents set created_at = $2, voided_at = case when voided_at is not null then $2::timestamptz end where company_id = $1',
    [shop.company.id, march[2].at],
  );
  const paged = [];
  let cursor;
  do {
    const page = await shop.owner.listActivity({query: {limit: 1, cursor}});
    paged.push(...page.items);
    cursor = page.next;
  } while (cursor);
  expect(paged).toHaveLength(march.length + 1);
  expect(paged).toEqual(await activityOf(shop));
});

test('staff, settings and card balances are kept too', async () => {
  const shop = await openShop(server);
  const {owner} = shop;
  const card = await owner.createMemberCard({
    body: {cardNo: '7', holder: 'Ana'},
  });
  await owner.adjustMemberCard({
    params: {id: card.id},
    body: {id: randomUUID(), amount: '5', note: 'Birthday'},
  });
  await owner.updateStaff({
    params: {id: shop.sales.staffId},
    body: {roles: ['sales', 'bookkeeper']},
  });
  await owner.updateCompany({body: {waiveLimit: '50'}});
  await shop.configure('sale', {allowNegative: true});
  await owner.closeBooks({body: {closedThrough: '2026-12-31'}});

  const events = await activityOf(shop, {limit: 5});
  expect(events.map(({name, fields}) => [name, ...fields])).toEqual([
    [
      'Harbour Wholesale',
      {field: 'closedThrough', before: null, after: '2026-12-31'},
    ],
    ['sale', {field: 'allowNegative', before: false, after: true}],
    [
      'Harbour Wholesale',
      {field: 'waiveLimit', before: '1.00', after: '50.00'},
    ],
    [
      'Sam',
      {field: 'roles', before: ['sales'], after: ['sales', 'bookkeeper']},
    ],
    ['Ana', {field: 'balance', before: '0.00', after: '5.00'}],
  ]);
  expect(events[4].note).toBe('Birthday');
  expect(await activityOf(shop, {about: 'settings', limit: 4})).toEqual(
    events.slice(0, 4),
  );
});

test('every route that changes a company shows in Activity', async () => {
  const company = await tradingCompany(server);
  const changing = sampleCalls(company.ids).filter(
    ({route}) =>
      routes[route].method !== 'GET' &&
      routes[route].access !== 'user' &&
      !routes[route].changesNothing,
  );
  // These samples are previews, only send mail, or set what is already so.
  const idle = /^(import|mail|updateStaff|addAddress|closeBooks)/;
  const unseen = new Set(
    changing.map(({route}) => route).filter(route => !idle.test(route)),
  );
  let [newest] = await activityOf(company);
  for (const {route, request} of changing) {
    await company.owner.send(route, request);
    const before = newest;
    [newest] = await activityOf(company, {limit: 1});
    if (newest.id !== before.id) unseen.delete(route);
  }
  expect([...unseen]).toEqual([]);
});
