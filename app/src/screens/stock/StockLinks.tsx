import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../components/choices/Chip';
import {useAppNavigation} from '../../navigation/types';
import {useWriteOff} from '../../parts/stock/useWriteOff';
import type {StockedProduct} from '../../sync/stockLevels';

interface Props {
  product: StockedProduct;
  warehouseId?: string;
}

/** What an open product of the stock list leads to. */
export function StockLinks({product, warehouseId}: Props) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const writeOff = useWriteOff(product, warehouseId);
  return (
    <View className="flex-row flex-wrap gap-x-2 pt-1">
      <Chip
        label={t('losses.stockCard')}
        icon="swap-vertical-outline"
        onPress={() => navigate('Movements', {id: product.id, warehouseId})}
      />
      {writeOff && <Chip {...writeOff} />}
    </View>
  );
}
