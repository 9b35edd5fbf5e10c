import {Linking, Platform} from 'react-native';
import Ble, {BleScanMode, BleState} from 'react-native-ble-manager';
import {PrinterFailure} from '../../printer';
import {
  findPrintChannel,
  LARGEST_PACKET,
  SMALLEST_PACKET,
} from '../../printing/bleChannel';
import type {Channel} from '../../printing/link';
import type {BluetoothLink} from './link';
import {pause} from './waiting';

const SEARCH_MS = 8000;
const STATE_POLL_MS = 100;
const MOST_STATE_POLLS = 30;

const PACKET_HEADER = 3;

async function packetSize(id: string) {
  const offered =
    Platform.OS === 'android'
      ? Ble.requestMTU(id, LARGEST_PACKET + PACKET_HEADER).then(
          mtu => mtu - PACKET_HEADER,
        )
      : Ble.getMaximumWriteValueLengthForWithoutResponse(id);
  return Math.min(await offered.catch(() => SMALLEST_PACKET), LARGEST_PACKET);
}

async function openChannel(id: string) {
  await Ble.connect(id);
  const {characteristics = []} = await Ble.retrieveServices(id);
  const {print, status} = findPrintChannel(characteristics) ?? {};
  if (!print) throw new PrinterFailure('not_a_printer');

  const {service, characteristic, properties} = print;
  const size = await packetSize(id);
  // Only acknowledged writes let a slow printer hold the phone back.
  const method = properties.Write ? 'write' : 'writeWithoutResponse';

  // A printer that will not report its status can still print.
  if (status)
    await Ble.startNotification(
      id,
      status.service,
      status.characteristic,
    ).catch(() => {});
  const unread: number[] = [];
  const reports = Ble.onDidUpdateValueForCharacteristic(
    ({peripheral, value}) => {
      if (peripheral.toLowerCase() === id.toLowerCase()) unread.push(...value);
    },
  );

  return {
    write: (bytes: Uint8Array) =>
      Ble[method](id, service, characteristic, [...bytes], size),
    read: async () => unread.splice(0),
    close: () => reports.remove(),
  };
}

export function createBleLink(): BluetoothLink {
  // Not at launch, since starting is what makes iOS ask for the permission.
  let started: Promise<void> | undefined;
  const start = () => (started ??= Ble.start({showAlert: false}));

  const channels = new Map<string, Channel & {close(): void}>();

  function close(id: string) {
    channels.get(id)?.close();
    channels.delete(id);
  }

  async function connect(id: string) {
    await start();
    const open = (await Ble.isPeripheralConnected(id)) && channels.get(id);
    if (open) return open;
    close(id);
    const channel = await openChannel(id);
    channels.set(id, channel);
    return channel;
  }

  return {
    async state() {
      await start();
      for (let poll = 0; poll < MOST_STATE_POLLS; poll++) {
        const state = await Ble.checkState();
        if (state === BleState.On) return 'on';
        if (state === BleState.Unsupported) return 'unsupported';
        // iOS says "unknown" for a moment after starting.
        if (state !== BleState.Unknown && state !== BleState.Resetting) break;
        await pause(STATE_POLL_MS);
      }
      return 'off';
    },

    // iOS lets no app turn Bluetooth on.
    async enable() {
      await Linking.openSettings();
      return false;
    },

    paired: async () => [],

    async scan(onFound, signal) {
      await start();
      const discoveries = Ble.onDiscoverPeripheral(device => {
        // Printers have names; the nameless are beacons and passing phones.
        const name = device.name || device.advertising.localName;
        if (name) onFound({id: device.id, name, link: 'ble'});
      });
      try {
        // Unfiltered, since many printers do not advertise their service.
        await Ble.scan({scanMode: BleScanMode.LowLatency});
        await pause(SEARCH_MS, signal);
      } finally {
        discoveries.remove();
        await Ble.stopScan();
      }
    },

    // These printers need no bond. Connecting shows whether it is one.
    pair: connect,

    connect,

    disconnect(id) {
      close(id);
      return Ble.disconnect(id);
    },
  };
}
