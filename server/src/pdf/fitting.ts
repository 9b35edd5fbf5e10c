import {widthOf} from './fonts';

export interface Lettering {
  fontSize: number;
  bold?: boolean;
}

/** A word or one Chinese character, and the space before it. */
const PIECE = /\s*(?:[\u2e80-\u{10ffff}]|[^\s\u2e80-\u{10ffff}]+)/gu;

/** The largest size, up to the one given, at which the text fits on one line. */
export const sizeToFit = (text: string, room: number, style: Lettering) =>
  style.fontSize * Math.min(1, room / widthOf(text, style));

/** Text in lines no wider than `room`. What does not fit in `most` of them ends in an ellipsis. */
export function linesToFit(
  text: string,
  room: number,
  most: number,
  style: Lettering,
) {
  const fits = (line: string) => widthOf(line.trim(), style) <= room;
  const pieces = (text.replace(/\s+/g, ' ').match(PIECE) ?? []).flatMap(
    piece => (fits(piece) ? piece : [...piece]),
  );
  const lines: string[] = [];
  let line = '';
  for (const piece of pieces) {
    if (fits(line + piece)) {
      line += piece;
    } else if (lines.length + 1 < most) {
      lines.push(line);
      line = piece.trim();
    } else {
      const kept = [...(line + piece)];
      while (kept.length > 0 && !fits(`${kept.join('')}…`)) kept.pop();
      return [...lines, `${kept.join('').trim()}…`];
    }
  }
  return [...lines, line];
}
