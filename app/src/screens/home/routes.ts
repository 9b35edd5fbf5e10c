import type {Screens} from '../../navigation/types';
import {HomeScreen} from './HomeScreen';

export type HomeParams = {Home: undefined};

export const homeScreens: Screens<HomeParams> = {Home: HomeScreen};
