import {expect, test} from 'vitest';
import {newAddress, newCompany, newVisitor} from '../support/company';
import {serverForFile} from '../support/serverForFile';

const server = serverForFile();

/** Calls as one of the server's own pages does, with a cookie jar. */
function newBrowser() {
  const browser = {
    cookie: '',
    async post(path, body, headers = {}) {
      const response = await fetch(server.url + path, {
        method: 'POST',
        body: JSON.stringify(body),
        headers: {
          'content-type': 'application/json',
          origin: server.url,
          cookie: browser.cookie,
          ...headers,
        },
      });
      const setCookie = response.headers.get('set-cookie');
      if (setCookie) browser.cookie = setCookie.split(';')[0];
      const text = await response.text();
      return {
        status: response.status,
        setCookie,
        text,
        ...JSON.parse(text || '{}'),
      };
    },
    async signIn(address, headers = {}) {
      await newVisitor(server.url).sendCode({body: {address}});
      return browser.post(
        '/auth/sign-in',
        {address, code: server.mailbox.codeFor(address)},
        {'stockslip-cookie-session': '1', ...headers},
      );
    },
    refresh: ({refreshToken}, headers?) =>
      browser.post('/auth/refresh', {refreshToken}, headers),
  };
  return browser;
}

const bearer = ({accessToken}) => ({authorization: `Bearer ${accessToken}`});

test('no reply to a browser holds a refresh token that works without its cookie', async () => {
  const {address, company} = await newCompany(server);
  const browser = newBrowser();
  const newShop = {
    name: 'Second',
    currency: 'USD',
    timeZone: 'UTC',
    ownerName: 'Olivia',
  };
  const steps = [
    () => browser.signIn(address),
    last => browser.refresh(last),
    last => browser.post('/companies', newShop, bearer(last)),
    last => browser.post('/auth/switch', {companyId: company.id}, bearer(last)),
    last => browser.refresh(last),
  ];

  let reply;
  for (const step of steps) {
    reply = await step(reply);
    expect(reply.setCookie).toMatch(
      /; Path=\/auth; HttpOnly; SameSite=Strict$/,
    );
    expect(reply.text).not.toContain(browser.cookie.split('.')[1]);
    expect((await newBrowser().refresh(reply)).status).toBe(401);
  }

  const cookieAlone = {refreshToken: browser.cookie.split('=')[1]};
  expect((await browser.refresh(cookieAlone)).status).toBe(401);

  const {cookie} = browser;
  await browser.post('/auth/sign-out', {refreshToken: reply.refreshToken});
  expect(browser.cookie).toMatch(/=$/);
  expect((await browser.refresh(reply, {cookie})).status).toBe(401);
});

test('tabs may refresh in any order, but a copied cookie ends the sign-in once it is outdated', async () => {
  const browser = newBrowser();
  const sleepingTab = await browser.signIn(newAddress());
  const copied = browser.cookie;

  let busyTab = sleepingTab;
  for (let round = 0; round < 3; round++) {
    const [before, delayedCookie] = [busyTab, browser.cookie];
    busyTab = await browser.refresh(before);
    const woken = await browser.refresh(sleepingTab);
    expect(woken).toMatchObject({
      status: 200,
      setCookie: null,
      refreshToken: busyTab.refreshToken,
    });
    // A third tab's request, which set out before either of those.
    const delayed = await browser.refresh(before, {cookie: delayedCookie});
    expect(delayed.refreshToken).toBe(busyTab.refreshToken);
  }

  expect((await browser.refresh(sleepingTab, {cookie: copied})).status).toBe(
    401,
  );
  expect((await browser.refresh(busyTab)).status).toBe(401);
});

test.each([
  {origin: 'http://127.0.0.1:1'},
  {origin: 'null'},
  {'sec-fetch-site': 'same-site'},
  {'sec-fetch-site': 'cross-site'},
])('a request with %o can neither set the cookie nor use it', async headers => {
  const browser = newBrowser();
  const refused = {status: 403, setCookie: null};
  expect(await browser.signIn(newAddress(), headers)).toMatchObject(refused);

  const {refreshToken} = await browser.signIn(newAddress());
  for (const path of ['/auth/refresh', '/auth/sign-out'])
    expect(await browser.post(path, {refreshToken}, headers)).toMatchObject(
      refused,
    );
  expect((await browser.refresh({refreshToken})).status).toBe(200);
});

test('behind an HTTPS proxy the cookie is secure, whatever Host the proxy sends', async () => {
  const {setCookie} = await newBrowser().signIn(newAddress(), {
    origin: 'https://books.example.com',
    'sec-fetch-site': 'same-origin',
  });
  expect(setCookie).toContain('; Secure');
});
