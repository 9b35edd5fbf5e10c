import type {GoodsLine, Inspection} from '../drafts/draft';
import {goodsAmong, orderedUnits, type Inspected} from '../drafts/inspection';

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
  before: Inspected,
  lines: readonly GoodsLine[],
): Inspection | null {
  const {inspection} = before;
  if (!inspection || lines === before.lines) return inspection;

  const previous = new Map(
    goodsAmong(before.lines).map(line => [line.id, line]),
  );
  const goods = goodsAmong(lines);
  const unchanged =
    goods.length === previous.size &&
    goods.every(line => sameGoods(previous.get(line.id), line));
  if (unchanged) return inspection;

  const inspected: Inspection['inspected'] = {};
  for (const line of goods) {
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

/** The inspection as it holds for the lines of another phone's copy, which have ids of their own. */
export function inspectionOnCopy(
  {lines: own, inspection}: Inspected,
  lines: readonly GoodsLine[],
): Inspection | null {
  if (!inspection || lines === own) return inspection;
  const unmatched = [...lines];
  const inspected: Inspection['inspected'] = {};
  const renamed = own.map(line => {
    const at = unmatched.findIndex(
      ({productId, unit}) => productId === line.productId && unit === line.unit,
    );
    const [twin] = at < 0 ? [] : unmatched.splice(at, 1);
    const id = twin?.id ?? `removed ${line.id}`;
    const count = inspection.inspected[line.id];
    if (count) inspected[id] = count;
    return {...line, id};
  });
  return inspectionAfterEdit(
    {lines: renamed, inspection: {...inspection, inspected}},
    lines,
  );
}

/**
 * The inspection of `restored`, to which a line that was removed from `before`
 * has been put back. The line has its count again, and if nothing else has
 * changed since, the inspection is as finished as it was.
 */
export function inspectionAfterUndo(
  restored: Inspected,
  before: Inspected,
  lineId: string,
): Inspection | null {
  const {inspection, lines} = restored;
  const earlier = inspectionAfterEdit(before, lines);
  if (!inspection || !earlier) return inspection;

  const count = earlier.inspected[lineId];
  const inspected = {...inspection.inspected, ...(count && {[lineId]: count})};
  const untouched =
    inspection.mode === earlier.mode &&
    lines.every(({id}) => inspected[id] === earlier.inspected[id]);
  return untouched ? earlier : {...inspection, state: 'in_progress', inspected};
}
