import {restDraft} from '@stockslip/core/drafts/derived';
import {draftFigures} from '@stockslip/core/drafts/figures';
import {setMemberCard} from '@stockslip/core/drafts/header';
import {
  addProduct,
  changeLine,
  removeLine,
  restoreLine,
  stepLine,
} from '@stockslip/core/drafts/lines';
import {withEntered, withOwnFigures} from '@stockslip/core/drafts/ownFigures';
import {setTaxIncluded} from '@stockslip/core/drafts/priceKinds';
import {otherLastPrice, priceOrigin} from '@stockslip/core/drafts/prices';
import {requestOf} from '@stockslip/core/drafts/request';
import {draftCodes, joinParts, readCode} from '@stockslip/core/handover/codes';
import {BASE_LIST_IDS} from '@stockslip/core/prices/priceLists';
import {expect, test} from 'vitest';
import {refusal} from '../../support/refusal';
import {sellingPhone} from '../../support/sellingPhone';
import {serverForFile} from '../../support/serverForFile';
import {openShop} from '../../support/shop';

const server = serverForFile();

const CASE = {unit: 'case', factor: '24'};
const typed = (draft, figures) =>
  changeLine(draft, '0', line => withOwnFigures(line, figures));
const totalOf = draft => draftFigures(draft).total;
const termsOf = ({lines: [line]}) =>
  `${+line.price} less ${+line.discount}, ${priceOrigin(line)}`;

/** Cola is 0.99 retail and 0.83 wholesale. The café is on "wholesale less 5%". */
async function colaShop(fields = {}) {
  const shop = await openShop(server);
  const {owner} = shop;
  await shop.configure('sale', {allowNegative: true});
  const cola = await shop.addProduct('Cola', {
    unit: 'can',
    retailPrice: '0.99',
    wholesalePrice: '0.83',
    packs: [CASE],
    ...fields,
  });
  const list = await owner.createPriceList({
    body: {name: 'Cafés', base: 'wholesale', discount: '0.05'},
  });
  const cafe = await owner.createPartner({
    body: {name: 'Café', kind: 'customer', priceListId: list.id},
  });
  const given = (id, prices) => ({
    params: {id},
    body: {prices: prices.map(price => ({productId: cola.id, ...price}))},
  });
  const phone = sellingPhone(shop.sales);

  async function draftFor(partner, qty = '1', unit?) {
    await phone.pull();
    return typed(await phone.add(await phone.start(partner), cola, unit), {
      qty,
    });
  }
  return {
    ...shop,
    cola,
    list,
    cafe,
    phone,
    draftFor,
    terms: async (...asked) => termsOf(await draftFor(...asked)),
    colas: (qty, price, rest = {}) => ({
      productId: cola.id,
      qty,
      price,
      ...rest,
    }),
    setList: (id, ...prices) => owner.setListPrices(given(id, prices)),
    agree: ({id}, ...prices) => owner.setAgreedPrices(given(id, prices)),
    change: body => owner.updateProduct({params: {id: cola.id}, body}),
    send: (draft, rest = {}) =>
      shop.sales.postDocument({
        body: {
          ...requestOf({...draft, warehouse: shop.store, account: shop.till}),
          ...rest,
        },
      }),
  };
}

test('P1 and P2: a list takes its discount off the base price, and a break follows the quantity', async () => {
  const {draftFor, send, cafe, list, setList, sales, cola} = await colaShop();
  expect((await send(await draftFor(cafe, '100'))).total).toBe('78.85');
  expect((await send(await draftFor(null, '100'))).total).toBe('99.00');

  await setList(list.id, {price: '0.75', fromQty: '240'});
  const under = await draftFor(cafe, '239');
  const at = stepLine(under, '0', 1);
  expect([under, at, stepLine(at, '0', -1)].map(totalOf)).toEqual([
    '188.45',
    '180.00',
    '188.45',
  ]);
  expect((await send(await draftFor(cafe, '10', 'case'))).total).toBe('180.00');
  const query = {productId: cola.id, partnerId: cafe.id, unit: 'case'};
  expect(await sales.getPrice({query: {...query, qty: '10'}})).toEqual({
    price: '18.0000',
    discount: '0.000',
    source: 'list',
    taxIncluded: false,
  });

  const [code] = draftCodes(under);
  const received = joinParts([readCode(code, under.owner.companyId)]);
  expect(totalOf(stepLine({...under, ...received}, '0', 1))).toBe('180.00');
});

