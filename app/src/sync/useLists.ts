import {useCallback, useSyncExternalStore} from 'react';
import type {Catalogue} from './catalogue';
import {useCatalogue} from './useCatalogue';
import {useLiveRead} from './useLiveRead';
import {LIST_TABLES, type CatalogueTable} from './writes';

export function useLists() {
  const catalogue = useCatalogue();
  const subscribe = useCallback(
    (onChange: () => void) => catalogue.watch(LIST_TABLES, onChange),
    [catalogue],
  );
  return useSyncExternalStore(subscribe, catalogue.lists);
}

const STOCKED_PLACES: CatalogueTable[] = ['warehouses', 'stock'];

async function inactiveWithStock(catalogue: Catalogue) {
  const ids: string[] = [];
  for (const {id, active} of catalogue.lists().warehouses)
    if (!active && (await catalogue.countHeldIn(id))) ids.push(id);
  return ids;
}

/** The active warehouses, and any deactivated one that still holds something. */
export function useWarehousesInUse() {
  'use memo';
  const stocked = useLiveRead(STOCKED_PLACES, inactiveWithStock, true).data;
  return useWarehouses().filter(
    ({id, active}) => active || stocked?.includes(id),
  );
}

export const useWarehouses = () => useLists().warehouses;
export const useAccounts = () => useLists().accounts;
export const useCategories = () => useLists().categories;
export const useStaffNames = () => useLists().staff;
