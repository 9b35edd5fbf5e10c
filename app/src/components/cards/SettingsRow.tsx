import {View} from 'react-native';
import {Icon, type IconName} from '../basics/Icon';
import {IconTile} from '../basics/IconTile';
import {Text} from '../basics/Text';
import {Tap} from '../buttons/Tap';

interface Props {
  icon: IconName;
  label: string;
  /** The current choice, or what the row leads to. */
  value?: string;
  onPress: () => void;
  destructive?: boolean;
}

export function SettingsRow({icon, label, value, onPress, destructive}: Props) {
  return (
    <Tap
      onPress={onPress}
      className="flex-row items-center gap-3 px-3.5 py-2.5"
    >
      <IconTile icon={icon} tone={destructive ? 'bad' : 'accent'} />
      <View className="flex-1">
        <Text variant="strong" tone={destructive ? 'bad' : 'ink'}>
          {label}
        </Text>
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