test('a product’s batches, cases and loose units reach a break together', async () => {
  const shop = await colaShop({dated: true});
  const {cafe, cola, list, phone, draftFor} = shop;
  await shop.setList(list.id, {price: '0.75', fromQty: '240'});
  const pricesOf = ({lines}) => lines.map(line => +line.price);

  const batch = {expiresOn: '2099-01-31', lot: 'B'};
  const can = {unit: 'can', factor: '1'};
  const scanned = addProduct(
    await draftFor(cafe, '239'),
    {lineId: 'B', product: cola, pack: can, batch},
    {source: 'retail'},
  );
  expect(pricesOf(scanned)).toEqual([0.75, 0.75]);
  const removed = removeLine(scanned, 'B');
  expect(totalOf(removed)).toBe('188.45');
  expect(totalOf(restoreLine(removed, scanned, 'B'))).toBe('180.00');

  const cases = await phone.add(await draftFor(cafe, '24'), cola, 'case');
  const nine = withEntered(cases, cases.lines[1], {qty: '9'});
  expect(+nine.price).toBe(18);
  const mixed = changeLine(cases, '1', () => nine);
  expect(pricesOf(mixed)).toEqual([0.75, 18]);
  expect(pricesOf(stepLine(mixed, '0', -1))).toEqual([0.83, 19.92]);
  const chosenLast = await phone.choose(await phone.choose(mixed, null), cafe);
  expect((await shop.send(chosenLast)).total).toBe('180.00');
});

test('P3: a price rise is offered, with what was last paid beside it', async () => {
  const shop = await colaShop({retailPrice: '2.27'});
  await shop.sell(shop.colas('1', '2.27'));
  await shop.change({retailPrice: '2.45'});
  const draft = await shop.draftFor(shop.customer);
  expect(termsOf(draft)).toBe('2.45 less 0, retailPrice');
  expect(otherLastPrice(draft.lines[0])).toBe('2.2700');
});

test('P4: the last price of a can is not that of a case', async () => {
  const packs = [{...CASE, retailPrice: '22'}];
  const shop = await colaShop({retailPrice: '1', packs});
  await shop.sell(shop.colas('1', '1'));
  expect(await shop.terms(shop.customer, '1', 'case')).toBe(
    '22 less 0, retailPrice',
  );
});

test('a typed price comes before an agreed one, that before the list, and a card after each', async () => {
  const packs = [{...CASE, wholesalePrice: '18'}];
  const {terms, agree, cafe, draftFor, phone} = await colaShop({packs});
  const card = {id: 'c', cardNo: '1', holder: '', discount: '0.1'};
  const listed = await draftFor(cafe, '100');
  const carded = setMemberCard(listed, card);
  expect(termsOf(carded)).toBe('0.7885 less 0.1, list');
  expect(termsOf(setMemberCard(carded, null))).toBe('0.83 less 0.05, list');
  expect(termsOf(await phone.choose(listed, null))).toBe(
    '0.99 less 0, retailPrice',
  );
  const own = typed(listed, {price: '0.8'});
  expect(termsOf(own)).toBe('0.8 less 0, typed');
  expect(totalOf(await phone.choose(own, null))).toBe('80.00');

  await agree(cafe, {price: '0.74'});
  expect(await terms(cafe)).toBe('0.74 less 0, agreed');
  // 24 at 0.74 are 17.76, and the list's case is 17.10.
  expect(await terms(cafe, '1', 'case')).toBe('18 less 0.05, list');
  await agree(cafe, {price: '0.70'});
  expect(await terms(cafe, '1', 'case')).toBe('16.8 less 0, agreed');
  await agree(cafe, {price: null});
  expect(await terms(cafe)).toBe('0.83 less 0.05, list');
  const back = await phone.add(await phone.start(cafe, 'sale_return'), {
    id: listed.lines[0].productId,
  });
  expect(termsOf(back)).toBe('0.83 less 0.05, list');
});

