import type {ChartPoint} from '@stockslip/core/reports/page';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ProgressBar} from '../../../components/basics/ProgressBar';
import {Text} from '../../../components/basics/Text';
import {Card} from '../../../components/cards/Card';
import {useFormat} from '../../../hooks/useFormat';

export function TopSales({
  products,
  onPress,
}: {
  products: ChartPoint[];
  onPress: () => void;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const [best] = products;
  if (!best) return null;

  return (
    <Card onPress={onPress} className="gap-2.5">
      <Text variant="label">{t('reports.dashboard.topSales')}</Text>
      {products.map(({label, value}, rank) => (
        <View key={rank} className="gap-1">
          <View className="flex-row gap-3">
            <Text numberOfLines={2} className="flex-1">
              {label}
            </Text>
            <Text variant="strong">{format.amount(value)}</Text>
          </View>
          <View aria-hidden>
            <ProgressBar
              label={label ?? ''}
              value={Number(value) / Number(best.value)}
            />
          </View>
        </View>
      ))}
    </Card>
  );
}
