import {DrawerActions, useNavigation, useRoute} from '@react-navigation/native';
import {createContext, useContext, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useWide} from '../../hooks/useLayout';
import {useOnline} from '../../hooks/useOnline';
import {isTopLevel} from '../../navigation/topLevel';
import {useWarningCounts} from '../../services/warningsApi';
import {classes} from '../../theme/classes';
import {BAR_TEXT_SCALE} from '../../theme/fonts';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {useTextRoom} from '../basics/useTextRoom';
import type {Action} from '../buttons/action';
import {IconButton} from '../buttons/IconButton';
import {Tap} from '../buttons/Tap';
import {useKeys} from '../keys/useKeys';
import {OverflowMenu} from './OverflowMenu';

const LONG_TITLE = 11;
/** In less room than this, any title is long. */
const ROOM_FOR_A_TITLE = 350;

/** The search that stands in every header of a wide window. */
export const HeaderSearch = createContext<ReactNode>(null);

interface Props {
  title: string;
  menu?: Action[];
  /** Escape does what its Back does. */
  escapes: boolean;
}

export function Header({title, menu = [], escapes}: Props) {
  'use memo';
  const {t} = useTranslation();
  const navigation = useNavigation();
  const topLevel = isTopLevel(useRoute());
  const search = useContext(HeaderSearch);
  const narrow = useTextRoom() < ROOM_FOR_A_TITLE;
  const wide = useWide();
  const long = !wide && (narrow || title.length > LONG_TITLE);

  return (
    <View
      role="banner"
      className="bg-primary"
      style={{paddingTop: useSafeAreaInsets().top}}
    >
      <View
        className={classes(
          'flex-row items-center',
          wide ? 'min-h-14 px-3' : 'min-h-[52px] px-1.5',
        )}
      >
        {!topLevel && <BackButton escapes={escapes} />}
        {topLevel && !wide && (
          <IconButton
            label={t('common.menu')}
            icon="menu"
            tone="onPrimary"
            size={24}
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
          />
        )}
        <Text
          role="heading"
          variant={long ? 'strong' : 'heading'}
          tone="onPrimary"
          numberOfLines={2}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          className={classes(
            'ml-1 flex-1 uppercase',
            long ? 'tracking-[0.5px]' : 'tracking-[1.5px]',
          )}
        >
          {title}
        </Text>
        {wide && search}
        <OnlineDot
          wordless={!wide && (narrow || (topLevel && menu.length > 0))}
        />
        {(topLevel || wide) && <Bell />}
        {menu.length > 0 && (
          <OverflowMenu title={title} actions={menu} tone="onPrimary" />
        )}
      </View>
    </View>
  );
}

function BackButton({escapes}: {escapes: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const back = () => navigation.goBack();
  useKeys({Escape: escapes ? back : undefined});
  return (
    <IconButton
      label={t('common.back')}
      icon="arrow-back"
      tone="onPrimary"
      size={24}
      onPress={back}
    />
  );
}

function OnlineDot({wordless}: {wordless: boolean}) {
  const {t} = useTranslation();
  const online = useOnline();
  const word = t(online ? 'common.online' : 'common.offline');
  return (
    <View
      accessible
      role="status"
      aria-label={word}
      aria-live="polite"
      className="mx-2 flex-row items-center gap-1"
    >
      {online ? (
        <View className="h-2.5 w-2.5 rounded-full bg-online" />
      ) : (
        <Icon name="cloud-offline" size={16} tone="onPrimary" />
      )}
      {!wordless && (
        <Text
          variant="small"
          tone="onPrimary"
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
        >
          {word}
        </Text>
      )}
    </View>
  );
}

function Bell() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {total} = useWarningCounts();
  return (
    <Tap
      aria-label={t('common.bell', {count: total})}
      onPress={() => navigation.navigate('Warnings')}
      className="items-center justify-center"
    >
      <Icon name="notifications-outline" size={24} tone="onPrimary" />
      {total > 0 && (
        <View className="absolute right-0.5 top-1 min-w-[17px] items-center rounded-full bg-danger px-1">
          <Text variant="small" tone="onPrimary" allowFontScaling={false}>
            {total > 99 ? '99+' : total}
          </Text>
        </View>
      )}
    </Tap>
  );
}
