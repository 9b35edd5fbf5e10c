import type {ImportKind} from './fields';
import {headingKey, isKnownHeading} from './headings';
import {LIMITS} from './limits';
import {unreadable} from './wording';

/** CSV has only text. A workbook's cells have types. */
export type Cell = string | number | boolean | Date | null | undefined;

/** A row that is not empty, with its number in the spreadsheet. */
export interface Line {
  row: number;
  cells: Cell[];
}

export interface Table {
  header: Line;
  lines: Line[];
}

export const textOf = (cell: Cell) =>
  cell instanceof Date
    ? (cell.toJSON() ?? '').slice(0, 10)
    : String(cell ?? '').trim();

export const isFilled = (cell: Cell) =>
  !/^(NULL|null|\\N|)$/.test(textOf(cell));

/** A remark on a heading, as in `Price (USD)`, or its place, as in `Price [High Street]`. */
const QUALIFIER = /[(（[【].*/s;

function countKnown(kind: ImportKind, {cells}: Line) {
  if (cells.length > LIMITS.columns)
    throw unreadable('too_many_columns', {most: LIMITS.columns});
  const keys = new Set(
    cells.map(cell => headingKey(textOf(cell).replace(QUALIFIER, ''))),
  );
  return [...keys].filter(key => isKnownHeading(kind, key)).length;
}

/** The first of the items that score highest. */
export function best<Item>(
  items: readonly Item[],
  score: (item: Item) => number,
) {
  const scores = items.map(score);
  return items[scores.indexOf(Math.max(...scores))];
}

/** How many headings we know in the likeliest header. It picks among a workbook's sheets, or a text's separators. */
export const familiarity = (kind: ImportKind, lines: Line[]) =>
  Math.max(
    0,
    ...lines.slice(0, LIMITS.headRows).map(line => countKnown(kind, line)),
  );

function findHeader(kind: ImportKind, lines: Line[]) {
  const head = lines.slice(0, LIMITS.headRows);
  if (familiarity(kind, head) > 1)
    return best(head, line => countKnown(kind, line));
  // One known word may be chance, so take the first row that is too wide for a title.
  const width = ({cells}: Line) => cells.filter(isFilled).length;
  const widest = Math.max(...head.map(width));
  return head.find(line => width(line) > widest / 2);
}

export const tooManyRows = () =>
  unreadable('too_many_rows', {most: LIMITS.rows});

/** The header and the rows under it, without any title above. */
export function findTable(kind: ImportKind, all: Line[]): Table {
  const header = findHeader(kind, all);
  const lines = header ? all.slice(all.indexOf(header) + 1) : [];
  if (!header || lines.length === 0) throw unreadable('empty');
  if (lines.length > LIMITS.rows) throw tooManyRows();
  return {header, lines};
}
