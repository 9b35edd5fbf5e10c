// How a wholesaler's stories set prices, and sell at them.
import {goods} from './bodies';
import {WHOLESALE_PRICES} from './records';

const PRODUCTS = Object.keys(WHOLESALE_PRICES);

/** Mostly from the prices as they are, and now and then from a stale preview. */
const repricing = (choose, id, {wholesale}) => ({
  id,
  moves: [...new Set(choose.some(() => choose.one(...PRODUCTS)))].map(
    productId => ({
      productId,
      before: (choose.below(8) ? wholesale : WHOLESALE_PRICES)[productId],
      after: `${1 + choose.below(20)}.${10 + choose.below(90)}`,
    }),
  ),
});

/** On credit, so that it can be posted at whatever prices the server gives by then. */
function listedSale(choose, header, prices) {
  const partnerId = choose.one('cafe', 'hotel');
  const lines = choose
    .some(() => goods(choose, 6))
    .map(line => ({...line, ...prices.offerOn({partnerId, ...line})}));
  const warehouseId = choose.one('shop', 'shop', 'van');
  return {...header, type: 'sale', partnerId, warehouseId, paid: '0', lines};
}

/** Now and then a price is set, many are changed or put back, or a sale is priced from them. `undone` has the changes that were tried. */
export function priceStep(choose, index, header, {prices}, undone) {
  const roll = choose.below(100);
  if (roll < 3)
    return {
      setPrice: {
        holder: choose.one('trade', 'trade', 'cafe', 'hotel'),
        productId: choose.one(...PRODUCTS),
        fromQty: choose.one('0', '3', '12'),
        // No two steps set the same price, so it tells them apart.
        price: `${choose.below(15)}.${String(index + 1).padStart(4, '0')}`,
      },
    };
  if (roll < 5) return {reprice: repricing(choose, header.id, prices)};
  if (roll < 9)
    return {post: listedSale(choose, header, prices), atListPrices: true};
  const undo = [...prices.changes.keys()].at(-1);
  if (roll > 9 || !undo || undone.has(undo)) return undefined;
  undone.add(undo);
  return {undo};
}
