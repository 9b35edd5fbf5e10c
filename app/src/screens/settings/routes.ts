import type {Screens} from '../../navigation/types';

export type SettingsParams = {
  Settings: undefined;
  Company: undefined;
  CloseBooks: undefined;
};

export const settingsScreens: Partial<Screens<SettingsParams>> = {};
