import {afterEach, beforeEach, describe, expect, test} from 'vitest';
import {audit} from '../../support/audit';
import {checkJournal} from '../../support/journal';
import {pricingPhone} from '../../support/pricingPhone';
import {refusal} from '../../support/refusal';
import {serverForFile} from '../../support/serverForFile';
import {openTaxedShop} from '../../support/taxedShop';

const server = serverForFile();
let shop, line;
beforeEach(async () => {
  shop = await openTaxedShop(server);
  line = shop.line;
});
afterEach(async () => {
  expect(await audit(server.databaseUrl, shop.company.id)).toEqual([]);
  await checkJournal(shop.owner);
});

const untaxed = {taxRateId: 'none'};
const stockUp = () => shop.buy(line('100', '1', untaxed));
const piece = (qty, sourceLine = 0) => line(qty, undefined, {sourceLine});
const takeBack = (sale, lines, header = {}) =>
  shop.takeBack(lines, {sourceId: sale.id, ...header});
const fieldsOf = async post => (await refusal(post)).fields;
const owed = async () => (await shop.balanceOf(shop.customer)).receivable;
const editCustomer = body =>
  shop.owner.updatePartner({params: {id: shop.customer.id}, body});
const category = (kind, taxRateId) =>
  shop.owner.createCategory({body: {name: `Taxed ${kind}`, kind, taxRateId}});
const due = async () => (await shop.report('tax')).totals.due;
const threeLines = () => [1, 2, 3].map(() => line('1', '10.03'));

test('T1, T2: tax is worked out once for a rate, and comes back in cumulative shares', async () => {
  await stockUp();
  const sale = await shop.sell(threeLines());
  expect(sale).toMatchObject({net: '30.09', tax: '6.02', total: '36.11'});
  expect(sale.taxes).toEqual([
    {
      taxRateId: shop.standard.id,
      name: 'Standard',
      percent: '20',
      net: '30.09',
      tax: '6.02',
    },
  ]);
  expect(sale.lines.map(({tax}) => tax)).toEqual(['2.01', '2.01', '2.00']);
  expect(await shop.reread(sale)).toEqual(sale);

  const totals: string[] = [];
  for (const at of [0, 1, 2])
    totals.push((await takeBack(sale, piece('1', at))).total);
  expect(totals).toEqual(['12.04', '12.03', '12.04']);
  expect([await due(), await owed()]).toEqual(['0.00', '0.00']);
});

test('after voids, a return’s included tax is never more than it gives back', async () => {
  await stockUp();
  const sale = await shop.sell(line('10', '0.01'), {taxIncluded: true});
  const oneBack = () => takeBack(sale, piece('1'));
  const returns = [];
  while (returns.length < 10) returns.push(await oneBack());
  for (const one of returns) if (one.tax === '0.01') await shop.void(one);

  expect([await oneBack(), await oneBack()]).toMatchObject([
    {net: '0.00', tax: '0.01'},
    {net: '0.00', tax: '0.01'},
  ]);
  expect([await due(), await owed()]).toEqual(['0.00', '0.00']);
});

test('T3: prices that include tax, at two rates', async () => {
  await stockUp();
  const [high, low] = [await shop.addRate('21'), await shop.addRate('4')];
  const sale = await shop.sell(
    [
      line('2', '1.99', {taxRateId: high.id}),
      line('1', '0.85', {taxRateId: low.id}),
    ],
    {taxIncluded: true},
  );
  expect(sale).toMatchObject({
    total: '4.83',
    net: '4.11',
    taxes: [{tax: '0.69'}, {tax: '0.03'}],
  });

  // By its price alone, a line comes back at the rate at which it was sold.
  expect(
    await takeBack(sale, [line('1', '0.85'), line('2', '1.99')]),
  ).toMatchObject({
    taxIncluded: true,
    total: '4.83',
    taxes: [
      {percent: '4', tax: '0.03'},
      {percent: '21', tax: '0.69'},
    ],
  });
});

