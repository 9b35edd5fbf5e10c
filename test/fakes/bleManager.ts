// react-native-ble-manager, after index.ts, SwiftBleManager.swift and BleManager.java. It rejects with strings.
import {deliver, deviceAt, emit, hangUp, listen, never, radio} from './radio';
import {Platform} from './reactNative';

export const BleState = {
  Unknown: 'unknown',
  Resetting: 'resetting',
  Unsupported: 'unsupported',
  On: 'on',
};
export const BleScanMode = {LowLatency: 2};

const valueListeners = new Set();

const writing =
  property =>
  async (id, service, characteristic, data, maxByteSize = 20) => {
    const device = deviceAt(id);
    const channel = device.characteristics.find(
      offer =>
        offer.service === service && offer.characteristic === characteristic,
    );
    if (!device.connected || !radio.on) throw 'Device is not connected';
    if (!channel?.properties[property]) throw 'Write failed';
    if (!Array.isArray(data)) throw 'Expected an array';
    if (maxByteSize > (device.mtu ?? 23) - 3) throw 'Invalid attribute length';
    device.lastWrite = {property, maxByteSize};
    await deliver(device, data, 'Write failed');
    const value = device.unread.splice(0);
    if (device.notifying && value.length > 0)
      valueListeners.forEach(listener => listener({peripheral: id, value}));
  };

export default {
  async start() {
    radio.bleStartedAt = Date.now();
  },

  async checkState() {
    if (Platform.OS === 'ios') {
      if (radio.bleStartedAt === undefined) return never();
      if (Date.now() - radio.bleStartedAt < 250) return 'unknown';
    }
    return radio.on ? 'on' : 'off';
  },

  onDiscoverPeripheral: listen,

  // It resolves at once, and reports later.
  async scan() {
    if (radio.bleStartedAt === undefined || radio.searching.size) return;
    radio.searching.add('ble');
    for (const {id, name, type} of [...radio.devices, ...radio.devices]) {
      if (type === 'CLASSIC') continue;
      setTimeout(
        () => emit({id, name: null, advertising: {localName: name}}),
        500,
      );
    }
  },

  stopScan: async () => void radio.searching.delete('ble'),

  isPeripheralConnected: async id => deviceAt(id).connected,

  async connect(id) {
    if (!deviceAt(id).answers) return never();
    deviceAt(id).connected = true;
  },

  async disconnect(id) {
    hangUp(deviceAt(id));
  },

  async startNotification(id) {
    deviceAt(id).notifying = true;
  },

  onDidUpdateValueForCharacteristic(listener) {
    valueListeners.add(listener);
    return {remove: () => valueListeners.delete(listener)};
  },

  retrieveServices: async id => ({
    characteristics: deviceAt(id).characteristics,
  }),

  async requestMTU(id, mtu) {
    if (Platform.OS === 'ios') throw 'Not supported';
    if (!deviceAt(id).mtu) throw 'Error requesting MTU status = 4';
    return Math.min(mtu, deviceAt(id).mtu);
  },

  async getMaximumWriteValueLengthForWithoutResponse(id) {
    if (Platform.OS === 'android') throw 'Not implemented';
    return (deviceAt(id).mtu ?? 23) - 3;
  },

  write: writing('Write'),
  writeWithoutResponse: writing('WriteWithoutResponse'),
};
