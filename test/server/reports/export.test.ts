import readSheets from 'read-excel-file/node';
import {beforeAll, expect, test} from 'vitest';
import {serverForFile} from '../../support/serverForFile';
import {openShop} from '../../support/shop';

const server = serverForFile();
const LONG_SALE = 450;
let shop;

beforeAll(async () => {
  shop = await openShop(server);
  const {addProduct, configure, sell, takeBack, line} = shop;
  await configure('sale', {allowNegative: true});
  const formula = await addProduct('=1+1', {code: '007'});
  const tea = await addProduct('龙井 "Thé", 1 kg', {code: '-A1'});
  const date = '2025-03-01';
  await sell(line('2.5', '1000', {productId: formula.id}), {date});
  await takeBack(line('1', '8.5', {productId: tea.id}), {
    date,
    partnerId: null,
    paid: '8.50',
  });
  await sell(Array(LONG_SALE).fill(line('1', '2')), {date: '2025-03-02'});
});

const request = query => ({
  params: {name: 'sales-detail'},
  query: {to: '2025-03-01', order: 'asc', ...query},
});
const download = async query =>
  Buffer.from(await shop.owner.exportReport(request(query)));

test('a CSV file is marked as UTF-8, and what looks like a formula stays text', async () => {
  expect((await download({format: 'csv'})).toString().split('\r\n')).toEqual([
    '\ufeffHarbour Wholesale',
    'Sales detail',
    'Date: 2025-03-01',
    'Currency: USD',
    '',
    'Date,Document,Customer,Code,Product,Unit,Qty,Amount,Cost,Profit,Note,Unit price,Price is for,Discount %,Price includes tax',
    `2025-03-01,SO202503010001,Harbour Café,007,"'=1+1",each,2.5,2500.00,0.00,2500.00,,1000.0000,1,0,`,
    `2025-03-01,SR202503010001,Walk-in,"'-A1","龙井 ""Thé"", 1 kg",each,-1,-8.50,0.00,-8.50,,8.5000,1,0,`,
    'Total,,,,,,1.5,2491.50,0.00,2491.50,,,,,',
    '',
  ]);
});

test('a workbook has dates, numbers and text as such, under headings in the language asked for', async () => {
  const day = new Date('2025-03-01');
  expect(
    await readSheets(await download({format: 'xlsx', language: 'zh'})),
  ).toEqual([
    {
      sheet: '销售明细',
      data: [
        ...[
          'Harbour Wholesale',
          '销售明细',
          '日期：2025-03-01',
          '币种：USD',
          null,
        ].map(line => [line, ...Array(14).fill(null)]),
        [
          '日期',
          '单据',
          '客户',
          '编码',
          '商品',
          '单位',
          '数量',
          '金额',
          '成本',
          '毛利',
          '备注',
          '单价',
          '计价数量',
          '折扣 %',
          '单价含税',
        ],
        [
          day,
          'SO202503010001',
          'Harbour Café',
          '007',
          '=1+1',
          'each',
          2.5,
          2500,
          0,
          2500,
          null,
          1000,
          1,
          0,
          null,
        ],
        [
          day,
          'SR202503010001',
          '散客',
          '-A1',
          '龙井 "Thé", 1 kg',
          'each',
          -1,
          -8.5,
          0,
          -8.5,
          null,
          8.5,
          1,
          0,
          null,
        ],
        [
          '合计',
          null,
          null,
          null,
          null,
          null,
          1.5,
          2491.5,
          0,
          2491.5,
          null,
          null,
          null,
          null,
          null,
        ],
      ],
    },
  ]);
});

test('an export holds every row, past any page', async () => {
  const [{data}] = await readSheets(await download({to: '2025-03-02'}));
  expect(data).toHaveLength(LONG_SALE + 7);
  expect(data.at(-1)).toContain(LONG_SALE * 2);
});

test('with a decimal comma, a CSV file has semicolons, and no quantity looks like thousands', async () => {
  const file = await download({
    format: 'csv',
    language: 'es',
    decimalSign: ',',
  });
  expect(file.toString()).toContain(
    ';each;-1;"-8,50";"0,00";"-8,50";;"8,5000";1;0;\r\nTotal;;;;;;"1,5";"2491,50"',
  );
});

test('a file names its subject and every filter', async () => {
  const titleOf = async (name, query) => {
    const file = await shop.owner.exportReport({
      params: {name},
      query: {from: '2025-02-01', to: '2025-03-01', format: 'csv', ...query},
    });
    return Buffer.from(file)
      .toString()
      .split('\r\n\r\n')[0]
      .split('\r\n')
      .slice(1, -1);
  };
  const dates = 'Dates: 2025-02-01 – 2025-03-01';
  const {customer, till, store, product, sales} = shop;
  expect(await titleOf('customer-statement', {partnerId: customer.id})).toEqual(
    ['Customer statement', 'Customer: Harbour Café', dates],
  );
  expect(await titleOf('account-statement', {accountId: till.id})).toContain(
    `Account: ${till.name}`,
  );
  expect(await titleOf('own-sales', {})).toContain('Salesperson: Olivia');
  expect(
    await titleOf('sales-detail', {
      warehouseId: store.id,
      productId: product.id,
      salespersonId: sales.staffId,
    }),
  ).toEqual([
    'Sales detail',
    'Warehouse: Main warehouse',
    'Product: Tea',
    'Salesperson: Sam',
    dates,
  ]);
});

test('a file is named for its report and its days', async () => {
  const reply = await shop.owner.send(
    'exportReport',
    request({from: '2025-02-01', format: 'csv'}),
  );
  await reply.text();
  expect(reply.headers.get('content-type')).toContain('text/csv');
  expect(
    decodeURIComponent(reply.headers.get('content-disposition')),
  ).toContain('Sales detail 2025-02-01 2025-03-01.csv');
});
