import pg from 'pg';
import {expect, onTestFinished, test} from 'vitest';
import {audit} from '../../support/audit';
import {newCompany} from '../../support/company';
import {watchRows} from '../../support/companyRows';
import {causes, commit, preview, productsOf} from '../../support/importing';
import {refusal} from '../../support/refusal';
import {serverForFile} from '../../support/serverForFile';
import {openShop} from '../../support/shop';

const server = serverForFile();

test('neither a preview nor a second commit writes anything', async () => {
  const {owner, company} = await newCompany(server);
  const rows = await watchRows(server.databaseUrl, [company.id]);
  for (const [kind, ...file] of [
    [
      'products',
      'Name,Size,Cost,Stock [A],Stock [B]',
      'Rice,1 kg,2,5,1',
      'Rice,5 kg,9,3,',
    ],
    ['partners', 'Name,Phone,Balance', 'Li Wei,111,20', 'Li Wei,222,-5'],
    ['cards', 'Name,Points,Balance', 'Ana,12,30'],
  ]) {
    const empty = await rows();
    expect(await preview(owner, kind, file)).toMatchObject({
      created: file.length - 1,
    });
    expect(await rows()).toEqual(empty);
    await commit(owner, kind, file);
    const filled = await rows();
    expect(await commit(owner, kind, file)).toMatchObject({
      unchanged: file.length - 1,
      notes: [],
    });
    expect(await rows()).toEqual(filled);
  }
  expect(await audit(server.databaseUrl, company.id)).toEqual([]);
});

test('a row matches by code, else by barcode, and by name only if it has neither', async () => {
  const {owner, addProduct} = await openShop(server);
  await addProduct('Salt', {barcode: '036000291452', spec: 'Fine'});
  await addProduct('Rice');
  await addProduct('Oil', {barcode: '555'});
  await addProduct('Jam', {code: 'J1'});
  await addProduct('Jam', {code: 'P00007'});

  const result = await commit(owner, 'products', [
    'Code,Barcode,Name,Spec,Price',
    'TEA,,Green tea,,1',
    'S-1,0036000291452,,,2',
    ',,Rice,,3',
    'R-2,,Rice,,4',
    'J1,555,Jam,,5',
    ',,Honey,,6',
    ',,Honey,,7',
    'P00008,,Figs,,8',
  ]);
  expect(causes(result.problems)).toEqual(['6 taken', '8 repeated']);
  expect(result.rows[0].changes).toEqual([
    {field: 'name', from: 'Tea', to: 'Green tea'},
    {field: 'retailPrice', from: '0.00', to: '1.00'},
  ]);
  const products = await productsOf(owner);
  expect(
    Object.fromEntries(
      products.map(({code, retailPrice}) => [code, Number(retailPrice)]),
    ),
  ).toEqual({
    Tea: 1,
    'S-1': 2,
    Rice: 3,
    'R-2': 4,
    P00009: 6,
    P00008: 8,
    J1: 0,
    P00007: 0,
    Oil: 0,
  });
  expect(products.at(-1)).toMatchObject({
    name: 'Salt',
    barcode: '036000291452',
    spec: 'Fine',
  });
  expect(
    causes(
      (await preview(owner, 'products', ['Name,Price', 'Jam,2'])).problems,
    ),
  ).toEqual(['2 several_matches']);
});

