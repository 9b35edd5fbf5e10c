import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {audit} from '../../support/audit';
import {refusal} from '../../support/refusal';
import {serverForFile} from '../../support/serverForFile';
import {openShop} from '../../support/shop';

const server = serverForFile();
let shop, line, owner;
beforeEach(async () => {
  shop = await openShop(server);
  ({line, owner} = shop);
});

const fieldsOf = async call => (await refusal(call)).fields;

describe('a bad post', () => {
  test('names its field, and uses up neither its id nor a number', async () => {
    const id = randomUUID();
    const date = '2026-05-04';
    const cases = [
      [line('0', '1'), {}, {'lines.0.qty': 'not_positive'}],
      [line('1.0001', '1'), {}, {'lines.0.qty': 'too_many_decimals'}],
      [line('1e3', '1'), {}, {'lines.0.qty': 'not_a_number'}],
      [line('1', '-1'), {}, {'lines.0.price': 'negative'}],
      [line('1'), {}, {'lines.0.price': 'required'}],
      [
        line('1', '1', {discount: '1.5'}),
        {},
        {'lines.0.discount': 'too_large'},
      ],
      [line('1', '1', {unit: 'crate'}), {}, {'lines.0.unit': 'invalid'}],
      [line('99999999999', '9999999999'), {}, {lines: 'too_large'}],
      [[], {}, {lines: 'required'}],
      [Array(5001).fill(line('1', '1')), {}, {lines: 'too_many'}],
      [line('1', '1'), {paid: '1.01'}, {paid: 'exceeds_total'}],
      [
        line('1', '1'),
        {paid: '0.60', waived: '0.50'},
        {waived: 'exceeds_total'},
      ],
      [line('1', '1'), {paid: '1', accountId: null}, {accountId: 'required'}],
      [line('1', '1'), {partnerId: null}, {partnerId: 'required_on_credit'}],
      [
        line('1', '1'),
        {partnerId: shop.customer.id},
        {partnerId: 'wrong_kind'},
      ],
      [line('1', '1'), {warehouseId: null}, {warehouseId: 'required'}],
      [line('1', '1'), {refund: true}, {refund: 'not_allowed'}],
      [line('1', '1'), {date: '2026-02-30'}, {date: 'not_a_date'}],
    ];
    for (const [lines, header, fields] of cases) {
      expect(
        await refusal(shop.buy(lines, {id, date, ...header})),
      ).toMatchObject({status: 400, fields});
    }
    expect(await shop.buy(line('1', '1'), {id, date})).toMatchObject({
      number: 'PO202605040001',
    });
  });

  test('is one that lacks a field which the company requires', async () => {
    await shop.configure('purchase', {requiredFields: ['note']});
    expect(await fieldsOf(shop.buy(line('1', '1'), {note: '  '}))).toEqual({
      note: 'required',
    });
  });

  test('is one that would overflow the stock that it adds to', async () => {
    await shop.buy(line('99999999999', '0'));
    expect(await fieldsOf(shop.buy(line('1', '0')))).toEqual({
      'lines.0.qty': 'too_large',
    });
  });
});

describe('an id', () => {
  test('sent ten times at once makes one document', async () => {
    const body = shop.request(
      'receipt',
      [
        {
          amount: '5',
          categoryId: (
            await owner.createCategory({body: {name: 'Tips', kind: 'income'}})
          ).id,
        },
      ],
      {accountId: shop.till.id},
    );
    const replies = await Promise.all(
      Array.from({length: 10}, () => owner.send('postDocument', {body})),
    );
    expect(replies.map(reply => reply.status).sort()).toEqual([
      ...Array(9).fill(200),
      201,
    ]);
    expect(await shop.fundsIn()).toBe('5.00');
  });

  test('is a repeat however its figures are written, and reused if they differ', async () => {
    const {id, number} = await shop.buy(line('2', '5'));
    expect(
      await shop.buy(line('2.000', '5.00', {discount: '0'}), {
        id,
        paid: '0',
        note: '',
      }),
    ).toMatchObject({number});
    expect(await refusal(shop.buy(line('3', '5'), {id}))).toMatchObject({
      status: 409,
      code: 'id_reused',
    });
  });
});

test('after 9999 comes 10000', async () => {
  await server.sql(
    `insert into document_counters values ($1, 'purchase', '2026-01-02', 9999)`,
    [shop.company.id],
  );
  expect(await shop.buy(line('1', '1'), {date: '2026-01-02'})).toMatchObject({
    number: 'PO2026010210000',
  });
});

test('a document keeps its names and balances', async () => {
  await shop.buy(line('9', '1'));
  await shop.sell(line('1', '10'));
  const sale = await shop.sell(line('2', '10'), {paid: '5'});
  expect(sale).toMatchObject({
    partnerName: 'Harbour Café',
    balanceBefore: '10.00',
    balanceAfter: '25.00',
    lines: [{name: 'Tea'}],
  });
  await owner.updateProduct({
    params: {id: shop.product.id},
    body: {name: 'Green tea', code: 'GT', spec: 'Loose'},
  });
  await owner.updatePartner({
    params: {id: shop.customer.id},
    body: {name: 'Quay Café'},
  });
  await shop.sell(line('1', '10'));
  expect(await shop.reread(sale)).toEqual(sale);
});

