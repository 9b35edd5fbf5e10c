import type {ReactNode, Ref} from 'react';
import {ScrollView, View} from 'react-native';
import {useWide} from '../../hooks/useLayout';

interface Props {
  label?: string;
  /** On a phone too, where every chip must stay in sight. */
  wraps?: boolean;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** Scrolls sideways under the screen's gutters, or in a wide window wraps, since a mouse cannot swipe. The chips' spare touch height takes no room. */
export function ChipRow({label, wraps, ref, children}: Props) {
  if (useWide() || wraps)
    return (
      <View
        role="group"
        aria-label={label}
        className="-my-[5px] max-w-full flex-row flex-wrap items-center gap-x-2"
      >
        {children}
      </View>
    );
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
