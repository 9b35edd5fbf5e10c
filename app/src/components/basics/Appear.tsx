import {useEffect, type ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

interface Props {
  /** How far below its place it starts. */
  rise?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades and slides its children in, unless the phone is set to reduce motion. */
export function Appear({rise = 0, style, children}: Props) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, {duration: 180, easing: Easing.out(Easing.cubic)}),
    );
  }, [progress]);

  const motion = useAnimatedStyle(
    () => ({
      opacity: progress.get(),
      transform: [{translateY: (1 - progress.get()) * rise}],
    }),
    [progress, rise],
  );
  return <Animated.View style={[style, motion]}>{children}</Animated.View>;
}
