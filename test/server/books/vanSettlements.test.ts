import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {beforeEach, expect, test} from 'vitest';
import {ago} from '../../support/ago';
import {addStaff} from '../../support/company';
import {refusal} from '../../support/refusal';
import {serverForFile} from '../../support/serverForFile';
import {openVan} from '../../support/vanShop';

const server = serverForFile();
let shop, owner, driver, settlement, held;
beforeEach(async () => {
  shop = await openVan(server);
  ({owner, driver, settlement, held} = shop);
  await shop.load('100');
});

const FIGURES =
  'began loaded sold returned writtenOff other expected counted back';
const figures = ({products: [tea]}) =>
  FIGURES.split(' ').flatMap(name => (name in tea ? Number(tea[name]) : []));
const reread = ({id}, by = owner) => by.getVanSettlement({params: {id}});
const expected = (by = driver) =>
  by.getExpectedGoods({params: {id: shop.van.id}});
const codeOf = async call => (await refusal(call)).code;

/** Marks a moment, and later gives the header of a post that has waited since. */
async function moment() {
  await sleep(150);
  const then = Date.now();
  await sleep(150);
  return () => ({waitedSeconds: (Date.now() - then) / 1000});
}

test('a day on the van is counted and brought back, and the next begins with what stayed', async () => {
  const sale = await shop.sellFromVan(30);
  await shop.takeBack(
    [shop.line('3', '2'), shop.line('1', '2', {damaged: true})],
    {...shop.fromVan, sourceId: sale.id, paid: '8'},
    driver,
  );
  await shop.post('write_off', [{productId: shop.product.id, qty: '2'}], {
    warehouseId: shop.van.id,
    reason: 'damaged',
  });
  await shop.void(await shop.sellFromVan(5));
  expect(figures(await expected())).toEqual([0, 100, 30, 4, 3, 0, 71]);

  const first = await driver.settleVan(settlement(['70', '60'], ['71', '51']));
  expect(figures(first)).toEqual([0, 100, 30, 4, 3, 0, 71, 70, 60]);
  expect(first.cash).toMatchObject({
    expected: '72.00',
    difference: '-1.00',
    banked: {amount: '51.00'},
  });
  expect(await held()).toEqual([10, 960, 20, 151]);
  expect(JSON.stringify(first)).not.toMatch(/cost|value|151/i);

  await shop.load('24');
  await shop.sellFromVan(4);
  const next = await expected();
  expect(figures(next)).toEqual([10, 24, 4, 0, 0, 0, 30]);
  expect(next.previous.id).toBe(first.id);
  for (const part of [first, first.transfer, first.cash, first.cash.banked])
    expect(await reread(part, driver)).toEqual(first);
});

test('a sale that arrives after the settlement leaves nothing missing or over', async () => {
  const sold = await moment();
  const settled = await owner.settleVan(settlement(['90', '90'], ['40', '20']));
  expect(settled.cash.difference).toBe('20.00');
  await shop.sellFromVan(10, sold());

  const now = await reread(settled);
  expect(figures(now)).toEqual([0, 100, 10, 0, 0, 0, 90, 90, 90]);
  expect(now.cash.difference).toBe('0.00');
  expect(await held()).toEqual([0, 990, 20, 120]);
  expect((await expected()).products).toEqual([]);
});

test('a settlement that waited counts at its moment, before or after the sales that waited with it', async () => {
  const [early, late, closed] = [
    await moment(),
    await moment(),
    await moment(),
  ];
  await shop.load('7');
  await shop.sellFromVan(10, early());
  const settled = await driver.settleVan(
    settlement(['85', '85'], ['50', '30'], closed()),
  );
  await shop.sellFromVan(5, late());

  const now = await reread(settled);
  expect(figures(now)).toEqual([0, 100, 15, 0, 0, 0, 85, 85, 85]);
  expect(now.cash.difference).toBe('0.00');
  expect(figures(await expected())).toEqual([0, 7, 0, 0, 0, 0, 7]);
});

test('it posts all or nothing, and once', async () => {
  const request = settlement(['100', '100'], ['20', '20']);
  const {body} = request;
  const lost = {...body, cash: {...body.cash, toAccountId: randomUUID()}};
  expect(await codeOf(driver.settleVan({body: lost}))).toBe('not_found');
  expect(
    (await refusal(driver.settleVan(settlement(['5', '6'], ['1', '2']))))
      .fields,
  ).toEqual({
    'lines.0.backQty': 'exceeds_total',
    'cash.banked': 'exceeds_total',
  });
  expect(await held()).toEqual([100, 900, 20, 100]);

  const [one, other] = await Promise.all([
    driver.settleVan(request),
    driver.settleVan({body: {...body, waitedSeconds: 0.001}}),
  ]);
  expect(other).toEqual(one);
  expect(await codeOf(driver.settleVan({body: {...body, cash: null}}))).toBe(
    'id_reused',
  );
  const second = settlement(['100', '100'], undefined, {countingSeconds: 60});
  expect(await codeOf(owner.settleVan(second))).toBe('already_settled');
  expect(await held()).toEqual([0, 1000, 0, 120]);
});

