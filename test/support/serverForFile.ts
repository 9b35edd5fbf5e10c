import type {ServerOptions} from '@stockslip/server/server';
import {beforeAll, inject} from 'vitest';
import {startServer, type TestServer} from './server';

/** A server on the project's database, running from a file's first test to its last. */
export function serverForFile(options?: Partial<ServerOptions>) {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startServer(inject('databaseUrl'), options));
    return server.stop;
  });
  return server;
}
