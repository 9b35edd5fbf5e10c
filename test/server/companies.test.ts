import {expect, inject, test} from 'vitest';
import {createApiClient} from '../../dev/apiClient';
import {newCompany, signIn} from '../support/company';
import {queryOnce} from '../support/database';
import {refusal} from '../support/refusal';
import {serverForFile} from '../support/serverForFile';
import {openShop} from '../support/shop';

const server = serverForFile();
const settings = {
  name: 'Second',
  currency: 'eur',
  timeZone: 'Europe/Madrid',
  ownerName: 'Ana',
};

test('a new user has no company until they create one, and then owns it', async () => {
  const user = await signIn(server);
  expect(await user.me()).toMatchObject({
    staff: null,
    company: null,
    companies: [],
  });
  expect(await refusal(user.listStaff())).toMatchObject({status: 403});

  const {company, ...tokens} = await user.createCompany({body: settings});
  expect(company).toMatchObject({
    currency: 'EUR',
    waiveLimit: '1.00',
    backdateDays: 14,
    priceLimit: null,
    scaleLabels: 'none',
    usesOrders: false,
    closedThrough: null,
  });
  expect(await createApiClient(server.url, tokens).me()).toMatchObject({
    staff: {id: expect.any(String), name: 'Ana', roles: ['owner']},
    company,
    companies: [{id: company.id, name: 'Second'}],
  });
});

test('bad settings are refused by field', async () => {
  const user = await signIn(server);
  const body = {
    name: ' ',
    currency: 'euro',
    timeZone: 'Mars/Olympus',
    ownerName: 'Ana',
  };
  expect((await refusal(user.createCompany({body}))).fields).toEqual({
    name: 'required',
    currency: 'invalid',
    timeZone: 'invalid',
  });
});

test('a made-up currency is refused, a real one is fixed by the first document, and a stored made-up one can be put right', async () => {
  const shop = await openShop(server);
  const {owner} = shop;
  const change = currency => owner.updateCompany({body: {currency}});
  for (const currency of ['UDS', 'XXX', 'XTS'])
    for (const call of [
      change,
      () => owner.createCompany({body: {...settings, currency}}),
    ])
      expect((await refusal(call(currency))).fields).toEqual({
        currency: 'invalid',
      });

  expect((await change('eur')).currency).toBe('EUR');
  await shop.buy(shop.line('10', '5'));
  expect((await change('EUR')).currency).toBe('EUR');
  expect((await refusal(change('USD'))).fields).toEqual({currency: 'in_use'});

  await queryOnce(
    inject('databaseUrl'),
    `update companies set currency = 'UDS' where id = $1`,
    [shop.company.id],
  );
  expect((await owner.me()).company.currency).toBe('UDS');
  expect((await change('USD')).currency).toBe('USD');
  expect((await shop.balanceOf(shop.supplier)).payable).toBe('50.00');
});

test('changed settings reach all staff, and no other company', async () => {
  const [{owner, sales, company}, other] = await Promise.all([
    newCompany(server),
    newCompany(server),
  ]);
  expect(await owner.updateCompany({body: {}})).toEqual(company);
  await owner.updateCompany({body: {waiveLimit: '2.5'}});
  expect((await sales.me()).company).toEqual({...company, waiveLimit: '2.50'});
  expect((await other.owner.me()).company).toEqual(other.company);
});

test('someone in two companies switches between them, and each token keeps its company', async () => {
  const [first, second, third] = await Promise.all(
    [1, 2, 3].map(() => newCompany(server)),
  );
  const {inviteCode} = await second.owner.createStaff({
    body: {name: 'Liv', roles: ['sales']},
  });
  const clerk = await signIn(server, first.address, inviteCode);
  expect((await clerk.me()).companies).toHaveLength(2);

  const tokens = await clerk.switchCompany({
    body: {companyId: first.company.id},
  });
  expect(await createApiClient(server.url, tokens).me()).toMatchObject({
    staff: {roles: ['owner']},
    company: first.company,
  });
  expect(await clerk.me()).toMatchObject({
    staff: {roles: ['sales']},
    company: second.company,
  });
  expect(
    await refusal(clerk.switchCompany({body: {companyId: third.company.id}})),
  ).toMatchObject({status: 404});

  const nextPhone = await signIn(server, first.address);
  expect((await nextPhone.me()).company).toEqual(first.company);
});

test('an invite code alone opens its staff record and nothing else', async () => {
  const {owner, company} = await newCompany(server);
  const second = await owner.createCompany({body: settings});
  const {inviteCode} = await owner.inviteStaff({params: {id: owner.staffId}});
  const guest = createApiClient(
    server.url,
    await owner.signIn({body: {inviteCode}}),
  );

  expect(await guest.me()).toMatchObject({company, companies: []});
  expect(
    await refusal(guest.switchCompany({body: {companyId: second.company.id}})),
  ).toMatchObject({status: 404});
  expect(await refusal(guest.createCompany({body: settings}))).toMatchObject({
    status: 403,
  });
});
