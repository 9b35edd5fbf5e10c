import {base64} from '@scure/base';
import Bluetooth, {
  type BluetoothNativeDevice,
} from 'react-native-bluetooth-classic';
import type {Printer} from '../../printer';
import type {BluetoothLink} from './link';
import {pause} from './waiting';

/** Android's search takes about 12 s, but never reports its end if the app is paused meanwhile. */
const LONGEST_SEARCH_MS = 14_000;

const isClassic = ({type}: BluetoothNativeDevice) => type !== 'LOW_ENERGY';

const asPrinter = (device: BluetoothNativeDevice): Printer => ({
  id: device.address,
  name: device.name,
  link: isClassic(device) ? 'classic' : 'ble',
});

const paired = async () => (await Bluetooth.getBondedDevices()).map(asPrinter);

const isPaired = async (id: string) =>
  (await paired()).some(printer => printer.id === id);

/** Android only. */
export const classicLink: BluetoothLink = {
  async state() {
    if (!(await Bluetooth.isBluetoothAvailable())) return 'unsupported';
    return (await Bluetooth.isBluetoothEnabled()) ? 'on' : 'off';
  },

  enable: () => Bluetooth.requestBluetoothEnabled(),

  paired,

  async scan(onFound, signal) {
    const discoveries = Bluetooth.onDeviceDiscovered(({device}) => {
      if (isClassic(device)) onFound(asPrinter(device));
    });
    try {
      await Promise.race([
        Bluetooth.startDiscovery(),
        pause(LONGEST_SEARCH_MS, signal),
      ]);
    } finally {
      discoveries.remove();
      await Bluetooth.cancelDiscovery();
    }
  },

  async pair(id) {
    // pairDevice waits for any bond to change, and resolves whichever way it went.
    if (await isPaired(id)) return;
    await Bluetooth.pairDevice(id);
    if (!(await isPaired(id))) throw new Error('The pairing was refused.');
  },

  async connect(id) {
    await Bluetooth.connectToDevice(id, {connectionType: 'binary'});
    return {
      write: bytes =>
        Bluetooth.writeToDevice(id, base64.encode(bytes), 'base64'),
      async read() {
        // Android breaks its base 64 into lines.
        const lines = await Bluetooth.readFromDevice(id);
        return [...base64.decode(lines.replace(/\s/g, ''))];
      },
    };
  },

  disconnect: id => Bluetooth.disconnectFromDevice(id),
};
