import {Refusal} from '@stockslip/core/checks/refusal';
import type {FastifyInstance} from 'fastify';
import {once} from 'node:events';
import type pg from 'pg';
import {Server, type Socket} from 'socket.io';
import {forbidden, loadSession, signedOut} from '../auth/caller';
import type {Keys} from '../auth/keys';
import {coalesce} from './coalesce';
import {openRelay} from './relay';

const EVENT_GAP_MS = 200;

export interface Live {
  /** Tells a company's phones, on every server, that there is something to pull. */
  announce(companyId: string): void;
  disconnect(sessionIds: string[]): void;
}

export async function startLive(
  app: FastifyInstance,
  databaseUrl: string,
  pool: pg.Pool,
  keys: Keys,
): Promise<Live> {
  const relay = openRelay(databaseUrl);
  // The one event has no data, so it can show no role more than it may see.
  const io = new Server<Record<never, never>, {changed(): void}>(app.server, {
    adapter: relay.adapter,
    // Long polling would tie each phone to one server.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 4096,
  });

  async function admit(socket: Socket) {
    const {token} = socket.handshake.auth;
    const claims =
      typeof token === 'string' && (await keys.readAccessToken(token));
    if (!claims) throw signedOut();
    const {id, caller} = await loadSession(pool, claims.sid);
    if (!caller) throw forbidden();
    await socket.join([id, caller.companyId]);
  }

  io.use((socket, next) =>
    admit(socket).then(
      () => next(),
      error =>
        next(new Error(error instanceof Refusal ? error.code : 'unavailable')),
    ),
  );
  // Once more, since a sign-out during the handshake found no connection to close.
  io.on('connection', socket => admit(socket).catch(() => socket.conn.close()));

  await once(relay.events, 'listening');
  // While this server could not hear the others it may have missed a change or
  // a sign-out. Its phones connect again, are checked again, and pull.
  relay.events.on('listening', () => {
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
  });

  const changes = coalesce(EVENT_GAP_MS, companyId =>
    io.to(companyId).emit('changed'),
  );

  app.addHook('preClose', async () => void io.engine.close());
  app.addHook('onClose', async () => {
    changes.flush();
    await io.close();
    await relay.close();
  });

  return {
    announce: changes.call,
    disconnect(sessionIds) {
      // To socket.io, no rooms means everyone.
      if (sessionIds.length > 0) io.in(sessionIds).disconnectSockets(true);
    },
  };
}
