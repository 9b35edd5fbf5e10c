import {lineAmount} from '../documents/amounts';
import {dec, fixed, isZero, quotient} from '../numbers/decimal';
import {packPrice, type PriceField} from '../records/packs';
import type {Pack, Product} from '../records/schemas';
import {
  barcodeKey,
  bareBarcode,
  checkDigit,
  hasValidCheckDigit,
} from '../text/barcode';
import {fold} from '../text/search';

/** What the figure on a scale's label is: grams, cents or whole money. Nothing in the barcode says. */
export const SCALE_LABELS = ['none', 'weight', 'price', 'wholePrice'] as const;
export type ScaleLabels = (typeof SCALE_LABELS)[number];

/**
 * A label is an EAN-13 that starts with 2: seven digits for the product, five for
 * the figure and a check digit. The product's barcode has zeros for the figure.
 */
export function splitLabel(code: string) {
  const key = barcodeKey(code);
  const [, item, figure] = /^0(2\d{6})(\d{5})\d$/.exec(key) ?? [];
  if (!figure || isZero(figure) || !hasValidCheckDigit(key)) return undefined;
  const blank = `${item}00000`;
  return {barcode: blank + checkDigit(blank), figure};
}

/** The barcode to give a product, so that its other cartons and labels are found too. */
export const barcodeToStore = (scanned: string, kind: ScaleLabels) =>
  (kind !== 'none' && splitLabel(scanned)?.barcode) || bareBarcode(scanned);

export interface Weighed {
  /** In the unit that has the barcode. */
  qty: string;
  /** From a price label: the price at which `qty` comes to the label's amount. */
  price?: string;
}

/** What 1 on a weight label is in this unit. Any other is taken for the scale's own, such as kg or lb. */
function gramIn(unit: string) {
  const name = fold(unit);
  if (/^(g|gr|gram(me|o)?s?|克|г|гр|غ|جم)\.?$/.test(name)) return '1';
  return /^(市?斤|500 ?(g|克))$/.test(name) ? '0.002' : '0.001';
}

/** A product with no retail price stands on the shelf at its wholesale price. */
export const shelfPriceField = (product: Product, pack: Pack): PriceField =>
  isZero(packPrice(product, pack, 'retailPrice'))
    ? 'wholesalePrice'
    : 'retailPrice';

/** The weight that the scale must have had to reach that amount at the shelf price. */
function weightForAmount(amount: string, product: Product, pack: Pack) {
  const shelfPrice = packPrice(product, pack, shelfPriceField(product, pack));
  if (isZero(shelfPrice)) return undefined;
  const weight = quotient(dec(amount), dec(shelfPrice), 'qty');
  if (isZero(weight)) return undefined;

  // The label's amount is charged even if the scale rounded otherwise, or had another price.
  const qty = weight.toString();
  const price = [shelfPrice, fixed(dec(amount).div(weight), 'price')].find(
    each => lineAmount({qty, price: each}).eq(amount),
  );
  return price ? {qty, price} : undefined;
}

/** What a label holds. A price label cannot be read for a product with no price. */
export function readScaleLabel(
  figure: string,
  kind: Exclude<ScaleLabels, 'none'>,
  product: Product,
  pack: Pack,
): Weighed | undefined {
  const times = (step: string) => dec(figure).times(step).toString();
  return kind === 'weight'
    ? {qty: times(gramIn(pack.unit))}
    : weightForAmount(times(kind === 'price' ? '0.01' : '1'), product, pack);
}
