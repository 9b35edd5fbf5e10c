import type {Printer} from '@stockslip/app/src/devices/printer';
import type {PrinterLink} from '@stockslip/app/src/devices/printing/link';

export type Chosen = Pick<Printer, 'id' | 'name'>;

/** A way to a printer that the user must point out in the browser's own chooser. */
export interface ChosenLink extends PrinterLink {
  /** Rejects with a NotFoundError if the chooser is closed. */
  choose(): Promise<Chosen>;
  /** Whether the page may still use it without asking. */
  remembers(id: string): Promise<boolean>;
}
