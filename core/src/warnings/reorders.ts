import {z} from 'zod';
import {MOST_LINES} from '../documents/input';
import {dec, fixed, isZero, max, min, ONE, ZERO} from '../numbers/decimal';
import {basePack, findUnit} from '../records/packs';
import type {Product} from '../records/schemas';
import {usualUnit} from '../records/usualUnits';

/** For how many days of sales an order may be made, and the usual choice. */
export const COVER_DAYS = {choices: [7, 14, 30, 60], usual: 14, most: 365};

/** With orders on, a reply holds this many products, the most urgent first. */
export const MOST_REORDERED = 2000;

/** Why a product is to be ordered. The quantities are in its own unit. */
const reason = z.object({
  /** What it falls short of: its minimum, the coming days' sales, or only what customers have ordered. */
  cause: z.enum(['minimum', 'sales', 'orders']),
  onHand: z.string(),
  reserved: z.string(),
  incoming: z.string(),
  perDay: z.string(),
  /** The level that it has fallen below. */
  wanted: z.string(),
  /** Its maximum, if it has one. */
  fillsTo: z.string().nullable(),
});
export type ReorderReason = z.output<typeof reason>;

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
      /** Only with orders on. */
      reason: reason.optional(),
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
  /** Only with orders on. `days` is how long the stock should last. */
  outlook?: {reserved: string; incoming: string; perDay: string; days: number};
}

/**
 * As it was last bought, or in its own unit if that pack has since changed.
 * An order comes in the product's usual unit, as does one that was never bought.
 */
function termsOf({product, last, outlook}: LowStock) {
  const usual = usualUnit(product, 'purchase');
  if (!last)
    return {...usual, price: dec(product.costPrice).times(usual.factor)};
  const pack =
    outlook && product.purchaseUnit ? usual : findUnit(product, last.unit);
  if (pack?.unit === last.unit && dec(pack.factor).eq(last.factor)) return last;
  const unit = outlook ? (pack ?? usual) : basePack(product);
  return {...unit, price: dec(last.price).times(unit.factor).div(last.factor)};
}

/** What will be free to sell, and the level below which more is bought. */
function levelsOf({product, qty, outlook}: LowStock) {
  const least = dec(product.minStock ?? ZERO);
  if (!outlook) return {free: dec(qty), least, wanted: least};
  const sales = dec(outlook.perDay).times(String(outlook.days)).round();
  return {
    free: dec(qty).minus(outlook.reserved).plus(outlook.incoming),
    least,
    wanted: max(least, min(sales, dec(product.maxStock ?? sales))),
  };
}

/** Enough whole units to reach the maximum without passing it, and in any case the minimum. With no maximum, enough to reach what is wanted. */
function qtyToBuy(shortage: LowStock, factor: string) {
  const {maxStock} = shortage.product;
  const {free, least, wanted} = levelsOf(shortage);
  if (free.gte(wanted)) return ZERO;
  const needed = (maxStock ? least : wanted).minus(free);
  const room = maxStock ? dec(maxStock).minus(free) : needed;
  const spare = room.mod(factor);
  const fitting = room.minus(spare);
  const short = !isZero(spare) && fitting.lt(needed);
  return fitting.div(factor).plus(short ? ONE : ZERO);
}

function reasonFor(shortage: LowStock): ReorderReason | undefined {
  const {product, qty, outlook} = shortage;
  if (!outlook) return undefined;
  const {least, wanted} = levelsOf(shortage);
  return {
    cause: wanted.gt(least) ? 'sales' : isZero(least) ? 'orders' : 'minimum',
    onHand: fixed(qty, 'qty'),
    reserved: fixed(outlook.reserved, 'qty'),
    incoming: fixed(outlook.incoming, 'qty'),
    perDay: fixed(outlook.perDay, 'qty'),
    wanted: fixed(wanted, 'qty'),
    fillsTo: product.maxStock,
  };
}

/** One purchase or order for each supplier, or more where one document cannot hold the lines. */
export function planReorders(shortages: Iterable<LowStock>): Reorder[] {
  const reorders: Reorder[] = [];
  const open = new Map<string | null, Reorder>();
  for (const shortage of shortages) {
    const {unit, factor, price} = termsOf(shortage);
    const qty = qtyToBuy(shortage, factor);
    if (isZero(qty)) continue;
    const partnerId =
      shortage.product.supplierId ?? shortage.last?.partnerId ?? null;
    let reorder = open.get(partnerId);
    if (!reorder || reorder.lines.length === MOST_LINES) {
      reorder = {partnerId, lines: []};
      open.set(partnerId, reorder);
      reorders.push(reorder);
    }
    const {taxIncluded, taxPercent} = shortage.last ?? {};
    reorder.lines.push({
      productId: shortage.product.id,
      qty: fixed(qty, 'qty'),
      price: fixed(price, 'price'),
      discount: fixed(shortage.last?.discount ?? ZERO, 'discount'),
      unit,
      factor,
      ...(taxPercent && {taxIncluded, taxPercent}),
      reason: reasonFor(shortage),
    });
  }
  return reorders;
}
