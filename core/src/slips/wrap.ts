import {columnsOf} from './charsets';
import type {Charset} from './paper';

/** A word, or one Chinese character with its brackets and punctuation, and the space before it. */
const PIECE =
  / ?(?:[(（“《【]*[\u2e80-\u{10ffff}][)），。、：；！？”》】]*|[^ \u2e80-\u{10ffff}]+)/gu;

/** Breaks printable text into lines of at most `columns`. Only a word longer than a line is split. */
export function wrap(text: string, columns: number, charset: Charset) {
  if (columnsOf(text, charset) <= columns) return [text];

  const lines: string[] = [];
  let line = '';
  let used = 0;
  const add = (piece: string) => {
    used += columnsOf(piece, charset);
    if (used <= columns) {
      line += piece;
    } else {
      lines.push(line.trimEnd());
      line = piece.trimStart();
      used = columnsOf(line, charset);
    }
  };

  for (const piece of text.match(PIECE) ?? []) {
    if (columnsOf(piece.trimStart(), charset) <= columns) add(piece);
    else [...piece].forEach(add);
  }
  return [...lines, line];
}
