import {afterEach, expect, test} from 'vitest';
import {pricedShop} from '../support/pricedShop';
import {refusal} from '../support/refusal';
import {serverForFile} from '../support/serverForFile';

const server = serverForFile();
afterEach(() => server.clock.reset());

const DAY = 86_400_000;
const daysAgo = days =>
  new Date(Date.now() - days * DAY).toISOString().slice(0, 10);
const warningsOf = async user =>
  (await user.listWarnings()).items.map(
    ({kind, name, figure, limit}) => `${kind} ${name} ${figure} ${limit}`,
  );
const squeezed = async ({owner}) =>
  (await owner.listCostRises()).items.flatMap(({lines}) =>
    lines.map(
      ({step, holderName}) =>
        holderName ?? `${step.field} ${step.unit ?? 'can'}`,
    ),
  );

const later = days => server.clock.advance(days * DAY);

test('a keeper’s dearer purchase shows the owner every price and customer that it squeezes, until it is voided', async () => {
  const shop = await pricedShop(server);
  const {owner, buy, colas, trade} = shop;
  await buy(colas('100', '0.60'));
  await buy(colas('100', '0.603'));
  expect(await warningsOf(owner)).toEqual([]);

  const dearer = await buy(
    colas('2', '19.008', {unit: 'case', factor: '24'}),
    {taxIncluded: true},
    shop.warehouse,
  );
  expect(await warningsOf(owner)).toEqual(['cost_rise Cola 0.6600 0.6000']);
  expect(await warningsOf(shop.warehouse)).toEqual([]);
  const {
    items: [rise],
    customers,
  } = await owner.listCostRises({query: {documentId: dearer.id}});
  expect(rise.purchase.number).toBe(dearer.number);
  expect(
    rise.lines.map(
      ({step, marginBefore, marginNow}) =>
        `${step.before} ${marginBefore} ${marginNow} ${step.after}`,
    ),
  ).toEqual([
    '1.20 0.400 0.340 1.32',
    '26.40 0.345 0.280 29.04',
    '0.80 0.250 0.175 0.88',
    '0.7200 0.167 0.083 0.8000',
    '0.7000 0.143 0.057 0.7700',
  ]);
  expect(rise.following).toEqual([
    {
      priceListId: trade.id,
      price: '0.7600',
      marginBefore: '0.211',
      marginNow: '0.132',
    },
  ]);
  expect(customers).toEqual([
    {priceListId: trade.id, count: 1, names: ['Anchor Inn']},
  ]);

  await shop.void(dearer);
  expect((await owner.listWarnings()).counts).toEqual({
    low_stock: 0,
    over_stock: 0,
    overdue: 0,
  });
});

test('each price stays squeezed until it is changed or kept, and an undo brings it back', async () => {
  const shop = await pricedShop(server);
  const {owner, buy, colas, cola} = shop;
  await buy(colas('10', '0.66'));
  const latest = await buy(colas('10', '0.66'));
  await shop.edit(cola, {retailPrice: '1.25'});
  const rest = [
    'retailPrice case',
    'wholesalePrice can',
    'Trade',
    'Anchor Inn',
  ];
  expect(await squeezed(shop)).toEqual(rest);

  const change = await shop.apply((await owner.listCostRises()).items);
  expect(await warningsOf(owner)).toEqual([]);
  await shop.undo(change);
  expect(await squeezed(shop)).toEqual(rest);

  const keep = ({id}) =>
    shop.bookkeeper.keepPrices({
      body: {products: [{productId: cola.id, documentId: id}]},
    });
  await keep(latest);
  expect(await warningsOf(owner)).toEqual([]);
  await buy(colas('10', '0.70'));
  await keep(latest);
  expect(await warningsOf(owner)).toEqual(['cost_rise Cola 0.7000 0.6600']);
  const {items} = await owner.listActivity();
  expect(items.filter(({action}) => action === 'kept_prices')).toHaveLength(1);
});

