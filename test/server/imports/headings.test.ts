import {expect, test} from 'vitest';
import {newCompany} from '../../support/company';
import {causes, commit, preview, productsOf} from '../../support/importing';
import {serverForFile} from '../../support/serverForFile';

const server = serverForFile();

const held = text => ({'Main warehouse': text});

test.for([
  [
    'handle,sku,name,variant_option_one_value,supply_price,retail_price,inventory_Main⏎cap,1,Cap,S,4,9,5⏎cap,2,Cap,L,4,9,7',
    {
      name: 'Cap - L',
      costPrice: '4.0000',
      retailPrice: '9.00',
      stock: held('7 = 28'),
    },
    {name: 'Cap - S', costPrice: '4.0000', stock: held('5 = 20')},
  ],
  [
    'Item name*,Current stock quantity,Minimum stock quantity⏎Soap,9,2',
    {name: 'Soap', minStock: '2.000', stock: held('9 = 0')},
  ],
  ['名称,主单位⏎米,斤', {name: '米', unit: '斤'}],
  [
    'Type,Name,Published,Regular price,"GTIN, UPC, EAN, or ISBN"⏎variable,Cap,1,,⏎variation,Cap - S,-1,9,4006381333931',
    {
      name: 'Cap - S',
      active: false,
      retailPrice: '9.00',
      barcode: '4006381333931',
    },
  ],
  [
    'Particulars,,,⏎,Quantity,Rate,Value⏎Bolt,5,2,10',
    {
      name: 'Bolt',
      costPrice: '2.0000',
      retailPrice: '0.00',
      stock: held('5 = 10'),
    },
  ],
])('%s comes in whole, with no question', async ([file, ...products]) => {
  const {owner} = await newCompany(server);
  const result = await commit(owner, 'products', file.split('⏎'));
  expect(result).toMatchObject({questions: [], leftOver: []});
  expect(await productsOf(owner)).toMatchObject(products);
});

test('debts come in under any heading, on the side that CR or DR says, and an odd term costs no row', async () => {
  const {owner} = await newCompany(server);
  for (const heading of [
    'Amount owed',
    'Outstanding balance',
    '欠款金额',
    'Adeudo',
  ])
    expect(
      (await preview(owner, 'partners', [`Name,${heading}`, 'Ana,45'])).totals,
    ).toEqual({records: 1, receivable: '45.00'});

  const result = await commit(owner, 'partners', [
    'Name,Type,Terms,Balance',
    'Ana,Customer,COD,120.00 CR',
    'Bo,Customer,Net 30,"1,200.50 Dr"',
    'Dairy,Supplier,,15.00DR',
    'Mill,Supplier,2% 10 Net 30,80.00 Cr',
  ]);
  expect(causes(result.notes)).toEqual(['2 unknown_word', '5 unknown_word']);
  expect((await owner.listPartners()).items).toMatchObject([
    {creditDays: null, receivable: '-120.00'},
    {creditDays: 30, receivable: '1200.50'},
    {payable: '-15.00'},
    {payable: '80.00'},
  ]);
});

test('a question shows the first values, and naming a column or ignoring it answers it', async () => {
  const {owner, warehouse} = await newCompany(server);
  const file = [
    'Name,Price,Cost,Left',
    'A,2,1,7',
    'B,2,1,',
    'C,2,1,8',
    'D,2,1,9',
    'E,2,1,1',
  ];
  const asked = async (user, query?) =>
    (await preview(user, 'products', file, query)).questions;
  expect(await asked(owner)).toEqual([
    {
      field: 'stock',
      columns: [{index: 3, heading: 'Left', values: ['7', '8', '9']}],
    },
  ]);
  expect(await asked(owner, {mapping: '{"3": "stock"}'})).toEqual([]);
  expect(await asked(owner, {mapping: '{"3": null}'})).toEqual([]);
  expect(await asked(warehouse)).toEqual([]);
});

test.for([
  [
    {receivable: '60.00'},
    'Name,Balance,Balance type',
    'Ana,100,To receive',
    'Bo,40,To pay',
  ],
  [
    {receivable: '100.00', payable: '40.00'},
    'Name,Debit,Credit',
    'Ana,100,',
    'Bo,,40',
  ],
  [
    {receivable: '60.00'},
    'Nombre,Debe,Haber,Saldo',
    'Ana,100,40,60',
    'Bo,5,5,0',
  ],
])(
  'a debt’s side may stand in a column of its own: %j from %s',
  async ([totals, ...file]) => {
    const {owner} = await newCompany(server);
    expect((await preview(owner, 'partners', file)).totals).toEqual({
      records: 2,
      ...totals,
    });
  },
);
