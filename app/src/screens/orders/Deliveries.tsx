import {isWaiting} from '@stockslip/core/drafts/draft';
import {draftFigures} from '@stockslip/core/drafts/figures';
import {orderKinds} from '@stockslip/core/orders/kinds';
import type {Order} from '@stockslip/core/orders/order';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {Badge} from '../../components/basics/Badge';
import {Section} from '../../components/cards/Section';
import {ListRow} from '../../components/lists/ListRow';
import {selectDrafts} from '../../features/drafts/selectors';
import {useFormat} from '../../hooks/useFormat';
import {useAppNavigation} from '../../navigation/types';
import {documentLooks} from '../../parts/documents/documentLooks';
import {useAppSelector} from '../../store/hooks';

/** The documents that name an order, and those that wait on this device. */
export function Deliveries({order}: {order: Order}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  // One that got no answer may have been posted all the same.
  const waiting = useAppSelector(
    state =>
      selectDrafts(state).filter(
        draft => draft.delivers?.id === order.id && isWaiting(draft),
      ),
    shallowEqual,
  ).filter(({id}) => !order.deliveries.some(one => one.id === id));
  const {type} = orderKinds[order.kind];
  const {icon, tone} = documentLooks[type];
  if (order.deliveries.length + waiting.length === 0) return null;

  return (
    <Section title={t('orders.deliveries')}>
      {order.deliveries.map(({id, number, date, status, total}) => (
        <ListRow
          key={id}
          icon={icon}
          iconTone={status === 'voided' ? 'muted' : tone}
          title={number}
          subtitle={format.date(date)}
          badge={
            status === 'voided' && (
              <Badge label={t('documents.statuses.voided')} tone="bad" />
            )
          }
          value={format.amount(total)}
          valueTone={status === 'voided' ? 'muted' : 'ink'}
          onPress={() => navigation.push('DocumentDetail', {id})}
        />
      ))}
      {waiting.map(draft => (
        <ListRow
          key={draft.id}
          icon="cloud-upload-outline"
          iconTone="caution"
          title={t(`common.documentTypes.${type}`)}
          badge={<Badge label={t('drafts.status.waiting')} tone="caution" />}
          value={format.amount(draftFigures(draft).total)}
          onPress={() => navigation.push('Editor', {draftId: draft.id})}
        />
      ))}
    </Section>
  );
}
