import {beforeEach, describe, expect, test} from 'vitest';
import {audit} from '../../support/audit';
import {refusal} from '../../support/refusal';
import {serverForFile} from '../../support/serverForFile';
import {openShop} from '../../support/shop';

const server = serverForFile();
let shop, line;
beforeEach(async () => {
  shop = await openShop(server);
  line = shop.line;
  await setPacks({case: '24', gallon: '3.785', pinch: '0.1'});
  await shop.buy(line('1000', '0.5'));
});

const setPacks = sizes =>
  shop.owner.updateProduct({
    params: {id: shop.product.id},
    body: {
      packs: Object.entries(sizes).map(([unit, factor]) => ({unit, factor})),
    },
  });
const cases = (qty, price?) => line(qty, price, {unit: 'case'});
const piece = (qty, unit?, sourceLine = 0) =>
  line(qty, undefined, {unit, sourceLine});
const takeBack = (sale, lines, header = {}, by?) =>
  shop.takeBack(lines, {sourceId: sale.id, ...header}, by);
const left = async ({id}) =>
  (await shop.owner.listReturnable({params: {id}})).items;
const owed = async () => (await shop.balanceOf(shop.customer)).receivable;
const held = async () => (await shop.stock()).qty;

test('24: what was rounded off is not refunded, whoever takes the goods back', async () => {
  const walkIn = {partnerId: null, paid: '14'};
  const sale = await shop.sell(line('2', '7.35'), {...walkIn, waived: '0.7'});
  await shop.owner.updateCompany({body: {waiveLimit: '0'}});
  expect(
    await refusal(takeBack(sale, piece('2'), {...walkIn, paid: '14.70'})),
  ).toMatchObject({fields: {waived: 'exceeds_total'}});
  expect(await takeBack(sale, piece('2'), walkIn, shop.sales)).toMatchObject({
    total: '14.70',
    waived: '0.70',
    paid: '14.00',
  });
  expect(await shop.fundsIn()).toBe('0.00');
  expect((await shop.report('dashboard')).totals).toMatchObject({
    sales: '0.00',
    receipts: '0.00',
    grossProfit: '0.00',
  });
});

test('25: a broken case keeps the case’s price, and the rest makes it whole', async () => {
  const sale = await shop.sell(cases('10', '22'));
  expect((await takeBack(sale, piece('6'))).lines).toMatchObject([
    {unit: 'each', price: '22.0000', priceFactor: '24.000', amount: '5.50'},
  ]);
  expect(await left(sale)).toMatchObject([{sourceLine: 0, qty: '234.000'}]);
  expect((await takeBack(sale, piece('234'))).total).toBe('214.50');
  expect([await owed(), await left(sale)]).toEqual(['0.00', []]);
});

test('26: single returns add up to the cent and the point, also around a void', async () => {
  const card = await shop.owner.createMemberCard({
    body: {cardNo: '7', holder: 'Mei'},
  });
  const points = async () =>
    (await shop.owner.getMemberCard({params: {id: card.id}})).points;
  const sale = await shop.sell(line('2', '1.99', {discount: '0.5'}), {
    memberCardId: card.id,
  });
  const first = await takeBack(sale, piece('1'));
  const second = await takeBack(sale, piece('1'));
  expect([first.total, second.total, await points()]).toEqual([
    '1.00',
    '0.99',
    0,
  ]);

  await shop.void(first);
  expect(await points()).toBe(1);
  expect((await takeBack(sale, piece('1'))).total).toBe('1.00');
  expect([await owed(), await points()]).toEqual(['0.00', 0]);
  expect(await audit(server.databaseUrl, shop.company.id)).toEqual([]);
});

test('27: only the amount of a broken pack is rounded', async () => {
  await shop.buy(line('24000', '0'));
  const sale = await shop.sell(line('20000', '18.70', {priceFactor: '25000'}));
  expect(sale.total).toBe('14.96');
  expect((await takeBack(sale, piece('5000'))).total).toBe('3.74');
});

test('a line comes from the line that it names, and from no other', async () => {
  const sale = await shop.sell([cases('1', '22'), line('3', '1')]);
  expect((await takeBack(sale, piece('3'))).total).toBe('2.75');
  expect(await left(sale)).toMatchObject([{qty: '21.000'}, {qty: '3.000'}]);

  expect(
    await refusal(takeBack(sale, piece('4', undefined, 1), {paid: '4'})),
  ).toMatchObject({
    code: 'over_return',
    products: [{returnable: '3.000', highestPrice: '1.0000'}],
  });
  expect(
    await refusal(takeBack(sale, {...piece('1'), price: '1'})),
  ).toMatchObject({
    code: 'over_return',
    products: [{returnable: '21.000', highestPrice: '0.9166'}],
  });
});

