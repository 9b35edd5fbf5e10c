import {stepsShown} from '@stockslip/core/bulk/steps';
import {returnOfBatch} from '@stockslip/core/drafts/batchLines';
import {copyDraft, returnDraft} from '@stockslip/core/drafts/derived';
import {requestOf} from '@stockslip/core/drafts/request';
import {lineBlocks} from '@stockslip/core/slips/lineBlocks';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {byLot, openDatedShop} from '../support/datedShop';
import {readPdf} from '../support/pdf';
import {draftOf} from '../support/sampleDrafts';
import {wordingIn} from '../support/sampleSlips';
import {serverForFile} from '../support/serverForFile';

const server = serverForFile();

const originFor = (type, {salespersonId: id}) => {
  const {owner, savedAt} = draftOf(type);
  return {id: randomUUID(), type, owner, savedAt, salesperson: {id, name: ''}};
};

test('slips, invoices and delivery notes say which batches were sent', async () => {
  const {owner, product, buy, sell, count, of, named} =
    await openDatedShop(server);
  await owner.updateProduct({
    params: {id: product.id},
    body: {packs: [{unit: 'case', factor: '12'}]},
  });
  await buy([of(12, 'A'), of(30, 'B'), of(30, 'C')]);
  const sale = await sell(of(4, null, {unit: 'case'}));
  const printed = document =>
    JSON.stringify(lineBlocks(document, wordingIn('en')));

  for (const text of [
    '1 case: Exp 2027-03-25 Lot A',
    '30 units: Exp 2027-04-24 Lot B',
    '6 units: Exp 2027-05-24 Lot C',
  ])
    expect(printed(sale)).toContain(text);
  for (const query of [{}, {deliveryNote: 'true'}]) {
    const pdf = await readPdf(
      await owner.getDocumentPdf({params: {id: sale.id}, query}),
    );
    expect(pdf.text).toContain('1 case: Exp Mar 25, 2027 Lot A');
  }
  expect(printed(await count({countedQty: '23', ...named('C')}))).toContain(
    '23 each: Exp 2027-05-24 Lot C',
  );
});

test('a batch goes back at the price and discount of the line that brought it, in its packs if they are whole', async () => {
  const shop = await openDatedShop(server);
  const {owner, buy, sell, of, named, store} = shop;
  const product = await owner.updateProduct({
    params: {id: shop.product.id},
    body: {packs: [{unit: 'case', factor: '12'}]},
  });
  const purchase = await buy([
    of(5, 'B', {price: '9'}),
    of(2, 'A', {unit: 'case', price: '30', discount: '0.1'}),
  ]);
  async function sendBack(qty) {
    const left = await owner.listReturnable({params: {id: purchase.id}});
    const origin = originFor('purchase_return', purchase);
    const whole = returnDraft(origin, purchase, left, new Map());
    const batch = {
      productId: product.id,
      warehouseId: store.id,
      ...named('A'),
      qty,
    };
    const body = requestOf(returnOfBatch(whole, purchase, product, batch));
    return owner.postDocument({body});
  }

  const cases = await sendBack('24.000');
  expect(cases).toMatchObject({
    total: '54.00',
    lines: [{unit: 'case', qty: '2.000'}],
  });
  await shop.void(cases);
  await sell(of(4));
  const singles = await sendBack('20.000');
  expect(singles.total).toBe('45.00');
  expect(byLot(singles.lines[0].batches)).toEqual({A: 20});
  expect(await shop.held()).toEqual({B: 5});
});

test('a correction keeps a purchase’s dates, and a copy asks for new ones', async () => {
  const {buy, of, named, product, ...shop} = await openDatedShop(server);
  const purchase = await buy(of(5, 'A'));
  const products = new Map([[product.id, {...product, dated: true}]]);
  const lineOf = document =>
    copyDraft(originFor('purchase', purchase), document, products, []).lines[0];

  expect(lineOf(purchase).dated).toBe(true);
  expect(lineOf(purchase).expiresOn).toBeUndefined();
  expect(lineOf(await shop.void(purchase))).toMatchObject(named('A'));
});

test('many products are dated at once, but no service, and that is undone', async () => {
  const shop = await openDatedShop(server, {dated: false});
  const {owner, product, buy, of} = shop;
  const delivery = await shop.addProduct('Delivery', {service: true});
  await buy(of(3));
  const {products} = await owner.previewBulkChange({
    body: {
      productIds: [product.id, delivery.id],
      change: {kind: 'dated', to: true},
    },
  });
  expect(products.map(({name}) => name)).toEqual(['Tea']);

  const [given] = stepsShown(products);
  const id = randomUUID();
  await expect(
    owner.applyBulkChange({
      body: {id, steps: [{...given, productId: delivery.id}]},
    }),
  ).rejects.toMatchObject({status: 409});
  await owner.applyBulkChange({body: {id, steps: [given]}});
  await buy(of(2, 'A'));
  expect(await shop.held()).toEqual({none: 3, A: 2});

  await owner.undoBulkChange({params: {id}});
  expect(await shop.held()).toEqual({});
  expect((await shop.stock()).qty).toBe('5.000');
});
