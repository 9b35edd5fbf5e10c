import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {createDrawerNavigator} from '@react-navigation/drawer';
import {
  DarkTheme,
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {memo, type ComponentType, type ReactElement} from 'react';
import {CrashBoundary} from '../components/states/CrashBoundary';
import {isTab, tabIcons} from '../navigation/topLevel';
import {palettes} from '../theme/colors';
import {useColors, useScheme} from '../theme/useColors';
import {DrawerMenu} from './DrawerMenu';
import {screens} from './screens';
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
  navigation: {canGoBack(): boolean; goBack(): void};
}

const guarded = ({children, navigation}: LayoutProps) => (
  <CrashBoundary
    onLeave={navigation.canGoBack() ? navigation.goBack : undefined}
  >
    {children}
  </CrashBoundary>
);

function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={OWN_HEADER}
      screenLayout={guarded}
      tabBar={props => <TabBar {...props} />}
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
    <Stack.Navigator screenOptions={OWN_HEADER} screenLayout={guarded}>
      <Stack.Screen name="Tabs" component={Tabs} />
      {Object.entries(components)
        .filter(([name]) => !isTab(name))
        .map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
    </Stack.Navigator>
  );
}

/** A drawer around a stack around the tabs. */
export const AppNavigator = memo(function AppNavigator() {
  const colors = useColors();
  return (
    <NavigationContainer
      theme={themes[useScheme()]}
      documentTitle={{enabled: false}}
    >
      <Drawer.Navigator
        drawerContent={props => <DrawerMenu {...props} />}
        screenOptions={({route}) => ({
          ...OWN_HEADER,
          drawerType: 'front',
          drawerStyle: {width: 300, backgroundColor: colors.surface},
          // Deeper in the stack, a swipe from the edge goes back.
          swipeEnabled:
            (getFocusedRouteNameFromRoute(route) ?? 'Tabs') === 'Tabs',
        })}
      >
        <Drawer.Screen name="Main" component={Main} />
      </Drawer.Navigator>
    </NavigationContainer>
  );
});