test('a source line must be one of the source’s, of that product', async () => {
  const other = await shop.addProduct('Rice');
  const sale = await shop.sell(line('3', '1'));
  const problemsOf = async call => (await refusal(call)).fields;
  const differs = {'lines.0.sourceLine': 'differs_from_source'};
  expect(await problemsOf(takeBack(sale, piece('1', undefined, 1)))).toEqual(
    differs,
  );
  expect(
    await problemsOf(takeBack(sale, {...piece('1'), productId: other.id})),
  ).toEqual(differs);
  expect(
    await problemsOf(takeBack(sale, {...piece('1'), discount: '0.5'})),
  ).toEqual({'lines.0.discount': 'differs_from_source'});
  expect(await problemsOf(takeBack(sale, line('1')))).toEqual({
    'lines.0.price': 'required',
  });
  expect(await problemsOf(shop.takeBack(piece('1')))).toEqual({
    'lines.0.sourceLine': 'not_allowed',
  });
});

test('a case comes back as it was sold, though it has since changed or gone', async () => {
  const sale = await shop.sell(cases('2', '22'));
  await setPacks({case: '12'});
  expect((await takeBack(sale, piece('1', 'case'))).total).toBe('22.00');
  await setPacks({});
  expect((await takeBack(sale, cases('1', '22'))).total).toBe('22.00');
  expect([await held(), await owed()]).toEqual(['1000.000', '0.00']);
});

test('a return takes its source’s warehouse and salesperson', async () => {
  const van = await shop.owner.createWarehouse({body: {name: 'Van'}});
  await shop.buy(line('5', '1'), {warehouseId: van.id});
  const sale = await shop.sell(
    line('5', '2'),
    {warehouseId: van.id},
    shop.sales,
  );
  expect(
    await shop.post('sale_return', [piece('2')], {sourceId: sale.id}),
  ).toMatchObject({
    warehouseName: 'Van',
    salespersonName: 'Sam',
    createdByName: 'Olivia',
  });
  const ownSales = async by =>
    (await by.getReport({params: {name: 'own-sales'}})).totals.amount;
  expect([await ownSales(shop.sales), await ownSales(shop.owner)]).toEqual([
    '6.00',
    '0.00',
  ]);
});

test('stock moves by quantity × factor, rounded, and comes back whole', async () => {
  const gallons = qty => line(qty, '9.99', {unit: 'gallon'});
  const half = await shop.sell(gallons('0.5'));
  expect(await held()).toBe('998.107');
  expect((await takeBack(half, piece('1.893'))).total).toBe('5.00');

  const whole = await shop.sell(gallons('1'));
  const halves = await takeBack(whole, [
    piece('0.5', 'gallon'),
    piece('0.5', 'gallon'),
  ]);
  expect(halves.lines).toMatchObject([
    {baseQty: '1.893', amount: '5.00'},
    {baseQty: '1.892', amount: '4.99'},
  ]);
  expect(await shop.stock()).toMatchObject({
    qty: '1000.000',
    value: '500.000000',
  });
  expect(
    await refusal(shop.buy(line('0.004', '100', {unit: 'pinch'}))),
  ).toMatchObject({fields: {'lines.0.qty': 'too_small'}});
});

test('a purchase is undone in the same way', async () => {
  const payable = async () => (await shop.balanceOf(shop.supplier)).payable;
  const before = await payable();
  const purchase = await shop.buy(cases('1', '22.70'), {waived: '0.7'});
  const sendBack = qty =>
    shop.sendBack(piece(qty), {sourceId: purchase.id}, shop.warehouse);
  expect(await sendBack('7')).toMatchObject({total: '6.62', waived: '0.20'});
  expect(await sendBack('17')).toMatchObject({total: '16.08', waived: '0.50'});
  expect(await payable()).toBe(before);
  expect(await shop.stock()).toMatchObject({
    qty: '1000.000',
    value: '500.000000',
  });
});

describe('a line that states a price', () => {
  test('is worth that, and what it held back is not paid out later', async () => {
    const sale = await shop.sell(line('2', '10'));
    expect((await takeBack(sale, line('1', '4'))).total).toBe('4.00');
    expect((await takeBack(sale, piece('1'))).total).toBe('10.00');
  });

  test('cannot round its way past what was billed', async () => {
    const sale = await shop.sell(line('100', '0.005'));
    const crumbs = Array(100).fill(line('1', '0.005'));
    expect((await takeBack(sale, crumbs)).total).toBe(sale.total);
  });
});

test('the rest makes up for a return that 1.1.0 stored, with no line, round-off or share', async () => {
  const sale = await shop.sell(cases('10', '22'), {waived: '0.5'});
  const old = await shop.takeBack(line('200', '0.9166'));
  await server.sql('update documents set source_id = $1 where id = $2', [
    sale.id,
    old.id,
  ]);
  expect(old).toMatchObject({
    total: '183.32',
    waived: '0.00',
    lines: [{sourceLine: null, baseQty: null}],
  });
  expect(await takeBack(sale, piece('40'))).toMatchObject({
    total: '36.68',
    waived: '0.50',
  });
  expect([await owed(), await held()]).toEqual(['0.00', '1000.000']);
});
