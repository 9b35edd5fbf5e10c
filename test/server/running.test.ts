import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import {createServer} from 'node:http';
import {join} from 'node:path';
import {json} from 'node:stream/consumers';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {openPool} from '@stockslip/server/db/database';
import {readMigrations} from '@stockslip/server/db/migrate';
import {WRITE_A_FILE} from '@stockslip/server/health';
import pg from 'pg';
import {beforeAll, expect, inject, onTestFinished, test} from 'vitest';
import {createApiClient} from '../../dev/apiClient';
import {startProcess} from '../support/builtServer';
import {newAddress, newCompany, newVisitor, signIn} from '../support/company';
import {createDatabase, queryOnce} from '../support/database';
import {startDatabaseRelay} from '../support/databaseRelay';
import {listen} from '../support/live';
import {refusal} from '../support/refusal';
import {TOKEN_SECRET} from '../support/tokenSecret';

const databaseUrl = inject('databaseUrl');
let server;

beforeAll(async () => {
  server = await startProcess(inject('serverFolder'), databaseUrl);
  return () => server.stop();
});

async function another(url = databaseUrl, settings = {}) {
  const started = await startProcess(inject('serverFolder'), url, settings);
  onTestFinished(() => started.stop('SIGKILL'));
  return started;
}

const fixture = name =>
  fileURLToPath(new URL(`../fixtures/${name}`, import.meta.url));

const command = (name, url, ...words) =>
  promisify(execFile)(
    process.execPath,
    [join(inject('serverFolder'), name), ...words],
    {
      env: {...process.env, DATABASE_URL: url, TOKEN_SECRET},
    },
  );

/** Makes a change to the company wait, as it would behind a long transaction. */
async function holdCompany({id}) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  const {rows} = await client.query(
    'select pg_backend_pid() as pid from companies where id = $1 for update',
    [id],
  );
  const waiting = () =>
    queryOnce(
      databaseUrl,
      'select from pg_stat_activity where $1 = any(pg_blocking_pids(pid))',
      [rows[0].pid],
    );
  return {
    untilWaitedFor: async () => await expect.poll(waiting).toHaveLength(1),
    release: () => client.query('rollback'),
  };
}

test.each([
  ['en', 'is your Stockslip code'],
  ['zh', '是您的 Stockslip 验证码'],
  ['es', 'es tu código de Stockslip'],
])('the code comes by SMTP in %s, and signs in', async (language, words) => {
  const visitor = newVisitor(server.url);
  const address = newAddress();
  await visitor.sendCode({body: {address, language}});
  const code = server.mailbox.codeFor(address);
  expect(server.mailbox.messages.at(-1).subject).toBe(`${code} ${words}`);
  expect(await visitor.signIn({body: {address, code}})).toHaveProperty(
    'accessToken',
  );
});

test('the code goes to SMS_URL, and a failing endpoint is told to the caller', async () => {
  const sent = [];
  const endpoint = createServer(async (request, response) => {
    sent.push(await json(request));
    response.writeHead(sent.length === 1 ? 200 : 502).end();
  }).listen(0, '127.0.0.1');
  onTestFinished(() => void endpoint.close());
  await once(endpoint, 'listening');
  const {url} = await another(databaseUrl, {
    SMTP_URL: '',
    SMS_URL: `http://127.0.0.1:${endpoint.address().port}`,
  });
  const visitor = newVisitor(url);

  const address = '+34 612 34 56 78';
  await visitor.sendCode({body: {address}});
  expect(sent).toEqual([
    {to: '+34612345678', text: expect.stringMatching(/^\d{6} /)},
  ]);
  await visitor.signIn({body: {address, code: sent[0].text.slice(0, 6)}});

  expect(await refusal(visitor.sendCode({body: {address}}))).toMatchObject({
    status: 503,
  });
  expect(
    await refusal(visitor.sendCode({body: {address: newAddress()}})),
  ).toMatchObject({fields: {address: 'not_allowed'}});
});

test('without SIGN_UP, a newcomer cannot create a second company', async () => {
  await newCompany(server);
  const closed = await another(databaseUrl, {SIGN_UP: ''});
  expect(await refusal(newCompany(closed))).toMatchObject({
    code: 'sign_up_closed',
  });
});

