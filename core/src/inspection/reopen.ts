import type {GoodsLine} from '../drafts/draft';
import {orderedUnits, type Inspection, type Order} from './inspection';

const sameGoods = (a: GoodsLine | undefined, b: GoodsLine) =>
  a === b ||
  (a?.productId === b.productId && orderedUnits(a).eq(orderedUnits(b)));

/**
 * The inspection once the order's lines become `lines`. Any change to the goods
 * reopens it. A line keeps its count while that is still of the right product
 * and no more than is ordered; otherwise the wrong goods are in the box, and it
 * starts again.
 */
export function inspectionAfterEdit(
  before: Order,
  lines: readonly GoodsLine[],
): Inspection | null {
  const {inspection} = before;
  if (!inspection || lines === before.lines) return inspection;

  const previous = new Map(before.lines.map(line => [line.id, line]));
  const unchanged =
    lines.length === previous.size &&
    lines.every(line => sameGoods(previous.get(line.id), line));
  if (unchanged) return inspection;

  const inspected: Inspection['inspected'] = {};
  for (const line of lines) {
    const count = inspection.inspected[line.id];
    if (
      count !== undefined &&
      previous.get(line.id)?.productId === line.productId &&
      orderedUnits(line).gte(count)
    ) {
      inspected[line.id] = count;
    }
  }
  return {...inspection, state: 'in_progress', inspected};
}