test('barcodes pass between products in one file, unless the row that gives one up is left out', async () => {
  const {owner, addProduct} = await openShop(server);
  for (const code of 'ABCDEFGH') await addProduct(code, {barcode: `${code}1`});
  const file = [
    'Code,Name,Barcode,Active',
    'N,N,C1',
    'A,A,B1',
    'B,B,A1',
    'C,C,C2',
    'O,O,D1',
    'D,D,,no',
    'E,E,F1',
    'F,F,G1',
    'G,G,C2',
    'P,P,H1',
    'H,H',
  ];
  const leftOut = ['8 taken', '9 taken', '10 shared_key', '11 taken'];
  expect(causes((await preview(owner, 'products', file)).problems)).toEqual(
    leftOut,
  );
  expect(causes((await commit(owner, 'products', file)).problems)).toEqual(
    leftOut,
  );

  const holders = {
    A1: 'B',
    B1: 'A',
    C1: 'N',
    C2: 'C',
    D1: 'O',
    E1: 'E',
    F1: 'F',
    G1: 'G',
    H1: 'H',
  };
  const products = (await productsOf(owner)).filter(({active}) => active);
  for (const [barcode, name] of Object.entries(holders)) {
    expect(
      products.filter(product => product.barcode === barcode),
    ).toMatchObject([{name}]);
    expect(await refusal(addProduct('Rival', {barcode}))).toMatchObject({
      code: 'duplicate',
      name,
    });
  }
  expect(await commit(owner, 'products', file)).toMatchObject({
    created: 0,
    changed: 0,
  });
});

test('opening figures are set only where there are no entries, and a traded product keeps its unit', async () => {
  const shop = await openShop(server);
  const {owner} = shop;
  await shop.addProduct('Salt', {costPrice: '2'});
  await shop.buy(shop.line('10', '5'));

  const stock = await commit(owner, 'products', [
    'Code,Price,Stock',
    'Tea,8,99',
    'Salt,3,4',
  ]);
  expect(causes(stock.notes)).toEqual(['2 has_entries']);
  const units = await commit(owner, 'products', [
    'Code,Unit',
    'Tea,kg',
    'Salt,kg',
  ]);
  expect(causes(units.problems)).toEqual(['2 unit_in_use']);
  expect(await productsOf(owner)).toMatchObject([
    {name: 'Salt', unit: 'kg', stock: {'Main warehouse': '4 = 8'}},
    {
      name: 'Tea',
      unit: 'each',
      retailPrice: '8.00',
      stock: {'Main warehouse': '10 = 50'},
    },
  ]);

  const debts = await commit(owner, 'partners', [
    'Name,Balance',
    'Hill Estate,70',
    'Harbour Café,30',
  ]);
  expect(causes(debts.notes)).toEqual(['2 has_entries']);
  expect(await shop.balanceOf(shop.supplier)).toMatchObject({payable: '50.00'});
  expect(await shop.balanceOf(shop.customer)).toMatchObject({
    receivable: '30.00',
  });
});

test('closed books take the records, and their opening figures once reopened', async () => {
  const {owner} = await newCompany(server);
  const file = ['Name,Cost,Stock', 'Tea,2,5'];
  await owner.closeBooks({body: {closedThrough: '2020-01-31'}});
  expect(await commit(owner, 'products', file)).toMatchObject({
    created: 1,
    notes: [{code: 'books_closed'}],
  });
  await owner.closeBooks({body: {closedThrough: null}});
  expect(await commit(owner, 'products', file)).toMatchObject({
    changed: 1,
    notes: [],
  });
  expect((await productsOf(owner))[0].stock).toEqual({
    'Main warehouse': '5 = 10',
  });
});

test('the user may send several places’ stock to one warehouse, but not to another company’s', async () => {
  const [{owner, store}, other] = await Promise.all([
    openShop(server),
    openShop(server),
  ]);
  const file = ['Code,Cost,Stock [Front],Stock [Back]', 'Tea,2,5,1'];
  const to = ({id}) => ({warehouses: JSON.stringify({Front: id, Back: id})});
  expect(
    await refusal(commit(owner, 'products', file, to(other.store))),
  ).toMatchObject({status: 404});
  await commit(owner, 'products', file, to(store));
  expect((await productsOf(owner))[0].stock).toEqual({
    'Main warehouse': '6 = 12',
  });
});

