import {createAdapter} from '@socket.io/postgres-adapter';
import {Refusal} from '@stockslip/core/api/errors';
import type {FastifyInstance} from 'fastify';
import type pg from 'pg';
import {Server} from 'socket.io';
import {forbidden, loadSession, signedOut} from '../auth/caller';
import type {Keys} from '../auth/keys';
import {coalesce} from './coalesce';

const EVENT_GAP_MS = 200;

export interface Live {
  /** Tells a company's phones, on every server, that there is something to pull. */
  announce(companyId: string): void;
  disconnect(sessionIds: string[]): void;
}

export function startLive(
  app: FastifyInstance,
  pool: pg.Pool,
  keys: Keys,
): Live {
  const io = new Server<Record<never, never>, {changed(): void}>(app.server, {
    adapter: createAdapter(pool),
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 4096,
  });

  async function roomsFor(token: unknown) {
    const claims =
      typeof token === 'string' && (await keys.readAccessToken(token));
    if (!claims) throw signedOut();
    const {id, caller} = await loadSession(pool, claims.sid);
    if (!caller) throw forbidden();
    return [id, caller.companyId];
  }

  io.use(async (socket, next) => {
    try {
      await socket.join(await roomsFor(socket.handshake.auth.token));
      next();
    } catch (error) {
      next(new Error(error instanceof Refusal ? error.code : 'unavailable'));
    }
  });

  app.addHook('preClose', async () => void io.engine.close());
  app.addHook('onClose', async () => io.sockets.adapter.close());

  return {
    announce: coalesce(EVENT_GAP_MS, companyId =>
      io.to(companyId).emit('changed'),
    ),
    disconnect(sessionIds) {
      // To socket.io, no rooms means everyone.
      if (sessionIds.length > 0) io.in(sessionIds).disconnectSockets(true);
    },
  };
}
