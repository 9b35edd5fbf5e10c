import {expect, test} from 'vitest';
import {audit} from '../../support/audit';
import {newCompany} from '../../support/company';
import {
  causes,
  commit,
  preview,
  productsOf,
  workbook,
} from '../../support/importing';
import {refusal} from '../../support/refusal';
import {serverForFile} from '../../support/serverForFile';
import {openShop} from '../../support/shop';

const server = serverForFile();

const exported = (owner, name) =>
  owner.exportAll({params: {name}, query: {format: 'csv'}});
const partnersOf = async owner =>
  (await owner.listPartners()).items
    .map(
      ({name, kind, receivable, payable}) =>
        `${name} ${kind} ${receivable} ${payable}`,
    )
    .sort();

test('an export whose codes lost their zeros in a spreadsheet changes only its prices', async () => {
  const {owner} = await newCompany(server);
  const header =
    'Code,Name,Barcode,Price,Stock,Pack name,Units per pack,Pack barcode';
  await commit(owner, 'products', [
    header,
    '00104,Cola,036000291452,1,5,case,24,00036000291469',
    '104,Rice,,2,6',
    '1.10,Salt,4006381333931,3,7',
    '007,Tea,0012345678905,4,8',
  ]);
  const before = await productsOf(owner);

  const result = await commit(owner, 'products', [
    header,
    '104,Cola,36000291452,11,5,case,24,36000291469',
    '104,Rice,,12,6',
    '1.1,Salt,4.00638E+12,13,7',
    '7,Tea,12345678905,14,8',
  ]);
  expect(result).toMatchObject({changed: 4, problems: [], identityChanges: []});
  expect(causes(result.notes)).toEqual(['4 left_as_stored']);
  expect(await productsOf(owner)).toEqual(
    before.map(product => ({
      ...product,
      retailPrice: `1${product.retailPrice}`,
    })),
  );
  for (const file of [
    ['Code,Price', '7,9'],
    ['Barcode,Price', '12345678905,9'],
  ])
    expect((await preview(owner, 'products', file)).rows).toMatchObject([
      {name: 'Tea', changes: [{field: 'retailPrice'}]},
    ]);
  const stranger = await preview(owner, 'products', ['Code,Name', '7,Soap']);
  expect(causes(stranger.problems)).toEqual(['2 lookalike']);
});

test('a namesake with another size or phone is another record, unless the user says that it is the same', async () => {
  const {owner} = await newCompany(server);
  for (const [kind, header, first, second] of [
    ['products', 'Name,Size', 'Cola,330ml', 'Cola,2L'],
    ['partners', 'Name,Phone', 'Li Wei,13800000001', 'Li Wei,13900000002'],
    ['cards', 'Name,Phone', 'Li Wei,13800000001', 'Li Wei,13900000002'],
  ]) {
    await commit(owner, kind, [header, first]);
    expect(
      await preview(owner, kind, [header, second], {namesakes: 'overwrite'}),
    ).toMatchObject({created: 0, changed: 1});
    expect(await commit(owner, kind, [header, second])).toMatchObject({
      created: 1,
      changed: 0,
      notes: [{code: 'namesake'}],
    });
    expect(await commit(owner, kind, [header, first])).toMatchObject({
      unchanged: 1,
    });
  }
  expect((await productsOf(owner)).map(({spec}) => spec).sort()).toEqual([
    '2L',
    '330ml',
  ]);
  expect(
    await preview(owner, 'partners', [
      'Name,Phone',
      'Li Wei,+86 138 0000 0001',
    ]),
  ).toMatchObject({created: 0});
});

test('a new code and name do not take a product by its barcode, and any change of identity is pointed out', async () => {
  const {owner, addProduct} = await openShop(server);
  await addProduct('Salt', {barcode: '4006381333931'});
  await addProduct('Oil', {barcode: '96385074'});
  const result = await commit(owner, 'products', [
    'Code,Name,Barcode',
    'N1,Pepper,4006381333931',
    'O-1,Oil,96385074',
    'Tea,Green tea,555',
  ]);
  expect(result.problems).toMatchObject([
    {row: 2, message: 'Barcode is already used by Salt.'},
  ]);
  expect(result.identityChanges).toMatchObject([
    {name: 'Oil', changes: [{field: 'code', from: 'Oil', to: 'O-1'}]},
    {name: 'Tea', changes: [{field: 'barcode', to: '555'}, {field: 'name'}]},
  ]);
  expect((await productsOf(owner)).at(-1)).toMatchObject({
    code: 'Salt',
    name: 'Salt',
  });
});

test('an older export neither doubles a recoded product nor reactivates another, unless the user says so', async () => {
  const {owner, product, addProduct} = await openShop(server);
  const jam = await addProduct('Jam');
  const file = await exported(owner, 'products');
  await owner.updateProduct({
    params: {id: product.id},
    body: {code: 'T-1', retailPrice: '2'},
  });
  await owner.updateProduct({params: {id: jam.id}, body: {active: false}});
  const before = await productsOf(owner);

  const result = await commit(owner, 'products', file);
  expect(causes([...result.notes, ...result.problems])).toEqual([
    '2 stays_inactive',
    '3 lookalike',
  ]);
  expect(await productsOf(owner)).toEqual(before);

  const changed = async answers =>
    (await preview(owner, 'products', file, answers)).rows.flatMap(
      ({outcome, changes}) =>
        outcome === 'created' ? outcome : changes.map(({field}) => field),
    );
  expect(await changed({inactive: 'reactivate'})).toEqual(['active']);
  expect(await changed({lookalikes: 'update'})).toEqual(['retailPrice']);
  expect(await changed({lookalikes: 'overwrite'})).toEqual([
    'code',
    'retailPrice',
  ]);
  expect(await changed({lookalikes: 'add'})).toEqual(['created']);
  await commit(owner, 'products', file, {lookalikes: 'update'});
  expect((await productsOf(owner))[1]).toMatchObject({
    code: 'T-1',
    retailPrice: '0.00',
  });
});

