import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {addStaff, newCompany} from '../support/company';

test('inviting again after a lost reply adds one person, with what was typed last, and an invite that ends says so', async () => {
  const {owner} = await newCompany(server);
  const phone = await openPhone(owner);
  await phone.goTo('Settings');
  await phone.tap(/^Staff and roles/);
  await phone.tap('Invite someone');
  await phone.fill('Name', 'Noor');
  await phone.control('checkbox', 'Sales').click();
  await phone.page.route(
    `${server.url}/staff`,
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await phone.tap('Create invite');
  await phone.see('The server can’t be reached.');

  await phone.fill('Name', 'Noor Aziz');
  await phone.tap('Create invite');
  await phone.control('img', 'The invite as a QR code').waitFor();
  const {items} = await owner.listStaff({query: {q: 'Noor'}});
  expect(items).toMatchObject([{name: 'Noor Aziz', roles: ['sales']}]);

  await phone.tap('Close');
  await phone.see(/^Invited$/);
  const other = await addStaff(owner, 'Otto', ['owner']);
  await owner.signOutStaff({params: {id: other.staffId}});
  await phone.see('Invite ended');
  await phone.seeNo(/^Invited$/);
});
