import {
  useNavigation,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import type {ActivityParams} from '../screens/activity/routes';
import type {AuthParams} from '../screens/auth/routes';
import type {DocumentsParams} from '../screens/documents/routes';
import type {DraftsParams} from '../screens/drafts/routes';
import type {EditorParams} from '../screens/editor/routes';
import type {HandoverParams} from '../screens/handover/routes';
import type {HomeParams} from '../screens/home/routes';
import type {ImportsParams} from '../screens/imports/routes';
import type {InspectionParams} from '../screens/inspection/routes';
import type {ListsParams} from '../screens/lists/routes';
import type {MembersParams} from '../screens/members/routes';
import type {PartnersParams} from '../screens/partners/routes';
import type {PrintParams} from '../screens/print/routes';
import type {ProductsParams} from '../screens/products/routes';
import type {ReportsParams} from '../screens/reports/routes';
import type {SettingsParams} from '../screens/settings/routes';
import type {StaffParams} from '../screens/staff/routes';
import type {StockParams} from '../screens/stock/routes';
import type {WarningsParams} from '../screens/warnings/routes';

export type AreaParams = ActivityParams &
  AuthParams &
  DocumentsParams &
  DraftsParams &
  EditorParams &
  HandoverParams &
  HomeParams &
  ImportsParams &
  InspectionParams &
  ListsParams &
  MembersParams &
  PartnersParams &
  PrintParams &
  ProductsParams &
  ReportsParams &
  SettingsParams &
  StaffParams &
  StockParams &
  WarningsParams;

export type TabName = 'Home' | 'Documents' | 'Stock' | 'Reports';

export type TabParams = Pick<AreaParams, TabName>;

export type StackParams = Omit<AreaParams, TabName> & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
};

export type AppNavigation = NativeStackNavigationProp<StackParams>;

export type ScreenProps<Name extends keyof AreaParams> = {
  route: RouteProp<AreaParams, Name>;
  navigation: AppNavigation;
};

/** An area's screens by name. */
export type Screens<Params> = {
  [Name in keyof Params & keyof AreaParams]: ComponentType<ScreenProps<Name>>;
};

export const useAppNavigation = () => useNavigation<AppNavigation>();

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation takes its types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
