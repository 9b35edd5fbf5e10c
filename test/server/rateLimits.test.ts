import {MINUTE} from '@stockslip/server/clock';
import {expect, onTestFinished, test} from 'vitest';
import {createApiClient} from '../../dev/apiClient';
import {newAddress, newCompany, newVisitor} from '../support/company';
import {serverForFile} from '../support/serverForFile';

const servers = [serverForFile(), serverForFile({rateLimit: 10})];
const exposed = serverForFile({trustProxy: '192.0.2.1'});

const from = (forwardedFor, {url}) =>
  createApiClient(url, undefined, {'x-forwarded-for': forwardedFor});

/** How many calls got each status. They are made at once, on each server in turn. */
async function tally(count, send) {
  const replies = await Promise.all(
    Array.from({length: count}, (_, n) => send(servers[n % 2], n)),
  );
  const counts = {};
  for (const {status} of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

const smsTo = n => ({body: {address: `+447700900${300 + n}`}});

test('an address gets 5 codes in 15 minutes and 20 in a day, from all servers together', async () => {
  const body = {address: newAddress()};
  const ask = ({url}) => newVisitor(url).send('sendCode', {body});
  onTestFinished(() => servers.forEach(({clock}) => clock.reset()));
  for (let quarter = 0; quarter < 4; quarter++) {
    expect(await tally(7, ask)).toEqual({202: 5, 429: 2});
    servers.forEach(({clock}) => clock.advance(15 * MINUTE));
  }
  const refused = await ask(servers[0]);
  const {error} = await refused.json();
  expect(error.retryAfter).toBeGreaterThan(22 * 3600);
  expect(refused.headers.get('retry-after')).toBe(String(error.retryAfter));
});

test('behind a proxy, a client is the network that the proxy saw', async () => {
  const ask = (server, n) =>
    from(`198.51.100.${n}, 2001:db8:0:1::${n + 1}`, server).send(
      'sendCode',
      smsTo(n),
    );
  expect(await tally(32, ask)).toEqual({202: 30, 429: 2});
  await from('2001:db8:0:2::1', servers[0]).sendCode(smsTo(99));
});

test('X-Forwarded-For from anyone but the proxy is ignored', async () => {
  const ask = (_, n) =>
    from(`198.51.100.${n}`, exposed).send('sendCode', smsTo(100 + n));
  expect(await tally(32, ask)).toEqual({202: 30, 429: 2});
});

test('a client may fail to sign in 100 times, and successes do not count', async () => {
  const {owner} = await newCompany(servers[0]);
  const {inviteCode} = await owner.createStaff({
    body: {name: 'Ida', roles: ['sales']},
  });
  await from('203.0.113.9', servers[0]).signIn({body: {inviteCode}});
  const mistype = server =>
    from('203.0.113.9', server).send('signIn', {body: {inviteCode: 'wrong'}});
  expect(await tally(102, mistype)).toEqual({401: 100, 429: 2});
});

test('RATE_LIMIT counts each user apart, and a new token does not reset it', async () => {
  const {sales, warehouse} = await newCompany(servers[0]);
  sales.url = warehouse.url = servers[1].url;
  expect(await tally(12, () => sales.send('me'))).toEqual({200: 10, 429: 2});
  sales.tokens = await sales.refresh({
    body: {refreshToken: sales.tokens.refreshToken},
  });
  expect(
    Number((await sales.send('me')).headers.get('retry-after')),
  ).toBeGreaterThan(0);
  expect((await warehouse.send('me')).status).toBe(200);
});
