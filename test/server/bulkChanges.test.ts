import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {pricedShop} from '../support/pricedShop';
import {refusal} from '../support/refusal';
import {serverForFile} from '../support/serverForFile';

const server = serverForFile();
const ALL = ['retailPrice', 'wholesalePrice', 'lists', 'agreed'];

const stepsOf = ({products}) =>
  products.flatMap(({lines}) =>
    lines.map(({step, holderName}) =>
      [holderName ?? step.field, step.unit, step.before, step.after]
        .filter(part => part !== undefined)
        .join(' '),
    ),
  );

test('a percent moves the chosen prices, and only the product’s own are rounded', async () => {
  const {reprice, addProduct, cola, product: tea} = await pricedShop(server);
  const rounding = {step: '0.10', ending: '0.09'};
  expect(
    stepsOf(await reprice({percent: '10', targets: ALL, rounding})),
  ).toEqual([
    'retailPrice 1.20 1.29',
    'retailPrice case 26.40 29.09',
    'wholesalePrice 0.80 0.89',
    'Trade can 0.7200 0.7900',
    'Anchor Inn can 0.7000 0.7700',
  ]);
  // Trade starts from wholesale, so it does not follow retail.
  expect(
    stepsOf(await reprice({percent: '10', targets: ['retailPrice', 'lists']})),
  ).toHaveLength(2);

  const gum = await addProduct('Gum', {retailPrice: '0.05'});
  const cut = await reprice({way: 'lower', percent: '30'}, [tea, cola, gum]);
  expect(cut).toMatchObject({noPrice: ['Tea'], underCost: 1});
  expect(stepsOf(cut).slice(2)).toEqual([
    'wholesalePrice 0.80 0.56',
    'retailPrice 0.05 0.04',
  ]);
});

test('a margin is net of tax and over the latest cost, and packs and breaks keep their saving', async () => {
  const {
    reprice,
    addProduct,
    buy,
    colas,
    cola,
    product: tea,
  } = await pricedShop(server);
  const freight = await addProduct('Freight', {service: true});
  const fresh = await addProduct('Fresh', {costPrice: '3'});
  await buy(colas('100', '0.50'));
  // 4 cases at 20.00 less 10%, a fifth free, and 18.00 of freight: 90.00 for 120 cans.
  await buy([
    colas('4', '20', {unit: 'case', factor: '24', discount: '0.1'}),
    colas('1', '0', {unit: 'case', factor: '24'}),
    {productId: freight.id, qty: '1', price: '18'},
  ]);
  const margin = (targets, products) =>
    reprice({way: 'margin', percent: '40', targets}, products);

  const retail = await margin(['retailPrice'], [cola, tea, fresh]);
  expect(retail).toMatchObject({
    noCost: ['Tea'],
    products: [{cost: '0.7500'}, {cost: '3.0000'}],
  });
  expect(stepsOf(retail)).toEqual([
    'retailPrice 1.20 1.50',
    'retailPrice case 26.40 33.00',
    'retailPrice 0.00 5.00',
  ]);
  expect(stepsOf(await margin(['wholesalePrice', 'lists'], [cola]))).toEqual([
    'wholesalePrice 0.80 1.25',
    'Trade can 0.7200 1.1300',
  ]);
});

test('a change is made once however often it is sent, lapses last prices, and is one event', async () => {
  const shop = await pricedShop(server);
  const {owner, cola, customer, colas, inn} = shop;
  await shop.configure('sale', {priceSource: 'last'});
  await shop.buy(colas('10', '0.60'));
  await shop.sell(colas('1', '1.10'), {taxIncluded: true});
  const priceFor = ({id}) =>
    owner.getPrice({query: {productId: cola.id, partnerId: id}});
  expect(await priceFor(customer)).toMatchObject({source: 'last'});

  const {products} = await shop.reprice({percent: '10', targets: ALL});
  const id = randomUUID();
  const replies = await Promise.all(
    [1, 2, 3].map(() => shop.apply(products, {id})),
  );
  expect(replies).toEqual(Array(3).fill({id, changed: 1}));
  expect(await priceFor(customer)).toMatchObject({
    source: 'retail',
    price: '1.3200',
  });
  expect(await priceFor(inn)).toMatchObject({
    source: 'agreed',
    price: '0.7700',
  });
  const again = await shop.reprice({percent: '1'});
  expect((await refusal(shop.apply(again.products, {id}))).fields).toEqual({
    id: 'in_use',
  });

  const [event, before] = (await owner.listActivity()).items;
  expect(event).toMatchObject({
    subject: 'bulk_change',
    subjectId: id,
    name: 'prices',
  });
  expect(before.subject).toBe('document');
  const [entry] = (await owner.listActivity({query: {subjectId: cola.id}}))
    .items;
  expect(entry).toMatchObject({bulkChangeId: id, importId: null});
  expect(entry.fields.map(({after}) => after)).toEqual([
    '1.32',
    '0.88',
    '29.04',
    '0.7900',
    '0.7700',
  ]);
});

