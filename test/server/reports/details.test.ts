import {beforeAll, expect, test} from 'vitest';
import {wholeReport} from '../../support/reports';
import {serverForFile} from '../../support/serverForFile';
import {openShop} from '../../support/shop';

const server = serverForFile();
const on = (day: number) => ({date: `2025-03-0${day}`});
const ids = {};
let owner;

beforeAll(async () => {
  const shop = await openShop(server);
  const {buy, sell, takeBack, sendBack, count, post, line} = shop;
  const {customer, supplier, till, store, product} = shop;
  ({owner} = shop);
  const category = (name, kind) => owner.createCategory({body: {name, kind}});
  for (const [name, {id}] of Object.entries({
    customer,
    supplier,
    till,
    store,
    tea: product,
    rice: await shop.addProduct('Rice'),
    van: await owner.createWarehouse({body: {name: 'Van'}}),
    bank: await owner.createAccount({
      body: {name: 'Bank', openingBalance: '500'},
    }),
    haulage: await category('Haulage', 'expense'),
    power: await category('Power', 'expense'),
    scrap: await category('Scrap', 'income'),
  }))
    ids[name] = id;
  for (const {id} of [customer, supplier])
    await owner.updatePartner({params: {id}, body: {creditDays: 5}});
  const rice = {productId: ids.rice};
  const inCash = {accountId: till.id};
  const toSupplier = {accountId: ids.bank, partnerId: supplier.id};

  await buy([line('10', '5'), line('20', '2', rice)], {...on(1), paid: '10'});
  const sale = await sell(line('4', '8'), {...on(2), paid: '12'});
  await sell(line('5', '3', rice), {...on(2), partnerId: null, paid: '15'});
  await post('transfer', [{...rice, qty: '6'}], {
    ...on(3),
    warehouseId: store.id,
    toWarehouseId: ids.van,
  });
  await takeBack(line('1', '8'), {...on(3), sourceId: sale.id});
  await sendBack(line('2', '5'), on(4));
  await post(
    'general_expense',
    [
      {categoryId: ids.haulage, amount: '25'},
      {categoryId: ids.power, amount: '9'},
    ],
    {...on(4), ...toSupplier, paid: '4'},
  );
  await post('cash_expense', [{categoryId: ids.power, amount: '3'}], {
    ...on(5),
    ...inCash,
  });
  await post('receipt', [{categoryId: ids.scrap, amount: '40'}], {
    ...on(5),
    ...inCash,
  });
  await post('payment', [{amount: '50'}], {...on(6), ...toSupplier});
  await post('fund_transfer', [{amount: '30'}], {
    ...on(6),
    ...inCash,
    toAccountId: ids.bank,
  });
  await count([{countedQty: '4'}, {...rice, countedQty: '9'}], on(7));
  await count({...rice, countedQty: '8'}, {...on(8), warehouseId: ids.van});
  await sell(line('1', '9'), on(8));
  await shop.void(await sell(line('1', '99'), {...on(8), paid: '9'}));
});

/** A report of 1 to 9 March, read a row to a page, with each row cut down to some columns. */
async function table(name, columns, query = {}) {
  const {rows, ...rest} = await wholeReport(owner, name, {
    from: on(1).date,
    to: on(9).date,
    limit: 1,
    ...query,
  });
  const cells = row => columns.split(' ').map(column => row[column] ?? '-');
  return {...rest, rows: rows.map(row => cells(row).join(' '))};
}

test('stock is valued by product, in one warehouse or all, on any day', async () => {
  const held = query => table('stock-value', 'productName qty value', query);
  expect(await held({})).toEqual({
    rows: ['Rice 17.000 34.00', 'Tea 3.000 15.00'],
    totals: {qty: '20.000', value: '49.00'},
    chart: [
      {label: 'Rice', value: '34.00'},
      {label: 'Tea', value: '15.00'},
    ],
  });
  expect((await held({warehouseId: ids.van})).rows).toEqual([
    'Rice 8.000 16.00',
  ]);
  expect((await held({to: on(3).date, productId: ids.tea})).rows).toEqual([
    'Tea 7.000 35.00',
  ]);
});

