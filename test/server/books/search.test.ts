import {beforeAll, expect, test} from 'vitest';
import {refusal} from '../../support/refusal';
import {serverForFile} from '../../support/serverForFile';
import {openShop} from '../../support/shop';

const server = serverForFile();
let shop;
beforeAll(async () => {
  shop = await openShop(server);
  await shop.buy(shop.line('50', '1'), {date: '2026-03-01'});
  await shop.sell(shop.line('1', '4'), {date: '2026-03-03'});
  await shop.sell(shop.line('1', '3'), {date: '2026-03-02'});
  await shop.void(await shop.sell(shop.line('1', '9'), {date: '2026-03-03'}));
  await shop.sell(shop.line('1', '0'), {date: '2026-03-04'});
});

const numbers = async (query, by = shop.owner) =>
  (await by.listDocuments({query})).items.map(({number}) => number);

test.each([
  [{type: 'purchase'}, ['PO202603010001']],
  [
    {from: '2026-03-02', to: '2026-03-03'},
    ['SO202603030002', 'SO202603030001', 'SO202603020001'],
  ],
  [{status: 'voided'}, ['SO202603030002']],
  [{number: 'so20260304'}, ['SO202603040001']],
  [{number: '0002'}, ['SO202603030002']],
  [{number: '30002'}, ['SO202603030002']],
  [{number: 'o20260302'}, ['SO202603020001']],
  [{q: '0304000'}, ['SO202603040001']],
  [{number: '%'}, []],
  [{q: 'HILL est'}, ['PO202603010001']],
])('documents are found by %j', async (query, found) => {
  expect(await numbers(query)).toEqual(found);
});

test('pages follow one another, newest first', async () => {
  const first = await shop.owner.listDocuments({query: {limit: 3}});
  const rest = await shop.owner.listDocuments({
    query: {limit: 3, cursor: first.next},
  });
  expect([...first.items, ...rest.items].map(({number}) => number)).toEqual(
    await numbers({}),
  );
  expect([rest.items.length, rest.next]).toEqual([2, null]);
});

test('a role finds only the types that it reads', async () => {
  expect(await numbers({}, shop.warehouse)).toEqual(['PO202603010001']);
  expect(await refusal(numbers({type: 'sale'}, shop.warehouse))).toMatchObject({
    status: 403,
  });
});
