import {once} from 'node:events';
import http from 'node:http';
import {routes} from '@stockslip/core/api/routes';
import fc from 'fast-check';
import {beforeAll, expect, inject, test} from 'vitest';
import {startProcess} from '../support/builtServer';
import {newAddress, newVisitor} from '../support/company';
import {watchRows} from '../support/companyRows';
import {placesIn, replaceAt, sampleCalls} from '../support/sampleCalls';
import {sampleDocuments, tradingCompany} from '../support/tradingCompany';

const SEED = Number(process.env.SEED ?? 1);
const TRIES_FOR_EACH_ROUTE = Number(process.env.TRIES ?? 20);

const ODD_VALUES = [
  ...[
    undefined,
    null,
    true,
    0,
    -1,
    1.5,
    1e308,
    [],
    [[]],
    [null],
    {},
    {toString: 1},
  ],
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '%',
    '_',
    '\\',
    "'",
    '"',
    '藏',
    '😀',
    '\u0301',
    'x'.repeat(3000),
  ],
  ...[
    'NaN',
    '1e9',
    '-1',
    '1,5',
    '.',
    '0.0000001',
    '9999999999',
    '999999999999.99',
    '9'.repeat(60),
  ],
  ...[
    '0000-01-01',
    '2027-02-30',
    '9999-12-31',
    '1900-01-01',
    'constructor',
    '__proto__',
  ],
  '00000000-0000-0000-0000-000000000000',
];
const oddValue = fc.oneof(
  {weight: 5, arbitrary: fc.constantFrom(...ODD_VALUES)},
  {weight: 1, arbitrary: fc.jsonValue({maxDepth: 2})},
);

let server;
let parametersOf;

beforeAll(async () => {
  server = await startProcess(inject('serverFolder'), inject('databaseUrl'), {
    NODE_OPTIONS: '--max-old-space-size=160',
  });
  const {paths} = await (await fetch(`${server.url}/openapi.json`)).json();
  parametersOf = Object.fromEntries(
    Object.values(paths)
      .flatMap(methods => Object.values(methods))
      .map(({operationId, parameters, requestBody}) => {
        const fields =
          requestBody?.content['application/json']?.schema.properties ?? {};
        return [
          operationId,
          [
            ...parameters
              .filter(each => each.in === 'query')
              .map(({name}) => ['query', name]),
            ...Object.keys(fields).map(name => ['body', name]),
          ],
        ];
      }),
  );
  return () => server.stop();
});

const publicCalls = () => [
  {route: 'sendCode', request: {body: {address: newAddress()}}},
  {route: 'signIn', request: {body: {address: newAddress(), code: '123456'}}},
  {route: 'refresh', request: {body: {refreshToken: 'x'}}},
  {route: 'signOut', request: {body: {refreshToken: 'x'}}},
];

/** An address can carry only text that is well formed. */
const asText = value =>
  Buffer.from(
    typeof value === 'string' ? value : String(JSON.stringify(value)),
  ).toString();

const sendRaw = ({tokens}, {method, path}, body, type = 'application/json') =>
  fetch(server.url + path, {
    method,
    body,
    headers: {
      authorization: `Bearer ${tokens.accessToken}`,
      'content-type': type,
    },
  });

/** Announces a body and sends none of it, so the refusal cannot have read it. */
async function statusForLength({tokens}, {method, path}, length) {
  const request = http.request(server.url + path, {
    method,
    headers: {
      authorization: `Bearer ${tokens.accessToken}`,
      'content-type': 'application/json',
      'content-length': length,
    },
  });
  request.flushHeaders();
  const [response] = await once(request, 'response');
  request.destroy();
  return response.statusCode;
}

