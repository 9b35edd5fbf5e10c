import {setTimeout} from 'node:timers/promises';
import {expect, test} from 'vitest';
import {audit} from '../../support/audit';
import {commit, productsOf} from '../../support/importing';
import {refusal} from '../../support/refusal';
import {serverForFile} from '../../support/serverForFile';
import {openShop} from '../../support/shop';

const server = serverForFile();

const undo = (owner, {importId: id}) => owner.undoImport({params: {id}});

async function booksOf({owner}) {
  const {totals} = await owner.getReport({params: {name: 'dashboard'}});
  return {
    stockValue: totals.stockValue,
    products: await productsOf(owner),
    warehouses: await owner.listWarehouses(),
    partners: await owner.listPartners(),
    cards: await owner.listMemberCards(),
    warnings: (await owner.listWarnings()).items,
  };
}

test('undoing an import leaves the books as they were, and the file can be imported again', async () => {
  const shop = await openShop(server);
  const {owner, company} = shop;
  await shop.addProduct('Salt', {
    barcode: '111',
    packs: [{unit: 'case', factor: '6'}],
  });
  await owner.createMemberCard({body: {cardNo: 'M1', holder: 'Ana'}});
  await commit(owner, 'products', ['Code,Name,Stock', 'Rice,Rice,4']);
  const before = await booksOf(shop);

  for (const [kind, ...file] of [
    [
      'products',
      'Code,Name,Barcode,Cost,Min,Stock [Main warehouse],Stock [Shed],Pack name,Units per pack',
      'N,New,111,2,99,5,1',
      'Salt,Sea salt,222,3,,2,7,case,12',
      'Rice,,,1.5,,4',
    ],
    ['partners', 'Name,Phone,Balance', 'Bo,1,20', 'Hill Estate,2,70'],
    ['cards', 'Card,Name,Points,Balance', 'M1,Ana Ruiz,5,12', 'M2,Bo,1,3'],
  ]) {
    const first = await commit(owner, kind, file, {fileName: 'list.csv'});
    expect(await booksOf(shop)).not.toEqual(before);
    const {cursor} = await owner.pullChanges({query: {}});
    expect(await owner.getImport({params: {id: first.importId}})).toMatchObject(
      {
        kind,
        fileName: 'list.csv',
        toRemove: 1,
        toRestore: file.length - 2,
      },
    );

    const done = {undone: true, toRemove: 0, toRestore: 0, kept: 0};
    expect(await undo(owner, first)).toMatchObject(done);
    expect(await booksOf(shop)).toEqual(before);
    expect(await owner.pullChanges({query: {cursor}})).toMatchObject({
      reset: true,
    });

    const second = await commit(owner, kind, file);
    expect(second).toMatchObject({
      totals: first.totals,
      notes: [],
      problems: [],
    });
    expect(await undo(owner, first)).toMatchObject(done);
    expect(await booksOf(shop)).not.toEqual(before);
    await undo(owner, second);
  }
  expect(await audit(server.databaseUrl, company.id)).toEqual([]);
  expect(await owner.listImports({query: {limit: 6}})).toMatchObject({
    items: {
      length: 6,
      0: {kind: 'cards', created: 1, changed: 1, undone: true},
    },
    next: expect.any(String),
  });
});

test('a record that was used or changed since stays, and is named', async () => {
  const shop = await openShop(server);
  const {owner} = shop;
  await shop.addProduct('Salt', {barcode: '111'});
  const result = await commit(owner, 'products', [
    'Code,Name,Barcode,Stock',
    ...['Sold', 'Edited', 'Repriced', 'Spare'].map(
      name => `${name},${name},,5`,
    ),
    'Salt,Salt,222',
  ]);
  const find = async q => (await owner.listProducts({query: {q}})).items[0];
  const sold = await find('Sold');
  await shop.void(await shop.sell(shop.line('1', '2', {productId: sold.id})));
  await owner.updateProduct({
    params: {id: (await find('Edited')).id},
    body: {barcode: '111'},
  });
  const later = await commit(owner, 'products', ['Code,Price', 'Repriced,9']);

  expect(
    (await undo(owner, result)).keptRecords
      .map(({name, reason}) => `${name} ${reason}`)
      .sort(),
  ).toEqual(['Edited changed', 'Repriced changed', 'Salt taken', 'Sold used']);
  await undo(owner, later);
  expect(await undo(owner, result)).toMatchObject({kept: 3});
  expect((await productsOf(owner)).map(({name}) => name)).toEqual([
    'Edited',
    'Salt',
    'Sold',
    'Tea',
  ]);
  expect(await audit(server.databaseUrl, shop.company.id)).toEqual([]);

  for (const table of ['stock', 'stock_entries'])
    await expect(
      server.sql(`delete from ${table} where product_id = $1`, [sold.id]),
    ).rejects.toThrow('only appended to');
});

test('nothing is undone while the books are closed', async () => {
  const {owner} = await openShop(server);
  const result = await commit(owner, 'products', ['Name,Stock', 'Rice,5']);
  await owner.closeBooks({body: {closedThrough: '2020-01-31'}});
  expect(await refusal(undo(owner, result))).toMatchObject({
    code: 'period_locked',
  });
  expect(await productsOf(owner)).toHaveLength(2);
});

test('of an undo and a sale at once, either the sale stands with its records, or it is refused by name', async () => {
  const shop = await openShop(server);
  const {owner} = shop;
  for (let round = 0; round < 12; round++) {
    const q = `Race ${round}.`;
    const imports = [
      await commit(owner, 'products', ['Name,Cost,Stock', `${q},2,5`]),
      await commit(owner, 'partners', ['Name,Balance', `${q},30`]),
    ];
    const find = async () => [
      (await owner.listProducts({query: {q}})).items.find(
        ({name}) => name === q,
      ),
      (await owner.listPartners({query: {q}})).items.find(
        ({name}) => name === q,
      ),
    ];
    const [product, partner] = await find();
    const undone = round % 2;

    const [{kept}, sale] = await Promise.all([
      undo(owner, imports[undone]),
      setTimeout(round * 2)
        .then(() =>
          shop.sell(shop.line('1', '4', {productId: product.id}), {
            partnerId: partner.id,
          }),
        )
        .catch(error => refusal(Promise.reject(error))),
    ]);
    expect(sale).toMatchObject(
      kept
        ? {status: 'posted'}
        : {fields: {[['lines.0.productId', 'partnerId'][undone]]: 'not_found'}},
    );
    expect(Boolean((await find())[undone])).toBe(kept === 1);
  }
  expect(await audit(server.databaseUrl, shop.company.id)).toEqual([]);
});

test('Activity lists an import once, and what it did under each record', async () => {
  const {owner, product} = await openShop(server);
  await undo(
    owner,
    await commit(owner, 'products', ['Name,Cost,Stock', 'Tea,2,5', 'Rice,1,1']),
  );
  expect((await owner.listActivity({query: {limit: 2}})).items).toMatchObject([
    {subject: 'import', action: 'undone'},
    {subject: 'import', action: 'imported', name: 'products'},
  ]);
  const {items} = await owner.listActivity({query: {subjectId: product.id}});
  expect(items[1].fields).toEqual([
    {field: 'costPrice', before: '0.0000', after: '2.0000'},
    {field: 'openingStock', of: 'Main warehouse', before: null, after: '5.000'},
    {field: 'openingCost', of: 'Main warehouse', before: null, after: '2.0000'},
  ]);
  expect(items[0].fields[0]).toMatchObject({before: '2.0000', after: '0.0000'});
});
