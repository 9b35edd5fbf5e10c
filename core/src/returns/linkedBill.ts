import type {Bill} from '../books/compose';
import type {DescribeProduct} from '../books/stockChecks';
import type {DocumentLine} from '../documents/document';
import {atRateOf} from '../documents/rates';
import {dec, fixed, max, sum} from '../numbers/decimal';
import {excessRefusal, type Bounds} from './excess';
import {tallyOf} from './returnable';
import {billShares, SoldLines} from './shares';
import {isMeasured, type ReturnSource} from '../books/returns';

/** A linked return's figures, as shares of its source's. `excess` refuses it if it takes back too much. */
export function linkedBill(
  stated: Bill,
  source: ReturnSource,
  describe: DescribeProduct,
) {
  const tally = tallyOf(source);
  const soldLines = new SoldLines(tally.lines);
  const passed = new Map<string, Bounds>();

  const lines = stated.lines.map((line): DocumentLine => {
    if (!isMeasured(line)) return line;
    const share = soldLines.take(line);
    if (!share) {
      if (!passed.has(line.productId))
        passed.set(line.productId, soldLines.bounds(line));
      return line;
    }
    const sold = line.price === null && soldLines.at(line.sourceLine);
    return {
      ...line,
      ...(sold && {...atRateOf(sold, line.factor), discount: sold.discount}),
      baseQty: fixed(share.baseQty, 'qty'),
      amount: fixed(share.amount, 'amount'),
    };
  });

  const total = sum(lines, line => line.amount);
  const shares = billShares(tally, total);
  return {
    lines,
    total,
    waived: fixed(max(shares.waived, dec(stated.waived)), 'amount'),
    points: 0 - shares.points,
    waivedShare: shares.waived,
    excess: excessRefusal(
      `More than ${source.document.number} has left to return`,
      passed,
      describe,
    ),
  };
}
