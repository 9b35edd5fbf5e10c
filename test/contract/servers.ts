import {afterEach, beforeAll, describe, inject, test} from 'vitest';
import {createMailbox} from '../../dev/mailbox';
import {buildMemoryServer} from '../../dev/memory/server';
import {startServer} from '../support/server';

export const TODAY = '2027-03-15';

export async function startMemoryServer(clock?: () => Date) {
  const mailbox = createMailbox();
  const {app, force401} = await buildMemoryServer({
    clock,
    mail: mailbox.deliver,
  });
  const url = await app.listen({host: '127.0.0.1', port: 0});
  return {url, mailbox, force401, stop: () => app.close()};
}

const SERVERS = [
  ['on PostgreSQL', clock => startServer(inject('databaseUrl'), {clock}), test],
  ['in memory', startMemoryServer, () => {}],
] as const;

/**
 * Declares the same tests for the real server and for its stand-in. Each test begins at noon on `TODAY`.
 * `declare` is also given `testOnPostgres`, for a test that needs more than the stand-in has.
 */
export function onBothServers(declare) {
  describe.each(SERVERS)('%s', (_, start, testOnPostgres) => {
    const noon = `${TODAY}T12:00:00.000Z`;
    const server = {now: noon};
    beforeAll(async () => {
      const {url, mailbox, stop} = await start(() => new Date(server.now));
      Object.assign(server, {url, mailbox, readCode: mailbox.codeFor});
      return stop;
    });
    afterEach(() => void (server.now = noon));
    declare(server, testOnPostgres);
  });
}
