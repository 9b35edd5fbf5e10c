import type {Screens} from '../../navigation/types';
import {StaffScreen} from './StaffScreen';

export type StaffParams = {Staff: undefined};

export const staffScreens: Screens<StaffParams> = {Staff: StaffScreen};
