import {describe, expect, test} from 'vitest';
import {decode} from '../../dev/printer/decoder';
import {radio} from '../fakes/radio';
import {serverForFile} from '../support/serverForFile';
import {atTheCounter, openSetting} from './counter';
import {PLATFORMS} from './phone';

const server = serverForFile();

describe.each(PLATFORMS)('%s', platform => {
  test('the printer is let go after ten idle seconds, and sooner once forgotten', async () => {
    const {phone, printer} = await atTheCounter(server, platform);
    async function printTest() {
      await phone.tap('Test print');
      await phone.tap('Close');
    }
    async function secondsHeld() {
      await expect.poll(() => printer.connected).toBe(false);
      return (Date.now() - printer.lastByteAt) / 1000;
    }

    await openSetting(phone, /^Printer/);
    await phone.tap(/^Choose a printer/);
    await phone.tap(/^Counter printer/);
    await printTest();
    expect(await secondsHeld()).toBeGreaterThanOrEqual(10);

    await printTest();
    await phone.tap('More actions');
    await phone.tap('Forget this printer');
    expect(await secondsHeld()).toBeLessThan(10);
    expect(printer.cutShort).toBe(false);
  });

  test('a hand-over of 20 lines keeps the screen awake, and is finished if the phone is locked anyway', async () => {
    const {shop, phone, printer} = await atTheCounter(server, platform);
    const codes = Array.from({length: 20}, (_, index) => `ZN-${100 + index}`);
    for (const code of codes)
      await shop.addProduct(`Zinc nails ${code}`, {code, retailPrice: '1'});
    await phone.tap('Sale');
    await phone.fill('Add a product', codes.at(-1));
    await phone.tap(/^Zinc nails/);
    await phone.scanByHand(...codes.slice(0, -1));
    await phone.see('$20.00');
    await phone.tap('More actions');
    await phone.tap('Hand over');
    await phone.see(/Your copy is locked/);
    await phone.tap('Print');
    await phone.tap(/^Choose a printer/);
    await phone.tap(/^Counter printer/);
    await phone.tap('Print');

    await expect.poll(() => printer.received.length).toBeGreaterThan(0);
    expect(phone.system.keptAwake).toContain('printing');
    phone.lock();
    const whenLocked = printer.received.length;
    await expect.poll(() => printer.connected).toBe(false);

    expect(printer.received.length).toBeGreaterThan(whenLocked);
    expect(printer.received.length).toBeLessThan(20_000);
    expect(printer.cutShort).toBe(false);
    const {lines} = decode(Uint8Array.from(printer.received));
    expect(lines.map(({kind}) => kind)).toContain('image');
    expect(phone.system.keptAwake).not.toContain('printing');
  });
});

test('Android 11 with Location off says so, and searches once it is on', async () => {
  const {phone} = await atTheCounter(server, 'android', {version: 30});
  radio.locationOn = false;
  await openSetting(phone, /^Printer/);
  await phone.tap(/^Choose a printer/);
  await phone.see(/Location has to be on/);
  radio.locationOn = true;
  await phone.tap('Search again');
  await phone.see('Counter printer');
});