test('a break on Retail is for everyone, and never sticks as a last price', async () => {
  const {terms, setList, customer, sell, colas} = await colaShop();
  const {retail} = BASE_LIST_IDS;
  await setList(retail, {price: '0.9', fromQty: '12'});
  expect(await terms(null, '12')).toBe('0.9 less 0, retailPrice');
  await sell(colas('1', '0.95'));
  expect(await terms(customer)).toBe('0.95 less 0, partner');
  expect(await terms(customer, '12')).toBe('0.9 less 0, retailPrice');
  await sell(colas('12', '0.9'));
  expect(await terms(customer)).toBe('0.99 less 0, retailPrice');
  await setList(retail, {price: null, fromQty: '12'});
  expect(await terms(customer, '12')).toBe('0.99 less 0, retailPrice');
});

test('an agreed price that is removed, or a list that is left, does not live on as a last price', async () => {
  const shop = await colaShop();
  const {owner, terms, agree, customer, cafe, colas, draftFor, send} = shop;
  const other = await owner.createPartner({
    body: {name: 'Kiosk', kind: 'customer'},
  });
  await shop.sell(colas('1', '0.95'), {partnerId: other.id});
  await agree(customer, {price: '0.7'});
  for (const partner of [customer, cafe]) await send(await draftFor(partner));

  await shop.phone.pull();
  await agree(customer, {price: null});
  await owner.updatePartner({params: {id: cafe.id}, body: {priceListId: null}});
  for (const partner of [customer, cafe])
    expect(await terms(partner)).toBe('0.99 less 0, retailPrice');
  expect(otherLastPrice((await draftFor(customer)).lines[0])).toBe('0.7000');
  expect(await terms(other)).toBe('0.95 less 0, partner');

  await shop.sell(colas('1', '0.9'));
  expect(await terms(customer)).toBe('0.9 less 0, partner');
});

test('a short delivery keeps its break, but only within its seller’s limit', async () => {
  const {owner, list, cafe, cola, setList, draftFor, send} = await colaShop();
  await setList(list.id, {price: '0.75', fromQty: '240'});
  const short = {
    ...(await draftFor(cafe, '10', 'case')),
    inspection: {mode: 'normal', state: 'partial', inspected: {0: '100'}},
  };

  await owner.updateCompany({body: {priceLimit: '0'}});
  const claim = {pricedFor: [{productId: cola.id, qty: '240'}]};
  expect((await refusal(send(short, claim))).fields).toEqual({
    'lines.0.price': 'below_price_limit',
    'lines.1.price': 'below_price_limit',
  });

  await owner.updateCompany({body: {priceLimit: '0.05'}});
  expect((await send(short, claim)).total).toBe('75.00');
  const rest = restDraft(short, crypto.randomUUID());
  const batched = changeLine(rest, '0', line => ({...line, lot: 'A'}));
  expect(totalOf(batched)).toBe('105.00');
  expect((await send(rest)).total).toBe('105.00');
});

