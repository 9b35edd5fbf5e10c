// How a wholesaler's stories order, deliver and date goods.
import {millionths, written} from './arithmetic';
import {daysAfter} from './debts';
import {isDated, unitsOf} from './records';

/** A lot goes with its date, so that no two batches tie for leaving first. */
const batchOf = expiresOn => ({
  expiresOn,
  ...(/[02468]$/.test(expiresOn) && {lot: `L${expiresOn}`}),
});

/** Dates what is bought. Now and then another line names a batch that was bought lately. */
export function withBatches(choose, post, judge) {
  const bought = productId =>
    judge
      .standingBills()
      .filter(({type}) => type === 'purchase')
      .flatMap(({lines}) => lines.filter(line => line.productId === productId))
      .slice(-3);
  const namesBatches = choose.below(post.type === 'count' ? 2 : 5) === 0;
  const lines = post.lines.map(line => {
    if (!isDated(line) || post.sourceId) return line;
    const expiresOn =
      post.type === 'purchase'
        ? daysAfter(post.date, choose.one(-1, 0, 2, 5, 30))
        : namesBatches && choose.one(...bought(line.productId))?.expiresOn;
    return expiresOn ? {...line, ...batchOf(expiresOn)} : line;
  });
  return {...post, lines};
}

/** An order for the goods of a sale or purchase, with one set of terms for each product. */
export function orderFor(choose, id, bill) {
  const {type, partnerId, warehouseId, taxIncluded} = bill;
  const firsts = bill.lines.filter(
    (line, at) =>
      at === bill.lines.findIndex(one => one.productId === line.productId),
  );
  return {
    id,
    kind: type === 'sale' ? 'customer' : 'supplier',
    partnerId,
    warehouseId,
    taxIncluded,
    lines: choose.below(4) ? firsts : [...firsts, firsts[0]],
  };
}

/** Some, all or too much of what is left of an order, on its terms. */
export function deliveryOf(choose, order, book) {
  const {id, partnerId, warehouseId, taxIncluded} = order;
  const products = new Map(order.lines.map(line => [line.productId, line]));
  const lines = [...products.values()].flatMap(line => {
    const thousandth = unitsOf({...line, qty: '0.001'});
    const left = (book.leftOf(order, line.productId) / thousandth) * 1000n;
    const half = (left / 2000n) * 1000n;
    const qty = choose.one(left, left, left, half, half, 0n, left + 1000n);
    return qty > 0n ? {...line, qty: written(qty)} : [];
  });
  return {
    orderId: id,
    exceedOrder: choose.below(6) === 0,
    partnerId,
    warehouseId: choose.one(warehouseId, warehouseId, 'shop'),
    taxIncluded,
    lines: lines.length > 0 ? lines : order.lines.slice(0, 1),
  };
}

/** Changes quantities and perhaps the warehouse, now and then from a stale copy. The note tells edits apart. */
export const editOf = (choose, {id, revision, warehouseId, lines}, note) => ({
  id,
  note,
  revision: choose.below(4) ? revision : 1,
  warehouseId: choose.one(warehouseId, 'shop', 'van'),
  lines: lines.map(line => ({
    ...line,
    qty: choose.one(
      line.qty,
      choose.decimal(1, 1),
      written(2n * millionths(line.qty)),
    ),
  })),
});
