import type {Screens} from '../../navigation/types';
import {ActivityScreen} from './ActivityScreen';
import {HistoryScreen} from './HistoryScreen';

export type ActivityParams = {
  Activity: undefined;
  History: {id: string; name: string};
};

export const activityScreens: Screens<ActivityParams> = {
  Activity: ActivityScreen,
  History: HistoryScreen,
};
