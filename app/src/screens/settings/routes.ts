import type {Screens} from '../../navigation/types';
import {CloseBooksScreen} from './CloseBooksScreen';
import {CompanyScreen} from './CompanyScreen';
import {ScaleLabelsScreen} from './ScaleLabelsScreen';
import {SettingsScreen} from './SettingsScreen';

export type SettingsParams = {
  Settings: undefined;
  Company: undefined;
  CloseBooks: undefined;
  ScaleLabels: undefined;
};

export const settingsScreens: Screens<SettingsParams> = {
  Settings: SettingsScreen,
  Company: CompanyScreen,
  CloseBooks: CloseBooksScreen,
  ScaleLabels: ScaleLabelsScreen,
};
