import {routes} from '@stockslip/core/api/routes';
import {beforeAll, expect, test} from 'vitest';
import {createApiClient} from '../../dev/apiClient';
import {addStaff, signIn} from '../support/company';
import {watchRows} from '../support/companyRows';
import {
  placesIn,
  POSTED_BY,
  replaceAt,
  REPORT_READERS,
  sampleCalls,
} from '../support/sampleCalls';
import {serverForFile} from '../support/serverForFile';
import {tradingCompany} from '../support/tradingCompany';

const PUBLIC = ['health', 'sendCode', 'signIn', 'refresh', 'signOut'];

// Each is known by its fields' names, and by its digits under any other name.
const COST =
  /"(cost|costPrice|avgCost|stockValue)"|"qty":"[^"]*","value"|[",]6\.13/;
const PROFIT = /"(profit|grossProfit)"/;
const FUNDS =
  /"(openingBalance|payable|openingPayable)"|(7654|8765)\d{4}\.\d\d/;
const RECEIVABLES = /"(receivable|openingReceivable)"|5432\d{4}\.\d\d/;
const HIDDEN_FROM = {
  sales: [COST, PROFIT, FUNDS],
  warehouse: [PROFIT, FUNDS, RECEIVABLES],
  bookkeeper: [],
  owner: [],
};

const server = serverForFile();
let operations;

beforeAll(async () => {
  const {paths} = await (await fetch(`${server.url}/openapi.json`)).json();
  operations = Object.values(paths).flatMap(methods => Object.values(methods));
});

async function attempt(client, {route, request}) {
  const response = await client.send(route, request);
  const text = await response.text();
  const label = `${route} ${JSON.stringify(request)} gave ${text.slice(0, 300)}`;
  return {status: response.status, ok: response.ok, text, label};
}

test('every route in the OpenAPI document states a permission, and is walked here', () => {
  const calls = sampleCalls({});
  expect(operations).toHaveLength(Object.keys(routes).length);
  for (const {operationId: route, security, ...stated} of operations) {
    expect.soft(stated['x-permission'], route).toMatch(/^\w+$/);
    expect
      .soft(stated['x-permission'] === 'public', route)
      .toBe(PUBLIC.includes(route));
    if (PUBLIC.includes(route)) continue;
    const roles = calls
      .filter(call => call.route === route)
      .flatMap(call => call.roles);
    expect.soft(security, route).toHaveLength(1);
    expect
      .soft(roles, `${route} needs a call in sampleCalls.ts`)
      .toContain('owner');
    expect
      .soft(stated['x-roles'], route)
      .toEqual(expect.arrayContaining(roles));
  }
  const [name] = operations.find(
    ({operationId}) => operationId === 'getReport',
  ).parameters;
  expect(Object.keys(REPORT_READERS).sort()).toEqual(name.schema.enum.sort());
});

test('each role may make just its own calls, and no reply holds a figure that it may not see', async () => {
  const company = await tradingCompany(server);
  const callsOf = Object.keys(HIDDEN_FROM).map(role => [
    role,
    sampleCalls(company.ids, company.address),
  ]);
  let shownToOwner = '';

  for (const [n, {route, roles}] of sampleCalls(company.ids).entries())
    for (const [role, calls] of callsOf) {
      const {status, ok, text, label} = await attempt(company[role], calls[n]);
      const check = value => expect.soft(value, `As ${role}, ${label}`);
      const refused = {switchCompany: 404, addAddress: 400}[route] ?? 403;
      check(status).toBe(
        roles.includes(role) ? (routes[route].status ?? 200) : refused,
      );
      for (const figure of HIDDEN_FROM[role])
        check(text.match(figure)?.[0]).toBeUndefined();
      if (role === 'owner') shownToOwner += text;
      // Parsing drops what the contract does not name, so a stray column shows.
      if (ok && routes[route].reply)
        check(JSON.parse(text)).toEqual(
          routes[route].reply.parse(JSON.parse(text)),
        );
    }

  for (const figure of [COST, PROFIT, FUNDS, RECEIVABLES])
    expect(figure.test(shownToOwner)).toBe(true);
  for (const role of ['sales', 'warehouse']) {
    const {items} = await company[role].listDocuments();
    const posted = Object.keys(POSTED_BY).filter(type =>
      POSTED_BY[type].includes(role),
    );
    // Keepers also read the sales that deliver orders.
    const own = items.filter(({orderId}) => !orderId);
    expect(new Set(own.map(({type}) => type))).toEqual(new Set(posted));
  }
});

