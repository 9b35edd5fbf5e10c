import {expect, test} from 'vitest';
import {audit} from '../../support/audit';
import {commit, productsOf} from '../../support/importing';
import {refusal} from '../../support/refusal';
import {serverForFile} from '../../support/serverForFile';
import {openShop} from '../../support/shop';

const server = serverForFile();

test('corrected opening stock values later sales again, but neither goes below them nor into closed books', async () => {
  const shop = await openShop(server);
  const {owner, product, store} = shop;
  const params = {id: product.id};
  const open = (qty, unitCost) =>
    owner.setOpeningStock({
      params,
      body: {warehouseId: store.id, qty, unitCost},
    });
  await commit(owner, 'products', ['Name,Stock', 'Tea,100']);
  await shop.sell(shop.line('4', '8'));

  await open('10', '5');
  await open('10', '5');
  expect((await owner.listOpeningStock({params})).items).toEqual([
    {warehouseId: store.id, qty: '10.000', unitCost: '5.0000'},
  ]);
  const {totals} = await owner.getReport({params: {name: 'dashboard'}});
  expect(totals).toMatchObject({grossProfit: '12.00', stockValue: '30.00'});
  const {items} = await owner.listActivity({query: {subjectId: product.id}});
  expect(items).toMatchObject([
    {
      marks: ['opening_changed'],
      fields: [{before: '100.000', after: '10.000'}, {after: '5.0000'}],
    },
    {action: 'changed'},
    {action: 'created'},
  ]);

  expect(await refusal(open('3', '5'))).toMatchObject({
    code: 'insufficient_stock',
  });
  await owner.closeBooks({body: {closedThrough: '2020-01-31'}});
  expect(await refusal(open('20', '5'))).toMatchObject({code: 'period_locked'});
  expect((await productsOf(owner))[0].stock).toEqual({
    'Main warehouse': '6 = 30',
  });
  expect(await audit(server.databaseUrl, shop.company.id)).toEqual([]);
});
