import type {Screens} from '../../navigation/types';
import {WarningsScreen} from './WarningsScreen';

export type WarningsParams = {Warnings: undefined};

export const warningsScreens: Screens<WarningsParams> = {
  Warnings: WarningsScreen,
};
