import type {NavigationState} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Avatar} from '../components/basics/Avatar';
import {Icon, type IconName} from '../components/basics/Icon';
import {Text} from '../components/basics/Text';
import {Tap} from '../components/buttons/Tap';
import {useLayout} from '../hooks/useLayout';
import {useRolesText} from '../hooks/useRolesText';
import {useSession} from '../hooks/useSession';
import {directory} from '../navigation/directory';
import {frontOf, trailIn} from '../navigation/trail';
import {classes} from '../theme/classes';
import {BAR_TEXT_SCALE} from '../theme/fonts';
import {useOpenPlace, usePlaces} from './usePlaces';

/** In a wide window, this takes the place of both the drawer and the tabs. */
export function SideBar({state}: {state: NavigationState}) {
  const {t} = useTranslation();
  const {staff, company} = useSession();
  const rolesText = useRolesText();
  const insets = useSafeAreaInsets();
  const narrow = useLayout() === 'tablet';
  const places = usePlaces();
  const open = useOpenPlace();
  const [tab, ...over] = trailIn(state);
  // A slip that is no document's belongs with the draft or report that it came from.
  const placed = over.filter(
    ({name, params = {}}) => name !== 'PrintPreview' || 'documentId' in params,
  );
  const current = directory[frontOf([tab, ...placed]).name].place;

  return (
    <View
      role="navigation"
      aria-label={t('common.menu')}
      className="flex-1"
      style={{paddingTop: insets.top, paddingBottom: insets.bottom}}
    >
      {narrow ? (
        <View
          accessible
          role="img"
          aria-label={company.name}
          className="h-14 items-center justify-center"
        >
          <Avatar name={company.name} />
        </View>
      ) : (
        <View className="min-h-14 justify-center px-5 py-2">
          <Text weight="bold" numberOfLines={2}>
            {company.name}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {`${staff.name} · ${rolesText(staff.roles)}`}
          </Text>
        </View>
      )}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={classes(
          'gap-0.5 py-2',
          narrow ? 'px-1' : 'px-3',
        )}
      >
        {places.map(({name, icon, count}) => (
          <PlaceButton
            key={name}
            label={t(`common.places.${name}`)}
            icon={icon}
            count={count}
            narrow={narrow}
            selected={name === current}
            onPress={() => open(name)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

interface PlaceProps {
  label: string;
  icon: IconName;
  count?: number;
  narrow: boolean;
  selected: boolean;
  onPress: () => void;
}

function PlaceButton({
  label,
  icon,
  count,
  narrow,
  selected,
  onPress,
}: PlaceProps) {
  const tone = selected ? 'accent' : 'muted';
  return (
    <Tap
      aria-current={selected ? 'page' : undefined}
      accessibilityState={{selected}}
      onPress={onPress}
      className={classes(
        'items-center rounded-control',
        narrow ? 'gap-0.5 py-2' : 'flex-row gap-3 px-2.5',
        selected ? 'bg-brand/15' : 'bg-surface',
      )}
    >
      <Icon name={icon} size={narrow ? 22 : 20} tone={tone} />
      <Text
        variant={narrow ? 'small' : selected ? 'strong' : 'body'}
        tone={selected ? 'accent' : 'ink'}
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        className={narrow ? undefined : 'flex-1'}
      >
        {label}
      </Text>
      {count ? (
        <Text
          variant="small"
          tone={tone}
          className={narrow ? 'absolute right-2 top-1' : undefined}
        >
          {count > 99 ? '99+' : count}
        </Text>
      ) : null}
    </Tap>
  );
}