test('T4: stock and profit are net, and debts go by the total', async () => {
  await shop.buy(line('10', '5'));
  const sale = await shop.sell(line('4', '9.60'), {taxIncluded: true});
  expect(await shop.stock()).toMatchObject({qty: '6.000', value: '30.000000'});
  expect((await shop.balanceOf(shop.supplier)).payable).toBe('60.00');
  expect([await owed(), await due()]).toEqual(['38.40', '-3.60']);
  expect((await shop.report('dashboard')).totals).toMatchObject({
    sales: '32.00',
    grossProfit: '12.00',
  });

  await shop.void(sale);
  expect([await owed(), await due()]).toEqual(['0.00', '-10.00']);
});

test('a line’s rate is its own, or else its partner’s, or else its product’s', async () => {
  await stockUp();
  const exempt = await shop.addRate('0');
  await editCustomer({taxRateId: exempt.id});
  const sale = await shop.sell([
    line('1', '10'),
    line('1', '20', {taxRateId: shop.standard.id}),
    line('1', '40', untaxed),
  ]);
  expect(sale.lines.map(one => one.taxRateId)).toEqual([
    exempt.id,
    shop.standard.id,
    null,
  ]);
  expect(sale).toMatchObject({
    total: '74.00',
    taxes: [
      {net: '10.00', tax: '0.00'},
      {net: '20.00', tax: '4.00'},
    ],
  });
});

test('points and the credit limit go by the total, and rounding off changes no tax', async () => {
  await stockUp();
  const card = await shop.owner.createMemberCard({
    body: {cardNo: '7', holder: 'Mei'},
  });
  await editCustomer({creditLimit: '36'});
  expect((await refusal(shop.sell(threeLines()))).code).toBe('credit_limit');
  const sale = await shop.sell(threeLines(), {
    waived: '0.11',
    memberCardId: card.id,
  });
  expect(sale).toMatchObject({tax: '6.02', points: 36, balanceAfter: '36.00'});
  expect(await takeBack(sale, line('3', '10.03'))).toMatchObject({
    tax: '6.02',
    waived: '0.11',
    points: -36,
    balanceAfter: '0.00',
  });
});

describe('a supplier’s tax', () => {
  const stating = tax => ({taxes: [{taxRateId: shop.standard.id, tax}]});

  test('stands as their invoice says, and is what returns and voids give back', async () => {
    const added = await shop.buy(threeLines(), stating('6.03'));
    expect(added).toMatchObject({net: '30.09', total: '36.12'});
    const included = await shop.buy(line('1', '12'), {
      taxIncluded: true,
      ...stating('1.99'),
    });
    expect(included).toMatchObject({net: '10.01', total: '12.00'});
    expect([(await shop.stock()).value, await due()]).toEqual([
      '40.100000',
      '-8.02',
    ]);

    await shop.void(included);
    for (const at of [0, 1, 2])
      await shop.sendBack(piece('1', at), {sourceId: added.id});
    expect([
      (await shop.balanceOf(shop.supplier)).payable,
      await due(),
    ]).toEqual(['0.00', '0.00']);
  });

  test('must be of one of its rates, and no more than the goods', async () => {
    const twice = {taxes: [...stating('1').taxes, ...stating('2').taxes]};
    expect([
      await fieldsOf(shop.buy(line('1', '10'), stating('10.01'))),
      await fieldsOf(shop.buy(line('1', '0'), stating('0.01'))),
      await fieldsOf(shop.buy(line('1', '10', untaxed), stating('1'))),
      await fieldsOf(shop.buy(line('1', '10'), twice)),
      await fieldsOf(shop.sell(line('1', '10'), stating('1'))),
    ]).toEqual([
      {'taxes.0.tax': 'too_large'},
      {'taxes.0.tax': 'too_large'},
      {'taxes.0.taxRateId': 'not_found'},
      {'taxes.1.taxRateId': 'repeated'},
      {taxes: 'not_allowed'},
    ]);
  });
});

