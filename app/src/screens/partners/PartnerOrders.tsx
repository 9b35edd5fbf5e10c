import {tradesAs} from '@stockslip/core/records/partners';
import type {Partner} from '@stockslip/core/records/schemas';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import {Section} from '../../components/cards/Section';
import {OrderRow} from '../../parts/orders/OrderRow';
import {useOpenOrders} from '../../parts/orders/useOrders';
import {useStartOrder} from '../../parts/orders/useStartOrder';

/** A partner's open orders, and the way to a new one. */
export function PartnerOrders({partner}: {partner: Partner}) {
  const {t} = useTranslation();
  const {orders = []} = useOpenOrders({partnerId: partner.id});
  const creations = useStartOrder()
    .newOrders(partner)
    .filter(({kind}) => partner.active && tradesAs(partner, kind));
  if (orders.length + creations.length === 0) return null;

  return (
    <Section title={t(orders.length > 0 ? 'orders.open' : 'orders.title')}>
      {orders.map(order => (
        <OrderRow key={order.id} order={order} partnerShown />
      ))}
      {creations.map(({kind, ...action}) => (
        <Button key={kind} {...action} variant="secondary" />
      ))}
    </Section>
  );
}
