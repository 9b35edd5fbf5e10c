import {Refusal} from '@stockslip/core/checks/refusal';
import type {FastifyInstance} from 'fastify';
import type pg from 'pg';
import {Server, type Socket} from 'socket.io';
import {forbidden, loadSession, signedOut} from '../auth/caller';
import type {Keys} from '../auth/keys';
import type {Clock} from '../clock';
import {coalesce} from './coalesce';
import {openFeed} from './feed';
import {createFollowers, type LiveServer} from './followers';
import {openRelay} from './relay';

const EVENT_GAP_MS = 200;

/** A room is a company's id or a session's. */
type Message = {event: 'changed' | 'signedOut'; room: string};

export interface Live {
  /** Tells a company's phones, on every server, what has changed. */
  announce(companyId: string): void;
  disconnect(sessionIds: string[]): void;
}

export async function startLive(
  app: FastifyInstance,
  databaseUrl: string,
  pool: pg.Pool,
  keys: Keys,
  clock: Clock,
): Promise<Live> {
  const io: LiveServer = new Server(app.server, {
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
    return {sessionId: id, companyId: caller.companyId};
  }

  const followers = createFollowers(
    io,
    companyId => openFeed(pool, clock, companyId),
    err => app.log.error({err}, 'A change was not pushed. Devices will ask.'),
  );

  async function join(socket: Socket) {
    const {sessionId, companyId} = await admit(socket);
    await socket.join(sessionId);
    if (socket.handshake.auth.push === true)
      await followers.add(socket, companyId, sessionId);
    else await socket.join(companyId);
  }

  io.use((socket, next) =>
    join(socket).then(
      () => next(),
      error =>
        next(new Error(error instanceof Refusal ? error.code : 'unavailable')),
    ),
  );
  // Once more, since a sign-out during the handshake found no connection to close.
  io.on('connection', socket => admit(socket).catch(() => socket.conn.close()));

  const relay = await openRelay<Message>(databaseUrl, {
    onMessage({event, room}) {
      if (event === 'signedOut') return io.in(room).disconnectSockets(true);
      io.to(room).emit('changed');
      followers.tell(room);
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
