import {isLocked, isWaiting} from '@stockslip/core/drafts/draft';
import {MOST_ORDERS_PICKED} from '@stockslip/core/picking/list';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Notice} from '../../components/feedback/Notice';
import {useAppNavigation} from '../../navigation/types';
import type {ChosenOrders} from './useChosenOrders';

/** Says which orders are not on the list, and why. */
export function ListNotices({
  loadings,
  elsewhere,
  leftOut,
  setFromId,
}: ChosenOrders) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View className="gap-2">
      {loadings.map(draft => {
        const sent = isWaiting(draft) || isLocked(draft);
        return (
          <Notice
            key={draft.id}
            tone="caution"
            message={t(sent ? 'picking.list.waiting' : 'picking.list.begun', {
              count: draft.picking!.orders.length,
            })}
            action={{
              label: t(sent ? 'picking.list.show' : 'picking.list.goOn'),
              onPress: () =>
                navigation.navigate(
                  sent || !draft.inspection ? 'Editor' : 'Inspection',
                  {draftId: draft.id},
                ),
            }}
          />
        );
      })}
      {elsewhere.map(orders => (
        <Notice
          key={orders[0].warehouseId}
          message={t('picking.list.elsewhere', {
            count: orders.length,
            name: orders[0].warehouseName,
          })}
          action={{
            label: t('picking.list.show'),
            onPress: () => setFromId(orders[0].warehouseId),
          }}
        />
      ))}
      {leftOut > 0 && (
        <Notice
          tone="caution"
          message={t('picking.list.tooMany', {most: MOST_ORDERS_PICKED})}
        />
      )}
    </View>
  );
}
