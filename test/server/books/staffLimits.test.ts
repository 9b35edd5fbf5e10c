import {dayIn, shiftDay} from '@stockslip/core/dates/calendar';
import {beforeEach, describe, expect, test} from 'vitest';
import {addStaff} from '../../support/company';
import {refusal} from '../../support/refusal';
import {serverForFile} from '../../support/serverForFile';
import {openShop} from '../../support/shop';

const server = serverForFile();
let shop, line, clerk;
beforeEach(async () => {
  shop = await openShop(server);
  ({line, sales: clerk} = shop);
  await shop.buy(line('1000', '5'), {date: '2020-01-01'});
});

const daysAgo = days =>
  shiftDay(dayIn('UTC', new Date(shop.company.createdAt)), -days);
const problemsOf = async call => (await refusal(call)).fields;

describe('dating back', () => {
  const sell = (header, by = clerk) => shop.sell(line('1', '8'), header, by);
  const tooFar = {date: 'over_backdate_limit'};

  test('stops at 14 days, except for the owner and the bookkeeper', async () => {
    const both = await addStaff(shop.owner, 'Kim', ['sales', 'bookkeeper']);
    await sell({date: daysAgo(14)});
    expect(await problemsOf(sell({date: daysAgo(15)}))).toEqual(tooFar);
    expect(
      await problemsOf(
        shop.buy(line('1', '5'), {date: daysAgo(15)}, shop.warehouse),
      ),
    ).toEqual(tooFar);
    await sell({date: daysAgo(400)}, shop.owner);
    await sell({date: daysAgo(400)}, both);
  });

  test('is not stretched by having waited, but is by the owner, and a repeat is still known', async () => {
    const waited = {
      id: crypto.randomUUID(),
      date: daysAgo(20),
      waitedSeconds: 20 * 86_400,
    };
    expect(await problemsOf(sell(waited))).toEqual(tooFar);
    expect(await problemsOf(sell({...waited, date: undefined}))).toEqual(
      tooFar,
    );

    await shop.owner.updateCompany({body: {backdateDays: 20}});
    const {number} = await sell(waited);
    await shop.owner.updateCompany({body: {backdateDays: 1}});
    expect(await sell(waited)).toMatchObject({number, date: waited.date});
    expect(
      await problemsOf(shop.owner.updateCompany({body: {backdateDays: 0}})),
    ).toEqual({backdateDays: 'too_small'});
  });
});

describe('a salesperson’s return with no link', () => {
  const takeBack = (lines, header = {}) => shop.takeBack(lines, header, clerk);
  async function boundsOf(call) {
    const {code, products} = await refusal(call);
    expect(code).toBe('over_return');
    return [products[0].returnable, products[0].highestPrice];
  }

  test('is held to what that customer bought and still has', async () => {
    expect(await boundsOf(takeBack(line('1', '2000')))).toEqual([
      '0.000',
      '0.0000',
    ]);
    await shop.void(await shop.sell(line('50', '99')));
    await shop.sell(line('7', '20'), {partnerId: null, paid: '140'});
    const sale = await shop.sell(line('10', '10', {discount: '0.2'}));
    await takeBack(line('2', undefined, {sourceLine: 0}), {sourceId: sale.id});
    await takeBack(line('3', '8'));

    expect(await boundsOf(takeBack([line('3', '8'), line('3', '8')]))).toEqual([
      '5.000',
      '8.0000',
    ]);
    expect(await boundsOf(takeBack(line('1', '8.0001')))).toEqual([
      '5.000',
      '8.0000',
    ]);
    expect(
      await clerk.getBought({
        query: {productId: shop.product.id, partnerId: shop.customer.id},
      }),
    ).toMatchObject({
      bought: {
        qty: '5.000',
        amount: '40.00',
        dearest: {price: '10.0000', discount: '0.200'},
      },
    });
    await takeBack(line('5', '8'));
    await shop.takeBack(line('100', '20'));
  });

  test('counts the walk-ins together', async () => {
    const cash = paid => ({partnerId: null, paid});
    await shop.sell(line('2', '0.995'), cash('1.99'));
    await shop.sell(line('1', '0.995'), cash('1'));
    expect(await boundsOf(takeBack(line('1', '3000'), cash('3000')))).toEqual([
      '3.000',
      '0.9950',
    ]);
    for (let unit = 0; unit < 3; unit++)
      await takeBack(line('1', '0.995'), cash('1'));
    expect((await boundsOf(takeBack(line('1', '0'), cash('0'))))[0]).toBe(
      '0.000',
    );
  });

  test('cannot reprice many cheap units by one dear one', async () => {
    await shop.sell([line('10', '8'), line('0.001', '4000')], {}, clerk);
    expect(await boundsOf(takeBack(line('10', '4000')))).toEqual([
      '10.001',
      '8.4000',
    ]);
  });

  test('sent by several phones at once is taken once', async () => {
    await shop.sell(line('1', '8'), {partnerId: null, paid: '8'});
    const tries = await Promise.allSettled(
      Array.from({length: 8}, (_, ago) =>
        takeBack(line('1', '8'), {
          partnerId: null,
          paid: '8',
          date: daysAgo(ago),
        }),
      ),
    );
    expect(tries.filter(({status}) => status === 'fulfilled')).toHaveLength(1);
  });
});

