import {beforeEach, expect, onTestFinished, test} from 'vitest';
import {refusal} from '../../support/refusal';
import {serverForFile} from '../../support/serverForFile';
import {openShop} from '../../support/shop';

const server = serverForFile();
let shop, line;
beforeEach(async () => {
  shop = await openShop(server);
  line = shop.line;
});

async function corrections() {
  const [{sum}] = await server.sql(
    'select sum(correction)::numeric(14, 2) from stock_entries where company_id = $1',
    [shop.company.id],
  );
  return sum;
}

test('1: an amount is exact where floats lose a cent', async () => {
  await shop.buy(line('30', '1'));
  const sale = await shop.sell(line('30', '21.05', {discount: '0.05'}));
  expect([sale.lines[0].amount, sale.total]).toEqual(['599.93', '599.93']);
});

test('2: a free item lowers the average', async () => {
  await shop.buy([line('12', '10'), line('1', '0')]);
  expect(await shop.stock()).toMatchObject({
    value: '120.000000',
    avgCost: '9.2308',
  });
});

test('3: a purchase is valued after its discount', async () => {
  await shop.buy(line('10', '10', {discount: '0.1'}));
  expect(await shop.stock()).toMatchObject({avgCost: '9.0000'});
});

test('4: the last unit takes all the value that is left', async () => {
  await shop.buy(line('3', '3.3333'));
  for (let sold = 0; sold < 3; sold++) await shop.sell(line('1', '5'));
  expect(await shop.stock()).toMatchObject({
    qty: '0.000',
    value: '0.000000',
    avgCost: '3.3333',
  });
  expect((await shop.report('sales-detail')).totals.cost).toBe('10.00');
});

test('5: two lines of one product are checked together', async () => {
  await shop.buy(line('5', '1'));
  expect(
    await refusal(shop.sell([line('3', '2'), line('3', '2')])),
  ).toMatchObject({
    status: 409,
    code: 'insufficient_stock',
    productIds: [shop.product.id],
    products: [{name: 'Tea', available: '5.000'}],
    message: 'Not enough stock: Tea (5 available)',
  });
});

test('6: buying into negative stock books a cost correction', async () => {
  await shop.configure('sale', {allowNegative: true});
  await shop.sell(line('2', '5'));
  await shop.buy(line('20', '3.30'));
  expect(await shop.stock()).toMatchObject({qty: '18.000', value: '59.400000'});
  expect(await corrections()).toBe('6.60');
});

test('7: a purchase return takes its own amount out', async () => {
  await shop.buy([line('10', '5'), line('10', '7')]);
  await shop.sendBack(line('10', '7'));
  expect(await shop.stock()).toMatchObject({qty: '10.000', value: '50.000000'});
});

test('8: a purchase return leaves an average that something was bought at', async () => {
  await shop.buy([line('10', '1'), line('1', '100')]);
  await shop.sell(line('9', '20'));
  await shop.sendBack(line('1', '100'));
  expect(await shop.stock()).toMatchObject({qty: '1.000', value: '1.000000'});
  expect(await corrections()).toBe('-81.00');
});

test('9: a transfer carries its cost along', async () => {
  const van = await shop.owner.createWarehouse({body: {name: 'Van'}});
  await shop.buy(line('10', '5'));
  await shop.buy(line('10', '9'), {warehouseId: van.id});
  await shop.post('transfer', [line('5')], {
    warehouseId: shop.store.id,
    toWarehouseId: van.id,
  });
  expect(await shop.stock()).toMatchObject({qty: '5.000', value: '25.000000'});
  expect(await shop.stock(van)).toMatchObject({
    qty: '15.000',
    value: '115.000000',
  });
});

test('10: voiding a sale puts back what it took', async () => {
  await shop.buy(line('10', '5'));
  const sale = await shop.sell(line('4', '8'));
  await shop.buy(line('6', '9'));
  await shop.void(sale);
  expect(await shop.stock()).toMatchObject({
    qty: '16.000',
    value: '104.000000',
  });
});

test('11: voiding a purchase values later sales again', async () => {
  await shop.buy(line('10', '5'));
  const mistake = await shop.buy(line('10', '500'));
  await shop.sell(line('4', '8'));
  await shop.void(mistake);
  expect(await shop.stock()).toMatchObject({qty: '6.000', value: '30.000000'});
  expect((await shop.report('dashboard')).totals.grossProfit).toBe('12.00');
});

test('12: a purchase whose goods are sold cannot be voided', async () => {
  const purchase = await shop.buy(line('10', '5'));
  await shop.sell(line('4', '8'));
  expect(await refusal(shop.void(purchase))).toMatchObject({
    code: 'insufficient_stock',
    productIds: [shop.product.id],
  });
});

