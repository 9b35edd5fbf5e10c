import {useFlashListContext} from '@shopify/flash-list';
import {useDeferredValue, type ReactNode} from 'react';

interface Props {
  items: unknown;
  index: number;
  children: ReactNode;
}

/** When the items change, a row below the fold waits until those in sight have been shown. */
export function NearFirst({items, index, children}: Props) {
  const list = useFlashListContext()?.getRef();
  const before = useDeferredValue(children);
  const replaced = useDeferredValue(items) !== items;
  const waits =
    replaced && list && index > list.computeVisibleIndices().endIndex;
  return waits ? before : children;
}
