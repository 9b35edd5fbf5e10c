import {keptText} from '@stockslip/core/imports/gatherLines';
import {LIMITS} from '@stockslip/core/imports/limits';
import type {XmlReader} from './parts';

/** How a workbook writes a character that XML cannot hold. */
const ESCAPED = /_x([\da-f]{4})_/gi;

/** V8 keeps a longer substring as a view, which would hold all the XML around it in memory. */
const LONGEST_COPIED = 12;

export function cellText(written: string) {
  const text = keptText(
    written
      .replace(ESCAPED, (_, hex) => String.fromCharCode(parseInt(hex, 16)))
      .trim(),
  );
  return text.length > LONGEST_COPIED ? Buffer.from(text).toString() : text;
}

/** Gathers what a cell or a shared text says: its value, or its runs of rich text without their pronunciation. */
export function gatherText() {
  let gathered = '';
  let isInside = false;
  let isPronunciation = false;
  const mark = (opens: boolean) => (tag: string) => {
    if (tag === 'v' || tag === 't') isInside = opens;
    else if (tag === 'rPh') isPronunciation = opens;
  };
  return {
    open: mark(true),
    close: mark(false),
    text(text: string) {
      if (isInside && !isPronunciation && gathered.length < LIMITS.rowLength)
        gathered += text;
    },
    take() {
      const text = gathered;
      gathered = '';
      return text;
    },
  };
}

/** Fills `texts` with those that a workbook's cells name by number. */
export function sharedTextsInto(texts: string[]): XmlReader {
  const {open, close, text, take} = gatherText();
  return {
    open,
    text,
    close: tag => (tag === 'si' ? texts.push(cellText(take())) : close(tag)),
  };
}
