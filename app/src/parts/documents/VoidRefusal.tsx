import {batchKey} from '@stockslip/core/batches/batch';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {DetailRow} from '../../components/cards/DetailRow';
import {Notice} from '../../components/feedback/Notice';
import {useErrorText} from '../../hooks/useErrorText';
import {useFormat} from '../../hooks/useFormat';
import {useBatchText} from '../batches/useBatchText';
import {joinNotes} from '../records/joinNotes';
import {useStockText} from '../stock/useStockText';
import {asFailure} from '../../services/failure';

/** Why a void was refused, and what to do about it. */
export function VoidRefusal({error}: {error: unknown}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {unitOf} = useStockText();
  const {batchText} = useBatchText();
  const errorText = useErrorText();
  const failure = asFailure(error);

  function message() {
    switch (failure.code) {
      case 'insufficient_stock':
        if (failure.products.every(({batch}) => batch))
          return t('batches.voidRefused');
        // A shortage just before a past count cannot be cured by buying today, so it needs other advice.
        return failure.products.some(({countedOn}) => countedOn)
          ? t('documents.void.beforeCount')
          : t('documents.void.insufficient_stock');
      case 'offline':
        return t('documents.void.offline');
      case 'period_locked':
        return t('documents.void.period_locked', {
          date: format.date(failure.closedThrough),
        });
      default:
        return errorText(error);
    }
  }

  return (
    <View className="gap-1">
      <Notice tone="bad" message={message()} />
      {failure.code === 'insufficient_stock' &&
        failure.products.map(
          ({
            productId,
            warehouseId,
            name,
            unit,
            available,
            countedOn,
            batch,
          }) => (
            <DetailRow
              key={productId + warehouseId + batchKey(batch ?? {})}
              label={joinNotes(name, batch && batchText(batch))}
              value={t(`documents.void.${countedOn ? 'leftThen' : 'left'}`, {
                date: countedOn && format.date(countedOn),
                qty: format.qty(available),
                unit: unitOf(available, unit),
              })}
            />
          ),
        )}
    </View>
  );
}
