import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {expect, onTestFinished, test} from 'vitest';
import {createApiClient} from '../../dev/apiClient';
import {DEMO_OWNER, TAXED_OWNER} from '../../dev/demo/logins';
import {signIn} from '../support/company';
import {createDatabase} from '../support/database';
import {startServer} from '../support/server';

/** Runs what `npm run dev` runs, on free ports, for as long as `use` takes. */
async function duringDev(databaseUrl, use) {
  const dev = spawn(process.execPath, ['--import', 'tsx', 'dev/start.ts'], {
    cwd: new URL('../..', import.meta.url),
    env: {...process.env, DATABASE_URL: databaseUrl, PORT: '0', PAGE_PORT: '0'},
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exited = once(dev, 'exit');
  try {
    const urls = [];
    for await (const line of createInterface(dev.stdout)) {
      urls.push(...(line.match(/http:\S+/) ?? []));
      if (urls.length === 2) return await use(...urls);
    }
    throw new Error('It stopped before it gave its addresses.');
  } finally {
    dev.kill('SIGKILL');
    await exited;
  }
}

test('restarting `npm run dev` signs nobody out', async () => {
  const database = await createDatabase();
  onTestFinished(database.drop);
  // Once its owner has another company, a demo is not made, which takes long.
  const server = await startServer(database.url);
  for (const {address} of [DEMO_OWNER, TAXED_OWNER]) {
    const owner = await signIn(server, address);
    await owner.createCompany({
      body: {name: 'Ruiz', currency: 'EUR', timeZone: 'UTC', ownerName: 'Ana'},
    });
  }
  await server.stop();

  const {refreshToken} = await duringDev(database.url, async page =>
    (await fetch(new URL('/dev/logins/owner', page))).json(),
  );
  const me = await duringDev(database.url, async (_page, api) => {
    const tokens = await createApiClient(api).refresh({body: {refreshToken}});
    return createApiClient(api, tokens).me();
  });
  expect(me.company.name).toBe('Ruiz');
}, 120_000);
