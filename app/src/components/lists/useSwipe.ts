import {useMemo, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

/** Sideways, before a touch counts as a swipe and not as a tap or a scroll. */
const SLOP = 10;
/** A flick counts as going on for this long. */
const FLICK_SECONDS = 0.05;

/**
 * Slides a row left by up to `width`. Gesture Handler's own Swipeable sets up
 * two gestures and six animated views, which a line that is scanned must wait for.
 */
export function useSwipe(width: number) {
  const shift = useSharedValue(0);
  const [swiped, setSwiped] = useState(false);

  const controls = useMemo(() => {
    // Not at once, or the finger that lets go of the row would also tap it.
    const onShut = () => void setTimeout(() => setSwiped(false), 0);
    const settle = (at: number) => {
      'worklet';
      shift.set(
        withTiming(at, {duration: 180}, arrived => {
          if (arrived && at === 0) scheduleOnRN(onShut);
        }),
      );
    };
    return {
      gesture: Gesture.Pan()
        .activeOffsetX([-SLOP, SLOP])
        .onStart(() => scheduleOnRN(setSwiped, true))
        .onChange(({changeX}) =>
          shift.set(clamp(shift.get() + changeX, -width, 0)),
        )
        .onEnd(({velocityX}) => {
          const headedFor = shift.get() + velocityX * FLICK_SECONDS;
          settle(headedFor < -width / 2 ? -width : 0);
        }),
      close: () => settle(0),
      reset() {
        shift.set(0);
        setSwiped(false);
      },
    };
  }, [shift, width]);

  const style = useAnimatedStyle(
    () => ({transform: [{translateX: shift.get()}]}),
    [shift],
  );
  return {...controls, swiped, style};
}
