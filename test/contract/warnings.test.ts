import {expect, test} from 'vitest';
import {allPages} from '../../dev/demo/client';
import {openShop} from '../support/shop';
import {onBothServers} from './servers';

const open = async (client, query = {}) =>
  (await client.listWarnings({query})).items;

onBothServers((server, testOnPostgres) => {
  async function shopWithCreditDays(creditDays, settings?) {
    const shop = await openShop(server, settings);
    const setTerms = body =>
      shop.owner.updatePartner({params: {id: shop.customer.id}, body});
    await setTerms({creditDays});
    await shop.buy(shop.line('100', '1'), {date: '2027-01-01'});
    return {
      ...shop,
      setTerms,
      receive: amount =>
        shop.post('receipt', [{amount}], {
          partnerId: shop.customer.id,
          accountId: shop.till.id,
        }),
      overdue: async () => (await open(shop.owner))[0]?.figure,
    };
  }

  test('low stock raises one warning, which follows the stock and resolves itself', async () => {
    const shop = await openShop(server);
    const {owner, product, buy, sell, line} = shop;
    await buy(line('6', '5'));
    await owner.updateProduct({
      params: {id: product.id},
      body: {minStock: '5'},
    });
    expect(await open(owner)).toEqual([]);

    const sale = await sell(line('2', '8'));
    const [warning] = await open(owner);
    expect(warning).toMatchObject({
      id: expect.any(String),
      kind: 'low_stock',
      refId: product.id,
      message: 'Tea: 4 each in stock, below the minimum of 5',
      createdAt: server.now,
      name: 'Tea',
      figure: '4.000',
      limit: '5.000',
      unit: 'each',
    });
    await sell(line('1', '8'));
    expect(await open(owner)).toMatchObject([
      {id: warning.id, figure: '3.000'},
    ]);
    await shop.void(sale);
    expect(await open(owner)).toEqual([]);
  });

  testOnPostgres('a warning gives its product’s spec', async () => {
    const {owner, product} = await openShop(server);
    await owner.updateProduct({
      params: {id: product.id},
      body: {minStock: '5', spec: 'Green'},
    });
    expect(await open(owner)).toMatchObject([{name: 'Tea', spec: 'Green'}]);
  });

  test('limits apply to the total across warehouses, from the moment they change', async () => {
    const {owner, product, buy, line} = await openShop(server);
    const van = await owner.createWarehouse({body: {name: 'Van'}});
    await buy(line('6', '5'));
    await buy(line('6', '5'), {warehouseId: van.id});
    const after = async body => {
      await owner.updateProduct({params: {id: product.id}, body});
      return (await open(owner)).map(({kind}) => kind);
    };
    expect(await after({minStock: '12', maxStock: '12'})).toEqual([]);
    expect(await after({minStock: null, maxStock: '11'})).toEqual([
      'over_stock',
    ]);
    expect(await after({minStock: '13', maxStock: null})).toEqual([
      'low_stock',
    ]);
    expect(await after({active: false})).toEqual([]);
  });

  test('a sale’s own payment and returns settle it, and the rest settles the oldest debt', async () => {
    const shop = await shopWithCreditDays(30);
    const {sell, takeBack, line, receive, overdue, setTerms} = shop;
    const old = await sell(line('10', '10'), {date: '2027-02-01'});
    const recent = await sell(line('10', '10'), {
      date: '2027-03-10',
      paid: '40',
    });
    expect(await overdue()).toBe('100.00');
    await takeBack(line('1', '10'), {sourceId: recent.id});
    expect(await overdue()).toBe('100.00');
    await takeBack(line('1', '10'), {sourceId: old.id});
    await takeBack(line('1', '10'));
    expect(await overdue()).toBe('80.00');
    const receipt = await receive('85');
    expect(await overdue()).toBeUndefined();
    await shop.void(receipt);
    expect(await overdue()).toBe('80.00');
    // A bill keeps the due date that it was printed with.
    await setTerms({creditDays: null});
    expect(await overdue()).toBe('80.00');
  });

  test('a debt falls overdue when the company’s day turns, with nothing posted', async () => {
    const {sell, line, overdue} = await shopWithCreditDays(1, {
      timeZone: 'Asia/Shanghai',
    });
    await sell(line('1', '10'), {date: '2027-03-14'});
    await sell(line('1', '7'), {date: '2027-03-16'});
    server.now = '2027-03-15T15:59:00Z';
    expect(await overdue()).toBeUndefined();
    server.now = '2027-03-15T16:00:00Z';
    expect(await overdue()).toBe('10.00');
  });

  test('a receipt dated tomorrow resolves a warning when that day comes', async () => {
    const {sell, post, line, customer, till, overdue} =
      await shopWithCreditDays(0);
    await sell(line('1', '10'), {date: '2027-03-01'});
    await post('receipt', [{amount: '10'}], {
      date: '2027-03-16',
      partnerId: customer.id,
      accountId: till.id,
    });
    expect(await overdue()).toBe('10.00');
    server.now = '2027-03-16T12:00:00Z';
    expect(await overdue()).toBeUndefined();
  });

  test('one customer’s overdue debt is found among namesakes', async () => {
    const {owner, customer, setTerms} = await shopWithCreditDays(0);
    await setTerms({openingReceivable: '5'});
    await owner.createPartner({
      body: {
        name: customer.name,
        kind: 'customer',
        creditDays: 0,
        openingReceivable: '9',
      },
    });
    server.now = '2027-03-16T12:00:00Z';
    expect(await open(owner)).toHaveLength(2);
    expect(await open(owner, {partnerId: customer.id})).toMatchObject([
      {figure: '5.00'},
    ]);
  });

  test('an opening balance ages from the day it was entered', async () => {
    const {setTerms, overdue} = await shopWithCreditDays(0);
    await setTerms({openingReceivable: '500'});
    expect(await overdue()).toBeUndefined();
    server.now = '2027-03-16T12:00:00Z';
    await setTerms({openingReceivable: '50'});
    expect(await overdue()).toBe('50.00');
  });

  test('warnings are counted, filtered and paged, and debts are kept from the warehouse', async () => {
    const {owner, sales, warehouse, addProduct, sell, line} =
      await shopWithCreditDays(0);
    await sell(line('1', '10'), {date: '2027-03-01'});
    for (const name of ['Cola', 'Beans', 'Dates'])
      await addProduct(name, {minStock: '1'});
    const names = warnings => warnings.map(({name}) => name);

    const replies = await Promise.all(
      [sales, warehouse, owner].map(by => by.listWarnings({query: {limit: 1}})),
    );
    expect(replies.map(({counts}) => counts)).toEqual(
      [1, 0, 1].map(overdue => ({low_stock: 3, over_stock: 0, overdue})),
    );
    expect(names(await allPages(owner.listWarnings, 1))).toEqual([
      'Harbour Café',
      'Beans',
      'Cola',
      'Dates',
    ]);
    expect(names(await open(owner, {q: 'col'}))).toEqual(['Cola']);
    expect(names(await open(owner, {kind: 'overdue'}))).toEqual([
      'Harbour Café',
    ]);
    expect(await open(warehouse, {kind: 'overdue'})).toEqual([]);
  });

  testOnPostgres(
    'reorders go to the last supplier, in the last unit and at the last price',
    async () => {
      const shop = await openShop(server);
      const {warehouse, supplier, addProduct, buy, line} = shop;
      const cola = await addProduct('Cola', {
        minStock: '48',
        maxStock: '100',
        packs: [{unit: 'case', factor: '24'}],
      });
      const salt = await addProduct('Salt', {minStock: '5', costPrice: '0.3'});
      const other = await warehouse.createPartner({
        body: {name: 'Other', kind: 'supplier'},
      });
      const productId = cola.id;
      const sugar = await addProduct('Sugar', {minStock: '5'});
      await buy([
        line('1', '9.60', {productId, unit: 'case', discount: '0.1'}),
        line('1', '0', {productId}),
      ]);
      await buy(line('1', '0.5', {productId}), {
        partnerId: other.id,
        date: '2027-01-01',
      });
      await shop.void(
        await buy(line('1', '0.6', {productId}), {partnerId: other.id}),
      );
      await buy(
        [
          line('1', '2', {productId: sugar.id, discount: '0.05'}),
          line('1', '1', {productId}),
        ],
        {partnerId: null, paid: '2.90'},
      );

      expect((await warehouse.listReorders()).items).toEqual([
        {
          partnerId: supplier.id,
          lines: [
            {
              productId,
              qty: '3.000',
              unit: 'case',
              factor: '24.000',
              price: '9.6000',
              discount: '0.100',
            },
          ],
        },
        {
          partnerId: null,
          lines: [
            {
              productId: salt.id,
              qty: '5.000',
              unit: 'each',
              factor: '1.000',
              price: '0.3000',
              discount: '0.000',
            },
            expect.objectContaining({
              productId: sugar.id,
              price: '2.0000',
              discount: '0.050',
            }),
          ],
        },
      ]);
    },
  );
});
