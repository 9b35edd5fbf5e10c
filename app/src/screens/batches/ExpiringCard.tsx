import type {ExpiringBatch} from '@stockslip/core/api/batches';
import {nameWithSpec} from '@stockslip/core/slips/lineBlocks';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Divider} from '../../components/basics/Divider';
import {Card} from '../../components/cards/Card';
import {ListRow} from '../../components/lists/ListRow';
import {useFormat} from '../../hooks/useFormat';
import {useAppNavigation} from '../../navigation/types';
import {BatchLine} from '../../parts/batches/BatchLine';
import {DisposalButtons} from '../../parts/batches/DisposalButtons';
import {usePlaceName} from '../../parts/batches/usePlaceName';
import {useStockText} from '../../parts/stock/useStockText';
import {useProduct} from '../../sync/useRecords';

export function ExpiringCard({batch}: {batch: ExpiringBatch}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const {withUnit} = useStockText();
  const placeOf = usePlaceName();
  const {productId: id, qty, value, purchase} = batch;
  const product = useProduct(id).data;
  const name = product ? nameWithSpec(product) : ' ';
  const supplier = purchase?.partnerName;

  return (
    <Card flush label={name}>
      <ListRow
        bare
        title={name}
        subtitle={supplier && t('batches.risk.from', {name: supplier})}
        value={value && format.money(value)}
        onPress={() => navigation.navigate('ProductDetail', {id})}
      />
      <View className="px-3.5 pb-2">
        <Divider className="mb-1" />
        <BatchLine
          held
          productId={id}
          batch={batch}
          qty={withUnit(qty, product?.unit ?? '')}
          place={placeOf(batch.warehouseId)}
        />
        <DisposalButtons batch={batch} neverBought={purchase === null} />
      </View>
    </Card>
  );
}
