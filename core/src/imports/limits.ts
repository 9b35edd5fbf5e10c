export const MEGABYTE = 1024 * 1024;

/** What spreadsheets save text in, where our three languages are spoken. */
export const ENCODINGS = [
  'utf-8',
  'windows-1252',
  'gb18030',
  'big5',
  'utf-16le',
  'macintosh',
] as const;
export type Encoding = (typeof ENCODINGS)[number];

export const LIMITS = {
  bytes: 20 * MEGABYTE,
  /** A workbook's sheets and styles. Its pictures are never unpacked. */
  unpackedBytes: 250 * MEGABYTE,
  /** Of that, the texts that its sheets share, which are all held in memory. */
  sharedTextBytes: 100 * MEGABYTE,
  sheets: 1000,
  rows: 100_000,
  /** The header is looked for in this many rows, empty ones aside. */
  headRows: 30,
  columns: 1000,
  /** Counted in each row up to its last filled one. */
  cells: 10_000_000,
  /** Characters in a row of a CSV file, or in a workbook's cell. */
  rowLength: MEGABYTE,
  places: 100,
  /** The rows times the columns of stock, or of lists' prices. Each becomes an entry that is held until the commit. */
  figures: 500_000,
  /** The groups that one file may add, and the suppliers. */
  newlyNamed: 2000,
} as const;
