import {
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Avatar} from '../components/basics/Avatar';
import {Badge} from '../components/basics/Badge';
import {Icon, type IconName} from '../components/basics/Icon';
import {Text} from '../components/basics/Text';
import {Tap} from '../components/buttons/Tap';
import {useRolesText} from '../hooks/useRolesText';
import {useSession} from '../hooks/useSession';
import {useStableHandler} from '../hooks/useStableHandler';
import {isTab, type Place} from '../navigation/topLevel';
import {classes} from '../theme/classes';
import {useOpenPlace, usePlaces} from './usePlaces';

export function DrawerMenu({state, navigation}: DrawerContentComponentProps) {
  const closed = useDrawerStatus() === 'closed';
  const [main] = state.routes;
  const current = (main && getFocusedRouteNameFromRoute(main)) ?? 'Tabs';
  const close = useStableHandler(navigation.closeDrawer);
  return <Menu closed={closed} current={current} onClose={close} />;
}

interface MenuProps {
  closed: boolean;
  current: string;
  onClose: () => void;
}

// The navigator draws its drawer again at every move, and also at a change of tab.
const Menu = memo(function Menu({closed, current, onClose}: MenuProps) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const places = usePlaces().filter(
    ({name}) => name === 'Home' || !isTab(name),
  );
  const openPlace = useOpenPlace();
  const open = useStableHandler((name: Place) => {
    openPlace(name);
    onClose();
  });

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
        {places.map(({name, icon, count}) => (
          <MenuItem
            key={name}
            name={name}
            icon={icon}
            count={count}
            selected={current === (name === 'Home' ? 'Tabs' : name)}
            onOpen={open}
          />
        ))}
      </ScrollView>
    </View>
  );
});

const Profile = memo(function Profile() {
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
});

interface ItemProps {
  name: Place;
  icon: IconName;
  count?: number;
  selected: boolean;
  onOpen: (name: Place) => void;
}

const MenuItem = memo(function MenuItem({
  name,
  icon,
  count,
  selected,
  onOpen,
}: ItemProps) {
  const {t} = useTranslation();
  return (
    <Tap
      accessibilityState={{selected}}
      onPress={() => onOpen(name)}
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
        {t(`common.places.${name}`)}
      </Text>
      {count ? (
        <View>
          <Badge label={String(count)} />
        </View>
      ) : null}
    </Tap>
  );
});
