import {basePack, unitOfBarcode} from '../records/packs';
import type {Product} from '../records/schemas';
import {usualUnit} from '../records/usualUnits';
import type {Draft} from './draft';

/** The unit in which a product starts when it is chosen from a list, or from a search for `sought`. */
export function startingUnit(
  {type, sourceTally}: Pick<Draft, 'type' | 'sourceTally'>,
  product: Product,
  sought = '',
) {
  const labelled = sought && unitOfBarcode(product, sought);
  if (labelled) return labelled;
  const usual = usualUnit(product, type);
  // A case would take back every single can of a sale that had no case.
  const mayStart =
    sourceTally?.lines.some(
      ({productId, unit}) => productId === product.id && unit === usual.unit,
    ) ?? true;
  return mayStart ? usual : basePack(product);
}