test('expenses and other income bear their category’s rate, and settling a debt bears none', async () => {
  const [rent, fees] = [
    await category('expense', shop.standard.id),
    await category('income', shop.standard.id),
  ];
  const accountId = shop.till.id;
  const spent = [{categoryId: rent.id, amount: '60'}];
  expect(
    await shop.post('cash_expense', spent, {accountId, taxIncluded: true}),
  ).toMatchObject({net: '50.00', paid: '60.00'});
  expect(
    await shop.post('general_expense', spent, {partnerId: shop.supplier.id}),
  ).toMatchObject({net: '60.00', balanceAfter: '72.00'});

  await editCustomer({taxRateId: shop.standard.id});
  const receipt = await shop.post(
    'receipt',
    [{categoryId: fees.id, amount: '100'}, {amount: '5'}],
    {accountId, partnerId: shop.customer.id},
  );
  expect(receipt).toMatchObject({
    tax: '20.00',
    total: '125.00',
    paid: '125.00',
  });
  expect([await shop.fundsIn(), await owed(), await due()]).toEqual([
    '65.00',
    '-5.00',
    '-2.00',
  ]);
  await shop.void(receipt);
  expect([await shop.fundsIn(), await due()]).toEqual(['-60.00', '-22.00']);
});

test('a rate is refused where it is unknown, has no place, or is not the source’s', async () => {
  await stockUp();
  const taxRateId = shop.standard.id;
  const foreign = (await openTaxedShop(server)).standard.id;
  const sale = await shop.sell(line('2', '10'));
  const settling = {accountId: shop.till.id, partnerId: shop.customer.id};
  expect([
    await fieldsOf(shop.sell(line('1', '1', {taxRateId: foreign}))),
    await fieldsOf(shop.sell(line('1', '1', {taxRateId: '20'}))),
    await fieldsOf(
      shop.count({countedQty: '1', taxRateId}, {taxIncluded: true}),
    ),
    await fieldsOf(shop.post('receipt', [{amount: '1', taxRateId}], settling)),
    await fieldsOf(takeBack(sale, {...piece('1'), ...untaxed})),
    await fieldsOf(takeBack(sale, piece('1'), {taxIncluded: true})),
  ]).toEqual([
    {'lines.0.taxRateId': 'not_found'},
    {'lines.0.taxRateId': 'invalid'},
    {'lines.0.taxRateId': 'not_allowed', taxIncluded: 'not_allowed'},
    {'lines.0.taxRateId': 'not_allowed'},
    {'lines.0.taxRateId': 'differs_from_source'},
    {taxIncluded: 'differs_from_source'},
  ]);
});

test('after a change in the law, the old rate serves only what happened before', async () => {
  await stockUp();
  const [kept, mistaken] = [
    await shop.sell(line('1', '10')),
    await shop.sell(line('1', '10')),
  ];
  await shop.setRate((await shop.addRate('25')).id);
  await shop.owner.updateTaxRate({
    params: {id: shop.standard.id},
    body: {active: false, name: 'Former'},
  });
  const old = line('1', '10', {taxRateId: shop.standard.id});
  expect(await fieldsOf(shop.sell(old))).toEqual({
    'lines.0.taxRateId': 'inactive',
  });

  await shop.void(mistaken);
  const posted = [
    await shop.sell(line('1', '10')),
    await shop.sell(old, {waitedSeconds: 60}),
    await shop.sell(line('1', '10', untaxed), {waitedSeconds: 60}),
    await shop.sell(old, {replacesId: mistaken.id}),
    await takeBack(kept, piece('1')),
    await shop.takeBack(old),
  ];
  expect(posted.map(({tax}) => tax)).toEqual([
    '2.50',
    '2.00',
    '0.00',
    '2.00',
    '2.00',
    '2.00',
  ]);
  expect((await shop.reread(kept)).taxes).toMatchObject([{name: 'Standard'}]);
});

test('a percent that is changed while a purchase is posted is either refused or on the purchase', async () => {
  for (let round = 0; round < 5; round++) {
    const {id} = await shop.addRate('10', `Round ${round}`);
    const [purchase] = await Promise.all([
      shop.buy(line('1', '100', {taxRateId: id})),
      shop.owner
        .updateTaxRate({params: {id}, body: {percent: '15'}})
        .catch(() => {}),
    ]);
    const {percent} = await shop.owner.getTaxRate({params: {id}});
    expect(purchase.tax).toBe(`${percent}.00`);
  }
});

