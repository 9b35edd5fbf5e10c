import {setTimeout as sleep} from 'node:timers/promises';
import {describe, expect, test} from 'vitest';
import {en} from '../../app/src/locales/en';
import {serverForFile} from '../support/serverForFile';
import {atTheCounter, BEANS, MILK} from './counter';
import {nativeParents} from './native/views';
import {PLATFORMS} from './phone';

const server = serverForFile();

describe.each(PLATFORMS)('%s', platform => {
  test('two labels that trade places before the camera count once each', async () => {
    const {phone} = await atTheCounter(server, platform);
    await phone.tap('Sale');
    await phone.tap('Scan');
    for (const code of [MILK, BEANS, MILK, BEANS]) await phone.show(code, 1200);
    await phone.see('$12.10');
    expect(phone.system.buzzes).toEqual(['accepted', 'accepted']);

    await sleep(1500);
    await phone.show(MILK);
    await phone.see('$14.20');

    // A carton's ITF code, by this system's name for it.
    expect((await phone.camera()).props.allowedBarcodeTypes).toContain(
      {android: 'itf', ios: 'interleaved-2of5'}[platform],
    );
  });

  test('a handheld scanner works in the editor, whatever was tapped last', async () => {
    const {phone} = await atTheCounter(server, platform);
    await phone.tap('Sale');
    await phone.scanByHand(BEANS);
    await phone.see('Beans');
    expect(phone.keyboardIsUp()).toBe(false);

    await phone.tap('Scan');
    const camera = await phone.camera();
    await phone.scanByHand(BEANS, BEANS, MILK, BEANS);
    await phone.see('$42.10');
    expect((await phone.camera()).tag).toBe(camera.tag);

    // Android's camera reads nothing more once it has left the window.
    const parents = nativeParents(camera);
    await phone.fill('Add a product', 'oat');
    await sleep(300);
    expect(nativeParents(camera)).toEqual(parents);
    expect(phone.keyboardIsUp()).toBe(true);
    await phone.tap(/^Oat milk In stock/);
    await phone.scanByHand(BEANS);
    await phone.see('$54.20');
    expect(phone.keyboardIsUp()).toBe(false);

    await phone.tap(/^Customer/);
    await phone.fill(en.partners.search, 'harb');
    await phone.tap(/Harbour Café/);
    await phone.scanByHand(BEANS);
    await phone.see('$64.20');
  });

  test('and in an inspection, on the Stock tab and in a scanning sheet, but never under a sheet or another screen', async () => {
    const {phone} = await atTheCounter(server, platform);
    await phone.tap('Sale');
    await phone.scanByHand(BEANS, BEANS, BEANS);
    await phone.see('$30.00');
    await phone.tap('More actions');
    await expect(phone.scanByHand(BEANS)).rejects.toThrow('No field');
    await phone.tap('Inspect');
    await phone.scanByHand(BEANS, BEANS);
    await phone.see('2 of 3 inspected');

    // A sheet's first field raises the keyboard.
    await phone.tap(/^Type the count/);
    await expect.poll(phone.keyboardIsUp).toBe(true);
    await phone.tap('Close');
    await phone.tap('Back');
    await phone.see('$30.00');
    await phone.tap('Back');

    await phone.tap('Stock');
    await phone.scanByHand(MILK);
    await phone.tap('Details');
    await phone.tap('Edit');
    await phone.tap('Scan');
    await phone.scanByHand('96385074');
    expect(await phone.read('Barcode')).toBe('96385074');
  });
});
