import {nameWithSpec} from '@stockslip/core/slips/lineBlocks';
import type {Warning} from '@stockslip/core/warnings/warnings';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../components/basics/Badge';
import {Divider} from '../../components/basics/Divider';
import {Card} from '../../components/cards/Card';
import {ListRow} from '../../components/lists/ListRow';
import {useFormat} from '../../hooks/useFormat';
import {BatchLine} from '../../parts/batches/BatchLine';
import {DisposalButtons} from '../../parts/batches/DisposalButtons';
import {heldBatches} from '../../parts/batches/heldBatches';
import {usePlaceName} from '../../parts/batches/usePlaceName';
import {useStockText} from '../../parts/stock/useStockText';
import {useProduct} from '../../sync/useRecords';
import {warningLooks} from './warningLooks';

interface Props {
  warning: Warning;
  onPress: () => void;
}

/** What is at risk of one product, with its most pressing batch and the ways to be rid of that. */
export function ExpiringWarning({warning, onPress}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {unitOf} = useStockText();
  const placeOf = usePlaceName();
  const {refId: productId, figure, unit, value, expiresOn} = warning;
  const name = nameWithSpec(warning);
  const {icon, tone} = warningLooks.expiring;
  const soonest = heldBatches(useProduct(productId).data).find(
    one => one.expiresOn === expiresOn,
  );

  return (
    <Card flush label={name}>
      <ListRow
        bare
        icon={icon}
        iconTone={tone}
        title={name}
        subtitle={
          value && t('batches.risk.atRisk', {amount: format.money(value)})
        }
        badge={<Badge label={t('warnings.kinds.expiring')} tone={tone} />}
        value={format.qty(figure)}
        valueNote={unitOf(figure, unit ?? '')}
        onPress={onPress}
      />
      {soonest && (
        <View className="px-3.5 pb-2">
          <Divider className="mb-1" />
          <BatchLine
            held
            productId={productId}
            batch={soonest}
            qty={format.qty(soonest.qty)}
            place={placeOf(soonest.warehouseId)}
          />
          <DisposalButtons batch={{...soonest, productId}} />
        </View>
      )}
    </Card>
  );
}