test('a keeper settles the goods and sees no cash, and a bookkeeper only reads', async () => {
  const {warehouse: keeper, bookkeeper} = shop;
  const clerk = await addStaff(owner, 'Cleo', ['sales']);
  const whole = () => settlement(['100', '40'], ['20', '0']);
  const intoTill = whole();
  intoTill.body.cash.accountId = shop.till.id;
  for (const call of [
    () => keeper.settleVan(whole()),
    () => bookkeeper.settleVan(whole()),
    () => clerk.settleVan(whole()),
    () => expected(clerk),
    () => driver.settleVan(intoTill),
    () =>
      driver.settleVan(
        settlement(['1', '0'], undefined, {
          warehouseId: shop.store.id,
          toWarehouseId: null,
        }),
      ),
  ])
    expect(await codeOf(call())).toBe('forbidden');

  const settled = await driver.settleVan(whole());
  expect((await reread(settled, keeper)).cash).toBeUndefined();
  expect(await reread(settled, bookkeeper)).toEqual(settled);
  expect(await codeOf(reread(settled, clerk))).toBe('forbidden');
  const correction = settlement(['99', '40'], undefined, {
    replacesId: settled.id,
  });
  expect(await codeOf(driver.settleVan(correction))).toBe('forbidden');
  await keeper.settleVan(settlement(['60', '60']));
  expect(await held()).toEqual([0, 1000, 20, 100]);
});

test('a void takes all of it back', async () => {
  const {id} = await driver.settleVan(settlement(['90', '90'], ['15', '15']));
  const voided = await owner.voidVanSettlement({
    params: {id},
    body: {reason: 'Wrong van'},
  });
  expect(voided.status).toBe('voided');
  expect(await held()).toEqual([100, 900, 20, 100]);
  expect(figures(await expected())).toEqual([0, 100, 0, 0, 0, 0, 100]);
});

test('a correction takes its place in time, though the goods have gone out again', async () => {
  await shop.sellFromVan(10);
  const wrong = await driver.settleVan(settlement(['80', '80'], ['4', '0']));
  await sleep(20);
  await shop.load('980');
  await shop.sellFromVan(6);
  const correct = (goods, {id: replacesId}) =>
    owner.settleVan(settlement(goods, ['40', '20'], {replacesId}));

  expect(await codeOf(correct(['70', '70'], wrong))).toBe('insufficient_stock');
  const again = await correct(['88', '88'], wrong);
  const right = await correct(['90', '90'], again);
  expect(figures(right)).toEqual([0, 100, 10, 0, 0, 0, 90, 90, 90]);
  expect(right).toMatchObject({
    salespersonId: driver.staffId,
    previous: null,
    cash: {difference: '0.00'},
  });
  expect(await held()).toEqual([974, 10, 32, 120]);
  expect(figures(await expected())).toEqual([0, 980, 6, 0, 0, 0, 974]);
  expect(await codeOf(correct(['90', '90'], wrong))).toBe('invalid');
});

test('dated goods come back in their batches, less those that a late sale took', async () => {
  const {id: productId} = await shop.addProduct('Milk', {dated: true});
  const batch = (qty, expiresOn) => ({productId, qty, price: '1', expiresOn});
  await shop.buy([batch('5', '2098-01-01'), batch('5', '2099-01-01')]);
  await shop.load('10', {id: productId});
  const sold = await moment();
  await driver.settleVan(
    settlement([], undefined, {
      lines: [{productId, countedQty: '7', backQty: '7'}],
    }),
  );
  await shop.sell(
    {productId, qty: '3', price: '2'},
    {...shop.fromVan, ...sold()},
    driver,
  );

  const {items} = await owner.listBatches({query: {productId}});
  expect(items.map(one => [one.warehouseId, one.expiresOn, one.qty])).toEqual([
    [shop.store.id, '2098-01-01', '2.000'],
    [shop.store.id, '2099-01-01', '5.000'],
  ]);
});

test('a van’s first settlement, on the morning after, still shows what was loaded and sold', async () => {
  const late = await openVan(server);
  const {product, store, van, fromVan, line} = late;
  await late.buy(line('50', '1'), {date: ago(1)});
  await late.post('transfer', [{productId: product.id, qty: '50'}], {
    warehouseId: store.id,
    toWarehouseId: van.id,
    date: ago(1),
  });
  await late.sell(line('30', '2'), {...fromVan, date: ago(1)});
  const settled = await late.driver.settleVan(late.settlement(['20', '20']));
  expect(figures(settled)).toEqual([0, 50, 30, 0, 0, 0, 20, 20, 20]);
});
