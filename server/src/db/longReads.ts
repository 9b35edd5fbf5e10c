import type pg from 'pg';
import {fairQueue, type FairQueue} from '../fairQueue';
import type {Db} from './database';
import {sharesOf} from './shares';
import {statement, transaction} from './transaction';

/** The share of the pool that each kind may hold. The rest is always free for posting. */
const SHARE_OF_POOL = {report: 0.3, export: 0.2};
type Kind = keyof typeof SHARE_OF_POOL;

const queues = new WeakMap<pg.Pool, Partial<Record<Kind, FairQueue>>>();

// With the default 4 MB, summing a year by product goes through the disk.
// Parallel workers would take the processors that posting needs.
// Our cursors are read to their end.
const tune = statement(`
  select set_config('work_mem', '64MB', true),
    set_config('max_parallel_workers_per_gather', '0', true),
    set_config('cursor_tuple_fraction', '1', true)`);

function queueFor(pool: pg.Pool, kind: Kind) {
  const inAll = Math.max(1, Math.floor(pool.options.max * SHARE_OF_POOL[kind]));
  return fairQueue({inAll, each: Math.max(1, inAll - 1)});
}

/** Waits for a place, of which no company gets all, and then reads one moment's data throughout. */
export function longRead<Result>(
  pool: pg.Pool,
  kind: Kind,
  companyId: string,
  read: (db: Db) => Promise<Result>,
) {
  const ofPool = queues.get(pool) ?? {};
  queues.set(pool, ofPool);
  const queue = (ofPool[kind] ??= queueFor(pool, kind));

  const inSnapshot = () =>
    transaction(
      pool,
      async tx => {
        await tx.run(tune);
        return read(tx.db);
      },
      'snapshot',
    );
  return queue.run(companyId, () =>
    sharesOf(pool).toRead(companyId, inSnapshot),
  );
}
