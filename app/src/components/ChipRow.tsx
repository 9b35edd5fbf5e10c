import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

/** Scrolls sideways under the screen's gutters. The chips' spare touch height takes no room. */
export function ChipRow({
  label,
  children,
}: {
  label?: string;
  children: ReactNode;
}) {
  return (
    <View role="group" aria-label={label} className="-mx-4 -my-[5px]">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="items-center gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
