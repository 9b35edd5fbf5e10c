// What only a wholesaler's day has: cards, named bills and orders.
import {tickBills} from '@stockslip/core/drafts/bills';
import {draftFigures} from '@stockslip/core/drafts/figures';
import {dec, isZero} from '@stockslip/core/numbers/decimal';
import {expect} from 'vitest';
import {sellTea} from './prices';
import {anyPartner, checkOut, figure, someOf, writeBill} from './trading';

async function topUp(shop) {
  const {dice, cards} = shop;
  const phone = await shop.phoneFor('sale');
  const {id, holder: name} = dice.one(cards);
  const amount = figure(dice, 50, 2);
  await shop.post(
    await phone.open({type: 'receipt', card: {id, name}, amount}),
  );
}

/** The bills that a receipt or payment ticks must be settled by it, and no others. */
const payBills = type => async shop => {
  const {dice, hasOutages} = shop;
  const phone = await shop.phoneFor(type);
  if (!phone.hasSignal()) return;
  const partner = anyPartner(shop, type);
  const side = type === 'receipt' ? 'receivable' : 'payable';
  const openBills = async () =>
    (await shop.owner.listOpenBills({params: {id: partner.id}, query: {side}}))
      .items;
  const before = await openBills();
  const ticked = before.filter(
    bill => /sale$|purchase$|expense/.test(bill.type) && dice.chance(0.5),
  );
  if (ticked.length === 0) return;

  const editor = await phone.open({type, partner});
  editor.edit(draft => tickBills(draft, ticked, 'bills'));
  await shop.post(editor);
  if (hasOutages) return;
  expect(await openBills()).toEqual(
    before.filter(bill => !ticked.includes(bill)),
  );
  shop.note('bills ticked');
};

async function writeOrder(shop) {
  if (shop.hasOutages) return;
  const type = shop.dice.one(['sale', 'purchase']);
  const {phone, draft} = await writeBill(shop, type, {
    asOrder: true,
    partner: anyPartner(shop, type),
  });
  const {total, taxes} = draftFigures(draft());
  const outcome = await phone.post(draft());
  expect(outcome).toMatchObject({kind: 'ordered', order: {total, taxes}});
  shop.orderIds.push(outcome.order.id);
}

/** A keeper may deliver either kind. All of an order at once must come to its total. */
async function deliver(shop) {
  const {dice, orderIds} = shop;
  if (orderIds.length === 0) return;
  const params = {id: dice.one(orderIds.slice(-2))};
  const order = await shop.owner.getOrder({params});
  if (order.status !== 'open') return;
  const phone = await shop.phoneFor(
    order.kind === 'customer' && dice.chance(0.5) ? 'sale' : 'purchase',
  );
  const isAll = dice.chance(0.5);
  const unitsOf = ({leftUnits, service}) =>
    isAll || service ? leftUnits : dec(someOf(dice, leftUnits));
  const editor = await phone.open({deliver: order, unitsOf});
  if (editor.draft().lines.every(line => line.service)) return;
  await checkOut(shop, editor);
  const {document} = await shop.post(editor);
  shop.note('delivered');
  if (!isAll) return;
  expect(await shop.owner.getOrder({params})).toMatchObject({status: 'done'});
  if (order.lines.every(line => isZero(line.deliveredUnits)))
    expect(document.total, JSON.stringify([order, document])).toBe(order.total);
}

export const WHOLESALE_MOVES = [
  ...Array(3).fill([sellTea, deliver]).flat(),
  ...Array(2)
    .fill([writeOrder, payBills('receipt')])
    .flat(),
  payBills('payment'),
  topUp,
];
