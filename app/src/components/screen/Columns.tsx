import {Children, type ReactNode} from 'react';
import {View} from 'react-native';
import {useWide} from '../../hooks/useLayout';

/** In a wide window each child is a column. On a phone they follow one another. */
export function Columns({children}: {children: ReactNode}) {
  if (!useWide()) return children;
  return (
    <View className="flex-row items-start gap-5">
      {Children.map(
        children,
        column => column && <View className="flex-1 gap-3">{column}</View>,
      )}
    </View>
  );
}