test('an offer that ends, free goods and an old invoice are no rise, and a rise grows old', async () => {
  const shop = await pricedShop(server);
  const {owner, buy, colas} = shop;
  await buy(colas('10', '0.45'));
  await buy(colas('10', '0'));
  await buy(colas('10', '0.60'));
  await buy(colas('10', '0.90'), {date: daysAgo(5)});
  expect(await warningsOf(owner)).toEqual([]);

  await buy(colas('10', '0.66'));
  later(45);
  expect(await warningsOf(owner)).toHaveLength(1);
  later(46);
  expect(await warningsOf(owner)).toEqual([]);
});

test('a deactivated product or customer is not squeezed', async () => {
  const shop = await pricedShop(server);
  const {owner, cola, inn} = shop;
  await shop.buy(shop.colas('10', '0.66'));
  await shop.edit(cola, {active: false});
  expect(await warningsOf(owner)).toEqual([]);
  await shop.edit(cola, {active: true});
  await shop.apply(
    (
      await shop.reprice({
        percent: '10',
        targets: ['retailPrice', 'wholesalePrice', 'lists'],
      })
    ).products,
  );
  expect(await squeezed(shop)).toEqual(['Anchor Inn']);
  await owner.updatePartner({params: {id: inn.id}, body: {active: false}});
  expect(await warningsOf(owner)).toEqual([]);
});

test('a sale below cost warns those who see cost, and the seller learns nothing', async () => {
  const shop = await pricedShop(server);
  const {owner, sales, warehouse, sell, colas, cola} = shop;
  await shop.buy(colas('100', '0.60'), {date: daysAgo(13)});
  await sell(colas('1', '0.72'), {taxIncluded: true}, sales);
  await sell([colas('12', '0.80'), colas('1', '0')], {}, sales);
  expect(await warningsOf(owner)).toEqual([]);

  const seen = await sales.listWarnings();
  // 0.66 looks above the cost, but holds 0.11 of tax.
  const sale = await sell(
    colas('10', '0.66'),
    {taxIncluded: true, date: daysAgo(12)},
    sales,
  );
  await sell(colas('1', '1.00'));
  expect(JSON.stringify(sale)).not.toMatch(/cost/i);
  expect(await sales.listWarnings()).toEqual(seen);
  expect(await sales.listWarnings({query: {kind: 'below_cost'}})).toEqual(seen);
  const detail = user => user.listSalesBelowCost({params: {id: cola.id}});
  expect((await refusal(detail(sales))).status).toBe(403);

  for (const user of [owner, warehouse, shop.bookkeeper])
    expect(await warningsOf(user)).toEqual(['below_cost Cola 0.5500 0.6000']);
  const sold = {
    date: sale.date,
    qty: '10.000',
    price: '0.5500',
    cost: '0.6000',
  };
  expect((await detail(warehouse)).items).toEqual([sold]);
  expect((await detail(owner)).items).toEqual([
    {
      ...sold,
      sale: {
        id: sale.id,
        number: sale.number,
        partnerName: 'Harbour Café',
        salespersonName: 'Sam',
      },
    },
  ]);

  later(7);
  expect(await warningsOf(owner)).toHaveLength(1);
  later(1);
  expect(await warningsOf(owner)).toEqual([]);
});

test('that warning follows voids, returns and costs that are put right', async () => {
  const shop = await pricedShop(server);
  const {owner, buy, sell, line} = shop;
  await buy(line('10', '5'), {date: daysAgo(3)});
  const voided = await sell(line('1', '1'));
  const returned = await sell(line('2', '4'));
  expect(await warningsOf(owner)).toEqual(['below_cost Tea 4.0000 5.0000']);
  const takeOneBack = () =>
    shop.takeBack(line('1', '4'), {sourceId: returned.id});
  await takeOneBack();
  expect(await warningsOf(owner)).toEqual(['below_cost Tea 4.0000 5.0000']);
  await takeOneBack();
  expect(await warningsOf(owner)).toEqual(['below_cost Tea 1.0000 5.0000']);
  await shop.void(voided);
  expect(await warningsOf(owner)).toEqual([]);

  await sell(line('1', '8'));
  const mistyped = await buy(line('10', '15'), {date: daysAgo(2)});
  expect(await warningsOf(owner)).toEqual(['below_cost Tea 8.0000 10.0000']);
  await shop.void(mistyped);
  expect(await warningsOf(owner)).toEqual([]);
});
