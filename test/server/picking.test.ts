import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {openOrderShop} from '../support/orderShop';
import {readPdf} from '../support/pdf';
import {serverForFile} from '../support/serverForFile';

const server = serverForFile();

/** 100 of Tea in the store, orders for 15 and 5, and a van that is the seller's own. */
async function shopWithVan() {
  const shop = await openOrderShop(server);
  const van = await shop.owner.createWarehouse({body: {name: 'Van'}});
  const {staff: driver} = await shop.sales.me();
  await shop.owner.updateStaff({
    params: {id: driver.id},
    body: {ownWarehouseId: van.id},
  });
  await shop.buy(shop.line('100', '5'));
  const orders = [
    await shop.order(shop.line('15', '8')),
    await shop.order(shop.line('5', '8')),
  ];
  const loading = (qty = '20', header = {}) => ({
    body: {
      orderIds: orders.map(({id}) => id),
      transfer: shop.request('transfer', [{productId: shop.product.id, qty}], {
        warehouseId: shop.store.id,
        toWarehouseId: van.id,
        ...header,
      }),
    },
  });
  const levels = async () =>
    [await shop.stock(), await shop.stock(van)].map(
      level =>
        `${+(level?.qty ?? 0)} held, ${+(level?.reserved ?? 0)} reserved`,
    );
  const load = (call = loading()) => shop.warehouse.loadOrders(call);
  return {...shop, van, driver, orders, loading, load, levels};
}

test('what is reserved goes into the van with its goods, and is delivered from there', async () => {
  const shop = await shopWithVan();
  const call = shop.loading();
  const transfer = await shop.load(call);
  expect((await shop.load(call)).number).toBe(transfer.number);
  expect(await shop.levels()).toEqual([
    '80 held, 0 reserved',
    '20 held, 20 reserved',
  ]);
  expect(await shop.rereadOrder(shop.orders[0])).toMatchObject({
    warehouseName: 'Van',
    driverId: shop.driver.id,
    revision: 2,
  });

  await shop.deliver(shop.orders[0], {qty: '15'}, {}, shop.sales);
  expect(await shop.levels()).toEqual([
    '80 held, 0 reserved',
    '5 held, 5 reserved',
  ]);
});

test('an order is given only to someone who can deliver it, and keeps a driver whose roles change', async () => {
  const shop = await shopWithVan();
  const [given, loaded] = shop.orders;
  const driverId = shop.driver.id;
  await shop.edit(given, {driverId});
  await shop.owner.updateStaff({
    params: {id: driverId},
    body: {roles: ['bookkeeper']},
  });

  const refused = {error: {fields: {driverId: 'wrong_kind'}}};
  await expect(shop.edit(loaded, {driverId})).rejects.toMatchObject(refused);
  await expect(
    shop.order(shop.line('1', '8'), {driverId}),
  ).rejects.toMatchObject(refused);
  expect(await shop.edit(given, {note: 'Back door'})).toMatchObject({driverId});
  await shop.load();
  expect(await shop.rereadOrder(loaded)).toMatchObject({
    warehouseName: 'Van',
    driverId: null,
  });
});

test('of two loadings at once one posts, and the other names the orders', async () => {
  const shop = await shopWithVan();
  const tries = await Promise.allSettled([shop.load(), shop.load()]);
  expect(tries.filter(({status}) => status === 'rejected')).toMatchObject([
    {reason: {error: {numbers: shop.orders.map(o => o.number)}}},
  ]);
  await expect(
    shop.load(shop.loading('100', {waitedSeconds: 0.001})),
  ).rejects.toMatchObject({code: 'already_loaded'});
  expect(await shop.stock(shop.van)).toMatchObject({qty: '20.000'});
});

test('a refused transfer moves no order, and a void takes them back just once', async () => {
  const shop = await shopWithVan();
  const before = await shop.levels();
  await expect(shop.load(shop.loading('101'))).rejects.toMatchObject({
    code: 'insufficient_stock',
  });
  expect(await shop.levels()).toEqual(before);

  const first = await shop.load();
  await shop.void(first);
  expect(await shop.levels()).toEqual(before);
  await shop.load();
  await shop.void(first);
  expect((await shop.levels())[1]).toBe('20 held, 20 reserved');
});