test('count differences leave out the lines that were right', async () => {
  const found = query =>
    table('count-differences', 'productName warehouseName qty value', query);
  const tea = expect.stringMatching(/^Tea .+ -1.000 -5.00$/);
  expect(await found({})).toMatchObject({
    rows: ['Rice Van 2.000 4.00', tea],
    totals: {qty: '1.000', value: '-1.00'},
  });
  for (const query of [
    {warehouseId: ids.store},
    {productId: ids.tea},
    {to: on(7).date},
  ])
    expect((await found(query)).rows).toEqual([tea]);
});

test('expenses are listed line by line', async () => {
  const spent = query =>
    table('expense-detail', 'categoryName partnerName amount', query);
  const rows = [
    'Power - 3.00',
    'Haulage Hill Estate 25.00',
    'Power Hill Estate 9.00',
  ];
  expect(await spent({})).toMatchObject({rows, totals: {amount: '37.00'}});
  expect((await spent({partnerId: ids.supplier})).rows).toEqual(rows.slice(1));
  expect((await spent({categoryId: ids.power, sort: 'amount'})).rows).toEqual([
    rows[2],
    rows[0],
  ]);
});

test('income lists sales, returns and other income', async () => {
  const earned = query =>
    table('income-detail', 'type categoryName amount', query);
  expect(await earned({order: 'asc'})).toMatchObject({
    rows: [
      'sale - 32.00',
      'sale - 15.00',
      'sale_return - -8.00',
      'receipt Scrap 40.00',
      'sale - 9.00',
    ],
    totals: {amount: '88.00'},
  });
  expect((await earned({partnerId: ids.customer})).totals).toEqual({
    amount: '33.00',
  });
});

test('a partner’s statement opens at the balance before its first day', async () => {
  const statement = (name, partnerId) =>
    table(name, 'type added settled balance', {partnerId, from: on(3).date});
  expect(await statement('customer-statement', ids.customer)).toMatchObject({
    rows: ['sale_return -8.00 0.00 12.00', 'sale 9.00 0.00 21.00'],
    totals: {
      opening: '20.00',
      added: '1.00',
      settled: '0.00',
      balance: '21.00',
    },
  });
  expect(await statement('supplier-statement', ids.supplier)).toMatchObject({
    rows: [
      'purchase_return -10.00 0.00 70.00',
      'general_expense 34.00 4.00 100.00',
      'payment 0.00 50.00 50.00',
    ],
    totals: {
      opening: '80.00',
      added: '24.00',
      settled: '54.00',
      balance: '50.00',
    },
  });
});

test('an account’s statement has each document that moved its money', async () => {
  const statement = accountId =>
    table('account-statement', 'type in out balance', {accountId});
  expect((await statement(ids.till)).rows).toEqual([
    'purchase 0.00 10.00 -10.00',
    'sale 12.00 0.00 2.00',
    'sale 15.00 0.00 17.00',
    'cash_expense 0.00 3.00 14.00',
    'receipt 40.00 0.00 54.00',
    'fund_transfer 0.00 30.00 24.00',
  ]);
  expect((await statement(ids.bank)).totals).toEqual({
    opening: '500.00',
    in: '30.00',
    out: '54.00',
    balance: '476.00',
  });
});

test('debts are aged by partner on both sides', async () => {
  const aged = async (name, query?) =>
    (await table(name, 'partnerName notDue days1To30 balance', query)).rows;
  expect(await aged('receivable-ages')).toEqual([
    'Harbour Café 9.00 12.00 21.00',
  ]);
  expect(await aged('payable-ages')).toEqual(['Hill Estate 30.00 20.00 50.00']);
  expect(await aged('payable-ages', {to: on(5).date})).toEqual([
    'Hill Estate 100.00 0.00 100.00',
  ]);
  expect(await aged('payable-ages', {partnerId: ids.customer})).toEqual([]);
});
