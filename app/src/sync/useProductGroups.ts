import {groupTree} from '@stockslip/core/records/productGroups';
import {useMemo} from 'react';
import {useLists} from './useLists';

/** The company's product groups. It uses none while `top` is empty. */
export function useProductGroups() {
  const {productGroups} = useLists();
  return useMemo(() => groupTree(productGroups), [productGroups]);
}
