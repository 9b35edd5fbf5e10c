import {REPORT_NAMES} from '@stockslip/core/reports/definitions';
import {beforeAll, expect, test} from 'vitest';
import {refusal} from '../support/refusal';
import {openShop} from '../support/shop';
import {PHOTO} from '../support/tradingCompany';
import {startMemoryServer} from './servers';

let shop;
beforeAll(async () => {
  const server = await startMemoryServer();
  shop = await openShop(server);
  return server.stop;
});

test('the in-memory server says when it lacks a route or a report', async () => {
  const {owner, product, report} = shop;
  for (const call of [
    () => owner.listActivity(),
    () => owner.closeBooks({body: {closedThrough: '2020-01-31'}}),
    () => owner.setProductPhoto({params: {id: product.id}, body: PHOTO}),
    () => report('receivable-ages'),
  ])
    expect(await refusal(call())).toMatchObject({
      status: 501,
      code: 'not_supported',
    });
});

test('it has sixteen reports', async () => {
  const replies = await Promise.all(
    REPORT_NAMES.map(name => shop.owner.send('getReport', {params: {name}})),
  );
  expect(replies.filter(({ok}) => ok)).toHaveLength(16);
});
