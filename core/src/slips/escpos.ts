import {charsets, encodeText} from './charsets';
import {
  BAR_DOTS,
  type BarsLine,
  type Charset,
  type SlipPage,
  type TextLine,
} from './paper';
import {qrModules} from './qrModules';

const LF = 0x0a;
const ESC = 0x1b;
const FS = 0x1c;
const GS = 0x1d;

const INITIALISE = [ESC, 0x40];
const CHINESE_ON = [FS, 0x26];
const CHINESE_OFF = [FS, 0x2e];
const ALIGN_LEFT = [ESC, 0x61, 0];
const ALIGN_CENTRE = [ESC, 0x61, 1];
/** The printer makes 2 by 2 dots of each bit, so an image takes a quarter of the bytes. */
const DOUBLED_RASTER = [GS, 0x76, 0x30, 3];
/** Each bit is one dot wide and two high. */
const TALL_RASTER = [GS, 0x76, 0x30, 2];
const FEED_AND_CUT = [GS, 0x56, 0x42, 0x00];
const FEED_TO_TEAR_BAR = [LF, LF, LF, LF];

/** Rows in one raster command. A cheap printer drops an image that overflows its buffer. */
const BAND_ROWS = 24;
/** Once doubled, half a millimetre. */
const MODULE_BITS = 2;

const twoBytes = (value: number) => [value & 0xff, value >> 8];

// Many printers start in Chinese mode, where two accented letters would become one Chinese character.
function selectCharset(charset: Charset) {
  const {codePage} = charsets[charset];
  return codePage === undefined
    ? CHINESE_ON
    : [...CHINESE_OFF, ESC, 0x74, codePage];
}

type Style = Pick<TextLine, 'bold' | 'large'> & {charset?: Charset};

const restyle = (from: Style, to: TextLine) => [
  ...(from.charset === to.charset ? [] : selectCharset(to.charset)),
  ...(from.bold === to.bold ? [] : [ESC, 0x45, to.bold ? 1 : 0]),
  ...(from.large === to.large ? [] : [GS, 0x21, to.large ? 0x11 : 0]),
];

/** A row of modules as raster bytes, leftmost in the high bits. */
function rasterRow(modules: boolean[], bitsEach: number) {
  const bits = modules.flatMap(dark => Array<boolean>(bitsEach).fill(dark));
  return Array.from({length: Math.ceil(bits.length / 8)}, (_, index) =>
    bits
      .slice(index * 8, index * 8 + 8)
      .reduce((byte, dark, bit) => (dark ? byte | (0x80 >> bit) : byte), 0),
  );
}

/** Codes are sent as images, which also print where the firmware has no command for them. */
function centredImage(command: number[], rows: number[][]) {
  const bands = [];
  for (let top = 0; top < rows.length; top += BAND_ROWS) {
    const band = rows.slice(top, top + BAND_ROWS);
    const bytes = band.flat();
    bands.push([
      ...command,
      ...twoBytes(bytes.length / band.length),
      ...twoBytes(band.length),
      ...bytes,
    ]);
  }
  return [ALIGN_CENTRE, ...bands, ALIGN_LEFT];
}

const qrImage = (data: string) =>
  centredImage(
    DOUBLED_RASTER,
    qrModules(data).flatMap(row =>
      Array<number[]>(MODULE_BITS).fill(rasterRow(row, MODULE_BITS)),
    ),
  );

const barsImage = ({modules, moduleDots}: BarsLine) =>
  centredImage(
    TALL_RASTER,
    Array<number[]>(BAR_DOTS / 2).fill(rasterRow(modules, moduleDots)),
  );

/** One copy as ESC/POS. It starts by resetting the printer, so each copy can be sent on its own. */
export function pageBytes(page: SlipPage, {cut}: {cut: boolean}) {
  const commands = [INITIALISE];
  let style: Style = {bold: false, large: false};

  for (const line of page.lines) {
    if (line.kind === 'qr') {
      commands.push(...qrImage(line.data));
    } else if (line.kind === 'bars') {
      commands.push(...barsImage(line));
    } else {
      commands.push([
        ...restyle(style, line),
        ...encodeText(line.text, line.charset),
        LF,
      ]);
      style = line;
    }
  }
  commands.push(cut ? FEED_AND_CUT : FEED_TO_TEAR_BAR);
  return Uint8Array.from(commands.flat());
}
