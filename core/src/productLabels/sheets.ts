import {PAPER_MM, type PaperSize} from '../printouts/printout';

/** In millimetres. The labels stand in the middle of the page, and their rows touch. */
export interface LabelSheet {
  paper: PaperSize;
  columns: number;
  rows: number;
  width: number;
  height: number;
  /** From one label's left edge to the next one's. */
  pitch: number;
}

/** By Avery's numbers, which other makers print on their boxes too. */
export const LABEL_SHEET_NAMES = [
  'L7160',
  'L7159',
  'L7163',
  'L7651',
  '5160',
  '5162',
  '5163',
] as const;
export type LabelSheetName = (typeof LABEL_SHEET_NAMES)[number];

// prettier-ignore
export const labelSheets: Record<LabelSheetName, LabelSheet> = {
  L7160: {paper: 'a4', columns: 3, rows: 7, width: 63.5, height: 38.1, pitch: 66.04},
  L7159: {paper: 'a4', columns: 3, rows: 8, width: 64, height: 33.86, pitch: 66.54},
  L7163: {paper: 'a4', columns: 2, rows: 7, width: 99.06, height: 38.1, pitch: 101.6},
  L7651: {paper: 'a4', columns: 5, rows: 13, width: 38.1, height: 21.17, pitch: 40.64},
  5160: {paper: 'letter', columns: 3, rows: 10, width: 66.68, height: 25.4, pitch: 69.85},
  5162: {paper: 'letter', columns: 2, rows: 7, width: 101.6, height: 33.87, pitch: 106.36},
  5163: {paper: 'letter', columns: 2, rows: 5, width: 101.6, height: 50.8, pitch: 106.36},
};

export const USUAL_SHEET: Record<PaperSize, LabelSheetName> = {
  a4: 'L7160',
  letter: '5160',
};

export const labelsOn = ({columns, rows}: LabelSheet) => columns * rows;

/** How many sheets that many labels take, when the first stands at `start`, counted from 1. */
export const sheetsFor = (sheet: LabelSheet, start: number, labels: number) =>
  Math.ceil((start - 1 + labels) / labelsOn(sheet));

/** The top left corner of a label. Positions run along each row, from 0. */
export function cornerOf(sheet: LabelSheet, position: number) {
  const {paper, columns, rows, width, height, pitch} = sheet;
  const page = PAPER_MM[paper];
  const left = (page.width - (columns - 1) * pitch - width) / 2;
  const top = (page.height - rows * height) / 2;
  return {
    x: left + (position % columns) * pitch,
    y: top + Math.floor(position / columns) * height,
  };
}
