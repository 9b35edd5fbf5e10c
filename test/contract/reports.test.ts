import {randomUUID} from 'node:crypto';
import {beforeAll, expect, test} from 'vitest';
import {refusal} from '../support/refusal';
import {openShop} from '../support/shop';
import {onBothServers, TODAY} from './servers';

const query = {from: TODAY, to: TODAY};

onBothServers((server, testOnPostgres) => {
  let shop;
  beforeAll(async () => {
    shop = await openShop(server);
    const {owner, sales, customer, supplier, till, buy, sell, post, line} =
      shop;
    const [rent] = (await owner.listCategories({query: {q: 'rent'}})).items;
    await buy(line('10', '5'));
    await sell(line('3', '8'));
    await sell(line('1', '8'), {}, sales);
    await post('receipt', [{amount: '20'}], {
      partnerId: customer.id,
      accountId: till.id,
    });
    await post('cash_expense', [{categoryId: rent.id, amount: '7'}], {
      partnerId: supplier.id,
      accountId: till.id,
    });
  });

  test.each([
    [
      'sales-detail',
      {qty: '4.000', amount: '32.00', cost: '20.00', profit: '12.00'},
    ],
    ['product-ranking', {amount: '32.00', profit: '12.00'}],
    ['partner-expenses', {amount: '7.00'}],
    [
      'partner-balances',
      {receivable: '12.00', payable: '50.00', overdue: '0.00'},
    ],
    ['sales-collections', {sales: '32.00', collected: '20.00'}],
    ['capital-occupancy', {qty: '6.000', value: '30.00'}],
    [
      'receivables-ledger',
      {sales: '32.00', receipts: '20.00', closing: '12.00'},
    ],
    ['daily-funds', {in: '20.00', out: '7.00', closing: '13.00'}],
    ['daily-receivables', {added: '32.00', settled: '20.00', closing: '12.00'}],
    ['daily-payables', {added: '50.00', closing: '50.00'}],
    ['top-sales', {qty: '4.000', amount: '32.00'}],
    ['top-purchases', {qty: '10.000', amount: '50.00'}],
    ['daily-expenses', {amount: '7.00'}],
    ['daily-income', {sales: '32.00', other: '0.00', amount: '32.00'}],
    ['own-sales', {amount: '24.00'}],
    [
      'dashboard',
      {
        sales: '32.00',
        receipts: '20.00',
        expenses: '7.00',
        grossProfit: '12.00',
        stockValue: '30.00',
      },
    ],
  ])('%s sums a day’s trade', async (name, totals) => {
    const report = await shop.report(name, query);
    expect(report).toMatchObject({totals, next: null});
    expect(report.rows).not.toEqual([]);
  });

  testOnPostgres('a report can be taken away as a file', async () => {
    const file = await shop.owner.exportReport({
      params: {name: 'top-sales'},
      query: {...query, format: 'csv'},
    });
    expect(Buffer.from(file).toString()).toMatch(/Tea.*32/);
  });

  testOnPostgres('a statement of nobody is not found', async () => {
    for (const [name, filter] of [
      ['customer-statement', 'partnerId'],
      ['account-statement', 'accountId'],
    ]) {
      const request = {params: {name}, query: {[filter]: randomUUID()}};
      for (const read of [shop.owner.getReport, shop.owner.exportReport])
        expect(await refusal(read(request))).toMatchObject({status: 404});
    }
  });

  test('an unknown report, a reversed range and the wrong role are refused', async () => {
    expect(await refusal(shop.report('horoscope', query))).toMatchObject({
      status: 404,
    });
    expect(
      await refusal(shop.report('dashboard', {from: TODAY, to: '2027-01-01'})),
    ).toMatchObject({status: 400});
    expect(
      await refusal(shop.sales.getReport({params: {name: 'dashboard'}, query})),
    ).toMatchObject({status: 403});
  });
});