test('a pack moves stock by its factor, and is counted with loose units', async () => {
  await owner.updateProduct({
    params: {id: shop.product.id},
    body: {packs: [{unit: 'case', factor: '24'}]},
  });
  await shop.buy(line('4', '48', {unit: 'case'}));
  expect(await shop.stock()).toMatchObject({qty: '96.000', avgCost: '2.0000'});
  await shop.count([{countedQty: '3', unit: 'case'}, {countedQty: '5'}]);
  expect(await shop.stock()).toMatchObject({
    qty: '77.000',
    value: '154.000000',
  });
  expect(
    await fieldsOf(shop.sell(line('1', '60', {unit: 'case', factor: '12'}))),
  ).toEqual({'lines.0.unit': 'invalid'});
});

test('negative stock never stops goods from coming in', async () => {
  await shop.configure('sale', {allowNegative: true});
  await shop.sell(line('5', '1'));
  await shop.buy(line('2', '1'));
  expect(await shop.stock()).toMatchObject({qty: '-3.000'});
});

test('a deactivated product can be counted out, but not traded', async () => {
  await shop.buy(line('2', '1'));
  await owner.updateProduct({
    params: {id: shop.product.id},
    body: {active: false},
  });
  expect(await fieldsOf(shop.sell(line('1', '1')))).toEqual({
    'lines.0.productId': 'inactive',
  });
  await shop.count({countedQty: '0'});
  expect(await shop.stock()).toMatchObject({qty: '0.000'});
});

test('documents that name the same rows in opposite orders all post', async () => {
  const [coffee, bank] = await Promise.all([
    shop.addProduct('Coffee'),
    owner.createAccount({body: {name: 'Bank'}}),
  ]);
  const lines = [line('1', '1'), line('1', '1', {productId: coffee.id})];
  const move = (from, to) =>
    shop.post('fund_transfer', [{amount: '1'}], {
      accountId: from.id,
      toAccountId: to.id,
    });
  const cash = {partnerId: null, paid: '2'};
  await Promise.all(
    Array.from({length: 15}, () => [
      shop.buy(lines, cash),
      shop.buy(lines.toReversed(), cash),
      move(shop.till, bank),
      move(bank, shop.till),
    ]).flat(),
  );
  expect(await shop.stock()).toMatchObject({qty: '30.000'});
  expect([await shop.fundsIn(), await shop.fundsIn(bank)]).toEqual([
    '-60.00',
    '0.00',
  ]);
});

test('a void records who and why, and a second changes nothing', async () => {
  const purchase = await shop.buy(line('2', '5'), {paid: '4'});
  const [first, second] = await Promise.all([
    shop.void(purchase, {reason: 'Typed twice'}),
    shop.void(purchase, {reason: 'Typed twice'}),
  ]);
  expect(first).toMatchObject({
    status: 'voided',
    number: purchase.number,
    voidedByName: 'Olivia',
    voidReason: 'Typed twice',
  });
  expect(second).toEqual(first);
  expect([
    await shop.fundsIn(),
    (await shop.balanceOf(shop.supplier)).payable,
  ]).toEqual(['0.00', '0.00']);
});

test('checking the books finds a balance that was changed behind the ledger’s back', async () => {
  await shop.buy(line('2', '5'), {paid: '4'});
  await server.sql('update accounts set balance = 7 where company_id = $1', [
    shop.company.id,
  ]);
  expect(await audit(server.databaseUrl, shop.company.id)).toEqual([
    {
      companyId: shop.company.id,
      what: 'account balance',
      subject: shop.till.id,
      stored: '7.00',
      rebuilt: '-4.00',
    },
  ]);
  await expect(
    server.sql('delete from account_entries where company_id = $1', [
      shop.company.id,
    ]),
  ).rejects.toThrow('only appended to');
});

test('a change with over 100,000 later movements is refused', async () => {
  const purchase = await shop.buy(line('1', '5'), {date: '2026-01-01'});
  await server.sql(
    `insert into stock_entries (company_id, seq, product_id, warehouse_id, staff_id, date, line_no, posting_sign, type, kind, qty, value, correction, net, given_qty, cost_price)
     select company_id, n, product_id, warehouse_id, staff_id, '2026-06-01', 0, 1, 'count', 'count', 0, 0, 0, 0, 1, 0
     from stock_entries, generate_series(1, 100001) n where company_id = $1`,
    [shop.company.id],
  );
  expect(
    await shop.buy(line('1', '5'), {id: purchase.id, date: '2026-01-01'}),
    'a repeat',
  ).toEqual(purchase);
  const refused = {status: 409, code: 'too_far_back', limit: 100_000};
  expect(await refusal(shop.void(purchase))).toMatchObject(refused);
  expect(
    await refusal(shop.buy(line('1', '5'), {date: '2026-05-31'})),
  ).toMatchObject(refused);
  expect(await shop.buy(line('1', '5'), {date: '2026-06-01'})).toMatchObject({
    status: 'posted',
  });
});
