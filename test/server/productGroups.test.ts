import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {commit} from '../support/importing';
import {serverForFile} from '../support/serverForFile';
import {openShop} from '../support/shop';

const server = serverForFile();
const CASE = {unit: 'case', factor: '24'};

async function groupedShop() {
  const shop = await openShop(server);
  const {warehouse: keeper} = shop;
  const addGroup = (name, parent?) =>
    keeper.createProductGroup({body: {name, parentId: parent?.id}});
  const drinks = await addGroup('Drinks');
  return {
    ...shop,
    addGroup,
    drinks,
    soft: await addGroup('Soft', drinks),
    snacks: await addGroup('Snacks'),
    editGroup: ({id}, body) => keeper.updateProductGroup({params: {id}, body}),
    edit: ({id}, body) => keeper.updateProduct({params: {id}, body}),
  };
}

const refused = (call, fields) =>
  expect(call).rejects.toMatchObject({error: {fields}});

test('groups stand on two levels, and no two under one parent share a name', async () => {
  const {addGroup, editGroup, drinks, soft, snacks} = await groupedShop();
  await refused(addGroup('Cola', soft), {parentId: 'too_deep'});
  await refused(editGroup(drinks, {parentId: snacks.id}), {
    parentId: 'too_deep',
  });
  await refused(editGroup(snacks, {parentId: snacks.id}), {
    parentId: 'too_deep',
  });
  await refused(addGroup('Cola', {id: randomUUID()}), {parentId: 'not_found'});
  await expect(addGroup(' SOFT', drinks)).rejects.toMatchObject({
    error: {code: 'duplicate', field: 'name'},
  });
  await addGroup('Soft', snacks);
  await expect(editGroup(soft, {parentId: snacks.id})).rejects.toMatchObject({
    error: {code: 'duplicate'},
  });
  expect(await editGroup(soft, {parentId: null})).toMatchObject({
    parentId: null,
  });
  await editGroup(drinks, {parentId: soft.id});
});

test('two moves at once cannot make a third level', async () => {
  const {addGroup, editGroup} = await groupedShop();
  for (let round = 0; round < 5; round++) {
    const [a, b, c] = await Promise.all(
      [...'abc'].map(name => addGroup(name + round)),
    );
    const moves = await Promise.allSettled([
      editGroup(a, {parentId: b.id}),
      editGroup(b, {parentId: c.id}),
    ]);
    expect(moves.map(({status}) => status).sort()).toEqual([
      'fulfilled',
      'rejected',
    ]);
  }
});

test('a group is deactivated only once nothing active is in it, and then takes nothing', async () => {
  const {addGroup, editGroup, edit, product, drinks, soft} =
    await groupedShop();
  await edit(product, {groupId: soft.id});
  for (const group of [drinks, soft])
    await refused(editGroup(group, {active: false}), {active: 'group_in_use'});
  await edit(product, {active: false});
  for (const group of [soft, drinks]) await editGroup(group, {active: false});

  await refused(editGroup(soft, {active: true}), {parentId: 'inactive'});
  await refused(addGroup('Beer', drinks), {parentId: 'inactive'});
  await refused(edit(product, {groupId: drinks.id}), {groupId: 'inactive'});
  expect(await edit(product, {shelf: 'A1'})).toMatchObject({groupId: soft.id});
  await addGroup('Drinks');
});

test('a product that is activated again leaves a group that was deactivated meanwhile', async () => {
  const {owner, addProduct, editGroup, edit, soft, snacks} =
    await groupedShop();
  const resting = async (name, group) =>
    edit(await addProduct(name, {groupId: group.id}), {active: false});
  const edited = await resting('Cola', soft);
  const inBulk = await resting('Soda', soft);
  const imported = await resting('Tonic', soft);
  const crisps = await resting('Crisps', snacks);
  await editGroup(soft, {active: false});

  await edit(edited, {active: true});
  const step = {field: 'active', before: false, after: true};
  await owner.applyBulkChange({
    body: {
      id: randomUUID(),
      steps: [inBulk, crisps].map(({id}) => ({productId: id, step})),
    },
  });
  await commit(owner, 'products', ['Code,Name,Active', 'Tonic,Tonic,Yes'], {
    inactive: 'reactivate',
  });

  const read = ({id}) => owner.getProduct({params: {id}});
  expect(await read(crisps)).toMatchObject({active: true, groupId: snacks.id});
  for (const product of [edited, inBulk, imported]) {
    expect(await read(product)).toMatchObject({active: true, groupId: null});
    const {items} = await owner.listActivity({query: {subjectId: product.id}});
    expect(items[0].fields).toContainEqual(
      expect.objectContaining({field: 'groupId', after: null}),
    );
  }
});

