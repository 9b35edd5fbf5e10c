import crypto from 'node:crypto';
import {syncBuiltinESMExports} from 'node:module';
import {inStoreCode} from '@stockslip/core/productLabels/inStoreCodes';
import {expect, onTestFinished, test, vi} from 'vitest';
import {readPdf} from '../support/pdf';
import {refusal} from '../support/refusal';
import {serverForFile} from '../support/serverForFile';
import {openShop} from '../support/shop';

const server = serverForFile();
const CASE = {unit: 'case', factor: '24'};
const give = (by, ...items) => by.giveBarcodes({body: {items}});

test('a unit with no barcode is given one, once, however many ask at a time', async () => {
  const shop = await openShop(server);
  const cola = await shop.addProduct('Cola', {
    barcode: '5000112637922',
    packs: [
      {...CASE, retailPrice: '22'},
      {unit: 'tray', factor: '6'},
    ],
  });
  const items = [
    {productId: shop.product.id},
    {productId: shop.product.id, unit: 'each'},
    {productId: cola.id},
    {productId: cola.id, unit: 'case'},
  ];
  const replies = await Promise.all(
    [shop.owner, shop.warehouse, shop.owner].map(by => give(by, ...items)),
  );
  expect(replies.map(({given}) => given).sort()).toEqual([0, 0, 2]);

  const [tea, after] = await Promise.all(
    [shop.product, cola].map(({id}) => shop.owner.getProduct({params: {id}})),
  );
  const code = expect.stringMatching(/^4\d{11}$/);
  expect(tea).toEqual({...shop.product, barcode: code});
  expect(after).toEqual({
    ...cola,
    packs: [{...cola.packs[0], barcode: code}, cola.packs[1]],
  });
  for (const {products} of replies) expect(products).toContainEqual(tea);

  expect(
    await refusal(shop.addProduct('Other', {barcode: `0${tea.barcode}`})),
  ).toMatchObject({code: 'duplicate', name: 'Tea'});
  const {items: events} = await shop.owner.listActivity({
    query: {subjectId: tea.id},
  });
  expect(JSON.stringify(events[0])).toContain(tea.barcode);
});

test('a code that any product holds, even a deactivated one, is drawn again', async () => {
  const shop = await openShop(server);
  await shop.addProduct('Held', {barcode: `0${inStoreCode(1)}`});
  const {id} = await shop.addProduct('Gone', {
    packs: [{...CASE, barcode: inStoreCode(2)}],
  });
  await shop.owner.updateProduct({params: {id}, body: {active: false}});
  const rice = await shop.addProduct('Rice');
  const randomInt = vi.spyOn(crypto, 'randomInt');
  syncBuiltinESMExports();
  onTestFinished(() => {
    randomInt.mockRestore();
    syncBuiltinESMExports();
  });
  for (const number of [1, 2, 3, 3, 4]) randomInt.mockReturnValueOnce(number);

  const {products} = await give(
    shop.owner,
    {productId: shop.product.id},
    {productId: rice.id},
  );
  expect(products.map(({barcode}) => barcode).sort()).toEqual(
    [3, 4].map(inStoreCode),
  );
});

test('sheets hold each copy in turn from the start position, and never a cost', async () => {
  const shop = await openShop(server);
  const cola = await shop.addProduct('Cola 可乐', {
    barcode: '5000112637922',
    costPrice: '0.4321',
    retailPrice: '1',
    packs: [{...CASE, retailPrice: '22'}],
  });
  const items = [
    {productId: cola.id, copies: 23},
    {productId: cola.id, unit: 'case'},
  ];
  const pdfOf = async body =>
    readPdf(await shop.sales.makeLabelsPdf({body: {items, ...body}}));

  const a4 = await pdfOf({sheet: 'L7160', start: 20});
  expect(a4.size).toEqual([595, 842]);
  expect(a4.pages.map(page => page.match(/Cola/g).length)).toEqual([2, 21, 1]);
  expect(a4.pages[2]).toMatch(/^Cola 可乐 \$22\.00 case × 24$/);
  expect(a4.text).not.toContain('0.43');

  const letter = await pdfOf({sheet: '5160', price: 'none'});
  expect(letter.size).toEqual([612, 792]);
  expect(letter.pages).toHaveLength(1);
  expect(letter.text).not.toContain('$');
});

test('what cannot be printed is refused by its field', async () => {
  const [shop, other] = await Promise.all([openShop(server), openShop(server)]);
  const productId = shop.product.id;
  const problems = async body =>
    (await refusal(shop.owner.makeLabelsPdf({body}))).fields;

  expect(await problems({items: [{productId, copies: 2001}]})).toEqual({
    items: 'too_many',
  });
  expect(
    await problems({items: [{productId}], sheet: 'L7160', start: 22}),
  ).toEqual({start: 'too_large'});
  expect(await problems({items: [{productId, unit: 'crate'}]})).toEqual({
    'items.0.unit': 'invalid',
  });
  expect(
    await refusal(give(shop.owner, {productId}, {productId: other.product.id})),
  ).toMatchObject({fields: {'items.1.productId': 'not_found'}});
  expect(
    (await shop.owner.getProduct({params: {id: productId}})).barcode,
  ).toBeNull();
});
