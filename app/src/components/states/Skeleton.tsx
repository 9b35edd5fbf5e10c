import {useEffect, type ReactNode} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {classes} from '../../theme/classes';

export function Pulse({children}: {children: ReactNode}) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, {duration: 800}), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({opacity: opacity.get()}), [opacity]);

  return (
    <Animated.View style={[{flexGrow: 1}, pulse]}>{children}</Animated.View>
  );
}

/** A pulsing block that holds the place of what is loading. `className` gives its size. */
export function Skeleton({className}: {className: string}) {
  return (
    <View
      className={classes(
        'overflow-hidden',
        !className.includes('rounded') && 'rounded-lg',
        className,
      )}
    >
      <Pulse>
        <View className="flex-1 bg-muted/20" />
      </Pulse>
    </View>
  );
}
