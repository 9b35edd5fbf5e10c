import {sweepExpired} from '@stockslip/server/auth/sweep';
import {DAY, MINUTE} from '@stockslip/server/clock';
import {openPool, queryBuilder} from '@stockslip/server/db/database';
import {afterEach, describe, expect, test} from 'vitest';
import {createApiClient} from '../../dev/apiClient';
import {newAddress, newCompany, newVisitor, signIn} from '../support/company';
import {refusal} from '../support/refusal';
import {serverForFile} from '../support/serverForFile';

const server = serverForFile();
afterEach(() => server.clock.reset());

const WRONG = {status: 401, code: 'wrong_code'};
const SIGNED_OUT = {status: 401, code: 'unauthorized'};

async function askForCode(address = newAddress()) {
  const visitor = newVisitor(server.url);
  await visitor.sendCode({body: {address}});
  const code = server.mailbox.codeFor(address);
  const enter = (typed, inviteCode?) =>
    visitor.signIn({body: {address, code: typed, inviteCode}});
  return {address, code, wrong: code === '000000' ? '000001' : '000000', enter};
}

const successes = async calls =>
  (await Promise.allSettled(calls)).filter(({status}) => status === 'fulfilled')
    .length;

describe('a code', () => {
  test('works once, also when entered several times at once', async () => {
    const {code, enter} = await askForCode();
    expect(await successes([1, 2, 3, 4].map(() => enter(code)))).toBe(1);
    expect(await refusal(enter(code))).toMatchObject(WRONG);
  });

  test('lasts ten minutes', async () => {
    const [early, late] = [await askForCode(), await askForCode()];
    server.clock.advance(9 * MINUTE);
    await early.enter(early.code);
    server.clock.advance(MINUTE);
    expect(await refusal(late.enter(late.code))).toMatchObject(WRONG);
  });

  test.each([
    [4, 1],
    [5, 0],
  ])('after %i wrong tries signs in %i times', async (tries, times) => {
    const {code, wrong, enter} = await askForCode();
    await Promise.all(Array.from({length: tries}, () => refusal(enter(wrong))));
    expect(await successes([enter(code)])).toBe(times);
  });

  test('opens only its own address', async () => {
    const {code} = await askForCode();
    const attempt = newVisitor(server.url).signIn({
      body: {address: newAddress(), code},
    });
    expect(await refusal(attempt)).toMatchObject(WRONG);
  });

  test('is not stored, and neither is an invite', async () => {
    const {address, code} = await askForCode();
    const {owner} = await newCompany(server);
    const {id, inviteCode} = await owner.createStaff({
      body: {name: 'Ida', roles: ['sales']},
    });
    const rows = await server.sql(
      'select code_hash from sign_in_codes where address = $1 union select code_hash from invites where staff_id = $2',
      [address, id],
    );
    expect(rows).toHaveLength(2);
    expect(JSON.stringify(rows)).not.toMatch(
      new RegExp(`${code}|${inviteCode.slice(0, 5)}`),
    );
  });

  test('is swept away once it has expired, and not before', async () => {
    const fresh = await askForCode();
    server.clock.set('1990-01-01');
    const stale = await askForCode();
    const pool = openPool(server.databaseUrl);
    await sweepExpired({
      db: queryBuilder(pool),
      clock: () => new Date('1990-01-02'),
    });
    await pool.end();
    const left = await server.sql(
      'select address from sign_in_codes where address in ($1, $2)',
      [fresh.address, stale.address],
    );
    expect(left).toEqual([{address: fresh.address}]);
  });
});

