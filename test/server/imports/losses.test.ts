import {expect, test} from 'vitest';
import {newCompany} from '../../support/company';
import {causes, commit, preview, productsOf} from '../../support/importing';
import {serverForFile} from '../../support/serverForFile';

const server = serverForFile();

const asked = ({questions}) =>
  questions.map(
    ({field, columns}) => `${field}: ${columns.map(({heading}) => heading)}`,
  );

test('a row for each open invoice adds up to each partner’s debt, once', async () => {
  const {owner} = await newCompany(server);
  const file = [
    'Customer,Invoice,Balance',
    'Ana,F1,100',
    'Bo,F2,7',
    'Ana,F3,50',
    'Ana,N1,20 CR',
  ];
  expect(causes((await preview(owner, 'partners', file)).problems)).toEqual([
    '4 repeated',
    '5 repeated',
  ]);
  const sum = {repeats: 'sum'};
  expect(await commit(owner, 'partners', file, sum)).toMatchObject({
    leftOut: 0,
    totals: {records: 2, receivable: '137.00'},
  });
  expect(await commit(owner, 'partners', file, sum)).toMatchObject({
    unchanged: 2,
    notes: [],
  });
});

test('a product’s lots add up in each warehouse, unless their sum could not be stored', async () => {
  const {owner} = await newCompany(server);
  const result = await commit(
    owner,
    'products',
    [
      'Name,Warehouse,Qty,Cost',
      'Oil,North,2,5',
      'Oil,North,3,6',
      'Oil,South,1.0004,5',
      'Ink,North,3,1',
      'Ink,North,-2,9',
    ],
    {repeats: 'sum'},
  );
  expect(causes(result.notes)).toEqual(['2 prices_differ', '2 rounded']);
  expect(causes(result.problems)).toEqual(['5 invalid']);
  expect(await productsOf(owner)).toMatchObject([
    {name: 'Oil', stock: {North: '5 = 28', South: '1 = 5'}},
  ]);
});

test('different products under one name or code are numbered, and found again', async () => {
  const {owner} = await newCompany(server);
  const file = [
    'Code,Name,Barcode,Price,Stock',
    ',Hinge,,2,5',
    ',Hinge,,3,6',
    'N1,Nail,96385074,1,7',
    'N1,Nail,96385074,4,8',
  ];
  await commit(owner, 'products', file, {repeats: 'number'});
  expect(await productsOf(owner)).toMatchObject([
    {name: 'Hinge', retailPrice: '2.00'},
    {name: 'Hinge (2)', retailPrice: '3.00'},
    {name: 'Nail', code: 'N1', barcode: '96385074'},
    {name: 'Nail (2)', barcode: null, retailPrice: '4.00'},
  ]);
  expect(
    await commit(owner, 'products', file, {repeats: 'number'}),
  ).toMatchObject({unchanged: 4});
});

test('stock by shop keeps its value, and one impossible value costs only its row', async () => {
  const {owner} = await newCompany(server);
  const result = await commit(owner, 'products', [
    '店仓,品名,库存数量,含税成本金额',
    '东门,黄酒,4,40',
    '西门,黄酒,2,-3',
    '南门,黄酒,1,11',
  ]);
  expect(causes(result.problems)).toEqual(['3 invalid']);
  expect((await productsOf(owner))[0].stock).toEqual({
    东门: '4 = 40',
    南门: '1 = 11',
  });
});

test('a count is not taken for a code, and a specification is not said twice', async () => {
  const {owner} = await newCompany(server);
  await commit(owner, 'products', [
    'Name,# Product Variants,Reordering Min Qty,Colour and size,Colour,Size,Status',
    'Cap,1,2,Red;L,Red,L,Active',
    'Mug,1,0,,,,Discontinued',
    'Pen,1,0,,,,Active',
  ]);
  expect(await productsOf(owner)).toMatchObject([
    {code: 'P00001', spec: 'Red;L', minStock: '2.000'},
    {name: 'Mug', active: false},
    {name: 'Pen'},
  ]);
});

