export interface Printer {
  /** A Bluetooth address, or on iOS the id that this phone gave the printer. */
  id: string;
  name: string;
  link: 'classic' | 'ble';
}

export type BluetoothState = 'on' | 'off' | 'unsupported';

export type PrinterFailureReason =
  | 'bluetooth_off'
  | 'scan_failed'
  | 'pairing_failed'
  /** Switched off, out of range or busy with another phone. Nothing was sent. */
  | 'unreachable'
  /** It answered, but offers no way to print. */
  | 'not_a_printer'
  /** The printer said so, before the slip or after it. One that says nothing is taken to have paper. */
  | 'paper_out'
  /** Some of the bytes may have arrived. */
  | 'send_failed';

export class PrinterFailure extends Error {
  override readonly name = 'PrinterFailure';
  readonly reason: PrinterFailureReason;

  constructor(reason: PrinterFailureReason, cause?: unknown) {
    super(reason, {cause});
    this.reason = reason;
  }
}

/**
 * Bluetooth Classic and BLE printers alike. Obtain the `bluetooth` permission
 * first. Every call settles in bounded time, and rejects only with a PrinterFailure.
 */
export interface PrinterTransport {
  state(): Promise<BluetoothState>;
  /** Asks the user to turn Bluetooth on, and tells whether it now is. iOS can only open Settings. */
  enable(): Promise<boolean>;
  /** Devices paired in the phone's own settings. Always empty on iOS. */
  paired(): Promise<Printer[]>;
  /** Reports each nearby device once. Resolves when the search ends or is aborted. */
  scan(onFound: (printer: Printer) => void, signal: AbortSignal): Promise<void>;
  pair(printer: Printer): Promise<void>;
  /** Connects if need be and paces the bytes. It does not retry; after a failure the next call connects afresh. */
  send(printer: Printer, bytes: Uint8Array): Promise<void>;
  /** Frees the printer for other phones once it has what was sent. An idle printer is freed anyway, a little later. */
  release(): void;
}