describe('an address', () => {
  test('gets the same replies whether it is known or not', async () => {
    const {address: known} = await newCompany(server);
    const replies = async address => {
      const visitor = newVisitor(server.url);
      const unasked = await refusal(
        visitor.signIn({body: {address, code: '1'}}),
      );
      const sent = await visitor.send('sendCode', {body: {address}});
      const mistyped = await refusal(
        visitor.signIn({body: {address, code: '1'}}),
      );
      return [unasked, sent.status, await sent.text(), mistyped];
    };
    expect(await replies(known)).toEqual(await replies(newAddress()));
  });

  test.each([
    [' Ana.Ruiz@Example.COM ', 'ana.ruiz@example.com'],
    ['+1 (202) 555-0142', '+12025550142'],
    ['0044 (0)7700 900123', '+447700900123'],
    ['＋８６ １３８ ００１３ ８０００', '+8613800138000'],
  ])('typed as %s is %s', async (typed, address) => {
    const visitor = newVisitor(server.url);
    await visitor.sendCode({body: {address: typed}});
    const code = server.mailbox.codeFor(address);
    expect(await visitor.signIn({body: {address, code}})).toHaveProperty(
      'accessToken',
    );
  });

  test.each([
    'ana',
    '612345678',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
  ])('typed as %j is refused', async address => {
    const {fields} = await refusal(
      newVisitor(server.url).sendCode({body: {address}}),
    );
    expect(fields).toEqual({address: 'not_an_address'});
  });
});

describe('an invite', () => {
  const invite = owner =>
    owner.createStaff({body: {name: 'Ida', roles: ['sales']}});
  const accept = inviteCode =>
    newVisitor(server.url).signIn({body: {inviteCode}});

  test('works once, however it is typed', async () => {
    const {inviteCode} = await invite((await newCompany(server)).owner);
    const typed = inviteCode
      .toLowerCase()
      .replaceAll('-', ' ')
      .replaceAll('0', 'o');
    expect(await successes([accept(typed), accept(typed), accept(typed)])).toBe(
      1,
    );
    expect(await refusal(accept(inviteCode))).toMatchObject(WRONG);
  });

  test.each([
    ['alone', async () => ({})],
    ['with a code', askForCode],
  ])(
    'sent %s serves again after a lost reply, for that phone only',
    async (_, prove) => {
      const {owner} = await newCompany(server);
      const {id, inviteCode} = await invite(owner);
      const {address, code} = await prove();
      const enter = (attemptId, body = {address, code, inviteCode}) =>
        newVisitor(server.url).signIn({body: {...body, attemptId}});

      const phones = [crypto.randomUUID(), crypto.randomUUID()];
      const race = await Promise.allSettled(phones.map(phone => enter(phone)));
      const [won, lost] = race[0].value ? phones : phones.toReversed();
      expect(race.filter(({value}) => value)).toHaveLength(1);
      expect(
        await createApiClient(server.url, await enter(won)).me(),
      ).toMatchObject({staff: {id}});
      for (const other of [lost, undefined])
        expect(await refusal(enter(other, {inviteCode}))).toMatchObject(WRONG);

      await owner.signOutStaff({params: {id}});
      expect(await refusal(enter(won))).toMatchObject(WRONG);
    },
  );

  test('ends after a week, or when another is issued', async () => {
    const {owner} = await newCompany(server);
    const first = await invite(owner);
    const second = await owner.inviteStaff({params: first});
    expect(await refusal(accept(first.inviteCode))).toMatchObject(WRONG);
    server.clock.advance(7 * DAY);
    expect(await refusal(accept(second.inviteCode))).toMatchObject(WRONG);
  });

  test('with an address lets that address in from then on, and a typing slip costs no code', async () => {
    const {id, inviteCode} = await invite((await newCompany(server)).owner);
    const {address, code, enter} = await askForCode();
    expect(await refusal(enter(code, 'mistyped'))).toMatchObject(WRONG);
    await enter(code, inviteCode);
    expect(await (await signIn(server, address)).me()).toMatchObject({
      staff: {id},
    });
  });

  test('to a new address shuts the old address out', async () => {
    const {owner} = await newCompany(server);
    const staff = await invite(owner);
    const address = newAddress();
    const former = await signIn(server, address, staff.inviteCode);
    await signIn(
      server,
      newAddress(),
      (await owner.inviteStaff({params: staff})).inviteCode,
    );
    expect(await refusal(former.me())).toMatchObject(SIGNED_OUT);
    expect(await (await signIn(server, address)).me()).toMatchObject({
      company: null,
    });
  });

  test('tried by the owner costs them neither the company nor the invite', async () => {
    const {owner, address} = await newCompany(server);
    const {inviteCode} = await invite(owner);
    expect(await refusal(signIn(server, address, inviteCode))).toMatchObject({
      code: 'duplicate',
      name: 'Olivia',
    });
    expect(await (await signIn(server, address)).me()).toMatchObject({
      staff: {roles: ['owner']},
    });
    await accept(inviteCode);
  });
});

