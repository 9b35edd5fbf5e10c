import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {addStaff, newCompany} from '../support/company';
import {openDocument} from '../support/documentScreens';
import {editorOn, goOffline} from '../support/editor';
import {reportsOn} from '../support/reportScreen';
import {openShop} from '../support/shop';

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

test('a role that is taken away takes its costs off the screen, and one that is added disturbs nothing', async () => {
  const shop = await openShop(server);
  const purchase = await shop.buy(shop.line('10', '5.37'));
  const phone = await openPhone(shop.warehouse);
  const editor = editorOn(phone);
  const give = (...roles) =>
    shop.owner.updateStaff({
      params: {id: shop.warehouse.staffId},
      body: {roles},
    });
  async function takeAway() {
    await phone.see(/53\.70/);
    await give('sales');
    await phone
      .control('button', phone.words.common.documentTiles.sale)
      .waitFor();
    await phone.see(/^Your roles have changed/);
    // Covered screens count too.
    expect(await phone.app.getByText(/53\.70|5\.37/).count()).toBe(0);
  }
  async function giveBack() {
    await give('sales', 'warehouse');
    await phone
      .control('button', phone.words.common.documentTiles.purchase)
      .waitFor();
  }

  await reportsOn(phone).open('Capital occupancy');
  await takeAway();

  await giveBack();
  await openDocument(phone, purchase);
  await phone.tap('Print');
  await phone.control('region', 'Slip preview').waitFor();
  await takeAway();
  await phone.flip('offline');
  await phone.goTo('Documents');
  await phone.control('button', 'Retry').waitFor();
  await phone.seeNo(/53\.70/);
  await phone.flip('offline', false);
  await phone.goTo('Home');

  await giveBack();
  await editor.start('purchase');
  await editor.addProduct('Tea', {qty: '10', price: '5.37'});
  await takeAway();
  await phone.goTo('Drafts');
  await phone.see(/purchase drafts are hidden/);
  await phone.seeNo(/53\.70/);
  await give('sales', 'warehouse');
  await phone.see(/53\.70/);
  await phone.control('heading', 'Drafts').waitFor();
});

test('deactivating warns of what waits on their device, which is posted once they are back', async () => {
  const shop = await openShop(server);
  await shop.buy(shop.line('10', '5'));
  const seller = await openPhone(shop.sales);
  const editor = editorOn(seller);
  await goOffline(seller);
  await editor.start('sale');
  await editor.choosePartner('Harbour Café');
  await editor.addProduct('Tea', {qty: '2', price: '$8'});
  await seller.tap('Post');
  await seller.see('Offline — saved as draft');

  const office = await openPhone(shop.owner);
  await office.goTo('Settings');
  await office.tap(/^Staff and roles/);
  await office.tap(/actions.*Sam/i);
  await office.tap('Deactivate');
  await office.see('are only on their device');
  await office.tap('Deactivate');
  await office.see('Sam is deactivated.');
  await seller.flip('offline', false);
  await seller.see('You were signed out.');

  const params = {id: shop.sales.staffId};
  await shop.owner.updateStaff({params, body: {active: true}});
  const {inviteCode} = await shop.owner.inviteStaff({params});
  await seller.tap('Invite');
  await seller.fill('Invite code', inviteCode);
  await seller.tap('Join the company');
  await seller.tap(/1 to post/);
  await seller.tap(/^Post all/);
  await expect
    .poll(async () => (await shop.balanceOf(shop.customer)).receivable)
    .toBe('16.00');
});
