import {lineAmount} from '../documents/amounts';
import {byProduct} from '../documents/byProduct';
import {sameRate} from '../documents/rates';
import type {Decimal} from '../numbers/decimal';
import type {ReturnLimits} from '../returns/excess';
import {SoldLines, type ReturnLine} from '../returns/shares';
import type {SoldLine, Tally} from '../returns/tally';
import type {GoodsLine} from './draft';
import {oncePerLine} from './oncePerLine';

/** A line at the price as sold states none, and so is worth its share of its source line. */
export function asReturnLine(
  line: GoodsLine,
  soldLines: SoldLines,
): ReturnLine {
  const sold = soldLines.at(line.sourceLine);
  return sold && sameRate(line, sold) ? {...line, price: null} : line;
}

interface LineShare {
  line: GoodsLine;
  amount: Decimal;
  asSold: boolean;
  /** Set where it takes back too much, or at too high a price. */
  passed?: ReturnLimits;
}

function sharesOfProduct(lines: GoodsLine[], sold: readonly SoldLine[] = []) {
  const soldLines = new SoldLines(sold);
  return lines.map((line): LineShare => {
    const asked = asReturnLine(line, soldLines);
    const share = soldLines.take(asked);
    return {
      line,
      amount: share?.amount ?? lineAmount(line),
      asSold: asked.price === null,
      passed: share ? undefined : soldLines.bounds(asked),
    };
  });
}

/** An edit changes one product's lines, so the others' shares are kept from the last time. */
const sharerFor = oncePerLine((tally: Tally) => {
  const sold = byProduct(tally.lines);
  const kept = new Map<string, LineShare[]>();
  return (productId: string, lines: GoodsLine[]) => {
    const last = kept.get(productId);
    if (
      last?.length === lines.length &&
      last.every(({line}, at) => line === lines[at])
    )
      return last;
    const shares = sharesOfProduct(lines, sold.get(productId));
    kept.set(productId, shares);
    return shares;
  };
});

/** What the server will book for a linked return, worked out by the same rules. Lines are known by their ids. */
export function returnFigures(tally: Tally, lines: readonly GoodsLine[]) {
  const sharesOf = sharerFor(tally);
  const amounts = new Map<string, Decimal>();
  const asSold = new Set<string>();
  const passed = new Map<string, ReturnLimits>();
  for (const [productId, ofProduct] of byProduct(lines)) {
    for (const share of sharesOf(productId, ofProduct)) {
      const {id} = share.line;
      amounts.set(id, share.amount);
      if (share.asSold) asSold.add(id);
      if (share.passed) passed.set(id, share.passed);
    }
  }
  return {amounts, asSold, passed};
}
