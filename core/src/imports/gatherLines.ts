import {LIMITS} from './limits';
import {isFilled, textOf, tooManyRows, type Cell, type Line} from './table';
import {unreadable} from './wording';

/** Twice what any field takes, so a text that is cut here is still too long for it. */
const KEPT_LENGTH = 2000;

/** A cell's text, less what could only cost time and memory. */
export function keptText(whole: string) {
  if (whole.length <= KEPT_LENGTH) return whole;
  const text = whole.trim();
  return text.length > KEPT_LENGTH ? `${text.slice(0, KEPT_LENGTH)}…` : text;
}

/** A for 0, and AA for 26. */
const columnName = (index: number): string =>
  index < 0
    ? ''
    : columnName(Math.floor(index / 26) - 1) +
      String.fromCharCode(65 + (index % 26));

export const tooFarRight = (index: number, row: number) =>
  unreadable('too_many_columns', {
    cell: `${columnName(index)}${row}`,
    most: LIMITS.columns,
  });

/**
 * Takes a file's rows as they are read, and refuses it at the first that passes
 * a limit. Empty rows and the empty cells that end a row count for nothing,
 * since formatting leaves them by the million.
 */
export function gatherLines() {
  const lines: Line[] = [];
  const widthsOfHead: number[] = [];
  let widest = 0;
  let count = 0;

  /** `width` is how far the row reaches in the file, with its empty cells. */
  function add(row: number, cells: Cell[], width = cells.length) {
    let used = cells.length;
    while (used > 0 && textOf(cells[used - 1]) === '') used--;
    if (used > LIMITS.columns) throw tooFarRight(used - 1, row);
    const kept = cells.slice(0, used);
    if (!kept.some(isFilled)) return;
    if (lines.length < LIMITS.headRows) widthsOfHead.push(width);
    if (lines.push({row, cells: kept}) > LIMITS.headRows + LIMITS.rows)
      throw tooManyRows();
    widest = Math.max(widest, used);
    count += used;
    if (count > LIMITS.cells)
      throw unreadable('too_many_cells', {most: LIMITS.cells / 1e6});
  }

  /** A row that may be the header gets back its empty cells over columns that hold anything. */
  function finish() {
    for (const [index, width] of widthsOfHead.entries()) {
      const cells = lines[index]?.cells ?? [];
      while (cells.length < Math.min(width, widest)) cells.push(null);
    }
    return lines;
  }

  return {add, finish};
}
