import {EventEmitter} from 'node:events';
import {createAdapter} from '@socket.io/postgres-adapter';
import type pg from 'pg';
import {openPool} from '../db/database';

/**
 * Carries events between servers through PostgreSQL. The adapter keeps one
 * connection to listen on and takes another when that is lost, but neither
 * gives the lost one back nor says when it hears again. This does both.
 */
export function openRelay(databaseUrl: string) {
  const pool = openPool(databaseUrl, 2);
  const events = new EventEmitter<{listening: []}>();
  const taken = new Set<pg.PoolClient>();

  pool.on('acquire', client => {
    taken.add(client);
    client.once('drain', () => {
      if (client.listenerCount('notification') > 0) events.emit('listening');
    });
  });
  pool.on('release', (_, client) => taken.delete(client));
  pool.on('connect', client =>
    client.once('end', () => taken.has(client) && client.release(true)),
  );

  return {
    adapter: createAdapter(pool),
    events,
    async close() {
      // Queued behind the last events, which an ending pool would drop.
      await Promise.allSettled([pool.query('select')]);
      await pool.end();
    },
  };
}
