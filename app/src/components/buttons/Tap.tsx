import {createContext, useContext} from 'react';
import {Pressable, type PressableProps} from 'react-native';
import {classes} from '../../theme/classes';

interface Props extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
}

/** True inside a row that is being swiped, where lifting the finger must not count as a tap. */
export const TapsIgnored = createContext(false);

/** The base of whatever can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Tap({className, onPress, ...props}: Props) {
  const ignored = useContext(TapsIgnored);
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => !ignored && onPress()}
      className={classes('min-h-11 min-w-11 active:opacity-70', className)}
    />
  );
}
