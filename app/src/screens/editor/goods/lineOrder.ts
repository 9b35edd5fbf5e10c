import type {GoodsLine} from '@stockslip/core/drafts/draft';

/** Past this many lines, scrolling to a scanned one is slow, so it comes up to the camera instead. */
const LONG_LIST = 30;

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
  const byId = new Map(lines.map(line => [line.id, line]));
  return [
    ...[...last.raised].flatMap(id => byId.get(id) ?? []),
    ...lines.filter(line => !last.raised.has(line.id)),
  ];
}
