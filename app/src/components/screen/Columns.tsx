import {Children, useContext, type ReactNode} from 'react';
import {View} from 'react-native';
import {useWide} from '../../hooks/useLayout';
import {ClosePane} from './Pane';

/** In a wide window each child is a column. On a phone or in a pane they follow one another. */
export function Columns({children}: {children: ReactNode}) {
  const inPane = useContext(ClosePane) !== null;
  if (!useWide() || inPane) return children;
  return (
    <View className="flex-row items-start gap-5">
      {Children.map(
        children,
        column => column && <View className="flex-1 gap-3">{column}</View>,
      )}
    </View>
  );
}
