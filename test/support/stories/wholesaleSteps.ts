import type {DocumentRequest} from '@stockslip/core/documents/input';
import {bodies, bought, settle, sold} from './bodies';
import type {Choose} from './chooser';
import {idOf, type Step} from './steps';
import {deliveryOf, editOf, orderFor, withBatches} from './wholesaleGoods';
import {atCheckout, bankedAfter, MONEY_BODIES} from './wholesaleMoney';

const ORDERED = {sale: 'customer', purchase: 'supplier'};

/** Now and then a wholesaler writes, edits or closes an order. */
export function orderStep(
  choose: Choose,
  index: number,
  {orders},
): Step | undefined {
  const order = choose.one(...orders.all().slice(-4));
  const roll = choose.below(100);
  if (roll < 6 || !order) {
    const type = choose.one('sale', 'purchase');
    const partnerId = choose.one(...(type === 'sale' ? sold : bought));
    const bill = {...bodies[type](choose, []), type, partnerId};
    return {order: orderFor(choose, idOf(index), bill)};
  }
  if (roll < 11) return {edit: editOf(choose, order, `Edit ${index}`)};
  if (roll < 13) return {giveUp: order.id};
}

/** What a wholesaler may post in place of a plain document: one about bills, cards or cash, or a delivery. */
export function wholesaleBody(choose: Choose, type, replaced, judge) {
  if (replaced?.settles) {
    const {partnerId, accountId, settles, lines} = replaced;
    return {partnerId, accountId, settles, lines};
  }
  if (!replaced && choose.below(4) === 0)
    return choose.one(...MONEY_BODIES)(choose, judge);
  const order = choose.one(
    ...judge.orders
      .all()
      .filter(({kind}) => kind === ORDERED[type])
      .slice(-2),
  );
  if (order && choose.below(3) === 0)
    return settle(choose, deliveryOf(choose, order, judge.orders), true);
  // The same bill again, so that the money that named it has somewhere to go.
  if (replaced?.partnerId && type in ORDERED && choose.below(2)) {
    const {partnerId, warehouseId, taxIncluded, lines} = replaced;
    const plain = lines.map(({expiresOn, lot, ...line}) => line);
    return settle(choose, {partnerId, warehouseId, taxIncluded, lines: plain});
  }
}

/** A post with its batches, and as it is really paid. */
export function wholesaleStep(
  choose: Choose,
  plain: DocumentRequest,
  judge,
): Step {
  const post = atCheckout(choose, withBatches(choose, plain, judge), judge);
  // Or a correction would deliver the order of the document that it replaces.
  if (post.replacesId && post.type in ORDERED) post.orderId ??= null;
  const atOrderPrices = Boolean(post.orderId) && choose.below(2) === 0;
  return {post, banked: bankedAfter(choose, post), atOrderPrices};
}

/** The documents whose void reaches furthest: deliveries, receipts that name bills, and those bills. */
export function tiedAmong(documents: DocumentRequest[], judge) {
  const named = documents.flatMap(({settles}) => settles ?? []);
  return documents
    .filter(({id}) => judge.standingBill(id))
    .filter(
      ({id, orderId, settles}) =>
        orderId || settles || named.some(({documentId}) => documentId === id),
    );
}
