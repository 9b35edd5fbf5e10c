import {useEffect, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {classes} from '../theme/classes';
import type {Action} from './action';
import {ActionSheet} from './ActionSheet';
import {Card} from './Card';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Tap, TapsIgnored} from './Tap';
import {Text} from './Text';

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
  const {t} = useTranslation();
  const swipeable = useRef<SwipeableMethods>(null);
  const [swiped, setSwiped] = useState(false);
  const [menuOpen, setMenuOpen] = useState(false);
  const close = () => swipeable.current?.close();

  // Lists reuse a row for another item.
  useEffect(() => {
    swipeable.current?.reset();
    setSwiped(false);
  }, [label]);

  if (actions.length === 0)
    return (
      <Card flush invalid={invalid}>
        {children}
      </Card>
    );

  const renderActions = () => (
    <View className="flex-row" style={{width: actions.length * ACTION_WIDTH}}>
      {swiped &&
        actions.map(action => (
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
  );

  return (
    <Card flush invalid={invalid}>
      <Swipeable
        ref={swipeable}
        overshootRight={false}
        renderRightActions={renderActions}
        onSwipeableOpenStartDrag={() => setSwiped(true)}
        onSwipeableClose={() => setSwiped(false)}
      >
        <View className="flex-row items-center bg-surface">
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
      </Swipeable>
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
