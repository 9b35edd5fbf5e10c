import {once} from 'node:events';
import {createServer} from 'node:http';
import {expect, onTestFinished, test} from 'vitest';
import {newCompany} from '../support/company';
import {releaseForFile} from '../support/web';

const {server, openComputer} = releaseForFile();

const get = (path, headers = {}) =>
  fetch(server.url + path, {headers, redirect: 'manual'});
const headersOf = async (path, headers?) =>
  Object.fromEntries((await get(path, headers)).headers);

test('the app is served beside the API, compressed, and kept only where its name says what it holds', async () => {
  for (const path of ['/', '/app'])
    expect(await headersOf(path)).toMatchObject({location: '/app/'});
  const page = await (await get('/app/')).text();
  expect(await (await get('/app/documents/1.5?q=a')).text()).toBe(page);
  for (const path of ['', 'stock', 'serviceWorker.js', 'manifest.webmanifest'])
    expect(await headersOf(`/app/${path}`)).toMatchObject({
      'cache-control': 'no-cache',
      'content-security-policy': expect.stringContaining("default-src 'none'"),
    });

  const [script] = /\/app\/assets\/[^"]+\.js/.exec(page);
  for (const encoding of ['br', 'gzip'])
    expect(
      await headersOf(script, {'accept-encoding': encoding}),
    ).toMatchObject({
      'content-encoding': encoding,
      'cache-control': 'public, max-age=31536000, immutable',
      vary: expect.stringMatching(/accept-encoding/i),
    });

  for (const path of ['/app/assets/gone.js', '/nothing'])
    expect((await (await get(path)).json()).error.code).toBe('not_found');
  expect(await (await get('/app/..%2fmain.js')).text()).toBe(page);
  expect(await headersOf('/health')).toMatchObject({
    'cache-control': 'no-store',
  });
});

test('Chromium reads its manifest, and each icon is of the size that it states', async () => {
  const {context, openTab} = await openComputer();
  const devTools = await context.newCDPSession((await openTab()).page);
  const {errors, data} = await devTools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const manifest = JSON.parse(data);
  expect(manifest).toMatchObject({start_url: '/app/', display: 'standalone'});
  for (const {src, sizes} of manifest.icons) {
    const png = Buffer.from(await (await get(`/app/${src}`)).arrayBuffer());
    expect(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`).toBe(sizes);
  }
});

test('another site can neither use, end, replace nor frame a sign-in, and the app cannot call that site', async () => {
  const visits = [];
  const site = createServer((request, response) => {
    visits.push(request.url);
    response.setHeader('content-type', 'text/html');
    response.end(`<iframe src="${server.url}/app/"></iframe>`);
  }).listen(0, '127.0.0.1');
  await once(site, 'listening');
  onTestFinished(() => void site.close());
  // To a browser another port is the same site, so the cookie does go with its requests.
  const siteUrl = `http://127.0.0.1:${site.address().port}`;

  const {address, owner} = await newCompany(server);
  const {inviteCode} = await owner.createStaff({
    body: {name: 'Noor', roles: ['sales']},
  });
  const {context, openTab} = await openComputer();
  const tab = await openTab();
  const signedIn = tab.page.waitForResponse('**/auth/sign-in');
  await tab.signIn(address);
  // No other site could know even this much.
  const {refreshToken} = await (await signedIn).json();
  const cookies = await context.cookies();

  const other = await context.newPage();
  await other.goto(siteUrl);
  const statuses = await other.evaluate(
    async ({url, calls}) => {
      const headers = {
        'content-type': 'application/json',
        'stockslip-cookie-session': '1',
      };
      const ways = [
        {headers, credentials: 'include'},
        {headers},
        {mode: 'no-cors', credentials: 'include'},
      ];
      return Promise.all(
        Object.entries(calls).flatMap(([name, body]) =>
          ways.map(way =>
            fetch(`${url}/auth/${name}`, {
              method: 'POST',
              body: JSON.stringify(body),
              ...way,
            }).then(
              ({status}) => status || 'unreadable',
              () => 'blocked',
            ),
          ),
        ),
      );
    },
    {
      url: server.url,
      calls: {
        refresh: {refreshToken},
        'sign-out': {refreshToken},
        'sign-in': {inviteCode},
      },
    },
  );
  expect(new Set(statuses)).toEqual(new Set(['blocked', 403, 'unreadable']));
  expect(await other.frames()[1].locator('#root').count()).toBe(0);
  expect(await context.cookies()).toEqual(cookies);

  await tab.page.evaluate(url => fetch(`${url}/out`).catch(() => {}), siteUrl);
  await expect.poll(() => tab.errors.join()).toContain('connect-src forbids');
  expect(visits).not.toContain('/out');

  await tab.expireToken();
  const refreshed = tab.page.waitForResponse('**/auth/refresh');
  await tab.restart();
  expect((await refreshed).status()).toBe(200);
  tab.errors.length = 0;
});
