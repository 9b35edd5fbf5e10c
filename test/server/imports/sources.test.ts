import {existsSync, readFileSync} from 'node:fs';
import {expect, test} from 'vitest';
import {newCompany} from '../../support/company';
import {causes, commit, preview, productsOf} from '../../support/importing';
import {refusal} from '../../support/refusal';
import {serverForFile} from '../../support/serverForFile';

const server = serverForFile();

const SHAPES = {
  loyverse: {
    problems: ['6 not_a_record'],
    notes: ['2 prices_differ'],
    products: [
      {
        name: 'Apron - L / Red',
        code: '10003',
        retailPrice: '10.50',
        stock: {'High Street': '-1 = -4.5'},
      },
      {
        name: 'Apron - S / Red',
        code: '10002',
        stock: {'High Street': '3 = 12'},
      },
      {name: 'Hamper', retailPrice: '0.00'},
      {
        name: 'Oat milk',
        barcode: '0012345678905',
        unit: 'pc',
        retailPrice: '1.90',
        minStock: '8.000',
        stock: {'High Street': '24 = 26.4', Market: '6 = 6.6'},
      },
    ],
  },
  square: {
    problems: [],
    notes: [],
    products: [
      {
        name: 'Beeswax candle',
        code: 'P00001',
        minStock: '2.000',
        stock: {'Main warehouse': '8 = 42'},
      },
      {name: 'Mug - Large / Blue', active: false},
      {
        name: 'Mug - Small / Blue',
        barcode: '4006381333931',
        retailPrice: '7.00',
      },
    ],
  },
  zoho: {
    problems: [],
    notes: ['2 rounded', '2 joined'],
    products: [
      {name: 'Delivery', active: false, retailPrice: '1250.00'},
      {
        name: 'Olive oil 5 L',
        code: 'OIL-5',
        barcode: '8410000000016',
        unit: 'can',
        stock: {North: '12 = 354', South: '1.667 = 49.1765'},
      },
    ],
  },
  shopify: {
    problems: ['3 not_a_record'],
    notes: [],
    products: [
      {
        name: 'Canvas tote',
        code: '0042',
        barcode: '0098765432109',
        unit: 'pc',
        stock: {'Main warehouse': '5 = 35'},
      },
      {name: 'Wool socks - L / Grey', active: false, retailPrice: '8.50'},
      {name: 'Wool socks - M / Grey', active: false, retailPrice: '8.00'},
    ],
  },
  jsherp: {
    problems: [],
    notes: [],
    products: [
      {name: '围裙 - 绿色,L', active: false},
      {
        name: '绿茶',
        retailPrice: '4.00',
        wholesalePrice: '3.00',
        packs: [{unit: '箱', factor: '15.000', barcode: '3002'}],
        stock: {总仓: '30 = 60', 东门店: '15 = 30'},
      },
    ],
  },
  'jsherp-early': {
    problems: ['4 repeated'],
    notes: [],
    products: [
      {
        name: '宣纸',
        spec: '四尺',
        unit: '刀',
        minStock: '30.000',
        costPrice: '36.0000',
        retailPrice: '60.00',
        wholesalePrice: '52.50',
      },
      {
        name: '毛笔',
        spec: '小',
        costPrice: '0.6500',
        minStock: null,
        active: false,
      },
    ],
  },
  'jsherp-ledger': {
    problems: [],
    notes: [],
    products: [
      {
        name: '墨汁',
        costPrice: '5.0000',
        retailPrice: '0.00',
        stock: {'Main warehouse': '46 = 230'},
      },
    ],
  },
};

const fixture = name =>
  readFileSync(new URL(`../../fixtures/imports/${name}.csv`, import.meta.url));

test.for(Object.entries(SHAPES))(
  'a file in the shape of %s needs no mapping, and changes nothing the second time',
  async ([name, {problems, notes, products}]) => {
    const {owner} = await newCompany(server);
    const file = fixture(name);
    const result = await commit(owner, 'products', file);
    expect([causes(result.problems), causes(result.notes)]).toEqual([
      problems,
      notes,
    ]);
    const stored = await productsOf(owner);
    expect(stored.toSorted((a, b) => (a.name < b.name ? -1 : 1))).toMatchObject(
      products,
    );

    expect(await commit(owner, 'products', file)).toMatchObject({
      created: 0,
      changed: 0,
      unchanged: products.length,
      warehouses: [],
    });
    expect(await productsOf(owner)).toEqual(stored);
  },
);

