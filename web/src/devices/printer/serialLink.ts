import {PrinterFailure} from '@stockslip/app/src/devices/printer';
import type {ChosenLink} from './link';

/** Only an RS-232 cable heeds it. */
const BAUD_RATE = 9600;

/** All that a page is told about a port. Two ports may well be alike in it. */
function kindOf(port: SerialPort) {
  const {usbVendorId, usbProductId, bluetoothServiceClassId} = port.getInfo();
  return `${[usbVendorId, usbProductId, bluetoothServiceClassId].join(':')}/`;
}

async function openChannel(port: SerialPort) {
  await port.open({baudRate: BAUD_RATE});
  const reader = port.readable!.getReader();
  const writer = port.writable!.getWriter();
  const unread: number[] = [];

  async function listen() {
    for (let next; !(next = await reader.read()).done;)
      unread.push(...next.value);
  }

  const channel = {
    broken: false,
    write: (bytes: Uint8Array) => writer.write(bytes),
    read: async () => unread.splice(0),
    async close() {
      // A port does not close while either of its streams is locked.
      reader.releaseLock();
      writer.releaseLock();
      await port.close();
    },
  };
  listen().catch(() => (channel.broken = true));
  return channel;
}

/** Printers on USB or a serial cable, and Bluetooth Classic ones that the system has paired. */
export function createSerialLink(serial: Serial): ChosenLink {
  const ids = new WeakMap<SerialPort, string>();
  const channels = new Map<string, Awaited<ReturnType<typeof openChannel>>>();

  const portsLike = async (id: string) =>
    (await serial.getPorts()).filter(port => id.startsWith(kindOf(port)));

  /** After a reload, a port can be known only by being the one of its kind. */
  async function portOf(id: string) {
    const alike = await portsLike(id);
    if (alike.length === 1 && !ids.has(alike[0]!)) ids.set(alike[0]!, id);
    return alike.find(port => ids.get(port) === id);
  }

  async function disconnect(id: string) {
    const channel = channels.get(id);
    channels.delete(id);
    await channel?.close();
  }

  async function connect(id: string) {
    const open = channels.get(id);
    if (open && !open.broken) return open;
    await disconnect(id);

    const port = await portOf(id);
    if (!port) throw new PrinterFailure('unreachable');
    const channel = await openChannel(port);
    channels.set(id, channel);
    return channel;
  }

  return {
    async choose() {
      const port = await serial.requestPort();
      const id = ids.get(port) ?? kindOf(port) + crypto.randomUUID();
      ids.set(port, id);
      return {id, name: ''};
    },
    remembers: async id => Boolean(await portOf(id)),
    async pair(id) {
      await connect(id);
      // So that it is the one of its kind.
      for (const port of await portsLike(id))
        if (ids.get(port) !== id) await port.forget();
    },
    connect,
    disconnect,
  };
}
