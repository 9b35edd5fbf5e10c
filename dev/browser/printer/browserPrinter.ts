import {
  PrinterFailure,
  type PhonePrinters,
  type Printer,
} from '@stockslip/app/src/devices/printer';
import {decode} from '../../printer/decoder';
import {switches} from '../switches';
import {tray} from './tray';

const COUNTER: Printer = {
  id: '02:00:00:00:00:01',
  name: 'Counter printer',
  link: 'classic',
};
const POCKET: Printer = {
  id: '02:00:00:00:00:02',
  name: 'Pocket printer',
  link: 'ble',
};

function obstacle() {
  if (switches.isOn('bluetoothOff')) return 'bluetooth_off';
  return switches.isOn('noPrinter') ? 'unreachable' : undefined;
}

function fault() {
  if (switches.isOn('paperOut')) return 'paper_out';
  return switches.isOn('sendFailure') ? 'send_failed' : undefined;
}

/** Two printers that decode the app's real bytes. In Chinese mode one reads GB18030, the other UTF-8. */
export const browserPrinter: PhonePrinters = {
  kind: 'phone',
  state: async () => (switches.isOn('bluetoothOff') ? 'off' : 'on'),

  async enable() {
    switches.set('bluetoothOff', false);
    return true;
  },

  paired: async () => (obstacle() ? [] : [COUNTER]),

  async scan(onFound) {
    const reason = obstacle();
    if (reason === 'bluetooth_off') throw new PrinterFailure(reason);
    if (!reason) [COUNTER, POCKET].forEach(printer => onFound(printer));
  },

  async pair() {
    const reason = obstacle();
    if (reason) throw new PrinterFailure(reason);
  },

  async send({id}, bytes) {
    const reason = obstacle() ?? fault();
    if (reason) {
      tray.countFailure();
      throw new PrinterFailure(reason);
    }
    try {
      tray.add(decode(bytes, id === POCKET.id ? 'utf-8' : 'gb18030'));
    } catch (error) {
      reportError(error);
      throw new PrinterFailure('send_failed', error);
    }
  },

  release() {},
};
