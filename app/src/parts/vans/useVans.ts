import {mayPost} from '@stockslip/core/roles/ownPlaces';
import {useEntryConfig} from '../../features/entryConfig/useEntryConfig';
import {useSession} from '../../hooks/useSession';
import {useLists} from '../../sync/useLists';

export interface Van {
  warehouse: {id: string; name: string};
  driverId: string;
  driverName: string;
  accountId?: string | null;
}

/** A van is someone's own warehouse, unless that is the one where purchases arrive. */
export function useVans() {
  const me = useSession().staff;
  const {staff, warehouses} = useLists();
  const storeId = useEntryConfig('purchase').defaultWarehouseId;
  // The user's own comes first, and the session knows of it sooner than the list does.
  const people = [
    {...me, active: true},
    ...staff.filter(({id}) => id !== me.id),
  ];
  const all = people.flatMap(
    ({id, name, active, ownWarehouseId, ownAccountId}): Van[] => {
      const warehouse = warehouses.find(each => each.id === ownWarehouseId);
      return active && warehouse?.active && warehouse.id !== storeId
        ? [{warehouse, driverId: id, driverName: name, accountId: ownAccountId}]
        : [];
    },
  );
  return {
    all,
    storeId,
    toSettle: all.filter(({warehouse}) =>
      mayPost(me, {type: 'count', warehouseId: warehouse.id}),
    ),
  };
}
