import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../components/basics/Icon';
import {Text} from '../components/basics/Text';
import {useCramped} from '../components/basics/useTextRoom';
import {Tap} from '../components/buttons/Tap';
import {isTab, tabIcons} from '../navigation/topLevel';
import type {TabName} from '../navigation/types';
import {classes} from '../theme/classes';
import {BAR_TEXT_SCALE} from '../theme/fonts';

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-surface"
      style={{paddingBottom: insets.bottom}}
    >
      {state.routeNames.filter(isTab).map((name, index) => (
        <Tab
          key={name}
          name={name}
          selected={index === state.index}
          onOpen={navigation.navigate}
        />
      ))}
    </View>
  );
}

interface TabProps {
  name: TabName;
  selected: boolean;
  onOpen: (name: TabName) => void;
}

function Tab({name, selected, onOpen}: TabProps) {
  'use memo';
  const {t} = useTranslation();
  const cramped = useCramped();
  const tone = selected ? 'accent' : 'muted';
  return (
    <Tap
      role="tab"
      aria-selected={selected}
      onPress={() => onOpen(name)}
      className={classes(
        'items-center gap-0.5 py-2',
        cramped ? 'grow' : 'flex-1',
      )}
    >
      <View
        className={classes(
          'h-[30px] w-14 items-center justify-center rounded-full',
          selected ? 'bg-brand/15' : 'bg-surface',
        )}
      >
        <Icon
          name={selected ? tabIcons[name] : `${tabIcons[name]}-outline`}
          size={22}
          tone={tone}
        />
      </View>
      <Text
        variant="small"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
      >
        {t(`common.places.${name}`)}
      </Text>
    </Tap>
  );
}