test('a product names only its own company’s groups and suppliers, and every role’s copy and Activity follow', async () => {
  const {edit, product, customer, supplier, soft, sales, owner} =
    await groupedShop();
  const other = await groupedShop();
  await refused(edit(product, {groupId: other.soft.id}), {
    groupId: 'not_found',
  });
  await refused(edit(product, {supplierId: other.supplier.id}), {
    supplierId: 'not_found',
  });
  await refused(edit(product, {supplierId: customer.id}), {
    supplierId: 'wrong_kind',
  });

  const placed = {groupId: soft.id, supplierId: supplier.id, shelf: 'B2'};
  await edit(product, placed);
  const copy = await sales.pullChanges();
  expect(copy.products).toMatchObject([placed]);
  expect(copy.productGroups).toContainEqual(soft);
  const {items} = await owner.listActivity({query: {subjectId: product.id}});
  expect(items[0].fields.map(({field}) => field)).toEqual(Object.keys(placed));
});

test('usual units are packs of the product, follow a renaming and go with their pack', async () => {
  const {edit, product} = await groupedShop();
  const usual = async body => {
    const {saleUnit, purchaseUnit} = await edit(product, body);
    return [saleUnit, purchaseUnit];
  };
  const pallet = {unit: 'pallet', factor: '960'};
  await refused(edit(product, {saleUnit: 'case'}), {saleUnit: 'not_a_unit'});
  expect(
    await usual({
      packs: [CASE, pallet],
      saleUnit: 'CASE',
      purchaseUnit: 'pallet',
    }),
  ).toEqual(['case', 'pallet']);
  expect(await usual({packs: [pallet, {...CASE, unit: 'tray'}]})).toEqual([
    'tray',
    'pallet',
  ]);
  expect(await usual({packs: [pallet, {unit: 'tray', factor: '12'}]})).toEqual([
    'tray',
    'pallet',
  ]);
  expect(await usual({packs: [pallet, {unit: 'crate', factor: '48'}]})).toEqual(
    [null, 'pallet'],
  );
  expect(await usual({purchaseUnit: 'each'})).toEqual([null, null]);
});

test('a group narrows each report about goods to itself and its sub-groups, and heads the export', async () => {
  const shop = await groupedShop();
  const {
    addProduct,
    buy,
    sell,
    count,
    line,
    report,
    drinks,
    soft,
    snacks,
    owner,
    store,
  } = shop;
  const goods = await Promise.all([
    addProduct('Water', {groupId: drinks.id}),
    addProduct('Cola', {groupId: soft.id}),
    addProduct('Crisps', {groupId: snacks.id}),
  ]);
  const each = (qty, ...prices) =>
    goods.map(({id}, at) => line(qty, prices[at], {productId: id}));
  await buy(each('10', '1', '2', '4'), {date: '2025-03-01'});
  await sell(each('2', '3', '5', '9'));
  await count(goods.map(({id}) => ({productId: id, countedQty: '7'})));

  const expected = {
    'sales-detail': {amount: '16.00', profit: '10.00'},
    'product-ranking': {amount: '16.00', profit: '10.00'},
    'top-sales': {amount: '16.00'},
    'purchase-detail': {amount: '30.00'},
    'top-purchases': {amount: '30.00'},
    'count-differences': {value: '-3.00'},
    'capital-occupancy': {value: '21.00'},
    'stock-value': {value: '21.00'},
  };
  const range = {from: '2025-01-01'};
  for (const [name, totals] of Object.entries(expected))
    expect(
      (await report(name, {...range, groupId: drinks.id})).totals,
      name,
    ).toMatchObject(totals);

  const sheet = await owner.exportReport({
    params: {name: 'stock-value'},
    query: {groupId: soft.id, format: 'csv'},
  });
  expect(Buffer.from(sheet).toString()).toMatch(
    /Group: Drinks › Soft[^]*\r\nCola,Cola,each,7,14.00\r\nTotal,,,7,14.00/,
  );
  await refused(report('stock-value', {groupId: randomUUID()}), {
    groupId: 'not_found',
  });
  const earlier = await owner.listEarlierStock({
    query: {warehouseId: store.id, date: '2025-03-01', groupId: snacks.id},
  });
  expect(earlier.items).toEqual([{productId: goods[2].id, qty: '10.000'}]);
});

test('reordering goes to the usual supplier, at their last price or else in the usual unit at cost', async () => {
  const {owner, addProduct, buy, line, supplier} = await groupedShop();
  const rival = await owner.createPartner({
    body: {name: 'Rival', kind: 'supplier'},
  });
  const low = {minStock: '30', supplierId: supplier.id, costPrice: '0.50'};
  const cola = await addProduct('Cola', low);
  await addProduct('Soda', {...low, packs: [CASE], purchaseUnit: 'case'});
  await buy(line('1', '0.40', {productId: cola.id}));
  await buy(line('1', '0.90', {productId: cola.id}), {partnerId: rival.id});

  await owner.listWarnings();
  expect((await owner.listReorders()).items).toMatchObject([
    {
      partnerId: supplier.id,
      lines: [
        {qty: '28.000', unit: 'each', price: '0.4000'},
        {qty: '2.000', unit: 'case', price: '12.0000'},
      ],
    },
  ]);
});