test('columns and rows that the role may not set are named, and the rest is stored', async () => {
  const {owner, sales, warehouse} = await newCompany(server);
  const forbidden = ({columns}) =>
    columns.filter(column => column.forbidden).map(({heading}) => heading);

  expect(
    forbidden(
      await commit(warehouse, 'products', ['Name,Cost,Stock', 'Tea,2,5']),
    ),
  ).toEqual(['Stock']);
  expect((await productsOf(owner))[0].stock).toEqual({});

  const partners = await commit(sales, 'partners', [
    'Name,Type,Credit limit,Balance',
    'Ana,Customer,900,20',
    'Mill,Supplier,,',
  ]);
  expect(forbidden(partners)).toEqual(['Credit limit', 'Balance']);
  expect(causes(partners.problems)).toEqual(['3 forbidden']);
  expect((await owner.listPartners()).items).toMatchObject([
    {name: 'Ana', creditLimit: null, receivable: '0.00'},
  ]);

  expect(
    forbidden(await commit(sales, 'cards', ['Name,Points', 'Ana,500'])),
  ).toEqual(['Points']);
  expect((await owner.listMemberCards()).items).toMatchObject([
    {cardNo: 'M00001', points: 0},
  ]);
});

test('a customer in a list of suppliers becomes both, and is owed the balance', async () => {
  const shop = await openShop(server);
  await commit(shop.owner, 'partners', [
    'Supplier,Payment terms,Balance',
    'Harbour  Café,Net 30,45',
  ]);
  expect(await shop.balanceOf(shop.customer)).toMatchObject({
    kind: 'both',
    creditDays: 30,
    payable: '45.00',
    receivable: '0.00',
  });
});

test('a name that is given in parts is put together', async () => {
  const {owner} = await newCompany(server);
  await commit(owner, 'partners', ['Nombre,Apellidos', 'Ana,Ruiz Gil']);
  await commit(owner, 'partners', [
    'First Name,Last Name,Company Name',
    'Bo,Lund,',
    'Jo,Hart,Corner Deli',
  ]);
  expect((await owner.listPartners()).items).toMatchObject([
    {name: 'Ana Ruiz Gil', contact: null},
    {name: 'Bo Lund', contact: null},
    {name: 'Corner Deli', contact: 'Jo Hart'},
  ]);
});

test('a card’s discount is read however it is written, unless it could be the share paid', async () => {
  const {owner} = await newCompany(server);
  const result = await commit(owner, 'cards', [
    'Name,Discount',
    'A,5%',
    'B,5',
    'C,0.05',
    'D,9.5折',
    'E,95折',
    'F,0.95',
  ]);
  expect(causes(result.problems)).toEqual(['7 unclear_discount']);
  const percents = await preview(owner, 'cards', [
    'Name,Discount %',
    'G,60',
    'H,0.8',
  ]);
  expect(causes(percents.problems)).toEqual(['3 unclear_discount']);
  expect(
    (await owner.listMemberCards()).items.map(({discount}) => discount),
  ).toEqual(Array(5).fill('0.050'));
});

test('part-way through a commit, progress shows and sales post; if it then fails, nothing is stored', async () => {
  const shop = await openShop(server);
  const {owner, company} = shop;
  await shop.buy(shop.line('10', '5'));

  // Someone else is saving a record with the barcode that the file gives to Tea.
  const rival = new pg.Client(server.databaseUrl);
  await rival.connect();
  onTestFinished(() => rival.end());
  const {id} = await shop.addProduct('Salt');
  await rival.query('begin');
  await rival.query(
    `insert into record_keys values ($1, 'barcode', '777', $2)`,
    [company.id, id],
  );

  const fresh = Array.from({length: 2100}, (_, n) => `N${n},New ${n},,1,2`);
  const refused = refusal(
    commit(owner, 'products', [
      'Code,Name,Barcode,Stock [A],Stock [B]',
      'Tea,Tea,777,,',
      ...fresh,
    ]),
  );
  await expect
    .poll(() => owner.getImportProgress())
    .toEqual({stage: 'storing', done: 2100, total: 2101});
  expect(await shop.sales.getImportProgress()).toMatchObject({stage: 'none'});
  expect(await shop.sell(shop.line('1', '8'))).toMatchObject({
    status: 'posted',
  });

  await rival.query('commit');
  expect(await refused).toMatchObject({code: 'duplicate', name: 'Salt'});
  expect(await productsOf(owner)).toMatchObject([
    {name: 'Salt'},
    {name: 'Tea', barcode: null},
  ]);
  expect((await owner.listWarehouses()).items).toHaveLength(1);
});
