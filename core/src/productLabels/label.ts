import {listIncludesTax} from '../drafts/priceKinds';
import type {PriceKinds} from '../drafts/lineRates';
import {dec, isZero, ONE, type DecimalSource} from '../numbers/decimal';
import {present} from '../printouts/printout';
import {printoutWords} from '../printouts/wording';
import {packName, packPrice} from '../records/packs';
import type {Pack, Product} from '../records/schemas';
import {shelfPriceField} from '../scales/labels';
import type {Language} from '../text/languages';

/** In one go, on the printer or in a PDF. */
export const MOST_LABELS = 2000;

export const LABEL_PRICES = ['retail', 'wholesale', 'none'] as const;
export type LabelPrice = (typeof LABEL_PRICES)[number];

/** What a label says, whatever it is printed on. */
export interface ProductLabel {
  name: string;
  /** Empty where none is wanted, or the product has none. */
  price: string;
  /** The unit, and whether the price includes tax. */
  note: string;
  barcode: string | null;
}

export interface LabelWording {
  company: PriceKinds;
  language: Language;
  taxName: string;
  format: Record<'money' | 'qty', (figure: DecimalSource) => string>;
}

export function productLabel(
  product: Product,
  pack: Pack,
  wanted: LabelPrice,
  {company, language, taxName, format}: LabelWording,
): ProductLabel {
  const words = printoutWords[language];
  const field =
    wanted === 'wholesale' &&
    !isZero(packPrice(product, pack, 'wholesalePrice'))
      ? 'wholesalePrice'
      : shelfPriceField(product, pack);
  const price = packPrice(product, pack, field);
  const priced = wanted !== 'none' && !isZero(price);
  const taxNote = listIncludesTax(company, field)
    ? words.withTax
    : words.withoutTax;
  return {
    name: present(product.name, product.spec).join(' '),
    price: priced ? format.money(price) : '',
    note: present(
      packName(pack, format),
      priced && product.taxRateId && taxNote(taxName),
    ).join(' · '),
    barcode: pack.barcode,
  };
}

/** One label for each whole unit. A weight or a length, such as 2.5 kg, takes one in all. */
export function copiesFor(baseQty: string, {factor}: Pack) {
  const whole = dec(baseQty).mod(factor).eq('0');
  const copies = whole ? dec(baseQty).div(factor) : ONE;
  return Math.min(Number(copies.toFixed()), MOST_LABELS);
}
