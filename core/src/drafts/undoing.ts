import {withLines} from './breaks';
import type {Draft} from './draft';

/** One change to a draft's lines. */
export interface Step {
  before: Draft;
  after: Draft;
}

/** What a line's price, rate or book quantity depends on. */
const TERMS = [
  'partner',
  'memberCard',
  'taxIncluded',
  'source',
  'refund',
  'warehouse',
  'date',
] as const;

const sameTerms = (one: Draft, other: Draft) =>
  TERMS.every(term => one[term] === other[term]);

export const changesLines = ({before, after}: Step) =>
  sameTerms(before, after) &&
  (before.lines !== after.lines || before.moneyLines !== after.moneyLines);

/** Lines that were added can always be taken away. Others would come back at terms that may no longer hold. */
export const canUndo = (draft: Draft, {before, after}: Step) =>
  sameTerms(draft, before) ||
  (['lines', 'moneyLines'] as const).every(list =>
    before[list].every((line, index) => line === after[list][index]),
  );

function undone<Line extends {id: string}>(
  now: Line[],
  before: Line[],
  after: Line[],
) {
  const byId = (lines: Line[]) => new Map(lines.map(line => [line.id, line]));
  const [was, became, is] = [byId(before), byId(after), byId(now)];
  const lines = now.flatMap(line =>
    was.get(line.id) === became.get(line.id) ? line : (was.get(line.id) ?? []),
  );
  for (const [index, line] of before.entries())
    if (!became.has(line.id) && !is.has(line.id)) lines.splice(index, 0, line);
  return lines;
}

/** Takes back what a step added, changed or removed, and leaves the other lines as they are now. */
export function undoStep(draft: Draft, {before, after}: Step): Draft {
  const untouched =
    draft.lines === after.lines && draft.inspection === after.inspection;
  return {
    ...withLines(draft, undone(draft.lines, before.lines, after.lines)),
    moneyLines: undone(draft.moneyLines, before.moneyLines, after.moneyLines),
    inspection: untouched ? before.inspection : draft.inspection,
  };
}
