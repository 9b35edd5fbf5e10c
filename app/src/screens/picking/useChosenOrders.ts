import {groupBy} from '@stockslip/core/collections/groups';
import type {Order} from '@stockslip/core/orders/order';
import {MOST_ORDERS_PICKED} from '@stockslip/core/picking/list';
import {useMemo, useState} from 'react';
import {selectDrafts} from '../../features/drafts/selectors';
import {useEntryConfig} from '../../features/entryConfig/useEntryConfig';
import {loadingsAmong} from '../../features/picking/pickingDrafts';
import {useToday} from '../../hooks/useToday';
import {useOpenOrders} from '../../parts/orders/useOrders';
import {useAppSelector} from '../../store/hooks';
import {useStaffNames, useWarehouses} from '../../sync/useLists';

/** `due`, `all`, a driver's id, or the ids of the orders that were ticked. */
export type Choice = string | string[];

/** Which of the open customer orders go on the list. */
export function useChosenOrders() {
  const today = useToday();
  const {orders: data, error} = useOpenOrders();
  const drafts = useAppSelector(selectDrafts);
  const staff = useStaffNames();
  const warehouses = useWarehouses().filter(({active}) => active);
  const usualId = useEntryConfig('sale').defaultWarehouseId;
  const [asked, choose] = useState<Choice>();
  const [askedFromId, setFromId] = useState<string>();

  const isVan = (id: string) => staff.some(one => one.ownWarehouseId === id);
  const from =
    warehouses.find(({id}) => id === (askedFromId ?? usualId)) ??
    warehouses.find(({id}) => !isVan(id)) ??
    warehouses[0];
  const fromId = from?.id;

  const sorted = useMemo(() => {
    const loadings = loadingsAmong(drafts);
    const listed = new Set(
      loadings.flatMap(({picking}) => picking!.orders.map(({id}) => id)),
    );
    const open = data?.filter(({kind}) => kind === 'customer') ?? [];
    const here = open.filter(
      ({id, warehouseId}) => warehouseId === fromId && !listed.has(id),
    );
    const isDue = ({dueDate}: Order) => !dueDate || dueDate <= today;
    const choice = asked ?? (here.some(isDue) ? 'due' : 'all');
    const isChosen = (order: Order) =>
      Array.isArray(choice)
        ? choice.includes(order.id)
        : choice === 'all' ||
          (choice === 'due' ? isDue(order) : order.driverId === choice);
    const wanted = here.filter(isChosen);
    const elsewhere = open.filter(
      order => order.warehouseId !== fromId && isChosen(order),
    );
    return {
      choice,
      here,
      loadings,
      orders: wanted.slice(0, MOST_ORDERS_PICKED),
      leftOut: Math.max(0, wanted.length - MOST_ORDERS_PICKED),
      elsewhere: [...groupBy(elsewhere, order => order.warehouseId).values()],
    };
  }, [data, drafts, fromId, asked, today]);

  const drivers = staff.filter(({id}) =>
    sorted.here.some(order => order.driverId === id),
  );
  const driving = drivers.filter(({id}) =>
    sorted.orders.some(order => order.driverId === id),
  );

  return {
    ...sorted,
    loaded: data !== undefined,
    error,
    choose,
    from,
    setFromId,
    warehouses,
    drivers,
    /** The van of the one driver whom the chosen orders have. */
    usualVanId: driving.length === 1 ? driving[0]!.ownWarehouseId : undefined,
  };
}
export type ChosenOrders = ReturnType<typeof useChosenOrders>;
