import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../components/choices/Chip';

interface Props {
  shown: boolean;
  onToggle: () => void;
}

export function ChartChip({shown, onToggle}: Props) {
  const {t} = useTranslation();
  return (
    <View className="-my-[5px] ml-auto">
      <Chip
        label={t('tables.chart')}
        icon="bar-chart-outline"
        selected={shown}
        onPress={onToggle}
      />
    </View>
  );
}
