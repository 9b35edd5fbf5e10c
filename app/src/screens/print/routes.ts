import type {Slip} from '@stockslip/core/slips/blocks';
import type {Screens} from '../../navigation/types';
import {PrinterSettingsScreen} from './PrinterSettingsScreen';
import {PrintPreviewScreen} from './PrintPreviewScreen';

export type PrintParams = {
  PrintPreview:
    | {documentId: string; justPosted?: boolean; restId?: string}
    | {draftId: string}
    | {slip: Slip};
  /** With `toPrint`, a slip is waiting: choosing a printer goes back to it. */
  PrinterSettings: {toPrint: boolean} | undefined;
};

export const printScreens: Screens<PrintParams> = {
  PrintPreview: PrintPreviewScreen,
  PrinterSettings: PrinterSettingsScreen,
};
