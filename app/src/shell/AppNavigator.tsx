import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {createDrawerNavigator} from '@react-navigation/drawer';
import {
  DarkTheme,
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {
  memo,
  useEffect,
  useRef,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import type {Layer} from '../components/overlays/Overlay';
import {TopSheet} from '../components/overlays/OverlayHost';
import {CrashBoundary} from '../components/states/CrashBoundary';
import {useDevices} from '../devices/useDevices';
import {useLayout, useWide} from '../hooks/useLayout';
import {useSession} from '../hooks/useSession';
import {useStableHandler} from '../hooks/useStableHandler';
import {isTab, tabIcons} from '../navigation/topLevel';
import {stackOf} from '../navigation/trail';
import {DetailScreens} from '../parts/lists/DetailPane';
import {HolderContext, type Holder} from '../services/answers';
import {palettes} from '../theme/colors';
import {useColors, useScheme} from '../theme/useColors';
import {DrawerMenu} from './DrawerMenu';
import {followHistory, trailAt} from './followHistory';
import {detailScreens, screens} from './screens';
import {Search} from './search/Search';
import {SideBar} from './SideBar';
import {TabBar} from './TabBar';

const Drawer = createDrawerNavigator();
const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

// The table's own type has checked each screen against its params.
const components = screens as Record<string, ComponentType<never>> as Record<
  string,
  ComponentType
>;

const themes = {
  dark: {
    ...DarkTheme,
    colors: {...DarkTheme.colors, background: palettes.dark.canvas},
  },
  light: {
    ...DefaultTheme,
    colors: {...DefaultTheme.colors, background: palettes.light.canvas},
  },
};

const OWN_HEADER = {headerShown: false};

interface LayoutProps {
  children: ReactElement;
  navigation: Holder & {canGoBack(): boolean; goBack(): void};
}

const guarded = ({children, navigation}: LayoutProps) => (
  <CrashBoundary
    onLeave={navigation.canGoBack() ? navigation.goBack : undefined}
  >
    <HolderContext value={navigation}>{children}</HolderContext>
  </CrashBoundary>
);

function Tabs() {
  const wide = useWide();
  return (
    <Tab.Navigator
      screenOptions={OWN_HEADER}
      screenLayout={guarded}
      tabBar={props => !wide && <TabBar {...props} />}
    >
      {Object.keys(tabIcons).map(
        name =>
          components[name] && (
            <Tab.Screen key={name} name={name} component={components[name]} />
          ),
      )}
    </Tab.Navigator>
  );
}

function Main() {
  return (
    <DetailScreens value={detailScreens}>
      <Stack.Navigator screenOptions={OWN_HEADER} screenLayout={guarded}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.entries(components)
          .filter(([name]) => !isTab(name))
          .map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
      </Stack.Navigator>
    </DetailScreens>
  );
}

const MENU_WIDTHS = {phone: 300, tablet: 100, desk: 224};

/** In a browser, the screens start from the page's address and keep to its history. */
function useAddresses() {
  const {page} = useDevices();
  const {staff} = useSession();
  const latestStaff = useStableHandler(() => staff);
  const ref = useNavigationContainerRef();
  const topSheet = useRef<Layer>(null);
  const [initialState] = useState(
    () =>
      page && {routes: [{name: 'Main', state: stackOf(trailAt(page, staff))}]},
  );
  useEffect(
    () => page && followHistory(page, ref, latestStaff, topSheet),
    [page, ref, latestStaff],
  );
  return {ref, initialState, topSheet};
}

/** A drawer around a stack around the tabs. */
export const AppNavigator = memo(function AppNavigator() {
  const colors = useColors();
  const {topSheet, ...container} = useAddresses();
  const layout = useLayout();
  const wide = useWide();
  return (
    <TopSheet value={topSheet}>
      <NavigationContainer
        {...container}
        theme={themes[useScheme()]}
        documentTitle={{enabled: false}}
      >
        <Search>
          <Drawer.Navigator
            drawerContent={props =>
              wide ? <SideBar state={props.state} /> : <DrawerMenu {...props} />
            }
            screenOptions={({route}) => ({
              ...OWN_HEADER,
              drawerType: wide ? 'permanent' : 'front',
              drawerStyle: {
                width: MENU_WIDTHS[layout],
                backgroundColor: colors.surface,
                borderRightColor: colors.line,
                borderEndColor: colors.line,
              },
              // Deeper in the stack, a swipe from the edge goes back.
              swipeEnabled:
                (getFocusedRouteNameFromRoute(route) ?? 'Tabs') === 'Tabs',
            })}
          >
            <Drawer.Screen name="Main" component={Main} />
          </Drawer.Navigator>
        </Search>
      </NavigationContainer>
    </TopSheet>
  );
});
