import type {ReactNode} from 'react';
import {View, type ViewStyle} from 'react-native';

interface Props {
  inset: number;
  /** In a wide window, the column whose right edge the actions keep to. */
  column?: ViewStyle;
  /** It stands at the side of a wide window, as a card. */
  beside?: boolean;
  children: ReactNode;
}

/** Holds a screen's main actions, which on a phone is where a thumb reaches them. */
export function ActionBar({inset, column, beside, children}: Props) {
  const aboveHomeBar = {paddingBottom: Math.max(inset, column ? 12 : 16)};
  if (beside)
    return (
      <View className="m-4 ml-0 w-80 gap-4 rounded-card border border-line bg-surface p-4">
        {children}
      </View>
    );
  if (column)
    return (
      <View
        className="border-t border-line bg-surface pt-3"
        style={aboveHomeBar}
      >
        <View className="items-end px-4" style={column}>
          <View className="w-full max-w-[400px] gap-3">{children}</View>
        </View>
      </View>
    );
  return (
    <View
      className="-mx-px gap-3 rounded-t-sheet border border-b-0 border-line bg-surface px-4 pt-4"
      style={aboveHomeBar}
    >
      {children}
    </View>
  );
}
