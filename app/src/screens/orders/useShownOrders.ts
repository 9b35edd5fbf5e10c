import {skipToken} from '@reduxjs/toolkit/query';
import {orderKindsReadBy} from '@stockslip/core/orders/kinds';
import type {Order} from '@stockslip/core/orders/order';
import {useDebounced} from '../../hooks/useDebounced';
import {usePages} from '../../hooks/usePages';
import {useSession} from '../../hooks/useSession';
import type {Views} from '../../navigation/views';
import {orderMatches} from '../../parts/orders/orderMatches';
import {useOpenOrders} from '../../parts/orders/useOrders';
import {useListOrdersInfiniteQuery} from '../../services/ordersApi';
import {usePull} from '../../sync/useSync';

export type Shown = NonNullable<Views['Orders']['show']>;

/** The orders that a view of the list holds. Someone with orders to deliver starts at their own. */
export function useShownOrders({show, q = ''}: Views['Orders']) {
  const {staff} = useSession();
  const pull = usePull();
  const {orders, error} = useOpenOrders();
  const isMine = ({driverId}: Order) => driverId === staff.id;
  const drives = Boolean(orders?.some(isMine));
  const shown = show ?? (drives ? 'mine' : 'customer');
  const choices: Shown[] = [
    ...(drives || shown === 'mine' ? (['mine'] as const) : []),
    ...orderKindsReadBy(staff.roles),
    'finished',
  ];

  const sought = useDebounced(q);
  const finished = usePages(
    useListOrdersInfiniteQuery(
      shown === 'finished' ? {query: {finished: 'true', q: sought}} : skipToken,
    ),
  );
  const open = {
    items: orders
      ?.filter(order =>
        shown === 'mine' ? isMine(order) : order.kind === shown,
      )
      .filter(orderMatches(q)),
    error,
    onRefresh: pull,
  };
  return {shown, choices, list: shown === 'finished' ? finished : open};
}
