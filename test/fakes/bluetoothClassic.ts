// react-native-bluetooth-classic, after BluetoothModule.js and RNBluetoothClassicModule.java.
import {deliver, deviceAt, emit, hangUp, listen, never, radio} from './radio';

const failure = code => Object.assign(new Error(code), {code});

function requireOn() {
  if (!radio.on) throw failure('BLUETOOTH_NOT_ENABLED');
}

function connection(address) {
  requireOn();
  if (!deviceAt(address).connected) throw failure('NOT_CURRENTLY_CONNECTED');
  return deviceAt(address);
}

const described = ({id, name, bonded, type}) => ({
  address: id,
  name: name ?? id,
  bonded,
  type,
});

export default {
  isBluetoothAvailable: async () => true,
  isBluetoothEnabled: async () => radio.on,

  async requestBluetoothEnabled() {
    if (!radio.userAgrees) throw new Error('User did not enable Bluetooth');
    return (radio.on = true);
  },

  async getBondedDevices() {
    requireOn();
    return radio.devices.filter(device => device.bonded).map(described);
  },

  onDeviceDiscovered: listen,

  async startDiscovery() {
    requireOn();
    if (radio.searching.size) throw failure('BLUETOOTH_IN_DISCOVERY');
    // As patched. Before Android 12, the system refuses a search while Location is off.
    if (!radio.locationOn) throw failure('DISCOVERY_FAILED');
    radio.searching.add('classic');
    const found = radio.devices.map(described);
    [...found, ...found].forEach(device => emit({device}));
    await new Promise(resolve => setTimeout(resolve, 12_000));
    return radio.appPaused ? never() : found;
  },

  async cancelDiscovery() {
    requireOn();
    return radio.searching.delete('classic');
  },

  async pairDevice(address) {
    requireOn();
    const device = deviceAt(address);
    if (device.bonded) return never();
    device.bonded = radio.userAgrees;
    return described(device);
  },

  // A connection that has broken is handed out again until it is closed.
  async connectToDevice(address) {
    requireOn();
    const device = deviceAt(address);
    if (!device.answers) return never();
    device.connected = true;
    return described(device);
  },

  async writeToDevice(address, message, encoding) {
    await deliver(
      connection(address),
      Buffer.from(message, encoding),
      failure('WRITE_FAILED'),
    );
    return true;
  },

  async readFromDevice(address) {
    const unread = Buffer.from(connection(address).unread.splice(0));
    return unread.length > 0 ? `${unread.toString('base64')}\n` : '';
  },

  async disconnectFromDevice(address) {
    hangUp(connection(address));
    return true;
  },
};
