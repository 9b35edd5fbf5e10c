import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {classes} from '../theme/classes';
import {useColors} from '../theme/useColors';

/** A pulsing block that holds the place of what is loading. `className` gives its size. */
export function Skeleton({className}: {className: string}) {
  const {muted} = useColors();
  const opacity = useSharedValue(0.2);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.08, {duration: 800}), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({opacity: opacity.get()}), [opacity]);

  return (
    <View
      className={classes(
        'overflow-hidden',
        !className.includes('rounded') && 'rounded-lg',
        className,
      )}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, {backgroundColor: muted}, pulse]}
      />
    </View>
  );
}