test(
  `an odd value anywhere in a call gives no 5xx, and a refusal changes nothing (SEED=${SEED})`,
  async () => {
    const {owner, ids} = await tradingCompany(server);
    const rows = await watchRows(inject('databaseUrl'), [ids.company]);
    const allCalls = () => [...publicCalls(), ...sampleCalls(ids)];

    for (const [n, route] of [
      ...new Set(allCalls().map(call => call.route)),
    ].entries()) {
      let before = await rows();
      const choices = fc.sample(fc.tuple(fc.nat(), fc.nat(), oddValue), {
        seed: SEED * 1000 + n,
        numRuns: TRIES_FOR_EACH_ROUTE,
        unbiased: true,
      });
      for (const [whichCall, whichPlace, value] of choices) {
        const calls = allCalls().filter(call => call.route === route);
        const {request} = calls[whichCall % calls.length];
        const places = [...placesIn(request)]
          .map(([path]) => path)
          .filter(path => path.length > 1)
          .concat(parametersOf[route]);
        if (places.length === 0) break;
        const path = places[whichPlace % places.length];
        const odd = replaceAt(
          request,
          path,
          path[0] === 'body' ? value : asText(value),
        );
        const client =
          routes[route].access === 'public' ? newVisitor(server.url) : owner;
        const response = await client.send(route, odd);
        const label = `${route} with ${path.join('.')} = ${asText(value).slice(0, 80)} in ${JSON.stringify(request)}`;
        await response.arrayBuffer();
        expect.soft(response.status, label).toBeLessThan(500);

        if (routes[route].method === 'GET') continue;
        const after = await rows();
        if (!response.ok) expect.soft(after, label).toEqual(before);
        before = after;
      }
    }
  },
  6000 * TRIES_FOR_EACH_ROUTE,
);

test('an unknown field anywhere in a call is refused by name, and changes nothing', async () => {
  const {owner, ids} = await tradingCompany(server);
  const rows = await watchRows(inject('databaseUrl'), [ids.company]);
  const before = await rows();
  const named = new Set();

  for (const {route, request} of [...publicCalls(), ...sampleCalls(ids)]) {
    const {method, uploadLimit} = routes[route];
    const body = method === 'GET' || uploadLimit ? undefined : {};
    for (const [path, value] of placesIn({query: {}, body, ...request})) {
      if (path[0] === 'params' || value?.constructor !== Object) continue;
      const misspelt = replaceAt(request, [...path, 'payed'], '1');
      const {error} = await (await owner.send(route, misspelt)).json();
      const field = [...path.slice(1), 'payed'].join('.');
      expect.soft(error?.fields, route).toEqual({[field]: 'unknown'});
      named.add(field);
    }
  }
  expect([...named]).toEqual(
    expect.arrayContaining(['payed', 'lines.0.payed', 'packs.0.payed']),
  );
  expect(await rows()).toEqual(before);
});

test('the OpenAPI document lets no object in a request have further fields', async () => {
  const {paths} = await (await fetch(`${server.url}/openapi.json`)).json();
  const objects = [...placesIn(paths)].filter(
    ([path, schema]) => path.includes('requestBody') && schema?.properties,
  );
  expect(objects.length).toBeGreaterThan(20);
  for (const [path, schema] of objects)
    expect.soft(schema.additionalProperties, path.join(' ')).toBe(false);
});

test('a cursor with an odd value inside gives no 5xx', async () => {
  const {owner, ids} = await tradingCompany(server);
  const tried = new Set();
  for (const {route, request} of sampleCalls(ids)) {
    const takes = wanted =>
      parametersOf[route].some(([, name]) => name === wanted);
    if (!takes('cursor')) continue;
    const page = await owner[route](
      takes('limit') ? replaceAt(request, ['query', 'limit'], 1) : request,
    );
    const cursor = page.next ?? page.cursor;
    if (!cursor) continue;
    const key = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    const place = fc.constantFrom(
      [],
      ...[...placesIn(key)].map(([path]) => path),
    );
    for (const [path, value] of fc.sample(fc.tuple(place, oddValue), {
      seed: SEED,
      numRuns: TRIES_FOR_EACH_ROUTE,
    })) {
      const odd = JSON.stringify(replaceAt(key, path, value)) ?? '';
      const response = await owner.send(
        route,
        replaceAt(
          request,
          ['query', 'cursor'],
          Buffer.from(odd).toString('base64url'),
        ),
      );
      await response.arrayBuffer();
      expect
        .soft(
          response.status,
          `${route} ${JSON.stringify(request.params)} after ${odd.slice(0, 200)}`,
        )
        .toBeLessThan(500);
    }
    tried.add(route);
  }
  expect([...tried]).toEqual(
    expect.arrayContaining(['listDocuments', 'pullChanges', 'getReport']),
  );
});

