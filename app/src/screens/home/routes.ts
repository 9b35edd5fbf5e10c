import type {Screens} from '../../navigation/types';

export type HomeParams = {Home: undefined};

export const homeScreens: Partial<Screens<HomeParams>> = {};