test.each([
  [
    'products',
    'Name,Warehouse,Unrestricted,Stock blocked⏎Nut,W1,9,1',
    'stock: Stock blocked,Unrestricted',
  ],
  ['partners', 'Customer number,Balance⏎1041,25', 'name: Customer number'],
])('a list of %s such as %s asks about %s', async (kind, file, question) => {
  const {owner} = await newCompany(server);
  expect(asked(await preview(owner, kind, file.split('⏎')))).toContain(
    question,
  );
});

test('no other list on the sheet is passed over in silence, and a footnote is no product', async () => {
  const {owner} = await newCompany(server);
  await expect(
    preview(owner, 'products', ['Name,Price,Name,Price', 'Awl,2,Glue,3']),
  ).rejects.toThrow(/side by side/);
  const result = await preview(owner, 'products', [
    'Prices for,2026',
    'Name,Price',
    'Awl,2',
    'Name,Unit,Price',
    'Glue,tin,3',
    'All our prices are before tax',
  ]);
  expect(causes(result.problems)).toEqual([
    '3 above_headings',
    '6 total_or_heading',
  ]);
});

test.each([
  ['Name,Qty In,Qty Out,Closing Balance⏎Nut,30,26,4', '4.000'],
  ['Name,InQty,OutQty,Balance⏎Nut,30,26,4', '4.000'],
  ['Name,Stock in,Stock out,Balance⏎Nut,30,26,4', '4.000'],
  ['Name,Qty in stock,Qty out⏎Nut,30,26', '30.000'],
])('the stock in %s is %s, and not what was received', async (file, units) => {
  const {owner} = await newCompany(server);
  const {totals} = await preview(owner, 'products', file.split('⏎'));
  expect(totals.units).toBe(units);
});

test('a quantity that is mostly 1 is asked about, unless it is called stock', async () => {
  const {owner} = await newCompany(server);
  const read = (header, cells, query = {}) =>
    preview(
      owner,
      'products',
      [
        header,
        ...['Awl', 'Cap', 'Mug', 'Nut', 'Pen'].map(name => `${name},${cells}`),
      ],
      query,
    );
  expect(asked(await read('Name,UOM count', '1'))).toEqual([
    'stock: UOM count',
  ]);
  expect(asked(await read('Name,Qty,Left', '1,8'))).toContain(
    'stock: Qty,Left',
  );
  expect(asked(await read('Name,Stock', '1'))).toEqual([]);
  expect(
    await read('Name,Qty,Left', '1,8', {mapping: '{"2":"stock"}'}),
  ).toMatchObject({questions: [], totals: {units: '40.000'}});
});

test('whole numbers under a heading in cents are hundredths', async () => {
  const {owner} = await newCompany(server);
  await commit(owner, 'products', [
    'Name,costCents,Retail price (cents),Wholesale price without cents,Stock',
    'Gin,1250,1999,15,2',
  ]);
  await commit(owner, 'products', ['Name,Price in cents', 'Rum,12.50']);
  expect(await productsOf(owner)).toMatchObject([
    {
      costPrice: '12.5000',
      retailPrice: '19.99',
      wholesalePrice: '15.00',
      stock: {'Main warehouse': '2 = 25'},
    },
    {retailPrice: '12.50'},
  ]);
});

test('an invoice’s age is no term of credit, and an impossible term costs no debt', async () => {
  const {owner} = await newCompany(server);
  const aged = await preview(owner, 'partners', [
    'Customer,Invoice no,Balance,Days',
    'Ana,F1,100,212',
  ]);
  expect(aged.columns[3].field).toBeNull();
  const odd = await preview(owner, 'partners', [
    'Customer,Balance,Days',
    'Ana,100,9999',
    'Bo,7,-1',
    'Cy,3,0',
  ]);
  expect(odd.totals.receivable).toBe('110.00');
  expect(causes(odd.notes)).toEqual(['2 unknown_word', '3 unknown_word']);
});

test('a row that a comma has split is left out, though a spreadsheet has padded the header', async () => {
  const {owner} = await newCompany(server);
  const problemsWith = async (last, end = '') => {
    const rows = Array.from({length: 100}, (_, n) => `Nut ${n},5,2,8,${end}`);
    const file = ['Name,VAT,Price,Stock,', ...rows, last];
    return causes((await preview(owner, 'products', file)).problems);
  };
  expect(await problemsWith('Jam, plum,5,30,4')).toEqual(['102 extra_cells']);
  expect(await problemsWith('Jam,5,30,4,ask Bo')).toEqual([]);
  expect(await problemsWith('Jam,5,30,4,7', '7')).toEqual([]);
});

