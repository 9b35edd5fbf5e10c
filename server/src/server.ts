import {serveActivity} from './activity/routes';
import {serveWithdrawnSlips} from './activity/withdrawnSlips';
import {createKeys} from './auth/keys';
import {serveAuth} from './auth/routes';
import {sweepExpired} from './auth/sweep';
import {serveBatches} from './batches/routes';
import {serveBills} from './bills/routes';
import {BOOK_AREAS} from './bookAreas';
import {serveBooks} from './books/routes';
import {HOUR, type Clock} from './clock';
import {serveCompanies} from './companies/routes';
import type {Allowances, Context} from './context';
import {openPool, queryBuilder} from './db/database';
import {migrate} from './db/migrate';
import {serveExports} from './exports/routes';
import {serveHandover} from './handover/routes';
import {serveHealth} from './health';
import {passingOn} from './heavy/passOn';
import {createApp} from './http/app';
import {createGuard} from './http/guard';
import type {LogOptions} from './http/log';
import {openApiDocument} from './http/openApi';
import {createServe, servingFrom} from './http/serve';
import {serveWebApp} from './http/webApp';
import {serveJournal} from './journal/routes';
import {startLive} from './live/live';
import type {Senders} from './messages/senders';
import {servePdfs} from './pdf/routes';
import {servePhotos} from './photos/routes';
import {serveReports} from './reports/routes';
import {serveStaff} from './staff/routes';
import {serveSync} from './sync/routes';
import {serveWarnings} from './warnings/routes';

const OTHER_AREAS = [
  serveHealth,
  serveAuth,
  serveCompanies,
  serveStaff,
  servePhotos,
  serveBatches,
  serveSync,
  serveWarnings,
  serveBills,
  serveHandover,
  serveBooks,
  serveReports,
  servePdfs,
  serveExports,
  serveJournal,
  serveActivity,
  serveWithdrawnSlips,
];

export interface ServerOptions extends Senders, Partial<Allowances> {
  databaseUrl: string;
  tokenSecret: string;
  poolSize?: number;
  /** Requests a minute for each signed-in user. */
  rateLimit?: number;
  /** The proxies whose X-Forwarded-For is believed. */
  trustProxy?: string;
  clock?: Clock;
  log?: LogOptions;
  /** Holds the browser's app. Without it, only the API is served. */
  webFolder?: string;
}

/** Migrates the database and gives a server that is ready to listen. Closing it closes its connections. */
export async function buildServer({
  databaseUrl,
  tokenSecret,
  poolSize = 10,
  rateLimit = 3000,
  trustProxy = 'loopback',
  signUp = 'closed',
  smsPerDay = 100,
  photoMb = 250,
  clock = () => new Date(),
  log = {level: 'error'},
  webFolder,
  mail,
  sms,
}: ServerOptions) {
  const pool = openPool(databaseUrl, poolSize);
  await migrate(pool).catch(async (error: unknown) => {
    await pool.end();
    throw error;
  });

  const app = await createApp(trustProxy, log);
  const keys = await createKeys(tokenSecret, clock);
  const live = await startLive(app, databaseUrl, pool, keys, clock);
  const guard = await createGuard(app, pool, keys, rateLimit);
  const db = queryBuilder(pool);
  const serve = createServe({app, ...servingFrom(pool), guard, live});
  const context: Context = {
    serve,
    db,
    pool,
    clock,
    live,
    keys,
    senders: {mail, sms},
    allowances: {signUp, smsPerDay, photoMb},
  };

  const passOn = passingOn(app, databaseUrl, clock);
  const serveOrPassOn = createServe({
    app,
    ...servingFrom(pool),
    guard,
    live,
    passOn,
  });
  for (const serveArea of BOOK_AREAS)
    serveArea({...context, serve: serveOrPassOn});
  for (const serveArea of OTHER_AREAS) serveArea(context);

  let contract: object | undefined;
  app.get('/openapi.json', async () => (contract ??= openApiDocument()));
  if (webFolder) await serveWebApp(app, webFolder);

  const sweeper = setInterval(
    () => sweepExpired(context).catch(err => app.log.error({err})),
    HOUR,
  );
  app.addHook('onClose', async () => {
    clearInterval(sweeper);
    await pool.end();
  });
  return app;
}
