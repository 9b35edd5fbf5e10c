import {shiftDay} from '@stockslip/core/dates/calendar';
import {expect, test} from 'vitest';
import {refusal} from '../../support/refusal';
import {everyReport, wholeReport} from '../../support/reports';
import {serverForFile} from '../../support/serverForFile';
import {openShop} from '../../support/shop';

const server = serverForFile();
const on = (day: number) => ({date: `2025-03-0${day}`});
const days = (from: number, to = from) => ({
  from: on(from).date,
  to: on(to).date,
});

const addCategory = ({owner}, name, kind) =>
  owner.createCategory({body: {name, kind}});

test('a new company has no rows, and totals of zero', async () => {
  const {report, customer, till} = await openShop(server);
  for (const {name, filters} of everyReport) {
    const {rows, totals, chart, next} = await report(name, {
      partnerId: filters.partnerId && customer.id,
      accountId: filters.accountId && till.id,
    });
    expect({rows, chart, next}, name).toEqual({
      rows: [],
      chart: [],
      next: null,
    });
    expect(new Set(Object.values(totals).map(Number)), name).toEqual(
      new Set([0]),
    );
  }
});

test('sales are net of returns, and a voided sale counts nowhere', async () => {
  const shop = await openShop(server);
  const {buy, sell, takeBack, line, report} = shop;
  await buy(line('10', '5'), on(1));
  const sale = await sell(line('4', '8'), {
    ...on(2),
    paid: '10',
    waived: '0.50',
  });
  await takeBack(line('1', '8'), {...on(3), sourceId: sale.id});
  await sell(line('2', '9'), {...on(3), partnerId: null, paid: '18'});
  await shop.void(await sell(line('3', '100'), {...on(3), paid: '300'}));

  expect(await report('sales-detail', days(1, 3))).toMatchObject({
    rows: [
      {
        number: 'SO202503030001',
        partnerId: null,
        qty: '2.000',
        amount: '18.00',
        cost: '10.00',
        profit: '8.00',
      },
      {
        number: 'SR202503030001',
        qty: '-1.000',
        amount: '-8.00',
        cost: '-5.00',
        profit: '-3.00',
      },
      {
        documentId: sale.id,
        partnerName: 'Harbour Café',
        productName: 'Tea',
        amount: '32.00',
        profit: '12.00',
      },
    ],
    totals: {qty: '5.000', amount: '42.00', cost: '25.00', profit: '17.00'},
    chart: [
      {label: '2025-03-02', value: '32.00'},
      {label: '2025-03-03', value: '10.00'},
    ],
  });
  expect((await report('receivables-ledger', days(3))).rows).toMatchObject([
    {
      partnerName: 'Harbour Café',
      opening: '21.50',
      sales: '0.00',
      returns: '8.00',
      waived: '-0.13',
      closing: '13.63',
    },
    {
      partnerId: null,
      opening: '0.00',
      sales: '18.00',
      receipts: '18.00',
      closing: '0.00',
    },
  ]);
  expect((await report('dashboard', days(2))).totals).toEqual({
    sales: '32.00',
    receipts: '10.00',
    expenses: '0.00',
    grossProfit: '12.00',
    corrections: '0.00',
    countDifference: '0.00',
    waived: '0.50',
    stockValue: '30.00',
  });
  expect((await report('capital-occupancy', days(1))).totals).toEqual({
    qty: '10.000',
    value: '50.00',
  });
  expect((await report('top-purchases', days(1))).totals).toEqual({
    qty: '10.000',
    amount: '50.00',
  });
});

test('costs are summed first and rounded last', async () => {
  const {buy, sell, line, report} = await openShop(server);
  await buy(line('3', '3.3333'));
  await sell([line('1', '5'), line('1', '5'), line('1', '5')]);

  const {rows, totals} = await report('sales-detail');
  expect(rows.map(row => row.cost)).toEqual(['3.33', '3.33', '3.33']);
  expect(totals).toMatchObject({cost: '10.00', profit: '5.00'});
});

