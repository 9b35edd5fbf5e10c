import {DAY} from '@stockslip/server/clock';
import {describe, expect, onTestFinished, test} from 'vitest';
import {createApiClient} from '../../dev/apiClient';
import {
  addOwner,
  addStaff,
  newAddress,
  newCompany,
  newVisitor,
  signIn,
} from '../support/company';
import {refusal} from '../support/refusal';
import {serverForFile} from '../support/serverForFile';

const server = serverForFile();

const change = (by, {staffId}, body) =>
  by.updateStaff({params: {id: staffId}, body});

test('staff are listed by name, searched and paged', async () => {
  const {owner} = await newCompany(server);
  await owner.createStaff({
    body: {name: 'Ida 100%', roles: ['warehouse', 'sales', 'sales']},
  });
  const first = await owner.listStaff({query: {limit: 3}});
  const second = await owner.listStaff({query: {limit: 3, cursor: first.next}});
  expect([...first.items, ...second.items].map(({name}) => name)).toEqual([
    'Bea',
    'Ida 100%',
    'Olivia',
    'Sam',
    'Wen',
  ]);
  expect(second.next).toBeNull();
  expect((await owner.listStaff({query: {q: '%'}})).items).toMatchObject([
    {roles: ['sales', 'warehouse'], joined: false},
  ]);
  expect(
    await refusal(owner.listStaff({query: {cursor: 'junk'}})),
  ).toMatchObject({fields: {cursor: 'invalid'}});
});

test('a role change applies from the next request', async () => {
  const {owner, sales} = await newCompany(server);
  await change(owner, sales, {roles: ['owner']});
  expect((await sales.send('listStaff')).status).toBe(200);
  await change(owner, sales, {roles: ['sales']});
  expect((await sales.send('listStaff')).status).toBe(403);
});

test('deactivation ends sign-ins and invites, and reactivation brings neither back', async () => {
  const {owner, sales} = await newCompany(server);
  const params = {id: sales.staffId};
  const {inviteCode} = await owner.inviteStaff({params});
  await change(owner, sales, {active: false});
  expect(await refusal(sales.me())).toMatchObject({status: 401});
  expect(await refusal(owner.inviteStaff({params}))).toMatchObject({
    fields: {id: 'inactive'},
  });

  await change(owner, sales, {active: true});
  expect(await refusal(sales.me())).toMatchObject({status: 401});
  const visitor = newVisitor(server.url);
  expect(await refusal(visitor.signIn({body: {inviteCode}}))).toMatchObject({
    status: 401,
  });
  sales.tokens = await visitor.signIn({
    body: {inviteCode: (await owner.inviteStaff({params})).inviteCode},
  });
  expect(await sales.me()).toMatchObject({staff: {name: 'Sam'}});
});

test('a lost phone that is signed out cannot switch back in from another company', async () => {
  const [home, work] = await Promise.all([
    newCompany(server),
    newCompany(server),
  ]);
  const staff = await work.owner.createStaff({
    body: {name: 'Liv', roles: ['sales']},
  });
  const atWork = await signIn(server, home.address, staff.inviteCode);
  const atHome = createApiClient(
    server.url,
    await atWork.switchCompany({body: {companyId: home.company.id}}),
  );

  await work.owner.signOutStaff({params: staff});
  const toWork = {body: {companyId: work.company.id}};
  expect(await refusal(atWork.me())).toMatchObject({status: 401});
  expect(await refusal(atHome.switchCompany(toWork))).toMatchObject({
    status: 404,
  });

  const newPhone = await signIn(server, home.address);
  newPhone.tokens = await newPhone.switchCompany(toWork);
  expect(await newPhone.me()).toMatchObject({staff: {id: staff.id}});
});

test('the last owner who has signed in can be neither demoted nor deactivated', async () => {
  const {owner} = await newCompany(server);
  await owner.createStaff({body: {name: 'Only invited', roles: ['owner']}});
  for (const body of [{active: false}, {roles: ['sales']}])
    expect(await refusal(change(owner, owner, body))).toMatchObject({
      status: 409,
      code: 'last_owner',
    });
  expect(await change(owner, owner, {name: 'Liv'})).toMatchObject({
    name: 'Liv',
    roles: ['owner'],
  });
});

async function addAddress(client, address = newAddress()) {
  await newVisitor(server.url).sendCode({body: {address}});
  const body = {address, code: server.mailbox.codeFor(address)};
  await client.addAddress({body});
  return body;
}

test('the last owner with an address stays until another has added one', async () => {
  const {owner, address} = await newCompany(server);
  const heir = await addStaff(owner, 'Heir', ['owner']);
  for (const body of [{active: false}, {roles: ['sales']}])
    expect(await refusal(change(heir, owner, body))).toMatchObject({
      code: 'last_owner',
    });

  await addAddress(heir);
  await change(heir, owner, {active: false});
  expect(await (await signIn(server, address)).me()).toMatchObject({
    company: null,
    removedFrom: ['Harbour Wholesale'],
  });
});

