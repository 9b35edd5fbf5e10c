import {
  present,
  type PrintedTable,
  type TableCell,
} from '@stockslip/core/printouts/printout';
import {band, beside, padded, shaded, stack, type Content} from './blocks';
import {widthOf} from './fonts';
import {
  BODY,
  caption,
  CAPTION,
  COLORS,
  muted,
  text,
  type Style,
} from './lettering';
import type {Passage} from './paginate';

const STYLES: Record<PrintedTable['columns'][number]['kind'], Style> = {
  main: {},
  text: {},
  figure: {alignment: 'right', noWrap: true},
};

// In points.
const PADDING = {top: 4, right: 6, bottom: 4, left: 6};
const COLUMN_GAP = PADDING.left + PADDING.right;
const BETWEEN_PARTS = 14;
/** Past this a column wraps, and is narrower, so that a long unit leaves the item its room. */
const WIDEST_TEXT = 104;
const WRAPPED_WIDTH = 76;
const LEAST_SHARE_OF_MAIN = 0.2;

function cell(content: TableCell, style: Style): Content {
  if (typeof content === 'string') return text(content, style);
  // Lines that stand beside another cell's must not wrap.
  if (Array.isArray(content))
    return stack(...content.map(line => text(line, {...style, noWrap: true})));
  return stack(text(content.text, style), muted(content.under, {fontSize: 8}));
}

const linesOf = (content: TableCell = '') =>
  typeof content === 'object' && 'under' in content
    ? [content.text, content.under]
    : [content].flat();

/** Widths that suit all the rows, so that a table's parts and pages line up. The main column has none. */
function widthsOf({columns, rows}: PrintedTable, whole: number) {
  const wanted = columns.map(({kind, heading}, index) => {
    if (kind === 'main') return 0;
    const widest = rows
      .flatMap(row => linesOf(row[index]))
      .reduce(
        (most, line) => Math.max(most, widthOf(line, BODY)),
        widthOf(heading.toUpperCase(), CAPTION),
      );
    const wraps = kind === 'text' && !Array.isArray(rows[0]?.[index]);
    return wraps && widest > WIDEST_TEXT ? WRAPPED_WIDTH : widest;
  });
  const room = whole * (1 - LEAST_SHARE_OF_MAIN) - columns.length * COLUMN_GAP;
  const scale = Math.min(1, room / wanted.reduce((a, b) => a + b));
  return columns.map(({kind}, index) =>
    kind === 'main' ? undefined : (wanted[index] ?? 0) * scale,
  );
}

/** A passage for each row, under the headings of its part. */
export function* rowsOf(
  table: PrintedTable,
  width: number,
  gap = 0,
): Generator<Passage> {
  const {columns, rows} = table;
  const widths = widthsOf(table, width);
  const across = (cells: Content[]) =>
    padded(
      beside(
        cells.map((content, index) => [content, widths[index]]),
        COLUMN_GAP,
      ),
      PADDING,
    );
  const rowOf = (row: TableCell[]) =>
    stack(
      across(columns.map(({kind}, at) => cell(row[at] ?? '', STYLES[kind]))),
      band(0.5, COLORS.rule),
    );

  const parts: {heading?: string; rows: number}[] = table.parts?.length
    ? table.parts
    : [{rows: rows.length}];
  let done = 0;
  for (const part of parts) {
    const captions = columns.map(({heading, kind}) =>
      caption((kind === 'main' && part.heading) || heading, STYLES[kind]),
    );
    const heading = shaded(across(captions), COLORS.band)(width);
    const above = done === 0 ? gap : BETWEEN_PARTS;
    if (part.rows === 0) yield {...heading, gap: above};
    for (const [index, row] of rows.slice(done, done + part.rows).entries())
      yield {...rowOf(row)(width), heading, gap: index === 0 ? above : 0};
    done += part.rows;
  }
}

/** A short table of one part, kept whole. */
export const wholeTable =
  (table: PrintedTable): Content =>
  width => {
    const rows = [...rowsOf(table, width)];
    const blocks = present(rows[0]?.heading, ...rows);
    return stack(...blocks.map(block => () => block))(width);
  };
