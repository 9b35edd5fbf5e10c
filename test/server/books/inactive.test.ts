import {expect, onTestFinished, test} from 'vitest';
import {refusal} from '../../support/refusal';
import {serverForFile} from '../../support/serverForFile';
import {openShop} from '../../support/shop';

const server = serverForFile();

const deactivate = (client, kind, {id}) =>
  client[`update${kind}`]({params: {id}, body: {active: false}});
const problemsOf = async reply => (await refusal(reply)).fields;

test('worked example 28: an expense owed to a customer is paid, and stands on their statement', async () => {
  const shop = await openShop(server);
  const [rent] = (await shop.owner.listCategories({query: {q: 'rent'}})).items;
  const header = {partnerId: shop.customer.id, accountId: shop.till.id};
  const pay = amount =>
    shop.post('payment', [{amount}], header, shop.bookkeeper);
  expect(await problemsOf(pay('450'))).toEqual({partnerId: 'wrong_kind'});

  await shop.post(
    'general_expense',
    [{categoryId: rent.id, amount: '450'}],
    header,
  );
  expect(await problemsOf(shop.buy(shop.line('1', '1'), header))).toEqual({
    partnerId: 'wrong_kind',
  });
  await pay('450');
  expect((await shop.balanceOf(shop.customer)).payable).toBe('0.00');
  expect(await shop.fundsIn()).toBe('-450.00');
  const {rows} = await shop.report('supplier-statement', {
    partnerId: shop.customer.id,
  });
  expect(rows.map(row => row.type)).toEqual(['general_expense', 'payment']);
});

test('a debt or a credit is settled after the partner has changed kind and been deactivated', async () => {
  const shop = await openShop(server);
  const {id} = shop.customer;
  await shop.configure('sale', {allowNegative: true});
  await shop.sell(shop.line('4', '8'));
  await shop.owner.updatePartner({
    params: {id},
    body: {kind: 'supplier', active: false},
  });
  const header = {partnerId: id, accountId: shop.till.id};
  await shop.post('receipt', [{amount: '40'}], header);
  await shop.post('payment', [{amount: '8'}], {...header, refund: true});
  expect((await shop.balanceOf({id})).receivable).toBe('0.00');
});

test('a deactivated product in a deactivated warehouse is returned, counted and moved out, but not traded', async () => {
  const shop = await openShop(server);
  const {owner, store, product} = shop;
  const van = await owner.createWarehouse({body: {name: 'Van'}});
  await shop.buy(shop.line('10', '5'));
  const sale = await shop.sell(shop.line('2', '8'));
  await deactivate(owner, 'Product', product);
  await deactivate(owner, 'Warehouse', store);

  for (const trade of [shop.sell, shop.buy])
    expect(await problemsOf(trade(shop.line('1', '8')))).toEqual({
      warehouseId: 'inactive',
      'lines.0.productId': 'inactive',
    });
  await shop.takeBack(shop.line('1', '8'), {sourceId: sale.id});
  await shop.sendBack(shop.line('3', '5'));
  await shop.count({countedQty: '5', bookQty: '6'});
  const move = (from, to) =>
    shop.post('transfer', [{productId: product.id, qty: '5'}], {
      warehouseId: from.id,
      toWarehouseId: to.id,
    });
  await move(store, van);
  expect(await problemsOf(move(van, store))).toEqual({
    toWarehouseId: 'inactive',
  });
  expect((await shop.stock(store)).qty).toBe('0.000');
  expect((await shop.stock(van)).qty).toBe('5.000');
});

test('a deactivated account blocks only what is paid through it, and is cleared by a transfer either way', async () => {
  const shop = await openShop(server);
  const {owner, till} = shop;
  const [full, overdrawn] = await Promise.all(
    ['70', '-30'].map(async openingBalance =>
      deactivate(
        owner,
        'Account',
        await owner.createAccount({
          body: {name: openingBalance, openingBalance},
        }),
      ),
    ),
  );
  await shop.buy(shop.line('10', '5'), {accountId: full.id});
  const sell = paid =>
    shop.sell(shop.line('1', '8'), {accountId: full.id, paid});
  await sell('0');
  expect(await problemsOf(sell('8'))).toEqual({accountId: 'inactive'});

  const receive = accountId =>
    shop.post('receipt', [{amount: '8', accountId}], {
      partnerId: shop.customer.id,
      accountId: full.id,
    });
  expect(await problemsOf(receive(null))).toEqual({accountId: 'inactive'});
  await receive(till.id);

  const move = (from, to, amount) =>
    shop.post('fund_transfer', [{amount}], {
      accountId: from.id,
      toAccountId: to.id,
    });
  await move(full, till, '70');
  await move(till, overdrawn, '30');
  expect(await problemsOf(move(till, overdrawn, '1'))).toEqual({
    toAccountId: 'inactive',
  });
  expect(await Promise.all([full, overdrawn, till].map(shop.fundsIn))).toEqual([
    '0.00',
    '0.00',
    '48.00',
  ]);
});

