import {skipToken} from '@reduxjs/toolkit/query';
import {useTranslation} from 'react-i18next';
import {useDebounced} from '../../hooks/useDebounced';
import {useFormat} from '../../hooks/useFormat';
import {useSession} from '../../hooks/useSession';
import {orderMatches} from '../../parts/orders/orderMatches';
import {useOpenOrders} from '../../parts/orders/useOrders';
import {orderIcons, useOrderText} from '../../parts/orders/useOrderText';
import {joinNotes} from '../../parts/records/joinNotes';
import {useListOrdersInfiniteQuery} from '../../services/ordersApi';
import {HITS_OF_A_KIND as limit, type Hit} from './HitRow';
import {usePush} from './usePush';

/** Open orders are on the device. Only the server can search the finished ones. */
export function useOrderHits(query: string) {
  const {t} = useTranslation();
  const format = useFormat();
  const push = usePush();
  const {standingOf} = useOrderText();
  const wanted = useSession().company.usesOrders && query !== '';
  const {orders, error: unread} = useOpenOrders();
  const q = useDebounced(query, 150);
  const settled = q === query;
  const {currentData, error} = useListOrdersInfiniteQuery(
    wanted && q ? {query: {q, finished: 'true', limit}} : skipToken,
  );

  const open = (wanted && orders?.filter(orderMatches(query))) || [];
  const finished = (settled && currentData?.pages[0]?.items) || [];
  const hitsOf = (some: typeof open) =>
    some.slice(0, limit).map((order): Hit => ({
      key: order.id,
      icon: orderIcons[order.kind],
      title: `${t(`orders.kinds.${order.kind}`)} ${order.number}`,
      note: joinNotes(order.partnerName, standingOf(order).label),
      figure: format.amount(order.total),
      open: () => push('OrderDetail', {id: order.id}),
    }));
  return {
    open: hitsOf(open),
    // The device's copy may be a moment behind.
    finished: hitsOf(finished.filter(({id}) => !open.some(o => o.id === id))),
    pending:
      wanted && !(settled && (currentData || error) && (orders || unread)),
  };
}