test('a company that an earlier release left with no owner’s address is told to add one', async () => {
  const {owner, sales} = await newCompany(server);
  const heir = await addStaff(owner, 'Heir', ['owner']);
  const mustAdd = async client => (await client.me()).mustAddAddress;
  expect(await mustAdd(heir)).toBe(false);
  await server.sql('update staff set active = false where id = $1', [
    owner.staffId,
  ]);

  expect([await mustAdd(heir), await mustAdd(sales)]).toEqual([true, false]);
  expect(
    await refusal(heir.signOutStaff({params: {id: heir.staffId}})),
  ).toMatchObject({code: 'last_owner'});
  await change(heir, sales, {active: false});
  await addAddress(heir);
  expect(await mustAdd(heir)).toBe(false);
});

describe('adding an address', () => {
  test('lets it sign in from then on, can be repeated, and shows to the owner', async () => {
    const {owner, sales, company} = await newCompany(server);
    const body = await addAddress(sales);
    const {address} = body;
    await sales.addAddress({body});

    const me = {staff: {name: 'Sam'}, address, companies: [{id: company.id}]};
    expect(await sales.me()).toMatchObject(me);
    expect(await (await signIn(server, address)).me()).toMatchObject(me);
    expect((await owner.listStaff({query: {q: 'Sam'}})).items).toMatchObject([
      {address},
    ]);
    expect((await owner.listActivity({query: {limit: 2}})).items).toMatchObject(
      [
        {name: 'Sam', fields: [{field: 'address', after: address}]},
        {action: 'created'},
      ],
    );
  });

  test('takes its code, and neither another’s address nor a second one', async () => {
    const {owner, sales, address} = await newCompany(server);
    expect(
      await refusal(
        sales.addAddress({body: {address: newAddress(), code: '1'}}),
      ),
    ).toMatchObject({status: 400, fields: {code: 'invalid'}});
    expect(await refusal(addAddress(sales, address))).toMatchObject({
      code: 'duplicate',
      name: 'Olivia',
    });
    expect(await refusal(addAddress(owner))).toMatchObject({
      fields: {address: 'repeated'},
    });
    expect((await sales.me()).address).toBeNull();
    expect((await owner.me()).address).toBe(address);
  });
});

test('the list says whose invite has ended unused', async () => {
  const {owner} = await newCompany(server);
  const ended = async () =>
    (await owner.listStaff()).items
      .filter(({inviteEnded}) => inviteEnded)
      .map(({name}) => name);
  const {id} = await owner.createStaff({body: {name: 'Ida', roles: ['sales']}});
  expect(await ended()).toEqual([]);

  const other = await addStaff(owner, 'Otto', ['owner']);
  await change(owner, other, {active: false});
  expect(await ended()).toEqual(['Ida']);
  await owner.inviteStaff({params: {id}});
  expect(await ended()).toEqual([]);

  onTestFinished(server.clock.reset);
  server.clock.advance(7 * DAY);
  expect(await ended()).toEqual(['Ida']);
});

test('of two owners who step down at once, one stays', async () => {
  const {owner, company} = await newCompany(server);
  const owners = [owner, await addOwner(server, owner, 'Otto')];
  for (let round = 0; round < 10; round++) {
    await Promise.allSettled(
      owners.map(each => change(each, each, {roles: ['sales']})),
    );
    const left = await server.sql(
      `select id from staff where company_id = $1 and 'owner' = any(roles)`,
      [company.id],
    );
    expect(left).toHaveLength(1);
    const [stayed, went] =
      left[0].id === owners[0].staffId ? owners : owners.toReversed();
    await change(stayed, went, {roles: ['owner']});
  }
});

test.each([
  ['deactivated', (owner, other) => change(owner, other, {active: false})],
  ['made a clerk', (owner, other) => change(owner, other, {roles: ['sales']})],
  [
    'signed out',
    (owner, {staffId}) => owner.signOutStaff({params: {id: staffId}}),
  ],
])(
  'an owner who is %s cannot come back by an invite that they kept',
  async (_, remove) => {
    const {owner, sales} = await newCompany(server);
    const other = await addStaff(owner, 'Otto', ['owner']);
    const enter = ({inviteCode}) =>
      newVisitor(server.url).signIn({body: {inviteCode}});
    const params = {id: owner.staffId};

    const kept = await other.inviteStaff({params});
    await remove(owner, other);
    expect(await refusal(enter(kept))).toMatchObject({code: 'wrong_code'});

    // A clerk has seen no codes, so theirs is the only one that goes with them.
    const unseen = await owner.inviteStaff({params});
    await remove(owner, sales);
    expect(await enter(unseen)).toHaveProperty('accessToken');
  },
);