test('Activity marks an order that its seller cuts to less than its break, past the limit', async () => {
  const {owner, sales, list, cafe, store, colas, setList, sell} =
    await colaShop();
  await setList(list.id, {price: '0.75', fromQty: '240'});
  await owner.updateCompany({body: {priceLimit: '0'}});
  async function marksAfter(
    steps,
    {line = colas('240', '0.75'), by = sales} = {},
  ) {
    const body = {kind: 'customer', partnerId: cafe.id, warehouseId: store.id};
    const {id} = await by.createOrder({body: {...body, lines: [line]}});
    for (const step of steps) await step(id);
    return (await owner.listActivity({query: {subjectId: id}})).items[0].marks;
  }
  const deliver = (qty, price?) => orderId =>
    sell(colas(qty, price), {orderId, partnerId: cafe.id}, sales);
  const close = by => id => by.closeOrder({params: {id}, body: {}});
  const lower = qty => id =>
    sales.updateOrder({params: {id}, body: {lines: [colas(qty, '0.75')]}});
  const cases = {line: colas('11', '18', {unit: 'case'})};
  const favour = {line: colas('240', '0.5'), by: owner};

  const marked = ['short_price'];
  expect(await marksAfter([deliver('1'), close(sales)])).toEqual(marked);
  expect(await marksAfter([lower('1')])).toEqual(marked);
  expect(await marksAfter([deliver('239'), close(sales)], cases)).toEqual(
    marked,
  );

  expect(await marksAfter([deliver('240'), close(sales)], cases)).toEqual([]);
  expect(await marksAfter([close(sales)])).toEqual([]);
  expect(await marksAfter([deliver('1', '0.83'), close(sales)])).toEqual([]);
  expect(await marksAfter([deliver('1'), close(owner)])).toEqual([]);
  expect(await marksAfter([deliver('1'), close(sales)], favour)).toEqual([]);
  await owner.updateCompany({body: {priceLimit: '0.05'}});
  expect(await marksAfter([lower('1')])).toEqual([]);
});

test('a customer who is reactivated is not on a list that was deactivated meanwhile', async () => {
  const {owner, list, cafe, terms, draftFor, send} = await colaShop();
  await send(await draftFor(cafe));
  const setActive = active =>
    owner.updatePartner({params: {id: cafe.id}, body: {active}});
  await setActive(false);
  await owner.updatePriceList({params: {id: list.id}, body: {active: false}});
  expect((await owner.listActivity()).items).toContainEqual(
    expect.objectContaining({
      subjectId: cafe.id,
      fields: [expect.objectContaining({field: 'priceListId', after: null})],
    }),
  );

  expect((await setActive(true)).priceListId).toBeNull();
  expect(await terms(cafe)).toBe('0.99 less 0, retailPrice');
});

test('a sale includes tax as its customer’s list does, and every price is converted', async () => {
  const shop = await colaShop({retailPrice: '1.20'});
  const {owner, cafe, list, phone, draftFor, terms} = shop;
  const rate = percent => owner.createTaxRate({body: {name: percent, percent}});
  await shop.change({taxRateId: (await rate('20')).id});
  await shop.setList(list.id, {price: '0.75', fromQty: '240'});

  const walkIn = await draftFor(null, '240');
  const trade = await phone.choose(walkIn, cafe);
  const again = await phone.choose(trade, shop.customer);
  expect(
    [walkIn, trade, again].map(one => [one.taxIncluded, totalOf(one)]),
  ).toEqual([
    [true, '288.00'],
    [false, '216.00'],
    [true, '288.00'],
  ]);
  expect(termsOf(stepLine(setTaxIncluded(trade, true), '0', -1))).toBe(
    '0.996 less 0.05, list',
  );

  await shop.agree(shop.customer, {price: '1.08'});
  const update = body =>
    owner.updatePartner({params: {id: shop.customer.id}, body});
  await update({priceListId: BASE_LIST_IDS.wholesale});
  expect(await terms(shop.customer)).toBe('0.9 less 0, agreed');

  await owner.updateCompany({body: {wholesaleIncludesTax: true}});
  expect(totalOf(await draftFor(cafe, '240'))).toBe('180.00');
});

test('special prices follow a renamed pack, and end with one of another size', async () => {
  const {owner, cola, cafe, agree, change, terms} = await colaShop();
  await agree(cafe, {price: '17', unit: 'case'});
  await change({packs: [{...CASE, unit: 'tray'}]});
  expect(await terms(cafe, '1', 'tray')).toBe('17 less 0, agreed');
  await change({packs: [{unit: 'tray', factor: '12'}]});
  expect(await terms(cafe, '1', 'tray')).toBe('9.96 less 0.05, list');
  const {items} = await owner.listProductPrices({params: {id: cola.id}});
  expect(items).toEqual([]);
});

