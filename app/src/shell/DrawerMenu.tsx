import {
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import {
  CommonActions,
  getFocusedRouteNameFromRoute,
  NavigationContainerRefContext,
} from '@react-navigation/native';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Avatar} from '../components/basics/Avatar';
import {Badge} from '../components/basics/Badge';
import {Icon, type IconName} from '../components/basics/Icon';
import {Text} from '../components/basics/Text';
import {Tap} from '../components/buttons/Tap';
import {selectDraftCount} from '../features/drafts/selectors';
import {usePermissions} from '../hooks/usePermissions';
import {useRolesText} from '../hooks/useRolesText';
import {useSession} from '../hooks/useSession';
import {
  drawerIcons,
  drawerRouteKey,
  type DrawerName,
} from '../navigation/topLevel';
import {useWarningCounts} from '../services/warningsApi';
import {useAppSelector} from '../store/hooks';
import {classes} from '../theme/classes';

export function DrawerMenu({state, navigation}: DrawerContentComponentProps) {
  'use memo';
  const {t} = useTranslation();
  const {can} = usePermissions();
  const insets = useSafeAreaInsets();
  const container = useContext(NavigationContainerRefContext);
  const closed = useDrawerStatus() === 'closed';
  const counts: Partial<Record<DrawerName, number>> = {
    Drafts: useAppSelector(selectDraftCount),
    Warnings: useWarningCounts().total,
  };

  const [main] = state.routes;
  const current = (main && getFocusedRouteNameFromRoute(main)) ?? 'Tabs';
  const allowed: Partial<Record<DrawerName, boolean>> = {
    Members: can('useMemberCards'),
    Activity: can('manageCompany'),
  };
  const places = (Object.keys(drawerIcons) as DrawerName[]).filter(
    name => allowed[name] ?? true,
  );

  const goHome = () => {
    navigation.navigate('Main', {
      screen: 'Tabs',
      params: {screen: 'Home'},
      pop: true,
    });
    navigation.closeDrawer();
  };

  // A screen opened from the drawer replaces whatever lay over the tabs, so that Back from it leads to them.
  const open = (name: DrawerName) => {
    const stack = container?.getRootState()?.routes[0]?.state;
    const routes = [
      ...(stack?.routes.slice(0, 1) ?? []),
      {name, key: drawerRouteKey(name)},
    ];
    navigation.dispatch({
      ...CommonActions.reset({index: 1, routes} as never),
      target: stack?.key,
    });
    navigation.closeDrawer();
  };

  return (
    <View
      role="navigation"
      aria-label={t('common.menu')}
      aria-hidden={closed}
      className={classes('flex-1', closed && 'web:invisible')}
    >
      <Profile />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          gap: 4,
          padding: 12,
          paddingBottom: insets.bottom + 12,
        }}
      >
        <MenuItem
          label={t('common.places.Home')}
          icon="home-outline"
          selected={current === 'Tabs'}
          onPress={goHome}
        />
        {places.map(name => (
          <MenuItem
            key={name}
            label={t(`common.places.${name}`)}
            icon={`${drawerIcons[name]}-outline`}
            count={counts[name]}
            selected={current === name}
            onPress={() => open(name)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

function Profile() {
  const {staff, company} = useSession();
  const rolesText = useRolesText();
  return (
    <View
      className="gap-3 bg-primary p-5"
      style={{paddingTop: useSafeAreaInsets().top + 20}}
    >
      <View className="flex-row items-center gap-3">
        <Avatar name={staff.name} tone="onPrimary" size="lg" />
        <View className="flex-1">
          <Text variant="heading" tone="onPrimary" numberOfLines={2}>
            {staff.name}
          </Text>
          <Text variant="caption" tone="onPrimary">
            {rolesText(staff.roles)}
          </Text>
        </View>
      </View>
      <Text variant="label" tone="onPrimary" numberOfLines={2}>
        {company.name}
      </Text>
    </View>
  );
}

interface ItemProps {
  label: string;
  icon: IconName;
  count?: number;
  selected: boolean;
  onPress: () => void;
}

function MenuItem({label, icon, count, selected, onPress}: ItemProps) {
  return (
    <Tap
      accessibilityState={{selected}}
      onPress={onPress}
      className={classes(
        'flex-row items-center gap-3.5 rounded-control p-3.5',
        selected ? 'bg-brand/15' : 'bg-surface',
      )}
    >
      <Icon name={icon} size={22} tone={selected ? 'accent' : 'muted'} />
      <Text
        variant="strong"
        tone={selected ? 'accent' : 'ink'}
        className="flex-1"
      >
        {label}
      </Text>
      {count ? (
        <View>
          <Badge label={String(count)} />
        </View>
      ) : null}
    </Tap>
  );
}
