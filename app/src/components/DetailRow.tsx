import {View} from 'react-native';
import type {Tone} from '../theme/colors';
import {Text} from './Text';

interface Props {
  label: string;
  value: string;
  tone?: Tone;
  strong?: boolean;
}

export function DetailRow({label, value, tone, strong}: Props) {
  return (
    <View className="flex-row items-baseline gap-4 py-1.5">
      <Text
        variant={strong ? 'strong' : 'body'}
        tone={strong ? 'ink' : 'muted'}
        className="max-w-[55%]"
      >
        {label}
      </Text>
      <Text
        variant={strong ? 'heading' : 'body'}
        tone={tone}
        className="flex-1 text-right"
      >
        {value}
      </Text>
    </View>
  );
}
