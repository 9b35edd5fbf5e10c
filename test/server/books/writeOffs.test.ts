import {markDamaged} from '@stockslip/core/drafts/damaged';
import {copyDraft, returnDraft} from '@stockslip/core/drafts/derived';
import {draftFigures} from '@stockslip/core/drafts/figures';
import {requestOf} from '@stockslip/core/drafts/request';
import {randomUUID} from 'node:crypto';
import {afterEach, beforeEach, describe, expect, inject, test} from 'vitest';
import {ago} from '../../support/ago';
import {audit} from '../../support/audit';
import {checkJournal, readJournal} from '../../support/journal';
import {refusal} from '../../support/refusal';
import {draftOf} from '../../support/sampleDrafts';
import {serverForFile} from '../../support/serverForFile';
import {openShop} from '../../support/shop';

const server = serverForFile();
let shop, line;
beforeEach(async () => {
  shop = await openShop(server);
  line = shop.line;
});
afterEach(async () => {
  expect(await audit(inject('databaseUrl'), shop.company.id)).toEqual([]);
  await checkJournal(shop.owner);
});

const EVER = {from: ago(30), to: ago(0)};
const totals = async (name, query = {}) =>
  (await shop.report(name, {...EVER, ...query})).totals;
const writeOff = (qty, reason, header = {}, by?) =>
  shop.post(
    'write_off',
    [typeof qty === 'string' ? line(qty) : qty].flat(),
    {warehouseId: shop.store.id, reason, ...header},
    by,
  );
const damaged = (qty, fields = {}) =>
  line(qty, undefined, {sourceLine: 0, damaged: true, ...fields});
const csv = async file => Buffer.from(await file).toString();

describe('a write-off', () => {
  test('leaves at the average cost, and is a stock loss beside count differences', async () => {
    await shop.buy([line('10', '3'), line('10', '5')]);
    const posted = await writeOff('3', 'damaged', {}, shop.warehouse);
    await shop.count({countedQty: '16'});

    expect(posted).toMatchObject({
      number: expect.stringMatching(/^WO/),
      reason: 'damaged',
      lines: [{qty: '3.000', cost: '4.0000'}],
    });
    expect(await shop.stock()).toMatchObject({
      qty: '16.000',
      avgCost: '4.0000',
    });
    expect(await totals('profit-and-loss')).toMatchObject({
      grossProfit: '0.00',
      stockLosses: '16.00',
      netProfit: '-16.00',
    });
    expect((await totals('write-offs')).value).toBe('12.00');
    expect((await totals('count-differences')).value).toBe('-4.00');
    expect((await totals('dashboard')).countDifference).toBe('-4.00');
    expect((await shop.owner.listWarnings()).items).toEqual([]);
    expect(
      (await readJournal(shop.owner, EVER)).filter(
        row => row.Number === posted.number,
      ),
    ).toMatchObject([
      {Account: 'Stock losses', Debit: '12.00'},
      {Account: 'Stock', Credit: '12.00'},
    ]);
  });

  test('is refused with no reason, beyond the stock, with a price, and from sales staff', async () => {
    await shop.buy(line('2', '3'));
    expect((await refusal(writeOff('1', undefined))).fields).toEqual({
      reason: 'required',
    });
    expect((await refusal(writeOff('3', 'lost'))).code).toBe(
      'insufficient_stock',
    );
    expect((await refusal(writeOff(line('1', '3'), 'lost'))).fields).toEqual({
      'lines.0.price': 'not_allowed',
    });
    expect((await refusal(writeOff('1', 'lost', {}, shop.sales))).code).toBe(
      'forbidden',
    );
    const sale = shop.sell(line('1', '5', {damaged: true}), {reason: 'lost'});
    expect((await refusal(sale)).fields).toEqual({
      reason: 'not_allowed',
      'lines.0.damaged': 'not_allowed',
    });
  });

  test('is reported by reason and product, as now valued, until it is voided', async () => {
    const group = await shop.owner.createProductGroup({body: {name: 'Cold'}});
    const milk = await shop.addProduct('Milk', {groupId: group.id});
    const ofMilk = {productId: milk.id};
    await shop.buy([line('10', '2'), line('10', '1', ofMilk)]);
    await writeOff('1', 'damaged');
    await writeOff([line('2'), line('4', undefined, ofMilk)], 'own_use');
    await shop.void(await writeOff('5', 'lost'));
    await shop.buy(line('10', '4'), {date: ago(10)});

    const {rows, totals: sums} = await shop.report('write-offs', EVER);
    expect(rows).toMatchObject([
      {productName: 'Tea', qty: '3.000', damaged: '3.00', ownUse: '6.00'},
      {productName: 'Milk', qty: '4.000', ownUse: '4.00', value: '4.00'},
    ]);
    expect(sums).toEqual({
      damaged: '3.00',
      expired: '0.00',
      lost: '0.00',
      ownUse: '10.00',
      value: '13.00',
    });
    const narrowed = {...EVER, groupId: group.id};
    expect(
      (await shop.report('write-off-detail', narrowed)).rows,
    ).toMatchObject([{productName: 'Milk', reason: 'own_use', value: '4.00'}]);
    expect(
      await csv(
        shop.warehouse.exportReport({
          params: {name: 'write-offs'},
          query: {...narrowed, format: 'csv'},
        }),
      ),
    ).toContain('Milk,Milk,each,4,0.00,0.00,0.00,4.00,4.00');
  });
});

