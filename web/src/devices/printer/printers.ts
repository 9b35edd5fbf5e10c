import {
  PrinterFailure,
  type BrowserPrinters,
  type Printer,
} from '@stockslip/app/src/devices/printer';
import {createSender} from '@stockslip/app/src/devices/printing/sender';
import {
  plainTimer,
  waitingBy,
} from '@stockslip/app/src/devices/printing/waiting';
import {createBluetoothLink} from './bluetoothLink';
import type {ChosenLink} from './link';
import {createSerialLink} from './serialLink';

/** Many browsers have neither API, and none has them on plain HTTP. */
export function createPrinters({
  bluetooth,
  serial,
}: Partial<Navigator>): BrowserPrinters {
  const links: Partial<Record<Printer['link'], ChosenLink>> = {
    ble: bluetooth && createBluetoothLink(bluetooth),
    serial: serial && createSerialLink(serial),
  };
  const {transport} = createSender(links, waitingBy(plainTimer));

  return {
    ...transport,
    kind: 'browser',
    links: (['ble', 'serial'] as const).filter(link => links[link]),

    async choose(link) {
      try {
        const chosen = await links[link]?.choose();
        return chosen ? {...chosen, link} : null;
      } catch (error) {
        if ((error as DOMException).name === 'NotFoundError') return null;
        throw new PrinterFailure('chooser_failed', error);
      }
    },

    remembers: async ({link, id}) =>
      (await links[link]?.remembers(id).catch(() => false)) ?? false,

    async printInDialog(pages) {
      const {printInDialog} = await import('./printDialog');
      await printInDialog(pages);
    },
  };
}
