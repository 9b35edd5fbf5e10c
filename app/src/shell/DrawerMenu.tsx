import {
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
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
import {isTab} from '../navigation/topLevel';
import {classes} from '../theme/classes';
import {useOpenPlace, usePlaces} from './usePlaces';

export function DrawerMenu({state, navigation}: DrawerContentComponentProps) {
  'use memo';
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const closed = useDrawerStatus() === 'closed';
  const places = usePlaces().filter(
    ({name}) => name === 'Home' || !isTab(name),
  );
  const openPlace = useOpenPlace();

  const [main] = state.routes;
  const current = (main && getFocusedRouteNameFromRoute(main)) ?? 'Tabs';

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
            label={t(`common.places.${name}`)}
            icon={icon}
            count={count}
            selected={current === (name === 'Home' ? 'Tabs' : name)}
            onPress={() => {
              openPlace(name);
              navigation.closeDrawer();
            }}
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
