import type {Screens} from '../../navigation/types';

export type PrintParams = {PrinterSettings: undefined};

export const printScreens: Partial<Screens<PrintParams>> = {};