test('if a value changed after the preview, nothing is saved and the product is named', async () => {
  const shop = await pricedShop(server);
  const gum = await shop.addProduct('Gum', {retailPrice: '1'});
  const {products} = await shop.reprice({percent: '10'}, [gum, shop.cola]);
  await shop.edit(gum, {name: 'Mint gum'});
  await shop.edit(shop.cola, {packs: []});
  expect(await refusal(shop.apply(products))).toMatchObject({
    status: 409,
    code: 'changed_meanwhile',
    products: [{productId: shop.cola.id, name: 'Cola'}],
  });
  expect((await shop.read(gum)).retailPrice).toBe('1.00');
  await shop.apply(products.slice(0, 1));
  expect(await shop.read(gum)).toMatchObject({
    name: 'Mint gum',
    retailPrice: '1.10',
  });
});

test('an undo puts back all but what was changed since, and a repeat overwrites nothing', async () => {
  const shop = await pricedShop(server);
  const {owner, cola} = shop;
  const gum = await shop.addProduct('Gum', {retailPrice: '1'});
  const change = await shop.apply(
    (await shop.reprice({percent: '10', targets: ALL}, [cola, gum])).products,
  );
  await shop.edit(cola, {wholesalePrice: '0.95'});
  const later = await shop.apply(
    (await shop.reprice({percent: '100'}, [gum])).products,
  );
  const states = async () =>
    (await owner.getBulkChange({params: {id: change.id}})).products.map(
      ({state}) => state,
    );

  expect(await shop.undo(change)).toEqual({changed: 1});
  expect(await states()).toEqual(['undone', 'changed']);
  expect(await shop.read(cola)).toMatchObject({
    retailPrice: '1.20',
    wholesalePrice: '0.95',
    packs: [{retailPrice: '26.40'}],
  });
  const {items} = await owner.listProductPrices({params: {id: cola.id}});
  expect(items.map(({price}) => price)).toEqual(['0.7200', '0.7000']);

  await shop.edit(cola, {retailPrice: '1.32'});
  expect(await shop.undo(change)).toEqual({changed: 0});
  await shop.undo(later);
  expect(await shop.undo(change)).toEqual({changed: 1});
  expect((await shop.read(gum)).retailPrice).toBe('1.00');
  expect((await shop.read(cola)).retailPrice).toBe('1.32');
});

test('group, rate and active change as on one product, and go back only where they still can', async () => {
  const shop = await pricedShop(server);
  const {owner, cola, product: tea} = shop;
  const set = async (kind, to) =>
    shop.apply((await shop.preview({kind, to}, [cola, tea])).products);
  const drinks = await owner.createProductGroup({body: {name: 'Drinks'}});
  expect((await set('groupId', drinks.id)).changed).toBe(2);
  expect((await shop.read(tea)).groupId).toBe(drinks.id);

  const untaxed = await set('taxRateId', null);
  expect(untaxed.changed).toBe(1);
  await owner.updateTaxRate({
    params: {id: shop.rate.id},
    body: {active: false},
  });
  expect(await shop.undo(untaxed)).toEqual({changed: 0});
  expect((await refusal(set('taxRateId', shop.rate.id))).fields).toEqual({
    taxRateId: 'inactive',
  });

  await shop.edit(cola, {barcode: '5000112637922'});
  const retired = await set('active', false);
  await shop.addProduct('New cola', {barcode: '5000112637922'});
  expect(await refusal(set('active', true))).toMatchObject({
    code: 'duplicate',
    name: 'New cola',
  });
  expect(await shop.undo(retired)).toEqual({changed: 1});
  const {products} = await owner.getBulkChange({params: {id: retired.id}});
  expect(products.map(({state}) => state)).toEqual(['blocked', 'undone']);
});

test('a keeper changes only products’ own prices, and a bookkeeper only special ones', async () => {
  const shop = await pricedShop(server);
  const {warehouse, bookkeeper, cola} = shop;
  const forbidden = async call =>
    expect((await refusal(call)).status).toBe(403);
  await forbidden(
    shop.reprice({percent: '10', targets: ALL}, [cola], warehouse),
  );
  const {products} = await shop.reprice({percent: '10', targets: ALL});
  await forbidden(shop.apply(products, {by: warehouse}));
  await forbidden(shop.apply(products, {by: bookkeeper}));

  const change = await shop.apply(products);
  expect(
    stepsOf(await warehouse.getBulkChange({params: {id: change.id}})),
  ).toHaveLength(3);
  await forbidden(shop.undo(change, warehouse));
  const agreed = await shop.reprice({percent: '10', targets: ['agreed']});
  expect((await shop.apply(agreed.products, {by: bookkeeper})).changed).toBe(1);
});

test('bad input is refused beside its field', async () => {
  const shop = await pricedShop(server);
  const problemsOf = async call => (await refusal(call)).fields;
  for (const [rule, field, problem] of [
    [{way: 'margin', percent: '100'}, 'percent', 'too_large'],
    [{percent: 'five'}, 'percent', 'not_a_number'],
    [{percent: '5', rounding: {step: '0'}}, 'rounding.step', 'not_positive'],
    [
      {percent: '5', rounding: {step: '0.5', ending: '0.99'}},
      'rounding.ending',
      'too_large',
    ],
  ])
    expect(await problemsOf(shop.reprice(rule))).toEqual({
      [`change.rule.${field}`]: problem,
    });
  expect(
    await problemsOf(shop.reprice({percent: '5'}, Array(5001).fill(shop.cola))),
  ).toHaveProperty('productIds');
  const {products} = await shop.reprice({percent: '5'});
  expect(await problemsOf(shop.apply([...products, ...products]))).toEqual({
    steps: 'repeated',
  });
});
