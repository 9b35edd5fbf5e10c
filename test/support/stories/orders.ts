// What is left of orders. Like the model, it shares no code with the product.
import {sumOf} from './arithmetic';
import {isService, unitsOf} from './records';

const unitsAmong = (lines, productId) =>
  sumOf(lines.filter(line => line.productId === productId).map(unitsOf));

const productsOf = lines => [...new Set(lines.map(line => line.productId))];

/** Follows one company's orders. `standing` gives the documents that stand. */
export function createOrderBook(standing) {
  const orders = new Map();
  /** The ids of the orders that went with each transfer. */
  const loads = new Map();

  const delivered = id =>
    standing()
      .filter(({orderId}) => orderId === id)
      .flatMap(({lines}) => lines);

  function leftOf({id, lines, closed}, productId) {
    const left =
      unitsAmong(lines, productId) - unitsAmong(delivered(id), productId);
    return closed || left < 0n ? 0n : left;
  }

  const isOpen = order =>
    productsOf(order.lines).some(id => leftOf(order, id) > 0n);

  function move(some, warehouseId) {
    for (const order of some)
      orders.set(order.id, {
        ...order,
        warehouseId,
        revision: order.revision + 1,
      });
    return some.map(({id}) => id);
  }

  /** Only a cut is refused, since more may have been delivered than was ever ordered. */
  const cutsTooFar = (order, {lines}) =>
    productsOf(order.lines).some(productId => {
      const units = unitsAmong(lines, productId);
      return (
        units < unitsAmong(order.lines, productId) &&
        units < unitsAmong(delivered(order.id), productId)
      );
    });

  return {
    leftOf,
    all: () => [...orders.values()],
    isOpen,

    objectionToLoad({warehouseId, waitedSeconds}, ids) {
      if (ids.some(id => !orders.has(id))) return 'not_found';
      const hasGone = order =>
        order.warehouseId !== warehouseId || !(waitedSeconds || isOpen(order));
      return ids.some(id => hasGone(orders.get(id))) && 'already_loaded';
    },

    load(transfer, ids) {
      const open = ids.map(id => orders.get(id)).filter(isOpen);
      loads.set(transfer.id, move(open, transfer.toWarehouseId));
    },

    /** A voided transfer takes back the orders that went with it and are still there. */
    unload({id, warehouseId, toWarehouseId}) {
      const went = (loads.get(id) ?? []).map(one => orders.get(one));
      loads.delete(id);
      move(
        went.filter(order => order.warehouseId === toWarehouseId),
        warehouseId,
      );
    },

    /** Once the van is settled, the orders that it is short of go back to the shop. */
    sendBack(heldOnVan, transfer) {
      const onVan = [...orders.values()].filter(
        ({kind, warehouseId}) => kind === 'customer' && warehouseId === 'van',
      );
      const short = productsOf(onVan.flatMap(({lines}) => lines)).filter(
        productId =>
          !isService({productId}) &&
          heldOnVan(productId) <
            sumOf(onVan.map(order => leftOf(order, productId))),
      );
      const going = onVan.filter(order =>
        short.some(productId => leftOf(order, productId) > 0n),
      );
      const ids = move(going, 'shop');
      if (transfer) loads.set(transfer.id, ids);
    },

    /** The products of which a post delivers more than is left, unconfirmed. Null if there is no such order. */
    overDelivered({orderId, lines, exceedOrder, waitedSeconds}) {
      const order = orders.get(orderId);
      if (!order) return null;
      if (exceedOrder || waitedSeconds) return [];
      const ordered = productsOf(order.lines);
      return productsOf(
        lines.filter(
          line => !isService(line) || ordered.includes(line.productId),
        ),
      ).filter(id => unitsAmong(lines, id) > leftOf(order, id));
    },

    objectionsTo({order: made, edit, giveUp}) {
      if (made)
        return [
          made.kind === 'supplier' && made.lines.every(isService) && 'invalid',
        ];
      if (!edit && !giveUp) return [];
      const order = orders.get(giveUp ?? edit.id);
      if (!order) return ['not_found'];
      if (giveUp) return [];
      return [
        order.closed && 'order_closed',
        edit.revision !== order.revision && 'order_changed',
        cutsTooFar(order, edit) && 'invalid',
      ];
    },

    accept({order, edit, giveUp}) {
      const before = orders.get(giveUp ?? edit?.id);
      if (order) orders.set(order.id, {...order, revision: 1});
      else if (giveUp) orders.set(giveUp, {...before, closed: true});
      else
        orders.set(edit.id, {...before, ...edit, revision: edit.revision + 1});
    },

    /** Each order's status, what is left of it, and the stock that is reserved and incoming. */
    figures() {
      const figures = {};
      const add = (key, units) => (figures[key] = (figures[key] ?? 0n) + units);
      for (const order of orders.values()) {
        const {id, kind, warehouseId, lines, closed} = order;
        const promise = kind === 'customer' ? 'reserved' : 'incoming';
        let isDone = true;
        for (const productId of productsOf(lines)) {
          const left = leftOf(order, productId);
          isDone &&= left === 0n;
          add(`${productId} left on ${id}`, left);
          if (!isService({productId}))
            add(`${productId} ${warehouseId} ${promise}`, left);
        }
        figures[id] = closed ? 'closed' : isDone ? 'done' : 'open';
      }
      return figures;
    },
  };
}
