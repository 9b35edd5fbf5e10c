import {dayIn, shiftDay} from '@stockslip/core/dates/calendar';
import {afterEach, beforeEach, describe, expect, test} from 'vitest';
import {audit} from '../../support/audit';
import {addStaff} from '../../support/company';
import {refusal} from '../../support/refusal';
import {serverForFile} from '../../support/serverForFile';
import {openShop} from '../../support/shop';

const server = serverForFile();
const MINUTE = 60;
const DAY = 86_400;
const TODAY = dayIn('UTC', new Date());
const ago = days => shiftDay(TODAY, -days);
const pass = seconds => server.clock.advance(seconds * 1000);

let shop, line;
beforeEach(async () => {
  server.clock.set(`${TODAY}T09:00:00Z`);
  shop = await openShop(server);
  line = shop.line;
});
afterEach(async () => {
  expect(await audit(server.databaseUrl, shop.company.id)).toEqual([]);
});

/** Post is tapped with no signal. Gives what the post says when it is sent at last. */
function tapOffline() {
  pass(MINUTE);
  const tapped = server.clock.now();
  pass(MINUTE);
  return () => ({waitedSeconds: (server.clock.now() - tapped) / 1000});
}

const held = async () => (await shop.stock()).qty;
const differenceOf = async count => (await shop.reread(count)).lines[0].qty;

describe('a document that waited', () => {
  test('worked example 21: a count goes before what was sold meanwhile, on the day that it was made', async () => {
    await shop.buy(line('71', '1'));
    const waited = tapOffline();
    await shop.sell(line('3', '2'));
    pass(DAY);
    const count = await shop.count({countedQty: '70', bookQty: '71'}, waited());
    expect(count).toMatchObject({date: TODAY, lines: [{qty: '-1.000'}]});
    expect(await held()).toBe('67.000');
  });

  test('worked example 22: a sale goes before a later count, which then finds no difference', async () => {
    await shop.buy(line('20', '1'));
    const waited = tapOffline();
    const count = await shop.count({countedQty: '17', bookQty: '20'});
    const sale = await shop.sell(line('3', '2'), waited());
    expect([await held(), await differenceOf(count)]).toEqual([
      '17.000',
      '0.000',
    ]);

    await shop.void(sale);
    expect([await held(), await differenceOf(count)]).toEqual([
      '17.000',
      '-3.000',
    ]);
  });

  test('several take their order from when they happened, however they arrive, and the product’s history shows it', async () => {
    const purchaseWaited = tapOffline();
    const saleWaited = tapOffline();
    const countWaited = tapOffline();
    const dearer = await shop.buy(line('10', '9'));

    const count = await shop.count({countedQty: '5'}, countWaited());
    const cheaper = await shop.buy(line('10', '5'), purchaseWaited());
    const sale = await shop.sell(line('4', '8'), saleWaited());
    expect(sale.lines[0].cost).toBe('5.0000');
    expect(await differenceOf(count)).toBe('-1.000');
    expect(await shop.stock()).toMatchObject({
      qty: '15.000',
      value: '115.000000',
    });

    const numbers = [];
    let cursor;
    do {
      const page = await shop.owner.listMovements({
        params: {id: shop.product.id},
        query: {limit: 1, cursor},
      });
      numbers.push(page.items[0].number);
      cursor = page.next;
    } while (cursor);
    expect(numbers).toEqual(
      [dearer, count, sale, cheaper].map(one => one.number),
    );
  });

  test('is a repeat however long it says that it waited', async () => {
    const id = crypto.randomUUID();
    const first = await shop.buy(line('1', '1'), {id});
    expect(first.waitedSince).toBeNull();
    expect(await shop.buy(line('1', '1'), {id, waitedSeconds: 30})).toEqual(
      first,
    );
  });

  test('a count is questioned on what the books held then', async () => {
    await shop.buy(line('10', '1'));
    await shop.sell(line('2', '2'));
    const waited = tapOffline();
    await shop.sell(line('3', '2'));
    expect(
      await refusal(shop.count({countedQty: '7', bookQty: '10'}, waited())),
    ).toMatchObject({code: 'book_changed', products: [{bookQty: '8.000'}]});
    await shop.count({countedQty: '7', bookQty: '8'}, waited());
    expect(await held()).toBe('4.000');
  });

  test('a return never goes before its sale', async () => {
    await shop.buy(line('10', '5'), {date: ago(1)});
    const sale = await shop.sell(line('4', '8'));
    await shop.takeBack(line('4', '8'), {
      sourceId: sale.id,
      waitedSeconds: 3600,
    });
    await shop.buy(line('10', '9'), {date: ago(1)});
    expect(await shop.stock()).toMatchObject({
      qty: '20.000',
      value: '140.000000',
    });
  });
});

