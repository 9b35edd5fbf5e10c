import type {Screens} from '../../navigation/types';

export type WarningsParams = {Warnings: undefined};

export const warningsScreens: Partial<Screens<WarningsParams>> = {};
