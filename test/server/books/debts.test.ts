import {beforeEach, describe, expect, test} from 'vitest';
import {refusal} from '../../support/refusal';
import {serverForFile} from '../../support/serverForFile';
import {openShop} from '../../support/shop';

const server = serverForFile();
let shop, line, owner;
beforeEach(async () => {
  shop = await openShop(server);
  ({line, owner} = shop);
  await shop.buy(line('100', '1'), {date: '2026-01-05'});
});

const settle = (type, partner, lines, header = {}) =>
  shop.post(type, lines, {
    partnerId: partner.id,
    accountId: shop.till.id,
    ...header,
  });
const receivable = async () => (await shop.balanceOf(shop.customer)).receivable;

test('a receipt settles on each line’s account, and its other income settles nothing', async () => {
  const bank = await owner.createAccount({body: {name: 'Bank'}});
  const delivery = await owner.createCategory({
    body: {name: 'Delivery fees', kind: 'income'},
  });
  await shop.sell(line('10', '10'));
  await settle(
    'receipt',
    shop.customer,
    [
      {amount: '30'},
      {amount: '50', accountId: bank.id},
      {amount: '7', categoryId: delivery.id},
    ],
    {waived: '0.50'},
  );
  expect([
    await receivable(),
    await shop.fundsIn(),
    await shop.fundsIn(bank),
  ]).toEqual(['19.50', '37.00', '50.00']);
});

test('a refund pays out credit, and no more', async () => {
  await settle('receipt', shop.customer, [{amount: '20'}]);
  await settle('payment', shop.customer, [{amount: '15'}], {refund: true});
  expect([await receivable(), await shop.fundsIn()]).toEqual(['-5.00', '5.00']);
  expect(
    await refusal(
      settle('payment', shop.customer, [{amount: '6'}], {refund: true}),
    ),
  ).toMatchObject({fields: {partnerId: 'exceeds_credit'}});

  await settle('payment', shop.supplier, [{amount: '130'}]);
  await settle('receipt', shop.supplier, [{amount: '30'}], {refund: true});
  expect((await shop.balanceOf(shop.supplier)).payable).toBe('0.00');
});

test('a clerk may round off up to the company’s limit, the owner any amount', async () => {
  await shop.sell(line('1', '21'), {paid: '20', waived: '1'}, shop.sales);
  expect(
    await refusal(shop.sell(line('1', '21'), {waived: '1.01'}, shop.sales)),
  ).toMatchObject({fields: {waived: 'over_waive_limit'}});
  await shop.sell(line('1', '21'), {waived: '6'});
  expect([await receivable(), await shop.fundsIn()]).toEqual([
    '15.00',
    '20.00',
  ]);
});

test('a sale past the credit limit needs the owner’s confirmation', async () => {
  await owner.updatePartner({
    params: {id: shop.customer.id},
    body: {creditLimit: '50'},
  });
  await shop.sell(line('3', '10'));
  const over = {code: 'credit_limit', limit: '50.00', available: '20.00'};
  expect(await refusal(shop.sell(line('3', '10')))).toMatchObject(over);
  expect(
    await refusal(
      shop.sell(line('3', '10'), {exceedCreditLimit: true}, shop.sales),
    ),
  ).toMatchObject(over);
  await shop.sell(line('3', '10'), {exceedCreditLimit: true});
  await shop.sell(line('1', '10'), {paid: '10'}, shop.sales);
  expect(await receivable()).toBe('60.00');
});

test('points are earned on whole units, and go back with returns and voids', async () => {
  const {id} = await owner.createMemberCard({
    body: {cardNo: '1', holder: 'Holder'},
  });
  const points = async () => (await owner.getMemberCard({params: {id}})).points;
  const sale = await shop.sell(line('4', '5.20'), {memberCardId: id});
  expect(await points()).toBe(20);
  const back = await shop.takeBack(line('1', '5.20'), {sourceId: sale.id});
  expect(await points()).toBe(15);
  expect(await refusal(shop.void(sale))).toMatchObject({
    code: 'has_returns',
    numbers: [back.number],
  });
  await shop.void(back);
  await shop.void(sale);
  expect(await points()).toBe(0);
});

describe('a linked return', () => {
  test('keeps to its source’s partner, date and prices', async () => {
    const other = await owner.createPartner({
      body: {name: 'Other', kind: 'customer'},
    });
    const {id: sourceId} = await shop.sell(
      [line('2', '10', {discount: '0.1'}), line('1', '0')],
      {date: '2026-02-02'},
    );
    const tried = (lines, header) =>
      refusal(shop.takeBack(lines, {sourceId, ...header}));
    expect(await tried(line('1', '9'), {partnerId: other.id})).toMatchObject({
      fields: {partnerId: 'differs_from_source'},
    });
    expect(await tried(line('1', '9'), {date: '2026-02-01'})).toMatchObject({
      fields: {date: 'before_source'},
    });
    expect(await tried(line('1', '9.01'))).toMatchObject({
      code: 'over_return',
      products: [{highestPrice: '9.0000'}],
    });
    expect(
      await tried(line('3', '9')),
      'the free one at full price',
    ).toMatchObject({code: 'over_return'});
    await shop.takeBack([line('1', '0'), line('2', '9')], {
      sourceId,
      partnerId: undefined,
    });
    expect(await receivable()).toBe('0.00');
  });

  test('is offered what is left, a broken case in single units', async () => {
    await owner.updateProduct({
      params: {id: shop.product.id},
      body: {packs: [{unit: 'case', factor: '24'}]},
    });
    const {id} = await shop.sell(line('2', '10', {unit: 'case'}));
    const left = async () => (await owner.listReturnable({params: {id}})).items;
    expect(await left()).toMatchObject([
      {qty: '2.000', unit: 'case', price: '10.0000'},
    ]);
    await shop.takeBack(line('5', '0.40'), {sourceId: id});
    const [{qty, unit, price}] = await left();
    expect([qty, unit, price]).toEqual(['43.000', 'each', '0.4166']);
    await shop.takeBack(line(qty, price), {sourceId: id});
    expect(await left()).toEqual([]);
  });
});

test('closed books take no post, void or opening figure until they are reopened', async () => {
  const sale = await shop.sell(line('1', '5'), {date: '2026-01-31'});
  await owner.closeBooks({body: {closedThrough: '2026-01-31'}});
  const locked = {
    status: 409,
    code: 'period_locked',
    closedThrough: '2026-01-31',
  };
  expect(
    await refusal(shop.sell(line('1', '5'), {date: '2026-01-31'})),
  ).toMatchObject(locked);
  expect(await refusal(shop.void(sale))).toMatchObject(locked);
  expect(
    await refusal(
      owner.updatePartner({
        params: {id: shop.customer.id},
        body: {openingReceivable: '9'},
      }),
    ),
  ).toMatchObject(locked);
  await shop.sell(line('1', '5'), {date: '2026-02-01'});

  await owner.closeBooks({body: {closedThrough: null}});
  await shop.void(sale);
  expect((await owner.listClosings()).items).toMatchObject([
    {closedThrough: null, staffName: 'Olivia'},
    {closedThrough: '2026-01-31'},
  ]);
});
