import type {ExpiringBatch} from '@stockslip/core/api/batches';
import {batchKey, isExpired} from '@stockslip/core/batches/batch';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {useAttempt} from '../../hooks/useAttempt';
import {usePages} from '../../hooks/usePages';
import {usePermissions} from '../../hooks/usePermissions';
import {useSession} from '../../hooks/useSession';
import {useToday} from '../../hooks/useToday';
import type {ScreenProps} from '../../navigation/types';
import {useBatchDisposal} from '../../parts/batches/useBatchDisposal';
import {documentLooks} from '../../parts/documents/documentLooks';
import {request} from '../../services/api';
import {useListExpiringInfiniteQuery} from '../../services/batchesApi';
import {useAppDispatch} from '../../store/hooks';
import type {AppThunk} from '../../store/types';
import {ExpiringCard} from './ExpiringCard';
import {useWarningDays} from './useWarningDays';

const keyOf = (batch: ExpiringBatch) =>
  batch.productId + batch.warehouseId + batchKey(batch);

/** The list has the soonest first, so its pages are read until one ends in date. */
const allExpired =
  (today: string, productId?: string): AppThunk<Promise<ExpiringBatch[]>> =>
  async dispatch => {
    const found: ExpiringBatch[] = [];
    let cursor: string | undefined;
    do {
      const query = {productId, cursor, limit: 200};
      const {items, next} = await dispatch(request('listExpiring', {query}));
      const expired = items.filter(one => isExpired(one, today));
      found.push(...expired);
      cursor = (expired.length === items.length && next) || undefined;
    } while (cursor);
    return found;
  };

export function ExpiringScreen({route}: ScreenProps<'Expiring'>) {
  const {productId} = route.params ?? {};
  const {t} = useTranslation();
  const today = useToday();
  const attempt = useAttempt();
  const dispatch = useAppDispatch();
  const {canPost} = usePermissions();
  const {expiryDays} = useSession().company;
  const {writeOff} = useBatchDisposal();
  const days = useWarningDays();
  const pages = usePages(useListExpiringInfiniteQuery({query: {productId}}));
  const second = pages.items?.[1];

  return (
    <Screen
      title={t('batches.risk.title')}
      scroll={false}
      menu={days.change && [days.change]}
      footer={
        second &&
        isExpired(second, today) &&
        canPost('write_off') && (
          <Button
            label={t('batches.risk.writeOffAll')}
            icon={documentLooks.write_off.icon}
            onPress={() =>
              attempt(() =>
                dispatch(allExpired(today, productId)).then(writeOff),
              )
            }
          />
        )
      }
    >
      <PagedList
        {...pages}
        keyOf={keyOf}
        renderItem={batch => <ExpiringCard batch={batch} />}
        empty={
          <EmptyState
            icon="checkmark-circle-outline"
            tone="good"
            title={t('batches.risk.none')}
            message={t('batches.risk.noneHint', {days: expiryDays})}
          />
        }
      />
      {days.sheet}
    </Screen>
  );
}
