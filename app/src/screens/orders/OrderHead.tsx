import type {Order} from '@stockslip/core/orders/order';
import {unitsOrdered} from '@stockslip/core/orders/progress';
import {taxRowsOf} from '@stockslip/core/slips/taxRows';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../components/basics/Badge';
import {Divider} from '../../components/basics/Divider';
import {ProgressBar} from '../../components/basics/ProgressBar';
import {Text} from '../../components/basics/Text';
import type {Action} from '../../components/buttons/action';
import {Card} from '../../components/cards/Card';
import {DetailRow} from '../../components/cards/DetailRow';
import {ListRow} from '../../components/lists/ListRow';
import {useFormat} from '../../hooks/useFormat';
import {useLanguage} from '../../hooks/useLanguage';
import {useAppNavigation} from '../../navigation/types';
import {orderIcons, useOrderText} from '../../parts/orders/useOrderText';
import {useWording} from '../../printing/useWording';

interface Props {
  order: Order;
  give: Action | false;
}

/** Which order it is, whom it is with, who takes it, and how far it has got. */
export function OrderHead({order, give}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const wording = useWording(useLanguage());
  const navigation = useAppNavigation();
  const standing = useOrderText().standingOf(order);
  const {kind, lines, driverName, reference} = order;
  // Lines are in different units, so each counts the same.
  const shares = lines.map(line =>
    Math.min(
      1,
      Number(line.deliveredUnits) / Number(unitsOrdered(line).toString()),
    ),
  );
  const share = shares.reduce((all, one) => all + one, 0) / lines.length;
  const progress = t('orders.progress', {
    done: shares.filter(one => one === 1).length,
    all: lines.length,
  });

  return (
    <Card flush>
      <ListRow
        bare
        icon={orderIcons[kind]}
        iconTone={standing.tone}
        title={order.number}
        badge={<Badge {...standing} />}
      />
      <Divider className="mx-3.5" />
      <ListRow
        bare
        chevron
        icon={kind === 'customer' ? 'person-outline' : 'storefront-outline'}
        title={order.partnerName}
        subtitle={order.partnerAddress}
        onPress={() => navigation.push('PartnerDetail', {id: order.partnerId})}
      />
      <Divider className="mx-3.5" />
      {give || driverName ? (
        <>
          <ListRow
            bare
            chevron={Boolean(give)}
            icon="car-outline"
            title={driverName ?? t('orders.driver.choose')}
            subtitle={driverName && t('orders.driver.label')}
            onPress={give ? give.onPress : undefined}
          />
          <Divider className="mx-3.5" />
        </>
      ) : null}
      <View className="px-3.5 py-2">
        {reference ? (
          <DetailRow label={t('editor.fields.reference')} value={reference} />
        ) : null}
        {taxRowsOf(order, wording).map(({label, amount}) => (
          <DetailRow key={label} label={label} value={format.money(amount)} />
        ))}
        <DetailRow
          strong
          label={t('common.total')}
          value={format.money(order.total)}
        />
        {share > 0 && (
          <View className="gap-1.5 py-1.5">
            <ProgressBar label={progress} value={share} tone="good" />
            <Text variant="caption">{progress}</Text>
          </View>
        )}
      </View>
    </Card>
  );
}
