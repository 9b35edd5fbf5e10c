import {charsets, encodeText, type Charset} from './charsets';
import {COLUMNS, DOTS_PER_COLUMN, type Page, type TextLine} from './paper';
import {qrModules} from './qrModules';

const LF = 0x0a;
const ESC = 0x1b;
const FS = 0x1c;
const GS = 0x1d;

const INITIALISE = [ESC, 0x40];
const CHINESE_ON = [FS, 0x26];
const CHINESE_OFF = [FS, 0x2e];
const FEED_AND_CUT = [GS, 0x56, 0x42, 0x00];
const FEED_TO_TEAR_BAR = [LF, LF, LF, LF];

/** Rows of dots in one raster command. A cheap printer drops an image that overflows its buffer. */
const BAND_ROWS = 24;
const LARGEST_MODULE_DOTS = 6;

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

/** A centred QR code as an image, which also prints where the firmware has no QR command. */
function qrImage(data: string, paperDots: number) {
  const modules = qrModules(data);
  const scale = Math.min(
    Math.floor(paperDots / modules.length),
    LARGEST_MODULE_DOTS,
  );
  const margin = Math.floor((paperDots - modules.length * scale) / 2);
  const rowBytes = Math.ceil((paperDots - margin) / 8);

  const rows = modules.flatMap(row => {
    const bytes = Array.from({length: rowBytes}, (_, index) => {
      let byte = 0;
      for (let dot = index * 8; dot < index * 8 + 8; dot++) {
        byte = (byte << 1) | (row[Math.floor((dot - margin) / scale)] ? 1 : 0);
      }
      return byte;
    });
    return Array.from({length: scale}, () => bytes);
  });

  const bands = [];
  for (let top = 0; top < rows.length; top += BAND_ROWS) {
    const band = rows.slice(top, top + BAND_ROWS);
    bands.push([
      GS,
      0x76,
      0x30,
      0x00,
      ...twoBytes(rowBytes),
      ...twoBytes(band.length),
      ...band.flat(),
    ]);
  }
  return bands;
}

/** One copy as ESC/POS. It starts by resetting the printer, so each copy can be sent on its own. */
export function pageBytes(page: Page, {cut}: {cut: boolean}) {
  const commands = [INITIALISE];
  let style: Style = {bold: false, large: false};

  for (const line of page.lines) {
    if (line.kind === 'qr') {
      commands.push(
        ...qrImage(line.data, COLUMNS[page.width] * DOTS_PER_COLUMN),
      );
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
