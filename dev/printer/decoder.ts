import {eastAsianWidth} from 'get-east-asian-width';
import iconv from 'iconv-lite';

export interface Cell {
  character: string;
  /** How many normal characters wide it is. */
  columns: number;
  bold: boolean;
  large: boolean;
}

export type PrintedLine =
  | {kind: 'text'; cells: Cell[]}
  /** Rows of dots from the left. True is black. */
  | {kind: 'image'; rows: boolean[][]; centred: boolean};

export interface Printout {
  lines: PrintedLine[];
  cut: boolean;
}

/** How a printer's firmware reads text in Chinese mode. */
export type Firmware = 'gb18030' | 'utf-8';

const LF = 0x0a;
const SPACE = 0x20;
const DOTS_PER_COLUMN = 12;
const WIDEST_PAPER = 48;
const CODE_PAGES: Record<number, string> = {
  0: 'cp437',
  2: 'cp850',
  16: 'cp1252',
  17: 'cp866',
  19: 'cp858',
};

/** Commands that only restate how a printer starts. Other encoders send them. */
const RESTATEMENTS = [
  '1b2000',
  '1b2d00',
  '1b3300',
  '1b4d00',
  '1b7b00',
  '1c2d00',
  '1c530000',
  '1d4200',
  '1d4c0000',
  '1d578001',
  '1d574002',
  '1d6100',
  '1d7201',
];

// Like most cheap printers, this one starts in Chinese mode.
const AT_START = {
  chinese: true,
  codePage: 'cp437',
  bold: false,
  large: false,
  centred: false,
};

const hex = (bytes: Uint8Array) =>
  Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');

export const widthOf = (cells: Cell[]) =>
  cells.reduce((sum, cell) => sum + cell.columns, 0);

/**
 * What a printer would put on paper. Where a real one would print rubbish or
 * guess, this throws: on a command or value that it does not know, on a line
 * wider than any paper, and on bytes that end halfway.
 */
export function decode(
  bytes: Uint8Array,
  firmware: Firmware = 'gb18030',
): Printout {
  const printout: Printout = {lines: [], cut: false};
  let state = {...AT_START};
  let cells: Cell[] = [];
  let at = 0;

  function fail(problem: string): never {
    throw new Error(`ESC/POS: ${problem} at byte ${at}`);
  }

  function take(count: number) {
    if (at + count > bytes.length) fail('a command is cut short');
    return bytes.subarray(at, (at += count));
  }

  const number = (length: number) =>
    take(length).reduceRight((value, byte) => value * 256 + byte, 0);
  const choice = <Value>(values: Record<number, Value>) =>
    values[number(1)] ?? fail('an unknown value');

  function moveTo(dots: number) {
    while (widthOf(cells) < Math.floor(dots / DOTS_PER_COLUMN)) {
      cells.push({character: ' ', columns: 1, bold: false, large: false});
    }
  }

  function raster() {
    if (cells.length > 0) fail('an image inside a line');
    const [wide = 1, high = 1] = choice({0: [1, 1], 2: [1, 2], 3: [2, 2]});
    const times =
      (count: number) =>
      <Dots>(dots: Dots) =>
        Array<Dots>(count).fill(dots);
    const [rowBytes, height] = [number(2), number(2)];
    if (rowBytes * 8 * wide > WIDEST_PAPER * DOTS_PER_COLUMN)
      fail('an image wider than the paper');
    const rows = Array.from({length: height}, () =>
      [...take(rowBytes)]
        .flatMap(byte =>
          Array.from({length: 8}, (_, bit) => (byte & (0x80 >> bit)) !== 0),
        )
        .flatMap(times(wide)),
    ).flatMap(times(high));
    const above = printout.lines.at(-1);
    if (above?.kind === 'image') above.rows.push(...rows);
    else printout.lines.push({kind: 'image', rows, centred: state.centred});
  }

  const commands: Record<string, () => unknown> = {
    '1b40': () => (state = {...AT_START}),
    '1b45': () => (state.bold = choice({0: false, 1: true})),
    '1d21': () => (state.large = choice({0: false, 0x11: true})),
    '1b74': () => (state.codePage = choice(CODE_PAGES)),
    '1c26': () => (state.chinese = true),
    '1c2e': () => (state.chinese = false),
    '1b24': () => moveTo(number(2)),
    '1b5c': () => moveTo(widthOf(cells) * DOTS_PER_COLUMN + number(2)),
    '1b61': () => (state.centred = choice({0: false, 1: true})),
    '1d7630': raster,
    // A request for the paper's status prints nothing.
    '100404': () => {},
    '1d564200': () => (printout.cut = true),
  };
  const known = [...Object.keys(commands), ...RESTATEMENTS];

  function command() {
    const ahead = hex(bytes.subarray(at, at + 4));
    const name =
      known.find(each => ahead.startsWith(each)) ??
      fail(`an unknown command, ${ahead},`);
    take(name.length / 2);
    commands[name]?.();
  }

  function characters() {
    if (state.centred) fail('text that the printer would move');
    const length = bytes.subarray(at).findIndex(byte => byte < SPACE);
    const run = take(length === -1 ? bytes.length - at : length);
    const {chinese, codePage, bold, large} = state;
    for (const character of chinese
      ? new TextDecoder(firmware).decode(run)
      : iconv.decode(run, codePage)) {
      const point = character.codePointAt(0) ?? 0;
      const wide =
        chinese &&
        (firmware === 'utf-8' ? eastAsianWidth(point) === 2 : point > 0x7f);
      const combining =
        firmware === 'utf-8' && /\p{Mn}|\p{Me}/u.test(character);
      cells.push({
        character,
        columns: combining ? 0 : (wide ? 2 : 1) * (large ? 2 : 1),
        bold,
        large,
      });
    }
    if (widthOf(cells) > WIDEST_PAPER) fail('a line wider than the paper');
  }

  function lineFeed() {
    take(1);
    printout.lines.push({kind: 'text', cells});
    cells = [];
  }

  for (let byte = bytes[at]; byte !== undefined; byte = bytes[at]) {
    if (byte === LF) lineFeed();
    else if (byte < SPACE) command();
    else characters();
  }
  if (cells.length > 0) fail('text that is never fed out');
  return printout;
}

/** The printed text, without the blank paper after it. */
export const textOf = ({lines}: Printout) =>
  lines
    .flatMap(line =>
      line.kind === 'text'
        ? line.cells.map(cell => cell.character).join('')
        : [],
    )
    .join('\n')
    .trimEnd();