test('prices are paged, show in Activity, and a bad one stores none', async () => {
  const {owner, sales, list, cafe, cola, setList, agree} = await colaShop();
  const breaks = ['0', '10', '100'].map(fromQty => ({price: '0.7', fromQty}));
  expect(await setList(list.id, ...breaks)).toEqual({changed: 3});
  expect(await setList(list.id, ...breaks)).toEqual({changed: 0});
  await agree(cafe, {price: '0.6'});
  const params = {id: cola.id};
  const first = await sales.listProductPrices({params, query: {limit: 2}});
  const rest = await sales.listProductPrices({
    params,
    query: {cursor: first.next},
  });
  expect(
    [...first.items, ...rest.items].map(one => [one.holderName, +one.fromQty]),
  ).toEqual([
    ['Cafés', 0],
    ['Cafés', 10],
    ['Cafés', 100],
    ['Café', 0],
  ]);
  expect((await owner.listActivity()).items[0]).toMatchObject({
    subject: 'partner',
    fields: [{of: 'Cola · can', before: null, after: '0.6000'}],
  });

  const problemsOf = async call => (await refusal(call)).fields;
  expect(
    await problemsOf(
      agree(cafe, {price: '1'}, {price: '2'}, {price: '3', unit: 'box'}),
    ),
  ).toEqual({'prices.1.productId': 'repeated', 'prices.2.unit': 'invalid'});
  expect(await problemsOf(setList(BASE_LIST_IDS.retail, {price: '1'}))).toEqual(
    {'prices.0.fromQty': 'required'},
  );
  const retire = id =>
    owner.updatePriceList({params: {id}, body: {active: false}});
  expect(await problemsOf(retire(list.id))).toEqual({active: 'list_in_use'});
  expect(await problemsOf(retire(BASE_LIST_IDS.retail))).toEqual({
    active: 'not_allowed',
  });
  const {items} = await owner.listAgreedPrices({params: {id: cafe.id}});
  expect(items).toMatchObject([{price: '0.6000'}]);
});

test('staff may go only so far below the list, unless the sale waited', async () => {
  const shop = await colaShop({packs: [{...CASE, retailPrice: '18'}]});
  const {owner, sales, cafe, customer, colas, draftFor, send} = shop;
  await owner.updateCompany({body: {priceLimit: '0.1'}});
  const below = {'lines.0.price': 'below_price_limit'};
  const at = async figures => typed(await draftFor(cafe), figures);

  // 0.83 less 5% is 0.7885, and a tenth off that is 0.70965.
  await send(await at({price: '0.71'}));
  for (const figures of [{price: '0.70'}, {discount: '0.15'}])
    expect((await refusal(send(await at(figures)))).fields).toEqual(below);

  await send(await at({price: '0.70'}), {waitedSeconds: 60});
  const [event] = (await owner.listActivity()).items;
  expect(event.marks).toContain('waited_price');

  // A correction goes by its own wait, and not by that of the sale which it replaces.
  const corrects = async header => {
    const wrong = await shop.sell(colas('1', '0.99'), header, sales);
    return {replacesId: (await shop.void(wrong)).id};
  };
  const cheap = header => shop.sell(colas('1', '0.5'), header, sales);
  const ofOneThatWaited = cheap(await corrects({waitedSeconds: 60}));
  expect((await refusal(ofOneThatWaited)).fields).toEqual(below);
  await cheap({...(await corrects({})), waitedSeconds: 60});
  const [correction] = (await owner.listActivity()).items;
  expect(correction.marks).toContain('waited_price');

  // The owner's favour is no new floor, and so is not offered to the seller.
  await shop.sell(colas('1', '0.5'));
  expect(await shop.terms(customer)).toBe('0.99 less 0, retailPrice');
  const favour = shop.sell(colas('1', '0.5'), {}, sales);
  expect((await refusal(favour)).fields).toEqual(below);
  await shop.sell(colas('6', '18', {priceFactor: '24'}), {}, sales);

  const body = {cardNo: '1', holder: 'Ana', discount: '0.3'};
  expect((await refusal(sales.createMemberCard({body}))).fields).toEqual({
    discount: 'below_price_limit',
  });
  const card = await owner.createMemberCard({body});
  await send(setMemberCard(await draftFor(cafe, '10'), card));
});
