import cors from '@fastify/cors';
import {releaseRefusal} from '@stockslip/core/api/releases';
import {routes} from '@stockslip/core/api/routes';
import fastify, {type FastifyInstance} from 'fastify';
import type {Socket} from 'node:net';
import {MINUTE} from '../clock';
import {acceptJson} from './bodies';
import {sendError, sendNotFound} from './errors';
import {logging, type LogOptions} from './log';

/**
 * Node closes only the connections that are idle when closing begins. It would wait out the
 * keep-alive of those that were busy, and wait for those that a browser opened ahead of need.
 */
function closeConnectionsOnceIdle(app: FastifyInstance) {
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket: Socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });

  function closeIdle() {
    app.server.closeIdleConnections();
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }
  let reaper: NodeJS.Timeout | undefined;
  app.addHook('preClose', async () => {
    reaper = setInterval(closeIdle, 50);
  });
  app.addHook('onClose', async () => clearInterval(reaper));
}

/** Fastify, set up in the ways that hold for every route. */
export async function createApp(trustProxy: string, log: LogOptions) {
  const app = fastify({
    ...logging(log),
    trustProxy,
    frameworkErrors: sendError,
    // The time that a client has to send its request, a large file included.
    requestTimeout: 5 * MINUTE,
    return503OnClosing: false,
  });
  app.setErrorHandler(sendError).setNotFoundHandler(sendNotFound);
  acceptJson(app);

  // Any origin may call, though never with cookies. Whatever opens anything takes a token, which no browser adds by itself.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition', 'date', 'retry-after'],
    maxAge: 7200,
  });
  app.addHook('onRequest', (request, reply, done) => {
    reply
      .header('cache-control', 'no-store')
      .header('x-content-type-options', 'nosniff');
    // Whatever its release, a device can end its sign-in.
    const signsOut = request.routeOptions.url === routes.signOut.path;
    done(signsOut ? undefined : releaseRefusal(request.headers));
  });

  closeConnectionsOnceIdle(app);
  return app;
}
