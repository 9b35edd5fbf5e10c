import {View} from 'react-native';
import {Icon, type IconName} from '../../components/basics/Icon';
import {Text} from '../../components/basics/Text';
import type {Tone} from '../../theme/colors';

interface Props {
  icon: IconName;
  text: string;
  tone?: Tone;
}

/** One quiet line about the draft. */
export function Fact({icon, text, tone = 'muted'}: Props) {
  return (
    <View className="flex-row gap-2 px-1">
      <Icon name={icon} size={16} tone={tone} />
      <Text variant="caption" tone={tone} numberOfLines={2} className="flex-1">
        {text}
      </Text>
    </View>
  );
}
