import type {Changes} from '@stockslip/core/api/sync';
import * as field from '@stockslip/core/checks/fields';
import {REMEMBERED_TYPES} from '@stockslip/core/prices/lastPrices';
import {can, canPost} from '@stockslip/core/roles/permissions';
import {holdsAny, type Role} from '@stockslip/core/roles/roles';
import {z} from 'zod';
import type {Caller} from '../auth/caller';
import {writeCursor} from '../db/cursor';
import type {Db} from '../db/database';
import {canResume, readKeptCursor, viewerOf, type Sight} from './cursors';
import {byPartner, lastPrices, repricings} from './lastPrices';
import {changedBetween, mark, markNow, momentOf, type SyncMark} from './marks';
import {orders} from './orders';
import {listsSeenBy} from './seen';
import {
  longLists,
  NO_SHORT_LISTS,
  readShortLists,
  type PullScope,
  type PagedTable,
} from './sources';
import {byHolder, specialPrices} from './specialPrices';

/** About 300 kB, which a poor connection still carries before the app gives up. */
export const ROWS_PER_PAGE = 1000;

/** The lists that a round has not finished, each with the last key sent. */
const unfinished = z.record(z.string(), z.array(field.id));
type Unfinished = z.output<typeof unfinished>;

/**
 * A round sends, in one page or many, all that changed since `since`. The next
 * round starts from when this one began, and so catches what changed behind it.
 */
const pullCursor = z.object({
  viewer: z.string(),
  since: mark.nullable(),
  round: z.object({began: mark, unfinished, remaining: z.int()}).optional(),
});
type PullCursor = z.output<typeof pullCursor>;

/** Whether the caller may still see all that was sent to that viewer. */
function seesAllOf(viewer: string, caller: Caller) {
  const [companyId, ...grants] = viewer.split(',');
  return (
    companyId === caller.companyId &&
    grants.every(
      grant =>
        grant === caller.ownAccountId ||
        holdsAny(caller.roles, [grant as Role]),
    )
  );
}

/** One page of the long lists. `from` says where the last page stopped; without it every list starts afresh. */
async function readLongLists(scope: PullScope, from?: Unfinished) {
  const left: Unfinished = {};
  const counts: (() => Promise<number>)[] = [];
  let room = ROWS_PER_PAGE;

  async function take<Row>(list: string, table: PagedTable<Row>) {
    const start = from ? from[list] : [];
    if (!start) return [];
    const {perRow = 1} = table;
    const rows =
      room > 0 ? await table.read(start, Math.ceil(room * perRow)) : [];
    room = table.fill?.(rows) ? 0 : room - Math.floor(rows.length / perRow);
    if (room <= 0) {
      const lastRow = rows.at(-1);
      const last = lastRow ? table.keyOf(lastRow) : start;
      left[list] = last;
      counts.push(() => table.count(last));
    }
    return rows;
  }

  async function takeLastPrices() {
    const groups = [];
    for (const type of REMEMBERED_TYPES) {
      if (!canPost(scope.caller.roles, type)) continue;
      const found = await take(`${type} prices`, lastPrices(scope, type));
      groups.push(...byPartner(type, found));
    }
    return groups;
  }

  const {partners, products, stock} = longLists(scope);
  const lists = {
    partners: await take('partners', partners),
    products: await take('products', products),
    stock: await take('stock', stock),
    orders: await take('orders', orders(scope)),
    specialPrices: can(scope.caller.roles, 'seeCustomerPrices')
      ? byHolder(await take('special prices', specialPrices(scope)))
      : [],
    // Sent before the last prices, or a change of list price would also cancel the prices charged after it.
    repricings: await take('repricings', repricings(scope)),
    lastPrices: await takeLastPrices(),
  };
  return {lists, left, counts};
}

/** One page of every list, with nothing yet left out of its rows. The short lists come on a round's first. */
export async function readPage(scope: PullScope, from?: Unfinished) {
  const [shortLists, {lists, left, counts}] = await Promise.all([
    from ? NO_SHORT_LISTS : readShortLists(scope),
    readLongLists(scope, from),
  ]);
  return {lists: {...shortLists, ...lists}, left, counts};
}

/** How a page ends if it alone brings a copy up to that mark. */
export function upTo(now: SyncMark, sight: Sight) {
  const viewer = viewerOf(sight);
  return {
    cursor: writeCursor({viewer, since: now} satisfies PullCursor),
    remaining: 0,
    position: {track: `${now.era},${viewer}`, moment: momentOf(now)},
  };
}

/** Counted once a round, and from then on only estimated. */
async function rowsToCome(counts: (() => Promise<number>)[], before?: number) {
  if (counts.length === 0) return 0;
  if (before !== undefined) return Math.max(1, before - ROWS_PER_PAGE);
  let rows = 0;
  for (const count of counts) rows += await count();
  return Math.max(1, rows);
}

/** `db` must read from one snapshot throughout. */
export async function pullChanges(
  db: Db,
  caller: Caller,
  cursor?: string,
): Promise<Changes> {
  const now = await markNow(db, caller.companyId);
  const viewer = viewerOf(caller);
  const was = readKeptCursor(cursor, pullCursor, caller);
  const at = was && canResume(was, viewer, now) ? was : undefined;
  const {since = null, round} = at ?? {};
  const scope = {
    db,
    caller,
    changed: changedBetween(since, now),
    whole: !since,
  };

  const {lists, left, counts} = await readPage(scope, round?.unfinished);
  const remaining = await rowsToCome(counts, round?.remaining);
  const began = round?.began ?? now;
  const next: PullCursor =
    remaining > 0
      ? {viewer, since, round: {began, unfinished: left, remaining}}
      : {viewer, since: began};
  return {
    reset: Boolean(cursor) && !at,
    narrowed: Boolean(cursor) && !(was && seesAllOf(was.viewer, caller)),
    ...listsSeenBy(caller, lists),
    ...(round || remaining > 0
      ? {cursor: writeCursor(next), remaining}
      : upTo(now, caller)),
  };
}
