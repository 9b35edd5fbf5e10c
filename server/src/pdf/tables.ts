import type {
  Labelled,
  PrintedTable,
  TableCell,
} from '@stockslip/core/printouts/printout';
import type {Content, Style} from 'pdfmake/interfaces';
import {widthOf} from './fonts';
import {caption, COLORS, muted, text} from './lettering';
import {BODY} from './pages';

const STYLES: Record<PrintedTable['columns'][number]['kind'], Style> = {
  main: {},
  text: {},
  figure: {alignment: 'right', noWrap: true},
};

/** Past this many characters a column wraps, so that a long unit leaves the item its room. */
const SHORT_TEXT = 16;
const WRAPPED_WIDTH = 76;

function cell(content: TableCell, style: Style): Content {
  if (typeof content === 'string') return text(content, style);
  // An empty line would take no room.
  if (Array.isArray(content))
    return content.map(line =>
      text(line || '\u00a0', {...style, noWrap: true}),
    );
  return [text(content.text, style), muted(content.under, {fontSize: 8})];
}

type Widths = (number | string)[];

const ownWidths = ({columns, rows}: PrintedTable): Widths =>
  columns.map(({kind}, index) => {
    if (kind === 'main') return '*';
    const wraps =
      kind === 'text' &&
      rows.some(row => String(row[index]).length > SHORT_TEXT);
    return wraps ? WRAPPED_WIDTH : 'auto';
  });

/** Measuring every cell of a long table would take longer than drawing it. */
const MEASURED = 200;
/** More than this would leave the item no room. */
const WIDEST_TEXT = 104;

/** Widths that suit all the rows, so that the columns of a table's parts line up. */
const sharedWidths = ({columns, rows}: PrintedTable): Widths =>
  columns.map(({kind, heading}, index) => {
    if (kind === 'main') return '*';
    const longest = [...new Set(rows.flatMap(row => row[index] ?? []))]
      .filter(line => typeof line === 'string')
      .sort((a, b) => b.length - a.length)
      .slice(0, MEASURED);
    const widest = Math.max(
      ...[heading.toUpperCase(), ...longest].map(
        line => widthOf(line, BODY) + 2,
      ),
    );
    // Lines that stand beside another cell's must not wrap.
    const wraps = kind === 'text' && !Array.isArray(rows[0]?.[index]);
    return wraps ? Math.min(widest, WIDEST_TEXT) : widest;
  });

/** A table, or one for each of its parts. */
export function tables(whole: PrintedTable): Content[] {
  if (!whole.parts?.length) return [table(whole)];
  const widths = sharedWidths(whole);
  const rows = [...whole.rows];
  return whole.parts.map(part => {
    const columns = whole.columns.map(column =>
      column.kind === 'main' ? {...column, heading: part.heading} : column,
    );
    const own = table({columns, rows: rows.splice(0, part.rows)}, widths);
    return {stack: [own], marginBottom: 14};
  });
}

/** Its headings repeat on every page, and no row is split between two. */
export function table(
  printed: PrintedTable,
  widths = ownWidths(printed),
): Content {
  const {columns, rows} = printed;
  return {
    table: {
      headerRows: 1,
      keepWithHeaderRows: Math.min(rows.length, 1),
      dontBreakRows: true,
      widths,
      body: [
        columns.map(({heading, kind}) =>
          caption(heading, {...STYLES[kind], fillColor: COLORS.band}),
        ),
        ...rows.map(row =>
          columns.map(({kind}, index) => cell(row[index] ?? '', STYLES[kind])),
        ),
      ],
    },
    layout: {
      hLineWidth: line => (line > 1 ? 0.5 : 0),
      hLineColor: COLORS.rule,
      vLineWidth: () => 0,
      paddingLeft: () => 6,
      paddingRight: () => 6,
      paddingTop: () => 4,
      paddingBottom: () => 4,
    },
  };
}

/** A label on the left, and its value on the right. */
export const pair = ({label, value, strong}: Labelled): Content => ({
  columns: [
    {...muted(label), width: 90},
    {...text(value, {alignment: 'right', bold: strong}), width: '*'},
  ],
  columnGap: 4,
  marginBottom: 5,
});