test('13: a linked return comes back at its sale’s cost, and only once', async () => {
  await shop.buy(line('10', '5'));
  const {id: sourceId} = await shop.sell(line('4', '8'));
  await shop.buy(line('6', '9'));
  await shop.takeBack(line('2', '8'), {sourceId});
  expect(await shop.stock()).toMatchObject({qty: '14.000', value: '94.000000'});
  expect(
    await refusal(shop.takeBack(line('3', '8'), {sourceId})),
  ).toMatchObject({
    code: 'over_return',
    products: [{name: 'Tea', returnable: '2.000'}],
  });
});

test('14: a count is refused when stock has moved since', async () => {
  await shop.buy(line('10', '5'));
  await shop.sell(line('3', '8'));
  expect(
    await refusal(shop.count({bookQty: '10', countedQty: '9'})),
  ).toMatchObject({code: 'book_changed', products: [{bookQty: '7.000'}]});
  await shop.count({bookQty: '7', countedQty: '6'});
  expect(await shop.stock()).toMatchObject({qty: '6.000'});
});

test('15: voiding a sale that was paid for leaves the customer in credit', async () => {
  await shop.buy(line('10', '5'));
  const sale = await shop.sell(line('4', '8'));
  await shop.post('receipt', [{amount: '32'}], {
    partnerId: shop.customer.id,
    accountId: shop.till.id,
  });
  await shop.void(sale);
  expect(await shop.stock()).toMatchObject({qty: '10.000'});
  expect(await shop.balanceOf(shop.customer)).toMatchObject({
    receivable: '-32.00',
  });
});

test('16: today is the company’s', async () => {
  server.clock.set('2027-03-31T20:00:00Z');
  onTestFinished(server.clock.reset);
  const auckland = await openShop(server, {timeZone: 'Pacific/Auckland'});
  const one = auckland.line('1', '1');
  expect(await auckland.buy(one)).toMatchObject({
    date: '2027-04-01',
    number: 'PO202704010001',
  });
  expect(await auckland.buy(one, {date: '2027-04-02'})).toMatchObject({
    number: 'PO202704020001',
  });
  expect(await refusal(auckland.buy(one, {date: '2027-04-03'}))).toMatchObject({
    fields: {date: 'future_date'},
  });
});

test('17: of twenty phones, one gets the last item', async () => {
  await shop.buy(line('1', '5'));
  const tries = await Promise.allSettled(
    Array.from({length: 20}, () => shop.sell(line('1', '8'))),
  );
  expect(tries.map(tried => tried.reason?.code ?? 'posted').sort()).toEqual([
    ...Array(19).fill('insufficient_stock'),
    'posted',
  ]);
  expect(await shop.stock()).toMatchObject({qty: '0.000'});
});

test('18: a post that is sent again is one document', async () => {
  const body = shop.request('purchase', [line('1', '5')], {
    warehouseId: shop.store.id,
    partnerId: shop.supplier.id,
  });
  const first = await shop.owner.send('postDocument', {body});
  const again = await shop.owner.send('postDocument', {body});
  expect([first.status, again.status]).toEqual([201, 200]);
  expect(await again.json()).toEqual(await first.json());
  expect((await shop.owner.listDocuments()).items).toHaveLength(1);
});

test('19: a count’s difference follows what is voided before it', async () => {
  await shop.buy(line('10', '5'));
  const duplicate = await shop.buy(line('10', '5'));
  const count = await shop.count({countedQty: '10'});
  expect(count.lines[0]).toMatchObject({bookQty: '20.000', qty: '-10.000'});
  await shop.void(duplicate);
  expect(await shop.stock()).toMatchObject({qty: '10.000', value: '50.000000'});
  expect((await shop.reread(count)).lines[0]).toMatchObject({
    bookQty: '10.000',
    qty: '0.000',
  });
});

test('20: a back-dated sale costs what stock did on its date', async () => {
  await shop.buy(line('10', '5'), {date: '2026-03-01'});
  await shop.buy(line('10', '9'), {date: '2026-04-01'});
  await shop.sell(line('10', '12'), {date: '2026-03-31'});
  const march = {from: '2026-03-01', to: '2026-03-31'};
  expect((await shop.report('sales-detail', march)).totals.cost).toBe('50.00');
  expect((await shop.report('capital-occupancy', march)).totals).toMatchObject({
    qty: '0.000',
    value: '0.00',
  });
  expect(await shop.stock()).toMatchObject({qty: '10.000', value: '90.000000'});
});
