import type {ServerOptions} from '@stockslip/server/server';
import pg from 'pg';
import {createClock} from '../../dev/clock';
import {createMailbox} from '../../dev/mailbox';
import {TOKEN_SECRET} from './tokenSecret';

const {BUILT_SERVER} = process.env;

/** Vitest has built it, in `serverSetup.ts`. Scripts run the source. */
const {buildServer}: typeof import('@stockslip/server/server') = await import(
  BUILT_SERVER ? `${BUILT_SERVER}/server.bundle.js` : '@stockslip/server/server'
);

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** The real server in this process, on a free port, with a mailbox and a clock that can be set. */
export async function startServer(
  databaseUrl: string,
  options: Partial<ServerOptions> = {},
) {
  const mailbox = createMailbox();
  const clock = createClock();
  const app = await buildServer({
    databaseUrl,
    tokenSecret: TOKEN_SECRET,
    poolSize: 5,
    rateLimit: 1_000_000,
    signUp: 'open',
    smsPerDay: 1_000_000,
    clock: clock.now,
    mail: mailbox.deliver,
    sms: mailbox.deliver,
    ...options,
  });
  const pool = new pg.Pool({connectionString: databaseUrl, max: 3});
  // Some tests end every connection to their database.
  pool.on('error', () => {});
  return {
    url: await app.listen({host: '127.0.0.1', port: 0}),
    databaseUrl,
    mailbox,
    clock,
    sql: async (text: string, values?: unknown[]) =>
      (await pool.query(text, values)).rows,
    async stop() {
      await app.close();
      if (!pool.ending) await pool.end();
    },
  };
}
