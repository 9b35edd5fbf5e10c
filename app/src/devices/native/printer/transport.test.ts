import {afterEach, beforeEach, describe, expect, test, vi} from 'vitest';
import {power} from '../../../../../test/fakes/power';
import {aDevice, radio, resetRadio} from '../../../../../test/fakes/radio';
import {Linking, moveAppTo, runOn} from '../../../../../test/fakes/reactNative';
import {createBleLink} from './ble';
import {classicLink} from './classic';
import {createPrinterTransport} from './transport';

vi.mock('react-native', () => import('../../../../../test/fakes/reactNative'));
vi.mock(
  'react-native-ble-manager',
  () => import('../../../../../test/fakes/bleManager'),
);
vi.mock(
  'react-native-bluetooth-classic',
  () => import('../../../../../test/fakes/bluetoothClassic'),
);
vi.mock(
  'react-native-background-timer',
  () => import('../../../../../test/fakes/power'),
);
vi.mock('expo-keep-awake', () => import('../../../../../test/fakes/power'));

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const SLIP = Uint8Array.from({length: 1000}, (_, at) => at % 256);

const channel = (service, characteristic, ...properties) => ({
  service,
  characteristic,
  properties: Object.fromEntries(properties.map(name => [name, name])),
});
const classic = traits =>
  aDevice({id: 'classic', link: 'classic', type: 'CLASSIC', ...traits});
const ble = traits =>
  aDevice({
    id: 'ble',
    link: 'ble',
    type: 'LOW_ENERGY',
    characteristics: [
      channel('18F0', '2AF1', 'Write', 'WriteWithoutResponse'),
      channel('18F0', '2AF0', 'Notify'),
    ],
    ...traits,
  });

function phone(system, ...devices) {
  runOn(system);
  moveAppTo('active');
  resetRadio(...devices);
  return createPrinterTransport({
    classic: system === 'android' ? classicLink : undefined,
    ble: createBleLink(),
  });
}

/** Lets all the time pass, and gives the result or the failure's reason. */
async function outcome(work) {
  const settled = work.then(
    result => result ?? 'done',
    failure => failure.reason,
  );
  await vi.runAllTimersAsync();
  return settled;
}

/** Lets only as much time pass as the work takes. */
async function finish(work) {
  let done = false;
  void work.then(() => (done = true));
  while (!done) await vi.advanceTimersByTimeAsync(25);
}

async function found(transport) {
  const printers = [];
  const report = ({id, link}) => printers.push(`${id} by ${link}`);
  expect(
    await outcome(transport.scan(report, new AbortController().signal)),
  ).toBe('done');
  return printers;
}

