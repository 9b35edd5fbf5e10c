// What happens in a working day. A move that finds nothing to work on does nothing.
import {namedOf} from '@stockslip/core/drafts/draft';
import {usualRate} from '@stockslip/core/drafts/lineRates';
import {putMoneyLine} from '@stockslip/core/drafts/lines';
import {
  debtToSettle,
  nextMoneyLine,
  setRoundOff,
} from '@stockslip/core/drafts/settling';
import {dec, isZero, ONE, sum} from '@stockslip/core/numbers/decimal';
import {basePack, unitsOf} from '@stockslip/core/records/packs';
import {isLimitedToPurchases} from '@stockslip/core/returns/unlinked';
import {fillFromBooks} from '../../../app/src/features/drafts/countBooks';
import {pricingFor} from '../../../app/src/features/drafts/repricing';
import {qtyIn} from '../../../app/src/sync/stockLevels';
import {keepWithinLimit} from './prices';
import {
  addGoods,
  anyPartner,
  anyProduct,
  choosePlace,
  figure,
  someOf,
  varyTax,
  writeBill,
  writeReturn,
} from './trading';
import {WHOLESALE_MOVES} from './wholesaleMoves';

/** Goods that have come back on a return that still waits are neither returned again nor voided. */
function anyDocument({dice, standing, phones}, suits) {
  const spokenFor = phones
    .flatMap(phone => phone.drafts())
    .map(draft => draft.waitingSince && draft.source?.id);
  return dice.one(
    [...standing.values()].filter(
      one => suits(one) && !spokenFor.includes(one.id),
    ),
  );
}

const ofType =
  (...types) =>
  ({type}) =>
    types.includes(type);

const bill = type => async shop => {
  const editor = await writeBill(shop, type);
  const {rest} = await shop.post(editor);
  if (!rest) return;
  const later = editor.phone.reopen(rest);
  later.set({});
  await keepWithinLimit(shop, later);
  await shop.post(later);
};

async function takeBack(shop) {
  const source = anyDocument(shop, ofType('sale', 'purchase'));
  const editor =
    source && (await writeReturn(shop, source, {mayBeDamaged: true}));
  if (!editor) return;
  if (shop.dice.chance(0.4)) editor.set({paid: 'full'});
  await shop.post(editor);
}

async function takeBackWithNoLink(shop) {
  const {dice} = shop;
  const sale = anyDocument(shop, ofType('sale'));
  const phone = await shop.phoneFor('sale_return');
  if (!sale || !phone.hasSignal()) return;
  const {productId} = dice.one(sale.lines);
  const partner = shop.partners.find(({id}) => id === sale.partnerId);
  const {bought} = await phone.ask('getBought', {
    query: {productId, partnerId: partner?.id},
  });
  const product = await phone.catalogue.product(productId);
  const pack = dice.one(unitsOf(product));
  const qty = someOf(dice, dec(bought.qty).div(pack.factor));
  if (isZero(qty)) return;

  const editor = await phone.open({type: 'sale_return', partner});
  varyTax(shop, editor);
  await editor.type(await editor.scan(product, pack), {qty});
  await shop.post(editor);
}

/** The owner raises a product's minimum above what is held, and someone taps Reorder. */
async function reorder(shop) {
  const {dice, asOwner} = shop;
  const phone = await shop.phoneFor('purchase');
  if (!phone.hasSignal()) return;
  const product = await anyProduct(shop, phone);
  const setMinimum = minStock =>
    asOwner('updateProduct', {params: {id: product.id}, body: {minStock}});
  await setMinimum(
    dec(qtyIn(product.stock))
      .plus(figure(dice, 90, 1))
      .toFixed(),
  );
  const {items} = await phone.ask('listReorders');
  await setMinimum(null);
  // What is on order may cover it.
  if (items.length === 0 && shop.orderIds.length > 0) return;
  const [{partnerId, lines}] = items;
  const editor = await phone.open({
    type: 'purchase',
    priceSource: 'last',
    partner: shop.partners.find(({id}) => id === partnerId),
    lines: lines.map(({unit, qty}) => ({product, unit, qty})),
  });
  await shop.post(editor);
}

const moveGoods = seed => async shop => {
  const editor = await (await shop.phoneFor(seed.type)).open(seed);
  await addGoods(shop, editor);
  await shop.post(editor);
};

async function count(shop) {
  const {dice} = shop;
  const phone = await shop.phoneFor('count');
  const editor = await phone.open({type: 'count'});
  const product = await anyProduct(shop, phone);
  if (dice.chance(0.5))
    await phone.dispatch(
      fillFromBooks(editor.draft().id, 'books', phone.catalogue),
    );
  const loose = await editor.scan(product, basePack(product));
  await editor.type(loose, {
    qty: dec(loose.bookQty)
      .minus(figure(dice, 5, 1))
      .toFixed(),
  });
  await editor.scan(product, dice.one(unitsOf(product)));
  if (phone.hasSignal()) await choosePlace(shop, editor);
  await shop.post(editor);
}

/** Within a day's limit. Not with outages, since it is held to the debt as it is on arrival. */
function mayRoundOff({hasOutages, standing, today}, partner, cents) {
  const todays = [...standing.values()]
    .filter(ofType('receipt'))
    .filter(one => one.partnerId === partner.id && one.date === today());
  return (
    !hasOutages &&
    sum(todays, one => one.waived)
      .plus(cents)
      .lte(ONE)
  );
}

