import {dec, isZero, ZERO} from '../numbers/decimal';
import type {Draft, GoodsLine} from './draft';
import {unitsByProduct} from './lines';
import {stepOf} from './offeredPrices';
import {linesToPost} from './partialDelivery';

const hasBreaks = ({offered}: GoodsLine) =>
  offered?.steps.some(({fromQty}) => !isZero(fromQty));

/** The break that the app gave a line, which the rest of a short delivery no longer reaches by itself. */
const breakGiven = (line: GoodsLine) =>
  line.listPrice !== null || line.priceFactor ? stepOf(line)!.fromQty : ZERO;

/**
 * A customer keeps a quantity break when their goods go in parts. This gives
 * the quantity that each such product was priced for, in its own unit.
 */
export function pricedFor(draft: Draft) {
  const lines = draft.lines.filter(hasBreaks);
  if (lines.length === 0) return undefined;
  const wanted = new Map(unitsByProduct(lines));
  for (const line of lines)
    if (wanted.get(line.productId)!.lt(breakGiven(line)))
      wanted.set(line.productId, dec(breakGiven(line)));
  const posted = unitsByProduct(linesToPost(draft));
  const short = [...wanted]
    .filter(([productId, units]) => posted.get(productId)?.lt(units))
    .map(([productId, units]) => ({productId, qty: units.toString()}));
  return short.length > 0 ? short : undefined;
}