const PARTNER_SHAPES = {
  'loyverse-customers': {
    problems: [],
    notes: [],
    partners: [
      {
        name: 'Ana Ruiz',
        kind: 'customer',
        phone: '07700900123',
        address: '4 Quay Lane, Hull, HU1 1AA, GB',
      },
    ],
  },
  'square-customers': {
    problems: ['Name is missing.'],
    notes: [],
    partners: [
      {
        name: 'Corner Deli',
        contact: 'Jo Hart',
        phone: '+12025550143',
        address: '9 Elm St, Unit 2, Salem, MA, 01970',
      },
    ],
  },
  'shopify-customers': {
    problems: ['Name is missing.'],
    notes: [
      'Phone: +447700900789 is not kept. There is room for one, which is 07700 900456.',
    ],
    partners: [
      {
        name: 'Ana Ruiz',
        phone: '07700 900123',
        address: '4 Quay Lane, Hull, ENG, GB, HU1 1AA',
        receivable: '0.00',
      },
      {name: 'Corner Deli', contact: 'Jo Hart'},
    ],
  },
  'zoho-customers': {
    problems: [],
    notes: [],
    partners: [
      {
        name: 'Corner Deli',
        contact: 'Jo Hart',
        creditLimit: null,
        creditDays: 0,
        receivable: '1250.50',
        address: '9 Elm St, Salem',
      },
      {
        name: 'Hill Hotel',
        contact: null,
        creditLimit: '5000.00',
        creditDays: 30,
        active: false,
      },
    ],
  },
  'zoho-vendors': {
    problems: [],
    notes: [],
    partners: [
      {
        name: 'North Mill',
        kind: 'supplier',
        phone: '+1-2025550177',
        payable: '300.00',
      },
    ],
  },
  'jsherp-suppliers': {
    problems: [],
    notes: [],
    partners: [
      {name: '青山纸业', kind: 'supplier', contact: '小林', payable: '860.50'},
    ],
  },
};

test.for(Object.entries(PARTNER_SHAPES))(
  'a file in the shape of %s gives partners with no mapping',
  async ([name, {problems, notes, partners}]) => {
    const {owner} = await newCompany(server);
    const said = messages => messages.map(message => ({message}));
    expect(await commit(owner, 'partners', fixture(name))).toMatchObject({
      problems: said(problems),
      notes: said(notes),
    });
    expect((await owner.listPartners()).items).toMatchObject(partners);
  },
);

test.for(
  Object.entries({
    'loyverse-customers': {cardNo: '0042', holder: 'Ana Ruiz', points: 13},
    'jsherp-members': {cardNo: '20260018', holder: '小周', balance: '970.00'},
  }),
)(
  'a file in the shape of %s gives member cards with no mapping',
  async ([name, card]) => {
    const {owner} = await newCompany(server);
    await commit(owner, 'cards', fixture(name));
    expect((await owner.listMemberCards()).items).toMatchObject([card]);
  },
);

test('jshERP’s templates and Northwind import as they are, and the .xls is told to be saved again', async ({
  skip,
}) => {
  const folder = new URL('../../../../shared/data/', import.meta.url);
  skip(!existsSync(folder), 'The public data is not in ../shared/data');
  const file = name => readFileSync(new URL(name, folder));
  const {owner} = await newCompany(server);

  for (const [kind, name, expected] of [
    ['products', 'northwind/products.csv', {created: 77}],
    ['products', 'imports/goods_template.xlsx', {created: 2, headerRow: 2}],
    [
      'partners',
      'imports/customer_template.xlsx',
      {created: 2, partnerKind: 'customer'},
    ],
    [
      'partners',
      'northwind/customers.csv',
      {created: 91, partnerKind: 'customer'},
    ],
    [
      'partners',
      'northwind/suppliers.csv',
      {created: 29, partnerKind: 'supplier'},
    ],
  ])
    expect(await commit(owner, kind, file(name)), name).toMatchObject({
      ...expected,
      problems: [],
      notes: [],
    });

  const {totals} = await owner.getReport({params: {name: 'capital-occupancy'}});
  expect([Number(totals.qty), Number(totals.value)]).toEqual([3119 + 150, 550]);
  const find = async q => (await owner.listPartners({query: {q}})).items;
  expect(await find('客户a')).toMatchObject([
    {phone: '13000000000', receivable: '100.00'},
  ]);
  expect(await find('Alfreds')).toMatchObject([
    {address: 'Obere Str. 57, Berlin, 12209, Germany'},
  ]);
  expect(
    await refusal(
      preview(owner, 'products', file('imports/goods_template.xls')),
    ),
  ).toMatchObject({
    cause: 'legacy_excel',
    message: expect.stringContaining('Save it as .xlsx'),
  });
});
