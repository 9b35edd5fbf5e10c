import {isPartDelivered} from '@stockslip/core/orders/due';
import type {Order} from '@stockslip/core/orders/order';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/basics/Badge';
import {ListRow} from '../../components/lists/ListRow';
import {useFormat} from '../../hooks/useFormat';
import {useAppNavigation} from '../../navigation/types';
import {orderIcons, useOrderText} from './useOrderText';

interface Props {
  order: Order;
  /** The screen is already about its partner. */
  partnerShown?: boolean;
  bare?: boolean;
}

/** An order in a list. A tap opens it. */
export function OrderRow({order, partnerShown, bare}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const {id, kind, number, partnerName, lines} = order;
  const standing = useOrderText().standingOf(order);

  return (
    <ListRow
      bare={bare}
      icon={orderIcons[kind]}
      iconTone={standing.tone}
      title={partnerShown ? t(`orders.kinds.${kind}`) : partnerName}
      subtitle={number}
      badge={<Badge {...standing} />}
      value={format.amount(order.total)}
      valueNote={
        isPartDelivered(order)
          ? t('orders.inPart')
          : t('editor.lines', {count: lines.length})
      }
      onPress={() => navigation.push('OrderDetail', {id})}
    />
  );
}