test('invite-owner lists the owners, and lets one in who has lost their address', async () => {
  const run = (...words) => command('inviteOwner.js', databaseUrl, ...words);
  const {company, owner, sales} = await newCompany(server, {name: 'Ruiz\nCo'});
  const listed = (await run()).stdout
    .split('\n')
    .filter(line => line.startsWith(company.id));
  expect(listed).toEqual([expect.stringContaining('"Olivia" of "Ruiz\\nCo"')]);

  const {stdout} = await run(listed[0].split(' ')[0]);
  const [inviteCode] = /(\w{5}-){3}\w{5}$/m.exec(stdout);
  const address = newAddress();
  expect(await (await signIn(server, address, inviteCode)).me()).toMatchObject({
    staff: {id: owner.staffId, roles: ['owner']},
    address,
  });
  await expect(run(`${company.id}/${sales.staffId}`)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('no such owner'),
  });
});

test('a setting that cannot be used stops it, with one line that names the setting', async () => {
  const relay = await startDatabaseRelay(databaseUrl);
  onTestFinished(relay.stop);
  relay.goAway();
  await Promise.all([
    expect(another(databaseUrl, {TOKEN_SECRET: 'short'})).rejects.toThrow(
      /with 1: TOKEN_SECRET .*\n$/,
    ),
    expect(another(relay.url)).rejects.toThrow(/with 1: DATABASE_URL .*\n$/),
    expect(
      another(databaseUrl, {PORT: new URL(server.url).port}),
    ).rejects.toThrow(/with 1: HOST and PORT .*\n$/),
  ]);
});

test('servers that start together migrate once, and a newer database is refused', async () => {
  const {url, drop} = await createDatabase();
  onTestFinished(drop);
  await Promise.all([another(url), another(url)]);
  const names = (await readMigrations()).map(({name}) => ({name}));
  expect(
    await queryOnce(url, 'select name from migrations order by name'),
  ).toEqual(names);

  await queryOnce(url, `insert into migrations values ('999-future.sql')`);
  await expect(another(url)).rejects.toThrow(
    /newer than this server.*999-future/,
  );
});

test('on an older dump the commands say to migrate first, change nothing, and then work', async () => {
  const {url, drop} = await createDatabase();
  onTestFinished(drop);
  const refuse = words =>
    Promise.all(
      ['checkBooks.js', 'inviteOwner.js'].map(name =>
        expect(command(name, url)).rejects.toMatchObject({
          stderr: expect.stringMatching(words),
        }),
      ),
    );
  await refuse(/no books in it/);
  await queryOnce(
    url,
    readFileSync(fixture('databases/1.1.0/database.sql'), 'utf8'),
  );
  await refuse(/must be migrated first\. Start this server on it once/);
  expect(await queryOnce(url, 'select from migrations')).toHaveLength(6);

  await another(url);
  expect((await command('checkBooks.js', url)).stdout).toContain(
    'Every balance equals',
  );
  expect((await command('inviteOwner.js', url)).stdout).toContain('To invite');
});

test('a private certificate stops it with what to set, and it starts once that is set', async () => {
  const pem = fixture('localhost.pem');
  const relay = await startDatabaseRelay(databaseUrl, readFileSync(pem));
  onTestFinished(relay.stop);
  const byName = relay.url.replace('127.0.0.1', 'localhost');
  /** The end of the address that the server asks for. */
  const adviceFor = url =>
    another(url).then(expect.unreachable, ({message}) =>
      /\?\S+sslrootcert=/.exec(message)[0].concat(encodeURIComponent(pem)),
    );

  const trusting = await adviceFor(`${byName}?sslmode=require`);
  // The certificate does not name 127.0.0.1.
  const byAddress = await adviceFor(relay.url + trusting);
  for (const url of [byName + trusting, relay.url + byAddress])
    expect(await newVisitor((await another(url)).url).health()).toEqual({
      status: 'ok',
    });
});