describe.each([
  ['Classic', 'android', classic],
  ['BLE', 'android', ble],
  ['BLE', 'ios', ble],
])('%s on %s', (_link, system, aPrinter) => {
  test('every byte arrives as it is', async () => {
    const printer = aPrinter();
    expect(await outcome(phone(system, printer).send(printer, SLIP))).toBe(
      'done',
    );
    expect(printer.received).toEqual([...SLIP]);
  });

  test('the printer is kept between slips, and let go after 10 idle seconds', async () => {
    const printer = aPrinter();
    const transport = phone(system, printer);
    for (let slip = 0; slip < 3; slip++) {
      await finish(transport.send(printer, SLIP));
      await vi.advanceTimersByTimeAsync(9500);
      expect([printer.connected, power.keptRunning]).toEqual([true, true]);
    }
    await vi.advanceTimersByTimeAsync(1000);
    expect([printer.connected, power.keptRunning]).toEqual([false, false]);

    expect(await outcome(transport.send(printer, SLIP))).toBe('done');
    expect(printer.received).toHaveLength(4 * SLIP.length);
    expect(printer.cutShort).toBe(false);
  });

  describe.each([
    ['going to the background', () => moveAppTo('background')],
    ['Forget', transport => transport.release()],
  ])('%s lets go sooner, and the slip is whole', (_cause, leave) => {
    test.each(['during', 'after'])('%s it', async moment => {
      const printer = aPrinter();
      const transport = phone(system, printer);
      const long = new Uint8Array(30_000).fill(7);
      const sending = transport.send(printer, long);
      await (moment === 'during'
        ? vi.advanceTimersByTimeAsync(1000)
        : finish(sending));
      leave(transport);
      await finish(sending);
      await vi.advanceTimersByTimeAsync(5100);
      expect(printer.received).toHaveLength(long.length);
      expect([printer.connected, printer.cutShort]).toEqual([false, false]);
    });
  });

  test('a printer that was only paired is let go too', async () => {
    const printer = aPrinter();
    expect(await outcome(phone(system, printer).pair(printer))).toBe('done');
    expect([printer.connected, power.keptRunning]).toEqual([false, false]);
  });

  test('the screen stays awake for as long as a slip is being sent', async () => {
    const printer = aPrinter({stallsAt: 300});
    const sending = phone(system, printer).send(printer, SLIP);
    await vi.advanceTimersByTimeAsync(2000);
    expect(power.screenTags.size).toBe(1);
    await outcome(sending);
    expect(power.screenTags.size).toBe(0);
  });

  test('a printer with no paper is sent nothing until it has some', async () => {
    const printer = aPrinter({paperByte: 0x72});
    const transport = phone(system, printer);
    expect(await outcome(transport.send(printer, SLIP))).toBe('paper_out');
    expect(printer.received).toEqual([]);
    printer.paperByte = 0x12;
    expect(await outcome(transport.send(printer, SLIP))).toBe('done');
    expect(printer.received).toEqual([...SLIP]);
  });

  test('paper that runs out during a slip is reported', async () => {
    const printer = aPrinter({paperByte: 0x12});
    const sending = phone(system, printer).send(printer, new Uint8Array(9000));
    setTimeout(() => (printer.paperByte = 0x7e), 2000);
    expect(await outcome(sending)).toBe('paper_out');
  });

  test.each([
    ['paper that is only low', 0x1e],
    ['a byte that is no answer', 0xff],
  ])('%s stops nothing', async (_what, paperByte) => {
    const printer = aPrinter({paperByte});
    expect(await outcome(phone(system, printer).send(printer, SLIP))).toBe(
      'done',
    );
  });

  test('only the first slip waits for a printer that never answers', async () => {
    const printer = aPrinter();
    const transport = phone(system, printer);
    await finish(transport.send(printer, SLIP));
    const next = transport.send(printer, SLIP);
    await vi.advanceTimersByTimeAsync(0);
    expect(printer.received.length).toBeGreaterThan(SLIP.length);
    await outcome(next);
  });

  test('two slips sent at once do not mix', async () => {
    const printer = aPrinter();
    const transport = phone(system, printer);
    const other = new Uint8Array(600).fill(7);
    await outcome(
      Promise.all([SLIP, other].map(slip => transport.send(printer, slip))),
    );
    expect(printer.received).toEqual([...SLIP, ...other]);
  });

  test.each([
    ['never answers', {answers: false}, 'unreachable'],
    ['stops taking bytes', {stallsAt: 300}, 'send_failed'],
  ])('a printer that %s is given up on', async (_fault, traits, reason) => {
    const printer = aPrinter(traits);
    expect(await outcome(phone(system, printer).send(printer, SLIP))).toBe(
      reason,
    );
  });

  test('after a broken connection, the next slip connects afresh', async () => {
    const printer = aPrinter({dropsAt: 0});
    const transport = phone(system, printer);
    expect(await outcome(transport.send(printer, SLIP))).toBe('send_failed');
    expect(await outcome(transport.send(printer, SLIP))).toBe('done');
    expect(printer.received).toEqual([...SLIP]);
  });

  test('Bluetooth going off is named as the cause, during a slip or before it', async () => {
    const printer = aPrinter();
    const transport = phone(system, printer);
    await outcome(transport.state());
    setTimeout(() => (radio.on = false), 550);
    expect(await outcome(transport.send(printer, SLIP))).toBe('bluetooth_off');
    expect(printer.received).not.toEqual([]);
    expect(await outcome(transport.send(printer, SLIP))).toBe('bluetooth_off');
  });

  test('an aborted search ends at once and leaves nothing running', async () => {
    const search = new AbortController();
    const ended = phone(system, aPrinter()).scan(() => {}, search.signal);
    await vi.advanceTimersByTimeAsync(1000);
    search.abort();
    await ended;
    expect([radio.searching.size, radio.listeners.size]).toEqual([0, 0]);
  });
});

