import {View} from 'react-native';
import {classes} from '../../theme/classes';
import {Icon, type IconName} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Tap} from '../buttons/Tap';

interface Props {
  label: string;
  onPress: () => void;
  /** Where the label alone does not say what the chip sets, as in "Warehouse: Main store". */
  accessibleName?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  selected?: boolean;
  invalid?: boolean;
}

export function Chip({
  label,
  onPress,
  accessibleName = label,
  icon,
  trailingIcon,
  selected,
  invalid,
}: Props) {
  const tone = selected ? 'onPrimary' : 'ink';
  return (
    <Tap
      aria-label={accessibleName}
      aria-pressed={selected}
      accessibilityState={{selected}}
      onPress={onPress}
      className="justify-center"
    >
      <View
        className={classes(
          'flex-row items-center justify-center gap-1.5 rounded-full border px-[13px] py-[7px]',
          selected ? 'bg-primary' : 'bg-raised',
          invalid ? 'border-bad' : 'border-transparent',
        )}
      >
        {invalid ? (
          <Icon name="alert-circle" size={16} tone="bad" />
        ) : (
          icon && <Icon name={icon} size={16} tone={tone} />
        )}
        <Text
          variant="caption"
          weight="semibold"
          tone={tone}
          numberOfLines={1}
          className="max-w-56"
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
      </View>
    </Tap>
  );
}
