import {PrinterFailure} from '@stockslip/app/src/devices/printer';
import {
  findPrintChannel,
  LARGEST_PACKET,
  PRINT_SERVICES,
  SMALLEST_PACKET,
} from '@stockslip/app/src/devices/printing/bleChannel';
import type {Channel} from '@stockslip/app/src/devices/printing/link';
import type {ChosenLink} from './link';

/** Web Bluetooth rejects where it could give an empty list. */
const orNone = <T>(search: Promise<T[]>) =>
  search.catch((error: DOMException) => {
    if (error.name === 'NotFoundError') return [];
    throw error;
  });

async function offersOf(server: BluetoothRemoteGATTServer) {
  const offered = [];
  for (const service of await orNone(server.getPrimaryServices()))
    offered.push(...(await orNone(service.getCharacteristics())));

  return offered.map(remote => ({
    remote,
    service: remote.service.uuid,
    characteristic: remote.uuid,
    properties: {
      Write: remote.properties.write,
      WriteWithoutResponse: remote.properties.writeWithoutResponse,
      Notify: remote.properties.notify,
    },
  }));
}

async function openChannel(
  server: BluetoothRemoteGATTServer,
): Promise<Channel> {
  const found = findPrintChannel(await offersOf(await server.connect()));
  if (!found) throw new PrinterFailure('not_a_printer');
  const print = found.print.remote;
  const status = found.status?.remote;

  const unread: number[] = [];
  if (status) {
    status.oncharacteristicvaluechanged = () =>
      unread.push(...new Uint8Array(status.value!.buffer));
    // A printer that will not report its status can still print.
    await status.startNotifications().catch(() => {});
  }

  // A page is not told how much a packet holds. The system splits an acknowledged write, but may cut another short.
  const [method, size] = print.properties.write
    ? (['writeValueWithResponse', LARGEST_PACKET] as const)
    : (['writeValueWithoutResponse', SMALLEST_PACKET] as const);

  return {
    async write(bytes) {
      for (let at = 0; at < bytes.length; at += size)
        await print[method](bytes.slice(at, at + size));
    },
    read: async () => unread.splice(0),
  };
}

export function createBluetoothLink(bluetooth: Bluetooth): ChosenLink {
  const chosen = new Map<string, BluetoothDevice>();
  const channels = new Map<string, Channel>();

  // Few browsers have getDevices. The others forget every device when the page is closed.
  const deviceOf = async (id: string) =>
    chosen.get(id) ??
    (await bluetooth.getDevices?.())?.find(device => device.id === id);

  async function connect(id: string) {
    const server = (await deviceOf(id))?.gatt;
    if (!server) throw new PrinterFailure('unreachable');
    const channel =
      (server.connected && channels.get(id)) || (await openChannel(server));
    channels.set(id, channel);
    return channel;
  }

  return {
    async choose() {
      // Unfiltered, since many printers do not advertise their service.
      const device = await bluetooth.requestDevice({
        acceptAllDevices: true,
        optionalServices: PRINT_SERVICES,
      });
      chosen.set(device.id, device);
      return {id: device.id, name: device.name ?? ''};
    },
    remembers: async id => Boolean(await deviceOf(id)),
    pair: connect,
    connect,
    async disconnect(id) {
      channels.delete(id);
      (await deviceOf(id))?.gatt?.disconnect();
    },
  };
}
