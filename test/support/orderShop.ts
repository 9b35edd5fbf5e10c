import {randomUUID} from 'node:crypto';
import {openShop} from './shop';

/** `openShop`, with short ways to write, deliver and read orders. */
export async function openOrderShop(server, settings?) {
  const shop = await openShop(server, settings);
  const {owner, product, store, till} = shop;
  const reread = ({id}) => owner.getOrder({params: {id}});
  const ordering =
    (kind, partner) =>
    (lines, header = {}, by = owner) =>
      by.createOrder({
        body: {
          id: randomUUID(),
          kind,
          partnerId: partner.id,
          warehouseId: store.id,
          lines: [lines].flat(),
          ...header,
        },
      });

  return {
    ...shop,
    order: ordering('customer', shop.customer),
    orderIn: ordering('supplier', shop.supplier),
    deliver: (order, lines, header = {}, by = owner) =>
      shop.post(
        order.kind === 'customer' ? 'sale' : 'purchase',
        [lines].flat().map(line => ({productId: product.id, ...line})),
        {orderId: order.id, accountId: till.id, ...header},
        by,
      ),
    edit: ({id}, body, by = owner) => by.updateOrder({params: {id}, body}),
    close: ({id}, by = owner) => by.closeOrder({params: {id}}),
    rereadOrder: reread,
    leftOf: async order => (await reread(order)).lines.map(line => line.left),
  };
}
