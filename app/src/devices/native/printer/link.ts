import type {BluetoothState, Printer} from '../../printer';
import type {PrinterLink} from '../../printing/link';

/** One kind of Bluetooth. */
export interface BluetoothLink extends PrinterLink {
  state(): Promise<BluetoothState>;
  enable(): Promise<boolean>;
  paired(): Promise<Printer[]>;
  scan(onFound: (printer: Printer) => void, signal: AbortSignal): Promise<void>;
}
