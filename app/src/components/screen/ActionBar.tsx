import type {ReactNode} from 'react';
import {View} from 'react-native';

/** Holds a screen's main actions where a thumb reaches them. */
export function ActionBar({
  inset,
  children,
}: {
  inset: number;
  children: ReactNode;
}) {
  return (
    <View
      className="-mx-px gap-3 rounded-t-sheet border border-b-0 border-line bg-surface px-4 pt-4"
      style={{paddingBottom: Math.max(inset, 16)}}
    >
      {children}
    </View>
  );
}
