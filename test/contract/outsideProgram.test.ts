import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {newAddress} from '../support/company';
import {onBothServers, TODAY} from './servers';

// The other tests take their paths from the route table, and would follow it through a renaming.
// These spell out the names that outside programs rely on.
const REPORT_TOTALS = {
  'sales-detail': {
    qty: '3.000',
    amount: '24.00',
    cost: '15.00',
    profit: '9.00',
  },
  'product-ranking': {
    qty: '3.000',
    amount: '24.00',
    cost: '15.00',
    profit: '9.00',
  },
  'partner-expenses': {amount: '7.00'},
  'partner-balances': {receivable: '10.00', payable: '32.00', overdue: '0.00'},
  'sales-collections': {sales: '24.00', collected: '14.00'},
  'capital-occupancy': {qty: '5.000', value: '25.00'},
  'receivables-ledger': {
    opening: '0.00',
    sales: '32.00',
    returns: '8.00',
    receipts: '14.00',
    waived: '0.00',
    closing: '10.00',
  },
  'daily-funds': {opening: '0.00', in: '22.00', out: '29.00', closing: '-7.00'},
  'daily-receivables': {
    opening: '0.00',
    added: '24.00',
    settled: '14.00',
    closing: '10.00',
  },
  'daily-payables': {
    opening: '0.00',
    added: '52.00',
    settled: '20.00',
    closing: '32.00',
  },
  'top-sales': {qty: '3.000', amount: '24.00'},
  'top-purchases': {qty: '9.000', amount: '45.00'},
  'daily-expenses': {amount: '10.00'},
  'daily-income': {sales: '24.00', other: '2.00', amount: '26.00'},
  'own-sales': {amount: '24.00'},
  dashboard: {
    sales: '24.00',
    receipts: '14.00',
    expenses: '10.00',
    grossProfit: '9.00',
    stockValue: '25.00',
  },
};

onBothServers(server => {
  async function newProgram() {
    let token = '';
    async function call(status, method, path, body?) {
      const response = await fetch(server.url + path, {
        method,
        headers: {
          authorization: `Bearer ${token}`,
          'content-type': 'application/json',
        },
        body: JSON.stringify(body),
      });
      const text = await response.text();
      expect(response.status, `${path} ${text}`).toBe(status);
      return text && JSON.parse(text);
    }
    const address = newAddress();
    await call(202, 'POST', '/auth/codes', {address});
    const code = server.readCode(address);
    token = (await call(200, 'POST', '/auth/sign-in', {address, code}))
      .accessToken;
    const company = {
      name: 'Ruiz',
      currency: 'EUR',
      timeZone: 'UTC',
      ownerName: 'Ana',
    };
    token = (await call(201, 'POST', '/companies', company)).accessToken;
    return {
      call,
      get: path => call(200, 'GET', path),
      create: async (path, body) => (await call(201, 'POST', path, body)).id,
    };
  }

  test('a day of all eleven types, with the fewest fields, gives the sixteen reports', async () => {
    const {call, get, create} = await newProgram();
    const [{id: warehouseId}] = (await get('/warehouses')).items;
    const [{id: accountId}] = (await get('/accounts')).items;
    const toWarehouseId = await create('/warehouses', {name: 'Van'});
    const toAccountId = await create('/accounts', {name: 'Bank'});
    const productId = await create('/products', {
      code: 'T',
      name: 'Tea',
      unit: 'box',
    });
    const customer = await create('/partners', {
      name: 'Café',
      kind: 'customer',
    });
    const supplier = await create('/partners', {
      name: 'Mill',
      kind: 'supplier',
    });
    const ice = await create('/categories', {name: 'Ice', kind: 'expense'});
    const scrap = await create('/categories', {name: 'Scrap', kind: 'income'});

    const post = (type, header, ...lines) =>
      create('/documents', {
        id: randomUUID(),
        type,
        date: TODAY,
        ...header,
        lines,
      });
    const tea = (qty, price?) => ({productId, qty, price});
    const buying = {partnerId: supplier, warehouseId};
    const selling = {partnerId: customer, warehouseId};
    await post('purchase', buying, tea('10', '5'));
    const sourceId = await post(
      'sale',
      {...selling, accountId, paid: '10'},
      tea('4', '8'),
    );
    await post('sale_return', {...selling, sourceId}, tea('1', '8'));
    await post('purchase_return', buying, tea('1', '5'));
    await post('transfer', {warehouseId, toWarehouseId}, tea('2'));
    await post('count', {warehouseId}, {productId, countedQty: '3'});
    await post(
      'receipt',
      {partnerId: customer, accountId},
      {amount: '4'},
      {amount: '2', categoryId: scrap},
    );
    await post('payment', {partnerId: supplier, accountId}, {amount: '20'});
    await post('cash_expense', {accountId}, {categoryId: ice, amount: '3'});
    await post(
      'general_expense',
      {partnerId: supplier, accountId},
      {categoryId: ice, amount: '7'},
    );
    await post('fund_transfer', {accountId, toAccountId}, {amount: '6'});
    const mistake = await post('sale', selling, tea('1', '99'));
    expect(await call(200, 'POST', `/documents/${mistake}/void`)).toMatchObject(
      {number: 'SO202703150002', status: 'voided'},
    );

    for (const [name, totals] of Object.entries(REPORT_TOTALS))
      expect(await get(`/reports/${name}`), name).toMatchObject({
        totals,
        next: null,
      });
  });

  test('a parameter left blank is not asked for', async () => {
    const {get} = await newProgram();
    for (const path of [
      '/documents?type=&from=&to=&partnerId=&number=&status=',
      '/stock?productId=&warehouseId=&q=',
      '/members/cards?q=&limit=&cursor=',
      '/warnings?q=',
    ])
      expect(await get(path)).toMatchObject({items: [], next: null});
    expect(await get('/reports/top-sales?from=&to=')).toMatchObject({rows: []});
  });

  test('a decimal sent as a number is refused by name', async () => {
    const {call} = await newProgram();
    const {error} = await call(400, 'POST', '/accounts', {
      name: 'Bank',
      openingBalance: 0.1,
    });
    expect(error).toMatchObject({
      code: 'invalid',
      fields: {openingBalance: 'invalid'},
    });
  });
});