test('an order that was delivered meanwhile refuses a loading, unless the van has left', async () => {
  const shop = await shopWithVan();
  await shop.deliver(shop.orders[1], {qty: '5'});
  await expect(shop.load()).rejects.toMatchObject({
    error: {numbers: [shop.orders[1].number]},
  });
  await shop.load(shop.loading('20', {waitedSeconds: 0.001}));
  expect(await shop.levels()).toEqual([
    '75 held, 0 reserved',
    '20 held, 15 reserved',
  ]);
});

test('settling the van sends the undelivered orders back with their goods', async () => {
  const shop = await shopWithVan();
  await shop.load();
  await shop.deliver(shop.orders[0], {qty: '15'});
  await shop.owner.settleVan({
    body: {
      id: randomUUID(),
      warehouseId: shop.van.id,
      toWarehouseId: shop.store.id,
      lines: [{productId: shop.product.id, countedQty: '5', backQty: '5'}],
    },
  });
  expect(await shop.levels()).toEqual([
    '85 held, 5 reserved',
    '0 held, 0 reserved',
  ]);
});

test('the PDF sums the orders by shelf, with the batches to take and no prices', async () => {
  const shop = await openOrderShop(server);
  const milk = await shop.addProduct('Milk', {
    unit: 'carton',
    shelf: 'B2',
    dated: true,
    packs: [{unit: 'case', factor: '12'}],
  });
  const line = (qty, fields?) =>
    shop.line(qty, '7.77', {productId: milk.id, ...fields});
  await shop.buy([
    line('10', {expiresOn: '2090-03-01', lot: 'L1'}),
    line('40', {expiresOn: '2090-04-01'}),
  ]);
  const orders = [
    await shop.order([shop.line('2', '7.77'), line('1', {unit: 'case'})]),
    await shop.order(line('15')),
  ];
  const {text} = await readPdf(
    await shop.warehouse.makePickingListPdf({
      body: {orderIds: orders.map(({id}) => id), locale: 'en-GB'},
    }),
  );
  expect(text).toMatch(
    /B2 Milk Milk 10 carton: Exp 1 Mar 2090 Lot L1 17 carton: Exp 1 Apr 2090 2 case \+ 3 carton 27 carton.*Stock is 2 each short/,
  );
  expect(text).toContain(orders[1].number);
  expect(text).not.toContain('7.77');
});

test('Reorder counts what is reserved, coming and selling, and stops once it is ordered', async () => {
  const shop = await openOrderShop(server);
  const cola = await shop.addProduct('Cola', {
    unit: 'can',
    packs: [{unit: 'case', factor: '24'}],
    purchaseUnit: 'case',
    supplierId: shop.supplier.id,
  });
  const line = (qty, price, unit?) =>
    shop.line(qty, price, {productId: cola.id, unit});
  const suggested = async (days = 14) =>
    (await shop.warehouse.listReorders({query: {days}})).items;
  await shop.buy(line('124', '0.50'));
  await shop.sell(line('84', '1'));
  expect(await suggested()).toEqual([]);

  await shop.order(line('15', '1'));
  await shop.orderIn(line('1', '12', 'case'));
  // A new product is judged on 14 days: 6 a day. 84 are wanted and 49 are free.
  expect(await suggested()).toMatchObject([
    {
      partnerId: shop.supplier.id,
      lines: [
        {
          qty: '2.000',
          unit: 'case',
          price: '12.0000',
          reason: {
            cause: 'sales',
            onHand: '40.000',
            reserved: '15.000',
            incoming: '24.000',
            perDay: '6.000',
            wanted: '84.000',
          },
        },
      ],
    },
  ]);
  expect(await suggested(7)).toEqual([]);
  await shop.orderIn(line('2', '12', 'case'));
  expect(await suggested()).toEqual([]);
});
