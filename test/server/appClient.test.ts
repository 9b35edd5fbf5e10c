import axios from 'axios';
import {afterAll, afterEach, expect, inject, test} from 'vitest';
import {createClient} from '../../app/src/services/client';
import {serverClock} from '../../app/src/services/serverClock';
import {call} from '../../app/src/services/transport';
import {newCompany} from '../support/company';
import {startServer} from '../support/server';

const HOUR = 3_600_000;
const YEAR = 365 * 24 * HOUR;

const server = await startServer(inject('databaseUrl'));
afterAll(() => server.stop());
afterEach(() => server.clock.reset());

/** The app's own client on the real server, with a network and a clock that a test can meddle with. */
async function phoneOf(user, clockError = 0) {
  const keychain = new Map();
  const phone = {
    keychain,
    clockError,
    sent: [],
    state: 'restoring',
    me: null,
    network: (_path, deliver) => deliver(),
    client: undefined,
    ask: () => phone.client.send(call('me')),
    restart() {
      phone.client = createClient(devices, {
        signedIn: ({me}) => Object.assign(phone, {state: 'signed in', me}),
        signedOut: ({byServer}) =>
          (phone.state = byServer ? 'ended' : 'signed out'),
        reached() {},
        compared() {},
      });
      return phone.client.restore();
    },
  };
  const devices = {
    http: axios.create({
      adapter(config) {
        phone.sent.push(config.url);
        return phone.network(config.url, () =>
          axios.getAdapter('fetch')(config),
        );
      },
    }),
    clock: {
      now: () => new Date(server.clock.now().getTime() + phone.clockError),
    },
    secureStore: {
      getItem: async key => keychain.get(key) ?? null,
      setItem: async (key, value) => void keychain.set(key, value),
      removeItem: async key => void keychain.delete(key),
    },
    crashReports: {record() {}},
  };
  await phone.restart();
  await phone.client.begin(server.url, user.tokens);
  return phone;
}

const refreshes = phone =>
  phone.sent.filter(path => path === '/auth/refresh').length;
const tenAtOnce = phone => Promise.all(Array.from({length: 10}, phone.ask));
const sam = {staff: {name: 'Sam'}};

test('ten calls on an expired token wait for one refresh, and none is sent in vain', async () => {
  const phone = await phoneOf((await newCompany(server)).sales);
  server.clock.advance(HOUR);
  expect(await tenAtOnce(phone)).toMatchObject(Array(10).fill(sam));
  expect(phone.sent).toEqual(['/auth/refresh', ...Array(10).fill('/me')]);
});

test.each([YEAR, -YEAR])(
  'a clock that is out by %d ms causes no needless refresh',
  async clockError => {
    const phone = await phoneOf((await newCompany(server)).sales, clockError);
    await phone.ask();
    server.clock.advance(HOUR);
    await phone.ask();
    await phone.ask();
    expect(phone.sent).toEqual(['/me', '/auth/refresh', '/me', '/me']);
  },
);

test('when the clock is put back, ten refused calls share one refresh', async () => {
  const phone = await phoneOf((await newCompany(server)).sales);
  server.clock.advance(HOUR);
  phone.clockError = -YEAR;
  expect(await tenAtOnce(phone)).toMatchObject(Array(10).fill(sam));
  expect(refreshes(phone)).toBe(1);
});

test('a lost reply to a refresh signs nobody out, even over a restart', async () => {
  const phone = await phoneOf((await newCompany(server)).sales);
  const {network} = phone;
  server.clock.advance(HOUR);
  phone.network = (_path, deliver) =>
    deliver().then(() => Promise.reject(new Error('lost')));
  await expect(phone.ask()).rejects.toEqual({code: 'offline', status: null});
  await expect(phone.ask()).rejects.toEqual({code: 'offline', status: null});

  phone.network = network;
  await phone.restart();
  expect(await phone.ask()).toMatchObject(sam);

  server.clock.advance(HOUR);
  await phone.restart();
  expect(await phone.ask()).toMatchObject(sam);
});

test('a refused refresh ends the sign-in and empties the keychain', async () => {
  const {owner, sales} = await newCompany(server);
  const phone = await phoneOf(sales);
  await owner.signOutStaff({params: {id: sales.staffId}});
  await expect(tenAtOnce(phone)).rejects.toMatchObject({code: 'unauthorized'});
  await expect.poll(() => phone.keychain.size).toBe(0);
  expect([phone.state, refreshes(phone)]).toEqual(['ended', 1]);
});

test.each([200, 401, 502])(
  'a %d page from some other server counts as being offline',
  async status => {
    const phone = await phoneOf((await newCompany(server)).sales);
    server.clock.advance(HOUR);
    phone.network = async () => ({
      status,
      headers: {'content-type': 'text/html'},
      data: '<h1>Log in to the Wi-Fi</h1>',
    });
    await expect(phone.ask()).rejects.toEqual({code: 'offline', status});
    expect(phone.state).toBe('signed in');
  },
);

test('a start without a network knows who is signed in', async () => {
  const phone = await phoneOf((await newCompany(server)).sales);
  await phone.client.identify();
  Object.assign(phone, {me: null, sent: []});
  await phone.restart();
  expect(phone).toMatchObject({me: sam, sent: []});
});

test('a damaged keychain item leads to Sign-in', async () => {
  const phone = await phoneOf((await newCompany(server)).sales);
  phone.keychain.set('credentials', '{"accessTo');
  await phone.restart();
  expect(phone.state).toBe('signed out');
});

test.each([
  ['reply', 0],
  ['refresh', HOUR],
])(
  'the owner’s late %s never reaches the clerk who has signed in since',
  async (_what, age) => {
    const {owner, sales} = await newCompany(server);
    const phone = await phoneOf(owner);
    const {network} = phone;
    server.clock.advance(age);
    phone.network = async (_path, deliver) => {
      const reply = await deliver();
      phone.network = network;
      await phone.client.begin(server.url, sales.tokens);
      return reply;
    };
    await expect(phone.ask()).rejects.toMatchObject({code: 'unauthorized'});
    await phone.restart();
    expect(await phone.ask()).toMatchObject(sam);
  },
);

test('the app’s clock follows the server’s once that has answered', async () => {
  const http = axios.create({adapter: 'fetch'});
  const clock = serverClock({http, clock: {now: () => new Date('2001-06-01')}});
  expect(clock.now().getUTCFullYear()).toBe(2001);
  const {headers} = await http.get(`${server.url}/health`);
  expect(clock.now().toUTCString()).toBe(headers.date);
});

test('signing out ends the sign-in on the server too', async () => {
  const {sales} = await newCompany(server);
  const phone = await phoneOf(sales);
  await phone.client.signOut();
  expect([phone.state, phone.keychain.size]).toEqual(['signed out', 0]);
  await expect(sales.me()).rejects.toMatchObject({status: 401});
});
