import {buildServer, type ServerOptions} from '@stockslip/server/server';
import {queryOnce} from './database';
import {createMailbox} from '../../dev/mailbox';
import {TOKEN_SECRET} from './tokenSecret';

function createClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    /** The clock runs on from that moment. */
    set: (moment: string | Date) =>
      void (offset = new Date(moment).getTime() - Date.now()),
    advance: (ms: number) => void (offset += ms),
    reset: () => void (offset = 0),
  };
}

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
  return {
    url: await app.listen({host: '127.0.0.1', port: 0}),
    databaseUrl,
    mailbox,
    clock,
    sql: (text: string, values?: unknown[]) =>
      queryOnce(databaseUrl, text, values),
    stop: () => app.close(),
  };
}
