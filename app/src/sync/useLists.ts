import type {DocumentType} from '@stockslip/core/documents/types';
import {useCallback, useMemo, useSyncExternalStore} from 'react';
import {entryConfigOf} from './reads';
import {useCatalogue} from './useCatalogue';
import {LIST_TOPICS} from './writes';

export function useLists() {
  const catalogue = useCatalogue();
  const subscribe = useCallback(
    (onChange: () => void) => catalogue.watch(LIST_TOPICS, onChange),
    [catalogue],
  );
  return useSyncExternalStore(subscribe, catalogue.lists);
}

export const useWarehouses = () => useLists().warehouses;
export const useAccounts = () => useLists().accounts;
export const useCategories = () => useLists().categories;
export const useStaffNames = () => useLists().staff;

export function useEntryConfig(type: DocumentType) {
  const lists = useLists();
  return useMemo(() => entryConfigOf(lists, type), [lists, type]);
}
