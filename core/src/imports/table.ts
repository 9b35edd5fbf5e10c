import type {ImportKind} from './fields';
import {isKnownHeading} from './headings';
import {LIMITS} from './limits';
import {isFigure} from './values';
import {gistOf} from './vocabulary';
import {unreadable} from './wording';

/** CSV has only text. A workbook's cells have types. */
export type Cell = string | number | boolean | Date | null | undefined;

/** A row that is not empty, with its number in the spreadsheet. */
export interface Line {
  row: number;
  cells: Cell[];
}

export interface Table {
  /** Whatever stands above the header. */
  title: string;
  header: Line;
  lines: Line[];
  /** The rows of another list, which stands above this one. */
  passedOver: Line[];
}

export const textOf = (cell: Cell) =>
  cell instanceof Date
    ? (cell.toJSON() ?? '').slice(0, 10)
    : String(cell ?? '').trim();

export const isFilled = (cell: Cell) =>
  !/^(NULL|null|\\N|)$/.test(textOf(cell));

function countKnown(kind: ImportKind, {cells}: Line) {
  const headings = new Set(cells.map(textOf));
  return [...headings].filter(heading => isKnownHeading(kind, heading)).length;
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

/** Two rows of headings as one. An upper cell that heads a group, such as "Closing balance", reaches to the next. */
function stacked(upper: Line, lower: Line): Line {
  let group = '';
  const length = Math.max(upper.cells.length, lower.cells.length);
  const cells = Array.from({length}, (_, index) => {
    const [above, below] = [upper, lower].map(({cells}) =>
      textOf(cells[index]),
    );
    if (above) group = below && !gistOf(above).hasUnknown ? above : '';
    return below ? `${group} ${below}` : above;
  });
  return {row: lower.row, cells};
}

const figuresIn = ({cells}: Line) => cells.map(textOf).filter(isFigure).length;

/** The last of these rows under one or both of the two above it, where they might all be headings. */
function headersEndingIn(rows: Line[]) {
  const [last, middle, top] = rows.slice(-3).reverse();
  if (!last || !middle || figuresIn(last) + figuresIn(middle) > 0) return [];
  const two = stacked(middle, last);
  // A title may hold one figure, such as a year.
  return top && figuresIn(top) < 2
    ? [two, stacked(top, two), stacked(top, last)]
    : [two];
}

function findHeader(kind: ImportKind, lines: Line[]) {
  const head = lines.slice(0, LIMITS.headRows);
  const stacks = head.flatMap((_, end) =>
    headersEndingIn(head.slice(0, end + 1)),
  );
  const likeliest = best([...head, ...stacks], line => countKnown(kind, line));
  if (likeliest && countKnown(kind, likeliest) > 1) return likeliest;
  // One known word may be chance, so take the first row that is too wide for a title.
  const width = ({cells}: Line) => cells.filter(isFilled).length;
  const widest = Math.max(...head.map(width));
  return head.find(line => width(line) > widest / 2);
}

/** Whether a name's heading and the next come twice, as on a price list that is laid out to fill a page. */
function isSideBySide(kind: ImportKind, {cells}: Line) {
  const headings = cells.map(textOf);
  const pairs = headings.flatMap((heading, index) => {
    const next = headings[index + 1];
    return next && isKnownHeading(kind, heading, 'name')
      ? `${heading}\n${next}`
      : [];
  });
  return new Set(pairs).size < pairs.length;
}

/** Figures with no heading are a column of their own if more than this share of the rows have them. */
const STRAY_SHARE = 0.01;

/**
 * A stray comma pushes a row's figures past the headings, and a spreadsheet that
 * saves the file again pads the header to that row's length, which would hide it.
 */
function unpadded(header: Line, lines: Line[]): Line {
  const width = header.cells.map(isFilled).lastIndexOf(true) + 1;
  if (width === header.cells.length) return header;
  const beyond = lines.flatMap(({cells}) =>
    cells.slice(width).filter(isFilled),
  );
  const isSpill =
    beyond.length > 0 &&
    beyond.length <= lines.length * STRAY_SHARE &&
    beyond.every(cell => typeof cell === 'string' && isFigure(cell));
  return isSpill ? {...header, cells: header.cells.slice(0, width)} : header;
}

export const tooManyRows = () =>
  unreadable('too_many_rows', {most: LIMITS.rows});

/** The header and the rows under it. */
export function findTable(kind: ImportKind, all: Line[]): Table {
  const header = findHeader(kind, all);
  const start = all.findIndex(({row}) => row === header?.row);
  const lines = all.slice(start + 1);
  if (!header || lines.length === 0) throw unreadable('empty');
  if (lines.length > LIMITS.rows) throw tooManyRows();
  if (isSideBySide(kind, header)) throw unreadable('side_by_side');
  const above = all.slice(0, start);
  const otherHeader = above.find(
    line => figuresIn(line) === 0 && countKnown(kind, line) > 1,
  );
  return {
    title: above.flatMap(({cells}) => cells.map(textOf)).join(' '),
    header: unpadded(header, lines),
    lines,
    passedOver: above.filter(
      line => otherHeader && line.row > otherHeader.row && figuresIn(line) > 0,
    ),
  };
}
