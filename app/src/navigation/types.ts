import {
  useNavigation,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {ScreenParams} from './params';

export type TabName = 'Home' | 'Documents' | 'Stock' | 'Reports';

export type TabParams = Pick<ScreenParams, TabName>;

export type StackParams = Omit<ScreenParams, TabName> & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
};

export type AppNavigation = NativeStackNavigationProp<StackParams>;

export type ScreenProps<Name extends keyof ScreenParams> = {
  route: RouteProp<ScreenParams, Name>;
  navigation: AppNavigation;
};

export const useAppNavigation = () => useNavigation<AppNavigation>();

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation takes its types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
