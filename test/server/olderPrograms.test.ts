import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {expect, test} from 'vitest';
import {newAddress} from '../support/company';
import {listen} from '../support/live';
import {serverForFile} from '../support/serverForFile';

// These spell out what 1.1.0's docs told programs to send, and take nothing from today's route table.

const server = serverForFile();
const read = path => readFileSync(new URL(path, import.meta.url), 'utf8');

test('every route of 1.1.0 takes the fields that it took, or the changelog says what replaces it', async () => {
  const {paths} = await (await fetch(`${server.url}/openapi.json`)).json();
  const gone = [];
  for (const line of read('../fixtures/routes-1.1.0.txt').trim().split('\n')) {
    const [method, path, ...fields] = line.split(' ');
    const route =
      paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()];
    if (!route) {
      gone.push(`${method} ${path}`);
      continue;
    }
    const body = route.requestBody?.content['application/json']?.schema;
    const taken = [
      ...(route.parameters ?? []).map(({name}) => `?${name}`),
      ...Object.keys(body?.properties ?? {}),
    ];
    expect(taken, line).toEqual(expect.arrayContaining(fields));
    expect(fields, line).toEqual(expect.arrayContaining(body?.required ?? []));
  }
  expect(gone).toEqual(['GET /partners/:id/last-prices']);
  for (const route of gone)
    expect(read('../../CHANGELOG.md')).toContain(`\`${route}\` is gone`);
});

test('the calls in 1.1.0’s docs work, with every optional field and no release named', async () => {
  let token = '';
  async function call(status, method, path, body?) {
    const response = await fetch(server.url + path, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    expect(response.status, `${path} ${text}`).toBe(status);
    return response.headers.get('content-type')?.includes('json')
      ? JSON.parse(text)
      : text;
  }
  const get = path => call(200, 'GET', path);
  const create = async (path, body) => (await call(201, 'POST', path, body)).id;
  const post = (type, header, line, status = 201) =>
    call(status, 'POST', '/documents', {
      id: randomUUID(),
      type,
      ...header,
      lines: [line],
    });

  const address = newAddress();
  await call(202, 'POST', '/auth/codes', {address, language: 'es'});
  const code = server.mailbox.codeFor(address);
  token = (await call(200, 'POST', '/auth/sign-in', {address, code}))
    .accessToken;
  const founded = await call(201, 'POST', '/companies', {
    name: 'Ruiz',
    currency: 'EUR',
    timeZone: 'Europe/Madrid',
    ownerName: 'Ana',
  });
  const {refreshToken, company} = founded;
  token = (await call(200, 'POST', '/auth/refresh', {refreshToken}))
    .accessToken;
  token = (await call(200, 'POST', '/auth/switch', {companyId: company.id}))
    .accessToken;
  const {inviteCode} = await call(201, 'POST', '/staff', {
    name: 'Sam',
    roles: ['sales'],
  });
  await call(200, 'POST', '/auth/sign-in', {inviteCode});
  const {events} = await listen(server.url, token);
  const {cursor} = await get('/sync');

  const rice = {
    id: randomUUID(),
    code: 'RICE-5',
    name: 'Rice, 5 kg',
    unit: 'bag',
    packs: [{unit: 'sack', factor: '4'}],
  };
  const productId = await create('/products', rice);
  await call(200, 'POST', '/products', rice);
  const [{id: warehouseId}] = (await get('/warehouses?q=&limit=&cursor='))
    .items;
  const [{id: accountId}] = (await get('/accounts')).items;
  const {items: categories} = await get('/categories');
  const categoryOf = kind => categories.find(one => one.kind === kind).id;
  const partnerId = await create('/partners', {
    name: 'Bar Sol',
    kind: 'both',
    creditLimit: '30',
  });
  const memberCardId = await create('/members/cards', {
    cardNo: '1',
    holder: 'Luis',
  });
  const trade = {partnerId, warehouseId, accountId};
  const goods = {productId, qty: '4', price: '8.00', discount: '0'};

  const purchase = await post(
    'purchase',
    {...trade, paid: '10.00', waived: '0.50'},
    {...goods, unit: 'sack'},
  );
  const selling = {
    ...trade,
    id: randomUUID(),
    date: purchase.date,
    paid: '10.00',
    memberCardId,
  };
  const sale = await post('sale', selling, goods);
  expect(sale).toMatchObject({total: '32.00', number: expect.any(String)});
  expect(await post('sale', selling, goods, 200)).toMatchObject({
    number: sale.number,
  });
  expect(await post('sale', selling, {...goods, qty: '1'}, 409)).toMatchObject({
    error: {code: 'id_reused'},
  });
  expect(await post('sale', {...trade, paid: '0'}, goods, 409)).toMatchObject({
    error: {code: 'credit_limit', limit: '30.00', available: '8.00'},
  });
  await post('sale', {...trade, paid: '0', exceedCreditLimit: true}, goods);
  expect(
    await post('sale', {...trade, paid: '800'}, {...goods, qty: '100'}, 409),
  ).toMatchObject({
    error: {code: 'insufficient_stock', productIds: [productId]},
  });
  expect(await post('sale', trade, {...goods, qty: '0'}, 400)).toMatchObject({
    error: {code: 'invalid', fields: {'lines.0.qty': 'not_positive'}},
  });

  await post(
    'sale_return',
    {...trade, sourceId: sale.id},
    {...goods, qty: '1'},
  );
  await post(
    'purchase_return',
    {...trade, sourceId: purchase.id},
    {...goods, qty: '1', unit: 'sack'},
  );
  const toWarehouseId = await create('/warehouses', {name: 'Van'});
  await post(
    'transfer',
    {warehouseId, toWarehouseId},
    {productId, qty: '1', unit: 'sack'},
  );
  await post(
    'count',
    {warehouseId},
    {productId, countedQty: '2', bookQty: '1', unit: 'bag'},
  );
  const toAccountId = await create('/accounts', {name: 'Bank'});
  for (const type of ['receipt', 'payment']) {
    await post(
      type,
      {partnerId, accountId, waived: '0.10'},
      {amount: '5', accountId: toAccountId},
    );
    await post(type, {partnerId, accountId}, {amount: '100'});
  }
  for (const type of ['receipt', 'payment'])
    await post(type, {partnerId, accountId, refund: true}, {amount: '1'});
  await post(
    'receipt',
    {partnerId, accountId},
    {amount: '2', categoryId: categoryOf('income')},
  );
  const expense = {amount: '3', categoryId: categoryOf('expense')};
  await post('cash_expense', {accountId, partnerId}, expense);
  await post('general_expense', {accountId, partnerId, paid: '1'}, expense);
  await post('fund_transfer', {accountId, toAccountId}, {amount: '1'});

  const days = `from=${sale.date}&to=${sale.date}`;
  expect((await get(`/reports/sales-detail?${days}`)).totals.amount).toBe(
    '56.00',
  );
  for (const path of [
    `/reports/sales-detail/export?${days}&`,
    '/exports/products?',
  ])
    expect(await get(`${path}format=csv&language=es`)).toContain('Rice, 5 kg');
  for (const path of ['/warnings', '/warnings/reorders'])
    expect(await get(path)).toHaveProperty('items');

  await expect.poll(() => events.length).toBeGreaterThan(0);
  expect(events).toEqual(events.map(() => ['changed']));
  expect(await get(`/sync?cursor=${cursor}`)).toMatchObject({
    reset: false,
    remaining: 0,
    products: [{id: productId}],
  });
});
