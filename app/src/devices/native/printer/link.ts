import type {BluetoothState, Printer} from '../../printer';

export interface Channel {
  write(bytes: Uint8Array): Promise<unknown>;
  /** What the printer has sent since the last call. It does not wait. */
  read(): Promise<number[]>;
}

/** One kind of Bluetooth. Its calls may hang or reject with anything; the transport sees to both. */
export interface PrinterLink {
  state(): Promise<BluetoothState>;
  enable(): Promise<boolean>;
  paired(): Promise<Printer[]>;
  scan(onFound: (printer: Printer) => void, signal: AbortSignal): Promise<void>;
  pair(id: string): Promise<unknown>;
  /** Reuses a connection that is still open. */
  connect(id: string): Promise<Channel>;
  disconnect(id: string): Promise<unknown>;
}
