import type {Page} from '@stockslip/core/api/paging';
import {invalid} from '@stockslip/core/checks/refusal';
import type {z} from 'zod';

/** A cursor is the sort key of the last row given out, so the last page costs what the first does. */
export const writeCursor = (key: unknown) =>
  Buffer.from(JSON.stringify(key)).toString('base64url');

/** The key inside a cursor, or undefined on the first page. */
export function readCursor<Key extends z.ZodType>(
  cursor: string | undefined,
  key: Key,
): z.output<Key> | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid({cursor: 'invalid'});
  }
}

/** Makes a page of rows that were fetched with a limit of `limit + 1`. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    next: last === undefined ? null : writeCursor(keyOf(last)),
  };
}
