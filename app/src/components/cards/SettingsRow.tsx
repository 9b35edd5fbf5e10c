import {View} from 'react-native';
import {Icon, type IconName} from '../basics/Icon';
import {IconTile} from '../basics/IconTile';
import {Text} from '../basics/Text';
import {Tap} from '../buttons/Tap';

interface Props {
  icon: IconName;
  label: string;
  /** A line under the label: what the row leads to, or a long choice. */
  value?: string;
  /** The current choice in a word or two, beside the label. */
  choice?: string;
  onPress: () => void;
  destructive?: boolean;
}

export function SettingsRow({
  icon,
  label,
  value,
  choice,
  onPress,
  destructive,
}: Props) {
  return (
    <Tap onPress={onPress} className="flex-row items-center gap-3 px-3.5 py-2">
      <IconTile icon={icon} tone={destructive ? 'bad' : 'accent'} size="sm" />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text
            variant="strong"
            tone={destructive ? 'bad' : 'ink'}
            className="shrink"
          >
            {label}
          </Text>
          {choice ? (
            <Text variant="caption" className="shrink">
              {choice}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text variant="caption" numberOfLines={2}>
            {value}
          </Text>
        ) : null}
      </View>
      {!destructive && <Icon name="chevron-forward" size={18} tone="muted" />}
    </Tap>
  );
}
