import {lineAmount} from '../documents/amounts';
import {sameRate} from '../documents/rates';
import {sum, type Decimal} from '../numbers/decimal';
import type {Bounds} from '../returns/excess';
import {billShares, SoldLines, type ReturnLine} from '../returns/shares';
import type {Tally} from '../returns/tally';
import type {GoodsLine} from './draft';

/** A line at the price as sold states none, and so is worth its share of its source line. */
export function asReturnLine(
  line: GoodsLine,
  soldLines: SoldLines,
): ReturnLine {
  const sold = soldLines.at(line.sourceLine);
  return sold && sameRate(line, sold) ? {...line, price: null} : line;
}

/** What the server will book for a linked return, worked out by the same rules. Lines are known by their ids. */
export function returnFigures(tally: Tally, lines: readonly GoodsLine[]) {
  const soldLines = new SoldLines(tally.lines);
  const amounts = new Map<string, Decimal>();
  const asSold = new Set<string>();
  const passed = new Map<string, Bounds>();
  for (const line of lines) {
    const asked = asReturnLine(line, soldLines);
    const share = soldLines.take(asked);
    amounts.set(line.id, share?.amount ?? lineAmount(line));
    if (asked.price === null) asSold.add(line.id);
    if (!share) passed.set(line.id, soldLines.bounds(asked));
  }
  const total = sum(amounts.values(), amount => amount);
  const {waived} = billShares(tally, total);
  return {amounts, asSold, passed, total, waived};
}