test.each([
  ['Total,,12⏎Acme Ltd⏎Accrual basis', 2],
  ['Thank you for your business⏎Acme Ltd', 2],
  ['Page 1 of 1', 1],
  ['Closing balance,,12⏎Printed 03/02/2026', 2],
  ['制表人：,张三,审核人：', 1],
])('the footer %s makes no partner', async (footer, leftOut) => {
  const {owner} = await newCompany(server);
  const file = `Name,Phone,Balance⏎Balance Gym,,5⏎Ana,,7⏎Bo⏎${footer}`;
  expect(await preview(owner, 'partners', file.split('⏎'))).toMatchObject({
    leftOut,
    totals: {records: 3, receivable: '12.00'},
  });
});

test('one supplier in a Type column of other words is owed, and does not owe', async () => {
  const {owner} = await newCompany(server);
  const {totals, notes} = await preview(owner, 'partners', [
    'Name,Type,Balance',
    'Ana,Retail,1',
    'Bo,Trade,2',
    'Cy,Retail,4',
    'Mill,Supplier,80',
  ]);
  expect(totals).toMatchObject({receivable: '7.00', payable: '80.00'});
  expect(notes.map(({value}) => value)).toEqual(['Retail', 'Trade', 'Retail']);
});

test.for([
  [undefined, '3.00'],
  ['highest', '4.00'],
  ['lowest', '2.00'],
])(
  'of shops’ different prices, in columns or in rows, the answer %s keeps %s',
  async ([prices, retailPrice]) => {
    const {owner} = await newCompany(server);
    const byColumn = await commit(
      owner,
      'products',
      ['Name,Price [A],Price [B],Price [C]', 'Ale,3,4,2', 'Bun,0,5,5.00'],
      {prices},
    );
    const byRow = await commit(
      owner,
      'products',
      [
        'Name,Warehouse,Qty,Price,Unit',
        'Cod,A,1,3',
        'Cod,B,2,4',
        'Cod,C,3,2',
        'Dip,A,4,',
        'Dip,B,5,5,tub',
      ],
      {prices, repeats: 'sum'},
    );
    expect(byColumn.notes).toMatchObject([
      {row: 2, code: 'prices_differ', value: '2 / 3 / 4'},
    ]);
    expect(causes(byRow.notes)).toEqual([
      '2 prices_differ',
      '2 prices_differ',
      '5 summed',
    ]);
    expect(
      (await productsOf(owner)).map(product => product.retailPrice),
    ).toEqual([retailPrice, '5.00', retailPrice, '5.00']);
  },
);

test('a total that names an earlier row doubles no debt, though other rows have none', async () => {
  const {owner} = await newCompany(server);
  const result = await commit(owner, 'partners', [
    'Customer,Balance',
    'Ana,1',
    'Quay Stores,20',
    'North branch,300',
    'Total for Quay Stores,320',
    'Total Energies,4000',
  ]);
  expect(causes(result.problems)).toEqual(['5 total_or_heading']);
  expect(result.totals).toEqual({records: 4, receivable: '4321.00'});
});

test('a group’s row above its items doubles no stock, and rows that add up by chance are kept', async () => {
  const {owner} = await newCompany(server);
  const read = (...rows) =>
    preview(owner, 'products', ['Particulars,Quantity,Rate,Value', ...rows]);
  const caps = ['Cap S,2,5,10', 'Cap M,1,5,5', 'Cap L,1,5,5'];
  const grouped = await read(
    'Caps,4,5,20',
    ...caps,
    'Rope,1,3,3',
    'Tools,,,7',
    'Saw,1,7,7',
  );
  expect(causes(grouped.problems)).toEqual([
    '2 total_or_heading',
    '7 total_or_heading',
  ]);
  expect(grouped.totals).toMatchObject({units: '6.000', stockValue: '30.00'});
  expect((await read('Rope,1,3,3', 'Cord,1,3,3', ...caps)).leftOut).toBe(0);

  const nested = await read(
    'Wear,6,,34',
    'Caps,4,5,20',
    ...caps,
    'Socks,2,7,14',
    'Sock,2,7,14',
    'Rope,1,3,3',
  );
  expect(nested.problems.map(({row}) => row)).toEqual([2, 3, 7]);
  expect(nested.totals).toMatchObject({units: '7.000', stockValue: '37.00'});
  expect((await read('Wear,4,5,20', 'Caps,4,5,20', ...caps)).totals.units).toBe(
    '4.000',
  );
});

