import type {Page} from '@stockslip/core/api/paging';
import {day, id} from '@stockslip/core/checks/fields';
import type {SortOrder} from '@stockslip/core/lists/sorting';
import {isDecimalText} from '@stockslip/core/numbers/decimal';
import {sql} from 'kysely';
import {z} from 'zod';
import {readCursor, toPage} from './cursor';

const IN_A_CURSOR = {
  text: z.string().refine(text => !text.includes('\0')),
  numeric: z.string().refine(isDecimalText),
  bigint: z.coerce.number().int(),
  date: day,
  uuid: id,
};

/** SQL that is never null, and its type. */
export type SortKey = readonly [sql: string, type: keyof typeof IN_A_CURSOR];

/** Text that may be missing, without regard to case. Blanks come after Z. */
export const asWords = (column: string): SortKey => [
  `coalesce(lower(${column}), chr(65535)) collate "C"`,
  'text',
];

/** The parts of a query that pages in the order of `keys`, which together tell any two rows apart. */
export function keyset(
  keys: readonly SortKey[],
  order: SortOrder,
  {cursor, limit}: {cursor?: string; limit: number},
) {
  const names = keys.map((_, index) => `key${index}`);
  const list = (parts: string[]) => sql.raw(parts.join(', '));
  const last = readCursor(
    cursor,
    z.tuple(
      keys.map(([, type]): z.ZodType => IN_A_CURSOR[type]) as [z.ZodType],
    ),
  );
  const beyond = sql.raw(order === 'asc' ? '>' : '<');

  return {
    columns: list(keys.map(([key], index) => `${key} as ${names[index]}`)),
    rest: last
      ? sql`(${list(keys.map(([key]) => key))}) ${beyond} (${sql.join(last)})`
      : sql`true`,
    inOrder: sql`order by ${list(names.map(name => `${name} ${order}`))} limit ${limit + 1}`,
    /** Takes rows that were selected with `columns`, and drops those again. */
    toPage<Row extends object>(rows: Row[]): Page<Row> {
      const {items, next} = toPage(rows, limit, row =>
        names.map(name => Reflect.get(row, name)),
      );
      for (const item of items)
        for (const name of names) Reflect.deleteProperty(item, name);
      return {items, next};
    },
  };
}
