import {routes} from '@stockslip/core/api/routes';
import {forbidden, signedOut} from '@stockslip/server/auth/caller';
import type {Clock} from '@stockslip/server/clock';
import {createApp} from '@stockslip/server/http/app';
import {requireAccess, type Guard} from '@stockslip/server/http/guard';
import type {OwnershipCheck} from '@stockslip/server/http/filters';
import {createServe} from '@stockslip/server/http/serve';
import type {Live} from '@stockslip/server/live/live';
import type {Senders} from '@stockslip/server/messages/senders';
import type {FastifyInstance} from 'fastify';
import {Server} from 'socket.io';
import type {MemoryCompany} from './company';
import {notSupported, type MemoryContext} from './context';
import {serveDocuments} from './routes/documents';
import {serveEntryConfigs} from './routes/entryConfigs';
import {serveRecords} from './routes/records';
import {serveReports} from './routes/reports';
import {serveSignIn} from './routes/signIn';
import {serveStaff} from './routes/staff';
import {serveStock} from './routes/stock';
import {serveSync} from './routes/sync';
import {serveWarnings} from './routes/warnings';
import {createTokens, type FixedTokens} from './tokens';

const AREAS = [
  serveSignIn,
  serveStaff,
  serveRecords,
  serveEntryConfigs,
  serveStock,
  serveSync,
  serveWarnings,
  serveDocuments,
  serveReports,
];

const guardWith =
  (tokens: FixedTokens): Guard =>
  access =>
  async request => {
    const token = request.headers.authorization?.replace(/^Bearer /i, '');
    request.session = tokens.sessionOf(token);
    requireAccess(request.session, access);
  };

function startLive(app: FastifyInstance, tokens: FixedTokens): Live {
  const io = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
  });
  io.use(async (socket, next) => {
    try {
      const {id, caller} = tokens.sessionOf(socket.handshake.auth.token);
      if (!caller) throw forbidden();
      await socket.join([id, caller.companyId]);
      next();
    } catch {
      next(new Error('unauthorized'));
    }
  });
  app.addHook('preClose', async () => void io.engine.close());
  return {
    announce: companyId => void io.to(companyId).emit('changed'),
    disconnect: ids => ids.forEach(id => io.in(id).disconnectSockets(true)),
  };
}

function refuseOtherRoutes(app: FastifyInstance) {
  const refuse = () => Promise.reject(notSupported());
  for (const {method, path: url} of Object.values(routes)) {
    // As a hook it answers before the body is read, which may be a file.
    if (!app.hasRoute({method, url}))
      app.route({method, url, onRequest: refuse, handler: refuse});
  }
}

/**
 * A stand-in for the server and its sign-in, built on core's rules. It needs no database, and keeps nothing.
 * It serves everyday trade and what the app needs to start, and is not meant to grow.
 */
export async function buildMemoryServer({
  clock = () => new Date(),
  mail,
}: {clock?: Clock; mail?: Senders['mail']} = {}) {
  const app = await createApp('loopback', {level: 'error'});
  app.decorateRequest('session', null);
  const companies = new Map<string, MemoryCompany>();
  const tokens = createTokens(companies);
  const owns: OwnershipCheck = async (companyId, kind, id) => {
    const company = companies.get(companyId);
    const stores: Partial<Record<string, ReadonlyMap<string, unknown>>> = {
      ...company?.records,
      documents: company?.books.documents,
    };
    return stores[kind]?.has(id) ?? false;
  };
  const live = startLive(app, tokens);
  const context: MemoryContext = {
    serve: createServe({app, owns, guard: guardWith(tokens), live}),
    clock,
    senders: {mail},
    companies,
    companyOf({companyId}) {
      const company = companies.get(companyId);
      if (!company) throw signedOut();
      return company;
    },
  };
  for (const serveArea of AREAS) serveArea(context, tokens);
  context.serve(routes.health, async () => ({status: 'ok' as const}));
  refuseOtherRoutes(app);

  return {
    app,
    /** While on, every call that needs a token, and every refresh, answers 401. */
    force401: (on: boolean) => void (tokens.refuseAll = on),
  };
}
