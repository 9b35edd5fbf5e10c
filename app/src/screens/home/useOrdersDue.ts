import {dueGroupOf} from '@stockslip/core/orders/due';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../hooks/useSession';
import {useToday} from '../../hooks/useToday';
import {useOpenOrders} from '../../parts/orders/useOrders';

/** What Home says of the open orders. A driver is told of their own. */
export function useOrdersDue() {
  const {t} = useTranslation();
  const today = useToday();
  const {staff} = useSession();
  const {orders = []} = useOpenOrders();
  const own = orders.filter(({driverId}) => driverId === staff.id);
  const [due = 0, late = 0] = (['today', 'late'] as const).map(
    group =>
      (own.length > 0 ? own : orders).filter(
        order => dueGroupOf(order, today) === group,
      ).length,
  );
  return {
    tone: late > 0 ? ('caution' as const) : ('accent' as const),
    note:
      [
        due > 0 && t('orders.home.due', {count: due}),
        late > 0 && t('orders.home.late', {count: late}),
      ]
        .filter(Boolean)
        .join('\n') || t('orders.home.none'),
  };
}
