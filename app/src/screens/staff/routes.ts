import type {Screens} from '../../navigation/types';

export type StaffParams = {Staff: undefined};

export const staffScreens: Partial<Screens<StaffParams>> = {};
