import type {FigureKind} from '../numbers/decimal';

export const SHEET_FORMATS = ['xlsx', 'csv'] as const;
export type SheetFormat = (typeof SHEET_FORMATS)[number];

export const MIME_TYPES: Record<SheetFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

export interface SheetColumn {
  heading: string;
  kind: 'text' | 'date' | 'whole' | FigureKind;
}

/** Text, a `YYYY-MM-DD` date or a decimal string, as its column says. */
export type Cell = string | null | undefined;

export interface Sheet {
  name: string;
  columns: readonly SheetColumn[];
  /** Rows, some hundreds at a time. The next batch is asked for once the last is written. */
  batches: AsyncIterable<Cell[][]> | Iterable<Cell[][]>;
}