test('one product sold at two rates comes back at each', async () => {
  await stockUp();
  const low = await shop.addRate('5');
  const sale = await shop.sell([
    line('2', '10'),
    line('3', '10', {taxRateId: low.id}),
  ]);
  expect(
    (await refusal(takeBack(sale, line('5', '10')))).products,
  ).toMatchObject([{returnable: '2.000'}]);
  expect((await takeBack(sale, line('1', '10', {taxRateId: low.id}))).tax).toBe(
    '0.50',
  );
  expect((await takeBack(sale, [line('2', '10'), line('2', '10')])).tax).toBe(
    '5.00',
  );
  expect([await owed(), await due()]).toEqual(['0.00', '0.00']);
});

test('a repeat may name no rate where the first try left it out, and may change no other tax', async () => {
  await shop.setRate(null);
  const first = await shop.buy(line('1', '10'));
  const again = (fields, header = {}) =>
    shop.buy(line('1', '10', fields), {id: first.id, ...header});
  expect(
    await again(untaxed, {
      taxIncluded: false,
      taxes: [],
      reference: '',
      checkReference: true,
    }),
  ).toEqual(first);
  expect((await refusal(again({taxRateId: shop.standard.id}))).code).toBe(
    'id_reused',
  );
  expect((await refusal(again({}, {taxIncluded: true}))).code).toBe(
    'id_reused',
  );
});

test('with no link, staff give back no more than was paid with its tax', async () => {
  await stockUp();
  await shop.sell(line('2', '12'), {taxIncluded: true});
  await shop.sell(line('2', '10'));
  const back = (price, header = {}, fields = {}) =>
    shop.takeBack(line('1', price, fields), header, shop.sales);
  const highest = async post => (await refusal(post)).products[0].highestPrice;
  const higher = {taxRateId: (await shop.addRate('25')).id};
  expect([
    await highest(back('12')),
    await highest(back('12.01', {taxIncluded: true})),
    await highest(back('10', {}, higher)),
  ]).toEqual(['10.0000', '12.0000', '9.6000']);
  for (const post of [
    () => back('10'),
    () => back('10'),
    () => back('12', {taxIncluded: true}),
    () => back('9.6', {}, higher),
  ])
    expect((await post()).total).toBe('12.00');
});

test('last prices and reorders say whether they included tax', async () => {
  const sugar = await shop.addProduct('Sugar', {minStock: '5'});
  await shop.owner.updateProduct({
    params: {id: shop.product.id},
    body: {minStock: '5'},
  });
  await shop.buy([line('2', '12'), line('1', '3', {productId: sugar.id})], {
    taxIncluded: true,
  });
  await shop.sell(line('1', '15'));

  const phone = pricingPhone(shop.owner);
  await phone.pull();
  const remembered = async (type, partner, {id} = shop.product) =>
    (
      await phone.catalogue.lastPrices({
        type,
        partnerId: partner.id,
        productIds: [id],
      })
    )[id][0];
  expect([
    await remembered('purchase', shop.supplier),
    await remembered('purchase', shop.supplier, sugar),
    await remembered('sale', shop.customer),
  ]).toMatchObject([
    {price: '12', taxIncluded: 1, taxPercent: '20'},
    {price: '3', taxIncluded: null, taxPercent: null},
    {price: '15', taxIncluded: 0, taxPercent: '20'},
  ]);
  const [{lines}] = (await shop.owner.listReorders()).items;
  expect(
    lines.map(one => [one.price, one.taxIncluded, one.taxPercent]),
  ).toEqual([
    ['3.0000', undefined, undefined],
    ['12.0000', true, '20'],
  ]);
});

test('check-books finds tax that differs between a document, its lines and the ledger', async () => {
  const {id} = await shop.buy(threeLines());
  const setTax = tax =>
    server.sql(
      `update documents set taxes = jsonb_set(taxes, '{0,tax}', to_jsonb($2::text)) where id = $1`,
      [id, tax],
    );
  await setTax('6.01');
  const found = await audit(server.databaseUrl, shop.company.id);
  expect(found.map(({what}) => what)).toEqual([
    'tax of lines by rate',
    'tax booked by rate',
  ]);
  await setTax('6.02');
});
