import {randomUUID} from 'node:crypto';
import {expect, onTestFinished, test, vi} from 'vitest';
import {createApiClient} from '../../dev/apiClient';
import {addOwner, newCompany, signIn} from '../support/company';
import {listen} from '../support/live';
import {refusal} from '../support/refusal';
import {onBothServers, startMemoryServer} from './servers';

/** Sends one request three times at once. */
async function thrice(client, route, body) {
  const responses = await Promise.all(
    [1, 2, 3].map(() => client.send(route, {body})),
  );
  expect(responses.map(({status}) => status).sort()).toEqual([200, 200, 201]);
  return Promise.all(responses.map(response => response.json()));
}

const RUIZ = {name: 'Ruiz', currency: 'eur', timeZone: 'UTC', ownerName: 'Ana'};
const REUSED = {status: 409, code: 'id_reused'};

onBothServers((server, testOnPostgres) => {
  test('a new user has no company, and can reach no records', async () => {
    const user = await signIn(server);
    expect(await user.me()).toEqual({
      staff: null,
      company: null,
      companies: [],
      address: null,
      mustAddAddress: false,
      mayCreateCompany: true,
      removedFrom: [],
    });
    expect(await refusal(user.listProducts())).toMatchObject({status: 403});
  });

  test('a new company has a warehouse, a cash account and categories, in its language', async () => {
    const {owner} = await newCompany(server, {language: 'es'});
    expect((await owner.me()).staff).toMatchObject({roles: ['owner']});
    expect((await owner.listWarehouses()).items).toMatchObject([
      {name: 'Almacén principal', active: true},
    ]);
    expect((await owner.listAccounts()).items).toMatchObject([
      {name: 'Caja', balance: '0.00'},
    ]);
    expect(
      (await owner.listCategories({query: {q: 'otros'}})).items,
    ).toMatchObject([{kind: 'expense'}, {kind: 'income'}]);
    expect(await owner.listProducts()).toEqual({items: [], next: null});
    expect(await owner.listPartners()).toEqual({items: [], next: null});
  });

  test('a company sent again with its id is created once, and each reply opens it', async () => {
    const founder = await signIn(server);
    const body = {...RUIZ, id: randomUUID()};
    for (const reply of await thrice(founder, 'createCompany', body)) {
      const owner = createApiClient(server.url, reply);
      expect(await owner.me()).toMatchObject({
        staff: {roles: ['owner']},
        company: reply.company,
        companies: [{id: body.id}],
      });
      expect((await owner.listWarehouses()).items).toHaveLength(1);
    }
    expect(
      await refusal(founder.createCompany({body: {...body, currency: 'USD'}})),
    ).toMatchObject(REUSED);
  });

  test('a company’s id lets in neither a stranger nor a founder who was removed', async () => {
    const {company, address, owner} = await newCompany(server, RUIZ);
    const heir = await addOwner(server, owner, 'Heir');
    await heir.updateStaff({
      params: {id: owner.staffId},
      body: {active: false},
    });
    for (const user of [await signIn(server), await signIn(server, address)]) {
      expect(
        await refusal(user.createCompany({body: {...RUIZ, id: company.id}})),
      ).toMatchObject(REUSED);
      expect((await user.me()).companies).toEqual([]);
    }
  });

  test('a staff member sent again with their id is added once, with one code, until it is used', async () => {
    const {owner} = await newCompany(server);
    const body = {id: randomUUID(), name: 'Ida', roles: ['warehouse', 'sales']};
    const [first, ...repeats] = await thrice(owner, 'createStaff', body);
    expect(repeats).toEqual([first, first]);
    expect(
      await refusal(owner.createStaff({body: {...body, roles: ['owner']}})),
    ).toMatchObject(REUSED);

    await createApiClient(server.url).signIn({
      body: {inviteCode: first.inviteCode},
    });
    expect(await refusal(owner.createStaff({body}))).toMatchObject(REUSED);
    expect((await owner.listStaff({query: {q: 'Ida'}})).items).toMatchObject([
      {id: body.id, roles: ['sales', 'warehouse'], joined: true},
    ]);
  });

  test('a refresh gives tokens that work, and an unknown token is a 401', async () => {
    const {owner} = await newCompany(server);
    const visitor = createApiClient(server.url);
    const renewed = await visitor.refresh({
      body: {refreshToken: owner.tokens.refreshToken},
    });
    expect(await createApiClient(server.url, renewed).me()).toEqual(
      await owner.me(),
    );
    expect(await refusal(visitor.listProducts())).toMatchObject({status: 401});
    expect(
      await refusal(visitor.refresh({body: {refreshToken: 'unknown'}})),
    ).toMatchObject({status: 401});
  });

  testOnPostgres(
    'a change of roles, a deactivation and a sign-out apply from the next request',
    async () => {
      const {owner, sales, warehouse} = await newCompany(server);
      const params = {id: sales.staffId};
      await owner.updateStaff({params, body: {roles: ['warehouse']}});
      expect(await refusal(sales.listMemberCards())).toMatchObject({
        status: 403,
      });
      await owner.updateStaff({params, body: {active: false}});
      expect(await refusal(sales.listProducts())).toMatchObject({status: 401});
      await owner.signOutStaff({params: {id: warehouse.staffId}});
      expect(await refusal(warehouse.listProducts())).toMatchObject({
        status: 401,
      });
      expect(
        await refusal(
          owner.updateStaff({
            params: {id: owner.staffId},
            body: {roles: ['sales']},
          }),
        ),
      ).toMatchObject({status: 409, code: 'last_owner'});
    },
  );

  testOnPostgres(
    'someone in two companies can switch between them',
    async () => {
      const [first, second] = [
        await newCompany(server),
        await newCompany(server),
      ];
      const {inviteCode} = await second.owner.createStaff({
        body: {name: 'Olivia', roles: ['sales']},
      });
      const user = await signIn(server, first.address, inviteCode);
      expect((await user.me()).company.id).toBe(second.company.id);
      const tokens = await user.switchCompany({
        body: {companyId: first.company.id},
      });
      expect((await createApiClient(server.url, tokens).me()).staff.id).toBe(
        first.owner.staffId,
      );
    },
  );

  test('a write is announced to the company’s phones', async () => {
    const {owner, sales} = await newCompany(server);
    const {events} = await listen(server.url, sales.tokens.accessToken);
    await owner.createWarehouse({body: {name: 'Van'}});
    await vi.waitFor(() => expect(events).toContainEqual(['changed']), 10_000);
    await expect(listen(server.url, 'unknown')).rejects.toThrow('unauthorized');
  });
});

test('the stand-in sign-in accepts anything, gives a fixed token, and can be switched to 401', async () => {
  const {url, force401, stop} = await startMemoryServer();
  onTestFinished(stop);
  const visitor = createApiClient(url);
  const tokens = await visitor.signIn({body: {address: 'anyone', code: 'any'}});
  expect(
    await visitor.signIn({body: {address: 'anyone', code: 'other'}}),
  ).toEqual(tokens);

  const user = createApiClient(url, tokens);
  force401(true);
  expect(await refusal(user.me())).toMatchObject({status: 401});
  expect(
    await refusal(visitor.refresh({body: {refreshToken: tokens.refreshToken}})),
  ).toMatchObject({
    status: 401,
  });
  force401(false);
  expect(await user.me()).toMatchObject({company: null});
});
