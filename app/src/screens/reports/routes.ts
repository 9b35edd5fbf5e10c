import type {Screens} from '../../navigation/types';

export type ReportsParams = {
  Reports: undefined;
  Statement: {partnerId: string};
};

export const reportsScreens: Partial<Screens<ReportsParams>> = {};
