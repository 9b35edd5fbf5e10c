import type {SlipPage} from '@stockslip/core/slips/paper';

export interface Printer {
  /** A Bluetooth address, or the id that this iPhone or browser gave the printer. */
  id: string;
  name: string;
  link: 'classic' | 'ble' | 'serial';
}

export type BluetoothState = 'on' | 'off' | 'unsupported';

export type PrinterFailureReason =
  | 'bluetooth_off'
  | 'scan_failed'
  | 'chooser_failed'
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

/** Every call settles in bounded time, and rejects only with a PrinterFailure. */
export interface PrinterTransport {
  pair(printer: Printer): Promise<void>;
  /** Connects if need be and paces the bytes. It does not retry; after a failure the next call connects afresh. */
  send(printer: Printer, bytes: Uint8Array): Promise<void>;
  /** Frees the printer for other phones once it has what was sent. An idle printer is freed anyway, a little later. */
  release(): void;
}

/** A phone searches for Bluetooth Classic and BLE printers alike. Obtain the `bluetooth` permission first. */
export interface PhonePrinters extends PrinterTransport {
  kind: 'phone';
  state(): Promise<BluetoothState>;
  /** Asks the user to turn Bluetooth on, and tells whether it now is. iOS can only open Settings. */
  enable(): Promise<boolean>;
  /** Devices paired in the phone's own settings. Always empty on iOS. */
  paired(): Promise<Printer[]>;
  /** Reports each nearby device once. Resolves when the search ends or is aborted. */
  scan(onFound: (printer: Printer) => void, signal: AbortSignal): Promise<void>;
}

/** A page may not search. It gets a printer from the browser's chooser, and can do without one. */
export interface BrowserPrinters extends PrinterTransport {
  kind: 'browser';
  /** Those that this browser has a chooser for. */
  links: Array<'ble' | 'serial'>;
  /** Call it in answer to a tap. Null if the user cancels. The name is empty where the browser gives none. */
  choose(link: Printer['link']): Promise<Printer | null>;
  /** False if it must be chosen again before it can be used. */
  remembers(printer: Printer): Promise<boolean>;
  /** The browser does not tell whether the user then printed or cancelled. */
  printInDialog(pages: SlipPage[]): Promise<void>;
}

export type Printers = PhonePrinters | BrowserPrinters;
