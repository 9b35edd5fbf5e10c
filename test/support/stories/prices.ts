// What customers are asked to pay. Like the model, it shares no code with the product.
import {millionths, UNIT, written} from './arithmetic';
import {TRADE_DISCOUNT, unitsOf, WHOLESALE_PRICES} from './records';

/** The café is on the list "trade", and the hotel on Wholesale itself. */
const HOLDERS = {cafe: ['trade', 'cafe'], hotel: ['hotel']};

export const wordedOffer = ({price, discount}) =>
  `${written(millionths(price))} less ${written(millionths(discount))}`;

/** Follows one company's wholesale prices, lists' and agreed prices, and changes to many products. */
export function createPriceBook() {
  const wholesale = {...WHOLESALE_PRICES};
  /** By holder and product, and then by the quantity from which it holds. */
  const special = {};
  /** What can still be undone of each change, by its id. */
  const changes = new Map();

  /** The price and discount that a customer's line is filled in with. */
  function offerOn({partnerId, ...line}) {
    const factor = unitsOf({...line, qty: '1'}) / UNIT;
    let price = millionths(wholesale[line.productId]) * factor;
    let discount = partnerId === 'cafe' ? millionths(TRADE_DISCOUNT) : 0n;
    for (const holder of HOLDERS[partnerId]) {
      const reached = Object.entries(
        special[`${holder} ${line.productId}`] ?? {},
      ).findLast(([fromQty]) => millionths(fromQty) <= unitsOf(line));
      if (!reached) continue;
      const own = millionths(reached[1]) * factor;
      // A pack keeps the price that it has otherwise, if that is lower.
      if (!line.unit || own * UNIT <= price * (UNIT - discount))
        [price, discount] = [own, 0n];
    }
    return {price: written(price), discount: written(discount)};
  }

  return {
    wholesale,
    changes,
    offerOn,

    /** The products whose price is no longer the one that a change starts from. */
    overtaken: ({moves}) =>
      moves
        .filter(({productId, before}) => wholesale[productId] !== before)
        .map(move => move.productId),

    accept({setPrice, reprice, undo}) {
      if (setPrice) {
        const {holder, productId, fromQty, price} = setPrice;
        (special[`${holder} ${productId}`] ??= {})[fromQty] = price;
      } else if (reprice) {
        for (const {productId, after} of reprice.moves)
          wholesale[productId] = after;
        changes.set(reprice.id, reprice.moves);
      } else {
        const left = changes.get(undo).filter(({productId, before, after}) => {
          if (wholesale[productId] !== after) return true;
          wholesale[productId] = before;
          return false;
        });
        changes.set(undo, left);
      }
    },
  };
}
