import {memo, type CSSProperties} from 'react';
import {
  widthOf,
  type Cell,
  type PrintedLine,
  type Printout,
} from '../../printer/decoder';

const PIXELS_PER_COLUMN = 7;
const DOTS_PER_COLUMN = 12;
const FONT_SIZE = PIXELS_PER_COLUMN / 0.6;

const paper: CSSProperties = {
  boxSizing: 'content-box',
  flex: 'none',
  margin: '8px auto 0',
  padding: 12,
  background: 'white',
  color: 'black',
  font: `${FONT_SIZE}px/1.4 IBMPlexMono-Regular, monospace`,
  whiteSpace: 'pre',
};

const tornOff: CSSProperties = {
  mask: 'conic-gradient(from -45deg at bottom, black 90deg, transparent 0) 50% / 8px 100%',
};

const columnsOf = (line: PrintedLine) =>
  line.kind === 'text'
    ? widthOf(line.cells)
    : (line.rows[0]?.length ?? 0) / DOTS_PER_COLUMN;

function character({character, columns, bold, large}: Cell, index: number) {
  if (columns === 1 && !bold) return character;
  const style: CSSProperties = {
    display: 'inline-block',
    width: columns * PIXELS_PER_COLUMN,
    textAlign: 'center',
    fontSize: large ? '2em' : undefined,
    fontFamily: bold ? 'IBMPlexMono-Bold, monospace' : undefined,
  };
  return (
    <span key={index} style={style}>
      {character}
    </span>
  );
}

function pictureOf(rows: boolean[][]) {
  const canvas = document.createElement('canvas');
  canvas.width = rows[0]?.length ?? 0;
  canvas.height = rows.length;
  const pen = canvas.getContext('2d')!;
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.fillStyle = 'black';
  rows.forEach((row, y) =>
    row.forEach((black, x) => black && pen.fillRect(x, y, 1, 1)),
  );
  return canvas.toDataURL();
}

export const Paper = memo(function Paper({
  label,
  printout,
}: {
  label: string;
  printout: Printout;
}) {
  const columns = printout.lines.some(line => columnsOf(line) > 32) ? 48 : 32;
  return (
    <article
      aria-label={label}
      style={{
        ...paper,
        ...(!printout.cut && tornOff),
        width: columns * PIXELS_PER_COLUMN,
      }}
    >
      {printout.lines.map((line, index) =>
        line.kind === 'text' ? (
          <span key={index}>
            {line.cells.map(character)}
            {'\n'}
          </span>
        ) : (
          <img
            key={index}
            alt="Printed image"
            src={pictureOf(line.rows)}
            style={{
              display: 'block',
              marginInline: line.centred ? 'auto' : undefined,
              width: columnsOf(line) * PIXELS_PER_COLUMN,
            }}
          />
        ),
      )}
    </article>
  );
});
