import type {BluetoothState, Printer} from '../../printer';

export type Write = (bytes: Uint8Array) => Promise<unknown>;

/** One kind of Bluetooth. Its calls may hang or reject with anything; the transport sees to both. */
export interface PrinterLink {
  state(): Promise<BluetoothState>;
  enable(): Promise<boolean>;
  paired(): Promise<Printer[]>;
  scan(onFound: (printer: Printer) => void, signal: AbortSignal): Promise<void>;
  pair(id: string): Promise<unknown>;
  /** Reuses a connection that is still open. */
  connect(id: string): Promise<Write>;
  disconnect(id: string): Promise<unknown>;
}