test('a detail report gives each line the price and discount of its slip', async () => {
  const {owner, buy, sell, line, report} = await openShop(server);
  const {id: productId} = await owner.createProduct({
    body: {
      code: 'CH',
      name: 'Cheese',
      unit: 'kg',
      packs: [{unit: 'wheel', factor: '12'}],
    },
  });
  await buy([
    {productId, qty: '1', price: '20', unit: 'wheel'},
    line('5', '1'),
  ]);
  await sell([
    line('2', '5', {discount: '0.1'}),
    // Its amount of 1.04 would suggest 3.00 a kilo.
    {productId, qty: '0.347', price: '2.99'},
  ]);

  expect((await report('sales-detail')).rows).toMatchObject([
    {price: '5.0000', pricePer: '1.000', discount: '0.100', amount: '9.00'},
    {price: '2.9900', pricePer: '1.000', discount: '0.000', amount: '1.04'},
  ]);
  expect((await report('purchase-detail')).rows).toMatchObject([
    {qty: '12.000', price: '20.0000', pricePer: '12.000'},
    {qty: '5.000', price: '1.0000', pricePer: '1.000'},
  ]);
});

test('a cost correction is a row of its own, and a count difference stays out of profit', async () => {
  const {buy, sell, count, line, configure, report} = await openShop(server);
  await configure('sale', {allowNegative: true});
  await sell(line('2', '5'));
  await buy(line('20', '3.30'));
  await count({countedQty: '17'});

  const rows = [
    {correction: false, amount: '10.00', cost: '0.00', profit: '10.00'},
    {correction: true, amount: '0.00', cost: '6.60', profit: '-6.60'},
  ];
  expect((await report('product-ranking')).rows).toMatchObject(rows);
  expect((await report('sales-detail', {order: 'asc'})).rows).toMatchObject([
    {...rows[0], price: '5.0000'},
    {...rows[1], price: null},
  ]);
  expect((await report('dashboard')).totals).toMatchObject({
    grossProfit: '3.40',
    corrections: '6.60',
    countDifference: '-3.30',
  });
  expect((await report('count-differences')).rows).toMatchObject([
    {qty: '-1.000', value: '-3.30'},
  ]);
});

test('income and expenses count on their date, paid or not, and funds as they move', async () => {
  const shop = await openShop(server);
  const {owner, post, report, till, supplier} = shop;
  const freight = await addCategory(shop, 'Haulage', 'expense');
  const scrap = await addCategory(shop, 'Scrap', 'income');
  await owner.createAccount({body: {name: 'Savings', openingBalance: '500'}});
  const accountId = till.id;
  await post('receipt', [{categoryId: scrap.id, amount: '40'}], {
    ...on(1),
    accountId,
  });
  await post('general_expense', [{categoryId: freight.id, amount: '25'}], {
    ...on(2),
    accountId,
    partnerId: supplier.id,
    paid: '5',
  });
  await post('cash_expense', [{categoryId: freight.id, amount: '3'}], {
    ...on(2),
    accountId,
  });

  expect((await report('daily-income', days(1, 3))).rows).toEqual([
    {...on(1), sales: '0.00', other: '40.00', amount: '40.00'},
  ]);
  expect((await report('daily-expenses', days(1, 3))).rows).toMatchObject([
    {...on(2), amount: '28.00'},
  ]);
  expect((await report('partner-expenses', days(1, 3))).rows).toMatchObject([
    {partnerName: 'Hill Estate', categoryName: 'Haulage', amount: '25.00'},
  ]);
  expect((await report('daily-payables', days(2))).totals).toEqual({
    opening: '0.00',
    added: '25.00',
    settled: '5.00',
    closing: '20.00',
  });
  expect(await report('daily-funds', days(2, 3))).toMatchObject({
    rows: [
      {...on(3), accountName: 'Savings', opening: '500.00', closing: '500.00'},
      {
        ...on(2),
        accountId,
        opening: '40.00',
        in: '0.00',
        out: '8.00',
        closing: '32.00',
      },
    ],
    totals: {opening: '540.00', in: '0.00', out: '8.00', closing: '532.00'},
  });
});

