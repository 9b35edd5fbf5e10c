import {dec} from '@stockslip/core/numbers/decimal';

const SHEET = /^xl\/worksheets\/[^/]+\.xml$/;

/** One character for each byte, so that any text is given back as it was. */
const BYTEWISE = 'latin1';

// Programs differ in the order of attributes, and some put a prefix on every tag.
const CELL =
  /<((?:\w+:)?c)( [^<>]*[^/<>])>((?:[^<]*<\/?(?:\w+:)?[fv]\b[^<>]*>){1,4})\s*<\/\1>/g;
const VALUE = /<(?:\w+:)?v>([^<]+)</;
const FORMULA = /<(?:\w+:)?f\b/;
const ERROR_OR_FORMULA = [' t="e"', '</f>', ':f>'];

/** A piece of a format such as 000000 or "SKU-"000\-00: text in quotes, an escaped sign, or any other. A semicolon ends it. */
const PIECE = /&quot;(.*?)&quot;|\\(.)|([^;])/gy;
const PLAIN_SIGN = /[-0 ()]/;

const attributeOf = (name: string) => {
  const pattern = new RegExp(` ${name}="([^"]*)"`);
  return (tag: string) => pattern.exec(tag)?.[1];
};
const addressOf = attributeOf('r');
const styleOf = attributeOf('s');
const typeOf = attributeOf('t');
const formatIdOf = attributeOf('numFmtId');
const formatCodeOf = attributeOf('formatCode');

/** The opening tags of one name within a list. */
function tagsIn(xml: string, list: string, name: string) {
  const [, inside = ''] = xml.split(new RegExp(`</?(?:\\w+:)?${list}\\b`), 2);
  return inside.match(new RegExp(`<(?:\\w+:)?${name}\\b[^<]*`, 'g')) ?? [];
}

/** A format's fixed text, with null for each digit. */
type Mask = (string | null)[];

/** The mask of a format that makes a code out of a whole number. */
function maskOf(format = ''): Mask | undefined {
  const pieces = [...format.matchAll(PIECE)];
  const isCode =
    format.includes('00') &&
    pieces.every(([, , , sign]) => !sign || PLAIN_SIGN.test(sign));
  if (!isCode) return undefined;
  return pieces.map(([piece, quoted, escaped]) =>
    piece === '0' ? null : (quoted ?? escaped ?? piece),
  );
}

function fill(mask: Mask, number: string) {
  const places = mask.filter(text => text === null).length;
  const digits = [...number.padStart(places, '0')];
  // The first place takes any digits that there is no other room for.
  digits.unshift(digits.splice(0, digits.length - places + 1).join(''));
  return mask.map(text => text ?? digits.shift()).join('');
}

/** A number as its cell's format shows it, where that says more than the number does. */
type Format = (number: string) => string | undefined;

const asPercent: Format = number =>
  `${dec(Number(number).toPrecision(15)).times('100').toFixed()}%`;

function formatOf(code = ''): Format | undefined {
  if (/^[0#][^&]*%$/.test(code)) return asPercent;
  const mask = maskOf(code);
  return (
    mask && (number => (/^\d+$/.test(number) ? fill(mask, number) : undefined))
  );
}

/** The format, if any, of each cell style. Excel's own 9 and 10 are percentages. */
function formatsOf(styles: string) {
  const formats = new Map([
    ['9', asPercent],
    ['10', asPercent],
    ...tagsIn(styles, 'numFmts', 'numFmt').map(
      tag => [formatIdOf(tag), formatOf(formatCodeOf(tag))] as const,
    ),
  ]);
  return tagsIn(styles, 'cellXfs', 'xf').map(tag =>
    formats.get(formatIdOf(tag)),
  );
}

/** A cell's text, if it is one of those that the reader would change. */
function shownText(attributes: string, content: string, format?: Format) {
  const type = typeOf(attributes) ?? 'n';
  const value = VALUE.exec(content)?.[1];
  if (type === 'e') return value;
  if (type !== 'n') return undefined;
  if (!value) return FORMULA.test(content) ? '#N/A' : undefined;
  return format?.(value);
}

/** A sheet in pieces. `replace` would first gather every cell of it in memory. */
function* rewritten(sheet: Buffer, formats: (Format | undefined)[]) {
  let done = 0;
  for (const match of sheet.toString(BYTEWISE).matchAll(CELL)) {
    const [cell, , attributes = '', content = ''] = match;
    const text = shownText(
      attributes,
      content,
      formats[Number(styleOf(attributes))],
    );
    if (!text) continue;
    yield sheet.subarray(done, match.index);
    yield Buffer.from(
      `<c r="${addressOf(attributes)}" t="str"><v>${text}</v></c>`,
      BYTEWISE,
    );
    done = match.index + cell.length;
  }
  yield sheet.subarray(done);
}

/**
 * Turns into text the cells that read-excel-file would change unannounced: a
 * number shown as a code or a percentage, which would lose its zeros or its sign,
 * and a formula that failed or was never worked out, which would pass for empty.
 */
export function keepAsShown(parts: Map<string, Buffer>) {
  const formats = formatsOf(
    parts.get('xl/styles.xml')?.toString(BYTEWISE) ?? '',
  );
  const mayChange = (sheet: Buffer) =>
    formats.some(Boolean) ||
    ERROR_OR_FORMULA.some(mark => sheet.includes(mark));
  for (const [name, bytes] of parts)
    if (SHEET.test(name) && mayChange(bytes))
      parts.set(name, Buffer.concat([...rewritten(bytes, formats)]));
}
