import {useCallback, useMemo} from 'react';
import {useGetOrderQuery} from '../../services/ordersApi';
import type {Catalogue} from '../../sync/catalogue';
import type {OrdersWanted} from '../../sync/orders';
import {useLiveRead} from '../../sync/useLiveRead';

const ORDERS = ['orders'] as const;

function useCopied({id, partnerId, productId}: OrdersWanted) {
  return useLiveRead(
    ORDERS,
    useCallback(
      (catalogue: Catalogue) => catalogue.orders({id, partnerId, productId}),
      [id, partnerId, productId],
    ),
    true,
  );
}

/** The open orders as this device knows them, less what it has delivered with no signal, soonest due first. */
export function useOpenOrders(wanted: OrdersWanted = {}) {
  const {data, error} = useCopied(wanted);
  const orders = useMemo(
    () => data?.filter(({status}) => status === 'open'),
    [data],
  );
  return {orders, error};
}

/** An open order is on the device. A finished one, and one that was saved a moment ago, come from the server. */
export function useOrder(id: string) {
  const copy = useCopied({id});
  const {currentData, error, refetch} = useGetOrderQuery({params: {id}});
  const copied = copy.stale ? undefined : copy.data?.[0];
  const order =
    copied && copied.revision >= (currentData?.revision ?? 0)
      ? copied
      : currentData;
  return {order, error: order || copy.stale ? undefined : error, refetch};
}