const settle = type => async shop => {
  const phone = await shop.phoneFor(type);
  const partner = await phone.catalogue.partner(anyPartner(shop, type).id);
  const editor = await phone.open({type, partner});
  const line = nextMoneyLine(editor.draft(), 'debt', partner);
  if (isZero(line.amount)) return;
  editor.edit(draft => putMoneyLine(draft, line));
  const cents = dec(line.amount).mod(ONE);
  if (
    ONE.lt(line.amount) &&
    mayRoundOff(shop, partner, cents) &&
    shop.dice.chance(0.6)
  )
    editor.edit(draft => setRoundOff(draft, cents.toFixed(), partner));
  await shop.post(editor);
};

/** An expense or other income, whose partner is chosen last. */
const byCategory = (type, kind) => async shop => {
  const {dice} = shop;
  const phone = await shop.phoneFor(type);
  const editor = await phone.open({type});
  const {tax} = await phone.dispatch(
    pricingFor(editor.draft(), [], phone.catalogue),
  );
  const categories = phone.catalogue
    .lists()
    .categories.filter(one => one.kind === kind);
  const taxed = categories.find(one => one.taxRateId) ?? categories[0];
  for (const [at, category] of [taxed, dice.one(categories)].entries())
    editor.edit(draft =>
      putMoneyLine(draft, {
        ...nextMoneyLine(draft, String(at), null),
        amount: figure(dice, 90, 2),
        category: namedOf(category),
        taxRate: usualRate(tax, category),
      }),
    );
  if (dice.chance(0.5)) await editor.choosePartner(anyPartner(shop, type));
  varyTax(shop, editor);
  await shop.post(editor);
};

async function postCopy(shop, {id, type, sourceId, partnerId, total, waived}) {
  const phone = await shop.phoneFor(type);
  // What was bought may have come back or been voided since, and then it takes the owner.
  if (isLimitedToPurchases({type, sourceId}, phone.staff.roles)) return;
  if (!phone.hasSignal()) return;
  const editor = await phone.open({
    copyOf: await phone.ask('getDocument', {params: {id}}),
  });
  if (editor.draft().moneyLines.length > 0 && !isZero(waived)) {
    const debt = debtToSettle(
      editor.draft(),
      await phone.catalogue.partner(partnerId),
    );
    if (debt.minus(total).lt(waived)) editor.set({waived: '0'});
  }
  if (type === 'sale' && !editor.draft().delivers && shop.dice.chance(0.3)) {
    const product = await anyProduct(shop, phone);
    await editor.scan(product, shop.dice.one(unitsOf(product)));
  }
  await keepWithinLimit(shop, editor);
  await shop.post(editor);
}

/** Not of a return or a settlement, which may have left nothing to do again. */
async function copy(shop) {
  const document = anyDocument(
    shop,
    ofType('sale', 'purchase', 'transfer', 'count'),
  );
  if (document) await postCopy(shop, document);
}

export async function voidAndMaybeCorrect(shop, document) {
  await shop.asOwner('voidDocument', {params: {id: document.id}, body: {}});
  shop.standing.delete(document.id);
  if (shop.dice.chance(0.7)) await postCopy(shop, document);
}

async function correct(shop) {
  const sources = [...shop.standing.values()].map(one => one.sourceId);
  const document = anyDocument(shop, ({id}) => !sources.includes(id));
  if (document) await voidAndMaybeCorrect(shop, document);
}

export async function resizePack(
  {dice, products, services, asOwner},
  {id} = dice.one(products),
) {
  const packs = [...products, ...services]
    .find(product => product.id === id)
    .packs.map(pack => ({
      ...pack,
      factor: dec(pack.factor)
        .times(dice.one(['0.5', '1', '1.25']))
        .toFixed(3),
    }))
    .filter(() => dice.chance(0.9));
  await asOwner('updateProduct', {params: {id}, body: {packs}});
}

const changePrice = ({dice, products, asOwner}) =>
  asOwner('updateProduct', {
    params: {id: dice.one(products).id},
    body: {retailPrice: figure(dice, 2, 2)},
  });

const changeRate = ({dice, products, rates, asOwner}) =>
  asOwner('updateProduct', {
    params: {id: dice.one(products).id},
    body: {taxRateId: dice.one(rates)?.id ?? null},
  });

const MOVES = [
  ...Array(5).fill(bill('sale')),
  ...Array(2).fill(bill('purchase')),
  ...Array(3).fill(takeBack),
  ...Array(2).fill([count, copy, correct, takeBackWithNoLink]).flat(),
  moveGoods({type: 'transfer'}),
  moveGoods({type: 'write_off', reason: 'lost'}),
  reorder,
  settle('receipt'),
  settle('payment'),
  resizePack,
  changePrice,
  changeRate,
  byCategory('cash_expense', 'expense'),
  byCategory('general_expense', 'expense'),
  byCategory('receipt', 'income'),
];

export const makeAMove = shop =>
  shop.dice.one(MOVES.concat(shop.wholesale ? WHOLESALE_MOVES : []))(shop);
