import cors from '@fastify/cors';
import {routes} from '@stockslip/core/api/routes';
import fastify from 'fastify';
import {createKeys} from './auth/keys';
import {serveAuth} from './auth/routes';
import {serveBooks} from './books/routes';
import type {Clock} from './clock';
import {serveCompanies} from './companies/routes';
import type {Context} from './context';
import {openPool, queryBuilder} from './db/database';
import {migrate} from './db/migrate';
import {serveDocuments} from './documents/routes';
import {serveExports} from './exports/routes';
import {acceptJson} from './http/bodies';
import {sendError, sendNotFound} from './http/errors';
import {createGuard} from './http/guard';
import {loggerOptions, logRequests, type LogOptions} from './http/log';
import {createServe} from './http/serve';
import {serveImports} from './imports/routes';
import {startLive} from './live/live';
import type {Senders} from './messages/senders';
import {servePhotos} from './photos/routes';
import {serveRecords} from './records/routes';
import {serveReports} from './reports/routes';
import {serveStaff} from './staff/routes';
import {serveStock} from './stock/routes';
import {serveSync} from './sync/routes';
import {serveWarnings} from './warnings/routes';

const AREAS = [
  serveAuth,
  serveCompanies,
  serveStaff,
  serveRecords,
  servePhotos,
  serveStock,
  serveSync,
  serveWarnings,
  serveDocuments,
  serveBooks,
  serveReports,
  serveImports,
  serveExports,
];

export interface ServerOptions extends Senders {
  databaseUrl: string;
  tokenSecret: string;
  poolSize?: number;
  /** Requests a minute for each signed-in user. */
  rateLimit?: number;
  /** The proxies whose X-Forwarded-For is believed. */
  trustProxy?: string;
  clock?: Clock;
  log?: LogOptions;
}

/** Migrates the database and gives a server that is ready to listen. Closing it closes its connections. */
export async function buildServer({
  databaseUrl,
  tokenSecret,
  poolSize,
  rateLimit = 3000,
  trustProxy = 'loopback',
  clock = () => new Date(),
  log = {level: 'error'},
  mail,
  sms,
}: ServerOptions) {
  const app = fastify({
    trustProxy,
    logger: loggerOptions(log),
    disableRequestLogging: true,
    frameworkErrors: sendError,
    return503OnClosing: false,
  });
  app.setErrorHandler(sendError).setNotFoundHandler(sendNotFound);
  acceptJson(app);
  logRequests(app);
  // Any origin may call, since only a bearer token opens anything, and no browser adds one by itself.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition', 'date', 'retry-after'],
    maxAge: 7200,
  });

  const pool = openPool(databaseUrl, poolSize);
  await migrate(pool).catch(async (error: unknown) => {
    await pool.end();
    throw error;
  });
  app.addHook('onClose', () => pool.end());

  const keys = await createKeys(tokenSecret, clock);
  const live = startLive(app, pool, keys);
  const serve = createServe(
    app,
    await createGuard(app, pool, keys, rateLimit),
    live,
  );
  const context: Context = {
    serve,
    db: queryBuilder(pool),
    pool,
    clock,
    live,
    keys,
    senders: {mail, sms},
  };

  serve(routes.health, async () => {
    await pool.query('select');
    return {status: 'ok' as const};
  });
  for (const serveArea of AREAS) serveArea(context);
  return app;
}
