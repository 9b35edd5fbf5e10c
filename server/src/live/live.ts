import {Refusal} from '@stockslip/core/checks/refusal';
import type {FastifyInstance} from 'fastify';
import type pg from 'pg';
import {Server, type Socket} from 'socket.io';
import {forbidden, loadSession, signedOut} from '../auth/caller';
import type {Keys} from '../auth/keys';
import {coalesce} from './coalesce';
import {openRelay} from './relay';

const EVENT_GAP_MS = 200;

/** A room is a company's id or a session's. */
type News = {event: 'changed' | 'signedOut'; room: string};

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
  // The one event has no data, so it can show no role more than it may see.
  const io = new Server<Record<never, never>, {changed(): void}>(app.server, {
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

  const relay = await openRelay<News>(databaseUrl, {
    onMessage({event, room}) {
      if (event === 'changed') io.to(room).emit('changed');
      else io.in(room).disconnectSockets(true);
    },
    // This server may have missed a change or a sign-out. Its phones connect
    // again, are checked again, and pull.
    onBack() {
      for (const socket of io.sockets.sockets.values()) socket.conn.close();
    },
  });

  const changes = coalesce(EVENT_GAP_MS, companyId =>
    relay.tell({event: 'changed', room: companyId}),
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
      for (const room of sessionIds) relay.tell({event: 'signedOut', room});
    },
  };
}