test('an accountant reads all that the owner does, and every write is refused and changes nothing', async () => {
  const {owner, ids} = await tradingCompany(server);
  const accountant = await addStaff(owner, 'Ada', ['accountant']);
  // Reading the warnings is what works them out.
  await owner.listWarnings();
  const rows = await watchRows(server.databaseUrl, [ids.company]);
  const before = await rows();
  let shown = '';

  for (const call of sampleCalls(ids)) {
    const {status, text, label} = await attempt(accountant, call);
    const refused = {switchCompany: 404, addAddress: 400}[call.route] ?? 403;
    const isRead = routes[call.route].method === 'GET';
    expect
      .soft(status, label)
      .toBe(isRead ? (await attempt(owner, call)).status : refused);
    shown += text;
  }

  for (const figure of [COST, PROFIT, FUNDS, RECEIVABLES])
    expect(figure.test(shown)).toBe(true);
  for (const list of [
    'listProducts',
    'listPartners',
    'listAccounts',
    'listStock',
    'listDocuments',
  ])
    expect(await accountant[list]()).toEqual(await owner[list]());
  expect(await rows()).toEqual(before);
});

test('signed out, or with no company, every call is refused and changes nothing', async () => {
  const {ids} = await tradingCompany(server);
  const newcomer = await signIn(server);
  const rows = await watchRows(server.databaseUrl, [ids.company]);
  const before = await rows();
  for (const call of sampleCalls(ids)) {
    expect
      .soft(await attempt(createApiClient(server.url), call), call.route)
      .toMatchObject({status: 401});
    if (!['me', 'createCompany', 'switchCompany'].includes(call.route))
      expect
        .soft(await attempt(newcomer, call), call.route)
        .toMatchObject({status: 403});
  }
  expect(await rows()).toEqual(before);
});

test('another company’s owner neither sees nor changes anything, whatever ids they hold', async () => {
  const [{ids}, other] = await Promise.all([
    tradingCompany(server),
    tradingCompany(server),
  ]);
  const rows = await watchRows(server.databaseUrl, [ids.company]);
  const before = await rows();
  const ours = new RegExp(Object.values(ids).join('|'));
  for (const call of [...sampleCalls(ids), ...sampleCalls(other.ids)]) {
    const {status, text, label} = await attempt(other.owner, call);
    const {params, body} = call.request;
    if (ours.test(JSON.stringify({params, body})))
      expect.soft(status, label).toBe(404);
    expect.soft(text, label).not.toMatch(ours);
  }
  expect(await rows()).toEqual(before);
});

test('one id from another company is refused wherever it stands, inside lines too', async () => {
  const [{owner, ids}, other] = await Promise.all([
    tradingCompany(server),
    tradingCompany(server),
  ]);
  const twinOf = new Map(
    Object.keys(ids).map(name => [ids[name], other.ids[name]]),
  );
  const rows = await watchRows(server.databaseUrl, [
    ids.company,
    other.ids.company,
  ]);
  const before = await rows();
  const tried = [];

  for (const {route, request} of sampleCalls(ids))
    for (const [path, value] of placesIn(request)) {
      if (!twinOf.has(value)) continue;
      tried.push(path.join('.'));
      const mixed = replaceAt(request, path, twinOf.get(value));
      const {status, label} = await attempt(owner, {route, request: mixed});
      expect.soft(status, label).toBe(404);
    }

  expect(tried).toContain('body.lines.0.productId');
  expect(await rows()).toEqual(before);
});
