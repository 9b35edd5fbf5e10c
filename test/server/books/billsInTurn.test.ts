import {expect, test} from 'vitest';
import {billsShop} from '../../support/billsShop';
import {serverForFile} from '../../support/serverForFile';

const server = serverForFile();

test('of one day’s bills, a payment settles the one that happened first, though it was sent last', async () => {
  const shop = await billsShop(server, 14);
  const sell = (price, header) => shop.sell(shop.line('1', price), header);
  const atCounter = await sell('60');
  await shop.receive('25');
  const second = await sell('16', {waitedSeconds: 600});
  const first = await sell('20', {waitedSeconds: 900});
  expect(first.open).toBe('0.00');
  expect(await shop.openOf(first, second, atCounter)).toEqual([
    '0.00',
    '11.00',
    '60.00',
  ]);

  const params = {id: shop.customer.id};
  const page = cursor =>
    shop.owner.listOpenBills({params, query: {limit: 1, cursor}});
  const {items, next} = await page();
  expect([...items, ...(await page(next)).items]).toMatchObject([
    {documentId: second.id},
    {documentId: atCounter.id},
  ]);
});
