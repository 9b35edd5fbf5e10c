import {DrawerActions, useNavigation, useRoute} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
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
import {ActionSheet} from '../overlays/ActionSheet';

const LONG_TITLE = 11;
/** In less room than this, any title is long. */
const WIDE = 350;

export function Header({title, menu = []}: {title: string; menu?: Action[]}) {
  'use memo';
  const {t} = useTranslation();
  const navigation = useNavigation();
  const topLevel = isTopLevel(useRoute());
  const narrow = useTextRoom() < WIDE;
  const long = narrow || title.length > LONG_TITLE;

  return (
    <View
      role="banner"
      className="bg-primary"
      style={{paddingTop: useSafeAreaInsets().top}}
    >
      <View className="min-h-[52px] flex-row items-center px-1.5">
        <IconButton
          label={t(topLevel ? 'common.menu' : 'common.back')}
          icon={topLevel ? 'menu' : 'arrow-back'}
          tone="onPrimary"
          size={24}
          onPress={() =>
            topLevel
              ? navigation.dispatch(DrawerActions.openDrawer())
              : navigation.goBack()
          }
        />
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
        <OnlineDot wordless={narrow || (topLevel && menu.length > 0)} />
        {topLevel && <Bell />}
        {menu.length > 0 && <OverflowMenu title={title} actions={menu} />}
      </View>
    </View>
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

function OverflowMenu({title, actions}: {title: string; actions: Action[]}) {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        label={t('common.moreActions')}
        icon="ellipsis-vertical"
        tone="onPrimary"
        size={20}
        onPress={() => setOpen(true)}
      />
      <ActionSheet
        visible={open}
        title={title}
        actions={actions}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
