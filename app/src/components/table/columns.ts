import type {ReactNode} from 'react';
import type {Tone} from '../../theme/colors';

type Words = string | false | null | undefined;

export interface Column<Row> {
  /** Also the name of the order that its heading asks for. */
  key: string;
  title: string;
  /**
   * A `figure` stands at the right. Neither it nor a `fact`, such as a date, is
   * ever cut short. The `name` and any `words` share the room that is left.
   */
  kind: 'name' | 'words' | 'fact' | 'figure';
  text: (row: Row) => Words;
  /** A second, smaller line. */
  note?: (row: Row) => Words;
  /** Whatever else stands under the text. */
  more?: (row: Row) => ReactNode;
  tone?: (row: Row) => Tone | undefined;
  strong?: boolean;
  /** It may be left out where room is short. The highest number goes first. */
  spare?: number;
}

export type SizedColumn<Row> = Column<Row> & {
  width: number;
  /** The width at which nothing in it wraps. */
  wanted: number;
  /** The least that cuts nothing, though a heading's arrow or a figure's words may wrap. */
  tight: number;
};

/** `false` stands for a column that the roles or the filters rule out. */
export type Columns<Row> = readonly (Column<Row> | false)[];

/** What the whole list comes to, however little of it has been loaded. */
export interface Totals {
  /** How many rows the list has, where that is known. */
  rows?: number;
  label: string;
  note?: Words;
  /** By the keys of their columns. */
  figures?: Record<string, Words>;
}

export interface Spacing {
  character: number;
  gap: number;
}

/** Figures are tabular, so a column's width follows from its longest text. */
export const widthOf = (
  texts: readonly Words[],
  {character, gap}: Spacing,
  fontScale: number,
) =>
  texts.reduce((most, text) => Math.max(most, text ? text.length : 0), 0) *
    character *
    fontScale +
  gap;

const CELL = {character: 9, gap: 20};
const WORDS = {character: 7.8, gap: 20};
const CAPITALS = {character: 10, gap: 24};
const NOTE = {character: 7.5, gap: 16};
/** The gap has room for the arrow. */
const HEADING = {character: 9, gap: 32};
const BARE_HEADING = {character: 9, gap: 18};
const LEAST_WIDTH = {name: 150, words: 110};

export const wraps = (kind: Column<never>['kind']) =>
  kind === 'name' || kind === 'words';

/** A Chinese character is as wide as two others. */
const spelled = (text: Words) => text && text.replace(/[\u2e80-\uffef]/g, '00');

/** A separator takes half the room of a digit. */
const figureWidth = (figure: string, fontScale: number) =>
  (widthOf([figure], CELL, fontScale) +
    widthOf([figure.replace(/[.,]/g, '')], CELL, fontScale)) /
  2;

function sized<Row>(
  column: Column<Row>,
  rows: readonly Row[],
  total: Words,
  fontScale: number,
): SizedColumn<Row> {
  const {kind, title, text, note} = column;
  const widest = (texts: Words[], spacing: Spacing) =>
    widthOf(texts.map(spelled), spacing, fontScale);
  const texts = [total, ...rows.map(text)];
  const notes = note ? widest(rows.map(note), NOTE) : 0;
  const content = Math.max(widest(texts, wraps(kind) ? WORDS : CELL), notes);
  const least = wraps(kind)
    ? Math.min(
        LEAST_WIDTH[kind] * fontScale,
        Math.max(widest(texts, CAPITALS), notes),
      )
    : content;
  const width = Math.max(least, widest(title.split(' '), HEADING));
  const wanted = Math.max(width, content, widest([title], HEADING));
  const tight =
    kind === 'figure'
      ? texts
          .flatMap(each => (spelled(each) || '').split(' '))
          .reduce(
            (most, word) => Math.max(most, figureWidth(word, fontScale)),
            Math.max(notes, widest(title.split(' '), BARE_HEADING)),
          )
      : width;
  return {...column, width, wanted, tight};
}

export const sizeColumns = <Row>(
  columns: Columns<Row>,
  rows: readonly Row[],
  totals: Totals | undefined,
  fontScale: number,
) =>
  columns
    .filter(column => column !== false)
    .map(column =>
      sized(column, rows, totals?.figures?.[column.key], fontScale),
    );

export const widthOfAll = (columns: readonly {width: number}[]) =>
  columns.reduce((all, {width}) => all + width, 0);

/** Leaves out spare columns until the rest fit. If they still do not, the figures close up. */
export function fitColumns<Row>(
  columns: SizedColumn<Row>[],
  room: number,
): SizedColumn<Row>[] {
  if (widthOfAll(columns) < room) return widened(columns, room);
  const sparest = Math.max(0, ...columns.map(({spare = 0}) => spare));
  return sparest
    ? fitColumns(
        columns.filter(({spare}) => spare !== sparest),
        room,
      )
    : widened(
        columns.map(column => ({...column, width: column.tight})),
        room,
      );
}

/** Gives any room that is left over to the columns that would wrap. */
function widened<Row>(columns: SizedColumn<Row>[], room: number) {
  const over = room - widthOfAll(columns);
  if (over <= 0) return columns;
  const lacking = columns.reduce(
    (all, {wanted, width}) => all + wanted - width,
    0,
  );
  const share = Math.min(1, over / lacking);
  return columns.map(column => ({
    ...column,
    width: column.width + share * (column.wanted - column.width),
  }));
}
