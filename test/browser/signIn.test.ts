import {expect, onTestFinished, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {
  addStaff,
  newAddress,
  newCompany,
  newVisitor,
  signIn,
} from '../support/company';
import {refusal} from '../support/refusal';
import {startServer} from '../support/server';

async function enterByCode(phone, address, button = 'Send me a code') {
  await phone.fill('E-mail or phone number', address);
  await phone.tap(button);
  await phone.see('Enter your code');
  await phone.fill('Code', server.mailbox.codeFor(address));
}

const atHome = phone => phone.control('heading', 'Home').waitFor();

test('the first user signs in by code, creates a company and is shown its first steps', async () => {
  const phone = await openPhone(server);
  const address = newAddress();
  await phone.tap('Send me a code');
  await phone.see('This is required.');
  await phone.fill('E-mail or phone number', 'nobody');
  await phone.tap('Send me a code');
  await phone.see('Enter an e-mail address, or a phone number');

  await phone.fill('E-mail or phone number', address);
  await phone.tap('Send me a code');
  await phone.see(`We sent six digits to ${address}.`);
  const code = server.mailbox.codeFor(address);
  await phone.fill('Code', code === '000000' ? '111111' : '000000');
  await phone.see('That code is wrong, used or expired.');
  await phone.fill('Code', code);

  await phone.fill('Company name', 'Kea Traders');
  await phone.fill('Your name', 'Aroha');
  await phone.tap(/^Currency/);
  await phone.fill('Name or code', 'nzd');
  await phone.tap(/^New Zealand dollar/);
  await phone.tap(/^Time zone/);
  await phone.fill('City or country', 'wellington');
  await phone.tap(/Pacific . Auckland/);
  await phone.page.route(
    `${server.url}/companies`,
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await phone.tap('Create company');
  await phone.see('The server can’t be reached.');
  await phone.tap('Create company');
  await phone.see('0 of 4');
  const founder = await signIn(server, address);
  expect((await founder.me()).companies).toHaveLength(1);

  await phone.goTo('Settings');
  await phone.tap(/Kea Traders · NZD/);
  await phone.see('Pacific / Auckland');
});

test('a server that does not answer is named beside its field, and what was typed stays', async () => {
  const phone = await openPhone({url: `${server.url}/elsewhere`});
  await phone.fill('E-mail or phone number', 'ana@example.com');
  await phone.tap('Send me a code');
  await phone.see('No Stockslip server answers there.');
  expect(
    await phone.control('textbox', 'E-mail or phone number').inputValue(),
  ).toBe('ana@example.com');
});

test('a code that could not be sent says so, and a newcomer learns that sign-up is closed', async () => {
  await newCompany(server);
  const closed = await startServer(server.databaseUrl, {
    signUp: 'closed',
    sms: () => Promise.reject(new Error('Failed on purpose')),
    log: {level: 'silent'},
  });
  onTestFinished(closed.stop);
  const phone = await openPhone(closed);
  await phone.fill('E-mail or phone number', '+34 612 34 56 00');
  await phone.tap('Send me a code');
  await phone.see('The server could not send the code.');

  const address = newAddress();
  await phone.fill('E-mail or phone number', address);
  await phone.tap('Send me a code');
  await phone.see('Enter your code');
  await phone.fill('Code', closed.mailbox.codeFor(address));
  await phone.see('You need an invite');
  expect(await phone.control('button', /^Create/).count()).toBe(0);
  expect(await phone.accessProblems()).toEqual([]);
  await phone.tap('Back to sign in');
  await phone.control('heading', 'Sign in').waitFor();
});

test('a lost reply costs no invite, even over a restart, and someone who is removed is told so', async () => {
  const {owner} = await newCompany(server);
  const {id, inviteCode} = await owner.createStaff({
    body: {name: 'Ida', roles: ['sales']},
  });
  const phone = await openPhone(server);
  async function join() {
    await phone.tap('Invite');
    await phone.fill('Invite code', inviteCode);
    await phone.tap('Join the company');
  }
  await phone.page.route(
    `${server.url}/auth/sign-in`,
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await join();
  await phone.see('No Stockslip server answers there.');
  expect(
    await refusal(newVisitor(server.url).signIn({body: {inviteCode}})),
  ).toMatchObject({code: 'wrong_code'});
  await phone.restart();
  await join();

  const address = newAddress();
  await phone.goTo('Settings');
  await phone.tap(/^Add an e-mail or phone/);
  await enterByCode(phone, address);
  await phone.see(`You can now sign in as ${address}.`);
  await phone.seeNo('Add an e-mail or phone');

  await owner.updateStaff({params: {id}, body: {active: false}});
  await phone.see('You were signed out.');
  await enterByCode(phone, address);
  await phone.see('An owner of Harbour Wholesale has deactivated you.');

  await owner.updateStaff({params: {id}, body: {active: true}});
  await phone.restart();
  await phone.tap('Harbour Wholesale');
  await atHome(phone);
});

test('the only owner, who joined by an invite alone, adds an address before signing out', async () => {
  const {owner} = await newCompany(server);
  const heir = await addStaff(owner, 'Heir', ['owner']);
  // As releases before 1.2.0 allowed.
  await server.sql('update staff set active = false where id = $1', [
    owner.staffId,
  ]);
  const phone = await openPhone(heir);
  const address = newAddress();
  await phone.goTo('Settings');
  await phone.tap(/^Sign out/);
  await phone.see('Add an e-mail or phone first');
  await phone.tap('Add it');
  await phone.fill('E-mail or phone number', address);
  await phone.tap('Send me a code');
  await phone.see('Enter your code');
  const code = server.mailbox.codeFor(address);
  await phone.fill('Code', code === '000000' ? '111111' : '000000');
  await phone.see('That code is wrong, used or expired.');
  await phone.fill('Code', code);
  await phone.see(`You can now sign in as ${address}.`);
  await phone.seeNo('Add an e-mail or phone');

  await phone.tap(/^Sign out/);
  await phone.tap('Sign out');
  await enterByCode(phone, address);
  await phone.goTo('Settings');
  await phone.see('Heir · Owner');
});

test('a start without a network stays signed in, and a refused refresh leads back to Sign-in', async () => {
  const phone = await openPhone((await newCompany(server)).sales);
  await phone.flip('offline');
  // What 1.1.0 stored about the user lacks the later fields.
  await phone.app.evaluate(() => {
    const stored = JSON.parse(localStorage.credentials);
    const {staff, company, companies} = stored.me;
    for (const field in company) if (/tax/i.test(field)) delete company[field];
    localStorage.credentials = JSON.stringify({
      ...stored,
      me: {staff, company, companies},
    });
  });
  await phone.restart();
  await atHome(phone);
  await phone.see(/^Offline$/);

  await phone.flip('unauthorized');
  await phone.flip('offline', false);
  await phone.see('You were signed out.');
  expect(
    await phone.app.evaluate(() => localStorage.getItem('credentials')),
  ).toBeNull();
});

test('a screen that could not load fills in by itself when the server is back', async () => {
  const phone = await openPhone((await newCompany(server)).owner);
  await phone.goTo('Settings');
  await phone.page.route(`${server.url}/**`, route => route.abort());
  await phone.tap(/^Staff and roles/);
  await phone.see('No connection');
  await phone.see(/^Offline$/);

  await phone.page.unrouteAll();
  await phone.control('button', /^Sam/).waitFor();
  await phone.see(/^Online$/);
});

test('someone who joins a second company can switch between the two', async () => {
  const own = await newCompany(server, {name: 'North Depot'});
  const other = await newCompany(server, {name: 'South Depot'});
  const {inviteCode} = await other.owner.createStaff({
    body: {name: 'Liv', roles: ['sales']},
  });

  const phone = await openPhone(own.owner);
  await phone.goTo('Settings');
  await phone.tap(/^Join another company/);
  await phone.fill('Invite code', inviteCode.toLowerCase());
  await phone.tap('Join the company');
  await phone.see('This is required.');
  await enterByCode(phone, own.address, 'Join the company');
  await phone.goTo('Settings');
  await phone.see('Liv · Sales');
  await phone.seeNo('Staff and roles');

  await phone.tap(/^Switch company/);
  await phone.control('radio', 'North Depot').click();
  await atHome(phone);
  await phone.goTo('Settings');
  await phone.see('Olivia · Owner');
  await phone.see('North Depot · USD');

  await phone.tap(/^Create another company/);
  await phone.fill('Company name', 'East Depot');
  await phone.tap('Create company');
  await atHome(phone);
  await phone.goTo('Settings');
  await phone.see('Olivia · Owner');
  await phone.see('East Depot · USD');

  await phone.tap(/^Sign out/);
  await phone.tap('Sign out');
  await phone.control('heading', 'Sign in').waitFor();
});