test('a debt moves to the next age on the day, and a receipt settles the oldest', async () => {
  const {owner, buy, sell, post, line, report, customer, till} =
    await openShop(server);
  await owner.updatePartner({
    params: {id: customer.id},
    body: {creditDays: 10},
  });
  const to = '2025-06-30';
  await buy(line('10', '1'), {date: '2025-01-01'});
  const overdueBy = {
    0: '1',
    1: '2',
    30: '4',
    31: '8',
    60: '16',
    61: '32',
    90: '64',
    91: '128',
  };
  for (const [late, price] of Object.entries(overdueBy))
    await sell(line('1', price), {date: shiftDay(to, -10 - Number(late))});
  await post('receipt', [{amount: '100'}], {
    date: to,
    partnerId: customer.id,
    accountId: till.id,
  });
  await post('receipt', [{amount: '155'}], {
    date: '2025-07-01',
    partnerId: customer.id,
    accountId: till.id,
  });

  expect((await report('receivable-ages', {to})).totals).toEqual({
    notDue: '1.00',
    days1To30: '6.00',
    days31To60: '24.00',
    days61To90: '96.00',
    over90: '28.00',
    balance: '155.00',
  });
  expect((await report('partner-balances', {to})).totals).toEqual({
    receivable: '155.00',
    payable: '10.00',
    overdue: '154.00',
  });
  expect((await report('payable-ages', {to})).totals).toMatchObject({
    notDue: '10.00',
    over90: '0.00',
  });
});

test('a clerk reads a customer’s statement, whose balance runs on across pages', async () => {
  const {owner, sales, buy, sell, post, line, customer, till} =
    await openShop(server);
  await owner.updatePartner({
    params: {id: customer.id},
    body: {openingReceivable: '100'},
  });
  await buy(line('10', '5'), on(1));
  await sell(line('1', '8'), on(1));
  await post('receipt', [{amount: '130'}], {
    ...on(4),
    partnerId: customer.id,
    accountId: till.id,
  });
  await sell(line('2', '8'), {...on(2), paid: '6'});

  expect(
    await wholeReport(sales, 'customer-statement', {
      ...days(2, 9),
      partnerId: customer.id,
      limit: 1,
    }),
  ).toMatchObject({
    rows: [
      {type: 'sale', added: '16.00', settled: '6.00', balance: '118.00'},
      {type: 'receipt', added: '0.00', settled: '130.00', balance: '-12.00'},
    ],
    totals: {
      opening: '108.00',
      added: '16.00',
      settled: '136.00',
      balance: '-12.00',
    },
  });
});

test('the top ten are chosen by amount however they are sorted, and own sales are the caller’s', async () => {
  const {sales, addProduct, configure, sell, line, report} =
    await openShop(server);
  await configure('sale', {allowNegative: true});
  const lines = [];
  for (const [index, name] of [...'ABCDEFGHIJK'].entries())
    lines.push(
      line('1', String(index + 1), {productId: (await addProduct(name)).id}),
    );
  await sell(lines.slice(1));
  const own = await sell(lines[0], {}, sales);

  const {rows, totals, next} = await report('top-sales', {sort: 'name'});
  expect(rows.map(row => row.productName).join('')).toBe('BCDEFGHIJK');
  expect({totals, next}).toEqual({
    totals: {qty: '11.000', amount: '66.00'},
    next: null,
  });
  expect((await wholeReport(sales, 'own-sales')).rows).toMatchObject([
    {documentId: own.id, amount: '1.00'},
  ]);
});

test('with no dates, a report is of today in the company’s time zone', async ({
  onTestFinished,
}) => {
  server.clock.set('2025-03-31T20:00:00Z');
  onTestFinished(server.clock.reset);
  const {buy, line, report} = await openShop(server, {
    timeZone: 'Pacific/Auckland',
  });
  await buy(line('1', '3'), {date: '2025-03-31'});
  await buy(line('1', '7'), {date: '2025-04-01'});

  expect((await report('top-purchases')).totals.amount).toBe('7.00');
});

test('what cannot be answered is refused, with the reason', async () => {
  const {report, sales} = await openShop(server);
  const fieldsOf = async (name, query) =>
    (await refusal(report(name, query))).fields;
  const cursor = Buffer.from('["soon",1]').toString('base64url');

  expect(await refusal(report('profit'))).toMatchObject({
    status: 404,
    message: expect.stringContaining('sales-detail'),
  });
  expect(await fieldsOf('dashboard', {from: '2025-02-30'})).toEqual({
    from: 'not_a_date',
  });
  expect(await fieldsOf('dashboard', days(2, 1))).toEqual({
    to: 'reversed_range',
  });
  expect(await fieldsOf('top-sales', {sort: 'profit'})).toEqual({
    sort: 'not_allowed',
  });
  expect(await fieldsOf('own-sales', {salespersonId: sales.staffId})).toEqual({
    salespersonId: 'not_allowed',
  });
  expect(await fieldsOf('customer-statement', {})).toEqual({
    partnerId: 'required',
  });
  expect(await fieldsOf('sales-detail', {cursor})).toEqual({cursor: 'invalid'});
});
