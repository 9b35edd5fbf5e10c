import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, type RefObject} from 'react';

const PLACES = {middle: 0.5, foot: 1};

/** Once for each new `trigger`, brings a row into view, or the list's header if there is no such row. */
export function useScrollTo<Item>(
  list: RefObject<FlashListRef<Item> | null>,
  trigger: object | undefined,
  place: keyof typeof PLACES,
  findIndex: () => number,
) {
  const handled = useRef<object>(undefined);

  useEffect(() => {
    if (!trigger || trigger === handled.current) return;
    handled.current = trigger;
    const index = findIndex();
    if (index < 0) list.current?.scrollToTop({animated: true});
    else
      void list.current?.scrollToIndex({
        index,
        viewPosition: PLACES[place],
        animated: false,
      });
  });
}
