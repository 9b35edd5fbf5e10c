import {groupBy} from '../collections/groups';
import {baseQty} from '../documents/amounts';
import {byProduct} from '../documents/byProduct';
import {sameRate, type Terms} from '../documents/rates';
import {
  dec,
  fixed,
  isZero,
  max,
  min,
  quotient,
  sum,
  ZERO,
  type Decimal,
} from '../numbers/decimal';
import {orderKinds} from './kinds';
import type {OrderLine, OrderRecord} from './order';

/** Some of a product that a document delivered, in its own unit, and on what terms. */
export interface Delivered extends Terms {
  productId: string;
  units: string;
}

export const unitsOrdered = ({qty, factor}: {qty: string; factor: string}) =>
  baseQty(qty, factor);

/** Where a product stands on several lines, goods go first to the line that they are most like. */
const LIKENESSES: ((a: Terms, b: Terms) => boolean)[] = [
  (a, b) => sameRate(a, b) && dec(a.factor).eq(b.factor),
  sameRate,
  () => true,
];

function shareAmong(
  lines: readonly OrderLine[],
  goods: readonly Delivered[],
  shares: Map<OrderLine, Decimal>,
) {
  const give = (line: OrderLine, units: Decimal) =>
    shares.set(line, shares.get(line)!.plus(units));
  const rests = goods.map(({units}) => dec(units));
  for (const isLike of LIKENESSES)
    goods.forEach((some, at) => {
      for (const line of lines) {
        if (isZero(rests[at]!)) return;
        const room = unitsOrdered(line).minus(shares.get(line)!);
        if (room.lte(ZERO) || !isLike(some, line)) continue;
        const taken = min(room, rests[at]!);
        give(line, taken);
        rests[at] = rests[at]!.minus(taken);
      }
    });
  give(lines.at(-1)!, sum(rests, dec));
}

/** The order once these goods have been delivered too. It stays closed if it was. */
export function afterDelivering<Some extends OrderRecord>(
  order: Some,
  delivered: readonly Delivered[],
): Some {
  const shares = new Map(
    order.lines.map(line => [line, dec(line.deliveredUnits)]),
  );
  const goods = groupBy(delivered, some => some.productId);
  for (const [productId, lines] of byProduct(order.lines))
    shareAmong(lines, goods.get(productId) ?? [], shares);

  const closed = order.status === 'closed';
  const lines = order.lines.map(line => {
    const units = shares.get(line)!;
    const left = closed ? ZERO : max(ZERO, unitsOrdered(line).minus(units));
    return {
      ...line,
      left: left.eq(unitsOrdered(line))
        ? line.qty
        : fixed(quotient(left, dec(line.factor), 'qty'), 'qty'),
      leftUnits: fixed(left, 'qty'),
      deliveredUnits: fixed(units, 'qty'),
    };
  });
  const done = lines.every(line => isZero(line.leftUnits));
  return {...order, lines, status: closed ? 'closed' : done ? 'done' : 'open'};
}

/** The order as its standing documents leave it, given all that they delivered. */
export const withProgress = (
  order: OrderRecord,
  delivered: readonly Delivered[],
) =>
  afterDelivering(
    {
      ...order,
      lines: order.lines.map(line => ({...line, deliveredUnits: '0'})),
    },
    delivered,
  );

/** The order cut down to what was delivered at its own prices, in each product's own unit. */
export function deliveredAsOrdered(
  order: OrderRecord,
  delivered: readonly Delivered[],
): OrderRecord {
  const goods = byProduct(delivered);
  const lines = order.lines
    .filter(line => !isZero(line.deliveredUnits))
    .filter(line => goods.get(line.productId)?.some(one => sameRate(one, line)))
    .map(line => ({
      ...line,
      qty: line.deliveredUnits,
      factor: '1',
      priceFactor: line.priceFactor ?? line.factor,
    }));
  return {...order, lines};
}

/** What a change of an order adds to the reserved or incoming stock of each product and warehouse. */
export function promiseChanges(
  before: OrderRecord | undefined,
  after: OrderRecord,
) {
  const held = (order: OrderRecord, sign: string) =>
    order.lines
      .filter(line => !line.service)
      .map(({productId, leftUnits}) => ({
        productId,
        warehouseId: order.warehouseId,
        units: dec(leftUnits).times(sign),
      }));
  const places = groupBy(
    [...(before ? held(before, '-1') : []), ...held(after, '1')],
    ({productId, warehouseId}) => `${productId} ${warehouseId}`,
  );
  return [...places.values()].flatMap(parts => {
    const [{productId, warehouseId}] = parts;
    const units = sum(parts, part => part.units);
    if (isZero(units)) return [];
    const change = {productId, warehouseId, reserved: '0', incoming: '0'};
    change[orderKinds[after.kind].holds] = fixed(units, 'qty');
    return change;
  });
}
