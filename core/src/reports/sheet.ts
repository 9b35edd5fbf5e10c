import type {FigureKind} from '../numbers/decimal';

export const SHEET_FORMATS = ['xlsx', 'csv'] as const;
export type SheetFormat = (typeof SHEET_FORMATS)[number];

export const MIME_TYPES: Record<SheetFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

/** What neither a file's name nor a worksheet's may hold, as in "GST/HST". */
export const NOT_IN_NAMES = /[\\/:*?"'<>|[\]]/g;

export interface SheetColumn {
  heading: string;
  kind: 'text' | 'date' | 'whole' | FigureKind;
}

/** Text, a `YYYY-MM-DD` date or a decimal string, as its column says. */
export type SheetCell = string | null | undefined;

export interface Spreadsheet {
  name: string;
  /** Lines that stand above the headings, and say whose figures these are and which. */
  title?: string[];
  columns: readonly SheetColumn[];
  /** Rows, some hundreds at a time. The next batch is asked for once the last is written. */
  batches: AsyncIterable<SheetCell[][]> | Iterable<SheetCell[][]>;
}

export const isFigureColumn = (kind: SheetColumn['kind']) =>
  kind !== 'text' && kind !== 'date';

/** An empty row follows a title, so that a spreadsheet sorts and filters the table without it. */
export const titleRows = (title?: string[]) =>
  title ? [...title, ''].map(line => [line]) : [];
