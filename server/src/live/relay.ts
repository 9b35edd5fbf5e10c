import {randomUUID} from 'node:crypto';
import {EventEmitter, once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {openPool} from '../db/database';

const CHANNEL = 'stockslip';
const RETRY_MS = 1000;

interface Listener<Message> {
  onMessage(message: Message): void;
  /** The connection was lost, and has been made again. */
  onBack(): void;
}

const ignore = () => {};

/** Carries short messages to every server on a database, this one included, by LISTEN and NOTIFY. */
export async function openRelay<Message>(
  databaseUrl: string,
  {onMessage, onBack}: Listener<Message>,
) {
  // One connection listens, and one sends.
  const pool = openPool(databaseUrl, 2);
  const self = randomUUID();
  const events = new EventEmitter<{listening: []}>();
  const closing = new AbortController();
  const {signal} = closing;

  async function listenUntilLost() {
    const client = await pool.connect();
    try {
      client.on('notification', ({payload}) => {
        const {from, message} = JSON.parse(payload!);
        if (from !== self) onMessage(message);
      });
      await client.query(`LISTEN ${CHANNEL}`);
      events.emit('listening');
      await once(client, 'end', {signal});
    } finally {
      client.release(true);
    }
  }

  async function keepListening() {
    while (!signal.aborted) {
      await listenUntilLost().catch(ignore);
      await sleep(RETRY_MS, undefined, {signal}).catch(ignore);
    }
  }

  const listening = keepListening();
  await once(events, 'listening');
  events.on('listening', onBack);

  return {
    tell(message: Message) {
      onMessage(message);
      const payload = JSON.stringify({from: self, message});
      // A phone that is not told still pulls at the next change.
      pool.query('select pg_notify($1, $2)', [CHANNEL, payload]).catch(ignore);
    },
    async close() {
      // Queued behind the last messages, which an ending pool would drop.
      await pool.query('select').catch(ignore);
      closing.abort();
      await listening;
      await pool.end();
    },
  };
}
