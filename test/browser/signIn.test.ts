import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {newAddress, newCompany, signIn} from '../support/company';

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
  await phone.fill('Currency', 'nzd');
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

test('a start without a network stays signed in, and a refused refresh leads back to Sign-in', async () => {
  const phone = await openPhone((await newCompany(server)).sales);
  await phone.flip('offline');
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
  await phone.see('Offline — saved as draft');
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

  await phone.tap(/^Sign out/);
  await phone.tap('Sign out');
  await phone.control('heading', 'Sign in').waitFor();
});
