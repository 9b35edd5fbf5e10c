import {Pressable, type PressableProps} from 'react-native';
import {classes} from '../theme/classes';

interface Props extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
}

/** The base of whatever can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Tap({className, onPress, ...props}: Props) {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => onPress()}
      className={classes('min-h-11 min-w-11 active:opacity-70', className)}
    />
  );
}
