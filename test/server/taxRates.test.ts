import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {refusal} from '../support/refusal';
import {serverForFile} from '../support/serverForFile';
import {openShop} from '../support/shop';

const server = serverForFile();
const at = ({id}, body?) => ({params: {id}, body});
const problemsOf = async call => (await refusal(call)).fields;

async function shopWithRates() {
  const shop = await openShop(server);
  const addRate = (name, percent) =>
    shop.owner.createTaxRate({body: {name, percent}});
  return {
    ...shop,
    addRate,
    standard: await addRate('Standard', '20'),
    raised: await addRate('Standard', '21'),
  };
}

test('a percent runs from 0 to 100, with up to three decimals', async () => {
  const {addRate} = await shopWithRates();
  for (const [sent, kept] of [
    ['0', '0'],
    ['-0', '0'],
    ['5.50', '5.5'],
    ['9.975', '9.975'],
    ['100.000', '100'],
  ])
    expect((await addRate('A', sent)).percent).toBe(kept);
  for (const [sent, percent] of [
    ['100.001', 'over_100_percent'],
    ['-1', 'negative'],
    ['8.8755', 'too_many_decimals'],
    ['20%', 'not_a_number'],
  ])
    expect(await problemsOf(addRate('A', sent))).toEqual({percent});
});

test('a percent is fixed once a document names it, even at 0% and voided', async () => {
  const {owner, standard, buy, line, ...shop} = await shopWithRates();
  const change = body => owner.updateTaxRate(at(standard, body));
  await change({percent: '0'});
  await shop.void(await buy(line('1', '0', {taxRateId: standard.id})));
  expect(await problemsOf(change({percent: '20'}))).toEqual({
    percent: 'in_use',
  });
  expect((await change({name: 'Zero', percent: '0.0'})).name).toBe('Zero');
});

test('a record or the company can name only an active rate of its own', async () => {
  const {owner, product, customer, raised} = await shopWithRates();
  const [category] = (await owner.listCategories()).items;
  await owner.updateTaxRate(at(raised, {active: false}));
  for (const [id, status, problem] of [
    [randomUUID(), 404, 'not_found'],
    [raised.id, 400, 'inactive'],
  ]) {
    for (const [update, record] of [
      [owner.updateProduct, product],
      [owner.updatePartner, customer],
      [owner.updateCategory, category],
    ])
      expect(await refusal(update(at(record, {taxRateId: id})))).toMatchObject({
        status,
        fields: {taxRateId: problem},
      });
    expect(
      await problemsOf(owner.updateCompany({body: {defaultTaxRateId: id}})),
    ).toEqual({defaultTaxRateId: problem});
  }
});

test('a change in the law: all on a rate move in one step, reach the phones, and free the old rate', async () => {
  const {
    owner,
    sales,
    product,
    customer,
    addProduct,
    addRate,
    standard,
    raised,
  } = await shopWithRates();
  const reduced = await addRate('Reduced', '5');
  const bread = await addProduct('Bread', {taxRateId: reduced.id});
  const [rent] = (await owner.listCategories({query: {q: 'rent'}})).items;
  expect(
    await owner.applyTaxRate(
      at(standard, {products: true, categoryIds: [rent.id]}),
    ),
  ).toEqual({products: 1, categories: 1, partners: 0});
  await owner.updatePartner(at(customer, {taxRateId: standard.id}));
  await owner.updateCompany({
    body: {taxName: 'VAT', defaultTaxRateId: standard.id},
  });
  const retire = () => owner.updateTaxRate(at(standard, {active: false}));
  expect(await problemsOf(retire())).toEqual({active: 'rate_in_use'});
  const {cursor} = await sales.pullChanges();

  expect(await owner.moveTaxRate(at(standard, {toRateId: raised.id}))).toEqual({
    products: 1,
    categories: 1,
    partners: 1,
  });
  await retire();

  const moved = ({id}) => [{id, taxRateId: raised.id}];
  expect(await sales.pullChanges({query: {cursor}})).toMatchObject({
    taxRates: [{id: standard.id, percent: '20', active: false}],
    products: moved(product),
    categories: moved(rent),
    partners: moved(customer),
  });
  expect((await owner.getProduct(at(bread))).taxRateId).toBe(reduced.id);
  expect((await sales.me()).company).toMatchObject({
    taxName: 'VAT',
    defaultTaxRateId: raised.id,
    retailIncludesTax: true,
    wholesaleIncludesTax: false,
  });
  const {items} = await owner.listActivity({query: {subjectId: standard.id}});
  expect(
    items.map(({action, fields}) => [
      action,
      Object.fromEntries(fields.map(({field, after}) => [field, after])),
    ]),
  ).toEqual([
    ['changed', {active: false}],
    [
      'moved',
      {
        movedToRateId: raised.id,
        productsMoved: 1,
        partnersMoved: 1,
        categoriesMoved: 1,
      },
    ],
    ['applied', {productsMoved: 1, categoriesMoved: 1}],
    ['created', {name: 'Standard', percent: '20'}],
  ]);
});

