import {characterColumns} from '@stockslip/core/slips/charsets';
import type {TextLine} from '@stockslip/core/slips/paper';

/** Scripts from Hebrew to Khmer, such as Thai, and then the gap before a figure. */
const ENDS_OFF_THE_GRID = /[\u0590-\u1cff].* {2}$/;

/** What the slip's font lacks has another width, so each wide character, and a figure after Thai, is put at its own column. */
export function runsOf({text, charset}: TextLine) {
  const runs: {text: string; column: number; wide: boolean}[] = [];
  let column = 0;
  for (const character of text) {
    const columns = characterColumns(character, charset);
    const last = runs.at(-1);
    const onGrid = last && !last.wide && !ENDS_OFF_THE_GRID.test(last.text);
    if (last && (columns === 0 || (columns === 1 && onGrid)))
      last.text += character;
    else runs.push({text: character, column, wide: columns > 1});
    column += columns;
  }
  return runs;
}
