import {splitQty, type PackSizes} from '@stockslip/core/records/packs';
import type {Language} from '@stockslip/core/text/languages';
import pluralize from 'pluralize';

pluralize.addUncountableRule(/^(each|dozen|gross)$/i);

/** Units are the shop's own words, so only a plain English one is made plural. */
export const unitFor = (qty: string, unit: string, language: Language) =>
  language === 'en' && qty !== '1' && /^[a-z]{3,}$/i.test(unit)
    ? pluralize(unit)
    : unit;

/** "3 cases + 5", or nothing where the quantity does not fill a pack. */
export function packsText(
  product: PackSizes,
  qty: string,
  language: Language,
  formatQty: (qty: string) => string,
) {
  const parts = splitQty(product, qty);
  if (parts.every(({unit}) => unit === product.unit)) return undefined;
  return parts
    .map(({qty, unit}) =>
      unit === product.unit
        ? formatQty(qty)
        : `${formatQty(qty)} ${unitFor(qty, unit, language)}`,
    )
    .join(' + ');
}
