import type {Language} from '../text/languages';
import {blocksOf, gap, rule, text, type Slip} from './blocks';
import {charsets, CHARSETS, type Charset} from './charsets';
import {slipLabels} from './labels';
import {COLUMNS, type PaperWidth} from './paper';

/** Each has characters that come out wrong on a printer that has only the sets before it. */
export const CHARSET_SAMPLES: Record<Charset, string> = {
  cp437: 'Café niño über £ ¥',
  cp850: 'Café niño ÁÍÓÚ São £',
  cp858: 'Café niño ÁÍÓÚ São €',
  cp1252: 'Café niño ÁÍÓÚ œuf €',
  gbk: '中文打印 茶叶 ￥',
  gb18030: '中文打印 茶叶 䶮 €',
  utf8: '中文打印 Café niño €',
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
