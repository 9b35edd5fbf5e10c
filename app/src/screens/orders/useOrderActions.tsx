import {isZero} from '@stockslip/core/numbers/decimal';
import {deliversOrders, writesOrders} from '@stockslip/core/orders/kinds';
import type {Order} from '@stockslip/core/orders/order';
import {orderSlip} from '@stockslip/core/slips/orderSlip';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/buttons/action';
import {useFeedback} from '../../components/feedback/context';
import {useStartPicking} from '../../features/picking/useStartPicking';
import {useAttempt} from '../../hooks/useAttempt';
import {usePermissions} from '../../hooks/usePermissions';
import {useAppNavigation} from '../../navigation/types';
import {useStartOrder} from '../../parts/orders/useStartOrder';
import {usePageSetup} from '../../printing/usePageSetup';
import {useWording} from '../../printing/useWording';
import {useCloseOrderMutation} from '../../services/ordersApi';
import {usePull} from '../../sync/useSync';
import {DriverSheet} from './DriverSheet';

export type OrderActions = ReturnType<typeof useOrderActions>['actionsOf'];

/** What can be done with an order. Each action is false where it cannot. Render `sheet` inside the screen. */
export function useOrderActions() {
  const {t} = useTranslation();
  const {roles} = usePermissions();
  const navigation = useAppNavigation();
  const {confirm, toast} = useFeedback();
  const attempt = useAttempt();
  const pull = usePull();
  const wording = useWording(usePageSetup().language);
  const {deliver, edit} = useStartOrder();
  const {pickOrder} = useStartPicking();
  const [closeOrder] = useCloseOrderMutation();
  const [giving, setGiving] = useState<Order>();

  async function askAndClose({id, number}: Order) {
    const sure = await confirm({
      title: t('orders.close.title', {number}),
      message: t('orders.close.message'),
      confirmLabel: t('orders.close.action'),
      destructive: true,
    });
    if (!sure) return;
    await closeOrder({params: {id}, body: {}}).unwrap();
    void pull();
    toast({message: t('orders.close.done', {number})});
  }

  function actionsOf(order: Order) {
    const open = order.status === 'open';
    const give: Action | false = open &&
      order.kind === 'customer' &&
      deliversOrders(roles, order.kind) && {
        label: t('orders.driver.choose'),
        icon: 'car-outline',
        onPress: () => setGiving(order),
      };
    const print: Action = {
      label: t('common.print'),
      icon: 'print-outline',
      onPress: () =>
        navigation.push('PrintPreview', {slip: orderSlip(order, wording)}),
    };
    const close: Action | false = open &&
      writesOrders(roles, order.kind) && {
        label: t('orders.close.action'),
        icon: 'ban-outline',
        destructive: true,
        onPress: () => attempt(() => askAndClose(order)),
      };
    const pick: Action | false = open &&
      deliversOrders(roles, order.kind) &&
      order.lines.some(line => !line.service && !isZero(line.leftUnits)) && {
        label: t(order.kind === 'customer' ? 'picking.pick' : 'picking.scanIn'),
        icon: 'barcode-outline',
        onPress: () => pickOrder(order),
      };
    return {
      deliver: deliver(order),
      pick,
      give,
      edit: edit(order),
      print,
      close,
    };
  }

  const sheet = giving && (
    <DriverSheet order={giving} onClose={() => setGiving(undefined)} />
  );
  return {actionsOf, sheet};
}
