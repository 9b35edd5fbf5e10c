import type {GoodsLine} from '@stockslip/core/drafts/draft';

/** Past this many lines, scrolling to a scanned one is slow, so it comes up to the camera instead. */
export const LONG_LIST = 30;

export interface LastAdded {
  lineId: string;
  /** The lines that are shown first, latest first. The document keeps its own order. */
  raised: ReadonlySet<string>;
}

export const afterAdding = (
  before: LastAdded | undefined,
  lineId: string,
  lines: readonly GoodsLine[],
): LastAdded => ({
  lineId,
  raised: new Set(
    lines.length > LONG_LIST ? [lineId, ...(before?.raised ?? [])] : [],
  ),
});

export function inShownOrder(lines: readonly GoodsLine[], last?: LastAdded) {
  if (!last?.raised.size) return lines;
  const raised = new Map<string, GoodsLine>();
  const rest: GoodsLine[] = [];
  for (const line of lines) {
    if (last.raised.has(line.id)) raised.set(line.id, line);
    else rest.push(line);
  }
  return [...last.raised].flatMap(id => raised.get(id) ?? []).concat(rest);
}
