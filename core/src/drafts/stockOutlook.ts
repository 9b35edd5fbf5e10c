import {documentTypes, type DocumentType} from '../documents/types';
import {dec, ZERO} from '../numbers/decimal';
import type {Product} from '../records/schemas';
import {stockWarning} from '../warnings/warnings';
import type {Draft} from './draft';

interface Held {
  /** In the draft's warehouse. */
  here: string;
  everywhere: string;
}

/** A correction that keeps its date takes its original's place in time, of which today's stock tells nothing. */
export const takesEarlierPlace = ({date, replaces}: Draft) =>
  replaces !== null && date === replaces.date;

/** The stock warning to show, if any, before posting that many units of a product. */
export function stockOutlook(
  type: DocumentType,
  product: Product,
  units: string,
  {here, everywhere}: Held,
) {
  const effect = documentTypes[type].stock;
  if (effect === 'buy' || effect === 'take_back') {
    const breach = stockWarning(product, dec(everywhere).plus(units));
    return breach?.kind === 'over_stock'
      ? ({kind: 'over', qty: breach.figure} as const)
      : undefined;
  }
  if (dec(units).gt(here))
    return {kind: ZERO.lt(here) ? 'short' : 'out', qty: here} as const;
  if (effect === 'move') return undefined;
  const breach = stockWarning(product, dec(everywhere).minus(units));
  return breach?.kind === 'low_stock'
    ? ({kind: 'low', qty: breach.figure} as const)
    : undefined;
}
