import type {Figure} from '@stockslip/core/reports/columns';

export interface TableLayout {
  /** The figures on the name's own line. */
  beside: {figure: Figure; width: number}[];
  /** Lines of equal columns under it. Null holds an empty place. */
  below: (Figure | null)[][];
}

const DIGIT_WIDTH = 8.4;
const COLUMN_GAP = 10;
const LEAST_NAME_WIDTH = 120;
const LEAST_TAP_WIDTH = 44;

/**
 * Fits a table to a phone without scrolling sideways or cutting a figure. If
 * they do not all fit beside the name, all but the headline go under it.
 */
export function layOutTable(
  {figures, headline}: {figures: readonly Figure[]; headline: Figure},
  lengthOf: (figure: Figure) => number,
  {width, fontScale}: {width: number; fontScale: number},
): TableLayout {
  const columns = figures.map(figure => ({
    figure,
    width: Math.max(
      LEAST_TAP_WIDTH,
      Math.ceil(lengthOf(figure) * DIGIT_WIDTH * fontScale) + COLUMN_GAP,
    ),
  }));
  const needed = columns.reduce(
    (total, column) => total + column.width,
    LEAST_NAME_WIDTH * fontScale,
  );
  const others = columns.filter(column => column.figure !== headline);
  if (needed <= width || others.length === 0)
    return {beside: columns, below: []};

  const fitting = Math.max(
    1,
    Math.floor(width / Math.max(...others.map(column => column.width))),
  );
  const lines = Math.ceil(others.length / fitting);
  const perLine = Math.max(
    Math.ceil(others.length / lines),
    Math.min(fitting, 3),
  );
  const below = Array.from({length: lines}, (_, line) => {
    const own = others
      .slice(line * perLine, (line + 1) * perLine)
      .map(column => column.figure);
    return [...Array<null>(perLine - own.length).fill(null), ...own];
  });
  return {beside: columns.filter(column => column.figure === headline), below};
}
