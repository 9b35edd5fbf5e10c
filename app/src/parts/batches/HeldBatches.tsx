import {batchKey} from '@stockslip/core/batches/batch';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Divider} from '../../components/basics/Divider';
import {Section} from '../../components/cards/Section';
import {useFormat} from '../../hooks/useFormat';
import type {StockedProduct} from '../../sync/stockLevels';
import {BatchLine} from './BatchLine';
import {heldBatches} from './heldBatches';
import {usePlaceName} from './usePlaceName';

const AT_FIRST = 6;

/** The batches in which a product stands, soonest first. Nothing for one that is not dated. */
export function HeldBatches({product}: {product: StockedProduct}) {
  const {t} = useTranslation();
  const format = useFormat();
  const placeOf = usePlaceName();
  const [all, showAll] = useState(false);
  const batches = heldBatches(product);
  if (batches.length === 0) return null;

  const shown = all ? batches : batches.slice(0, AT_FIRST);
  const more = {
    label: t('batches.showAll', {n: batches.length}),
    onPress: () => showAll(true),
  };

  return (
    <View role="group" aria-label={t('batches.held')} className="gap-1.5 pt-2">
      <Divider />
      <Section
        title={t('batches.held')}
        action={shown.length < batches.length ? more : undefined}
      />
      <View>
        {shown.map(batch => (
          <BatchLine
            key={batch.warehouseId + batchKey(batch)}
            held
            productId={product.id}
            batch={batch}
            qty={format.qty(batch.qty)}
            place={placeOf(batch.warehouseId)}
          />
        ))}
      </View>
    </View>
  );
}
