import {View} from 'react-native';
import {classes} from '../../theme/classes';
import {Text} from '../basics/Text';
import {Tap} from '../buttons/Tap';

export interface SwitchProps {
  label: string;
  note?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  className?: string;
}

/** The whole row is the target, since a switch alone is smaller than a thumb. */
export function Switch({
  label,
  note,
  value,
  onChange,
  disabled,
  className,
}: SwitchProps) {
  return (
    <Tap
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={note}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={classes(
        'flex-row items-center gap-3',
        disabled && 'opacity-50',
        className,
      )}
    >
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {note ? <Text variant="caption">{note}</Text> : null}
      </View>
      <View
        className={classes(
          'h-8 w-[52px] justify-center rounded-full border-2',
          value
            ? 'items-end border-primary bg-primary'
            : 'items-start border-muted bg-raised',
        )}
      >
        <View
          className={classes(
            'rounded-full',
            value ? 'mr-0.5 h-6 w-6 bg-onPrimary' : 'ml-1.5 h-4 w-4 bg-muted',
          )}
        />
      </View>
    </Tap>
  );
}
