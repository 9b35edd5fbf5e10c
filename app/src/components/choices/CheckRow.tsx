import {View} from 'react-native';
import {Icon, type IconName} from '../basics/Icon';
import {IconTile} from '../basics/IconTile';
import {Text} from '../basics/Text';
import {Tap} from '../buttons/Tap';

const marks = {
  radio: {on: 'checkmark-circle', off: 'ellipse-outline'},
  checkbox: {on: 'checkbox', off: 'square-outline'},
} as const;

interface Props {
  role: keyof typeof marks;
  label: string;
  note?: string;
  icon?: IconName;
  checked: boolean;
  onPress: () => void;
}

export function TickMark({role, checked}: Pick<Props, 'role' | 'checked'>) {
  return (
    <Icon
      name={marks[role][checked ? 'on' : 'off']}
      size={24}
      tone={checked ? 'accent' : 'muted'}
    />
  );
}

export function CheckRow({role, label, note, icon, checked, onPress}: Props) {
  return (
    <Tap
      role={role}
      aria-label={label}
      accessibilityHint={note}
      aria-checked={checked}
      onPress={onPress}
      className="flex-row items-center gap-3 py-2.5"
    >
      {icon && <IconTile icon={icon} />}
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {note ? <Text variant="caption">{note}</Text> : null}
      </View>
      <TickMark role={role} checked={checked} />
    </Tap>
  );
}