test.each([
  ['Warehouse', 'store'],
  ['Account', 'till'],
])(
  'one %s stays active, even if the last two are deactivated at once',
  async (kind, first) => {
    const shop = await openShop(server);
    const {owner} = shop;
    expect(await problemsOf(deactivate(owner, kind, shop[first]))).toEqual({
      active: 'last_active',
    });
    const second = await owner[`create${kind}`]({body: {name: 'Second'}});
    const both = [shop[first], second];
    for (let round = 0; round < 5; round++) {
      const outcomes = await Promise.allSettled(
        both.map(record => deactivate(owner, kind, record)),
      );
      expect(outcomes.map(({status}) => status).sort()).toEqual([
        'fulfilled',
        'rejected',
      ]);
      for (const {id} of both)
        await owner[`update${kind}`]({params: {id}, body: {active: true}});
    }
  },
);

test('only the owner and the bookkeeper deactivate a partner with a balance', async () => {
  const shop = await openShop(server);
  const {customer, supplier} = shop;
  await shop.buy(shop.line('10', '5'));
  await shop.sell(shop.line('4', '8'));
  for (const [staff, partner] of [
    [shop.sales, customer],
    [shop.warehouse, supplier],
  ])
    expect(await refusal(deactivate(staff, 'Partner', partner))).toMatchObject({
      status: 403,
    });
  expect((await deactivate(shop.bookkeeper, 'Partner', supplier)).active).toBe(
    false,
  );
  await shop.post('receipt', [{amount: '32'}], {
    partnerId: customer.id,
    accountId: shop.till.id,
  });
  expect((await deactivate(shop.sales, 'Partner', customer)).active).toBe(
    false,
  );
});

test('a sale that waited may name what was active when it was made, and is marked', async () => {
  const shop = await openShop(server);
  const {owner, product, customer, store, till} = shop;
  await shop.buy(shop.line('10', '1'));
  const card = await owner.createMemberCard({
    body: {cardNo: '1', holder: 'Ana'},
  });
  await owner.createWarehouse({body: {name: 'Shed'}});
  await owner.createAccount({body: {name: 'Safe'}});
  const named = {
    Product: product,
    Partner: customer,
    MemberCard: card,
    Warehouse: store,
    Account: till,
  };
  onTestFinished(server.clock.reset);
  const passMinutes = minutes => server.clock.advance(minutes * 60_000);
  const sell = minutesAgo =>
    shop.sell(shop.line('3', '2'), {
      memberCardId: card.id,
      paid: '1',
      waitedSeconds: minutesAgo * 60,
    });

  passMinutes(2);
  for (const [kind, record] of Object.entries(named))
    await deactivate(owner, kind, record);
  passMinutes(2);
  const all = {
    'lines.0.productId': 'inactive',
    partnerId: 'inactive',
    memberCardId: 'inactive',
    warehouseId: 'inactive',
    accountId: 'inactive',
  };
  expect(await problemsOf(sell(0))).toEqual(all);
  expect(await problemsOf(sell(1))).toEqual(all);
  await sell(3);
  expect((await shop.stock()).qty).toBe('7.000');
  expect((await shop.balanceOf(customer)).receivable).toBe('5.00');
  // A return needs no excuse.
  await shop.takeBack(shop.line('1', '2'), {waitedSeconds: 170});
  const {items} = await owner.listActivity();
  expect(
    items.filter(({marks}) => marks.includes('waited_inactive')),
  ).toHaveLength(1);

  // Being active for a while afterwards does not count.
  await owner.updateProduct({params: {id: product.id}, body: {active: true}});
  await deactivate(owner, 'Product', product);
  expect(await problemsOf(sell(1))).toEqual(all);
});
