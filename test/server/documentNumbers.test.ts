import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {newCompany} from '../support/company';
import {refusal} from '../support/refusal';
import {serverForFile} from '../support/serverForFile';
import {openShop} from '../support/shop';

const server = serverForFile();

test('staff learn the numbers of the documents that they could have been handed, and no others', async () => {
  const [shop, other] = await Promise.all([
    openShop(server),
    newCompany(server),
  ]);
  const purchase = await shop.buy(shop.line('2', '5'));
  const sale = await shop.sell(shop.line('1', '8'));
  const ask = (client, ids = [purchase.id, sale.id, randomUUID()]) =>
    client.listDocumentNumbers({query: {ids: ids.join()}});
  const toldTo = async client =>
    (await ask(client)).items.map(({number}) => number).sort();

  expect(await toldTo(shop.warehouse)).toEqual([purchase.number, sale.number]);
  expect(await toldTo(shop.sales)).toEqual([sale.number]);
  expect(await toldTo(other.owner)).toEqual([]);
  expect(
    await refusal(ask(shop.sales, Array(101).fill(sale.id))),
  ).toMatchObject({fields: {ids: 'too_many'}});
});
