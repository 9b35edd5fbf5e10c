import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';

/** A ref for a PagedList, which goes back to its top whenever `search` changes. */
export function useListTop<Item>(search: unknown) {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    list.current?.scrollToTop({animated: false});
  }, [search]);
  return list;
}
