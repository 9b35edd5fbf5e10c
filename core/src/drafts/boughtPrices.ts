import {byProduct} from '../documents/byProduct';
import {atRateOf, priceAtMost, pricePerUnit} from '../documents/rates';
import {dec} from '../numbers/decimal';
import {limitsExceeded, type Bought} from '../returns/unlinked';
import type {Draft, GoodsLine} from './draft';

/** Its price and discount are the app's suggestion, and not the user's own. */
const isSuggested = ({listPrice, discountedByHand}: GoodsLine) =>
  listPrice !== null && !discountedByHand;

/** The products whose suggested price must not be above what the customer paid. */
export const productsToBound = ({type, source, lines}: Draft) =>
  type === 'sale_return' && !source
    ? [...new Set(lines.filter(isSuggested).map(line => line.productId))]
    : [];

/** A lowered price is no longer the list's or the last one, and must not be labelled so. */
const UNLABELLED = {listedAs: null, last: null, offered: undefined};

function lowered({taxIncluded}: Draft, lines: GoodsLine[], bought: Bought) {
  const {dearest} = bought;
  const addedTax = ({taxRate}: GoodsLine) =>
    taxRate && !taxIncluded ? taxRate.percent : '0';
  const atMostDearest = lines.map(line =>
    isSuggested(line) &&
    dec(addedTax(line)).eq(dearest.addedTax ?? '0') &&
    pricePerUnit(line).gt(pricePerUnit(dearest))
      ? {
          ...line,
          ...UNLABELLED,
          ...atRateOf(dearest, line.factor),
          discount: dearest.discount,
        }
      : line,
  );
  const average = limitsExceeded(
    atMostDearest.map(line => ({...line, addedTax: addedTax(line)})),
    bought,
  )?.rate;
  return atMostDearest.map(line => {
    if (!average || !isSuggested(line) || pricePerUnit(line).lte(average))
      return line;
    const price = priceAtMost(average.times(line.factor));
    return {...line, ...UNLABELLED, price, priceFactor: null, discount: '0'};
  });
}

/** Lowers the suggested prices of a return with no link to what its customer paid. `bought` is by product id. */
export function withinBought(
  draft: Draft,
  bought: ReadonlyMap<string, Bought>,
): Draft {
  const changed = new Map<GoodsLine, GoodsLine>();
  for (const [productId, lines] of byProduct(draft.lines)) {
    const ofProduct = bought.get(productId);
    if (!ofProduct) continue;
    lowered(draft, lines, ofProduct).forEach((line, at) => {
      if (line !== lines[at]) changed.set(lines[at]!, line);
    });
  }
  return changed.size === 0
    ? draft
    : {...draft, lines: draft.lines.map(line => changed.get(line) ?? line)};
}
