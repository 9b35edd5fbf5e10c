// How staff fill in sales, purchases and returns. They choose only what the rules allow them.
import {shiftDay} from '@stockslip/core/dates/calendar';
import {hasField} from '@stockslip/core/documents/types';
import {
  byCard,
  inFull,
  leftToPay,
  restBy,
  withPaid,
} from '@stockslip/core/drafts/checkout';
import {markDamaged} from '@stockslip/core/drafts/damaged';
import {returnTypeOf} from '@stockslip/core/drafts/derived';
import {namedOf} from '@stockslip/core/drafts/draft';
import {
  draftFigures,
  isPaidInFull,
  setStatedTaxes,
} from '@stockslip/core/drafts/figures';
import {setDate, setMemberCard} from '@stockslip/core/drafts/header';
import {goodsAmong, orderedUnits} from '@stockslip/core/drafts/inspection';
import {removeLine} from '@stockslip/core/drafts/lines';
import {setTaxIncluded} from '@stockslip/core/drafts/priceKinds';
import {linkReturn, unitsFor} from '@stockslip/core/drafts/returns';
import {countTyped} from '@stockslip/core/inspection/counting';
import {finishInspection, withMode} from '@stockslip/core/inspection/progress';
import {dec, fixed, isZero} from '@stockslip/core/numbers/decimal';
import {basePack, unitsOf} from '@stockslip/core/records/packs';
import {keepWithinLimit} from './prices';

const DOWN = 0;

export const figure = (dice, most, places) =>
  dec(`${1 + dice.below(most * 10 ** places)}e-${places}`).toFixed();

/** Some of a quantity, mostly a whole number. It may be 0. */
export function someOf(dice, qty) {
  const part = dec(qty).times(dice.one(['0.2', '0.3334', '0.5', '0.9', '1']));
  const whole = part.round(0, DOWN);
  return (
    isZero(whole) || dice.chance(0.3) ? part.round(3, DOWN) : whole
  ).toFixed();
}

export const anyProduct = ({dice, products}, {catalogue}) =>
  catalogue.product(dice.one(products).id);

export function anyPartner({dice, partners}, type) {
  const other = /sale|receipt/.test(type) ? 'supplier' : 'customer';
  return dice.one(partners.filter(({kind}) => kind !== other));
}

/** Now and then another warehouse, or an earlier day. */
export async function choosePlace({dice, today}, {phone, move}) {
  if (dice.chance(0.3)) {
    const warehouse = namedOf(dice.one(phone.catalogue.lists().warehouses));
    await move(draft => ({...draft, warehouse}));
  }
  if (dice.chance(0.15)) {
    const day = shiftDay(today(), -dice.below(3));
    await move(draft => setDate(draft, day));
  }
}

export async function addGoods(shop, editor) {
  const {dice} = shop;
  const product = await anyProduct(shop, editor.phone);
  const line = await editor.scan(product, dice.one(unitsOf(product)));
  if (dice.chance(0.15))
    await editor.chooseUnit(line, product, dice.one(unitsOf(product)));
  await editor.type(line, {qty: figure(dice, 7, dice.one([0, 0, 1, 3]))});
  return line;
}

function inspectPart(dice, {draft, set}) {
  set({inspection: withMode(null, 'partial')});
  for (const line of goodsAmong(draft().lines)) {
    const found = dec(someOf(dice, orderedUnits(line)));
    set({inspection: countTyped(draft(), line, found).inspection});
  }
  set({inspection: finishInspection(draft())});
}

/** Now and then prices of the other kind, and a supplier whose tax is a cent less. */
export function varyTax({dice, rates}, {draft, edit}) {
  if (rates.length === 0) return;
  if (dice.chance(0.35)) edit(now => setTaxIncluded(now, !now.taxIncluded));
  const rate = dice.one(draftFigures(draft()).taxes);
  if (
    !hasField(draft().type, 'taxes') ||
    draft().ordering ||
    !rate ||
    isZero(rate.tax)
  )
    return;
  const stated = {[rate.taxRateId]: dec(rate.tax).minus('0.01').toFixed()};
  if (dice.chance(0.5)) edit(now => setStatedTaxes(now, stated));
}

/** Pays a part by card or by bank, and hands over a note for the rest. */
async function payInParts(shop, {phone, draft, edit}) {
  const {dice} = shop;
  const {accounts} = phone.catalogue.lists();
  const [till, bank] = [true, false].map(cash =>
    accounts.find(one => one.cash === cash),
  );
  const typePart = () =>
    edit(now =>
      withPaid(now, fixed(leftToPay(now).times('0.3'), 'amount'), accounts),
    );
  const {type, memberCard} = draft();
  if (memberCard && phone.hasSignal() && dice.chance(0.6)) {
    const {id, holder, balance} = await phone.ask('getMemberCard', {
      params: {id: memberCard.id},
    });
    if (dice.chance(0.7)) typePart();
    edit(now => byCard(now, {id, name: holder, balance}));
    shop.note('paid by card');
  }
  if (dice.chance(0.5)) {
    edit(now => ({...now, account: namedOf(bank)}));
    typePart();
    edit(now => inFull(restBy(now, till)));
  }
  const isCashDue =
    draft().account.id === till.id && !isZero(leftToPay(draft()));
  if (type === 'sale' && isCashDue && dice.chance(0.5))
    edit(now => withPaid(now, leftToPay(now).plus('5').toFixed(0), accounts));
}

