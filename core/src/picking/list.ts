import {batchesOf, isExpired, type Batch} from '../batches/batch';
import {leavingBy} from '../batches/leaving';
import {groupBy} from '../collections/groups';
import type {Day} from '../dates/calendar';
import {dec, isZero, max, sum, ZERO} from '../numbers/decimal';
import type {OrderLine, OrderRecord} from '../orders/order';
import {splitQty, unitOfLine, unitsOf, type QtyPart} from '../records/packs';
import type {Product} from '../records/schemas';
import {inShelfOrder} from '../records/shelves';

export const MOST_ORDERS_PICKED = 200;

/** What a warehouse holds of a product. */
export interface OnShelf {
  qty: string;
  batches?: readonly Batch[];
}

export type PickedProduct = Pick<
  Product,
  'id' | 'code' | 'name' | 'spec' | 'unit' | 'packs' | 'shelf' | 'dated'
>;

/** The stock that may go to a customer on that day. */
export const fitToSell = (held: OnShelf | undefined, today: Day) =>
  held ? batchesOf(held).filter(one => !isExpired(one, today)) : [];

/** Packs stay as they were ordered. Loose units are put together, and make packs where they can. */
function partsOf(product: PickedProduct, lines: readonly OrderLine[]) {
  let loose = ZERO;
  const parts: QtyPart[] = [];
  for (const {unit, factor, leftUnits} of lines) {
    const isPack = unit !== product.unit && unitOfLine(product, {unit, factor});
    const odd = isPack ? dec(leftUnits).mod(factor) : dec(leftUnits);
    const packs = dec(leftUnits).minus(odd).div(factor);
    parts.push({unit, qty: packs.toString()});
    loose = loose.plus(odd);
  }
  const ofUnit = groupBy([...parts, ...splitQty(product, loose)], p => p.unit);
  return unitsOf(product)
    .sort((a, b) => dec(b.factor).cmp(a.factor))
    .flatMap(({unit}): QtyPart[] => {
      const qty = sum(ofUnit.get(unit) ?? [], part => part.qty);
      return isZero(qty) ? [] : [{unit, qty: qty.toString()}];
    });
}

export interface PickingRow<Some extends PickedProduct = PickedProduct> {
  product: Some;
  /** In the product's own unit. */
  units: string;
  parts: QtyPart[];
  /** How many of the orders want it. */
  orders: number;
  /** Of a dated product, what to take, soonest first and nothing expired. */
  batches: Batch[];
  /** An expired batch stands on the shelf too. */
  besideExpired: boolean;
  /** What the warehouse is short of, in the product's own unit. */
  missing: string;
}

/** What is left of these orders, as one row for each product, in the order of the shelves. */
export function pickingRows<Some extends PickedProduct>(
  orders: readonly Pick<OrderRecord, 'id' | 'lines'>[],
  products: ReadonlyMap<string, Some>,
  stock: ReadonlyMap<string, OnShelf>,
  today: Day,
) {
  const wanted = orders.flatMap(({id, lines}) =>
    lines
      .filter(line => !line.service && !isZero(line.leftUnits))
      .map(line => ({...line, orderId: id})),
  );
  const rows = [...groupBy(wanted, line => line.productId)].flatMap(
    ([productId, lines]): PickingRow<Some>[] => {
      const product = products.get(productId);
      if (!product) return [];
      const units = sum(lines, line => line.leftUnits);
      const held = stock.get(productId);
      const good = fitToSell(held, today);
      const available = max(
        ZERO,
        sum(good, one => one.qty),
      );
      return [
        {
          product,
          units: units.toString(),
          parts: partsOf(product, lines),
          orders: new Set(lines.map(line => line.orderId)).size,
          batches: product.dated ? leavingBy(good, {qty: units}).batches : [],
          besideExpired: (held?.batches ?? []).some(one =>
            isExpired(one, today),
          ),
          missing: max(ZERO, units.minus(available)).toString(),
        },
      ];
    },
  );
  // Codes sort alike on every device and on the server, which names do not.
  rows.sort((a, b) => (a.product.code < b.product.code ? -1 : 1));
  return inShelfOrder(rows, row => row.product.shelf);
}
