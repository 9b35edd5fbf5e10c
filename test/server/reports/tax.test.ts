import readSheets from 'read-excel-file/node';
import {beforeAll, describe, expect, test} from 'vitest';
import {refusal} from '../../support/refusal';
import {wholeReport} from '../../support/reports';
import {serverForFile} from '../../support/serverForFile';
import {openShop} from '../../support/shop';
import {MARCH, taxedBooks} from '../../support/taxedBooks';
import {openTaxedShop} from '../../support/taxedShop';

const server = serverForFile();

async function shopAtTwentyPercent() {
  const shop = await openTaxedShop(server);
  return {...shop, totals: async name => (await shop.report(name)).totals};
}

test('T2: a sale that comes back a line at a time leaves no tax due', async () => {
  const {buy, sell, takeBack, line, totals} = await shopAtTwentyPercent();
  await buy(line('3', '5', {taxRateId: 'none'}));
  const sale = await sell(Array(3).fill(line('1', '10.03')));
  const due = [(await totals('tax')).due];
  for (const sourceLine of [0, 1, 2]) {
    await takeBack(line('1', '10.03', {sourceLine}), {sourceId: sale.id});
    due.push((await totals('tax')).due);
  }
  expect(due).toEqual(['6.02', '4.01', '2.01', '0.00']);
  expect(await totals('dashboard')).toMatchObject({
    sales: '0.00',
    grossProfit: '0.00',
  });
});

test('lines with no rate have a row of their own, so that the report comes to the turnover', async () => {
  const shop = await shopAtTwentyPercent();
  const {buy, sell, takeBack, line, report, totals} = shop;
  const none = {taxRateId: 'none'};
  await buy(line('10', '5', none));
  const mixed = await sell([line('1', '10'), line('2', '8', none)]);
  await takeBack(line('1', '8', {sourceLine: 1}), {sourceId: mixed.id});
  await shop.void(await sell([line('1', '99', none), line('1', '7')]));

  expect((await report('tax')).rows).toMatchObject([
    {percent: '20', salesNet: '10.00', purchasesNet: '0.00', due: '2.00'},
    {taxRateId: null, salesNet: '8.00', purchasesNet: '50.00', due: '0.00'},
  ]);
  expect((await totals('tax')).salesNet).toBe('18.00');
  expect((await totals('profit-and-loss')).sales).toBe('18.00');
  expect(await totals('tax-detail')).toEqual(await totals('tax'));
  expect(
    (await report('tax-detail')).rows.map(row => [
      row.type,
      row.percent,
      row.salesNet,
    ]),
  ).toEqual([
    ['sale_return', null, '-8.00'],
    ['sale', null, '16.00'],
    ['sale', '20', '10.00'],
    ['purchase', null, '0.00'],
  ]);
  const csv = await shop.owner.exportReport({
    params: {name: 'tax'},
    query: {format: 'csv'},
  });
  expect(Buffer.from(csv).toString()).toContain('No rate,,8.00,0.00,50.00');
});

test('T4: sales, profit and stock are net, and debts are not', async () => {
  const {buy, sell, line, totals, report} = await shopAtTwentyPercent();
  await buy(line('10', '5'));
  await sell(line('4', '9.60'), {taxIncluded: true});

  expect((await report('sales-detail')).rows).toMatchObject([
    {price: '9.6000', priceWithTax: true, amount: '32.00'},
  ]);
  expect((await report('purchase-detail')).rows).toMatchObject([
    {price: '5.0000', priceWithTax: false, amount: '50.00'},
  ]);
  expect(await totals('stock-value')).toEqual({qty: '6.000', value: '30.00'});
  expect(await totals('partner-balances')).toMatchObject({
    payable: '60.00',
    receivable: '38.40',
  });
  expect(await totals('profit-and-loss')).toMatchObject({
    sales: '32.00',
    grossProfit: '12.00',
    netProfit: '12.00',
  });
  expect(await totals('tax')).toEqual({
    salesNet: '32.00',
    salesTax: '6.40',
    purchasesNet: '50.00',
    purchasesTax: '10.00',
    due: '-3.60',
  });
});

test('a cost of half a cent leaves the profit and loss adding up, at the dashboard’s profit', async () => {
  const {buy, sell, line, report} = await openShop(server);
  await buy(line('8', '0.125'));
  await sell(line('1', '1'));
  expect((await report('dashboard')).totals.grossProfit).toBe('0.88');
  expect((await report('profit-and-loss')).totals).toMatchObject({
    sales: '1.00',
    cost: '0.12',
    netProfit: '0.88',
  });
});