test('a rate that is taken and deactivated at once never ends up inactive on a product', async () => {
  const {owner, product, addRate} = await shopWithRates();
  for (let round = 0; round < 10; round++) {
    const rate = await addRate('Brief', '1');
    const outcomes = await Promise.allSettled([
      owner.updateProduct(at(product, {taxRateId: rate.id})),
      owner.updateTaxRate(at(rate, {active: false})),
    ]);
    expect(outcomes.map(({status}) => status).sort()).toEqual([
      'fulfilled',
      'rejected',
    ]);
  }
});

test('sales staff give a customer a tax number and an e-mail, but no rate', async () => {
  const {sales, customer, standard} = await shopWithRates();
  const change = body => sales.updatePartner(at(customer, body));
  expect(
    await change({taxNumber: ' GB 123 ', email: 'ap@harbour.example'}),
  ).toMatchObject({taxNumber: 'GB 123', email: 'ap@harbour.example'});
  expect((await change({email: ''})).email).toBe(null);
  expect(await problemsOf(change({email: 'a@b.example, c@d.example'}))).toEqual(
    {email: 'not_an_email'},
  );
  for (const taxRateId of [standard.id, null])
    expect(await refusal(change({taxRateId}))).toMatchObject({status: 403});
});

test('a service has no limits, opening stock or warnings, and goods that have stock stay goods', async () => {
  const {owner, product, store, addProduct, buy, line} = await openShop(server);
  const toService = record => owner.updateProduct(at(record, {service: true}));
  const open = (record, qty) =>
    owner.setOpeningStock(
      at(record, {warehouseId: store.id, qty, unitCost: '1'}),
    );
  const delivery = await addProduct('Delivery', {minStock: '5'});
  await open(delivery, '2');
  expect((await owner.listWarnings()).items).toHaveLength(1);
  expect(await problemsOf(toService(delivery))).toEqual({
    service: 'holds_stock',
  });

  await open(delivery, '0');
  expect(await toService(delivery)).toMatchObject({
    service: true,
    minStock: null,
  });
  expect((await owner.listWarnings()).items).toEqual([]);
  expect((await owner.listStock()).items).toEqual([]);
  expect(await problemsOf(open(delivery, '1'))).toEqual({qty: 'has_no_stock'});
  expect(
    await problemsOf(owner.updateProduct(at(delivery, {maxStock: '9'}))),
  ).toEqual({maxStock: 'has_no_stock'});

  await buy(line('1', '5'));
  expect(await problemsOf(toService(product))).toEqual({service: 'in_use'});
});

test('turning tax on is all or nothing, and a second try corrects the first', async () => {
  const {owner, product} = await openShop(server);
  const [rent] = (await owner.listCategories({query: {q: 'rent'}})).items;
  const id = randomUUID();
  const setUp = (percent, categoryId) =>
    owner.setUpTax({
      body: {
        taxName: 'VAT',
        retailIncludesTax: true,
        wholesaleIncludesTax: false,
        rates: [{id, name: 'Standard', percent}],
        products: true,
        categoryIds: [categoryId],
      },
    });
  const state = async () => [
    (await owner.listTaxRates()).items.map(({percent}) => percent),
    (await owner.getProduct(at(product))).taxRateId,
    (await owner.getCategory(at(rent))).taxRateId,
    (await owner.updateCompany({body: {}})).defaultTaxRateId,
  ];

  expect(await problemsOf(setUp('2', randomUUID()))).toEqual({
    'categoryIds.0': 'not_found',
  });
  expect(await state()).toEqual([[], null, null, null]);
  expect(await setUp('2', rent.id)).toMatchObject({
    taxName: 'VAT',
    retailIncludesTax: true,
  });
  expect(await state()).toEqual([['2'], id, id, id]);
  await setUp('20', rent.id);
  expect(await state()).toEqual([['20'], id, id, id]);
});
