import type {LiveEvents} from '@stockslip/core/api/sync';
import type {Server, Socket} from 'socket.io';
import {sharedRuns} from '../sharedRuns';
import type {Delivery} from './feed';

export type LiveServer = Server<Record<never, never>, LiveEvents>;
type Feed = (sessionIds: string[]) => Promise<Delivery[]>;

interface Following {
  feed: Promise<Feed>;
  /** The session of each connection. */
  sessions: Map<Socket, string>;
}

/** This server's connections that take pushes, by company. Nothing is read for a company that has none. */
export function createFollowers(
  io: LiveServer,
  openFeed: (companyId: string) => Promise<Feed>,
  onFailure: (error: unknown) => void,
) {
  const companies = new Map<string, Following>();
  const share = sharedRuns();

  async function send({feed, sessions}: Following) {
    const untold = new Map<string, string[]>();
    for (const [{id}, sessionId] of sessions)
      untold.set(sessionId, [...(untold.get(sessionId) ?? []), id]);
    const deliveries = await feed
      .then(next => next([...untold.keys()]))
      .catch((error: unknown) => {
        // A server that is closing has let its connections go first.
        if (sessions.size > 0) onFailure(error);
      });

    for (const {sessionIds, push} of deliveries ?? []) {
      io.to(sessionIds.flatMap(id => untold.get(id)!)).emit('push', push);
      for (const id of sessionIds) untold.delete(id);
    }
    // With no room named, socket.io would send to everyone.
    if (untold.size > 0) io.to([...untold.values()].flat()).emit('changed');
  }

  return {
    /** Once it resolves, every later change will be sent. */
    async add(socket: Socket, companyId: string, sessionId: string) {
      const following = companies.get(companyId) ?? {
        feed: openFeed(companyId),
        sessions: new Map(),
      };
      companies.set(companyId, following);
      following.sessions.set(socket, sessionId);
      const leave = () => {
        following.sessions.delete(socket);
        if (
          following.sessions.size === 0 &&
          companies.get(companyId) === following
        )
          companies.delete(companyId);
      };
      // A connection that closes during its handshake has no `disconnect`.
      socket.once('disconnect', leave).conn.once('close', leave);
      if (socket.conn.readyState !== 'open') leave();
      await following.feed.catch((error: unknown) => {
        leave();
        throw error;
      });
    },

    tell(companyId: string) {
      if (!companies.has(companyId)) return;
      void share(companyId, async () => {
        const following = companies.get(companyId);
        if (following) await send(following);
      });
    },
  };
}