test('stock that came with no cost is revalued by a file that has it, until a document moves it', async () => {
  const shop = await openShop(server);
  const {owner} = shop;
  const first = await commit(owner, 'products', [
    'Name,Stock',
    'Tea,10',
    'Rice,5',
    'Salt,2',
  ]);
  expect(first.totals).toEqual({
    records: 3,
    units: '17.000',
    stockValue: '0.00',
    unitsWithoutCost: '17.000',
  });
  await shop.sell(shop.line('1', '8'));

  const file = ['Name,Stock,Cost', 'Tea,10,3', 'Rice,5,2'];
  const second = await commit(owner, 'products', file);
  expect(second.totals).toMatchObject({units: '0.000', stockValue: '10.00'});
  expect(causes(second.notes)).toEqual(['2 not_revalued']);
  expect(second.rows[1].changes.at(-1)).toEqual({
    field: 'stockValue',
    place: 'Main warehouse',
    from: '0.00',
    to: '10.00',
  });
  expect(await commit(owner, 'products', file)).toMatchObject({changed: 0});
  await commit(owner, 'products', ['Name,Cost', 'Salt,0.5', 'Rice,9']);
  expect(
    (await productsOf(owner)).map(({stock}) => stock['Main warehouse']),
  ).toEqual(['5 = 10', '2 = 1', '9 = 0']);
  expect(await audit(server.databaseUrl, shop.company.id)).toEqual([]);
});

test('totals and the headings of sections are left out, and records that are named like them are not', async () => {
  const {owner} = await newCompany(server);
  for (const [kind, leftOut, ...file] of [
    ['partners', [4], 'Name,Balance', 'Ana,10', 'Bo,20', 'Total owed,31'],
    ['partners', [4], '客户,欠款', '甲,10', '乙,20', '合 计,31'],
    [
      'partners',
      [4, 6],
      'Cliente,Saldo',
      'Ana,10',
      'Bo,20',
      'Total Norte,30',
      'Eva,5',
      'Total Sur,5',
    ],
    [
      'partners',
      [],
      'Name,Balance',
      'Ana,10',
      'Bo,',
      'Eva,5',
      'Total Energies,500',
    ],
    [
      'products',
      [2, 5],
      'Name,Price,Qty',
      'DRINKS,,',
      'Cola,1,5',
      'Tea,2,4',
      'Drinks total,,9',
    ],
    ['products', [2], 'Code,Name,Price', 'DRINKS,,', 'C1,COLA,1'],
    [
      'products',
      [2, 4],
      '名称,单位,售价',
      '饮料',
      '可乐,瓶,3',
      '粮油',
      '米,斤,2',
    ],
    ['products', [4], '名称,库存', '可乐,5', '茶,4', '饮料小计,9'],
    [
      'products',
      [],
      'Name,Price',
      'Eggs (12),2',
      'Colgate Total,2',
      'Salt,',
      'Tea,3',
    ],
  ]) {
    const {problems} = await preview(owner, kind, file);
    expect(
      problems.map(({row}) => row),
      file.join('⏎'),
    ).toEqual(leftOut);
  }

  const grouped = [
    'Name,Balance',
    'Customer (2),30',
    'Ana,10',
    'Bo,20',
    'Vendor (1),7',
    'Mill,7',
  ];
  expect(
    await preview(owner, 'partners', grouped, {totalsAndHeadings: 'add'}),
  ).toMatchObject({created: 5});
  expect((await commit(owner, 'partners', grouped)).totals).toEqual({
    records: 3,
    receivable: '30.00',
    payable: '7.00',
  });
  expect((await partnersOf(owner)).at(-1)).toBe('Mill supplier 0.00 7.00');
});

test('of a workbook’s lists the user picks one, and its name says who they are', async () => {
  const {owner} = await newCompany(server);
  const file = await workbook({
    Help: [['Fill in the next sheets'], ['One row each']],
    Customers: [
      ['Name', 'Balance'],
      ['Ana', 10],
    ],
    Suppliers: [
      ['Name', 'Phone', 'Balance'],
      ['Mill', '5550100', 70],
    ],
  });
  expect(await preview(owner, 'partners', file)).toMatchObject({
    sheet: 'Suppliers',
    partnerKind: 'supplier',
    likelySheets: ['Customers', 'Suppliers'],
  });
  for (const sheet of ['Customers', 'Suppliers'])
    await commit(owner, 'partners', file, {sheet});
  expect(await partnersOf(owner)).toEqual([
    'Ana customer 10.00 0.00',
    'Mill supplier 0.00 70.00',
  ]);
  expect(
    await refusal(preview(owner, 'partners', file, {sheet: 'Staff'})),
  ).toMatchObject({fields: {sheet: 'invalid'}});
});

test('a row lists all its faults, and counts once', async () => {
  const {owner, addProduct} = await openShop(server);
  await addProduct('Salt', {barcode: '555'});
  const result = await preview(owner, 'products', [
    'Code,Name,Barcode,Price,Cost,Stock',
    `Tea,${'x'.repeat(201)},555,ask,-1,#N/A`,
    'B,Rice,,1,1,1',
  ]);
  expect(result).toMatchObject({accepted: 1, leftOut: 1});
  expect(result.problems.map(({column, code}) => `${column} ${code}`)).toEqual([
    'Price not_a_number',
    'Stock error_value',
    'Name too_long',
    'Cost negative',
    'Barcode taken',
  ]);
});
