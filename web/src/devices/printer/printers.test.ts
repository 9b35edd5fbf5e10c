import {sendCopies} from '@stockslip/app/src/printing/sendCopies';
import {pageBytes} from '@stockslip/core/slips/escpos';
import {typeset} from '@stockslip/core/slips/typeset';
import {afterEach, beforeEach, describe, expect, test, vi} from 'vitest';
import {decode} from '../../../../dev/printer/decoder';
import {
  aPrinter,
  fakeBluetooth,
  fakeSerial,
} from '../../../../test/fakes/webPrinter';
import {createPrinters} from './printers';

vi.mock('react-native', () => import('../../../../test/fakes/reactNative'));

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const SLIP = pageBytes(
  typeset(
    [
      {kind: 'row', label: 'Café 茶', value: '9.50'},
      {kind: 'qr', data: 'STOCKSLIP:2'},
    ],
    {width: 58, charset: 'gbk', currency: 'USD'},
  ),
  {cut: true},
);

/** A newly loaded page, whose user has just tapped and will pick the first printer. */
function browser(devices, options?) {
  const user = {activation: {isActive: true}, picks: devices[0]};
  const printers = createPrinters({
    bluetooth: fakeBluetooth(devices, user, options),
    serial: fakeSerial(devices, user),
  });
  return {user, printers};
}

/** The result or the failure's reason, before an idle printer is let go. */
async function outcome(work) {
  const settled = work.catch(failure => failure.reason);
  await vi.advanceTimersByTimeAsync(4000);
  return settled;
}

describe.each(['ble', 'serial'])('by %s', link => {
  async function chosen() {
    const device = aPrinter();
    const {printers} = browser([device]);
    const printer = await printers.choose(link);
    await printers.pair(printer);
    const print = copies =>
      outcome(
        sendCopies(Array(copies).fill(SLIP), bytes =>
          printers.send(printer, bytes),
        ),
      );
    return {device, print};
  }

  test('a slip arrives whole and paced, and the printer is let go', async () => {
    const {device, print} = await chosen();
    let early;
    setTimeout(() => (early = device.received[0].length), 100);
    expect(await print(1)).toEqual({sent: 1});
    expect(early).toBe(256);
    expect(device.received).toEqual([[...SLIP]]);

    const {lines, cut} = decode(Uint8Array.from(device.received[0]), 'gb18030');
    expect(lines[0].cells.map(cell => cell.character).join('')).toMatch(
      /^Café 茶 +9\.50$/,
    );
    expect([lines[1].kind, cut]).toEqual(['image', true]);

    expect(device.connected).toBe(true);
    await vi.advanceTimersByTimeAsync(10_000);
    expect(device.connected).toBe(false);
    expect(await print(1)).toEqual({sent: 1});
  });

  test('a connection that drops in the second copy has only that copy sent again', async () => {
    const {device, print} = await chosen();
    device.dropsAfter = SLIP.length + 300;
    expect(await print(2)).toEqual({sent: 2});
    expect(device.received[0].length).toBeLessThan(2 * SLIP.length);
    expect(device.received.slice(1)).toEqual([[...SLIP]]);
  });

  test('a printer that is switched off or out of paper says so, and prints once that is mended', async () => {
    const {device, print} = await chosen();
    device.on = false;
    device.drop();
    expect(await print(1)).toEqual({sent: 0, failure: 'unreachable'});
    Object.assign(device, {on: true, hasPaper: false});
    expect(await print(1)).toEqual({sent: 0, failure: 'paper_out'});
    device.hasPaper = true;
    expect(await print(1)).toEqual({sent: 1});
    expect(device.received.flat()).toEqual([...SLIP]);
  });

  test('a cancelled chooser is no failure, but one without a tap is', async () => {
    const {printers, user} = browser([]);
    expect(await printers.choose(link)).toBeNull();
    user.activation.isActive = false;
    expect(await outcome(printers.choose(link))).toBe('chooser_failed');
  });

  test('a printer is used after a reload where the browser remembers it', async () => {
    const device = aPrinter();
    const printer = await browser([device]).printers.choose(link);
    const {printers} = browser([device], {lasting: true});
    expect(await printers.remembers(printer)).toBe(true);
    await outcome(printers.send(printer, SLIP));
    expect(device.received).toEqual([[...SLIP]]);

    const chrome = browser([device]).printers;
    expect(await chrome.remembers(printer)).toBe(link === 'serial');
    expect(await createPrinters({}).remembers(printer)).toBe(false);
  });
});

test.each([
  [{write: true, writeWithoutResponse: true}, 100],
  [{writeWithoutResponse: true}, 20],
])('a characteristic with %o gets packets of %i', async (properties, size) => {
  const device = aPrinter({
    service: '0000ff00-0000-1000-8000-00805f9b34fb',
    characteristics: {'0000ff02-0000-1000-8000-00805f9b34fb': properties},
  });
  const {printers} = browser([device]);
  await outcome(printers.send(await printers.choose('ble'), SLIP));
  expect(device).toMatchObject({received: [[...SLIP]], largestWrite: size});
});

test('nothing is written to a gadget that is no printer', async () => {
  const watch = aPrinter({service: '0000180d-0000-1000-8000-00805f9b34fb'});
  const {printers} = browser([watch]);
  const chosen = await printers.choose('ble');
  expect(await outcome(printers.pair(chosen))).toBe('not_a_printer');
  expect(watch).toMatchObject({received: [[]], connected: false});
});

test('two ports that look alike are never guessed between', async () => {
  const devices = [aPrinter({on: false}), aPrinter()];
  const {printers, user} = browser(devices);
  const wrong = await printers.choose('serial');
  expect(await outcome(printers.pair(wrong))).toBe('pairing_failed');
  user.picks = devices[1];
  const right = await printers.choose('serial');
  expect(await browser(devices).printers.remembers(right)).toBe(false);

  await printers.pair(right);
  await vi.advanceTimersByTimeAsync(10_000);
  await outcome(browser(devices).printers.send(right, SLIP));
  expect(devices.map(({received}) => received.flat())).toEqual([[], [...SLIP]]);
});
