import {expect, inject, test} from 'vitest';
import {audit} from '../../support/audit';
import {newCompany} from '../../support/company';
import {openDatedShop} from '../../support/datedShop';
import {
  causes,
  commit,
  preview,
  productsOf,
  workbook,
} from '../../support/importing';
import {serverForFile} from '../../support/serverForFile';

const server = serverForFile();

async function newOwner() {
  server.clock.set('2027-03-15T12:00:00Z');
  return (await newCompany(server)).owner;
}
const batchesOf = async owner =>
  (await owner.listBatches()).items
    .map(({expiresOn, lot, qty}) => `${expiresOn} ${lot} ${Number(qty)}`)
    .sort();
const undo = (owner, {importId}) => owner.undoImport({params: {id: importId}});

test('the headings of dates and lots are known, and a shelf life is not one', async () => {
  const owner = await newOwner();
  for (const [headings, cells, fields] of [
    ['Expiry date,Lot', '2027-05-01,L1', ['expiresOn', 'lot']],
    ['Best Before,Batch No.', '31/05/27,L1', ['expiresOn', 'lot']],
    ['Use by date,Lot number', '05/2027,17', ['expiresOn', 'lot']],
    ['Exp.,Batch code', 'May-27,L1', ['expiresOn', 'lot']],
    ['F. caducidad,Nº de lote', '31 de mayo de 2027,L1', ['expiresOn', 'lot']],
    ['有效期至,批号', '2027年5月,L1', ['expiresOn', 'lot']],
    ['有效期,批号', '24个月,1', [null, null]],
    ['Track expiry,Expiry days', 'Yes,90', ['dated', null]],
  ]) {
    const {columns} = await preview(owner, 'products', [
      `Name,Stock,${headings}`,
      `Tea,5,${cells}`,
    ]);
    expect
      .soft(
        columns.slice(2).map(({field}) => field),
        headings,
      )
      .toEqual(fields);
  }
});

test('rows of one product become its batches, and no date is guessed', async () => {
  const owner = await newOwner();
  const file = [
    'Code,Name,Cost,Stock,Best before,Lot',
    'Y,Yoghurt,2,5,01/06/2027,007',
    'Y,Yoghurt,2,3,02/2028,',
    'Y,Yoghurt,2,1,,',
    'S,Salt,1,9,n/a,L9',
    'H,Ham,1,2,soon,',
    'J,Jam,1,-2,2027-09-01,',
  ];
  const {problems, notes} = await preview(owner, 'products', file);
  expect(causes(problems)).toEqual([
    '2 unclear_date',
    '6 not_a_date',
    '7 negative',
  ]);
  expect(causes(notes)).toEqual(['5 lot_without_date']);
  const done = await commit(owner, 'products', file.slice(0, 5), {
    dateOrder: 'dayFirst',
  });
  expect(await productsOf(owner)).toMatchObject([
    {name: 'Salt', dated: false},
    {name: 'Yoghurt', dated: true, stock: {'Main warehouse': '9 = 18'}},
  ]);
  expect(await batchesOf(owner)).toEqual([
    '2027-06-01 007 5',
    '2028-02-29 null 3',
    'null null 1',
  ]);
  await undo(owner, done);
  expect([await productsOf(owner), await batchesOf(owner)]).toEqual([[], []]);
});

test('stock that has not moved takes a file’s dates, and an undo takes them away again', async () => {
  const {owner, company} = await newCompany(server);
  await commit(owner, 'products', ['Code,Name,Cost,Stock', 'Y,Yoghurt,2,8']);
  const file = await workbook({
    Stock: [
      ['Code', 'Stock', 'Expiry'],
      ['Y', 5, new Date('2027-06-01')],
      ['Y', 3, new Date('2027-07-01')],
    ],
  });
  const done = await commit(owner, 'products', file);
  expect(await batchesOf(owner)).toEqual([
    '2027-06-01 null 5',
    '2027-07-01 null 3',
  ]);
  await undo(owner, done);
  const [product] = await productsOf(owner);
  expect(product).toMatchObject({
    dated: false,
    stock: {'Main warehouse': '8 = 16'},
  });
  const [{id}] = (await owner.listProducts()).items;
  await owner.updateProduct({params: {id}, body: {dated: true}});
  expect(await batchesOf(owner)).toEqual(['null null 8']);
  expect(await audit(inject('databaseUrl'), company.id)).toEqual([]);
});

test('both exports carry batches to another company, and change nothing at home', async () => {
  const {owner, buy, takeBack, of, van, held} = await openDatedShop(server);
  await buy([of(3, 'A', {price: '3.3333'}), of(4, 'B')]);
  await buy(of(2, 'B'), {warehouseId: van.id});
  await takeBack(of(1));
  const stockOf = async user =>
    (await productsOf(user)).map(({dated, stock}) => ({dated, stock}));

  for (const [name, language, format] of [
    ['products', 'en', 'csv'],
    ['products', 'es', 'xlsx'],
    ['products', 'zh', 'csv'],
    ['stock', 'en', 'xlsx'],
  ]) {
    const file = await owner.exportAll({
      params: {name},
      query: {language, format},
    });
    const other = await newOwner();
    await commit(other, 'products', file);
    expect(await batchesOf(other), language).toEqual(await batchesOf(owner));
    expect(await stockOf(other)).toEqual(await stockOf(owner));
    if (name === 'products')
      expect(await preview(owner, 'products', file)).toMatchObject({
        unchanged: 1,
        problems: [],
        notes: [],
      });
  }

  const {notes} = await commit(owner, 'products', [
    'Code,Stock,Expiry',
    'Tea,8,2029-01-01',
  ]);
  expect(causes(notes)).toEqual(['2 dates_not_set']);
  expect(await held()).toEqual({none: 1, A: 3, B: 4});
});
