import type {ReactNode, Ref} from 'react';
import {ScrollView, View} from 'react-native';

interface Props {
  label?: string;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** Scrolls sideways under the screen's gutters. The chips' spare touch height takes no room. */
export function ChipRow({label, ref, children}: Props) {
  return (
    <View role="group" aria-label={label} className="-mx-4 -my-[5px]">
      <ScrollView
        ref={ref}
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
