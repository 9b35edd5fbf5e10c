import {View} from 'react-native';
import {Text} from '../../../../components/basics/Text';

export function SumRow({label, value}: {label: string; value: string}) {
  return (
    <View className="flex-row gap-3 py-1">
      <Text variant="cell" tone="muted" className="flex-1">
        {label}
      </Text>
      <Text variant="cell">{value}</Text>
    </View>
  );
}
