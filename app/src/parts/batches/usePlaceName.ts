import {useWarehousesInUse} from '../../sync/useLists';

/** Gives a warehouse's name, in a company that has more than one. */
export function usePlaceName() {
  const warehouses = useWarehousesInUse();
  return (id: string) =>
    warehouses.length > 1
      ? warehouses.find(one => one.id === id)?.name
      : undefined;
}
