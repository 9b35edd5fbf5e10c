/** The phone's Bluetooth and what is in range, shared by the fakes of both libraries. */
export const radio = {};

export function resetRadio(...devices) {
  Object.assign(radio, {
    on: true,
    userAgrees: true,
    locationOn: true,
    appPaused: false,
    bleStartedAt: undefined,
    searching: new Set(),
    listeners: new Set(),
    devices,
  });
}

export const aDevice = traits => ({
  name: 'Counter printer',
  bonded: false,
  connected: false,
  /** False: a connection attempt is never answered. */
  answers: true,
  /** The link breaks, or a write hangs, once this many bytes have arrived. */
  dropsAt: Infinity,
  stallsAt: Infinity,
  /** Its answer to a request for the paper's status. Many printers give none. */
  paperByte: undefined,
  unread: [],
  received: [],
  /** The connection was closed while bytes may still have been on their way. */
  cutShort: false,
  ...traits,
});

export const deviceAt = id => radio.devices.find(device => device.id === id);

export const never = () => new Promise(() => {});

export function listen(listener) {
  radio.listeners.add(listener);
  return {remove: () => radio.listeners.delete(listener)};
}

export const emit = event =>
  radio.listeners.forEach(listener => listener(event));

export function deliver(device, bytes, failure) {
  if (device.received.length >= device.stallsAt) return never();
  if (device.received.length >= device.dropsAt) {
    device.dropsAt = Infinity;
    device.broken = true;
  }
  if (device.broken) throw failure;
  if (Buffer.from(bytes).toString('hex') === '100404') {
    if (device.paperByte) device.unread.push(device.paperByte);
  } else {
    device.received.push(...bytes);
    device.lastByteAt = Date.now();
  }
}

export function hangUp(device) {
  device.cutShort ||= Date.now() - device.lastByteAt < 2000;
  Object.assign(device, {
    connected: false,
    broken: false,
    notifying: false,
    unread: [],
  });
}