describe('a damaged return', () => {
  let sale;
  beforeEach(async () => {
    await shop.buy(line('10', '5'));
    sale = await shop.sell(line('4', '8'));
    await shop.buy(line('6', '9'));
  });
  const takeBack = (lines, header = {}, by?) =>
    shop.takeBack(lines, {sourceId: sale.id, ...header}, by);

  test('is credited, and loses what the goods cost when sold, whoever posts it and however often', async () => {
    const header = {id: randomUUID()};
    const posted = await takeBack(damaged('3'), header, shop.sales);
    expect(await takeBack(damaged('3'), header, shop.sales)).toEqual(posted);

    expect(posted).toMatchObject({total: '24.00', lines: [{damaged: true}]});
    expect(posted.lines[0].cost).toBeUndefined();
    expect((await shop.reread(posted)).lines[0].cost).toBe('5.0000');
    expect(await shop.stock()).toMatchObject({
      qty: '12.000',
      avgCost: '7.0000',
    });
    expect(await totals('profit-and-loss')).toMatchObject({
      sales: '8.00',
      grossProfit: '3.00',
      stockLosses: '15.00',
    });
    expect((await shop.report('write-off-detail', EVER)).rows).toMatchObject([
      {number: posted.number, reason: 'damaged', qty: '3.000', value: '15.00'},
    ]);
    const sound = takeBack(damaged('3', {damaged: false}), header);
    expect((await refusal(sound)).code).toBe('id_reused');
  });

  test('follows its sale’s cost when an earlier purchase is entered', async () => {
    await takeBack(damaged('2'));
    await shop.buy(line('10', '7'), {date: ago(10)});
    expect((await totals('write-offs')).damaged).toBe('12.00');
    expect((await totals('profit-and-loss')).grossProfit).toBe('4.00');
    expect((await shop.stock()).value).toBe('150.000000');
  });

  test('with no link is lost at the average, and leaves an empty shelf its average', async () => {
    await shop.sell(line('12', '8'));
    await takeBack(damaged('1'));
    await shop.takeBack(line('1', '8', {damaged: true}));
    expect((await totals('write-offs')).damaged).toBe('12.00');
    expect(await shop.stock()).toMatchObject({qty: '0.000', avgCost: '7.0000'});
  });

  test('is split from a draft’s line, voided whole, and corrected as it was', async () => {
    const origin = () =>
      draftOf('sale_return', {
        id: randomUUID(),
        salesperson: {id: shop.owner.staffId, name: 'Olivia'},
      });
    const products = new Map([[shop.product.id, shop.product]]);
    const send = draft => shop.owner.postDocument({body: requestOf(draft)});
    const left = await shop.owner.listReturnable({params: {id: sale.id}});
    const whole = returnDraft(origin(), sale, left, products);
    const draft = markDamaged(whole, new Map([[whole.lines[0].id, '1']]));
    const parts = [
      {qty: '3.000', damaged: false},
      {qty: '1.000', damaged: true},
    ];

    const posted = await send(draft);
    expect(draftFigures(draft).total).toBe('32.00');
    expect(posted).toMatchObject({total: '32.00', lines: parts});
    expect((await shop.stock()).qty).toBe('15.000');

    const voided = await shop.void(posted);
    expect((await shop.stock()).value).toBe('84.000000');
    expect((await totals('write-offs')).value).toBe('0.00');

    const corrected = await send(copyDraft(origin(), voided, products, []));
    expect(corrected.lines).toMatchObject(parts);
    expect((await totals('write-offs')).value).toBe('5.00');
  });

  test('of dated goods names the batches that came back, and restocks none', async () => {
    const {id: productId} = await shop.addProduct('Milk', {dated: true});
    const milk = (qty, price, fields = {}) =>
      line(qty, price, {productId, ...fields});
    await shop.buy([
      milk('2', '1', {expiresOn: ago(-10)}),
      milk('5', '1', {expiresOn: ago(-40)}),
    ]);
    sale = await shop.sell(milk('2', '2'));
    const held = async () =>
      (await shop.owner.listBatches({query: {productId}})).items;
    const before = await held();

    const posted = await takeBack(damaged('2', {productId}));
    expect(posted.lines[0].batches).toMatchObject([{expiresOn: ago(-10)}]);
    expect(await held()).toEqual(before);
    await shop.void(posted);
    expect(await held()).toEqual(before);
  });
});
