import {beforeAll, expect, test} from 'vitest';
import {ago} from '../support/ago';
import {allPages} from '../../dev/demo/client';
import {openOrderShop} from '../support/orderShop';
import {refusal} from '../support/refusal';
import {serverForFile} from '../support/serverForFile';
import {openShop} from '../support/shop';

const server = serverForFile();
let shop, van, params, returned;

// Entered in another order than they happened.
beforeAll(async () => {
  shop = await openShop(server);
  const {owner, line, store} = shop;
  params = {id: shop.product.id};
  van = await owner.createWarehouse({body: {name: 'Van'}});
  await owner.setOpeningStock({
    params,
    body: {warehouseId: store.id, qty: '5', unitCost: '2'},
  });
  await shop.buy(line('20', '2'), {date: ago(10)}, shop.warehouse);
  const mistake = await shop.sell(line('9', '4'));
  await shop.count({countedQty: '15'}, {note: 'Top shelf'});
  await shop.post('transfer', [line('4')], {
    warehouseId: store.id,
    toWarehouseId: van.id,
  });
  await shop.post('write_off', [line('1')], {
    warehouseId: van.id,
    reason: 'lost',
  });
  await shop.void(mistake);
  await shop.sell(line('6', '4'), {replacesId: mistake.id});
  const sale = await shop.sell(line('3', '4'), {date: ago(6)}, shop.sales);
  returned = await shop.takeBack(
    [line('1', '4'), line('2', '4', {damaged: true})],
    {sourceId: sale.id},
    shop.sales,
  );
});

const card = (query = {}, by = shop.owner, limit = 50) =>
  allPages(
    page => by.listMovements({params, query: {...query, ...page.query}}),
    limit,
  );
const inBrief = rows =>
  rows.map(({type, qty, balance}) => `${type} ${+qty} = ${+balance}`);

test.each([1, 2, 3, 50])(
  'the balance runs in the order of the books, in pages of %i',
  async limit => {
    expect(inBrief(await card({}, shop.owner, limit))).toEqual([
      'write_off -2 = 15',
      'sale_return 3 = 17',
      'write_off -1 = 14',
      'transfer 4 = 15',
      'transfer -4 = 11',
      'count -1 = 15',
      'sale -6 = 16',
      'sale -3 = 22',
      'purchase 20 = 25',
      'opening 5 = 5',
    ]);
  },
);

test('a warehouse and a range have their own balances', async () => {
  expect(inBrief(await card({warehouseId: van.id}))).toEqual([
    'write_off -1 = 3',
    'transfer 4 = 4',
  ]);
  const range = {from: ago(10), to: ago(6)};
  expect(inBrief(await card(range, shop.owner, 1))).toEqual([
    'sale -3 = 22',
    'purchase 20 = 25',
  ]);
  const reversed = card({from: range.to, to: range.from});
  expect((await refusal(reversed)).fields).toEqual({to: 'reversed_range'});
});

test('each role is told only of the documents that it reads', async () => {
  const untold = {documentId: null, partnerName: null, staffName: null};
  expect(await card()).toMatchObject([
    {reason: 'damaged', partnerName: 'Harbour Café', value: '-4.000000'},
    {reason: null, staffName: 'Sam'},
    {reason: 'lost'},
    {otherWarehouseName: shop.store.name},
    {otherWarehouseName: 'Van'},
    {note: 'Top shelf'},
    {},
    {},
    {partnerName: 'Hill Estate', staffName: 'Wen'},
    {date: null, staffName: 'Olivia'},
  ]);

  const [damaged, takenBack] = await card({}, shop.warehouse);
  expect(damaged).toMatchObject({...untold, number: returned.number});
  expect(takenBack).toMatchObject({...untold, number: null});

  const sellers = await card({}, shop.sales);
  expect(sellers[0]).toMatchObject({documentId: returned.id});
  expect(sellers[2]).toMatchObject({...untold, reason: null});
  expect(JSON.stringify(sellers)).not.toMatch(/value|Hill|Wen|shelf/);
});

test('the export runs oldest first, and hides what the screen hides', async () => {
  const linesFor = async by =>
    Buffer.from(await by.exportMovements({params, query: {format: 'csv'}}))
      .toString()
      .trim()
      .split(/\r?\n/);
  const owners = await linesFor(shop.owner);
  expect(owners.at(-10)).toMatch(/^,Opening stock,.*,5,5,10\.00$/);
  expect(owners.at(-1)).toMatch(/Sam,Damaged,,-2,15,-4\.00$/);
  const sellers = await linesFor(shop.sales);
  expect(sellers.at(-1)).toMatch(/,-2,15$/);
  expect(sellers.join()).not.toMatch(/Value|Hill|Wen|shelf|Lost/);
});

test('a keeper sees the customer of a sale that delivered an order, and of no other', async () => {
  const {buy, sell, order, deliver, line, product, warehouse} =
    await openOrderShop(server);
  await buy(line('9', '1'));
  await sell(line('1', '2'));
  await deliver(await order(line('2', '2')), {qty: '2'});
  const {items} = await warehouse.listMovements({params: {id: product.id}});
  expect(items.map(row => row.partnerName)).toEqual([
    'Harbour Café',
    null,
    'Hill Estate',
  ]);
});
