import type {Language} from '../text/languages';
import {blocksOf, gap, rule, text, type Slip} from './blocks';
import {charsets} from './charsets';
import {slipLabels} from './labels';
import {CHARSETS, COLUMNS, type Charset, type PaperWidth} from './paper';

/** Each ends in plain digits, or a printer that misreads its last character could swallow the line feed. */
export const CHARSET_SAMPLES: Record<Charset, string> = {
  cp437: 'Café niño über £ ¥9.50',
  cp850: 'Café niño ÁÍÓÚ São £9.50',
  cp858: 'Café niño ÁÍÓÚ São €9.50',
  cp1252: 'Café niño ÁÍÓÚ œuf €9.50',
  gbk: '中文打印 茶叶 ￥9.50',
  gb18030: '中文打印 茶叶 䶮 €9.50',
  utf8: '中文打印 niño €9.50',
  cp866: 'Чай Ёлка Їжак №1 9.50',
};

export const charsetLabel = (charset: Charset) =>
  `${CHARSETS.indexOf(charset) + 1}. ${charsets[charset].name}`;

/** Shows whether the paper width is right, and which character sets the printer has. */
export function testSlip({
  language,
  width,
}: {
  language: Language;
  width: PaperWidth;
}): Slip {
  const labels = slipLabels[language];
  const caption = ` ${width} mm `;
  const shaft = '-'.repeat((COLUMNS[width] - caption.length) / 2 - 1);
  return {
    title: labels.test,
    blocks: blocksOf(
      rule,
      text(labels.testWidth),
      text(`<${shaft}${caption}`.padEnd(COLUMNS[width] - 1, '-') + '>'),
      gap,
      text(labels.testCharsets),
      CHARSETS.flatMap(charset => [
        gap,
        text(charsetLabel(charset), {bold: true}),
        text(CHARSET_SAMPLES[charset], {charset}),
      ]),
      rule,
    ),
  };
}
