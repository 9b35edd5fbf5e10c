import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {newCompany} from '../support/company';

async function ownerInSettings(options?) {
  const shop = await newCompany(server);
  const phone = await openPhone(shop.owner, options);
  await phone.goTo('Settings');
  return {phone, shop, company: async () => (await shop.owner.me()).company};
}

test('theme and language outlive a restart, and a figure takes that language’s decimal sign', async () => {
  const {phone, company} = await ownerInSettings();
  await phone.tap(/^Theme/);
  await phone.control('radio', 'Light').click();
  await phone.tap(/^Language/);
  await phone.control('radio', 'Español').click();
  await expect
    .poll(() =>
      phone.app.evaluate(() => localStorage.getItem('persist:preferences')),
    )
    .toContain('\\"es\\"');
  await phone.restart();

  await phone.tap('Menú');
  await phone.tap('Ajustes');
  const ink = await phone.app
    .getByText('Impresora')
    .evaluate(text => getComputedStyle(text).color);
  expect(ink).toBe('rgb(15, 23, 42)');
  expect(await phone.accessProblems()).toEqual([]);

  await phone.tap(/^Empresa/);
  expect(
    await phone.control('textbox', 'Límite de redondeo').inputValue(),
  ).toBe('1,00');
  await phone.fill('Límite de redondeo', '0,505');
  await phone.tap('Guardar');
  await phone.see('Usa menos decimales.');

  await phone.fill('Límite de redondeo', '2,5');
  await phone.tap('Atrás');
  await phone.tap('Seguir editando');
  await phone.tap('Guardar');
  await phone.control('heading', 'Ajustes').waitFor();
  expect(await company()).toMatchObject({waiveLimit: '2.50'});
});

test('the owner closes the books and reopens them, and the history shows both', async () => {
  const {phone, company} = await ownerInSettings();
  await phone.tap(/^Close the books/);
  await phone.see('The books have never been closed.');
  await phone.tap(/^Last day to close/);
  await phone.pickDate('2025-03-31');
  await phone.tap('Close the books');
  await phone.see('Close the books through Mar 31, 2025?');
  await phone.tap('Close the books');
  await phone.see('Closed through Mar 31, 2025');
  expect(await company()).toMatchObject({closedThrough: '2025-03-31'});

  await phone.tap('Reopen all');
  await phone.see('Reopen every closed day?');
  await phone.tap('Reopen all');
  await expect
    .poll(() => phone.app.getByText(/^Olivia · .*\d/).count())
    .toBe(2);
  expect(await company()).toMatchObject({closedThrough: null});
});

test('an invite is scanned off the owner’s screen, a new role shows at once, and a lost phone is signed out', async () => {
  const {phone: owner} = await ownerInSettings();
  await owner.tap(/^Staff and roles/);
  await owner.tap('Invite someone');
  await owner.fill('Name', 'Noor');
  await owner.tap('Create invite');
  await owner.see('Choose at least one role.');
  await owner.control('checkbox', 'Sales').click();
  await owner.tap('Create invite');
  await owner.tap('Share');
  await owner
    .panel('Sent from the phone')
    .getByText(`Server address: ${server.url}`)
    .waitFor();
  const buffer = await owner.picture(
    owner.control('img', 'The invite as a QR code'),
  );

  const clerk = await openPhone({url: ''});
  await clerk.tap('Invite');
  await clerk.tap('Scan');
  await clerk.panel('Scanner').getByText('The camera is open.').waitFor();
  await clerk
    .panel('Scanner')
    .getByLabel('QR image')
    .setInputFiles({name: 'invite.png', mimeType: 'image/png', buffer});
  await clerk.seeNo('Scan the invite');
  await clerk.tap('Join the company');
  await clerk.see('Sales return');
  await clerk.seeNo('Stock count');

  await owner.tap('Close');
  await owner.tap(/^Noor/);
  await owner.control('checkbox', 'Warehouse').click();
  await owner.tap('Save');
  await clerk.see('Stock count');

  await owner.tap('Actions for Noor');
  await owner.tap('Sign out devices');
  await owner.see('Sign Noor out everywhere?');
  await owner.tap('Sign out devices');
  await clerk.see('You were signed out.');
});

test('a swipe deactivates someone, and the last owner stays one', async () => {
  const {phone, shop} = await ownerInSettings({fontScale: 1.3});
  await phone.tap(/^Staff and roles/);
  await phone.swipe(phone.control('button', /^Sam/));
  await phone.tap('Deactivate');
  await phone.see('Deactivate Sam?');
  await phone.tap('Deactivate');
  await phone.see('Sam is deactivated.');
  await expect(shop.sales.me()).rejects.toMatchObject({status: 401});

  await phone.tap(/^Olivia/);
  await phone.control('checkbox', 'Sales').click();
  await phone.control('checkbox', 'Owner').click();
  await phone.tap('Save');
  await phone.see('A company needs an owner');
});

test('a screen that crashes is reported and offers a way back', async () => {
  const {phone} = await ownerInSettings();
  await phone.page.route('**/staff', route =>
    route.fulfill({json: {items: [{id: 'no name or roles'}], next: null}}),
  );
  await phone.tap(/^Staff and roles/);
  await phone.see('This screen stopped working');
  await phone
    .panel('Sent from the phone')
    .getByText('Crash report: render_failed')
    .first()
    .waitFor();
  await phone.tap('Go back');
  await phone.control('heading', 'Settings').waitFor();
  expect(phone.errors.splice(0).join()).toContain('TypeError');
});

test('the theme can follow the phone’s', async () => {
  const {phone} = await ownerInSettings();
  const ink = () =>
    phone.app
      .getByText('Printer')
      .first()
      .evaluate(text => getComputedStyle(text).color);
  await phone.page.emulateMedia({colorScheme: 'light'});
  await phone.tap(/^Theme/);
  await phone.control('radio', 'Follow the system').click();
  await expect.poll(ink).toBe('rgb(15, 23, 42)');
  await phone.page.emulateMedia({colorScheme: 'dark'});
  await expect.poll(ink).toBe('rgb(241, 245, 249)');
});
