import {EventEmitter} from 'node:events';
import {createAdapter} from '@socket.io/postgres-adapter';
import type pg from 'pg';
import {openPool} from '../db/database';

const listens = (client: pg.PoolClient) =>
  client.listenerCount('notification') > 0;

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
      if (!taken.has(client) || !listens(client)) return;
      // After a failed LISTEN the adapter may hold two, and leave none to send on.
      // It must not hear the spare one end, or it would take yet another.
      for (const spare of taken)
        if (spare !== client && listens(spare))
          spare.removeAllListeners('end').release(true);
      events.emit('listening');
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
