import {View} from 'react-native';
import {Icon} from '../../components/basics/Icon';
import {Text} from '../../components/basics/Text';
import {Tap} from '../../components/buttons/Tap';

interface Props {
  /** What the file has, and what it is taken for. */
  from: string;
  fromNote?: string;
  to: string;
  toNote?: string | null;
  muted?: boolean;
  onPress: () => void;
}

export function MappingRow({
  from,
  fromNote,
  to,
  toNote,
  muted,
  onPress,
}: Props) {
  return (
    <Tap
      onPress={onPress}
      className="min-h-[56px] flex-row items-center gap-2 px-3.5 py-2.5"
    >
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {from}
        </Text>
        {fromNote ? (
          <Text variant="caption" numberOfLines={1}>
            {fromNote}
          </Text>
        ) : null}
      </View>
      <View className="max-w-[46%] items-end">
        <Text
          weight="semibold"
          tone={muted ? 'muted' : 'accent'}
          className="text-right"
        >
          {to}
        </Text>
        {toNote ? (
          <Text variant="caption" numberOfLines={2} className="text-right">
            {toNote}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-down" size={18} tone="muted" />
    </Tap>
  );
}
