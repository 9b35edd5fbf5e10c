import Papa from 'papaparse';
import {beforeAll, expect, test} from 'vitest';
import {audit} from '../../support/audit';
import {newCompany} from '../../support/company';
import {commit, productsOf} from '../../support/importing';
import {serverForFile} from '../../support/serverForFile';
import {openShop} from '../../support/shop';

const server = serverForFile();
let shop, sale, voided;

beforeAll(async () => {
  shop = await openShop(server);
  const {owner, addProduct, line} = shop;
  const shed = await owner.createWarehouse({body: {name: 'Shed [2]'}});
  const cola = await addProduct('=Cola, "zero"', {
    code: '007',
    barcode: '0012345678905',
    spec: '330 ml',
    costPrice: '0.3333',
    retailPrice: '1234.50',
    minStock: '1.125',
    packs: [
      {unit: 'six', factor: '6', retailPrice: '5'},
      {
        unit: '箱',
        factor: '24',
        barcode: '10012345678902',
        wholesalePrice: '15.50',
      },
    ],
  });
  const old = await addProduct('Old jam', {barcode: '555'});
  await owner.updateProduct({params: {id: old.id}, body: {active: false}});
  const jam = await addProduct('New jam', {barcode: '555', costPrice: '2'});

  await shop.configure('sale', {allowNegative: true});
  await shop.buy([
    line('3', '3.3333'),
    line('7', '11.11', {productId: cola.id, unit: '箱'}),
  ]);
  await shop.buy(line('1.125', '9'), {warehouseId: shed.id});
  await commit(owner, 'cards', [
    'Card,Name,Phone,Level,Discount,Points,Balance',
    '0001,Ana,+34 600 111 222,Gold,0.5%,40,12.50',
    '0002,Bo,,,60%,,',
  ]);
  sale = await shop.sell(
    [
      line('1', '8'),
      line('5', '24', {productId: cola.id, priceFactor: '24'}),
      line('2', '4', {productId: jam.id}),
    ],
    {paid: '1.50'},
  );
  voided = await shop.void(await shop.sell(line('1', '8')));
  await owner.createPartner({
    body: {
      name: 'Harbour Café',
      kind: 'both',
      contact: 'Jo',
      phone: '+44 20 7946 0000',
      address: '1 Quay\nHull',
      creditDays: 0,
      creditLimit: '500',
      openingReceivable: '-20',
      openingPayable: '7.05',
    },
  });
});

async function recordsOf(owner) {
  const {totals} = await owner.getReport({params: {name: 'capital-occupancy'}});
  const partners = (await owner.listPartners()).items.map(
    ({id, openingReceivable, openingPayable, ...partner}) => partner,
  );
  return {
    totals,
    products: await productsOf(owner),
    partners: new Set(partners),
    cards: (await owner.listMemberCards()).items.map(({id, ...card}) => card),
  };
}

test.for([
  ['xlsx', 'en'],
  ['csv', 'en'],
  ['csv', 'zh'],
  ['csv', 'es', ','],
])(
  'an export as %s in %s gives a new company the same records, stock value and balances',
  async ([format, language, decimalSign = '.']) => {
    const {owner, company} = await newCompany(server);
    for (const name of ['products', 'partners', 'cards']) {
      const file = await shop.owner.exportAll({
        params: {name},
        query: {format, language, decimalSign},
      });
      const result = await commit(owner, name, file);
      expect(result).toMatchObject({problems: [], notes: []});
      expect(result.columns.filter(({field}) => !field)).toEqual([]);
      expect(await commit(shop.owner, name, file)).toMatchObject({
        created: 0,
        changed: 0,
        problems: [],
        notes: [],
      });
    }
    expect(await recordsOf(owner)).toEqual(await recordsOf(shop.owner));
    expect(await audit(server.databaseUrl, company.id)).toEqual([]);
  },
);

async function exported(name) {
  const bytes = await shop.owner.exportAll({
    params: {name},
    query: {format: 'csv'},
  });
  return Papa.parse(new TextDecoder().decode(bytes), {
    header: true,
    skipEmptyLines: true,
  }).data;
}

test('stock has a row for each product and warehouse', async () => {
  expect(
    (await exported('stock')).filter(({Code}) => Code === 'Tea'),
  ).toMatchObject([
    {
      Warehouse: 'Main warehouse',
      Stock: '2',
      'Average cost': '3.3333',
      'Stock value': '6.666667',
    },
    {Warehouse: 'Shed [2]', Stock: '1.1250', 'Stock value': '10.130000'},
  ]);
});

test('documents have a row for each line, state their total once, and keep a name from running as a formula', async () => {
  const rows = await exported('documents');
  expect(rows).toHaveLength(7);
  expect(rows.slice(3)).toMatchObject([
    {
      Number: sale.number,
      Date: sale.date,
      Type: 'Sale',
      Partner: 'Harbour Café',
      Amount: '8.00',
      Total: '21.00',
      Paid: '1.50',
      Voided: 'No',
    },
    {
      Number: sale.number,
      'Product or category': `'=Cola, "zero"`,
      Quantity: '5',
      'Units that the price is for': '24',
      Total: '',
    },
    {Number: sale.number, Amount: '8.00'},
    {Number: voided.number, Voided: 'Yes'},
  ]);
});
