import {expect, test} from 'vitest';
import {allPages} from '../../dev/demo/client';
import {openShop} from '../support/shop';
import {onBothServers, TODAY} from './servers';

// Only the real server keeps last prices and price lists, and they have tests of their own.
const sizes = ({lastPrices, priceLists, ...page}) =>
  Object.fromEntries(
    Object.entries(page)
      .filter(([, rows]) => Array.isArray(rows) && rows.length > 0)
      .map(([list, rows]) => [list, rows.length]),
  );

onBothServers((server, testOnPostgres) => {
  test('stock is listed by product and warehouse, with costs for those who may see them', async () => {
    const {owner, sales, product, store, addProduct, buy, line} =
      await openShop(server);
    const van = await owner.createWarehouse({body: {name: 'Van'}});
    const cola = await addProduct('Cola');
    await buy([
      line('12', '10'),
      line('1', '0'),
      line('5', '1', {productId: cola.id}),
    ]);
    await buy(line('2', '3'), {warehouseId: van.id});

    const query = {q: 'te', warehouseId: store.id};
    const level = {
      productId: product.id,
      warehouseId: store.id,
      qty: '13.000',
      updatedAt: server.now,
      reserved: '0.000',
      incoming: '0.000',
    };
    expect((await sales.listStock({query})).items).toEqual([level]);
    expect((await owner.listStock({query})).items).toEqual([
      {...level, avgCost: '9.2308', value: '120.000000'},
    ]);
    const all = await allPages(owner.listStock, 1);
    expect(all.map(({productId}) => productId)).toEqual([
      cola.id,
      product.id,
      product.id,
    ]);
  });

  testOnPostgres(
    'movements are those of standing documents, newest first, as now valued',
    async () => {
      const shop = await openShop(server);
      const {owner, sales, buy, sell, line} = shop;
      const mistake = await buy(line('10', '500'));
      const sale = await sell([line('1', '8'), line('3', '8')]);
      const purchase = await buy(line('10', '5'), {date: '2027-03-01'});
      await shop.void(mistake);

      const params = {id: shop.product.id};
      expect(
        await allPages(page => owner.listMovements({params, ...page}), 1),
      ).toMatchObject([
        {number: sale.number, date: TODAY, qty: '-4.000', value: '-20.000000'},
        {
          number: purchase.number,
          date: '2027-03-01',
          qty: '10.000',
          value: '50.000000',
        },
      ]);
      const [sold, bought] = (await sales.listMovements({params})).items;
      expect(sold.documentId).toBe(sale.id);
      expect(bought).toEqual({
        type: 'purchase',
        documentId: null,
        number: null,
        date: '2027-03-01',
        warehouseId: shop.store.id,
        otherWarehouseName: null,
        partnerName: null,
        staffName: null,
        reason: null,
        note: null,
        qty: '10.000',
        balance: '10.000',
      });
    },
  );

  test('a phone pulls the whole catalogue once, and then only what changed', async () => {
    const {owner, buy, line, configure} = await openShop(server);
    const first = await owner.pullChanges();
    expect(first).toMatchObject({reset: false, remaining: 0});
    expect(sizes(first)).toEqual({
      warehouses: 1,
      accounts: 1,
      categories: 6,
      entryConfigs: 12,
      staff: 4,
      partners: 2,
      products: 1,
    });

    await buy(line('10', '5'), {paid: '20'});
    await configure('sale', {allowNegative: true});
    const second = await owner.pullChanges({query: {cursor: first.cursor}});
    expect(sizes(second)).toEqual({
      accounts: 1,
      entryConfigs: 12,
      partners: 1,
      stock: 1,
    });
    expect(second).toMatchObject({
      reset: false,
      accounts: [{balance: '-20.00'}],
      partners: [{payable: '30.00'}],
      // A phone works these two out from its orders.
      stock: (await owner.listStock()).items.map(
        ({reserved, incoming, ...level}) => level,
      ),
    });
    expect(
      sizes(await owner.pullChanges({query: {cursor: second.cursor}})),
    ).toEqual({entryConfigs: 12});
  });

  test('a phone starts again when its roles change or its cursor means nothing', async () => {
    const {owner, bookkeeper, buy, line} = await openShop(server);
    await buy(line('10', '5'));
    const {cursor} = await bookkeeper.pullChanges();
    await owner.updateStaff({
      params: {id: bookkeeper.staffId},
      body: {roles: ['sales']},
    });
    const page = await bookkeeper.pullChanges({query: {cursor}});
    expect(page).toMatchObject({
      reset: true,
      products: [{name: 'Tea'}],
      stock: [{qty: '10.000'}],
    });
    expect(JSON.stringify({...page, cursor: ''})).not.toMatch(
      /cost|value|payable|balance/i,
    );
    expect(
      await owner.pullChanges({query: {cursor: 'nonsense'}}),
    ).toMatchObject({reset: true, products: [{name: 'Tea'}]});
  });
});