test('a file of random bytes gives no 5xx, whatever it begins like', async () => {
  const {owner, ids} = await tradingCompany(server);
  const files = fc
    .tuple(
      fc.constantFrom(
        '',
        'PK\x03\x04',
        '\xff\xd8\xff',
        '\xff\xfe',
        'code,name,unit\n',
      ),
      fc.uint8Array({size: 'medium'}),
    )
    .map(([start, rest]) =>
      Buffer.concat([Buffer.from(start, 'latin1'), rest]),
    );
  const uploads = sampleCalls(ids).filter(
    ({route}) => routes[route].uploadLimit,
  );
  expect(uploads).not.toEqual([]);
  for (const {route, request} of uploads)
    for (const body of fc.sample(files, {
      seed: SEED,
      numRuns: TRIES_FOR_EACH_ROUTE,
    })) {
      const response = await owner.send(route, {...request, body});
      await response.arrayBuffer();
      expect
        .soft(response.status, `${route} ${body.toString('hex')}`)
        .toBeLessThan(500);
    }
});

test('a body that is no JSON object, or is too large, is refused on every route', async () => {
  const {owner, ids} = await tradingCompany(server);
  const rows = await watchRows(inject('databaseUrl'), [ids.company]);
  const before = await rows();
  const bodies = [
    '{"name": ',
    '[]',
    '7',
    '{"__proto__": {}}',
    '['.repeat(5000) + ']'.repeat(5000),
    Buffer.of(0xff, 0xfe, 0),
  ];

  for (const route of Object.values(routes)) {
    const target = {
      method: route.method,
      path: route.path
        .replace(':id', ids.product)
        .replace(':type', 'sale')
        .replace(':kind', 'products'),
    };
    const codeFor = async (body, type?) =>
      (await (await sendRaw(owner, target, body, type)).json()).error?.code;
    if (route.body) {
      for (const body of bodies)
        expect.soft(await codeFor(body), route.path).toBe('invalid');
      expect
        .soft(await codeFor('{}', 'text/plain'), route.path)
        .toBe('invalid');
    }
    if (route.body ?? route.uploadLimit)
      expect
        .soft(
          await statusForLength(
            owner,
            target,
            (route.uploadLimit ?? route.bodyLimit ?? 2 ** 21) + 1,
          ),
          route.path,
        )
        .toBe(413);
  }
  expect(await rows()).toEqual(before);
});

test('a body packed with bad lines is refused within the cap on memory', async () => {
  const {owner, ids} = await tradingCompany(server);
  const body = JSON.stringify({
    ...sampleDocuments(ids).sale,
    lines: Array(1_000_000).fill(0),
  });
  const replies = await Promise.all(
    [1, 2, 3, 4].map(() => sendRaw(owner, routes.postDocument, body)),
  );
  for (const reply of replies)
    expect((await reply.json()).error.fields).toEqual({lines: 'too_many'});
  expect(await owner.health()).toEqual({status: 'ok'});
});

test('the log holds no token, code, address or contents', async () => {
  const {owner, ids, address} = await tradingCompany(server);
  const {inviteCode} = await owner.inviteStaff({params: {id: ids.staff}});
  await owner.listProducts({query: {q: 'Saffron'}});
  await owner.send('postDocument', {
    body: replaceAt(sampleDocuments(ids).sale, ['lines', '0', 'qty'], '9999'),
  });
  await sendRaw(owner, routes.postDocument, '{"note": Saffron');
  await sendRaw(owner, {method: 'GET', path: '/Saffron?q=Saffron'}, undefined);
  await owner.refresh({body: {refreshToken: owner.tokens.refreshToken}});
  await owner.listClosings();

  await expect
    .poll(server.output)
    .toMatch(new RegExp(`"/closings".*${owner.staffId}`));
  const secrets = [
    ...Object.values(owner.tokens),
    inviteCode,
    address,
    'Saffron',
    'Nerea',
    'back door',
    '6.1379',
  ];
  expect(secrets.filter(secret => server.output().includes(secret))).toEqual(
    [],
  );
  expect(
    server.output().match(`\\b${server.mailbox.codeFor(address)}\\b`),
  ).toBeNull();
});
