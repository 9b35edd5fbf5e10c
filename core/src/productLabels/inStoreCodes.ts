import {unitsOf} from '../records/packs';
import type {Product} from '../records/schemas';
import {checkDigit} from '../text/barcode';

/** How many in-store codes there are. */
export const IN_STORE_CODES = 10 ** 10;

/**
 * A UPC-A that starts with 4, which GS1 keeps for use inside one company. The
 * other such range starts with 2, and is left to scales.
 */
export function inStoreCode(number: number) {
  const digits = `4${String(number).padStart(10, '0')}`;
  return digits + checkDigit(digits);
}

/** The changes that give a barcode to each of these units that has none. */
export function barcodesGiven(
  product: Pick<Product, 'unit' | 'barcode' | 'packs'>,
  units: readonly string[],
  newCode: () => string,
) {
  const [own, ...packs] = unitsOf(product).map(pack =>
    pack.barcode || !units.includes(pack.unit)
      ? pack
      : {...pack, barcode: newCode()},
  );
  return {barcode: own?.barcode, packs};
}
