import {expect, test} from 'vitest';
import {decode, textOf} from '../../dev/printer/decoder';
import {serverForFile} from '../support/serverForFile';
import {atTheCounter, MILK} from './counter';
import {openPhone, PLATFORMS} from './phone';

const server = serverForFile();

test.each(PLATFORMS)('%s: from sign-in to a printed sale', async platform => {
  const {shop, phone, printer} = await atTheCounter(server, platform);
  await phone.tap('Sale');
  await phone.tap('Scan');
  await phone.show(MILK);
  await phone.tap('Increase Oat milk');
  await phone.tap('Post');
  await phone.see(/^Posted as/);
  await phone.tap('Print');
  await phone.tap(/^Counter printer/);
  await phone.see('Sent to Counter printer');

  const {items} = await shop.owner.listDocuments({query: {type: 'sale'}});
  expect(items).toMatchObject([{total: '4.20'}]);
  const slip = textOf(decode(Uint8Array.from(printer.received)));
  expect(slip).toContain(items[0].number);
  expect(slip).toMatch(/Oat milk\n 2 each x 2\.10 +4\.20/);
});

test('a translation key on the screen counts as a fault', async () => {
  const {shop, phone} = await atTheCounter(server, 'android');
  await phone.tap('Stock');
  await shop.addProduct('editor.addProduct');
  await phone.see('editor.addProduct');
  expect([...phone.system.faults]).toEqual([
    'A raw translation key: editor.addProduct',
  ]);
  phone.system.faults.clear();
});

test('so does an error, even one that the app recovers from', async () => {
  const phone = openPhone('android', {locale: 'en-not a region'});
  await phone.see('This screen stopped working');
  expect([...phone.system.faults].join()).toContain('RangeError');
  phone.system.faults.clear();
});
