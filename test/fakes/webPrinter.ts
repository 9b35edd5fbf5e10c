// Each function stands alone, so that its source can also be run in a page.

/** The printer at the other end. A test changes its fields to bring trouble about. */
export function aPrinter(traits = {}) {
  return {
    name: 'Pocket printer',
    on: true,
    hasPaper: true,
    /** How many more bytes get through before the connection drops, once. */
    dropsAfter: Infinity,
    connected: false,
    /** Whether the site has the user's leave to use it. */
    granted: false,
    /** What came over each connection, less the requests for its status. */
    received: [],
    largestWrite: 0,
    service: '000018f0-0000-1000-8000-00805f9b34fb',
    characteristics: {
      '00002af0-0000-1000-8000-00805f9b34fb': {notify: true},
      '00002af1-0000-1000-8000-00805f9b34fb': {write: true},
    },
    portInfo: {usbVendorId: 0x0416, usbProductId: 0x5011},
    answer(_bytes) {},
    onDrop() {},

    connect() {
      if (!this.on) throw new DOMException('No answer', 'NetworkError');
      if (!this.connected) this.received.push([]);
      this.connected = true;
    },

    drop() {
      this.connected = false;
      this.dropsAfter = Infinity;
      this.onDrop();
    },

    take(bytes) {
      if ((this.dropsAfter -= bytes.length) < 0) this.drop();
      if (!this.connected) throw new DOMException('Lost', 'NetworkError');
      if (bytes.join() === '16,4,4')
        return this.answer(Uint8Array.of(this.hasPaper ? 0x12 : 0x72));
      this.largestWrite = Math.max(this.largestWrite, bytes.length);
      this.received.at(-1).push(...bytes);
    },
    ...traits,
  };
}

/**
 * `navigator.bluetooth`, after the Web Bluetooth specification. `user.picks` is the
 * printer that is picked in the chooser. Chrome has getDevices only behind a flag.
 */
export function fakeBluetooth(printers, user, {lasting = false} = {}) {
  const refuse = name => Promise.reject(new DOMException(name, name));
  const some = found => (found.length > 0 ? found : refuse('NotFoundError'));

  function deviceOf(printer) {
    let busy = false;

    function serviceOf() {
      // What was found over one connection is of no use over the next.
      const connection = printer.received.length;
      const operation =
        act =>
        async (...given) => {
          if (!printer.connected || busy) return refuse('NetworkError');
          if (printer.received.length !== connection)
            return refuse('InvalidStateError');
          busy = true;
          await Promise.resolve();
          busy = false;
          return act(...given);
        };

      const characteristicOf = ([uuid, properties]) => {
        const write = allowed =>
          operation(bytes => {
            if (bytes.length > 512) return refuse('InvalidModificationError');
            return allowed ? printer.take(bytes) : refuse('NotSupportedError');
          });
        const characteristic = {
          service,
          uuid,
          properties,
          writeValueWithResponse: write(properties.write),
          writeValueWithoutResponse: write(properties.writeWithoutResponse),
          startNotifications: operation(() => {
            if (!properties.notify) return refuse('NotSupportedError');
            printer.answer = bytes => {
              characteristic.value = new DataView(bytes.buffer);
              characteristic.oncharacteristicvaluechanged?.();
            };
            return characteristic;
          }),
        };
        return characteristic;
      };

      const service = {
        uuid: printer.service,
        getCharacteristics: operation(() =>
          some(Object.entries(printer.characteristics).map(characteristicOf)),
        ),
      };
      return service;
    }

    const gatt = {
      get connected() {
        return printer.connected;
      },
      async connect() {
        printer.connect();
        return gatt;
      },
      disconnect: () => void (printer.connected = false),
      async getPrimaryServices() {
        if (!printer.connected) return refuse('NetworkError');
        const allowed = printer.allowedServices.includes(printer.service);
        return some(allowed ? [serviceOf()] : []);
      },
    };
    return {id: btoa(printer.name), name: printer.name, gatt};
  }

  return {
    async requestDevice({filters, acceptAllDevices, optionalServices = []}) {
      const wellFormed = optionalServices.every(uuid =>
        /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/.test(uuid),
      );
      if (!filters === !acceptAllDevices || !wellFormed) throw new TypeError();
      if (!user.activation.isActive) return refuse('SecurityError');
      if (!user.picks) return refuse('NotFoundError');
      user.picks.allowedServices = optionalServices;
      return deviceOf(user.picks);
    },
    ...(lasting && {
      getDevices: async () =>
        printers.filter(printer => printer.allowedServices).map(deviceOf),
    }),
  };
}

/** `navigator.serial`, after the Web Serial specification. */
export function fakeSerial(printers, user) {
  const refuse = name => Promise.reject(new DOMException(name, name));

  function portOf(printer) {
    let opened = false;
    const port = {
      readable: null,
      writable: null,
      getInfo: () => printer.portInfo,
      async open({baudRate}) {
        if (opened) return refuse('InvalidStateError');
        if (!baudRate) throw new TypeError();
        printer.connect();
        opened = true;
        port.writable = new WritableStream({
          write: bytes => printer.take(bytes),
        });
        port.readable = new ReadableStream({
          start(stream) {
            printer.answer = bytes => stream.enqueue(bytes);
            printer.onDrop = () => {
              stream.error(new DOMException('Lost', 'NetworkError'));
              port.readable = port.writable = null;
            };
          },
        });
      },
      async close() {
        if (!opened) return refuse('InvalidStateError');
        // Either rejects while its stream is locked.
        await Promise.all([port.readable?.cancel(), port.writable?.abort()]);
        port.readable = port.writable = null;
        opened = printer.connected = false;
      },
      forget: async () => void (printer.granted = false),
    };
    return port;
  }

  const ports = new Map(printers.map(printer => [printer, portOf(printer)]));
  return {
    async requestPort() {
      if (!user.activation.isActive) return refuse('SecurityError');
      if (!user.picks) return refuse('NotFoundError');
      user.picks.granted = true;
      return ports.get(user.picks);
    },
    getPorts: async () =>
      printers.filter(({granted}) => granted).map(each => ports.get(each)),
  };
}
