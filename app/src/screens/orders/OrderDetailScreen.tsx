import {isPartDelivered} from '@stockslip/core/orders/due';
import type {Order} from '@stockslip/core/orders/order';
import {orderWords} from '@stockslip/core/orders/words';
import {present} from '@stockslip/core/printouts/printout';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActionTile} from '../../components/buttons/ActionTile';
import {Button} from '../../components/buttons/Button';
import {ButtonRow} from '../../components/buttons/ButtonRow';
import {Section} from '../../components/cards/Section';
import {Notice} from '../../components/feedback/Notice';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/screen/Screen';
import {useFormat} from '../../hooks/useFormat';
import {useLanguage} from '../../hooks/useLanguage';
import type {ScreenProps} from '../../navigation/types';
import {useOrder} from '../../parts/orders/useOrders';
import {PdfButton} from '../../parts/pdf/PdfButton';
import {usePdfActions} from '../../parts/pdf/usePdfActions';
import {FactsCard} from '../../parts/records/FactsCard';
import {useHistoryAction} from '../../parts/records/useHistoryAction';
import {request} from '../../services/api';
import {usePull} from '../../sync/useSync';
import {Deliveries} from './Deliveries';
import {OrderHead} from './OrderHead';
import {OrderLineRow} from './OrderLineRow';
import {useOrderActions} from './useOrderActions';

function OrderPdfButton({order}: {order: Order}) {
  const {share, mail} = usePdfActions(order.partnerId);
  const params = {id: order.id};
  const title = orderWords[useLanguage()].sheets[order.kind];
  const pdf = {title, subtitle: order.number};
  return (
    <PdfButton
      pdf={pdf}
      actions={present(
        share(pdf, query => request('getOrderPdf', {params, query})),
        mail(pdf, body => request('mailOrder', {params, body})),
      )}
    />
  );
}

function OrderFacts({order}: {order: Order}) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <FactsCard
      title={t('documents.details')}
      facts={[
        [t('orders.dueDate'), order.dueDate && format.date(order.dueDate)],
        [t('documents.warehouse'), order.warehouseName],
        [t('documents.handledBy'), order.salespersonName],
        [t('orders.writtenBy'), order.createdByName],
        [t('orders.writtenAt'), format.dateTime(order.createdAt)],
      ]}
    />
  );
}

export function OrderDetailScreen({route}: ScreenProps<'OrderDetail'>) {
  const {t} = useTranslation();
  const pull = usePull();
  const historyOf = useHistoryAction();
  const {order, error, refetch} = useOrder(route.params.id);
  const {actionsOf, sheet} = useOrderActions();
  const actions = order && actionsOf(order);
  const begun = Boolean(
    order && (order.status !== 'open' || isPartDelivered(order)),
  );

  return (
    <Screen
      title={t(order ? `orders.kinds.${order.kind}` : 'orders.one')}
      menu={order && historyOf(order.id, order.number)}
      scroll={false}
      footer={
        actions && (
          <ButtonRow>
            <OrderPdfButton order={order} />
            {actions.pick && <Button {...actions.pick} variant="secondary" />}
            {actions.deliver && <Button {...actions.deliver} />}
          </ButtonRow>
        )
      }
    >
      <PagedList
        items={order?.lines}
        error={error}
        onRefresh={() => Promise.all([pull(), refetch()])}
        keyOf={(_, index) => String(index)}
        renderItem={line => <OrderLineRow line={line} begun={begun} />}
        empty={null}
        header={
          actions && (
            <>
              <OrderHead order={order} give={actions.give} />
              {order.note ? <Notice message={order.note} /> : null}
              <View className="flex-row gap-2">
                {present(actions.edit, actions.print, actions.close).map(
                  action => (
                    <ActionTile key={action.label} {...action} />
                  ),
                )}
              </View>
              <Section
                title={t('documents.lines', {count: order.lines.length})}
              />
            </>
          )
        }
        footer={
          order && (
            <>
              <Deliveries order={order} />
              <OrderFacts order={order} />
            </>
          )
        }
      />
      {sheet}
    </Screen>
  );
}
