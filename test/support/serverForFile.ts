import type {ServerOptions} from '@stockslip/server/server';
import {beforeAll, inject} from 'vitest';
import {startServer, type TestServer} from './server';

/** Those with the usual options serve a worker's next file too, since a new one must connect, plan and load its workers again. */
const free: TestServer[] = [];

/** A server on the project's database, which is a file's own from its first test to its last. */
export function serverForFile(options?: Partial<ServerOptions>) {
  const server = {} as TestServer;
  beforeAll(async () => {
    const running =
      (!options && free.pop()) ||
      (await startServer(inject('databaseUrl'), options));
    Object.assign(server, running);
    return () => {
      if (options) return running.stop();
      running.clock.reset();
      running.mailbox.messages.length = 0;
      free.push(running);
    };
  });
  return server;
}
