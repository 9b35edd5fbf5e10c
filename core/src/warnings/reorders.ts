import {z} from 'zod';
import {MOST_LINES} from '../documents/input';
import {dec, fixed, isZero, ONE, ZERO} from '../numbers/decimal';
import {basePack, findUnit} from '../records/packs';
import type {Product} from '../records/schemas';
import {usualUnit} from '../records/usualUnits';

export const reorder = z.object({
  /** The usual supplier, or else the last. Null for products that have neither. */
  partnerId: z.string().nullable(),
  lines: z.array(
    z.object({
      productId: z.string(),
      qty: z.string(),
      price: z.string(),
      discount: z.string(),
      unit: z.string(),
      factor: z.string(),
      /** Both are absent where the price is the cost price, or comes from a line with no rate. */
      taxIncluded: z.boolean().optional(),
      taxPercent: z.string().optional(),
    }),
  ),
});
export type Reorder = z.output<typeof reorder>;

/** A product's latest purchase line that had a price: from a supplier who can still be bought from, or else with none. */
export interface LastPurchase {
  partnerId: string | null;
  unit: string;
  factor: string;
  price: string;
  discount: string;
  taxIncluded?: boolean;
  taxPercent?: string | null;
}

export interface LowStock {
  product: Pick<
    Required<Product>,
    'id' | 'unit' | 'packs' | 'costPrice' | 'minStock' | 'maxStock'
  > &
    Partial<Pick<Product, 'supplierId' | 'purchaseUnit'>>;
  /** The total in stock. */
  qty: string;
  last: LastPurchase | null;
}

/** As it was last bought, or in its own unit if that pack has since changed. One never bought comes in its usual unit. */
function termsOf({product, last}: LowStock) {
  if (!last) {
    const usual = usualUnit(product, 'purchase');
    return {...usual, price: dec(product.costPrice).times(usual.factor)};
  }
  const pack = findUnit(product, last.unit);
  if (pack && dec(pack.factor).eq(last.factor)) return last;
  return {...basePack(product), price: dec(last.price).div(last.factor)};
}

/** Enough whole units to reach the maximum without passing it, and in any case the minimum. */
function qtyToBuy({product, qty}: LowStock, factor: string) {
  const needed = dec(product.minStock ?? ZERO).minus(qty);
  const room = product.maxStock ? dec(product.maxStock).minus(qty) : needed;
  const spare = room.mod(factor);
  const fitting = room.minus(spare);
  const short = !isZero(spare) && fitting.lt(needed);
  return fitting.div(factor).plus(short ? ONE : ZERO);
}

/** One purchase for each supplier, or more where one document cannot hold the lines. */
export function planReorders(shortages: Iterable<LowStock>): Reorder[] {
  const reorders: Reorder[] = [];
  const open = new Map<string | null, Reorder>();
  for (const shortage of shortages) {
    const partnerId =
      shortage.product.supplierId ?? shortage.last?.partnerId ?? null;
    let reorder = open.get(partnerId);
    if (!reorder || reorder.lines.length === MOST_LINES) {
      reorder = {partnerId, lines: []};
      open.set(partnerId, reorder);
      reorders.push(reorder);
    }
    const {unit, factor, price} = termsOf(shortage);
    const {taxIncluded, taxPercent} = shortage.last ?? {};
    reorder.lines.push({
      productId: shortage.product.id,
      qty: fixed(qtyToBuy(shortage, factor), 'qty'),
      price: fixed(price, 'price'),
      discount: fixed(shortage.last?.discount ?? ZERO, 'discount'),
      unit,
      factor,
      ...(taxPercent && {taxIncluded, taxPercent}),
    });
  }
  return reorders;
}
