import {beforeAll, expect, test} from 'vitest';
import {ago} from '../../support/ago';
import {wholeReport} from '../../support/reports';
import {serverForFile} from '../../support/serverForFile';
import {openShop} from '../../support/shop';

const server = serverForFile();
let shop, van, group;

// The last 90 days, with today, begin 89 days ago.
beforeAll(async () => {
  shop = await openShop(server);
  const {owner, line, addProduct} = shop;
  van = await owner.createWarehouse({body: {name: 'Van'}});
  group = await owner.createProductGroup({body: {name: 'Odd'}});
  const of = async (name, fields?) => ({
    productId: (await addProduct(name, fields)).id,
  });
  const [gin, urn, jam, oat, nut] = [
    await of('Gin'),
    await of('Urn', {groupId: group.id}),
    await of('Jam'),
    await of('Oat'),
    await of('Nut'),
  ];
  await shop.buy(
    [line('100', '1'), line('10', '7', gin), line('2', '50', urn)],
    {date: ago(180)},
  );
  await shop.sell([line('20', '2'), line('1', '9', gin)], {date: ago(90)});
  await shop.sell(line('50', '2'), {date: ago(89)});
  await shop.takeBack(line('5', '2'), {date: ago(5)});
  await shop.void(await shop.sell(line('1', '60', urn)));
  await shop.buy([line('30', '1', jam), line('1', '1', oat)], {
    date: ago(19),
  });
  await shop.sell([line('10', '2', jam), line('1', '2', oat)], {
    date: ago(2),
  });
  await shop.post('transfer', [line('5', undefined, jam)], {
    date: ago(1),
    warehouseId: shop.store.id,
    toWarehouseId: van.id,
  });
  await owner.setOpeningStock({
    params: {id: nut.productId},
    body: {warehouseId: shop.store.id, qty: '4', unitCost: '1'},
  });
});

async function slowStock(query = {}) {
  const {rows, totals} = await wholeReport(shop.warehouse, 'slow-stock', query);
  const brief = ({productName, lastSold, daysUnsold, daysOfCover, value}) =>
    `${productName} ${lastSold} ${daysUnsold} ${daysOfCover} ${value}`;
  return {rows: rows.map(brief), totals};
}

test('stock is listed slowest first, with what was never sold', async () => {
  expect(await slowStock({limit: 2})).toEqual({
    rows: [
      'Nut null 180 999 4.00',
      'Urn null 180 999 100.00',
      `Gin ${ago(90)} 90 999 63.00`,
      // 45 in 90 days, and 35 are left.
      `Tea ${ago(89)} 89 70 35.00`,
      // 10 in its 20 days, and 20 are left.
      `Jam ${ago(2)} 2 40 20.00`,
    ],
    totals: {value: '222.00', notSelling: '167.00', neverSold: '104.00'},
  });
});

test('it is narrowed to a warehouse, a group or an earlier day', async () => {
  const rows = async query => (await slowStock(query)).rows;
  expect(await rows({warehouseId: van.id})).toEqual(['Jam null 1 999 5.00']);
  expect(await rows({groupId: group.id})).toEqual(['Urn null 180 999 100.00']);
  expect(
    await rows({to: ago(90), sort: 'daysOfCover', order: 'asc', limit: 1}),
  ).toEqual([
    `Tea ${ago(90)} 0 360 80.00`,
    `Gin ${ago(90)} 0 810 63.00`,
    'Nut null 90 999 4.00',
    'Urn null 90 999 100.00',
  ]);
});

test('its export has every figure', async () => {
  const file = await shop.owner.exportReport({
    params: {name: 'slow-stock'},
    query: {format: 'csv'},
  });
  expect(Buffer.from(file).toString()).toContain(
    `Tea,Tea,each,${ago(89)},35,89,70,35.00`,
  );
});
