import {MINUTE} from '@stockslip/server/clock';
import {expect, onTestFinished, test, vi} from 'vitest';
import {createApiClient} from '../../dev/apiClient';
import {newCompany, signIn} from '../support/company';
import {startDatabaseRelay} from '../support/databaseRelay';
import {listen} from '../support/live';
import {startServer} from '../support/server';
import {serverForFile} from '../support/serverForFile';

const here = serverForFile();
const there = serverForFile();

const phoneOf = (client, server = there) =>
  listen(server.url, client.tokens.accessToken);

test('a change reaches each role on every server, with no data, and no other company', async () => {
  const {owner, sales, warehouse, bookkeeper} = await newCompany(here);
  const founder = await signIn(here);
  const stranger = createApiClient(
    here.url,
    await founder.createCompany({
      body: {name: 'Quiet', currency: 'USD', timeZone: 'UTC', ownerName: 'Q'},
    }),
  );
  const outside = await phoneOf(stranger);
  const phones = await Promise.all([
    phoneOf(owner, here),
    phoneOf(sales),
    phoneOf(warehouse),
    phoneOf(bookkeeper),
  ]);

  await owner.updateStaff({
    params: {id: warehouse.staffId},
    body: {roles: ['sales']},
  });
  for (const {events} of phones) {
    await expect.poll(() => events.length).toBeGreaterThan(0);
    expect(events).toEqual(events.map(() => ['changed']));
  }
  // Whatever was sent to the stranger has arrived by the time their connection is closed.
  await stranger.signOut({body: {refreshToken: stranger.tokens.refreshToken}});
  await expect.poll(() => outside.socket.connected).toBe(false);
  expect(outside.events).toEqual([]);
});

test('only active staff with a current token connect', async () => {
  const {sales} = await newCompany(here);
  for (const token of [undefined, 'x', {}, sales.tokens.refreshToken])
    await expect(listen(there.url, token)).rejects.toThrow('unauthorized');
  await expect(phoneOf(await signIn(here))).rejects.toThrow('forbidden');
  there.clock.advance(15 * MINUTE);
  onTestFinished(there.clock.reset);
  await expect(phoneOf(sales)).rejects.toThrow('unauthorized');
});

test.each([
  [
    'deactivation',
    ({owner, sales}) =>
      owner.updateStaff({params: {id: sales.staffId}, body: {active: false}}),
  ],
  [
    'a sign-out by the owner',
    ({owner, sales}) => owner.signOutStaff({params: {id: sales.staffId}}),
  ],
  [
    'signing out',
    ({sales}) =>
      sales.signOut({body: {refreshToken: sales.tokens.refreshToken}}),
  ],
])(
  '%s closes that connection on another server, and no one else’s',
  async (_, end) => {
    const company = await newCompany(here);
    const [ended, kept] = await Promise.all([
      phoneOf(company.sales),
      phoneOf(company.warehouse),
    ]);
    await end(company);
    await expect.poll(() => ended.socket.connected).toBe(false);
    await expect(phoneOf(company.sales)).rejects.toThrow('unauthorized');
    expect(kept.socket.connected).toBe(true);
  },
);

test('a server that loses its database again just as it starts to listen still tells the others, and hears them', async () => {
  const relay = await startDatabaseRelay(here.databaseUrl);
  onTestFinished(relay.stop);
  const shaky = await startServer(relay.url);
  onTestFinished(shaky.stop);
  const {owner} = await newCompany(here);

  let tries = 0;
  relay.requests.on('data', bytes => {
    if (bytes.includes('LISTEN') && ++tries <= 2) relay.cut();
  });
  relay.cut();
  await expect.poll(() => tries, {timeout: 30_000}).toBeGreaterThanOrEqual(3);

  for (const [from, to] of [
    [shaky, there],
    [there, shaky],
  ]) {
    const {events} = await phoneOf(owner, to);
    const writer = createApiClient(from.url, owner.tokens);
    await vi.waitFor(async () => {
      await writer.updateCompany({body: {name: 'Heard'}});
      expect(events).toContainEqual(['changed']);
    }, 10_000);
  }
});
