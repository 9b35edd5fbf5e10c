import type {Lettering} from './fonts';

/** In points, from a top left corner. */
export interface Box {
  x: number;
  y: number;
  w: number;
  h: number;
}

export interface TextStyle extends Lettering {
  color: string;
  alignment?: 'right';
}

/** Something on a page: one line of text, boxes of one colour placed from its corner, or a JPEG. */
export type Mark = Box &
  (
    | {text: string; style: TextStyle}
    | {boxes: Box[]; color: string}
    | {picture: Uint8Array}
  );

export const moved = (marks: Mark[], x: number, y: number) =>
  marks.map(mark => ({...mark, x: mark.x + x, y: mark.y + y}));
