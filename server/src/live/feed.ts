import type {Push} from '@stockslip/core/api/sync';
import {WARNING_KINDS} from '@stockslip/core/warnings/warnings';
import {sql} from 'kysely';
import type pg from 'pg';
import {isSignedIn, selectSession, toSession} from '../auth/caller';
import type {Clock} from '../clock';
import type {Db} from '../db/database';
import {transaction} from '../db/transaction';
import {viewerOf, type Sight} from '../sync/cursors';
import {countWarnings} from '../warnings/queries';
import {refreshWarnings} from '../warnings/refresh';
import {pushOf, readNews, readStanding, type News} from './news';

/** The most that one change may put on the wire in different forms, each of which is held in memory until it is sent. */
const MOST_BYTES = 16_000_000;

interface Listener extends Sight {
  sessionId: string;
  staffId: string;
}

/** Those sessions that are still signed in, with what they may see at this moment. */
const readListeners = (
  db: Db,
  companyId: string,
  sessionIds: string[],
): Promise<Listener[]> =>
  db
    .selectFrom('sessions as s')
    .innerJoin('staff as f', join =>
      join
        .onRef('f.companyId', '=', 's.companyId')
        .onRef('f.id', '=', 's.staffId'),
    )
    .select([
      's.id as sessionId',
      'f.id as staffId',
      'f.companyId',
      'f.roles',
      'f.ownAccountId',
    ])
    .where('s.companyId', '=', companyId)
    .where('s.id', '=', sql<string>`any(${sessionIds})`)
    .where(isSignedIn)
    .execute();

/** Those who are sent the same. Someone whose own record changed is left out, and has to ask. */
function audiencesOf(listeners: Listener[], {lists, sellers}: News) {
  const edited = new Set(lists.staff.map(({id}) => id));
  const audiences = new Map<
    string,
    {sight: Sight; own: boolean; sessionIds: string[]}
  >();
  for (const listener of listeners) {
    if (edited.has(listener.staffId)) continue;
    const own = sellers.has(listener.staffId);
    const key = `${own} ${viewerOf(listener)}`;
    const audience = audiences.get(key);
    if (audience) audience.sessionIds.push(listener.sessionId);
    else
      audiences.set(key, {
        sight: listener,
        own,
        sessionIds: [listener.sessionId],
      });
  }
  return [...audiences.values()];
}

export interface Delivery {
  sessionIds: string[];
  push: Push;
}

/**
 * Follows one company from now on. Each call of the result works out once what has
 * changed since the last, and gives what each of those sessions may be sent.
 * Calls must not overlap.
 */
export async function openFeed(pool: pg.Pool, clock: Clock, companyId: string) {
  const inSnapshot = <Result>(read: (db: Db) => Promise<Result>) =>
    transaction(pool, tx => read(tx.db), 'snapshot');
  let standing = await inSnapshot(db => readStanding(db, companyId));

  // Roles are read at the same moment as the rows, so none is sent under a role that was taken away before it changed.
  async function read(db: Db, sessionIds: string[]) {
    const was = standing;
    const [now, listeners] = await Promise.all([
      readStanding(db, companyId),
      readListeners(db, companyId, sessionIds),
    ]);
    standing = now;
    if (!listeners[0]) return undefined;
    const {caller} = toSession(
      await selectSession(
        db,
        sql.val(listeners[0].sessionId),
      ).executeTakeFirst(),
    );
    const news = await readNews(db, caller!, was, now, clock());
    return news && {caller: caller!, news, listeners};
  }

  return async function next(sessionIds: string[]): Promise<Delivery[]> {
    const found = await inSnapshot(db => read(db, sessionIds));
    if (!found) return [];
    const {caller, news, listeners} = found;
    const audiences = audiencesOf(listeners, news);
    if (audiences.length * JSON.stringify(news).length > MOST_BYTES) return [];

    const warnings = await transaction(pool, async tx => {
      await refreshWarnings(tx, caller, clock());
      return countWarnings(tx.db, companyId, [...WARNING_KINDS]);
    });
    return audiences.map(({sight, own, sessionIds}) => ({
      sessionIds,
      push: pushOf(news, warnings, sight, own),
    }));
  };
}
