// The native halves of both Bluetooth libraries, over the fakes that the adapters' own tests use.
import ble from '../../fakes/bleManager';
import classic from '../../fakes/bluetoothClassic';
import {radio} from '../../fakes/radio';

const withCallback =
  method =>
  (...args) => {
    const done = args.pop();
    method(...args).then(result => done(null, result), done);
  };

const BleManager = {
  ...Object.fromEntries(
    Object.entries(ble).map(([name, method]) => [
      name,
      name.startsWith('on') ? method : withCallback(method),
    ]),
  ),
  checkState: done => ble.checkState().then(done),
  getConnectedPeripherals: withCallback(async () =>
    radio.devices.filter(device => device.connected),
  ),
};

export function createBluetooth(platform, emit) {
  if (platform === 'ios') return {BleManager};

  let discoveries;
  return {
    BleManager,
    RNBluetoothClassic: {
      ...classic,
      writeToDevice: (id, data) => classic.writeToDevice(id, data, 'base64'),
      addListener(name) {
        discoveries = classic.onDeviceDiscovered(event => emit(name, event));
      },
      removeListener: () => discoveries.remove(),
    },
  };
}