test('a value with no quantity is not dropped in silence', async () => {
  const {owner} = await newCompany(server);
  const {problems} = await preview(owner, 'products', [
    'Name,Stock,Stock value',
    'Rope,1,3',
    'Saw,,7',
    'Axe,0,9',
    'Nail,0,0',
  ]);
  expect(causes(problems)).toEqual([
    '3 value_without_stock',
    '4 value_without_stock',
  ]);
});

test('with no column of names, invoices belong to the partner that heads them, down to its total', async () => {
  const {owner} = await newCompany(server);
  const result = await commit(
    owner,
    'partners',
    [
      'Invoice date,Invoice,Balance',
      'Client Print Ltd,,',
      '2026-01-19,F1,10',
      '2026-01-20,F2,200',
      'Total Client Print Ltd,,210',
      'Mill,,',
      '2026-01-21,F3,3000',
      'Total Mill,,3000',
      '2026-01-22,F4,7',
    ],
    {partnerKind: 'supplier', repeats: 'sum'},
  );
  expect(causes(result.problems)).toContain('9 required');
  expect((await owner.listPartners({query: {}})).items).toMatchObject([
    {name: 'Client Print Ltd', kind: 'supplier', payable: '210.00'},
    {name: 'Mill', payable: '3000.00'},
  ]);
});

test('money, or one figure on most rows, is not taken for stock without a question', async () => {
  const {owner} = await newCompany(server);
  const under = (heading, figures) =>
    preview(owner, 'products', [
      `Name,Price,Cost,${heading}`,
      ...figures.map((figure, n) => `Nut ${n},2,1,${figure}`),
    ]);
  for (const heading of ['U$S', 'Stock (EUR)']) {
    const result = await under(heading, [41, 42]);
    expect(result.totals.units).toBeUndefined();
    expect(asked(result)).toEqual([`stock: ${heading}`]);
  }
  expect(asked(await under('Units', [12, 12, 6, 12, 12]))).toEqual([
    'stock: Units',
  ]);
  expect(asked(await under('Qty', [8, 8, 6, 3, 12]))).toEqual([]);
  expect(asked(await under('Units', [0, 0, 6, 0, 12]))).toEqual([]);
});

test('stock that a web shop does not count costs no row, and a season is no unit', async () => {
  const {owner} = await newCompany(server);
  const words = ['InStock', 'Out of stock', 'Agotado', '有货', '7'];
  const result = await commit(owner, 'products', [
    'name,price,inventory,Season',
    ...words.map((word, n) => `Cap ${n},9,${word},Summer`),
  ]);
  expect(result.totals).toMatchObject({records: 5, units: '7.000'});
  expect((await productsOf(owner))[0].unit).toBe('pc');
});

test('rows whose codes have lost digits can come in without them, once', async () => {
  const {owner} = await newCompany(server);
  const file = [
    'Code,Name,Barcode,Stock',
    'C1,Cap,2.1E+11,5',
    '6.9E+12,Hat,2.1E+11,6',
  ];
  const without = {lostDigits: 'without'};
  expect((await preview(owner, 'products', file)).leftOut).toBe(2);
  await commit(owner, 'products', file, without);
  expect((await commit(owner, 'products', file, without)).unchanged).toBe(2);
  expect(await productsOf(owner)).toMatchObject([
    {code: 'C1', barcode: null, stock: {'Main warehouse': '5 = 0'}},
    {code: 'P00001', barcode: null, stock: {'Main warehouse': '6 = 0'}},
  ]);
});
