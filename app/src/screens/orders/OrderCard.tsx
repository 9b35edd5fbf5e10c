import type {Order} from '@stockslip/core/orders/order';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../components/basics/Icon';
import {Text} from '../../components/basics/Text';
import {Button} from '../../components/buttons/Button';
import {Card} from '../../components/cards/Card';
import {Chip} from '../../components/choices/Chip';
import {OrderRow} from '../../parts/orders/OrderRow';
import type {OrderActions} from './useOrderActions';

interface Props {
  order: Order;
  actionsOf: OrderActions;
}

/** An order with where it goes, who takes it, and the button that delivers it. */
export function OrderCard({order, actionsOf}: Props) {
  const {t} = useTranslation();
  const {deliver, give} = actionsOf(order);
  const {kind, status, driverName, partnerName} = order;
  const address =
    kind === 'customer' && status === 'open' && order.partnerAddress;

  return (
    <Card flush label={partnerName}>
      <OrderRow bare order={order} />
      {address ? (
        <View className="-mt-1.5 flex-row items-center gap-1.5 px-3.5 pb-2.5">
          <Icon name="location-outline" size={16} tone="accent" />
          <Text variant="caption" numberOfLines={2} className="flex-1">
            {address.replace(/\s*\n\s*/g, ', ')}
          </Text>
        </View>
      ) : null}
      {deliver && (
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1 px-3.5 pb-3.5">
          {give && (
            <Chip
              {...give}
              label={driverName ?? give.label}
              accessibleName={
                driverName
                  ? t('editor.labelled', {
                      label: t('orders.driver.label'),
                      value: driverName,
                    })
                  : give.label
              }
            />
          )}
          <Button {...deliver} className="grow" />
        </View>
      )}
    </Card>
  );
}
