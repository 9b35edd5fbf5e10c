import type {LineInput} from '../documents/input';
import {isPricedLine, type DocumentLine} from '../documents/lines';
import {atRateOf} from '../documents/rates';
import {namedRateId} from '../documents/tax';
import {fixed} from '../numbers/decimal';
import type {ReturnLimits} from './excess';
import {SoldLines} from './shares';
import type {Tally} from './tally';

/**
 * A linked return's lines, with their shares of the source's. `asked` is the
 * same lines as they were sent, and `passed` the products of which it asks too much.
 */
export function linkedLines(
  composed: readonly DocumentLine[],
  asked: readonly LineInput[],
  tally: Tally,
) {
  const soldLines = new SoldLines(tally.lines);
  const passed = new Map<string, ReturnLimits>();

  const lines = composed.map((line, lineNo): DocumentLine => {
    const {qty, price = null} = asked[lineNo]!;
    if (!isPricedLine(line) || !qty) return line;
    const wanted = {...line, price, taxRateId: namedRateId(asked[lineNo])};
    const share = soldLines.take(wanted);
    if (!share) {
      if (!passed.has(line.productId))
        passed.set(line.productId, soldLines.bounds(wanted));
      return line;
    }
    const sold = price === null && soldLines.at(line.sourceLine);
    return {
      ...line,
      ...(sold && {...atRateOf(sold, line.factor), discount: sold.discount}),
      taxRateId: share.taxRateId,
      baseQty: fixed(share.baseQty, 'qty'),
      amount: fixed(share.amount, 'amount'),
    };
  });
  return {lines, passed};
}
