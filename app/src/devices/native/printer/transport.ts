import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import BackgroundTimer from 'react-native-background-timer';
import {PrinterFailure, type PhonePrinters, type Printer} from '../../printer';
import {createSender, LIMIT_MS} from '../../printing/sender';
import type {BluetoothLink} from './link';
import {waiting, withTimeout} from './waiting';

interface Links {
  classic?: BluetoothLink;
  ble: BluetoothLink;
}

/** Android refuses both calls once the app has no window, and the slip should go on. */
function withScreenAwake(work: Promise<void>) {
  activateKeepAwakeAsync('printing').catch(() => {});
  return work.finally(
    () => void deactivateKeepAwake('printing').catch(() => {}),
  );
}

export function createPrinterTransport(links: Links): PhonePrinters {
  const radio = links.classic ?? links.ble;

  const state = () =>
    withTimeout(LIMIT_MS.answer, radio.state()).catch(
      () => 'unsupported' as const,
    );

  async function requireBluetooth() {
    if ((await state()) !== 'on') throw new PrinterFailure('bluetooth_off');
  }

  const {transport, attempt} = createSender(links, waiting, {
    requireLinkOn: requireBluetooth,
    whileSending: withScreenAwake,
    // Or the phone could put the app to sleep with the printer in its hands.
    onHolding: holding =>
      holding ? BackgroundTimer.start() : BackgroundTimer.stop(),
  });

  return {
    ...transport,
    kind: 'phone',
    state,

    enable: async () =>
      (await state()) === 'on' ||
      withTimeout(LIMIT_MS.prompt, radio.enable()).catch(() => false),

    paired: () => attempt('scan_failed', 'answer', radio.paired()),

    async scan(onFound, signal) {
      await requireBluetooth();
      const seen = new Set<string>();
      const report = (printer: Printer) => {
        if (seen.has(printer.id)) return;
        seen.add(printer.id);
        onFound(printer);
      };
      // Android cannot search both ways at once. A printer that speaks both is used as Classic.
      for (const link of [links.classic, links.ble]) {
        if (!link || signal.aborted) continue;
        await attempt('scan_failed', 'search', link.scan(report, signal));
      }
    },
  };
}