test('a keeper may send back goods that no purchase from that supplier shows', async () => {
  const mill = await shop.owner.createPartner({
    body: {name: 'Mill', kind: 'supplier'},
  });
  const sent = await shop.sendBack(
    line('2', '5'),
    {partnerId: mill.id},
    shop.warehouse,
  );
  expect(sent.total).toBe('10.00');
});

test('no refusal of a quantity depends on what the goods cost', async () => {
  await shop.configure('sale', {allowNegative: true});
  const outcomes = async costPrice => {
    const {id: productId} = await shop.addProduct(costPrice, {costPrice});
    const most = line('99999999999', '0', {productId});
    return [
      (await shop.sell(most, {}, clerk)).status,
      await problemsOf(shop.sell(most, {}, clerk)),
      (await shop.takeBack(most, {}, clerk)).status,
    ];
  };
  const expected = ['posted', {'lines.0.qty': 'too_large'}, 'posted'];
  expect(await outcomes('0.01')).toEqual(expected);
  expect(await outcomes('9999999999')).toEqual(expected);
});

describe('rounding off a receipt', () => {
  const receive = (amount, waived, header = {}, by = clerk) =>
    shop.post(
      'receipt',
      [{amount}],
      {partnerId: shop.customer.id, accountId: shop.till.id, waived, ...header},
      by,
    );

  test('29: never takes the debt below zero', async () => {
    await shop.sell(line('1', '97.60'));
    for (const by of [clerk, shop.owner])
      expect(await problemsOf(receive('97.60', '0.60', {}, by))).toEqual({
        waived: 'exceeds_debt',
      });
    expect((await receive('97', '0.60')).balanceAfter).toBe('0.00');
    expect((await receive('10', '0')).balanceAfter).toBe('-10.00');
    // A bill is rounded off whatever the balance.
    await shop.sell(line('1', '2.40'), {waived: '0.40'}, clerk);

    const payment = {
      partnerId: shop.supplier.id,
      accountId: shop.till.id,
      waived: '1',
    };
    expect(
      await problemsOf(shop.post('payment', [{amount: '4999.50'}], payment)),
    ).toEqual({waived: 'exceeds_debt'});
  });

  test('has one limit for a customer’s receipts of a day', async () => {
    await shop.sell(line('1', '2000.90'), {waived: '0.90'}, clerk);
    const first = await receive('1', '0.70');
    await receive('1', '0.30');
    expect(await problemsOf(receive('1', '0.01'))).toEqual({
      waived: 'over_daily_waive_limit',
    });
    await receive('1', '0');
    await receive('1', '1', {date: daysAgo(1)});
    await shop.void(first);
    await receive('1', '0.70');
    await receive('1', '50', {}, shop.bookkeeper);
  });
});
