// A wholesaler's price lists, and what they must come to. The expected prices share no code with the product.
import {setMemberCard} from '@stockslip/core/drafts/header';
import {requestOf} from '@stockslip/core/drafts/request';
import {linesBelowLimit} from '@stockslip/core/prices/priceLimit';
import {findUnit} from '@stockslip/core/records/packs';
import {expect} from 'vitest';
import {
  ratedRecordsOf,
  saleOf,
} from '../../../app/src/features/drafts/repricing';

const RETAIL = '00000000-0000-4000-8000-000000000001';

/** No story changes its prices, packs or rate. */
export const TEA = {
  name: 'tea',
  code: 'tea',
  unit: 'box',
  costPrice: '0.5',
  retailPrice: '0.99',
  wholesalePrice: '0.83',
  packs: [
    {unit: 'case', factor: '24', retailPrice: '22', wholesalePrice: '18.5'},
    {unit: 'six', factor: '6'},
  ],
};

/** The café is on "wholesale less 5%", the hotel has agreed prices, and everyone gets a break. Cola has some of each too. */
export async function setUpPrices(owner, [tea, cola], [cafe, hotel]) {
  const prices = (id, ...list) => ({
    params: {id},
    body: {
      prices: list.flatMap(price => [
        {...price, productId: tea.id},
        {...price, productId: cola.id, fromQty: price.fromQty && '5'},
      ]),
    },
  });
  const list = await owner.createPriceList({
    body: {name: 'trade', base: 'wholesale', discount: '0.05'},
  });
  await owner.updatePartner({
    params: {id: cafe.id},
    body: {priceListId: list.id},
  });
  await owner.setListPrices(prices(RETAIL, {price: '0.9', fromQty: '48'}));
  await owner.setListPrices(prices(list.id, {price: '0.72', fromQty: '120'}));
  await owner.setAgreedPrices(
    prices(
      hotel.id,
      {price: '0.74', taxIncluded: false},
      {price: '0.6', fromQty: '100', taxIncluded: false},
    ),
  );
  await owner.updateCompany({body: {priceLimit: '0.1'}});
}

/** What a pack of tea costs before tax and any card, when the line comes to so many boxes. */
function teaPrice(customer, size, boxes, taxOnTop) {
  const retail = (size === 24 ? 22 : 0.99 * size) / taxOnTop;
  const wholesale = size === 24 ? 18.5 : 0.83 * size;
  const from = (least, price) => (boxes >= least ? price * size : Infinity);
  if (customer === 'cafe') return Math.min(from(120, 0.72), wholesale * 0.95);
  if (customer === 'hotel') return Math.min(from(100, 0.6), 0.74 * size);
  return Math.min(from(48, 0.9 / taxOnTop), retail);
}

/** Sells tea in steps of any order, each of which must leave the line at the customer's price. */
export async function sellTea(shop) {
  const {dice, partners, cards, rates} = shop;
  const editor = await (await shop.phoneFor('sale')).open({type: 'sale'});
  const tea = await editor.phone.catalogue.product(shop.tea.id);
  const anyPack = () => findUnit(tea, dice.one(['box', 'six', 'case']));
  const line = await editor.scan(tea, anyPack());
  const steps = [
    () => editor.choosePartner(dice.one([null, ...partners.slice(0, 2)])),
    () => editor.chooseUnit(line, tea, anyPack()),
    () =>
      editor.type(line, {qty: dice.one(['1', '2', '5', '17', '47', '120'])}),
    () =>
      editor.edit(draft => setMemberCard(draft, dice.one([null, ...cards]))),
  ];
  for (let left = 8; left > 0; left--) {
    await dice.one(steps)();
    const {partner, memberCard, taxIncluded, lines} = editor.draft();
    const [{qty, factor, price, discount, taxRate}] = lines;
    const taxInPrice = taxIncluded ? Number(taxRate?.percent ?? 0) / 100 : 0;
    expect(
      (price * (1 - discount)) / (1 + taxInPrice),
      JSON.stringify([partner, memberCard, taxIncluded, lines]),
    ).toBeCloseTo(
      teaPrice(partner?.name, +factor, qty * factor, rates[0] ? 1.21 : 1) *
        (1 - (memberCard?.discount ?? 0)),
      2.5,
    );
  }
  await shop.post(editor);
  shop.note('tea sold');
}

/**
 * Raises each line that the phone finds beyond the seller's limit to the lowest that it names.
 * The server must refuse the same lines, and none may be as the app filled it in.
 */
export async function keepWithinLimit(shop, {phone, draft, type}) {
  if (draft().type !== 'sale') return;
  const {products, pricing} = await phone.dispatch(
    ratedRecordsOf(draft(), phone.catalogue),
  );
  const sale = saleOf(draft());
  const below = [...linesBelowLimit(sale, products, () => pricing)];
  if (below.length === 0) return;

  const body = requestOf(draft());
  if (phone.hasSignal() && !draft().ordering) {
    const {fields} = await phone
      .ask('postDocument', {body})
      .catch(error => error);
    expect(fields, JSON.stringify(body)).toEqual(
      Object.fromEntries(
        below.map(([at]) => [`lines.${at}.price`, 'below_price_limit']),
      ),
    );
  }
  const {lines, inspection} = draft();
  for (const [at, lowest] of below) {
    const {id, productId, factor, priceFactor} = sale.lines[at];
    // The loose units of a broken pack are posted as a line that the draft lacks.
    const like = lines.filter(
      line =>
        line.productId === productId && line.factor === (priceFactor ?? factor),
    );
    const own = lines.filter(line => line.id === id);
    for (const line of own.length > 0 ? own : like) {
      const isByHand =
        line.priceTyped || line.discountedByHand || line.listPrice === null;
      expect(isByHand || inspection, JSON.stringify(line)).toBeTruthy();
      await type(line, {price: lowest, discount: '0'});
    }
  }
  shop.note('raised to the limit');
}
