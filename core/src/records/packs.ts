import {dec, fixed, ONE, ZERO, type DecimalSource} from '../numbers/decimal';
import {barcodeKey} from '../text/barcode';
import type {Pack, Product} from './schemas';

export type PriceField = 'retailPrice' | 'wholesalePrice' | 'costPrice';

/** The product's own unit, as a pack of one. */
export const basePack = ({
  unit,
  barcode = null,
}: {
  unit: string;
  barcode?: string | null;
}): Pack => ({
  unit,
  factor: fixed(ONE, 'qty'),
  barcode,
  retailPrice: null,
  wholesalePrice: null,
});

type Packed = Pick<Product, 'unit' | 'packs'> & {barcode?: string | null};

/** Every unit that a product is traded in, its own first. */
export const unitsOf = (product: Packed) => [
  basePack(product),
  ...product.packs,
];

/** The unit of that name. With no name it is the product's own. */
export const findUnit = (product: Packed, unit?: string | null) =>
  unitsOf(product).find(pack => pack.unit === (unit ?? product.unit));

/** The unit that a line was written in, unless that has since gone or changed its size. */
export function unitOfLine(
  product: Packed,
  line: Pick<Pack, 'unit' | 'factor'>,
) {
  const pack = findUnit(product, line.unit);
  return pack && dec(pack.factor).eq(line.factor) ? pack : undefined;
}

/** The unit whose label carries that barcode, in any of its forms. */
export function unitOfBarcode(product: Packed, barcode: string) {
  const key = barcodeKey(barcode);
  return unitsOf(product).find(
    pack => pack.barcode && barcodeKey(pack.barcode) === key,
  );
}

/** A product's barcodes as they are compared, each with the field that holds it. */
export const barcodesOf = (product: Packed) =>
  unitsOf(product).flatMap(({barcode}, index) =>
    barcode
      ? {
          field: index === 0 ? 'barcode' : `packs.${index - 1}.barcode`,
          key: barcodeKey(barcode),
        }
      : [],
  );

/** Such as "case × 24", or just "can". */
export const packName = (
  {unit, factor}: Pick<Pack, 'unit' | 'factor'>,
  format: {qty(figure: string): string},
) => (ONE.eq(factor) ? unit : `${unit} × ${format.qty(factor)}`);

/** What one pack costs: its own price, or else that of the units in it. */
export function packPrice(
  product: Pick<Product, PriceField>,
  pack: Pack,
  field: PriceField,
) {
  const own = field === 'costPrice' ? null : pack[field];
  return fixed(own ?? dec(product[field] ?? ZERO).times(pack.factor), 'price');
}

export interface PackSizes {
  unit: string;
  packs: readonly Pick<Pack, 'unit' | 'factor'>[];
}

export interface QtyPart {
  qty: string;
  unit: string;
}

/**
 * A quantity as whole packs, largest first, and then what is left over:
 * 77 bottles are 3 cases + 5 bottles. A shortfall is not split.
 */
export function splitQty(product: PackSizes, qty: DecimalSource): QtyPart[] {
  const largestFirst = product.packs
    .filter(pack => ONE.lt(pack.factor))
    .sort((a, b) => dec(b.factor).cmp(a.factor));
  const parts: QtyPart[] = [];
  let left = dec(qty);
  for (const {unit, factor} of largestFirst) {
    if (left.lt(factor)) continue;
    const loose = left.mod(factor);
    parts.push({qty: left.minus(loose).div(factor).toString(), unit});
    left = loose;
  }
  if (parts.length === 0 || left.gt(ZERO))
    parts.push({qty: left.toString(), unit: product.unit});
  return parts;
}
