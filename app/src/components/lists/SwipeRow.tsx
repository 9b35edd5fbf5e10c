import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {classes} from '../../theme/classes';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import type {Action} from '../buttons/action';
import {IconButton} from '../buttons/IconButton';
import {Tap, TapsIgnored} from '../buttons/Tap';
import {Card} from '../cards/Card';
import {ActionSheet} from '../overlays/ActionSheet';
import {useSwipe} from './useSwipe';

interface Props {
  /** What the row is about. It titles the menu. */
  label: string;
  actions: Action[];
  invalid?: boolean;
  /** Turn off only where tapping the row leads to the same actions. */
  menu?: boolean;
  children: ReactNode;
}

const ACTION_WIDTH = 84;

/** A card whose actions show on a swipe, and in a menu for those who do not swipe. */
export function SwipeRow({
  label,
  actions,
  invalid,
  menu = true,
  children,
}: Props) {
  'use memo';
  const {t} = useTranslation();
  const behind = actions.filter(action => !action.menuOnly);
  const width = behind.length * ACTION_WIDTH;
  const {gesture, style, swiped, close, reset} = useSwipe(width);
  const [menuOpen, setMenuOpen] = useState(false);

  // Lists reuse a row for another item.
  useEffect(() => reset, [reset, label]);

  if (actions.length === 0)
    return (
      <Card flush invalid={invalid}>
        {children}
      </Card>
    );

  return (
    <Card flush invalid={invalid}>
      {swiped && (
        <View className="absolute inset-y-0 right-0 flex-row" style={{width}}>
          {behind.map(action => (
            <Tap
              key={action.label}
              className={classes(
                'flex-1 items-center justify-center gap-1 px-1',
                action.destructive ? 'bg-danger' : 'bg-primary',
              )}
              onPress={() => {
                close();
                action.onPress();
              }}
            >
              {action.icon && <Icon name={action.icon} tone="onPrimary" />}
              <Text
                variant="small"
                tone="onPrimary"
                numberOfLines={2}
                className="text-center"
              >
                {action.label}
              </Text>
            </Tap>
          ))}
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={style}>
          <View className="tinted-whole flex-row items-center bg-surface">
            <View className={classes('flex-1', menu && '-mr-3.5')}>
              <TapsIgnored value={swiped}>{children}</TapsIgnored>
            </View>
            {menu && (
              <IconButton
                label={t('common.actionsFor', {name: label})}
                icon="ellipsis-vertical"
                size={18}
                tone="muted"
                onPress={() => setMenuOpen(true)}
              />
            )}
            {swiped && (
              <Pressable
                aria-hidden
                tabIndex={-1}
                onPress={close}
                className="absolute inset-0"
              />
            )}
          </View>
        </Animated.View>
      </GestureDetector>
      {menuOpen && (
        <ActionSheet
          visible
          title={label}
          actions={actions}
          onClose={() => setMenuOpen(false)}
        />
      )}
    </Card>
  );
}
