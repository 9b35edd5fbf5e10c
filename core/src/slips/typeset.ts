import {barcodeLine} from './barcodeLine';
import type {Block, RowStyle, TextStyle} from './blocks';
import {columnsOf} from './charsets';
import {
  COLUMNS,
  type Charset,
  type PageLine,
  type PaperWidth,
  type SlipPage,
  type TextLine,
} from './paper';
import {printable} from './printable';
import {wrap} from './wrap';

export interface Paper {
  width: PaperWidth;
  charset: Charset;
  /** The company's, which names a currency sign that the printer lacks. */
  currency: string;
}

const LINE_BREAK = /\r\n|[\n\r]/;

export function typeset(blocks: readonly Block[], paper: Paper): SlipPage {
  const columns = COLUMNS[paper.width];
  let whole = true;

  function clean(source: string, charset = paper.charset) {
    const result = printable(source, charset, paper.currency);
    whole &&= result.whole;
    return result.text;
  }

  const measure = (text: string) => columnsOf(text, paper.charset);
  const alignRight = (text: string, room: number) =>
    ' '.repeat(room - measure(text)) + text;

  const line = (
    text: string,
    {bold = false, large = false, charset = paper.charset}: TextStyle = {},
  ): TextLine => ({
    kind: 'text',
    text: text.trimEnd(),
    charset,
    bold,
    large,
  });

  function paragraph(source: string, style: TextStyle) {
    const charset = style.charset ?? paper.charset;
    const room = style.large ? columns / 2 : columns;
    return wrap(clean(source, charset), room, charset).map(text => {
      const margin = style.center ? (room - columnsOf(text, charset)) / 2 : 0;
      return line(' '.repeat(Math.floor(margin)) + text, style);
    });
  }

  /** The value shares the label's last line if it fits there, and otherwise goes below. */
  function row(label: string, value: string, style: RowStyle) {
    const indent = style.indent ? ' ' : '';
    const labels = wrap(label, columns - indent.length, paper.charset).map(
      text => indent + text,
    );
    const last = labels.pop() ?? '';
    const room = columns - measure(last);
    const rest =
      value === '' || measure(value) < room
        ? [last + alignRight(value, room)]
        : [
            last,
            ...wrap(value, columns, paper.charset).map(text =>
              alignRight(text, columns),
            ),
          ].filter(Boolean);
    return [...labels, ...rest].map(text => line(text, style));
  }

  function table(head: string[], body: string[][]) {
    const [headings = [], ...rows] = [head, ...body].map(cells =>
      cells.map(cell => clean(cell)),
    );
    const widths = headings.map((heading, column) =>
      rows.reduce(
        (widest, cells) => Math.max(widest, measure(cells[column] ?? '')),
        measure(heading),
      ),
    );
    const figuresOf = (cells: string[]) =>
      widths
        .map((width, column) => alignRight(cells[column] ?? '', width))
        .slice(1)
        .join(' ');

    if (measure(figuresOf(headings)) <= columns) {
      return [headings, ...rows].flatMap(cells =>
        row(cells[0] ?? '', figuresOf(cells), {bold: cells === headings}),
      );
    }
    // Figures too long to stand side by side take a line each, beside their heading.
    return rows.flatMap(([name = '', ...figures]) => [
      ...row(name, '', {}),
      ...figures.flatMap((figure, index) =>
        figure ? row(headings[index + 1] ?? '', figure, {indent: true}) : [],
      ),
    ]);
  }

  function linesOf(block: Block): PageLine[] {
    switch (block.kind) {
      case 'text':
        return block.text
          .split(LINE_BREAK)
          .flatMap(part => paragraph(part, block));
      case 'row':
        return row(clean(block.label), clean(block.value), block);
      case 'table':
        return table(block.head, block.rows);
      case 'signature': {
        const label = clean(block.label);
        return row(
          label,
          '_'.repeat(Math.max(columns - measure(label) - 1, columns / 2)),
          {},
        );
      }
      case 'rule':
        return [line('-'.repeat(columns))];
      case 'gap':
        return [line('')];
      case 'qr':
        return [block];
      case 'barcode':
        return [barcodeLine(block.data, paper.width)];
    }
  }

  const lines = blocks.flatMap(linesOf);
  return {width: paper.width, lines, whole};
}
