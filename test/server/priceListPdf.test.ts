import {BASE_LIST_IDS} from '@stockslip/core/prices/priceLists';
import {beforeAll, expect, test} from 'vitest';
import {readPdf} from '../support/pdf';
import {refusal} from '../support/refusal';
import {serverForFile} from '../support/serverForFile';
import {openShop} from '../support/shop';
import {openTaxedShop} from '../support/taxedShop';

const server = serverForFile();
beforeAll(() => void server.clock.set('2027-03-15T12:00:00Z'));

const textOf = async pdf => (await readPdf(await pdf)).text;

test('a customer’s prices are those of a sale, by group, with packs and breaks and no cost', async () => {
  const shop = await openTaxedShop(server);
  const {owner, sales, customer} = shop;
  const group = (name, parentId?) =>
    owner.createProductGroup({body: {name, parentId}});
  const drinks = await group('Drinks');
  const cola = await shop.addProduct('Cola', {
    code: 'C1',
    unit: 'can',
    groupId: (await group('Soft', drinks.id)).id,
    taxRateId: shop.standard.id,
    costPrice: '0.6137',
    retailPrice: '0.99',
    wholesalePrice: '0.83',
    packs: [{unit: 'case', factor: '24'}],
  });
  const rice = await shop.addProduct('Rice', {
    code: 'R1',
    wholesalePrice: '10',
  });
  const gone = await shop.addProduct('Gone', {wholesalePrice: '1'});
  await owner.updateProduct({params: {id: gone.id}, body: {active: false}});
  const list = await owner.createPriceList({
    body: {name: 'Cafés', base: 'wholesale', discount: '0.05'},
  });
  const params = {id: customer.id};
  await owner.setListPrices({
    params: {id: list.id},
    body: {prices: [{productId: cola.id, price: '0.75', fromQty: '250'}]},
  });
  await owner.setAgreedPrices({
    params,
    body: {prices: [{productId: rice.id, price: '9'}]},
  });
  await owner.updatePartner({
    params,
    body: {priceListId: list.id, email: 'harbour@example.com'},
  });

  // 250 cans are reached by 11 cases. Tea has no price.
  const COLA =
    'CODE DRINKS › SOFT UNIT QUANTITY PRICE TAX C1 Cola can can case × 24 case × 24 250+ 11+ 0.7885 0.75 18.924 18.00 20%';
  const query = {locale: 'en-GB'};
  const theirs = await textOf(sales.getCustomerPricesPdf({params, query}));
  expect(theirs).toContain('Price list 15 Mar 2027 PREPARED FOR Harbour Café');
  expect(theirs).toContain(
    `Tax is added to them, at the rate shown. ${COLA} CODE OTHER PRODUCTS UNIT QUANTITY PRICE TAX R1 Rice each 9.00`,
  );
  expect(theirs).not.toMatch(/Tea|Gone|0\.61|Cafés/);
  expect(
    await sales.getPrice({
      query: {
        productId: cola.id,
        partnerId: customer.id,
        unit: 'case',
        qty: '11',
      },
    }),
  ).toMatchObject({price: '18.0000', discount: '0.000', taxIncluded: false});

  const ofList = (id, more = {}) =>
    textOf(owner.getPriceListPdf({params: {id}, query: more}));
  expect(await ofList(list.id)).toContain('R1 Rice each 9.50');
  expect(await ofList(list.id, {groupId: drinks.id})).not.toContain('Rice');
  expect(await ofList(BASE_LIST_IDS.retail, {language: 'es'})).toMatch(
    /Lista de precios Minorista .* incluyen .* can case × 24 0,99 23,76/,
  );

  await sales.mailCustomerPrices({params, body: query});
  const {to, attachments} = server.mailbox.messages.at(-1);
  expect(to).toBe('harbour@example.com');
  expect(attachments[0].filename).toBe('Price list 15 Mar 2027.pdf');
});

test('a shop with no tax or breaks prints neither, and a last price is no offer', async () => {
  const shop = await openShop(server);
  await shop.owner.updateProduct({
    params: {id: shop.product.id},
    body: {retailPrice: '8'},
  });
  await shop.buy(shop.line('5', '5'));
  await shop.sell(shop.line('1', '7'));
  const text = await textOf(
    shop.owner.getCustomerPricesPdf({params: {id: shop.customer.id}}),
  );
  expect(text).toContain('CODE ITEM UNIT PRICE Tea Tea each 8.00');
  expect(text).not.toMatch(/tax/i);
});

test('a supplier, an unknown list and too many products are refused', async () => {
  const {owner, supplier, product} = await openShop(server);
  const params = {id: supplier.id};
  expect(await refusal(owner.getCustomerPricesPdf({params}))).toMatchObject({
    fields: {id: 'wrong_kind'},
  });
  expect(await refusal(owner.getPriceListPdf({params}))).toMatchObject({
    code: 'not_found',
  });

  const packs = [2, 3, 4, 5, 6].map(n => ({unit: `x${n}`, factor: `${n}`}));
  async function refusalWith(from, to) {
    await server.sql(
      `insert into products (company_id, code, name, unit, retail_price, packs, sort_name, search)
       select company_id, n, n, unit, 1, $2, n, n from products, generate_series($3::int, $4::int) n where id = $1`,
      [product.id, JSON.stringify(packs), from, to],
    );
    return refusal(owner.getPriceListPdf({params: {id: BASE_LIST_IDS.retail}}));
  }
  expect(await refusalWith(1, 3334)).toMatchObject({
    code: 'price_list_too_long',
    limit: 20_000,
  });
  expect(await refusalWith(3335, 5000)).toMatchObject({
    code: 'price_list_too_long',
    limit: 5000,
  });
});
