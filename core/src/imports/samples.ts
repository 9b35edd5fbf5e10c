import type {ImportColumn} from './preview';
import {isFilled, textOf, type Line} from './table';
import type {CellTest} from './values';
import type {Gist} from './vocabulary';

/** A column, with enough of its cells to judge it by. */
export interface Sampled extends ImportColumn {
  values: string[];
  gist: Gist;
}

const SAMPLE_SIZE = 500;

const isNonZero: CellTest = text => /[1-9１-９]/.test(text);

/** A column's first values, and then some from all the way down, since a list is often sorted. */
export function sampleOf(lines: Line[], index: number) {
  const stride = Math.ceil(lines.length / SAMPLE_SIZE);
  const values: string[] = [];
  for (
    let at = 0;
    at < lines.length;
    at += values.length < SAMPLE_SIZE ? 1 : stride
  ) {
    const cell = lines[at]?.cells[index];
    if (isFilled(cell)) values.push(textOf(cell));
  }
  // A few figures among many zeros must not pass for an empty column.
  const rare = values.some(isNonZero)
    ? undefined
    : lines.find(({cells}) => isNonZero(textOf(cells[index])));
  return rare ? [...values, textOf(rare.cells[index])] : values;
}

/** Whether at least half of a column looks so. An empty one may hold anything. */
export const mostly = ({values}: Sampled, look: CellTest) =>
  values.filter(look).length * 2 >= values.length;

export const saysSomething = ({values}: Sampled) => values.some(isNonZero);
