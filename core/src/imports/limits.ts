export const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  bytes: 20 * MEGABYTE,
  unpackedBytes: 200 * MEGABYTE,
  rows: 100_000,
  /** The header is looked for in this many rows, empty ones aside. */
  headRows: 30,
  columns: 1000,
  places: 100,
} as const;