test('a connection opens with only what PgBouncer passes on, and still has its settings', async () => {
  const relay = await startDatabaseRelay(databaseUrl);
  onTestFinished(relay.stop);
  const pool = openPool(relay.url, 1);
  onTestFinished(() => pool.end());
  const [[opening], {rows}] = await Promise.all([
    once(relay.requests, 'data'),
    pool.query(
      `select current_setting('jit') as jit, current_setting('idle_in_transaction_session_timeout') as idle`,
    ),
  ]);
  const names = String(opening.subarray(8))
    .split('\0')
    .filter((word, at) => word && at % 2 === 0);
  expect(names.sort()).toEqual([
    'application_name',
    'client_encoding',
    'database',
    'user',
  ]);
  expect(rows).toEqual([{jit: 'off', idle: '1min'}]);
});

test('/health writes a file, says so while the disk is full or the database only reads, and recovers', async () => {
  const {name, url, drop} = await createDatabase();
  onTestFinished(drop);
  const [
    {
      'QUERY PLAN': [{Plan}],
    },
  ] = await queryOnce(
    url,
    `explain (analyze, buffers, format json) ${WRITE_A_FILE}`,
  );
  expect(Plan['Temp Written Blocks']).toBeGreaterThan(100);

  // Filling a disk takes root, so a function that the check calls fails as the write would.
  await queryOnce(
    url,
    `alter database ${name} set search_path = public, pg_catalog;
     create function public.repeat(text, int) returns text language plpgsql
     as $$ begin raise disk_full; end $$`,
  );
  const relay = await startDatabaseRelay(url);
  onTestFinished(relay.stop);
  const {health} = newVisitor((await another(relay.url)).url);
  const says = () =>
    health().then(
      ({status}) => status,
      error => error.message,
    );
  expect(await refusal(health())).toMatchObject({
    status: 503,
    code: 'unavailable',
  });
  expect(await says()).toMatch(/disk is full/);
  await queryOnce(url, 'drop function public.repeat');
  await expect.poll(says).toBe('ok');

  await queryOnce(
    url,
    `alter database ${name} set default_transaction_read_only = on`,
  );
  relay.cut();
  await expect.poll(says).toMatch(/only reads/);
});

test('on SIGTERM it takes no new connection, and finishes and announces what it has begun', async () => {
  const leaving = await another();
  const {company, owner, sales} = await newCompany(leaving);
  const here = await listen(leaving.url, sales.tokens.accessToken);
  const elsewhere = await listen(server.url, sales.tokens.accessToken);
  const hold = await holdCompany(company);
  const renaming = owner.updateCompany({body: {name: 'Renamed'}});
  await hold.untilWaitedFor();

  const exited = leaving.stop('SIGTERM');
  await expect.poll(() => here.socket.connected).toBe(false);
  await expect
    .poll(() => sales.health().catch(error => error.message))
    .toBe('fetch failed');
  elsewhere.events.length = 0;
  await hold.release();

  expect(await renaming).toMatchObject({name: 'Renamed'});
  expect(await exited).toBe(0);
  await expect.poll(() => elsewhere.events).toContainEqual(['changed']);
});

test('while the database is away it answers 503, and each time it recovers by itself', async () => {
  const relay = await startDatabaseRelay(databaseUrl);
  onTestFinished(relay.stop);
  const {url} = await another(relay.url);
  const {company, owner: elsewhere} = await newCompany(server);
  const owner = createApiClient(url, elsewhere.tokens);
  const phone = await listen(url, owner.tokens.accessToken);
  const unavailable = {status: 503, code: 'unavailable'};

  for (let outage = 0; outage < 2; outage++) {
    const hold = await holdCompany(company);
    const cutShort = refusal(
      owner.createStaff({body: {name: 'Never', roles: ['sales']}}),
    );
    await hold.untilWaitedFor();
    relay.goAway();
    expect(await cutShort).toMatchObject(unavailable);
    await hold.release();
    for (const call of [
      owner.health,
      owner.me,
      () => owner.sendCode({body: {address: newAddress()}}),
    ])
      expect(await refusal(call())).toMatchObject(unavailable);

    // The phone is made to connect again, which is its cue to pull what it missed.
    const reconnected = once(phone.socket, 'connect');
    relay.comeBack();
    expect((await owner.listStaff({query: {q: 'Never'}})).items).toEqual([]);
    await reconnected;
    phone.events.length = 0;
    await elsewhere.updateCompany({body: {name: `After ${outage}`}});
    await expect.poll(() => phone.events).toContainEqual(['changed']);
  }
});
