import {LineBreaker} from 'linebreak';
import {widthOf, type Lettering} from './fonts';

/** So that text fits a column that was made as wide as it. */
const ROUNDING = 0.01;

const fits = (line: string, room: number, style: Lettering) =>
  widthOf(line.trimEnd(), style) <= room + ROUNDING;

/** The largest size, up to the one given, at which the text fits on one line. */
export const sizeToFit = (text: string, room: number, style: Lettering) =>
  style.fontSize * Math.min(1, room / widthOf(text, style));

function wrapParagraph(text: string, room: number, style: Lettering) {
  if (fits(text, room, style)) return [text];
  const lines: string[] = [];
  let line = '';
  let used = 0;
  for (const {substring: word} of new LineBreaker(text)) {
    const width = widthOf(word, style);
    // A word that is too long for any line is broken anywhere.
    const isWhole = width <= room || fits(word, room, style);
    for (const piece of isWhole ? [word] : word) {
      const own = isWhole ? width : widthOf(piece, style);
      if (line && used + own > room && !fits(piece, room - used, style)) {
        lines.push(line);
        [line, used] = ['', 0];
      }
      line += piece;
      used += own;
    }
  }
  return [...lines, line];
}

/** Text in lines no wider than `room`. Each keeps the space that it was broken at. */
export const wrap = (text: string, room: number, style: Lettering) =>
  text.split('\n').flatMap(part => wrapParagraph(part, room, style));

/** The same, but what does not fit in `most` lines ends in an ellipsis. */
export function linesToFit(
  text: string,
  room: number,
  most: number,
  style: Lettering,
) {
  const lines = wrap(text.replace(/\s+/g, ' '), room, style);
  if (lines.length > most) {
    const kept = [
      ...lines
        .splice(most - 1)
        .slice(0, 2)
        .join(''),
    ];
    const cut = () => `${kept.join('').trim()}…`;
    while (kept.length > 0 && !fits(cut(), room, style)) kept.pop();
    lines.push(cut());
  }
  return lines.map(line => line.trim());
}
