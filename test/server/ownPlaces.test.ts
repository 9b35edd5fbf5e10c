import {beforeEach, expect, test} from 'vitest';
import {addStaff} from '../support/company';
import {readPdf} from '../support/pdf';
import {refusal} from '../support/refusal';
import {serverForFile} from '../support/serverForFile';
import {openTill} from '../support/till';

const server = serverForFile();
const forbidden = async call => expect((await refusal(call)).status).toBe(403);

let shop, sales, till, bank;
beforeEach(async () => {
  shop = await openTill(server);
  ({sales, till, bank} = shop);
});

const move = (from, to, by) =>
  shop.post(
    'fund_transfer',
    [{amount: '5'}],
    {accountId: from.id, toAccountId: to.id},
    by,
  );

test('a clerk sees, counts and empties their own account, and no other', async () => {
  await forbidden(shop.countCash('1', {}, sales));
  await shop.give(sales, {ownAccountId: till.id});
  expect((await sales.me()).staff.ownAccountId).toBe(till.id);
  const safe = await shop.owner.createAccount({body: {name: 'Safe'}});
  const float = await move(bank, till, shop.bookkeeper);
  const hidden = [
    await move(bank, safe, shop.owner),
    await shop.countCash('7654', {accountId: bank.id}, shop.bookkeeper),
  ];

  const count = await sales.closeDay(shop.closing('104', {banked: '4'}));
  const replies = [
    count,
    await move(till, bank, sales),
    await sales.getDocument({params: {id: float.id}}),
    await sales.getExpectedCash({params: {id: till.id}}),
    await sales.getAccount({params: {id: bank.id}}),
    await sales.listAccounts(),
    await sales.pullChanges({query: {}}),
    await sales.listDocuments({query: {totals: 'true'}}),
    (await readPdf(await sales.getDocumentPdf({params: {id: count.id}}))).text,
  ];
  expect(JSON.stringify(replies)).not.toMatch(/7,?6\d\d\.\d\d|openingBalance/);
  expect(count.cashCount.difference).toBe('-1.00');
  expect(replies[3].holderId).toBe(sales.staffId);
  for (const accounts of [replies[5].items, replies[6].accounts])
    expect(accounts.flatMap(({balance}) => balance ?? [])).toEqual(['95.00']);
  expect(replies[7].items.map(({number}) => number.slice(0, 2))).toEqual([
    'FT',
    'FT',
    'CC',
    'FT',
  ]);
  const {items} = await sales.listDocuments({query: {type: 'cash_count'}});
  expect(items).toMatchObject([{id: count.id}]);

  await forbidden(move(bank, till, sales));
  await forbidden(shop.countCash('1', {accountId: bank.id}, sales));
  await forbidden(sales.getExpectedCash({params: {id: bank.id}}));
  for (const {id} of hidden) {
    await forbidden(sales.getDocument({params: {id}}));
    await forbidden(sales.getDocumentPdf({params: {id}}));
  }
});

test('a device is sent the balance when the account is given, and emptied when it is taken away', async () => {
  let {cursor} = await sales.pullChanges({query: {}});
  const pullAfter = async ownAccountId => {
    await shop.give(sales, {ownAccountId});
    const page = await sales.pullChanges({query: {cursor}});
    cursor = page.cursor;
    return [page.narrowed, page.accounts.flatMap(({balance}) => balance ?? [])];
  };
  expect(await pullAfter(till.id)).toEqual([false, ['100.00']]);
  expect(await pullAfter(bank.id)).toEqual([true, ['7654.00']]);
  expect(await pullAfter(null)).toEqual([true, []]);
});

test('a driver counts and empties their own warehouse, and sees no cost', async () => {
  const {owner, store, product} = shop;
  const van = await owner.createWarehouse({body: {name: 'Van'}});
  await shop.give(sales, {ownWarehouseId: van.id});
  const transfer = (from, to, by) =>
    shop.post(
      'transfer',
      [{productId: product.id, qty: by === owner ? '10' : '4'}],
      {warehouseId: from.id, toWarehouseId: to.id},
      by,
    );
  const count = ({id}) =>
    shop.post(
      'count',
      [{productId: product.id, countedQty: '9'}],
      {warehouseId: id},
      sales,
    );

  const loaded = await transfer(store, van, owner);
  const replies = [
    await sales.getDocument({params: {id: loaded.id}}),
    await count(van),
    await transfer(van, store, sales),
  ];
  expect((await shop.stock(van)).qty).toBe('5.000');
  expect(JSON.stringify(replies)).not.toContain('"cost"');
  expect(replies.map(({total}) => total)).toEqual(['0.00', '0.00', '0.00']);
  await forbidden(transfer(store, van, sales));
  await forbidden(count(store));
});

test('only a place in use is given, Activity says so, and an accountant still only reads', async () => {
  const {owner} = shop;
  await owner.updateAccount({params: {id: bank.id}, body: {active: false}});
  const given = {ownAccountId: bank.id, ownWarehouseId: crypto.randomUUID()};
  expect((await refusal(shop.give(sales, given))).fields).toEqual({
    ownAccountId: 'inactive',
    ownWarehouseId: 'not_found',
  });

  const accountant = await addStaff(owner, 'Ada', ['accountant']);
  await shop.give(accountant, {ownAccountId: till.id});
  expect(JSON.stringify((await owner.listActivity()).items[0])).toContain(
    'ownAccountId',
  );
  await forbidden(accountant.closeDay(shop.closing('1')));
  await forbidden(shop.countCash('1', {}, accountant));
});