describe('a month with tax and services', () => {
  let shop;
  beforeAll(async () => void (shop = await taxedBooks(server)));
  const report = (name, query = {}) =>
    wholeReport(shop.owner, name, {...MARCH, limit: 2, ...query});
  const rowsOf = async (name, fields, query?) =>
    (await report(name, query)).rows.map(row =>
      fields
        .split(' ')
        .map(field => row[field])
        .join(' '),
    );
  const download = async (name, query) =>
    Buffer.from(
      await shop.owner.exportReport({
        params: {name},
        query: {...MARCH, ...query},
      }),
    );

  test.each([
    [
      'dashboard',
      {
        sales: '35.00',
        grossProfit: '17.00',
        expenses: '8.00',
        receipts: '39.50',
        stockValue: '36.00',
      },
    ],
    ['sales-detail', {qty: '5.000', amount: '35.00', cost: '18.00'}],
    ['top-sales', {qty: '5.000', amount: '35.00'}],
    ['own-sales', {amount: '35.00'}],
    ['daily-income', {sales: '35.00', other: '5.00'}],
    ['income-detail', {amount: '40.00'}],
    ['other-income', {amount: '5.00'}],
    ['daily-expenses', {amount: '8.00'}],
    ['top-purchases', {qty: '11.000', amount: '60.00'}],
    ['sales-collections', {sales: '42.00', collected: '39.50'}],
    [
      'receivables-ledger',
      {opening: '15.00', sales: '54.00', returns: '12.00', closing: '17.00'},
    ],
    ['daily-payables', {added: '72.00', closing: '50.00'}],
    ['daily-funds', {opening: '112.00', in: '45.50', out: '28.40'}],
  ])('%s comes to %o', async (name, totals) => {
    expect((await report(name)).totals).toMatchObject(totals);
  });

  test('a service has its quantity, costs nothing when sold, and is no stock', async () => {
    expect(
      await rowsOf('product-ranking', 'productName qty amount cost'),
    ).toEqual(['Tea 3.000 30.00 18.00', 'Carriage 2.000 5.00 0.00']);
    expect(
      await rowsOf('purchase-detail', 'productName partnerName qty amount'),
    ).toEqual([
      'Tea Hill Estate 10.000 50.00',
      'Carriage Hill Estate 1.000 10.00',
    ]);
    expect(await rowsOf('stock-value', 'productName')).toEqual(['Tea']);
  });

  test('tax has a row for each rate, which opens down to the documents that stand', async () => {
    expect(
      await rowsOf(
        'tax',
        'taxRateName percent salesNet salesTax purchasesNet purchasesTax due',
      ),
    ).toEqual([
      'Standard 20 40.00 8.00 60.00 12.00 -4.00',
      'Reduced 5 0.00 0.00 8.00 0.40 -0.40',
    ]);
    expect(
      await rowsOf('tax-detail', 'type partnerName due', {
        taxRateId: shop.rates.standard.id,
      }),
    ).toEqual([
      'receipt Harbour Café 1.00',
      'sale_return Harbour Café -2.00',
      'sale Harbour Café 9.00',
      'purchase Hill Estate -12.00',
    ]);
    expect((await report('tax-detail')).totals).toEqual(
      (await report('tax')).totals,
    );
  });

  test('the profit and loss adds up, and counts what a supplier rounded off as a gain', async () => {
    expect((await report('profit-and-loss')).totals).toEqual({
      sales: '35.00',
      cost: '18.00',
      grossProfit: '17.00',
      otherIncome: '5.00',
      expenses: '8.00',
      stockLosses: '6.00',
      roundedOff: '-1.50',
      cashShort: '0.00',
      netProfit: '9.50',
    });
  });

  test('its file reads downwards, beside the month before or the dates asked for', async () => {
    const lines = async query =>
      (await download('profit-and-loss', {format: 'csv', ...query}))
        .toString()
        .split('\r\n')
        .slice(5, -1);
    expect(await lines({})).toEqual([
      'Profit and loss,Category,2025-03-01 – 2025-03-31,2025-02-01 – 2025-02-28',
      'Sales,,35.00,10.00',
      'Cost of sales,,-18.00,-4.00',
      'Gross profit,,17.00,6.00',
      'Other income,,5.00,0.00',
      ',Crates,5.00,0.00',
      'Expenses,,-8.00,0.00',
      ',Power,-8.00,0.00',
      'Stock losses,,-6.00,0.00',
      'Rounded off,,1.50,0.00',
      'Net profit,,9.50,6.00',
    ]);
    expect(
      (await lines({beforeFrom: '2024-03-01', beforeTo: '2024-03-31'})).at(-1),
    ).toBe('Net profit,,9.50,0.00');
    expect(await refusal(lines({beforeFrom: '2025-03-01'}))).toMatchObject({
      fields: {beforeTo: 'reversed_range'},
    });
  });

  test('the tax workbook bears the tax’s name, though a worksheet’s cannot hold a slash', async () => {
    await shop.owner.updateCompany({body: {taxName: 'GST/HST'}});
    const [{sheet, data}] = await readSheets(await download('tax', {}));
    expect([sheet, data[1][0]]).toEqual(['GST HST by rate', 'GST/HST by rate']);
    expect(data.slice(-4)).toEqual([
      [
        'Rate',
        '%',
        'Net sales',
        'Charged',
        'Net purchases',
        'Reclaimable',
        'Due',
      ],
      ['Standard', 20, 40, 8, 60, 12, -4],
      ['Reduced', 5, 0, 0, 8, 0.4, -0.4],
      ['Total', null, 40, 8, 68, 12.4, -4.4],
    ]);
  });
});
