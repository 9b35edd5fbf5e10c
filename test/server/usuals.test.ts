import {dayIn, shiftDay} from '@stockslip/core/dates/calendar';
import {expect, test} from 'vitest';
import {PARTNERS_PER_PAGE} from '../../server/src/sync/usuals';
import {serverForFile} from '../support/serverForFile';
import {openShop} from '../support/shop';

const server = serverForFile();

const daysAgo = days => shiftDay(dayIn('UTC', server.clock.now()), -days);

/** Gives a function that fetches what has changed since it was last called. */
function follow(client, cursor?) {
  return async () => {
    const items = [];
    for (let more = true; more;) {
      const page = await client.pullUsuals({query: {cursor}});
      items.push(...page.items);
      ({cursor, more} = page);
    }
    return items;
  };
}

const withLines = usuals => usuals.filter(({lines}) => lines.length > 0);

async function tradingShop() {
  const shop = await openShop(server);
  await shop.configure('sale', {allowNegative: true});
  return shop;
}

test('a usual follows posts, back-dating and voids, and only changed partners are sent', async () => {
  const shop = await tradingShop();
  const {id} = await shop.addProduct('Cola', {
    packs: [{unit: 'case', factor: '24'}],
  });
  const cases = qty => shop.line(qty, '22', {productId: id, unit: 'case'});
  const sample = shop.line('1', '0');
  const changes = follow(shop.sales);
  expect(withLines(await changes())).toEqual([]);

  await shop.sell([cases('1'), sample, cases('2')], {date: daysAgo(1)});
  const earlier = await shop.sell([cases('5'), sample], {date: daysAgo(8)});
  await shop.sell(shop.line('1', '2'), {partnerId: undefined, paid: '2'});
  expect(await changes()).toEqual([
    {
      type: 'sale',
      partnerId: shop.customer.id,
      lastOn: daysAgo(1),
      lines: [{productId: id, unit: 'case', factor: '24', qty: '3'}],
    },
  ]);
  expect(await changes()).toEqual([]);

  await shop.void(earlier);
  expect(await changes()).toMatchObject([{lines: []}]);
});

test('each role gets the usuals of what it posts, and a cursor that is not its own starts afresh', async () => {
  const shop = await tradingShop();
  for (const trade of [shop.buy, shop.buy, shop.sell, shop.sell])
    await trade(shop.line('4', '1'));
  const {cursor} = await shop.sales.pullUsuals({query: {}});
  const typesOf = async (client, from?) =>
    withLines(await follow(client, from)())
      .map(({type}) => type)
      .sort();

  expect(await typesOf(shop.sales, 'nonsense')).toEqual(['sale']);
  expect(await typesOf(shop.warehouse)).toEqual(['purchase']);
  expect(await typesOf(shop.bookkeeper)).toEqual([]);
  expect(await typesOf(shop.owner, cursor)).toEqual(['purchase', 'sale']);
});

test('many partners come in pages, and a sale between two pages is not missed', async () => {
  const shop = await tradingShop();
  await Promise.all(
    Array.from({length: PARTNERS_PER_PAGE}, (_, at) =>
      shop.owner.createPartner({body: {name: `P${at}`, kind: 'customer'}}),
    ),
  );
  const first = await shop.sales.pullUsuals({query: {}});
  expect(first.items).toHaveLength(PARTNERS_PER_PAGE);
  const {partnerId} = first.items.find(
    usual => usual.partnerId !== shop.supplier.id,
  );
  for (const qty of ['2', '2'])
    await shop.sell(shop.line(qty, '1'), {partnerId});

  const changes = follow(shop.sales, first.cursor);
  expect(await changes()).toHaveLength(2);
  expect(await changes()).toMatchObject([{partnerId, lines: [{qty: '2'}]}]);
});
