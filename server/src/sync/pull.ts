import * as field from '@stockslip/core/api/fields';
import type {Changes} from '@stockslip/core/api/sync';
import {z} from 'zod';
import type {Caller} from '../auth/caller';
import {readCursor, writeCursor} from '../db/cursor';
import type {Db} from '../db/database';
import {changedBetween, leadsTo, mark, markNow, type Mark} from './marks';
import {
  longLists,
  NO_SHORT_LISTS,
  readShortLists,
  type Scope,
  type Source,
} from './sources';

/** About 300 kB, which a poor connection still carries before the app gives up. */
export const ROWS_PER_PAGE = 1000;

const longList = z.enum(['partners', 'products', 'stock']);
type LongList = z.output<typeof longList>;

/** The lists that a round has not finished, each with the last key sent. */
const unfinished = z.partialRecord(longList, z.array(field.id));
type Unfinished = z.output<typeof unfinished>;

/**
 * A round sends, in one page or many, all that changed since `since`. The next
 * round starts from when this one began, and so catches what changed behind it.
 */
const position = z.object({
  viewer: z.string(),
  since: mark.nullable(),
  round: z.object({began: mark, unfinished, remaining: z.int()}).optional(),
});
type Position = z.output<typeof position>;

/** Where the phone left off, unless its copy can no longer be brought up to date. */
function resume(cursor: string | undefined, viewer: string, now: Mark) {
  try {
    const at = readCursor(cursor, position);
    const latest = at?.round?.began ?? at?.since;
    return latest && leadsTo(latest, now) && at?.viewer === viewer
      ? at
      : undefined;
  } catch {
    // A phone keeps its cursor, so refusing one would stop it for good.
    return undefined;
  }
}

async function readLongLists(scope: Scope, from: Unfinished) {
  const left: Unfinished = {};
  let room = ROWS_PER_PAGE;

  async function take<Row>(list: LongList, source: Source<Row>) {
    const start = from[list];
    if (!start) return [];
    const rows = room > 0 ? await source.read(start, room) : [];
    room -= rows.length;
    if (room === 0) {
      const lastRow = rows.at(-1);
      left[list] = lastRow ? source.keyOf(lastRow) : start;
    }
    return rows;
  }

  const {partners, products, stock} = longLists(scope);
  const lists = {
    partners: await take('partners', partners),
    products: await take('products', products),
    stock: await take('stock', stock),
  };
  return {lists, left};
}

/** Counted once a round, and from then on only estimated. */
async function rowsToCome(scope: Scope, left: Unfinished, before?: number) {
  if (Object.keys(left).length === 0) return 0;
  if (before !== undefined) return Math.max(1, before - ROWS_PER_PAGE);
  const sources = longLists(scope);
  let count = 0;
  for (const list of longList.options) {
    const last = left[list];
    if (last) count += await sources[list].count(last);
  }
  return count;
}

/** `db` must read from one snapshot throughout. */
export async function pullChanges(
  db: Db,
  caller: Caller,
  cursor?: string,
): Promise<Changes> {
  const now = await markNow(db, caller.companyId);
  const viewer = [caller.staffId, ...caller.roles].join();
  const at = resume(cursor, viewer, now);
  const {since = null, round} = at ?? {};
  const scope = {db, caller, changed: changedBetween(since, now)};

  const [shortLists, {lists, left}] = await Promise.all([
    round ? NO_SHORT_LISTS : readShortLists(scope),
    readLongLists(
      scope,
      round?.unfinished ?? {partners: [], products: [], stock: []},
    ),
  ]);
  const remaining = await rowsToCome(scope, left, round?.remaining);
  const began = round?.began ?? now;
  const next: Position =
    remaining > 0
      ? {viewer, since, round: {began, unfinished: left, remaining}}
      : {viewer, since: began};
  return {
    reset: Boolean(cursor) && !at,
    ...shortLists,
    ...lists,
    cursor: writeCursor(next),
    remaining,
  };
}