describe('searching', () => {
  const inRange = () => [
    classic(),
    ble(),
    classic({id: 'dual', type: 'DUAL'}),
    ble({id: 'beacon', name: undefined}),
  ];

  test('Android lists each device once, as Classic where it can', async () => {
    expect(await found(phone('android', ...inRange()))).toEqual([
      'classic by classic',
      'dual by classic',
      'ble by ble',
    ]);
  });

  test('iOS lists what speaks BLE', async () => {
    expect(await found(phone('ios', ...inRange()))).toEqual([
      'ble by ble',
      'dual by ble',
    ]);
  });

  test('ends although the app was paused meanwhile', async () => {
    const transport = phone('android', classic());
    radio.appPaused = true;
    expect(await found(transport)).toEqual(['classic by classic']);
  });
});

describe('pairing', () => {
  test('a Classic printer is paired, and pairing it again does not wait', async () => {
    const printer = classic();
    const transport = phone('android', printer);
    expect(await outcome(transport.pair(printer))).toBe('done');
    expect(await outcome(transport.pair(printer))).toBe('done');
    expect(await outcome(transport.paired())).toEqual([
      {id: 'classic', name: 'Counter printer', link: 'classic'},
    ]);
  });

  test('a wrong PIN fails, though the library resolves', async () => {
    const printer = classic();
    const transport = phone('android', printer);
    radio.userAgrees = false;
    expect(await outcome(transport.pair(printer))).toBe('pairing_failed');
  });

  test('a gadget with no known print channel is refused and let go', async () => {
    const gadget = ble({characteristics: [channel('ae30', 'ae01', 'Write')]});
    expect(await outcome(phone('ios', gadget).pair(gadget))).toBe(
      'not_a_printer',
    );
    expect(gadget.connected).toBe(false);
  });
});

describe('writing over BLE', () => {
  test.each(['android', 'ios'])(
    '%s uses acknowledged packets as large as the printer takes',
    async system => {
      const printer = ble({mtu: 64});
      await outcome(phone(system, printer).send(printer, SLIP));
      expect(printer.lastWrite).toEqual({property: 'Write', maxByteSize: 61});
    },
  );

  test('a channel with long ids and no acknowledgement works too', async () => {
    const long = id => `0000${id}-0000-1000-8000-00805F9B34FB`;
    const printer = ble({
      characteristics: [
        channel(long('FF00'), long('FF02'), 'WriteWithoutResponse'),
      ],
    });
    await outcome(phone('android', printer).send(printer, SLIP));
    expect(printer.received).toEqual([...SLIP]);
  });
});

describe('turning Bluetooth on', () => {
  test.each([true, false])(
    'Android tells whether the user agreed: %s',
    async userAgrees => {
      const transport = phone('android');
      Object.assign(radio, {on: false, userAgrees});
      expect(await outcome(transport.enable())).toBe(userAgrees);
    },
  );

  test('iOS opens Settings', async () => {
    const transport = phone('ios');
    radio.on = false;
    expect(await outcome(transport.enable())).toBe(false);
    expect(Linking.openSettings).toHaveBeenCalledOnce();
  });
});