describe('tokens', () => {
  const refresh = ({refreshToken}) =>
    createApiClient(server.url).refresh({body: {refreshToken}});
  const statusWith = async accessToken =>
    (
      await fetch(`${server.url}/me`, {
        headers: {authorization: `Bearer ${accessToken}`},
      })
    ).status;

  test('an access token lasts 15 minutes, and an unused sign-in 180 days', async () => {
    const {tokens} = await signIn(server);
    expect(await statusWith(tokens.accessToken)).toBe(200);
    server.clock.advance(15 * MINUTE);
    expect(await statusWith(tokens.accessToken)).toBe(401);
    server.clock.advance(179 * DAY);
    const next = await refresh(tokens);
    expect(await statusWith(next.accessToken)).toBe(200);
    server.clock.advance(180 * DAY);
    expect(await refusal(refresh(next))).toMatchObject(SIGNED_OUT);
  });

  test('a lost reply to a refresh signs nobody out, whichever reply arrived', async () => {
    for (const arrived of [0, 1]) {
      const {tokens} = await signIn(server);
      const replies = [await refresh(tokens), await refresh(tokens)];
      expect(replies[arrived].refreshToken).not.toBe(tokens.refreshToken);
      expect(
        await statusWith((await refresh(replies[arrived])).accessToken),
      ).toBe(200);
    }
  });

  test('a refresh token used after its successor ends that sign-in, and no other', async () => {
    const address = newAddress();
    const {tokens: first} = await signIn(server, address);
    const otherPhone = await signIn(server, address);
    const third = await refresh(await refresh(first));
    expect(await refusal(refresh(first))).toMatchObject(SIGNED_OUT);
    expect(await refusal(refresh(third))).toMatchObject(SIGNED_OUT);
    expect(await statusWith(third.accessToken)).toBe(401);
    expect(await statusWith(otherPhone.tokens.accessToken)).toBe(200);
  });

  test('signing out ends the sign-in in each company that it had opened', async () => {
    const {owner} = await newCompany(server);
    const second = await owner.createCompany({
      body: {name: 'B', currency: 'USD', timeZone: 'UTC', ownerName: 'O'},
    });
    await owner.signOut({body: {refreshToken: second.refreshToken}});
    await owner.signOut({body: {refreshToken: second.refreshToken}});
    expect(await statusWith(second.accessToken)).toBe(401);
    expect(await refusal(owner.me())).toMatchObject(SIGNED_OUT);
  });

  test('a damaged token opens nothing and ends nothing', async () => {
    const {tokens} = await signIn(server);
    for (const token of [
      tokens.accessToken.slice(0, -4),
      tokens.refreshToken,
      'x',
    ])
      expect(await statusWith(token)).toBe(401);
    for (const refreshToken of [
      tokens.refreshToken.replace('.0.', '.7.'),
      tokens.accessToken,
      'x',
    ])
      expect(await refusal(refresh({refreshToken}))).toMatchObject(SIGNED_OUT);
    expect(await statusWith((await refresh(tokens)).accessToken)).toBe(200);
  });
});
