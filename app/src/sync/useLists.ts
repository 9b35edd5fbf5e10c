import {useCallback, useSyncExternalStore} from 'react';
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
