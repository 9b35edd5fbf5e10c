import {useNavigation} from '@react-navigation/native';
import type {Draft, Named} from '@stockslip/core/drafts/draft';
import {
  deliversOrders,
  ORDER_KINDS,
  orderKinds,
  writesOrders,
} from '@stockslip/core/orders/kinds';
import type {Order} from '@stockslip/core/orders/order';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/buttons/action';
import type {OrderSeed} from '../../features/drafts/orderSeeds';
import {selectDrafts} from '../../features/drafts/selectors';
import {useStartDocument} from '../../features/drafts/useStartDocument';
import {useSession} from '../../hooks/useSession';
import {useAppStore} from '../../store/hooks';
import {orderIcons} from './useOrderText';

/** The actions that open the editor for an order. Each is missing where the user's roles do not allow it. */
export function useStartOrder() {
  const {t} = useTranslation();
  const {company, staff} = useSession();
  const {navigate} = useNavigation();
  const store = useAppStore();
  const {start} = useStartDocument();

  /** Goes on with a draft that was left half done, if there is one. */
  function resume(isIts: (draft: Draft) => boolean, seed: OrderSeed) {
    const begun = selectDrafts(store.getState()).find(isIts);
    if (begun) navigate('Editor', {draftId: begun.id});
    else void start(seed);
  }

  return {
    newOrders: (partner?: Named) =>
      ORDER_KINDS.filter(
        kind => company.usesOrders && writesOrders(staff.roles, kind),
      ).map(kind => ({
        kind,
        label: t(`orders.new.${kind}`),
        icon: orderIcons[kind],
        onPress: () =>
          void start({type: orderKinds[kind].type, asOrder: true, partner}),
      })),

    deliver: (order: Order): Action | false =>
      order.status === 'open' &&
      deliversOrders(staff.roles, order.kind) && {
        label: t(`orders.deliver.${order.kind}`),
        icon: 'checkmark-circle-outline',
        onPress: () =>
          resume(
            ({delivers, sendState, replaces}) =>
              delivers?.id === order.id && sendState === 'unsent' && !replaces,
            {deliver: order},
          ),
      },

    edit: (order: Order): Action | false =>
      order.status !== 'closed' &&
      writesOrders(staff.roles, order.kind) && {
        label: t('common.edit'),
        icon: 'create-outline',
        onPress: () =>
          resume(
            ({ordering}) =>
              ordering?.edits?.id === order.id &&
              ordering.edits.revision === order.revision,
            {editOrder: order},
          ),
      },
  };
}
