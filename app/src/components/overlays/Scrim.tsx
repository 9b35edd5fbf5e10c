import {Pressable, StyleSheet} from 'react-native';
import {Appear} from '../basics/Appear';

/** Dims what is behind. Screen readers skip it and use the Close button. */
export function Scrim({onPress}: {onPress: () => void}) {
  return (
    <Appear style={StyleSheet.absoluteFill}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onPress()}
        className="flex-1 bg-scrim/70 web:outline-none"
      />
    </Appear>
  );
}