describe('a count does not hide a shortage', () => {
  test('worked example 23: a sale dated before it is refused, and so is a void', async () => {
    const purchase = await shop.buy(line('10', '1'), {date: ago(3)});
    await shop.count({countedQty: '10'}, {date: ago(1)});
    expect(
      await refusal(shop.sell(line('1000', '2'), {date: ago(2)})),
    ).toMatchObject({
      code: 'insufficient_stock',
      products: [{name: 'Tea', available: '10.000', countedOn: ago(1)}],
    });

    await shop.sell(line('4', '2'), {date: ago(2)});
    expect(await refusal(shop.void(purchase))).toMatchObject({
      code: 'insufficient_stock',
      products: [{available: '6.000', countedOn: ago(1)}],
    });
  });

  test('only what lowers the quantity is refused', async () => {
    await shop.configure('sale', {allowNegative: true});
    await shop.sell(line('10', '2'), {date: ago(3)});
    await shop.count({countedQty: '5'}, {date: ago(1)});
    await shop.sell(line('8', '2'));
    await shop.configure('sale', {allowNegative: false});

    await shop.buy(line('4', '1'), {date: ago(2)});
    await shop.buy(line('7', '1'), {date: ago(2)});
    await shop.sell(line('1', '2'), {date: ago(2)});
    expect(await held()).toBe('-3.000');
  });
});

describe('a correction', () => {
  test('worked example 30: it takes the place, date and salesperson of the voided document', async () => {
    const clerk = await addStaff(shop.owner, 'Sam', ['sales']);
    await shop.buy(line('20', '1'));
    const sale = await shop.sell(line('3', '2'), {}, clerk);
    const count = await shop.count({countedQty: '17'});
    pass(DAY);

    let wrong = sale;
    for (const price of ['20', '2.5']) {
      await shop.void(wrong);
      const right = await shop.sell(line('3', price), {
        replacesId: wrong.id,
        waitedSeconds: 5,
      });
      expect(right).toMatchObject({
        date: TODAY,
        salespersonName: 'Sam',
        replacesNumber: wrong.number,
      });
      expect([await held(), await differenceOf(count)]).toEqual([
        '17.000',
        '0.000',
      ]);
      wrong = right;
    }
  });

  test('given another date, it comes last in that day', async () => {
    await shop.buy(line('20', '1'), {date: ago(2)});
    const sale = await shop.sell(line('3', '2'), {date: ago(2)});
    await shop.count({countedQty: '20'}, {date: ago(1)});
    await shop.void(sale);
    await shop.sell(line('3', '2'), {replacesId: sale.id, date: ago(1)});
    expect(await held()).toBe('17.000');
  });

  test('keeps what its card gave then, which would otherwise pass for a discount by hand', async () => {
    const {id} = await shop.owner.createMemberCard({
      body: {cardNo: 'M-1', holder: 'Bo Chen', discount: '0.05'},
    });
    const sell = header =>
      shop.sell(line('1', '20', {discount: '0.05'}), {
        memberCardId: id,
        ...header,
      });
    await shop.buy(line('20', '1'));
    const sale = await shop.void(await sell({}));
    await shop.owner.updateMemberCard({params: {id}, body: {discount: '0.2'}});
    expect((await sell({replacesId: sale.id})).memberCardDiscount).toBe(
      '0.050',
    );
    expect((await sell({})).memberCardDiscount).toBe('0.200');
  });

  test('must name a voided document of its own type and company', async () => {
    const purchase = await shop.buy(line('20', '1'));
    const voided = await shop.void(await shop.buy(line('1', '1')));
    const other = await openShop(server);
    const problem = async post => (await refusal(post)).fields.replacesId;

    expect(
      await problem(shop.buy(line('1', '1'), {replacesId: purchase.id})),
    ).toBe('wrong_kind');
    expect(
      await problem(shop.sell(line('1', '1'), {replacesId: voided.id})),
    ).toBe('wrong_kind');
    expect(
      await problem(other.buy(other.line('1', '1'), {replacesId: voided.id})),
    ).toBe('not_found');
  });
});

test('a count with a past date is set against that day, and a corrected one against its own place', async () => {
  const coffee = await shop.addProduct('Coffee');
  await shop.buy([line('100', '1'), line('6', '1', {productId: coffee.id})], {
    date: ago(5),
  });
  const voided = await shop.count({countedQty: '1'}, {date: ago(3)});
  await shop.void(voided);
  await shop.sell(line('10', '2'), {date: ago(3)});
  await shop.sell([line('77', '2'), line('6', '2', {productId: coffee.id})]);

  const then = async query => {
    const {items} = await shop.owner.listEarlierStock({
      query: {warehouseId: shop.store.id, date: ago(3), ...query},
    });
    return items.map(({qty}) => qty).sort();
  };
  expect(await then()).toEqual(['6.000', '90.000']);
  expect(await then({productIds: shop.product.id})).toEqual(['90.000']);
  expect(await then({replacesId: voided.id})).toEqual(['100.000', '6.000']);
  expect(await then({date: ago(6)})).toEqual([]);

  expect(
    await refusal(
      shop.count({countedQty: '13', bookQty: '13'}, {date: ago(3)}),
    ),
  ).toMatchObject({code: 'book_changed', products: [{bookQty: '90.000'}]});
  await shop.count({countedQty: '89', bookQty: '90'}, {date: ago(3)});
  expect(await held()).toBe('12.000');
});
