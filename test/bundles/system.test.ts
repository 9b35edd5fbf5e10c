import {describe, expect, test} from 'vitest';
import {en} from '../../app/src/locales/en';
import {drive} from '../fakes/documentPicker';
import {disk} from '../fakes/fileSystem';
import {entries as keychain} from '../fakes/keychain';
import {shareSheet} from '../fakes/share';
import {serverForFile} from '../support/serverForFile';
import {atTheCounter, BEANS, openSetting} from './counter';
import {PLATFORMS} from './phone';

const server = serverForFile();

test('Android’s Back closes a sheet, keeps a draft, asks before typed text is lost, and only then leaves', async () => {
  const {phone} = await atTheCounter(server, 'android');
  await phone.tap('Sale');
  await phone.scanByHand(BEANS);
  await phone.tap('More actions');
  await phone.see('Hand over');
  await phone.back();
  await phone.see('$10.00');
  await phone.back();
  await phone.see(/^1 draft/);

  await openSetting(phone, /^Company/);
  await phone.fill('Company name', 'Harbour Foods');
  await phone.back();
  await phone.see('Discard your changes?');
  await phone.back();
  expect(await phone.read('Company name')).toBe('Harbour Foods');
  await phone.back();
  await phone.tap('Discard');
  await phone.see('This device');
  await phone.back();
  await phone.see('Sale');
  expect(phone.system.leftByBack).toBe(false);
  await phone.back();
  expect(phone.system.leftByBack).toBe(true);
});

test.each(['Europe/Kyiv', 'America/Ciudad_Juarez'])(
  'an Android that lacks %s sells, and saves the company',
  async timeZone => {
    const {shop, phone} = await atTheCounter(server, 'android', {
      company: {timeZone},
      unknownZones: [timeZone],
    });
    await phone.tap('Sale');
    await phone.scanByHand(BEANS);
    await phone.see('$10.00');
    await phone.tap('Post');
    await phone.see(/^Posted as/);
    const {items} = await shop.owner.listDocuments({query: {type: 'sale'}});
    expect(items[0].date).toBe(new Date().toLocaleDateString('sv', {timeZone}));

    await phone.back();
    await openSetting(phone, /^Company/);
    await phone.fill('Company name', 'Harbour Foods');
    await phone.tap('Save');
    await expect
      .poll(async () => (await shop.owner.me()).company)
      .toMatchObject({name: 'Harbour Foods', timeZone});
  },
);

describe.each(PLATFORMS)('%s', platform => {
  test('the sign-in lies in the keychain alone, outlasts a restart with the drafts, and goes on signing out', async () => {
    const {phone} = await atTheCounter(server, platform);
    const [{password, accessible}] = keychain.values();
    const {refreshToken} = JSON.parse(password);
    expect(accessible).toMatch(/ThisDeviceOnly$/);
    expect(refreshToken).toBeTruthy();
    expect([...phone.stored.values()].join()).not.toContain(refreshToken);

    await phone.tap('Sale');
    await phone.scanByHand(BEANS);
    await phone.see('$10.00');
    await expect
      .poll(() => [...phone.stored.values()].join())
      .toContain('Beans');
    phone.restart();
    await phone.see(/^1 draft/);

    await openSetting(phone, /^Sign out/);
    await phone.see('Sign out?');
    await phone.tap('Sign out');
    await phone.see('Send me a code');
    expect(keychain.size).toBe(0);
  });

  test('a slip goes to the share sheet as text and an export as a file, and closing the sheet is no failure', async () => {
    const {phone} = await atTheCounter(server, platform);
    const shared = () => shareSheet.shared;
    Object.assign(shareSheet, {cancels: true, shared: []});
    await phone.tap('Sale');
    await phone.scanByHand(BEANS);
    await phone.see('$10.00');
    await phone.tap('Post');
    await phone.see(/^Posted as/);
    const before = phone.texts();
    await phone.tap('Share');
    expect(before).toEqual(expect.arrayContaining(phone.texts()));

    shareSheet.cancels = false;
    await phone.tap('Share');
    await expect.poll(shared).toHaveLength(1);
    expect(shared()[0].message).toMatch(/Beans\n 1 each \S 10\.00/);

    await phone.tap('Back');
    await openSetting(phone, /^Export/);
    await phone.tap(en.imports.export.csv);
    await phone.tap(/^Products ./);
    await expect.poll(shared).toHaveLength(2);
    const {urls, url = urls[0], type} = shared()[1];
    expect(type).toMatch(/^text\/csv/);
    expect(Buffer.from(disk.get(url)).toString()).toContain(BEANS);
  });

  test('a picked file is imported and its copy removed, after a pick that was cancelled', async () => {
    const {shop, phone} = await atTheCounter(server, platform);
    disk.clear();
    await openSetting(phone, /^Import products/);
    drive.choice = null;
    const before = phone.texts();
    await phone.tap(en.imports.choose);
    expect(phone.texts()).toEqual(before);

    drive.choice = {
      name: 'Prices.csv',
      bytes: new TextEncoder().encode(
        'Name,Retail price\nAzúcar 糖,1.50\nSalt,0.80\n',
      ),
    };
    await phone.tap(en.imports.choose);
    await phone.tap('Import 2 products');
    await phone.see('2 products imported');
    const {items} = await shop.owner.listProducts({query: {q: '糖'}});
    expect(items).toMatchObject([{name: 'Azúcar 糖', retailPrice: '1.50'}]);
    expect(disk.size).toBe(0);
  });
});
