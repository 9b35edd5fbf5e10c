import {useNavigation} from '@react-navigation/native';
import {useCallback, useSyncExternalStore} from 'react';

/**
 * True while a `costly` query's screen is out of sight, where it would otherwise
 * run again after each sale. For any other query, leaving the screen redraws nothing.
 */
export function useWaitsWhileCovered(costly: boolean) {
  const navigation = useNavigation();
  const listen = useCallback(
    (onChange: () => void) => {
      const stops = [
        navigation.addListener('focus', onChange),
        navigation.addListener('blur', onChange),
      ];
      return () => stops.forEach(stop => stop());
    },
    [navigation],
  );
  return useSyncExternalStore(listen, () => costly && !navigation.isFocused());
}
