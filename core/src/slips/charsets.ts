import {eastAsianWidth} from 'get-east-asian-width';
import iconv from 'iconv-lite';
import type {Charset} from './paper';

interface CharsetRow {
  /** As printers' manuals and self-test pages spell it. */
  name: string;
  /** Its number in `ESC t`. The sets without one print in the printer's Chinese mode. */
  codePage?: number;
}

export const charsets: Record<Charset, CharsetRow> = {
  cp437: {name: 'CP437', codePage: 0},
  cp850: {name: 'CP850', codePage: 2},
  cp858: {name: 'CP858', codePage: 19},
  cp1252: {name: 'Windows-1252', codePage: 16},
  gbk: {name: 'GBK'},
  gb18030: {name: 'GB18030'},
  utf8: {name: 'UTF-8'},
  // Chosen over Windows-1251, whose code page number differs between printer makers.
  cp866: {name: 'CP866', codePage: 17},
};

export const hasChinese = (charset: Charset) =>
  charsets[charset].codePage === undefined;

export const encodeText = (text: string, charset: Charset): Uint8Array =>
  iconv.encode(text, charset);

const QUESTION_MARK = 0x3f;
const RARE_HAN = /[\u3400-\u4dbf\u{20000}-\u{2a6df}]/u;

const isAscii = (character: string) => character < '\x80';

function inFont(character: string, charset: Charset) {
  const bytes = encodeText(character, charset);
  if (!hasChinese(charset)) return bytes[0] !== QUESTION_MARK;
  // GB18030 can spell all of Unicode in four bytes, but of those a printer's font has only Chinese.
  return bytes.length === 2 || (bytes.length === 4 && RARE_HAN.test(character));
}

// Encoding character by character would be most of the work of laying out a long slip.
const answers = new Map<string, boolean>();

export function canPrint(character: string, charset: Charset) {
  if (isAscii(character) || charset === 'utf8') return true;
  const key = charset + character;
  const answer = answers.get(key) ?? inFont(character, charset);
  answers.set(key, answer);
  return answer;
}

/** Drawn over or under the letter before it, as Thai's vowels and tones are. */
const COMBINING = /[\p{Mn}\p{Me}]/u;

/** In a Chinese code page, whatever is not ASCII takes two columns: é as well as 茶. */
export function characterColumns(character: string, charset: Charset) {
  if (isAscii(character) || !hasChinese(charset)) return 1;
  if (charset !== 'utf8') return 2;
  return COMBINING.test(character)
    ? 0
    : eastAsianWidth(character.codePointAt(0) ?? 0);
}

export function columnsOf(text: string, charset: Charset) {
  let columns = 0;
  for (const character of text) columns += characterColumns(character, charset);
  return columns;
}
