import {shiftDay} from '@stockslip/core/dates/calendar';
import {randomUUID} from 'node:crypto';
import type {ApiClient} from '../apiClient';
import {named, readCatalogue} from './catalogue';
import type {DemoDay} from './days';
import {DRIVER} from './logins';
import {orderOf} from './thamesRegulars';

/** In how many days each customer's order is due. The late one has had its first line. */
const DUE = {
  'The Anchor Inn': -1,
  'Maple Tearooms': 0,
  'Lock Keeper’s Café': 1,
};

/** Writes the orders that are open today, unless some still are from an earlier day. */
export async function takeThamesOrders(
  api: ApiClient,
  {date, dice}: Pick<DemoDay, 'date' | 'dice'>,
  onPost: () => void,
) {
  const {items} = await api.listOrders({query: {status: 'open', limit: 1}});
  if (items.length > 0) return;
  const {warehouses, products, partners, staff, stock} =
    await readCatalogue(api);
  const goods = products.filter(
    ({active, service, dated}) => active && !service && !dated,
  );
  const warehouseId = warehouses[0]!.id;

  for (const [name, days] of Object.entries(DUE)) {
    const customer = named(partners, name);
    if (!customer?.active) continue;
    const {id: orderId, lines} = await api.createOrder({
      body: {
        kind: 'customer',
        partnerId: customer.id,
        warehouseId,
        dueDate: shiftDay(date, days),
        driverId: days === 0 ? named(staff, DRIVER.name)?.id : undefined,
        lines: orderOf(customer, goods, dice).map(({good, qty}) => ({
          productId: good.id,
          qty: String(qty),
          price: good.wholesalePrice,
        })),
      },
    });
    const {productId, qty} = lines[0]!;
    const held = stock.find(
      level =>
        level.productId === productId && level.warehouseId === warehouseId,
    );
    if (days >= 0 || Number(held?.qty ?? 0) < Number(qty)) continue;
    await api.postDocument({
      body: {
        id: randomUUID(),
        type: 'sale',
        orderId,
        lines: [{productId, qty}],
      },
    });
    onPost();
  }

  const supplier = named(partners, 'Midland Catering Depot');
  if (!supplier?.active) return;
  await api.createOrder({
    body: {
      kind: 'supplier',
      partnerId: supplier.id,
      warehouseId,
      dueDate: shiftDay(date, 3),
      lines: dice.draw(goods, 4).map(({id, costPrice}) => ({
        productId: id,
        qty: '48',
        price: costPrice,
      })),
    },
  });
}
