import type {
  Labelled,
  PrintedTable,
  TableCell,
} from '@stockslip/core/printouts/printout';
import type {Content, Style} from 'pdfmake/interfaces';
import {caption, COLORS, muted, text} from './lettering';

const STYLES: Record<PrintedTable['columns'][number]['kind'], Style> = {
  main: {},
  text: {},
  figure: {alignment: 'right', noWrap: true},
};

/** Past this many characters a column wraps, so that a long unit leaves the item its room. */
const SHORT_TEXT = 16;
const WRAPPED_WIDTH = 76;

const cell = (content: TableCell, style: Style): Content =>
  typeof content === 'string'
    ? text(content, style)
    : [text(content.text, style), muted(content.under, {fontSize: 8})];

/** Its headings repeat on every page, and no row is split between two. */
export function table({columns, rows}: PrintedTable): Content {
  const widths = columns.map(({kind}, index) => {
    if (kind === 'main') return '*';
    const wraps =
      kind === 'text' &&
      rows.some(row => String(row[index]).length > SHORT_TEXT);
    return wraps ? WRAPPED_WIDTH : 'auto';
  });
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
