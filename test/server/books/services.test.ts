import {afterEach, beforeEach, expect, test} from 'vitest';
import {audit} from '../../support/audit';
import {commit} from '../../support/importing';
import {checkJournal} from '../../support/journal';
import {refusal} from '../../support/refusal';
import {serverForFile} from '../../support/serverForFile';
import {openShop} from '../../support/shop';

const server = serverForFile();
let shop, line, other, service;
beforeEach(async () => {
  shop = await openShop(server);
  line = shop.line;
  other = await shop.addProduct('Sugar');
  service = await shop.addProduct('Freight', {service: true, costPrice: '3'});
});
afterEach(async () => {
  expect(await audit(server.databaseUrl, shop.company.id)).toEqual([]);
  await checkJournal(shop.owner);
});

const sugar = (qty, price) => line(qty, price, {productId: other.id});
const freight = (price, fields = {}) =>
  line('1', price, {productId: service.id, ...fields});
const worth = async product =>
  (await shop.stock(shop.store, product)).value.replace(/0000$/, '');
const values = async () => [await worth(shop.product), await worth(other)];
const payable = async () => (await shop.balanceOf(shop.supplier)).payable;
const profit = async () => (await shop.report('dashboard')).totals.grossProfit;
const landed = () =>
  shop.buy([line('10', '6'), sugar('10', '2'), freight('8')]);

test('T5: freight is spread over the goods by amount', async () => {
  const purchase = await landed();
  expect([await values(), await payable()]).toEqual([
    ['66.00', '22.00'],
    '88.00',
  ]);
  expect(purchase.lines).toMatchObject([
    {cost: '6.6000'},
    {cost: '2.2000'},
    {service: true, cost: '0.0000'},
  ]);
  await shop.void(purchase);
  expect([await values(), await payable(), await profit()]).toEqual([
    ['0.00', '0.00'],
    '0.00',
    '0.00',
  ]);
});

test('on free goods its net is spread by quantity, to the cent', async () => {
  const rate = await shop.owner.createTaxRate({
    body: {name: 'VAT', percent: '20'},
  });
  await shop.buy(
    [line('2', '0'), sugar('1', '0'), freight('12', {taxRateId: rate.id})],
    {taxIncluded: true},
  );
  expect(await values()).toEqual(['6.67', '3.33']);
});

test('refunded, it corrects the cost, and sending the goods back too leaves nothing', async () => {
  const sourceId = (await landed()).id;
  await shop.sendBack(freight('8'), {sourceId});
  expect([await values(), await payable(), await profit()]).toEqual([
    ['66.00', '22.00'],
    '80.00',
    '8.00',
  ]);
  await shop.sendBack([line('10', '6'), sugar('10', '2')], {sourceId});
  expect([await values(), await payable(), await profit()]).toEqual([
    ['0.00', '0.00'],
    '0.00',
    '0.00',
  ]);
});

test('goods sent back take their freight with them, which is a cost until it is refunded', async () => {
  await shop.buy([line('10', '5'), sugar('10', '3')]);
  const sourceId = (await landed()).id;
  const books = async () => [...(await values()), await profit()];

  await shop.sendBack(line('4', '6'), {sourceId});
  expect(await books()).toEqual(['89.60', '52.00', '-2.40']);
  await shop.sendBack([line('6', '6'), sugar('10', '2')], {sourceId});
  expect(await books()).toEqual(['50.00', '30.00', '-8.00']);
  await shop.sendBack(freight('8'), {sourceId});
  expect(await books()).toEqual(['50.00', '30.00', '0.00']);
});

test('sold, it needs no stock and has no cost, and comes back no more often', async () => {
  const sale = await shop.sell([freight('5'), freight('5')]);
  expect((await shop.report('dashboard')).totals).toMatchObject({
    sales: '10.00',
    grossProfit: '10.00',
  });
  await shop.takeBack(freight('5'), {sourceId: sale.id}, shop.sales);
  await shop.takeBack(freight('5'), {}, shop.sales);
  expect(
    (await refusal(shop.takeBack(freight('5'), {}, shop.sales))).code,
  ).toBe('over_return');
  expect([await profit(), await shop.stock(shop.store, service)]).toEqual([
    '0.00',
    undefined,
  ]);
});

test('it cannot be bought alone, moved or counted', async () => {
  const van = await shop.owner.createWarehouse({body: {name: 'Van'}});
  const productId = service.id;
  const refused = [
    await refusal(shop.buy(freight('8'))),
    await refusal(
      shop.post('transfer', [{productId, qty: '1'}], {
        warehouseId: shop.store.id,
        toWarehouseId: van.id,
      }),
    ),
    await refusal(shop.count({productId, countedQty: '1'})),
  ];
  expect(refused.map(({fields}) => fields)).toEqual([
    {lines: 'needs_goods'},
    {'lines.0.productId': 'has_no_stock'},
    {'lines.0.productId': 'has_no_stock'},
  ]);
});

test('undoing the import that made it keeps a service that has been sold', async () => {
  const {owner} = shop;
  const {importId} = await commit(owner, 'products', [
    'Code,Name',
    'D,Delivery',
  ]);
  const [{id}] = (await owner.listProducts({query: {q: 'Delivery'}})).items;
  await owner.updateProduct({params: {id}, body: {service: true}});
  await shop.void(await shop.sell(line('1', '5', {productId: id})));
  await owner.undoImport({params: {id: importId}});
  expect(await owner.getProduct({params: {id}})).toMatchObject({service: true});
});