export async function checkOut(shop, editor) {
  const {dice} = shop;
  const {draft, set} = editor;
  const {total} = draftFigures(draft());
  if (dice.chance(0.4)) set({waived: dec(total).mod('1').toFixed()});
  if (draft().partner) {
    const part = fixed(dec(draftFigures(draft()).owed).times('0.4'), 'amount');
    set({paid: dice.one([null, 'full', part])});
  }
  if (shop.wholesale && isPaidInFull(draft())) await payInParts(shop, editor);
}

/** A sale or purchase, ready to post, or the order for one. */
export async function writeBill(shop, type, seed = {}) {
  const {dice} = shop;
  const editor = await (await shop.phoneFor(type)).open({type, ...seed});
  const addLine = async () => {
    const line = await addGoods(shop, editor);
    if (dice.chance(0.2))
      await editor.type(line, {price: figure(dice, 30, dice.one([2, 4]))});
    if (dice.chance(0.25))
      await editor.type(line, {
        discount: dice.one(['0.05', '0.333', '0.5', '1']),
      });
    if (shop.rates.length > 0 && dice.chance(0.15))
      await editor.chooseRate(line, dice.one([...shop.rates, null]));
    varyTax(shop, editor);
  };
  const chooseParties = async () => {
    if (dice.chance(0.45)) await editor.choosePartner(anyPartner(shop, type));
    if (type !== 'sale' || seed.asOrder || dice.chance(0.6)) return;
    const card = dice.one([...shop.cards, null]);
    editor.edit(draft => setMemberCard(draft, card));
  };

  await chooseParties();
  for (let lines = 1 + dice.below(4); lines > 0; lines--) await addLine();
  for (const service of shop.services)
    if (dice.chance(0.3)) await editor.scan(service, basePack(service));
  await chooseParties();
  if (!seed.asOrder) {
    await choosePlace(shop, editor);
    if (dice.chance(0.25)) inspectPart(dice, editor);
  }
  await keepWithinLimit(shop, editor);
  if (!seed.asOrder) await checkOut(shop, editor);
  return editor;
}

/** The ways to a linked return. The last takes back all that is left. */
const WAYS_TO_RETURN = [
  async function cutDown({dice}, phone, source) {
    const editor = await phone.open({returnOf: source});
    for (const line of editor.draft().lines) {
      const product = await phone.catalogue.product(line.productId);
      const pack = dice.one(unitsFor(editor.draft(), line, product));
      const qty = someOf(
        dice,
        dec(line.qty).times(line.factor).div(pack.factor),
      );
      if (isZero(qty) || dice.chance(0.3))
        editor.edit(draft => removeLine(draft, line.id));
      else {
        await editor.chooseUnit(line, product, pack);
        await editor.type(line, {qty});
      }
    }
    return editor;
  },

  async function scanBack({dice}, phone, source) {
    const editor = await phone.open({returnOf: source});
    const {lines} = editor.draft();
    for (const {id} of lines) editor.edit(draft => removeLine(draft, id));
    for (const {productId} of [...lines, ...lines].filter(() =>
      dice.chance(0.6),
    )) {
      const product = await phone.catalogue.product(productId);
      await editor.scan(product, dice.one(unitsOf(product)));
    }
    return editor;
  },

  async function linkAfterwards({dice}, phone, source) {
    const whole = await phone.grow({returnOf: source});
    const editor = await phone.open({type: whole.type});
    const left = dice.one(whole.lines);
    const qty = left ? someOf(dice, orderedUnits(left)) : '0';
    if (!isZero(qty)) {
      const product = await phone.catalogue.product(left.productId);
      await editor.type(await editor.scan(product, basePack(product)), {qty});
    }
    editor.edit(draft => linkReturn(draft, whole));
    return editor;
  },

  (_shop, phone, source) => phone.open({returnOf: source}),
];

/** A return of some or all of what a document has left, if that comes to any goods. It takes a signal. */
export async function writeReturn(shop, source, {mayBeDamaged = false} = {}) {
  const phone = await shop.phoneFor(returnTypeOf(source.type));
  if (!phone.hasSignal()) return undefined;
  const editor = await shop.dice.one(WAYS_TO_RETURN)(shop, phone, source);
  const {type, lines} = editor.draft();
  if (lines.length === 0) return undefined;
  if (mayBeDamaged && type === 'sale_return' && shop.dice.chance(0.3)) {
    const {id, qty} = shop.dice.one(lines);
    const damaged = someOf(shop.dice, qty);
    if (!isZero(damaged))
      editor.edit(draft => markDamaged(draft, new Map([[id, damaged]])));
  }
  return editor;
}
